export const fakeSharing = () => ({
  shareText: jest.fn(async (_text) => 'offered'),
  clearShownPictures: jest.fn(async () => {}),
});
