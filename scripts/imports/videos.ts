import { ffmpeg, ffprobe } from '../media/ffmpeg';

const MAX_MINUTES = 15;
const MIN_360_WIDTH = 2048;
const TOUR = { secondsPerPanorama: 5, framesPerS: 2 };

const OUTPUT_LIMITS = {
  video: { maxSide: 1280, maxKbitPerS: 2500 },
  video360: { maxSide: 3840, maxKbitPerS: 8000 },
};

/** Self-contained formats only: a playlist would make ffmpeg open the files that it names. */
const ALLOWED_FORMATS = ['-format_whitelist', 'mov,matroska,avi,mpegts,asf,mp3,wav,aiff,flac,ogg,aac'];
const H264_OPTIONS = '-c:v libx264 -preset veryfast -pix_fmt yuv420p -movflags +faststart'.split(' ');
const STRIP_METADATA = '-map_metadata -1 -map_chapters -1 -bitexact'.split(' ');

/** Throws unless `file` is in an allowed format and has a stream of `streamType`. */
export async function probeStream(file: string, streamType: 'video' | 'audio') {
  const probe = await ffprobe(file, ALLOWED_FORMATS).catch((error: Error & { cause?: { code?: unknown } }) => {
    const isNotInstalled = error.cause?.code === 'ENOENT';
    if (isNotInstalled) throw error;
  });
  const stream = probe?.streams.find(({ codec_type }) => codec_type === streamType);
  if (!probe || !stream) throw new Error(`it is damaged, or holds no ${streamType}`);
  const { duration, format_name: format } = probe.format;
  return { width: stream.width ?? 0, height: stream.height ?? 0, durationS: Number(duration), format };
}

/** ffmpeg converts a truncated input without failing, so the output is compared with the input's declared duration. */
export async function checkDuration(outputFile: string, expectedS: number): Promise<void> {
  const actualS = Number((await ffprobe(outputFile)).format.duration);
  if (actualS < expectedS - 1) throw new Error('it is damaged: it is cut off before its end');
}

/** Keeps only the first video and audio streams, because cameras log their position in additional streams. */
export async function convertVideo(kind: 'video' | 'video360', inputFile: string, outputFile: string): Promise<void> {
  const { width, height, durationS } = await probeStream(inputFile, 'video');
  if (durationS > MAX_MINUTES * 60) throw new Error(`it is over ${MAX_MINUTES} minutes long`);
  if (kind === 'video360' && (Math.abs(width / height - 2) > 0.02 || width < MIN_360_WIDTH)) {
    const rule = `twice as wide as it is high, and at least ${MIN_360_WIDTH} wide`;
    throw new Error(`it is ${width} × ${height}, and a 360° video is equirectangular: ${rule}`);
  }
  const { maxSide, maxKbitPerS } = OUTPUT_LIMITS[kind];
  const scale = `scale='min(${maxSide},iw)':'min(${maxSide},ih)':force_original_aspect_ratio=decrease:force_divisible_by=2`;
  await ffmpeg([
    ...['-xerror', '-i', inputFile, '-map', '0:V:0', '-map', '0:a:0?', '-vf', scale, '-fpsmax', '30'],
    ...[...H264_OPTIONS, '-crf', '23', '-maxrate', `${maxKbitPerS}k`, '-bufsize', `${2 * maxKbitPerS}k`],
    ...['-c:a', 'aac', '-ac', '2', '-b:a', '96k', ...STRIP_METADATA, outputFile],
  ]).catch((cause: Error) => {
    throw new Error(`the video cannot be converted, and may be damaged (${cause.message})`, { cause });
  });
  await checkDuration(outputFile, durationS);
}

/** Each panorama starts on a key frame, so that seeking to it needs none of the earlier ones. */
export function encodeTour(panoramaFiles: string[], outputFile: string): Promise<void> {
  const { secondsPerPanorama, framesPerS } = TOUR;
  const framesPerPanorama = secondsPerPanorama * framesPerS;
  const stillFilter = `scale=out_color_matrix=bt709:out_range=tv,format=yuv420p,loop=${framesPerPanorama - 1}:1`;
  const labels = panoramaFiles.map((_, index) => `[still${index}]`);
  const filterGraph = [
    ...labels.map((label, index) => `[${index}]${stillFilter}${label}`),
    `${labels.join('')}concat=n=${labels.length},settb=1/${framesPerS},setpts=N`,
  ].join(';');
  return ffmpeg([
    ...panoramaFiles.flatMap((file) => ['-i', file]),
    ...['-filter_complex', filterGraph, '-r', String(framesPerS), '-colorspace', 'bt709', ...H264_OPTIONS],
    ...['-qp', '30', '-g', String(framesPerPanorama), '-bf', '0', '-sc_threshold', '0', ...STRIP_METADATA, outputFile],
  ]);
}
