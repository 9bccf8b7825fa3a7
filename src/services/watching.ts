export type WatchingServices = object;

export const createWatchingServices = (): WatchingServices => ({});
