export type SensingServices = object;

export const createSensingServices = (): SensingServices => ({});
