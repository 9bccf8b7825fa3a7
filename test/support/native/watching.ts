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
