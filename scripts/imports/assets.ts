import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readVtt, writeVtt } from '../../src/lib/transcript';
import { LANGUAGES, type Language } from '../../src/lib/vocabulary';
import type { Findings } from '../content/findings';
import { counted } from '../content/wording';
import { fingerprint } from '../media/fingerprint';
import { adoptRecording } from '../narration/recording';
import type { Scripts } from '../narration/script';
import { checkFile, ensureFile, fetchSource, hashSource, type Workspace } from './files';
import type { ByLanguage, Job, ListRow } from './list';
import type { Asset } from './manifest';
import { convertPanorama, convertPhoto } from './pictures';
import { checkDuration, convertVideo, encodeTour, probeStream } from './videos';

const MAX_CAPTIONS_MB = 1;
/** ffprobe may estimate these formats' duration from the bit rate, so it cannot reveal truncation. */
const ESTIMATED_DURATION_FORMATS = ['mp3', 'aac'];

export type JobContext = Workspace & { narrationScripts?: Scripts; findings: Findings };
type Converter = { extension: string; convertFile(inputFile: string, outputFile: string): Promise<void> };

const CONVERTERS = {
  photo: { extension: 'jpg', convertFile: convertPhoto },
  panorama: { extension: 'jpg', convertFile: convertPanorama },
  video: { extension: 'mp4', convertFile: (input, output) => convertVideo('video', input, output) },
  video360: { extension: 'mp4', convertFile: (input, output) => convertVideo('video360', input, output) },
} satisfies Record<string, Converter>;

/** Returns the converted file's name in the import directory. */
async function convertSource(row: ListRow, { extension, convertFile }: Converter, workspace: Workspace) {
  const name = `${row.kind}.${await hashSource(row, workspace)}.${extension}`;
  return ensureFile(name, workspace, async (outputFile) => convertFile(await fetchSource(row, workspace), outputFile));
}

/** Returns normalised WebVTT, without the styling that the app cannot show. */
async function readCaptions(file: string): Promise<string> {
  await checkFile(file, MAX_CAPTIONS_MB);
  try {
    const cues = readVtt(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file)));
    if (cues.length === 0) throw new Error('it has no cues');
    return writeVtt(cues);
  } catch (cause) {
    throw new Error(`${file} is not WebVTT in UTF-8: ${(cause as Error).message}`, { cause });
  }
}

async function importDocentVideo(row: ListRow, context: JobContext) {
  const file = await convertSource(row, CONVERTERS.video, context);
  const captions: ByLanguage = {};
  for (const language of LANGUAGES) {
    const captionFile = row.captionFiles[language];
    if (captionFile) {
      const vtt = await readCaptions(captionFile);
      const name = `captions.${fingerprint(vtt)}.vtt`;
      captions[language] = await ensureFile(name, context, (outputFile) => writeFile(outputFile, vtt));
    } else {
      context.findings.warn(row.location, `Deaf travellers need captions; add a file under "captions ${language}"`);
    }
  }
  return { file, captions };
}

async function importRecording(row: ListRow, context: JobContext) {
  const { language, captionFiles } = row;
  const timings = captionFiles[language] && (await readCaptions(captionFiles[language]));
  const script = context.narrationScripts?.[language];
  if (!timings && !script) {
    const choices = `the site's narration.${language}.txt, or a file under "captions ${language}"`;
    throw new Error(`a recording needs its words: ${choices}`);
  }
  const stem = `recording.${fingerprint([await hashSource(row, context), timings ?? script])}`;
  const [audioName, transcriptName] = [`${stem}.m4a`, `${stem}.vtt`];
  // The transcript is timed during conversion, so a deleted transcript invalidates the audio.
  if (!existsSync(join(context.importDirectory, transcriptName))) {
    await rm(join(context.importDirectory, audioName), { force: true });
  }
  await ensureFile(audioName, context, async (audioFile) => {
    const file = await fetchSource(row, context);
    const input = await probeStream(file, 'audio');
    const { cues } = await adoptRecording({ file, timings }, script ?? [], audioFile);
    if (!ESTIMATED_DURATION_FORMATS.includes(input.format)) await checkDuration(audioFile, input.durationS);
    await ensureFile(transcriptName, context, (transcriptFile) => writeFile(transcriptFile, writeVtt(cues)));
  });
  const { durationS } = await probeStream(join(context.importDirectory, audioName), 'audio');
  return { file: audioName, durationS, captions: { [language]: transcriptName } };
}

function describeTour(rows: ListRow[]): Asset['description'] {
  const joinDescriptions = (language: Language) => rows.flatMap((row) => row.description[language] ?? []).join(' ');
  return {
    en: joinDescriptions('en') || `A tour of ${counted(rows.length, 'panoramic photograph')} taken at the site.`,
    ko: joinDescriptions('ko') || `현장에서 찍은 파노라마 사진 ${rows.length}장으로 둘러봅니다.`,
  };
}

async function importTour(job: Job, context: JobContext, previous?: Asset): Promise<Asset | undefined> {
  const convertedRows: ListRow[] = [];
  const panoramas: string[] = [];
  for (const row of job) {
    try {
      panoramas.push(await convertSource(row, CONVERTERS.panorama, context));
      convertedRows.push(row);
    } catch (error) {
      context.findings.problem(row.location, (error as Error).message);
    }
  }
  // Failed rows must not shorten a previously imported tour.
  const minCount = Math.min(job.length, previous?.panoramas?.length ?? 1);
  if (panoramas.length < minCount) return undefined;

  const paths = panoramas.map((name) => join(context.importDirectory, name));
  return {
    file: await ensureFile(`tour.${fingerprint(panoramas)}.mp4`, context, (output) => encodeTour(paths, output)),
    credit: [...new Set(convertedRows.map(({ credit }) => credit))].join('; '),
    description: describeTour(convertedRows),
    panoramas,
  };
}

/** Converts a job's sources into the import directory. Returns undefined when too many of a tour's rows failed. */
export async function buildAsset(job: Job, context: JobContext, previous?: Asset): Promise<Asset | undefined> {
  const [row] = job;
  const { kind, credit, description } = row;
  switch (kind) {
    case 'panorama':
      return importTour(job, context, previous);
    case 'recording':
      return { credit, description, ...(await importRecording(row, context)) };
    case 'video':
      return { credit, description, ...(await importDocentVideo(row, context)) };
    case 'photo':
    case 'video360':
      return { credit, description, file: await convertSource(row, CONVERTERS[kind], context) };
  }
}
