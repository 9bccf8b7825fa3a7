export const fakeSharing = () => ({});
