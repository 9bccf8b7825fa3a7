import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import * as v from 'valibot';
import writeFileAtomic from 'write-file-atomic';
import { readJson } from '../../src/lib/json';

const MANIFEST_NAME = 'manifest.json';

const fileName = v.pipe(v.string(), v.regex(/^\w[\w.]*$/));

const assetSchema = v.object({
  file: fileName,
  credit: v.string(),
  description: v.partial(v.object({ en: v.string(), ko: v.string() })),
  /** WebVTT files: a video's captions or a recording's transcript. */
  captions: v.optional(v.partial(v.object({ en: fileName, ko: fileName }))),
  /** Of a recording. Stored because publishing runs without ffprobe. */
  durationS: v.optional(v.number()),
  /** A tour's converted panoramas, retained so that a later run downloads only the missing ones. */
  panoramas: v.optional(v.array(fileName)),
});

const manifestSchema = v.record(v.picklist(['photo', 'video', 'video360', 'enRecording', 'koRecording']), assetSchema);

/** One imported photo, video, tour or recording. File names are relative to the site's import directory. */
export type Asset = v.InferOutput<typeof assetSchema>;
type Manifest = v.InferOutput<typeof manifestSchema>;
export type AssetKey = keyof Manifest;

export const getImportDirectory = (contentDir: string, siteId: string) => resolve(contentDir, 'imported', siteId);

export const listPublishedFiles = ({ file, captions = {} }: Asset) => [file, ...Object.values(captions)];

const listAllFiles = (asset: Asset) => [...listPublishedFiles(asset), ...(asset.panoramas ?? [])];

export function readManifest(importDirectory: string): Manifest {
  const file = join(importDirectory, MANIFEST_NAME);
  const manifest = existsSync(file) ? readJson(manifestSchema, readFileSync(file, 'utf8')) : {};
  if (!manifest) throw new Error(`${file} is damaged; delete it and import the site's media again`);
  return manifest;
}

/** Records `asset` and deletes the files that it supersedes. Synchronous, because concurrent jobs share a manifest. */
export function saveAsset(importDirectory: string, key: AssetKey, asset: Asset): void {
  const previous = readManifest(importDirectory);
  const updated = { ...previous, [key]: asset };
  writeFileAtomic.sync(join(importDirectory, MANIFEST_NAME), `${JSON.stringify(updated, null, 2)}\n`);

  const referencedFiles = Object.values(updated).flatMap(listAllFiles);
  for (const name of Object.values(previous).flatMap(listAllFiles)) {
    if (!referencedFiles.includes(name)) rmSync(join(importDirectory, name), { force: true });
  }
}
