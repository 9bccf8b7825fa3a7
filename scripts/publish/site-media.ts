import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { MediaFile, Site } from '../../src/lib/catalogue';
import { HASH_LENGTH } from '../../src/lib/catalogue/media';
import type { Content, LoadedSite } from '../content/load';
import { fingerprint } from '../media/fingerprint';
import type { MediaPart, MediaSource, MediaTools } from './parts/part';

export type PlannedFile = MediaFile & { path: string; hash: string; source: MediaSource };

/** What the server will serve. */
const MEDIA_NAME = /^\w[\w.-]{0,100}\.[a-z0-9]{2,5}$/;

export async function measure(source: MediaSource): Promise<{ hash: string; bytes: number }> {
  if (Buffer.isBuffer(source)) return { hash: fingerprint(source), bytes: source.length };
  const [hash, stream] = [createHash('sha256'), createReadStream(source.file)];
  for await (const chunk of stream) hash.update(chunk);
  return { hash: hash.digest('hex').slice(0, HASH_LENGTH), bytes: stream.bytesRead };
}

async function cachedIn(cacheDir: string, inputs: unknown, make: () => Promise<Buffer>): Promise<Buffer> {
  const file = join(cacheDir, fingerprint(inputs));
  const kept = await readFile(file).catch(() => undefined);
  if (kept) return kept;
  const made = await make();
  await mkdir(cacheDir, { recursive: true });
  await writeFileAtomic(file, made);
  return made;
}

/** Runs every media part on one site. Gives its finished record and the files that the record names. */
export async function addSiteMedia(
  loaded: LoadedSite,
  content: Content,
  { parts, cacheDir }: { parts: MediaPart[]; cacheDir: string },
): Promise<{ site: Site; files: PlannedFile[] }> {
  const files: PlannedFile[] = [];
  const tools: MediaTools = {
    content,
    findings: content.findings,
    cached: (inputs, make) => cachedIn(cacheDir, inputs, make),
    async add(fileName, source, credit) {
      if (!MEDIA_NAME.test(fileName)) throw new Error(`"${fileName}" cannot name a media file`);
      const { hash, bytes } = await measure(source);
      if (bytes === 0) throw new Error(`${fileName} is empty`);
      const { name, ext } = parse(fileName);
      const path = `media/${loaded.id}/${name}.${hash}${ext}`;
      files.push({ path, hash, bytes, credit, source });
      return path;
    },
  };

  let { site } = loaded;
  for (const part of parts) {
    try {
      const fields = await part({ ...loaded, site }, tools);
      site = { ...site, ...fields, ko: { ...site.ko, ...fields.ko } };
    } catch (error) {
      content.findings.problem({ file: loaded.dir }, `its media cannot be prepared: ${(error as Error).message}`);
    }
  }
  const record = JSON.stringify(site);
  return { site, files: files.filter(({ path }) => record.includes(`"${path}"`)) };
}
