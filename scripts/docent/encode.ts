import { ffmpeg } from '../media/ffmpeg';
import { BEAT_S, type Timing } from './timing';

const FRAMES_PER_S = 10;
const SIZE = '1024:576';

/**
 * A whole frame falls on each beat, and H.264 blends the B-frames between two of them by itself. So a dissolve that
 * lasts one beat costs almost no bytes, and a video weighs little more than its slides.
 */
const X264 = `keyint=infinite:scenecut=0:bframes=${BEAT_S * FRAMES_PER_S - 1}:b-adapt=0:b-pyramid=none:ref=1:weightp=0:ipratio=1:pbratio=2:psy=0:chroma-qp-offset=-8:fast-pskip=0`;
const OUTPUT = [
  `-c:v libx264 -threads 1 -qp 32 -x264-params ${X264} -pix_fmt yuv420p`,
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv',
  '-c:a aac -ar 16000 -b:a 22k -map_metadata -1 -metadata:s:a language=eng -bitexact -movflags +faststart',
].flatMap((options) => options.split(' '));

function filterGraph(slides: string[], { dissolvesS, tempo, delayS }: Timing): string {
  const held = `scale=${SIZE}:out_color_matrix=bt709,format=yuv444p,loop=-1:1,settb=1/${FRAMES_PER_S},setpts=N,fps=${FRAMES_PER_S}`;
  const pictures = slides.map((_, n) =>
    n === 0
      ? `[0]${held}[upTo0]`
      : `[${n}]${held}[slide${n}];[upTo${n - 1}][slide${n}]xfade=fade:${BEAT_S}:${dissolvesS[n - 1]}[upTo${n}]`,
  );
  return [...pictures, `[${slides.length}]atempo=${tempo},adelay=${delayS * 1000},apad[voice]`].join(';');
}

export function encodeSlides(slides: string[], voiceFile: string, timing: Timing, videoFile: string): Promise<void> {
  return ffmpeg([
    ...[...slides, voiceFile].flatMap((file) => ['-i', file]),
    ...['-filter_complex_threads', '1', '-filter_complex', filterGraph(slides, timing)],
    ...['-map', `[upTo${slides.length - 1}]`, '-map', '[voice]', '-t', String(timing.lengthS), ...OUTPUT, videoFile],
  ]);
}
