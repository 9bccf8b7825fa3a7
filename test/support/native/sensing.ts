/** A native module's events, with an `emit` for tests. */
function mockEvents() {
  const listeners = new Set<{ name; listener }>();
  return {
    listeners,
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit: (name, event) => [...listeners].forEach((entry) => entry.name === name && entry.listener(event)),
  };
}

const mockUnasked = () => jest.fn(async () => ({ status: 'undetermined', canAskAgain: true }));

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: mockUnasked(), requestCameraPermissionsAsync: mockUnasked() },
}));

jest.mock('expo-sensors', () => {
  function sensor() {
    const { listeners, addListener, emit } = mockEvents();
    return {
      listeners,
      addListener: (listener) => addListener('reading', listener),
      emit: (reading) => emit('reading', reading),
      isAvailableAsync: jest.fn(async () => true),
      setUpdateInterval: jest.fn(),
    };
  }
  return { Accelerometer: sensor(), DeviceMotion: sensor(), Magnetometer: sensor() };
});

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    ...mockEvents(),
    getPermissionsAsync: mockUnasked(),
    requestPermissionsAsync: mockUnasked(),
    isRecognitionAvailable: jest.fn(() => true),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
  },
}));
