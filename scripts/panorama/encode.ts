import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ffmpeg } from '../media/ffmpeg';
import type { Layers } from './layers';
import { LOOP } from './movers';
import { FRAME, type Picture } from './sphere';

const H264 =
  '-c:v libx264 -preset veryfast -trellis 1 -crf 25 -threads 1 -pix_fmt yuv420p -movflags +faststart -an'.split(' ');
const COLOUR = '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv'.split(' ');

/** A picture that runs off one side of the frame comes back in at the other. */
function acrossSeam(picture: Picture): Picture[] {
  const crosses = picture.left < 0 || picture.left + picture.width > FRAME.width;
  return crosses ? [picture, { ...picture, left: picture.left - Math.sign(picture.left) * FRAME.width }] : [picture];
}

/** The first picture is the still, which is converted once and looped. The others are overlaid in order. */
function filterGraph(pictures: Picture[]): string {
  const steps = pictures.map(({ left, top }, n) => {
    const converted = `[${n}]scale=out_color_matrix=bt709`;
    return n === 0
      ? `${converted},format=yuv420p,loop=${LOOP.frames - 1}:1,setpts=N/${LOOP.perSecond}/TB[stack0]`
      : `${converted},format=yuva420p[layer${n}];[stack${n - 1}][layer${n}]overlay=${left}:${top}[stack${n}]`;
  });
  return steps.join(';');
}

export async function encodeLoop({ still, sprites }: Layers, file: string): Promise<void> {
  const pictures = [still, ...sprites].flatMap(acrossSeam);
  const workDir = await mkdtemp(path.join(tmpdir(), 'jeongnang-360-'));
  try {
    const inputs = await Promise.all(
      pictures.map(async ({ pixels, width, height }, n) => {
        const raw = path.join(workDir, `${n}.rgba`);
        await writeFile(raw, pixels);
        return [
          ...`-f rawvideo -pixel_format rgba -video_size ${width}x${height} -framerate ${LOOP.perSecond} -i`.split(' '),
          raw,
        ];
      }),
    );
    const video = path.join(workDir, 'loop.mp4');
    const filters = [
      '-filter_complex_threads',
      '1',
      '-filter_complex',
      filterGraph(pictures),
      '-map',
      `[stack${pictures.length - 1}]`,
    ];
    await ffmpeg([...inputs.flat(), ...filters, '-frames:v', `${LOOP.frames}`, ...H264, ...COLOUR, video]);
    await copyFile(video, file);
  } finally {
    await rm(workDir, { recursive: true });
  }
}
