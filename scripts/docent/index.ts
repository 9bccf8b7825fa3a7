import { existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { readVtt, writeVtt, type Sentence } from '../../src/lib/transcript';
import { LANGUAGES } from '../../src/lib/vocabulary';
import { findCover } from '../content/check-cover';
import type { LoadedSite } from '../content/load';
import { fingerprint } from '../media/fingerprint';
import type { Respellings } from '../narration/respelling';
import { inScratchFolder, speak, speechStamp } from '../narration/speak';
import { encodeSlides } from './encode';
import { captionsName, findVideo } from './record';
import { drawSlide } from './slides';
import { buildStoryboard, listLines } from './storyboard';
import { fitSpeech } from './timing';

const SPEECH_CACHE = join('.cache', 'speech');

async function cachedSpeech(sentences: Sentence[], respellings: Respellings) {
  const stem = resolve(SPEECH_CACHE, speechStamp(sentences, respellings));
  const [voiceFile, cuesFile] = [`${stem}.m4a`, `${stem}.vtt`];
  if (![voiceFile, cuesFile].every(existsSync)) {
    await mkdir(SPEECH_CACHE, { recursive: true });
    await writeFileAtomic(cuesFile, writeVtt((await speak(sentences, voiceFile, respellings)).cues));
  }
  return { voiceFile, cues: readVtt(await readFile(cuesFile, 'utf8')) };
}

/** Writes a site's docent.mp4, its captions and docent.json. Gives false when they were up to date. */
export async function renderDocent(site: LoadedSite, respellings: Respellings): Promise<boolean> {
  const coverFile = findCover(site.dir);
  if (!coverFile) throw new Error('the site has no cover picture');
  const cover = await readFile(coverFile);
  const scenes = buildStoryboard(site);
  const sentences = scenes.flatMap(({ lines }) => lines.map(({ en }, n) => ({ text: en, opensParagraph: n === 0 })));
  const record = {
    fingerprint: fingerprint(scenes),
    look: fingerprint([fingerprint(cover), speechStamp(sentences, respellings)]),
  };
  const made = await findVideo(site.dir, 'docent');
  if (made?.fingerprint === record.fingerprint && made.look === record.look) return false;

  const { voiceFile, cues } = await cachedSpeech(sentences, respellings);
  const timing = fitSpeech(cues);
  const recordFile = join(site.dir, 'docent.json');
  await inScratchFolder(async (dir) => {
    const slides = scenes.map((_, n) => join(dir, `${n}.png`));
    for (const [n, { slide }] of scenes.entries()) await writeFile(slides[n]!, await drawSlide(slide, cover));
    await encodeSlides(slides, voiceFile, timing, join(dir, 'docent.mp4'));
    // The record goes first and returns last, so that an interrupted run never vouches for a mixed set of files.
    await rm(recordFile, { force: true });
    await copyFile(join(dir, 'docent.mp4'), join(site.dir, 'docent.mp4'));
  });
  for (const language of LANGUAGES) {
    const captions = listLines(scenes).map((line, n) => ({ ...timing.cues[n]!, text: line[language] }));
    await writeFile(join(site.dir, captionsName(language)), writeVtt(captions));
  }
  await writeFile(recordFile, `${JSON.stringify(record, null, 2)}\n`);
  return true;
}
