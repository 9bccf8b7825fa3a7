import type { Api } from '../api';
import type { AudioService, FileSound, Sound, SoundOptions, SoundState, SoundStatus } from '../audio/types';
import type { MediaCache } from '../media-cache';

const STALL_TIMEOUT_MS = 12_000;
/** After this much playback since a retry, the next failure gets a retry of its own. */
const RETRY_RESET_S = 2;

type Dependencies = { api: Api; audio: AudioService; cache: MediaCache };

/**
 * Plays `path` from the cache, or streams and caches it. A player cannot say why a source failed, and the device's
 * clock may be wrong, so every failure gets one retry with a newly signed URL.
 */
export function playRecording(path: string, { api, audio, cache }: Dependencies, options: SoundOptions): Sound {
  let { startS: positionS, rate } = options;
  let sound: FileSound | undefined;
  /** Undefined while a source is being resolved, and after it has failed. */
  let source: 'cache' | 'stream' | undefined;
  let pendingLoad: AbortController | undefined;
  let download: 'idle' | 'running' | 'done' | 'failed' = 'idle';
  let shouldPlay = true;
  let hasCachedFileFailed = false;
  let retryPositionS: number | undefined;
  let stallTimeout: ReturnType<typeof setTimeout> | undefined;

  const reportState = (state: SoundState) => options.onStatus({ state, positionS, durationS: 0 });
  const canSwitchToCache = () => source === 'stream' && download === 'done' && !hasCachedFileFailed;

  function startStallTimeout() {
    stallTimeout ??= setTimeout(handleFailure, STALL_TIMEOUT_MS);
  }

  function clearStallTimeout() {
    clearTimeout(stallTimeout);
    stallTimeout = undefined;
  }

  function cancelLoad() {
    pendingLoad?.abort();
    clearStallTimeout();
  }

  async function loadSource() {
    cancelLoad();
    source = undefined;
    pendingLoad = new AbortController();
    const { signal } = pendingLoad;
    try {
      const cachedUri = hasCachedFileFailed ? undefined : (cache.getPreloadedUri(path) ?? (await cache.uriOf(path)));
      const uri = cachedUri ?? (await api.signedUrl(path)).url;
      if (signal.aborted) return;
      if (sound) sound.playSource(uri, positionS);
      else sound = audio.start(uri, { ...options, startS: positionS, rate, onStatus: handleStatus });
      source = cachedUri ? 'cache' : 'stream';
      startStallTimeout();
    } catch {
      if (!signal.aborted) reportState('failed');
    }
  }

  function handleFailure() {
    clearStallTimeout();
    hasCachedFileFailed ||= source === 'cache';
    source = undefined;
    // A paused sound loads a new source when it next plays.
    if (!shouldPlay) return;
    if (retryPositionS !== undefined && positionS < retryPositionS + RETRY_RESET_S) return reportState('failed');
    retryPositionS = positionS;
    reportState('waiting');
    void loadSource();
  }

  async function cacheRecording() {
    download = 'running';
    try {
      // The stream plays, so the cached file was at fault and not the player.
      if (hasCachedFileFailed) await cache.forget(path);
      await cache.keep(path);
      download = 'done';
    } catch {
      // Playback continues from the stream, and `play` tries the download again.
      download = 'failed';
    }
  }

  function handleStatus(status: SoundStatus) {
    if (!source) return;
    if (status.state === 'failed') return handleFailure();
    // Android still reports buffering after a pause.
    if (status.state === 'waiting' && !shouldPlay) return;
    positionS = status.positionS;
    shouldPlay = status.state !== 'paused';
    if (status.state === 'waiting') startStallTimeout();
    else clearStallTimeout();
    // Any earlier, the download would compete with the start of the stream for bandwidth.
    if (status.state === 'playing' && source === 'stream' && download === 'idle') void cacheRecording();
    options.onStatus(status);
  }

  void loadSource();

  // Playback is interrupted anyway at a resume or a seek, so that is when a stream switches to the cached file.
  return {
    play() {
      shouldPlay = true;
      retryPositionS = undefined;
      if (download === 'failed') download = 'idle';
      if (!source || canSwitchToCache()) return void loadSource();
      sound?.play();
      startStallTimeout();
    },
    pause() {
      shouldPlay = false;
      cancelLoad();
      sound?.pause();
    },
    seek(seconds) {
      positionS = seconds;
      retryPositionS = undefined;
      if (shouldPlay && canSwitchToCache()) void loadSource();
      else if (source) sound?.seek(seconds);
    },
    setRate(nextRate) {
      rate = nextRate;
      sound?.setRate(rate);
    },
    close() {
      cancelLoad();
      sound?.close();
    },
  };
}
