import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import * as v from 'valibot';
import { readJson } from '../../src/lib/json';
import { oncePer } from '../../src/lib/memo';
import type { Sentence } from '../../src/lib/transcript';
import { LANGUAGES, type Language } from '../../src/lib/vocabulary';
import type { Findings } from '../content/findings';
import type { Content, SiteFolder } from '../content/load';
import { plainText, readText } from '../content/yaml-file';
import { fingerprint } from '../media/fingerprint';
import { measure } from '../publish/site-media';
import { RECORDING_FORMAT, type Recording } from './recording';
import { readRespellings } from './respelling';
import { scriptsOf } from './script';
import { speechStamp } from './speak';

/** What `narrate` made a track from, and the hash of the audio that it wrote. */
const stampSchema = v.object({ source: v.string(), audio: v.string(), durationS: v.number() });
export type Stamp = v.InferOutput<typeof stampSchema>;

/** One language of a site's narration that has, or should have, audio. */
export type Track = {
  language: Language;
  sentences: Sentence[];
  recording?: Recording & { credit?: string };
  files: ReturnType<typeof filesOf>;
  source: string;
  stamp?: Stamp;
  /** `foreign` audio was put there by someone else, and is never overwritten. */
  state: 'fresh' | 'missing' | 'stale' | 'foreign';
};

export const respellingsOf = oncePer(({ contentDir, findings }: Content) => readRespellings(contentDir, findings));

export const foreignAdvice = ({ language }: Track) =>
  `narrate did not make this file; if it is a recording, name it recording.${language}.m4a, or else delete it`;

function filesOf(dir: string, language: Language) {
  const named = (ending: string) => join(dir, `narration.${language}.${ending}`);
  return { script: named('txt'), audio: named('m4a'), transcript: named('vtt'), stamp: named('stamp.json') };
}

function findRecording(dir: string, language: Language, findings: Findings): Track['recording'] {
  const files = readdirSync(dir)
    .filter((name) => name.toLowerCase().startsWith(`recording.${language}.`))
    .map((name) => join(dir, name));
  const [file, second] = files.filter((name) => !/\.(vtt|txt)$/i.test(name));
  if (!file) return undefined;
  if (second)
    findings.problem({ file: second }, `there is also ${basename(file)}; keep one recording in each language`);
  const [timings, credit] = ['.vtt', '.credit.txt'].map((ending) => {
    const beside = files.find((name) => name.toLowerCase().endsWith(ending));
    return beside && plainText(readText(beside, findings) ?? '').trim();
  });
  return { file, timings, credit: credit || undefined };
}

async function stateOf({ files, source, stamp }: Omit<Track, 'state'>): Promise<Track['state']> {
  if (!existsSync(files.audio)) return 'missing';
  if (stamp?.audio !== (await measure({ file: files.audio })).hash) return 'foreign';
  return stamp.source === source && existsSync(files.transcript) ? 'fresh' : 'stale';
}

/** English always has a track, and Korean where a curator has recorded it. None while a script has problems. */
export async function tracksOf({ id, dir }: SiteFolder, content: Content): Promise<Track[]> {
  const tracks: Track[] = [];
  for (const language of LANGUAGES) {
    const files = filesOf(dir, language);
    const sentences = scriptsOf(content).get(id)?.[language];
    const recording = findRecording(dir, language, content.findings);
    if (recording && !existsSync(files.script)) {
      content.findings.problem(
        { file: recording.file },
        `a recording needs its script in ${basename(files.script)}, for the transcript`,
      );
    }
    if (!sentences) continue;

    const source = recording
      ? fingerprint([(await measure(recording)).hash, recording.timings, sentences, RECORDING_FORMAT])
      : speechStamp(sentences, respellingsOf(content));
    const stamp = existsSync(files.stamp) ? readJson(stampSchema, readFileSync(files.stamp, 'utf8')) : undefined;
    const track = { language, sentences, recording, files, source, stamp };
    const state = await stateOf(track);
    if (recording || language === 'en' || state === 'foreign') tracks.push({ ...track, state });
  }
  return tracks;
}
