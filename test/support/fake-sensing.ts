export const fakeSensing = () => ({});
