import { createStore } from 'zustand';
import type { Services } from '@/services';
import { soundFocusStore } from './use-sound-focus';

export const BUFFERING_TIMEOUT_MS = 15_000;
/** A second error this close to the position of the first was not caused by an expired URL. */
const MIN_PROGRESS_BETWEEN_RETRIES_S = 2;

export type MediaControls = { play(): void; pause(): void; seek(positionS: number): void };
type PlaybackStatus = { isPlaying: boolean; isBuffering: boolean; positionS: number };
type PlaybackError = 'unavailable' | 'unsupported';

/** A signed URL for a player to load without playing, and its callbacks. A superseded request ignores them. */
export type LoadRequest = {
  url: string;
  onLoad(controls: MediaControls, durationS: number): void;
  onStatus(status: Partial<PlaybackStatus>): void;
  onEnd(): void;
  onError(): void;
  onUnsupported(): void;
};

export type VideoPlayback = PlaybackStatus &
  MediaControls & {
    /** Changes as each load starts, before `request` is available. Use it as the player's key. */
    requestId: number;
    request?: LoadRequest;
    error?: PlaybackError;
    isLoaded: boolean;
    durationS: number;
    /** Fetches a signed URL and loads it. After an error, playback resumes from `positionS`. */
    loadVideo(): void;
    unloadVideo(): void;
  };

/** The state that both video players share: the signed URL and its one retry, the timeout and the audio focus. */
export const createVideoPlaybackStore = (services: Services, path: string, autoplay: boolean) =>
  createStore<VideoPlayback>((set, get) => {
    let controls: MediaControls | undefined;
    let playWhenReady = autoplay;
    let hasEnded = false;
    let urlExpiresAtMs = Infinity;
    let lastRetryPositionS = -Infinity;
    let bufferingTimer: ReturnType<typeof setTimeout> | undefined;
    let releaseAudioFocus: (() => void) | undefined;

    /** Sets the state, and runs the timeout for as long as `isBuffering` is true. */
    function updateState(changes: Partial<VideoPlayback>) {
      set(changes);
      if (get().isBuffering) {
        bufferingTimer ??= setTimeout(handleTimeout, BUFFERING_TIMEOUT_MS);
      } else {
        clearTimeout(bufferingTimer);
        bufferingTimer = undefined;
      }
    }

    function handleTimeout() {
      // Some players stall without an error when a range request on an expired URL is rejected.
      if (Date.now() > urlExpiresAtMs) retryOnce();
      else setError('unavailable');
    }

    function unloadVideo() {
      controls = undefined;
      releaseAudioFocus?.();
      updateState({
        requestId: get().requestId + 1,
        request: undefined,
        isLoaded: false,
        isPlaying: false,
        isBuffering: false,
      });
    }

    function setError(error: PlaybackError) {
      unloadVideo();
      updateState({ error });
    }

    /** Players expose no HTTP status and the device clock may be wrong, so any error is treated as an expired URL. */
    function retryOnce() {
      const { positionS } = get();
      if (Math.abs(positionS - lastRetryPositionS) < MIN_PROGRESS_BETWEEN_RETRIES_S) return setError('unavailable');
      lastRetryPositionS = positionS;
      void startRequest();
    }

    async function startRequest() {
      unloadVideo();
      const { requestId } = get();
      urlExpiresAtMs = Infinity;
      updateState({ error: undefined, isBuffering: true });

      const signedUrl = await services.api.signedUrl(path).catch(() => undefined);
      if (requestId !== get().requestId) return;
      if (!signedUrl) return setError('unavailable');
      urlExpiresAtMs = Date.parse(signedUrl.expiresAt);
      updateState({ request: createRequest(requestId, signedUrl.url) });
    }

    function createRequest(requestId: number, url: string): LoadRequest {
      const isCurrent = () => requestId === get().requestId;
      return {
        url,
        onLoad(loadedControls, durationS) {
          if (isCurrent()) handleLoad(loadedControls, durationS);
        },
        onStatus(status) {
          // A player that has not loaded reports position 0, which would overwrite the resume position.
          if (isCurrent() && controls) updateState(status);
        },
        onEnd() {
          if (isCurrent() && controls) handleEnd();
        },
        onError() {
          if (isCurrent()) retryOnce();
        },
        onUnsupported() {
          if (isCurrent()) setError('unsupported');
        },
      };
    }

    function handleLoad(loadedControls: MediaControls, durationS: number) {
      // expo-video reports `readyToPlay` again after each stall.
      if (controls) return updateState({ durationS });
      controls = loadedControls;
      updateState({ isLoaded: true, isBuffering: false, durationS });
      if (get().positionS > 0) controls.seek(get().positionS);
      if (playWhenReady) play();
    }

    function handleEnd() {
      hasEnded = true;
      pause();
    }

    function play() {
      playWhenReady = true;
      if (!controls) return;
      releaseAudioFocus = soundFocusStore(services).getState().take(pause);
      if (hasEnded) seek(0);
      controls.play();
    }

    function pause() {
      playWhenReady = false;
      releaseAudioFocus?.();
      controls?.pause();
    }

    function seek(positionS: number) {
      hasEnded = false;
      updateState({ positionS });
      controls?.seek(positionS);
    }

    function loadVideo() {
      lastRetryPositionS = -Infinity;
      void startRequest();
    }

    return {
      requestId: 0,
      isLoaded: false,
      isPlaying: false,
      isBuffering: true,
      positionS: 0,
      durationS: 0,
      loadVideo,
      unloadVideo,
      play,
      pause,
      seek,
    };
  });
