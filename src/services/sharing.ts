export type SharingServices = object;

export const createSharingServices = (): SharingServices => ({});
