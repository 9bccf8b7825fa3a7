function createFakeHandsFree() {
  const handsFree = {
    hasWakeLock: false,
    speak: jest.fn(async (_text, _language) => {}),
    stopSpeech: jest.fn(),
    vibrate: jest.fn(),
    acquireWakeLock() {
      handsFree.hasWakeLock = true;
      return () => void (handsFree.hasWakeLock = false);
    },
  };
  return handsFree;
}

export const fakeGuiding = () => ({ handsFree: createFakeHandsFree() });
