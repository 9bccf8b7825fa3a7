import { SKIP_S } from '@/lib/playback';
import type { AudioService, FileSound, SoundOptions, SoundState } from './types';

const EVENTS = ['durationchange', 'playing', 'waiting', 'timeupdate', 'pause', 'ended', 'error'];

function getState(element: HTMLAudioElement): SoundState {
  if (element.error) return 'failed';
  if (element.ended) return 'ended';
  if (element.paused) return 'paused';
  return element.readyState < element.HAVE_FUTURE_DATA ? 'waiting' : 'playing';
}

/** Browsers supply the play and pause buttons themselves. */
function showOnLockScreen(element: HTMLAudioElement, shown: SoundOptions['nowPlaying'] | null) {
  if (!navigator.mediaSession) return;
  const artwork = shown?.artworkUrl ? [{ src: shown.artworkUrl }] : [];
  navigator.mediaSession.metadata = shown && new MediaMetadata({ ...shown, artwork });
  for (const [action, offset] of [
    ['seekbackward', -SKIP_S],
    ['seekforward', SKIP_S],
    ['seekto', 0],
  ] as const) {
    navigator.mediaSession.setActionHandler(
      action,
      shown && (({ seekTime }) => (element.currentTime = seekTime ?? element.currentTime + offset)),
    );
  }
}

/** A bare element: expo-audio's web player reports no stall, and leaves a refused play as an uncaught error. */
export function createAudioService(): AudioService {
  // Safari lets an element play by script once a tap has played it, so the same one serves every narration.
  let sharedElement: HTMLAudioElement | undefined;

  function start(uri: string, { startS, rate, nowPlaying, onStatus }: SoundOptions): FileSound {
    const element = (sharedElement ??= new Audio());
    const subscription = new AbortController();
    function reportStatus() {
      if (subscription.signal.aborted) return;
      const durationS = Number.isFinite(element.duration) ? element.duration : 0;
      onStatus({ state: getState(element), positionS: element.currentTime, durationS });
    }
    const sound: FileSound = {
      playSource(sourceUri, seconds) {
        element.src = sourceUri;
        sound.seek(seconds);
        sound.play();
      },
      play: () => void element.play().catch(reportStatus),
      pause: () => element.pause(),
      seek: (seconds) => void (element.currentTime = seconds),
      setRate: (nextRate) => void (element.playbackRate = element.defaultPlaybackRate = nextRate),
      close() {
        subscription.abort();
        element.removeAttribute('src');
        element.load();
        showOnLockScreen(element, null);
      },
    };
    for (const event of EVENTS) element.addEventListener(event, reportStatus, { signal: subscription.signal });
    sound.setRate(rate);
    sound.playSource(uri, startS);
    showOnLockScreen(element, nowPlaying);
    return sound;
  }

  return { start, restoreSession: async () => {} };
}
