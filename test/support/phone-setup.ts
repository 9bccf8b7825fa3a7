import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-nitro-modules', () => ({}));

// Host elements, so that a test can read what the app hands to the native map.
jest.mock('@rnmapbox/maps', () => ({
  ...Object.fromEntries(
    ['MapView', 'Camera', 'Images', 'ShapeSource', 'CircleLayer', 'FillLayer', 'LineLayer', 'SymbolLayer'].map(
      (name) => [name, name],
    ),
  ),
  StyleURL: { Dark: 'mapbox://dark', Outdoors: 'mapbox://outdoors' },
  setAccessToken: jest.fn(async (token) => token),
  setTelemetryEnabled: jest.fn(),
}));

// FlashList's own Jest set-up does this, but also swaps in an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(100),
  };
});

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Warning: 'warning' },
  notificationAsync: jest.fn(async () => {}),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn(async () => {}) }));

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(async () => []),
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
}));

jest.mock('@react-native-community/slider', () => 'Slider');

// A host element, so that a test can read its props.
jest.mock('expo-navigation-bar', () => ({ NavigationBar: 'NavigationBar' }));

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

// Host elements, so that a test can read their props. A player's `emit` sends an event as the native module would.

jest.mock('expo-video', () => {
  const { useEffect, useState } = jest.requireActual('react');

  function createPlayer(source) {
    const listeners = new Map();
    function setPlaying(isPlaying) {
      if (player.released) throw new Error('Cannot use a shared object that was already released');
      player.playing = isPlaying;
      player.emit('playingChange', { isPlaying });
    }
    const player = {
      source,
      status: 'loading',
      released: false,
      playing: false,
      currentTime: 0,
      duration: 40,
      play: () => setPlaying(true),
      pause: () => setPlaying(false),
      emit: (name, event?) => listeners.get(name)?.(event),
      addListener(name, listener) {
        listeners.set(name, listener);
        return { remove: () => listeners.delete(name) };
      },
    };
    return player;
  }

  return {
    VideoView: 'VideoView',
    useVideoPlayer(source) {
      const [player] = useState(() => createPlayer(source));
      useEffect(() => () => void Object.assign(player, { released: true }), [player]);
      return player;
    },
  };
});

// The host element's `postMessage` prop records the messages that the app sends to the page.
jest.mock('react-native-webview', () => {
  const React = jest.requireActual('react');
  return {
    WebView({ ref, ...props }) {
      const [handle] = React.useState(() => ({ postMessage: jest.fn() }));
      React.useImperativeHandle(ref, () => handle);
      return React.createElement('WebView', { ...props, ...handle });
    },
  };
});
