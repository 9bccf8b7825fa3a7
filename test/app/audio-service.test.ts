import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { createAudioService } from '@/services/audio';
import { createDeviceVoice } from '@/services/device-voice';

const NOW_PLAYING = { title: 'Lantern Cape', artist: 'Jeongnang' };

const flushPromises = () => new Promise(setImmediate);

/** Models the properties and status events of expo-audio's native player. */
function createMockPlayer() {
  const listeners = new Set<(status) => void>();
  const player = {
    source: null,
    isLoaded: false,
    playing: false,
    currentTime: 0,
    playbackRate: 1,
    play: jest.fn(() => (player.playing = true)),
    pause: () => (player.playing = false),
    replace: (source) => Object.assign(player, { source, isLoaded: false, currentTime: 0 }),
    seekTo: jest.fn(async (seconds) => (player.currentTime = seconds)),
    setPlaybackRate: jest.fn((rate) => (player.playbackRate = rate)),
    setActiveForLockScreen: jest.fn((_isActive, metadata) => (player.metadata = metadata)),
    updateLockScreenMetadata: (metadata) => (player.metadata = metadata),
    remove: jest.fn(),
    release: jest.fn(),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    async emitStatus(fields = {}) {
      const { isLoaded, playing, currentTime, playbackRate } = player;
      const status = { isLoaded, playing, currentTime, playbackRate, duration: 60, error: null, ...fields };
      for (const listener of listeners) listener(status);
      await flushPromises();
    },
    async finishLoading() {
      player.isLoaded = true;
      await player.emitStatus();
    },
  };
  return player;
}

function startSound(options = {}, audio = createAudioService()) {
  const onStatus = jest.fn();
  const sound = audio.start('file:///a.m4a', { startS: 0, rate: 1, nowPlaying: NOW_PLAYING, onStatus, ...options });
  return { audio, sound, onStatus, player: createAudioPlayer.mock.results.at(-1).value };
}

async function startPlayingSound(options = {}) {
  const context = startSound(options);
  await context.player.finishLoading();
  await context.player.emitStatus();
  return context;
}

beforeEach(() => {
  jest.clearAllMocks();
  createAudioPlayer.mockImplementation(createMockPlayer);
});

describe('audio session', () => {
  test('allows playback with the silent switch on and the screen locked', async () => {
    await startPlayingSound();
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' }),
    );
  });

  test('is restored before each play, since voice search changes it', async () => {
    const { sound, player } = await startPlayingSound();
    sound.pause();
    jest.clearAllMocks();
    sound.play();
    await flushPromises();
    expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ allowsRecording: false }));
    expect(setAudioModeAsync.mock.invocationCallOrder[0]).toBeLessThan(player.play.mock.invocationCallOrder[0]);
  });
});

describe('lock screen', () => {
  test('has the metadata and both skip buttons', () => {
    const { player } = startSound();
    const expectedOptions = { showSeekBackward: true, showSeekForward: true };
    expect(player.setActiveForLockScreen.mock.calls).toEqual([[true, NOW_PLAYING, expectedOptions]]);
  });

  test('reports a pause from its controls', async () => {
    const { player, onStatus } = await startPlayingSound();
    player.pause();
    await player.emitStatus({ currentTime: 12 });
    expect(onStatus).toHaveBeenLastCalledWith({ state: 'paused', positionS: 12, durationS: 60 });
  });

  test('keeps its controls when the source is replaced', async () => {
    const { sound, player } = await startPlayingSound();
    sound.playSource('file:///b.m4a', 30);
    await player.finishLoading();
    expect(player).toMatchObject({ source: { uri: 'file:///b.m4a' }, playing: true, currentTime: 30 });
    expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  });

  test('shows the metadata of the next narration', () => {
    const { audio, sound } = startSound();
    sound.close();
    const nowPlaying = { title: 'Kite Museum', artist: 'Jeongnang' };
    expect(startSound({ nowPlaying }, audio).player.metadata).toEqual(nowPlaying);
  });

  if (Platform.OS === 'ios') {
    test('is registered once, because iOS accumulates the command handlers', () => {
      const { audio, sound, player } = startSound();
      sound.close();
      startSound({}, audio);
      expect(createAudioPlayer).toHaveBeenCalledTimes(1);
      expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(1);
    });

    test('cannot restart a closed sound', async () => {
      const { sound, player } = await startPlayingSound();
      sound.close();
      expect(player.source).toEqual({});
    });
  } else {
    test('is removed, and the player released, on close', async () => {
      const { sound, player } = await startPlayingSound();
      sound.close();
      expect(player.setActiveForLockScreen).toHaveBeenLastCalledWith(false);
      expect(player.release).toHaveBeenCalled();
    });
  }
});

describe('player', () => {
  test('starts at the given position and rate, with pitch correction', async () => {
    const { player } = await startPlayingSound({ startS: 34, rate: 1.25 });
    expect(player.seekTo).toHaveBeenCalledWith(34, 0, 0);
    expect(player.setPlaybackRate).toHaveBeenCalledWith(1.25, 'medium');
    expect(player.seekTo.mock.invocationCallOrder[0]).toBeLessThan(player.play.mock.invocationCallOrder[0]);
  });

  test('stays paused when it is paused while loading', async () => {
    const { sound, player } = startSound();
    sound.pause();
    await player.finishLoading();
    expect(player.play).not.toHaveBeenCalled();
  });

  test('stays paused when the rate changes', async () => {
    const { sound, player } = await startPlayingSound();
    sound.pause();
    sound.setRate(1.25);
    await flushPromises();
    expect(player).toMatchObject({ playing: false, playbackRate: 1.25 });
  });

  test('restores the rate when the system resumes at 1× after a call', async () => {
    const { player } = await startPlayingSound({ rate: 1.5 });
    player.playbackRate = 1;
    await player.emitStatus();
    expect(player.playbackRate).toBe(1.5);
  });

  test('reports the seek target until the seek completes', async () => {
    const { sound, player, onStatus } = await startPlayingSound();
    player.seekTo.mockReturnValue(new Promise(() => {}));
    sound.seek(40);
    await player.emitStatus({ currentTime: 3 });
    expect(onStatus).toHaveBeenLastCalledWith(expect.objectContaining({ positionS: 40 }));
  });

  test('ignores a queued status of the previous source', async () => {
    const { sound, player, onStatus } = await startPlayingSound();
    sound.playSource('file:///b.m4a', 30);
    await player.emitStatus({ isLoaded: true, playing: true, currentTime: 3 });
    expect(onStatus).toHaveBeenLastCalledWith({ state: 'waiting', positionS: 30, durationS: 0 });
  });

  const bufferingStatus = {
    isBuffering: true,
    timeControlStatus: Platform.OS === 'ios' ? 'waitingToPlayAtSpecifiedRate' : 'playing',
  };
  test.each([
    ['waiting', bufferingStatus],
    ['ended', { didJustFinish: true }],
    ['failed', { error: 'Source error' }],
  ])('reports %s for the status %j', async (expectedState, status) => {
    const { player, onStatus } = await startPlayingSound();
    player.playing = false;
    await player.emitStatus(status);
    expect(onStatus).toHaveBeenLastCalledWith(expect.objectContaining({ state: expectedState }));
  });

  test('neither plays nor reports after close', async () => {
    const { sound, player, onStatus } = await startPlayingSound();
    sound.play();
    sound.close();
    onStatus.mockClear();
    await player.emitStatus();
    expect(player.playing).toBe(false);
    expect(onStatus).not.toHaveBeenCalled();
  });
});

describe('device voice', () => {
  test.each([
    ['ko-KR', true],
    ['ko', true],
    ['kok-IN', false],
    ['en-US', false],
  ])('a voice for %s counts as Korean: %s', async (language, expected) => {
    Speech.getAvailableVoicesAsync.mockResolvedValueOnce([{ language }]);
    expect(await createDeviceVoice().isAvailable()).toBe(expected);
  });

  test('is unavailable when the engine cannot list its voices', async () => {
    Speech.getAvailableVoicesAsync.mockRejectedValueOnce(new Error('Unable to get voices'));
    expect(await createDeviceVoice().isAvailable()).toBe(false);
  });

  test("converts the language tag and the rate to the platform's form", () => {
    createDeviceVoice().speak('안녕하세요.', { rate: 2 });
    const expectedOptions = Platform.select({
      ios: { language: 'ko-KR', rate: expect.closeTo(1.333) },
      android: { language: 'ko', rate: 2 },
    });
    expect(Speech.speak).toHaveBeenCalledWith('안녕하세요.', expectedOptions);
  });
});
