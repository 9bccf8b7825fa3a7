import { defineStore, hookFor } from './define-store';
import { mediaCacheStore } from './use-media-cache';
import { noticeStore } from './use-notice';

const AT_ONCE = 4;
/** One bad file should not hold up the rest, but this many in a row means that the signal or the storage has gone. */
const FAILURES_IN_A_ROW = 8;

export type DownloadScope = 'saved' | 'island';
export type DownloadPhase = 'idle' | 'running' | 'cancelled' | 'failed';

/** Progress is not held here: it is whatever the media cache has, which also makes a second start resume. */
type DownloadsState = Record<DownloadScope, DownloadPhase> & {
  start(scope: DownloadScope, paths: readonly string[]): Promise<void>;
  cancel(scope: DownloadScope): void;
  clearCache(): Promise<void>;
};

const downloadsStore = defineStore<DownloadsState>((set, get, services) => {
  const cache = mediaCacheStore(services);
  const jobs = new Map<DownloadScope, AbortController>();

  /** True when every file was kept. */
  async function keepAll(wanted: readonly string[], signal: AbortSignal) {
    const { keep, paths } = cache.getState();
    // Files that are here already go first. That counts as a use, so the new ones never evict them.
    const queue = [...wanted].sort((a, b) => Number(paths.has(b)) - Number(paths.has(a)));
    let kept = 0;
    let failures = 0;

    async function work() {
      for (let path = queue.shift(); path && !signal.aborted && failures < FAILURES_IN_A_ROW; path = queue.shift()) {
        try {
          await keep(path, signal);
          kept++;
          failures = 0;
        } catch {
          failures++;
        }
      }
    }

    await Promise.all(Array.from({ length: AT_ONCE }, work));
    return kept === wanted.length;
  }

  return {
    saved: 'idle',
    island: 'idle',
    async start(scope, paths) {
      if (get()[scope] === 'running') return;
      const job = new AbortController();
      jobs.set(scope, job);
      set({ [scope]: 'running' });
      const whole = await keepAll(paths, job.signal);
      if (!job.signal.aborted) set({ [scope]: whole ? 'idle' : 'failed' });
    },
    cancel(scope) {
      jobs.get(scope)?.abort();
      set({ [scope]: 'cancelled' });
    },
    async clearCache() {
      for (const job of jobs.values()) job.abort();
      set({ saved: 'idle', island: 'idle' });
      const { show } = noticeStore(services).getState();
      try {
        await Promise.all([cache.getState().clear(), services.clearShownPictures()]);
        show({ message: 'settings.cleared' });
      } catch {
        show({ message: 'settings.notCleared' });
      }
    },
  };
});

export const useDownloads = hookFor(downloadsStore);
