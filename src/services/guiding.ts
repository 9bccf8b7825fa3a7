export type GuidingServices = object;

export const createGuidingServices = (): GuidingServices => ({});
