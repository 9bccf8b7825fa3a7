import type { FastifyBaseLogger } from 'fastify';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliDecompress, gunzip } from 'node:zlib';

type Release = { version: number; bodies: Record<'br' | 'gzip' | 'identity', Buffer> };

async function readRelease(releasesDir: string, version: number): Promise<Release> {
  const read = (suffix: string) => readFile(join(releasesDir, String(version), `catalogue.json${suffix}`));
  const [identity, gzip, br] = await Promise.all([read(''), read('.gz'), read('.br')]);
  // A release that is being copied here from another machine may be cut short.
  const unpacked = await Promise.all([promisify(gunzip)(gzip), promisify(brotliDecompress)(br)]);
  if (!unpacked.every((body) => body.equals(identity))) throw new Error('Its three catalogue files differ.');
  return { version, bodies: { identity, gzip, br } };
}

/**
 * Gives the newest whole release on disk. It looks each time, because file watchers miss changes on shared volumes,
 * and requests that arrive together share one look.
 */
export function followReleases(publishDir: string, log: FastifyBaseLogger): () => Promise<Release | undefined> {
  const releasesDir = join(publishDir, 'releases');
  const unreadable = new Set<string>();
  let current: Release | undefined;
  let looking: Promise<Release | undefined> | undefined;

  const warnOnce = (what: string) => (error: Error) => {
    if (!unreadable.has(what)) log.warn(`Cannot read ${what}. ${error.message}`);
    unreadable.add(what);
    return undefined;
  };

  async function look() {
    const names = (await readdir(releasesDir).catch(warnOnce('the releases'))) ?? [];
    const versions = names.map(Number).filter(Number.isSafeInteger);
    for (const version of versions.sort((a, b) => b - a)) {
      if (version === current?.version) break;
      const release = await readRelease(releasesDir, version).catch(warnOnce(`release ${version}`));
      if (!release) continue;
      log.info({ version }, 'Serving a release');
      return (current = release);
    }
    return current;
  }

  return () => (looking ??= look().finally(() => (looking = undefined)));
}
