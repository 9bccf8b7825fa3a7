import { readFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { readJson } from '../../src/lib/json';
import { LANGUAGES, type Language } from '../../src/lib/vocabulary';

const videoRecord = v.object({
  /** Of the facts in the video. Once they differ from the site's, the video is not published. */
  fingerprint: v.string(),
  /** Of a docent video's cover and voice. A change here calls for a new video, but the old one is still true. */
  look: v.optional(v.string()),
  description: v.optional(v.object({ en: v.string(), ko: v.string() })),
});

export const captionsName = (language: Language) => `docent.${language}.vtt`;

/** One of the videos that we make, with the record beside it. Nothing when any of its files is missing. */
export async function findVideo(siteDir: string, name: 'view360' | 'docent') {
  const file = join(siteDir, `${name}.mp4`);
  const record = readJson(videoRecord, await readFile(join(siteDir, `${name}.json`), 'utf8').catch(() => undefined));
  const captions = name === 'docent' ? LANGUAGES.map((language) => join(siteDir, captionsName(language))) : [];
  return record && [file, ...captions].every(existsSync) ? { file, ...record } : undefined;
}
