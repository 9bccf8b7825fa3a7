export const fakeGuiding = () => ({});
