import type { FastifyBaseLogger } from 'fastify';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

export type Release = { version: number; bodies: Record<'br' | 'gzip' | 'identity', Buffer> };
export type CurrentRelease = () => Promise<Release | undefined>;

async function readRelease(releasesDir: string, version: number): Promise<Release> {
  const read = (suffix: string) => readFile(join(releasesDir, String(version), `catalogue.json${suffix}`));
  const [identity, gzip, br] = await Promise.all([read(''), read('.gz'), read('.br')]);
  return { version, bodies: { identity, gzip, br } };
}

/**
 * Gives the newest release on disk. It looks each time, because file watchers miss changes on shared volumes, and
 * requests that arrive together share one look. While the newest cannot be read, the last good one stays.
 */
export function followReleases(publishDir: string, log: FastifyBaseLogger): CurrentRelease {
  const releasesDir = join(publishDir, 'releases');
  let current: Release | undefined;
  let looking: Promise<Release | undefined> | undefined;
  let lastFault: string | undefined;

  async function look() {
    try {
      const newest = Math.max(0, ...(await readdir(releasesDir)).map(Number).filter(Number.isSafeInteger));
      if (newest > 0 && newest !== current?.version) {
        current = await readRelease(releasesDir, newest);
        log.info({ version: newest }, 'Serving a release');
      }
      lastFault = undefined;
    } catch (error) {
      if (lastFault !== String(error)) log.warn(`Cannot read the newest release. ${error}`);
      lastFault = String(error);
    }
    return current;
  }

  return () => (looking ??= look().finally(() => (looking = undefined)));
}
