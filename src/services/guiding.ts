import { createHandsFree, type HandsFree } from './hands-free';

export type GuidingServices = { handsFree: HandsFree };

export const createGuidingServices = (): GuidingServices => ({ handsFree: createHandsFree() });
