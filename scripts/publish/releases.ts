import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import type { Catalogue } from '../../src/lib/catalogue';
import { HASH_LENGTH } from '../../src/lib/catalogue/media';

/** What release.json says of the catalogue beside it. */
export type ReleaseNote = {
  version: number;
  publishedAt: string;
  contentHash: string;
  /** Sites added, changed or removed since the release before. */
  changedSites: string[];
  /** Of a rollback: the version under which this content first appeared. */
  restores?: number;
  media: string[];
};

/** A release stays while it is one of the newest, and for some days after it was replaced. */
const KEEP = { newest: 10, days: 30 };
const DAY_MS = 86_400_000;
/** Pruning touches only files that a publish could have written. */
const HASHED_NAME = new RegExp(`\\.[0-9a-f]{${HASH_LENGTH}}\\.\\w+$`);
/** A killed publish leaves its lock behind, and the next one takes it over after `stale`. */
const LOCK = { stale: 5000, update: 1000, retries: { retries: 240, factor: 1, minTimeout: 250 } };

export const stagingDir = (publishDir: string) => join(publishDir, '.staging');
export const releaseDir = (publishDir: string, version: number) => join(publishDir, 'releases', String(version));

const list = async (dir: string) => (existsSync(dir) ? readdir(dir, { withFileTypes: true }) : []);

async function readJson<T>(file: string): Promise<T> {
  try {
    return JSON.parse(await readFile(file, 'utf8')) as T;
  } catch (cause) {
    throw new Error(`${file} cannot be read. Restore it from a backup, or remove its folder.`, { cause });
  }
}

/** Newest first. The newest is the one that servers serve. */
export async function listReleases(publishDir: string): Promise<ReleaseNote[]> {
  const versions = (await list(join(publishDir, 'releases'))).map(({ name }) => Number(name));
  const notes: ReleaseNote[] = [];
  for (const version of versions.filter(Number.isSafeInteger).sort((a, b) => b - a)) {
    notes.push(await readJson(join(releaseDir(publishDir, version), 'release.json')));
  }
  return notes;
}

export const readCatalogue = (publishDir: string, version: number) =>
  readJson<Catalogue>(join(releaseDir(publishDir, version), 'catalogue.json'));

/** Lets one writer at a time into the folder, with an empty staging area. */
export async function asOnlyWriter<T>(publishDir: string, write: () => Promise<T>): Promise<T> {
  await mkdir(join(publishDir, 'releases'), { recursive: true });
  const unlock = await lock(publishDir, { ...LOCK, lockfilePath: join(publishDir, '.lock') }).catch((cause) => {
    throw cause.code === 'ELOCKED' ? new Error(`Another publish is still writing to ${publishDir}.`, { cause }) : cause;
  });
  const clearStaging = () => rm(stagingDir(publishDir), { recursive: true, force: true });
  try {
    await clearStaging();
    await mkdir(stagingDir(publishDir));
    return await write();
  } finally {
    await clearStaging().finally(unlock);
  }
}

/** Removes old releases, and then the media that no remaining release names. */
export async function prune(publishDir: string, releases: ReleaseNote[], now: Date): Promise<void> {
  const named = new Set<string>();
  for (const [index, { version, media }] of releases.entries()) {
    const replacedDaysAgo = (now.getTime() - Date.parse(releases[index - 1]?.publishedAt ?? '')) / DAY_MS;
    // Moved out in one step, so that a kill never leaves half a release.
    if (index >= KEEP.newest && replacedDaysAgo > KEEP.days) {
      await rename(releaseDir(publishDir, version), join(stagingDir(publishDir), `old-${version}`));
    } else for (const path of media) named.add(path);
  }
  for (const site of (await list(join(publishDir, 'media'))).filter((entry) => entry.isDirectory())) {
    const dir = `media/${site.name}`;
    const paths = (await readdir(join(publishDir, dir))).map((name) => `${dir}/${name}`);
    for (const path of paths.filter((path) => HASHED_NAME.test(path) && !named.has(path)))
      await rm(join(publishDir, path));
  }
}
