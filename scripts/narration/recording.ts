import { join } from 'node:path';
import { readVtt, type Cue, type Sentence } from '../../src/lib/transcript';
import { ffmpeg, ffprobe } from '../media/ffmpeg';
import { encodeLevelled, measureSound, SOUND_FORMAT } from './level';
import { inScratchFolder, type Speech } from './speak';
import { spread, type Span } from './timing';

/** A real voice has more in it to keep than the synthetic one. */
export const RECORDING_FORMAT = { ...SOUND_FORMAT, sampleRate: 44_100, kbitPerS: 64 };
const MAX_MINUTES = 15;

export type Recording = { file: string; timings?: string };

async function durationOf(file: string): Promise<number> {
  const { format, streams } = await ffprobe(`file:${file}`);
  if (!streams.some(({ codec_type }) => codec_type === 'audio')) throw new Error('it holds no sound');
  return Number(format.duration);
}

async function pausesIn(audioFile: string): Promise<Span[]> {
  const readings = await measureSound(['-i', `file:${audioFile}`], 'silencedetect=noise=-35dB:duration=0.2');
  const ends = readings('silence_end');
  return readings('silence_start').map((startS, index) => ({ startS, endS: ends[index] ?? Infinity }));
}

function givenCues(timings: string, durationS: number): Cue[] {
  const cues = readVtt(timings);
  const lastS = cues.at(-1)?.startS;
  if (lastS === undefined) throw new Error('its .vtt file holds no cues');
  if (lastS >= durationS) throw new Error('its .vtt file goes on after the recording has ended');
  return cues;
}

/** Levels a curator's recording. Without timings of its own, the script's sentences are found by its pauses. */
export async function adoptRecording(
  { file, timings }: Recording,
  sentences: readonly Sentence[],
  audioFile: string,
): Promise<Speech> {
  if ((await durationOf(file)) > MAX_MINUTES * 60) throw new Error(`it is over ${MAX_MINUTES} minutes long`);
  await inScratchFolder(async (tempDirectory) => {
    // ffmpeg's downmix gain depends on the sample format, which differs between the measuring and encoding passes.
    const monoFile = join(tempDirectory, 'mono.wav');
    await ffmpeg(['-i', `file:${file}`, '-vn', '-ac', '1', '-c:a', 'pcm_f32le', monoFile]);
    await encodeLevelled(['-i', monoFile], audioFile, RECORDING_FORMAT);
  });
  const durationS = await durationOf(audioFile);
  if (timings !== undefined) return { durationS, cues: givenCues(timings, durationS) };
  return { durationS, cues: spread(sentences, { startS: 0, endS: durationS }, await pausesIn(audioFile)) };
}
