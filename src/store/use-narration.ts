import * as v from 'valibot';
import { localized } from '@/lib/localize';
import { listTrackPaths, type NarrationTrack } from '@/lib/narration-track';
import { SKIP_S, SPEEDS, type Speed } from '@/lib/playback';
import { cueIndexAt, type Cue } from '@/lib/transcript';
import type { Sound, SoundOptions, SoundState, SoundStatus } from '@/services/audio/types';
import { playRecording } from '@/services/narration/play-recording';
import { speakTranscript } from '@/services/narration/speak-transcript';
import { TRANSLATIONS } from '@/services/translator';
import { defineStore, hookFor } from './define-store';
import { persist, storedFields } from './persistence';
import { mediaCacheStore } from './use-media-cache';
import { soundFocusStore } from './use-sound-focus';
import { transcriptsStore } from './use-transcripts';

/** The most that is replayed after the app is killed during playback. */
const BOOKMARK_INTERVAL_S = 3;

const schemas = {
  speed: v.picklist(SPEEDS),
  /** By site id. A bookmark applies only to the recording at its `audioPath`. */
  bookmarks: v.record(v.string(), v.object({ audioPath: v.string(), positionS: v.pipe(v.number(), v.minValue(0)) })),
};
type StoredFields = { speed: Speed; bookmarks: v.InferOutput<typeof schemas.bookmarks> };

type Playback = {
  status: Exclude<SoundState, 'ended'>;
  positionS: number;
  durationS: number;
  /** Undefined while it is not known whether the device has the voice that the track needs. */
  usesDeviceVoice?: boolean;
};

type NarrationState = StoredFields &
  Playback & {
    activeTrack: NarrationTrack | null;
    hasDeviceVoice?: boolean;
    /** The track whose full controls are on screen. */
    visibleTrackId: string | null;
    checkDeviceVoice(): Promise<boolean>;
    /** Returns the function that unregisters it. */
    registerVisibleTrack(trackId: string): () => void;
    play(track: NarrationTrack): void;
    pause(): void;
    /** For a track that is not active, this only moves its bookmark. */
    seek(track: NarrationTrack, seconds: number): void;
    /** Moves by `SKIP_S`, or by one sentence with the device's voice. */
    skip(track: NarrationTrack, direction: -1 | 1): void;
    setSpeed(speed: Speed): void;
    close(): void;
  };

function selectPlayback(state: NarrationState, track: NarrationTrack): Playback {
  if (state.activeTrack?.id === track.id) return state;
  const bookmark = state.bookmarks[track.site.id];
  return {
    status: 'paused',
    positionS: bookmark?.audioPath === track.audioPath ? bookmark.positionS : 0,
    durationS: track.durationS,
    usesDeviceVoice: track.needsDeviceVoice && state.hasDeviceVoice,
  };
}

const narrationStore = defineStore<NarrationState>((set, get, services) => {
  const stored = storedFields<StoredFields>(services, 'narration', schemas, { speed: 1, bookmarks: {} });
  const cache = mediaCacheStore(services).getState();
  const transcripts = transcriptsStore(services);
  let sound: Sound | undefined;
  let releaseFocus: (() => void) | undefined;
  let lastSave = { positionS: 0, succeeded: true };

  function saveBookmark({ site, audioPath }: NarrationTrack, positionS: number) {
    // Read again, because another browser tab may have saved a bookmark.
    const bookmarks = { ...get().bookmarks, ...stored.load().bookmarks, [site.id]: { audioPath, positionS } };
    set({ bookmarks });
    lastSave = { positionS, succeeded: persist(services, 'narration.bookmarks', bookmarks) };
  }

  function setStatus(status: Playback['status']) {
    const { activeTrack, positionS, pause } = get();
    if (!activeTrack) return;
    set({ status });
    if (status === 'waiting' || status === 'playing') {
      releaseFocus = soundFocusStore(services).getState().take(pause);
    } else {
      releaseFocus?.();
      saveBookmark(activeTrack, positionS);
    }
    // A file that cannot be cached now is tried again at the next play.
    if (status === 'playing') void Promise.allSettled(listTrackPaths(activeTrack).map((path) => cache.keep(path)));
    if (status === 'failed') services.announce(TRANSLATIONS[activeTrack.language].narration.unavailable);
  }

  function closeSound() {
    sound?.close();
    sound = undefined;
  }

  function handleStatus(track: NarrationTrack, { state, positionS, durationS }: SoundStatus) {
    if (state === 'failed') {
      closeSound();
      // A listed voice may still fail, for example if it needs the network.
      return get().usesDeviceVoice ? startSound(track) : setStatus('failed');
    }
    if (state === 'ended') {
      set({ positionS: 0 });
      return get().close();
    }
    set({ positionS, durationS: get().durationS || durationS });
    if (state !== get().status) setStatus(state);
    // Each failed save shows a notice, so periodic saves stop after one.
    const isSaveDue = lastSave.succeeded && Math.abs(positionS - lastSave.positionS) >= BOOKMARK_INTERVAL_S;
    if (isSaveDue) saveBookmark(track, positionS);
  }

  /** Speaks `cues` with the device's voice if they are given, and otherwise plays the recording. */
  function startSound(track: NarrationTrack, cues?: Cue[]) {
    const { site, language, audioPath } = track;
    const options: SoundOptions = {
      startS: get().positionS,
      rate: get().speed,
      nowPlaying: {
        title: localized(site, 'name', language),
        artist: TRANSLATIONS[language].app.name,
        artworkUrl: services.api.publicUrl(site.thumbnailPath ?? site.photoPath),
      },
      onStatus: (status) => handleStatus(track, status),
    };
    sound = cues ? speakTranscript(cues, services, options) : playRecording(audioPath, { ...services, cache }, options);
    set({ usesDeviceVoice: cues !== undefined });
  }

  async function startDeviceVoice(track: NarrationTrack, transcriptPath: string) {
    const hasDeviceVoice = get().hasDeviceVoice ?? (await get().checkDeviceVoice());
    const cues = hasDeviceVoice ? await transcripts.getState().loadCues(transcriptPath) : undefined;
    if (!sound && get().activeTrack?.id === track.id && get().status === 'waiting') startSound(track, cues);
  }

  return {
    ...stored.load(),
    activeTrack: null,
    status: 'paused',
    positionS: 0,
    durationS: 0,
    visibleTrackId: null,
    async checkDeviceVoice() {
      const hasDeviceVoice = await services.deviceVoice.isAvailable();
      set({ hasDeviceVoice });
      return hasDeviceVoice;
    },
    registerVisibleTrack(trackId) {
      set({ visibleTrackId: trackId });
      return () => {
        if (get().visibleTrackId === trackId) set({ visibleTrackId: null });
      };
    },
    play(track) {
      if (get().activeTrack?.id !== track.id) {
        get().close();
        set({ ...selectPlayback(get(), track), activeTrack: track });
        cache.pin(listTrackPaths(track));
      }
      const { status, positionS, durationS } = get();
      if (durationS > 0 && positionS >= durationS) get().seek(track, 0);
      if (status !== 'playing') setStatus('waiting');
      if (sound) sound.play();
      else if (track.needsDeviceVoice && track.transcriptPath) void startDeviceVoice(track, track.transcriptPath);
      else startSound(track);
    },
    pause() {
      sound?.pause();
      setStatus('paused');
    },
    seek(track, seconds) {
      const positionS = Math.min(Math.max(seconds, 0), selectPlayback(get(), track).durationS || Infinity);
      saveBookmark(track, positionS);
      if (get().activeTrack?.id !== track.id) return;
      set({ positionS });
      sound?.seek(positionS);
    },
    skip(track, direction) {
      const { positionS, durationS, usesDeviceVoice } = selectPlayback(get(), track);
      const cues = usesDeviceVoice && track.transcriptPath && transcripts.getState().byPath[track.transcriptPath]?.cues;
      if (!cues) return get().seek(track, positionS + direction * SKIP_S);
      const adjacentCue = cues[cueIndexAt(cues, positionS) + direction];
      get().seek(track, adjacentCue?.startS ?? (direction > 0 ? durationS : 0));
    },
    setSpeed(speed) {
      set({ speed });
      stored.save({ speed });
      sound?.setRate(speed);
    },
    close() {
      closeSound();
      setStatus('paused');
      cache.pin([]);
      set({ activeTrack: null });
    },
  };
});

export const useNarration = hookFor(narrationStore);

/** Selects from the playback state of `track`, whether or not it is the active one. */
export const usePlayback = <T>(track: NarrationTrack, select: (playback: Playback) => T) =>
  useNarration((state) => select(selectPlayback(state, track)));
