import { CACHE_CAP_BYTES, entryName, entryNamed, evictionsFor, type CacheEntry } from '@/lib/cache-policy';
import { shareWork } from '@/lib/shared-work';
import type { Api } from '../api';
import type { Storage } from '../storage';
import { fetchVerified } from './fetch-verified';
import type { Download, Downloaded, MediaFiles } from './types';
import { createUsageLog } from './usage-log';

type Needs = { api: Api; download: Download; mediaFiles: MediaFiles; storage: Storage };

type Options = {
  /** What the catalogue says of a path. */
  describe(path: string): { bytes?: number; edition: string };
  onChange(entries: CacheEntry[]): void;
  capBytes?: number;
};

/** The one cache of narrations, transcripts and pictures, the same on phones and in browsers. */
export function createMediaCache(
  { api, download, mediaFiles: files, storage }: Needs,
  { describe, onChange, capBytes = CACHE_CAP_BYTES }: Options,
) {
  const entries = new Map<string, CacheEntry & { preloadedUri?: string }>();
  const uses = createUsageLog(storage);
  let pinned: readonly string[] = [];
  let queue: Promise<unknown> = Promise.resolve();
  let listed = false;
  let changed = false;
  storage.onOutsideChange(() => (listed = false));

  async function list() {
    listed = changed = true;
    entries.clear();
    // A browser may offer no storage at all, and everything then streams.
    for (const name of await files.names().catch(() => [])) {
      const entry = entryNamed(name);
      if (entry && !entries.has(entry.path)) entries.set(entry.path, entry);
      else await files.remove(name).catch(() => {});
    }
  }

  /** One step on the folder at a time, so that two downloads cannot both count on the same free room. */
  function inTurn<T>(step: () => Promise<T>): Promise<T> {
    const result = queue
      .then(() => (listed ? undefined : list()))
      .then(step)
      .finally(() => {
        if (changed) onChange([...entries.values()]);
        changed = false;
      });
    queue = result.catch(() => {});
    return result;
  }

  async function remove(entry: CacheEntry | undefined) {
    if (!entry) return;
    await files.remove(entryName(entry));
    entries.delete(entry.path);
    uses.forget(entry.path);
    changed = true;
  }

  async function add(path: string, { body, type }: Downloaded) {
    await remove(entries.get(path));
    const evicted = evictionsFor(body.length, [...entries.values()], { capBytes, pinned, lastUse: uses.last });
    if (!evicted) throw new Error(`The cache has no room for ${path}`);
    for (const old of evicted) await remove(old);
    const entry = { path, bytes: body.length, edition: describe(path).edition };
    await files.write(entryName(entry), body, type);
    entries.set(path, entry);
    uses.mark(path);
    changed = true;
  }

  /** Removes the entry if its file is missing, has another size or is of an older edition. */
  async function openEntry(entry: CacheEntry) {
    const file = await files.open(entryName(entry));
    if (file?.bytes === entry.bytes && entry.edition === describe(entry.path).edition) return file;
    await remove(entry);
    return undefined;
  }

  const openFile = (path: string) =>
    inTurn(async () => {
      const entry = entries.get(path);
      const file = entry && (await openEntry(entry));
      if (file) uses.mark(path);
      return file;
    }).catch(() => undefined);

  const fetchFile = (path: string, signal?: AbortSignal) =>
    fetchVerified(path, { api, download, bytes: describe(path).bytes, capBytes, signal });

  const downloads = shareWork(async (path, signal) => {
    if (await openFile(path)) return;
    const file = await fetchFile(path, signal);
    await inTurn(async () => {
      if (signal.aborted) throw new Error(`${path} is no longer wanted`);
      await add(path, file);
    });
  });

  void inTurn(async () => {});

  return {
    /** A URI on this device, or undefined when the file is not kept. Counts as a use. */
    uriOf: async (path: string) => (await openFile(path))?.uri,
    /** Makes a cached file's URI available to `getPreloadedUri`. Does not count as a use. */
    preloadUri: (path: string) =>
      inTurn(async () => {
        const entry = entries.get(path);
        if (entry) entry.preloadedUri = (await openEntry(entry))?.uri;
      }).catch(() => {}),
    /** Synchronous, so it does not check that the file still exists. */
    getPreloadedUri: (path: string) => entries.get(path)?.preloadedUri,
    /** An estimate from the usage log, for callers that cannot wait until the directory has been listed. */
    isLikelyCached: (path: string) => uses.last(path) > 0,
    /** Downloads and verifies the file unless it is kept already. Rejects when it could not be kept. */
    keep: downloads.run,
    /** From the cache, or else from the network without keeping it. */
    async textOf(path: string) {
      const kept = await (await openFile(path))?.text().catch(() => undefined);
      return kept ?? new TextDecoder().decode((await fetchFile(path)).body);
    },
    /** Spares these paths, in place of those pinned before, when room is made. */
    pin(paths: readonly string[]) {
      pinned = paths;
    },
    forget: (path: string) => inTurn(() => remove(entries.get(path))),
    /** Removes every file, and drops the downloads under way. */
    clear() {
      downloads.abortAll();
      return inTurn(async () => {
        for (const entry of [...entries.values()]) await remove(entry);
      });
    },
  };
}

export type MediaCache = ReturnType<typeof createMediaCache>;
