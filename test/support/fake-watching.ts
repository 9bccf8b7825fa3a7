export const fakeWatching = () => ({});
