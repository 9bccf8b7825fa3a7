export const fakeListening = () => ({});
