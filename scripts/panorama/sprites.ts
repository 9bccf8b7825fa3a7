import type { Light } from '../art/lights';
import { createSheet } from '../art/pen';
import { LOOP, type Mover } from './movers';
import { getOpacity, type Picture, PIXELS_PER_UNIT, projectToFrame, rasteriseSheet } from './sphere';

/** With 4:2:0 chroma subsampling, ffmpeg's overlays need even pixel coordinates and sizes. */
const ALIGNMENT = { pixels: 2, units: 8 };

const roundToMultiple = (value: number, step: number) => step * Math.round(value / step);

/** Every frame of `mover`, concatenated in `pixels`. `left` and `top` are its position in the video frame. */
export async function renderSprite(mover: Mover, light: Light): Promise<Picture> {
  const cellWidth = roundToMultiple(mover.width, ALIGNMENT.units);
  const cellHeight = roundToMultiple(mover.height, ALIGNMENT.units);
  const [width, height] = [cellWidth * PIXELS_PER_UNIT, cellHeight * PIXELS_PER_UNIT];
  const { column, row } = projectToFrame(mover.bearing, mover.y);
  const left = roundToMultiple(column - width / 2, ALIGNMENT.pixels);
  const top = roundToMultiple(row - height / 2, ALIGNMENT.pixels);
  const [centreX, centreY] = [(column - left) / PIXELS_PER_UNIT, (row - top) / PIXELS_PER_UNIT];

  const sheet = createSheet(light);
  const pen = sheet.pen(`${mover.bearing}`);
  const drawPhase = mover.prepare(pen);
  const startPhase = pen.random(0, 1);
  for (let frameIndex = 0; frameIndex < LOOP.frames; frameIndex++) {
    pen.at(centreX, centreY + frameIndex * cellHeight, 1, () => drawPhase((startPhase + frameIndex / LOOP.frames) % 1));
  }
  const { pixels } = await rasteriseSheet(sheet, 0, 0, cellWidth, cellHeight * LOOP.frames);
  return { pixels, left, top, width, height };
}

/** Makes every frame of the sprite transparent where the full-frame `foreground` is opaque. */
export function maskSprite({ pixels, left, top, width, height }: Picture, foreground: Buffer): void {
  const bytesPerFrame = width * height * 4;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const opacity = getOpacity(foreground, left + x, top + y);
      if (opacity === 0) continue;
      for (let alphaOffset = (y * width + x) * 4 + 3; alphaOffset < pixels.length; alphaOffset += bytesPerFrame) {
        pixels[alphaOffset] = (pixels[alphaOffset] ?? 0) * (1 - opacity);
      }
    }
  }
}
