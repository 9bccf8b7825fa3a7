import { readVtt, type Cue } from '@/lib/transcript';
import { defineStore, hookFor } from './define-store';
import { mediaCacheStore } from './use-media-cache';

type Transcript = { status: 'loading' | 'loaded' | 'failed'; cues?: Cue[] };

type TranscriptsState = {
  byPath: Record<string, Transcript>;
  /** Resolves to undefined when the file is unreachable or has no cues. A later call tries again. */
  loadCues(path: string): Promise<Cue[] | undefined>;
};

export const transcriptsStore = defineStore<TranscriptsState>((set, get, services) => {
  const requests = new Map<string, Promise<Cue[] | undefined>>();
  const setTranscript = (path: string, transcript: Transcript) =>
    set({ byPath: { ...get().byPath, [path]: transcript } });

  async function fetchCues(path: string) {
    setTranscript(path, { status: 'loading' });
    const { textOf } = mediaCacheStore(services).getState();
    const cues = await textOf(path)
      .then(readVtt)
      .catch(() => []);
    if (cues.length === 0) {
      requests.delete(path);
      setTranscript(path, { status: 'failed' });
      return undefined;
    }
    setTranscript(path, { status: 'loaded', cues });
    return cues;
  }

  return {
    byPath: {},
    loadCues(path) {
      const request = requests.get(path) ?? fetchCues(path);
      requests.set(path, request);
      return request;
    },
  };
});

export const useTranscripts = hookFor(transcriptsStore);
