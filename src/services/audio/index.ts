import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import type { AudioService, Sound, SoundOptions, SoundState } from './types';

const TICK_MS = 250;

// If the system refuses, as during a call, playing is still worth a try.
const restoreSession = () =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // Lock-screen controls need this, and without those Android stops the sound after a few minutes.
    interruptionMode: 'doNotMix',
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
  }).catch(() => {});

function start(uri: string, { startS, rate, nowPlaying, onStatus }: SoundOptions): Sound {
  const player = createAudioPlayer({ uri }, { updateInterval: TICK_MS });
  let loaded = false;
  let closed = false;
  /** Asked to play, and not yet heard. */
  let starting = true;
  /** Where a seek is heading. Until it lands, the player still reports the place that it left. */
  let target = startS > 0 ? { seconds: startS } : undefined;

  function fail() {
    if (!closed) onStatus({ state: 'failed', positionS: 0, durationS: 0 });
  }

  async function land() {
    const aim = target;
    // Without a tolerance of zero, iOS lands wherever is quickest.
    if (aim) await player.seekTo(aim.seconds, 0, 0);
    if (target === aim) target = undefined;
  }

  async function begin() {
    await restoreSession();
    if (closed || !starting) return;
    player.setPlaybackRate(rate, 'high');
    player.play();
  }

  function stateOf(status: AudioStatus): SoundState {
    if (status.didJustFinish) return 'ended';
    // Asked afresh, since an event may have been on its way when the player was paused.
    if (player.playing) return 'playing';
    return starting || (status.isBuffering && status.timeControlStatus !== 'paused') ? 'waiting' : 'paused';
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) return fail();
    if (status.isLoaded && !loaded) {
      loaded = true;
      land().then(begin).catch(fail);
    }
    const state = stateOf(status);
    if (state === 'playing') starting = false;
    onStatus({ state, positionS: target?.seconds ?? status.currentTime, durationS: Math.max(status.duration, 0) });
  });
  // At once, because Android lets a playback service start only while the app is in front.
  player.setActiveForLockScreen(true, nowPlaying, { showSeekBackward: true, showSeekForward: true });

  return {
    play() {
      starting = true;
      if (loaded) begin().catch(fail);
    },
    pause() {
      starting = false;
      player.pause();
    },
    seek(seconds) {
      target = { seconds };
      if (loaded) land().catch(fail);
    },
    setRate(next) {
      rate = next;
      // To iOS a rate above zero means "play", so a paused player gets it only when it next starts.
      if (!player.paused || player.isBuffering) player.setPlaybackRate(rate, 'high');
    },
    close() {
      closed = true;
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
}

export const createAudioService = (): AudioService => ({ start, restoreSession });
