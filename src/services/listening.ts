export type ListeningServices = object;

export const createListeningServices = (): ListeningServices => ({});
