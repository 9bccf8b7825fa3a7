export const CACHE_CAP_BYTES = 300_000_000;

/** `edition` tells apart the contents of a path that carries no hash. It holds only letters and digits. */
export type CacheEntry = { path: string; bytes: number; edition: string };

/** A file's name says all there is to know about it, so there is no index for a crash to put out of step. */
export const entryName = ({ path, bytes, edition }: CacheEntry) =>
  // No percent signs, which a file URI would decode. The extension stays last, since iOS picks its decoder by it.
  `${bytes}-${edition}-${encodeURIComponent(path).replaceAll('_', '%5F').replaceAll('%', '_')}`;

/** Undefined for any other file, such as one that was never finished. */
export function entryNamed(name: string): CacheEntry | undefined {
  const [, bytes, edition = '', path] = /^(\d+)-([a-z\d]*)-(.+)$/i.exec(name) ?? [];
  try {
    return path ? { path: decodeURIComponent(path.replaceAll('_', '%')), bytes: Number(bytes), edition } : undefined;
  } catch {
    return undefined;
  }
}

export const totalBytes = (entries: readonly CacheEntry[]) => entries.reduce((sum, entry) => sum + entry.bytes, 0);

type Room = { capBytes: number; pinned: readonly string[]; lastUse(path: string): number };

/** What must go for `bytes` more to fit, least recently used first. Undefined when they cannot fit at all. */
export function evictionsFor(bytes: number, entries: readonly CacheEntry[], { capBytes, pinned, lastUse }: Room) {
  let excess = totalBytes(entries) + bytes - capBytes;
  const evicted: CacheEntry[] = [];
  if (excess <= 0) return evicted;
  const oldestFirst = entries
    .filter(({ path }) => !pinned.includes(path))
    .map((entry) => ({ entry, used: lastUse(entry.path) }))
    .sort((a, b) => a.used - b.used);
  for (const { entry } of oldestFirst) {
    evicted.push(entry);
    excess -= entry.bytes;
    if (excess <= 0) return evicted;
  }
  return undefined;
}
