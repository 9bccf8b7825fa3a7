import { createReadStream } from 'node:fs';
import { mkdir, rename, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import pLimit from 'p-limit';
import type { Catalogue } from '../../src/lib/catalogue';
import type { Draft } from './draft';
import { prune, readCatalogue, releaseDir, stagingDir, type ReleaseNote } from './releases';
import { measure, type PlannedFile } from './site-media';
import { contentHash, stamp } from './stamp';

const FILES_AT_ONCE = 8;
const BROTLI_QUALITY = { best: 11, fast: 5 };

export type WriteOptions = {
  publishDir: string;
  /** `fast` saves a few seconds, and makes the catalogue about a sixth larger on the wire. */
  compression?: keyof typeof BROTLI_QUALITY;
  now?: Date;
};

export type Published = { version: number; changed: boolean; changedSites: string[]; catalogue: Catalogue };

export const isInPlace = async (publishDir: string, path: string, bytes: number) =>
  (await stat(join(publishDir, path)).catch(() => undefined))?.size === bytes;

async function placeMedia(publishDir: string, { path, hash, bytes, source }: PlannedFile, index: number) {
  if (await isInPlace(publishDir, path, bytes)) return;
  const [staged, target] = [join(stagingDir(publishDir), `media-${index}`), join(publishDir, path)];
  await writeFile(staged, Buffer.isBuffer(source) ? source : createReadStream(source.file), { flush: true });
  if (!Buffer.isBuffer(source) && (await measure({ file: staged })).hash !== hash) {
    throw new Error(`${source.file} changed while it was being published. Publish again.`);
  }
  await mkdir(dirname(target), { recursive: true });
  await rename(staged, target);
}

async function stageRelease(dir: string, catalogue: Catalogue, note: ReleaseNote, quality: number) {
  const json = Buffer.from(JSON.stringify(catalogue));
  const files = {
    'catalogue.json': json,
    'catalogue.json.gz': promisify(gzip)(json, { level: constants.Z_BEST_COMPRESSION }),
    'catalogue.json.br': promisify(brotliCompress)(json, { params: { [constants.BROTLI_PARAM_QUALITY]: quality } }),
    'release.json': JSON.stringify(note),
  };
  await mkdir(dir);
  for (const [name, body] of Object.entries(files)) await writeFile(join(dir, name), await body, { flush: true });
}

/**
 * Media goes first, unseen until a catalogue names it. The release then appears by one rename, so a publish that is
 * killed at any point has either happened or not. The caller holds the folder's lock.
 */
export async function writeRelease(
  draft: Draft & { restores?: number },
  releases: ReleaseNote[],
  { publishDir, compression = 'best', now = new Date() }: WriteOptions,
): Promise<Published> {
  const limit = pLimit(FILES_AT_ONCE);
  // Settled, so that no copy is still writing when a failure gives up the lock.
  const copies = await Promise.allSettled(draft.files.map((file, index) => limit(placeMedia, publishDir, file, index)));
  for (const copy of copies) if (copy.status === 'rejected') throw copy.reason;

  const [current] = releases;
  const previous = current && (await readCatalogue(publishDir, current.version));
  const hash = contentHash(draft.catalogue);
  if (previous && current.contentHash === hash) {
    return { version: previous.version, changed: false, changedSites: [], catalogue: previous };
  }

  const { catalogue, changedSites } = stamp(draft.catalogue, previous, now);
  const { version, publishedAt } = catalogue;
  const media = Object.keys(catalogue.media ?? {});
  const note = { version, publishedAt, contentHash: hash, changedSites, restores: draft.restores, media };
  const staged = join(stagingDir(publishDir), String(version));
  await stageRelease(staged, catalogue, note, BROTLI_QUALITY[compression]);
  await rename(staged, releaseDir(publishDir, version));

  await prune(publishDir, [note, ...releases], now).catch((cause) => {
    throw new Error(`Version ${version} is published, but old releases could not be removed. ${cause}`, { cause });
  });
  return { version, changed: true, changedSites, catalogue };
}
