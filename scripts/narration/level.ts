import { ffmpeg, runProgram } from '../media/ffmpeg';

/** The usual loudness of mono podcasts, at a bit rate that keeps a narration near 300 kB. */
export const SOUND_FORMAT = { lufs: -19, peak: 0.79, sampleRate: 22_050, kbitPerS: 28 };

const CLEAN = 'aformat=channel_layouts=mono,highpass=70';
const SILENT_LUFS = -69;

/** Listens to ffmpeg's `input` through a measuring filter, and gives every reading of each name, in order. */
export async function measureSound(input: readonly string[], filter: string) {
  const listen = ['-vn', '-af', `${filter},ametadata=print:file=-`, '-f', 'null', '-'];
  const lines = (await runProgram('ffmpeg', ['-nostdin', '-v', 'error', ...input, ...listen])).split('\n');
  return (name: string) =>
    lines.filter((line) => line.startsWith(`lavfi.${name}=`)).map((line) => Number(line.split('=')[1]));
}

/** Encodes ffmpeg's `input` as mono AAC of even loudness, which can start to play before it has all arrived. */
export async function encodeLevelled(
  input: readonly string[],
  audioFile: string,
  format = SOUND_FORMAT,
): Promise<void> {
  const { lufs, peak, sampleRate, kbitPerS } = format;
  const loudness = (await measureSound(input, `${CLEAN},ebur128=metadata=1`))('r128.I').at(-1) ?? SILENT_LUFS;
  if (loudness <= SILENT_LUFS) throw new Error('nothing can be heard in it');
  await ffmpeg([
    ...input,
    ...['-vn', '-af', `${CLEAN},volume=${(lufs - loudness).toFixed(2)}dB,alimiter=limit=${peak}:level=false`],
    ...['-ar', String(sampleRate), '-c:a', 'aac', '-b:a', `${kbitPerS}k`],
    ...['-map_metadata', '-1', '-bitexact', '-movflags', '+faststart', '-f', 'ipod', `file:${audioFile}`],
  ]);
}
