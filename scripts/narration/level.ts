import { ffmpeg, runProgram } from '../media/ffmpeg';

/** The usual loudness of mono podcasts, at a bit rate that keeps a narration near 300 kB. */
export const SOUND_FORMAT = { lufs: -19, peak: 0.79, sampleRate: 22_050, kbitPerS: 28 };

const CLEAN = 'aformat=channel_layouts=mono,highpass=70';
const SILENT_LUFS = -69;

async function loudnessOf(input: readonly string[]): Promise<number> {
  const meter = `${CLEAN},ebur128=metadata=1,ametadata=print:key=lavfi.r128.I:file=-`;
  const readings = await runProgram('ffmpeg', [
    '-nostdin',
    '-v',
    'error',
    ...input,
    '-vn',
    '-af',
    meter,
    '-f',
    'null',
    '-',
  ]);
  return Number(readings.trim().split('=').at(-1) || NaN);
}

/** Encodes what ffmpeg's `input` arguments name as mono AAC of even loudness, which can play before it has arrived. */
export async function encodeLevelled(input: readonly string[], audioFile: string): Promise<void> {
  const { lufs, peak, sampleRate, kbitPerS } = SOUND_FORMAT;
  const loudness = await loudnessOf(input);
  if (!(loudness > SILENT_LUFS)) throw new Error('nothing can be heard in it');
  await ffmpeg([
    ...input,
    ...['-vn', '-af', `${CLEAN},volume=${(lufs - loudness).toFixed(2)}dB,alimiter=limit=${peak}:level=false`],
    ...['-ar', String(sampleRate), '-c:a', 'aac', '-b:a', `${kbitPerS}k`],
    ...['-map_metadata', '-1', '-bitexact', '-movflags', '+faststart', '-f', 'ipod', `file:${audioFile}`],
  ]);
}
