import { setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { createPlayerPool } from './player-pool';
import type { AudioService, FileSound, SoundOptions, SoundState } from './types';

/** On iOS this is the time-domain algorithm, which is meant for speech. */
const PITCH_CORRECTION = 'medium';

// If the system refuses, as during a call, playback is still attempted.
const restoreSession = () =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // Lock-screen controls need this, and without those Android stops playback after a few minutes.
    interruptionMode: 'doNotMix',
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
  }).catch(() => {});

export function createAudioService(): AudioService {
  const { acquirePlayer, releasePlayer } = createPlayerPool();

  function start(uri: string, { startS, rate, nowPlaying, onStatus }: SoundOptions): FileSound {
    const player = acquirePlayer(nowPlaying);
    let isLoaded = false;
    let isClosed = false;
    let isPlayPending = false;
    /** Until a seek completes, the player still reports its previous position. */
    let pendingSeek: { seconds: number } | undefined;

    function reportFailure() {
      if (!isClosed) onStatus({ state: 'failed', positionS: 0, durationS: 0 });
    }

    async function applyPendingSeek() {
      const seek = pendingSeek;
      // The default tolerance on iOS is infinite.
      if (seek) await player.seekTo(seek.seconds, 0, 0);
      if (pendingSeek === seek) pendingSeek = undefined;
    }

    async function applyPendingPlay() {
      if (isPlayPending) await restoreSession();
      if (!isPlayPending || !isLoaded) return;
      player.setPlaybackRate(rate, PITCH_CORRECTION);
      player.play();
    }

    // Reads the player's properties where an event that was already queued could be out of date.
    function getState(status: AudioStatus): SoundState {
      if (status.didJustFinish && isLoaded) return 'ended';
      if (player.playing) return 'playing';
      return isPlayPending || (status.isBuffering && status.timeControlStatus !== 'paused') ? 'waiting' : 'paused';
    }

    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) return reportFailure();
      if (!isLoaded && player.isLoaded) {
        isLoaded = true;
        applyPendingSeek().then(applyPendingPlay).catch(reportFailure);
      }
      const state = getState(status);
      if (state === 'playing') {
        isPlayPending = false;
        // After an interruption such as a call, iOS resumes at a rate of 1.
        if (status.playbackRate !== rate) player.setPlaybackRate(rate, PITCH_CORRECTION);
      }
      onStatus({
        state,
        positionS: pendingSeek?.seconds ?? status.currentTime,
        durationS: isLoaded ? status.duration : 0,
      });
    });

    const sound: FileSound = {
      playSource(sourceUri, seconds) {
        isLoaded = false;
        isPlayPending = true;
        pendingSeek = { seconds };
        // A playing player would start the new source at 0, before the seek.
        player.pause();
        player.replace({ uri: sourceUri });
      },
      play() {
        isPlayPending = true;
        if (isLoaded) applyPendingPlay().catch(reportFailure);
      },
      pause() {
        isPlayPending = false;
        player.pause();
      },
      seek(seconds) {
        pendingSeek = { seconds };
        if (isLoaded) applyPendingSeek().catch(reportFailure);
      },
      setRate(nextRate) {
        rate = nextRate;
        player.setPlaybackRate(rate, PITCH_CORRECTION);
      },
      close() {
        isClosed = true;
        isPlayPending = false;
        subscription.remove();
        releasePlayer(player);
      },
    };
    sound.playSource(uri, startS);
    return sound;
  }

  return { start, restoreSession };
}
