import sharp from 'sharp';
import type { Sheet } from '../art/pen';
import { radians, times } from '../art/shapes';

/**
 * Equirectangular: north is the centre column, east is three quarters across, and the horizon is the middle row.
 * It fits within 2560 × 1440, the limit of many mid-range phones' H.264 decoders.
 */
export const FRAME = { width: 2560, height: 1280 };
/** Drawing units in 360°. */
export const CIRCUMFERENCE = 2048;
/** The scale at the horizon. A multiple of 4 units is a whole number of pixels. */
export const PIXELS_PER_UNIT = FRAME.width / CIRCUMFERENCE;
/** At this distance from the eye, one pixel of a picture is one pixel of the frame at the horizon. */
const RADIUS = FRAME.width / (2 * Math.PI);
/** The density at which sharp renders one SVG unit as one pixel. */
const SVG_DPI = 72;

/** RGBA pixels whose top left corner is at (`left`, `top`) from the point straight ahead. */
export interface Picture {
  pixels: Buffer;
  left: number;
  top: number;
  width: number;
  height: number;
}

export const emptyFrame = () => Buffer.alloc(FRAME.width * FRAME.height * 4);

/** Drawing units to the right of north, within half of `CIRCUMFERENCE` either way. */
export const getStripX = (bearing: number) => (((((bearing + 180) % 360) + 360) % 360) / 360 - 0.5) * CIRCUMFERENCE;

/** The frame's pixel coordinates for a point at `bearing`, `y` drawing units below eye level. */
export const projectToFrame = (bearing: number, y: number) => ({
  column: FRAME.width / 2 + getStripX(bearing) * PIXELS_PER_UNIT,
  row: FRAME.height / 2 + Math.atan((y * PIXELS_PER_UNIT) / RADIUS) * RADIUS,
});

/** From 0 to 1. `column` wraps at the seam. */
export function getOpacity(frame: Buffer, column: number, row: number): number {
  const pixelIndex = Math.floor(row) * FRAME.width + (Math.floor(column + FRAME.width) % FRAME.width);
  return (frame[pixelIndex * 4 + 3] ?? 0) / 255;
}

const turnAt = (column: number) => (column + 0.5 - FRAME.width / 2) / RADIUS;
const DROP_AT_ROW = times(FRAME.height, (row) => Math.tan((row + 0.5 - FRAME.height / 2) / RADIUS));

/** Renders a rectangle of `sheet`, given in drawing units, at the frame's scale. */
export async function rasteriseSheet(
  sheet: Sheet,
  left: number,
  top: number,
  width: number,
  height: number,
): Promise<Picture> {
  const svg = Buffer.from(sheet.toSvg(left, top, width, height));
  const { data, info } = await sharp(svg, { density: SVG_DPI * PIXELS_PER_UNIT })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    pixels: data,
    left: left * PIXELS_PER_UNIT,
    top: top * PIXELS_PER_UNIT,
    width: info.width,
    height: info.height,
  };
}

/** Lays the picture's colour at (x, y), interpolated between its pixels, over one pixel of the frame. */
function blend(
  frame: Buffer,
  column: number,
  row: number,
  { pixels, left, top, width, height }: Picture,
  x: number,
  y: number,
) {
  const across = Math.min(Math.max(x - left - 0.5, 0), width - 1.001);
  const down = Math.min(Math.max(y - top - 0.5, 0), height - 1.001);
  const rightShare = across - Math.floor(across);
  const lowerShare = down - Math.floor(down);
  let red = 0,
    green = 0,
    blue = 0,
    cover = 0;
  for (let corner = 0; corner < 4; corner++) {
    const from = ((Math.floor(down) + (corner >> 1)) * width + Math.floor(across) + (corner & 1)) * 4;
    const share =
      ((corner & 1 ? rightShare : 1 - rightShare) *
        (corner >> 1 ? lowerShare : 1 - lowerShare) *
        (pixels[from + 3] ?? 0)) /
      255;
    red += (pixels[from] ?? 0) * share;
    green += (pixels[from + 1] ?? 0) * share;
    blue += (pixels[from + 2] ?? 0) * share;
    cover += share;
  }
  if (cover === 0) return;
  const to = (row * FRAME.width + column) * 4;
  const under = ((frame[to + 3] ?? 0) / 255) * (1 - cover);
  const total = cover + under;
  frame[to] = (red + (frame[to] ?? 0) * under) / total + 0.5;
  frame[to + 1] = (green + (frame[to + 1] ?? 0) * under) / total + 0.5;
  frame[to + 2] = (blue + (frame[to + 2] ?? 0) * under) / total + 0.5;
  frame[to + 3] = total * 255 + 0.5;
}

/** Wraps a strip as wide as the frame round the viewer: as a cylinder, or folded into a room of flat `walls`. */
export function wrapAround(frame: Buffer, strip: Picture, walls = FRAME.width) {
  const wallAngle = (2 * Math.PI) / walls;
  const distance = FRAME.width / walls / 2 / Math.tan(wallAngle / 2);
  const columns = times(FRAME.width, (column) => {
    const facing = Math.round(turnAt(column) / wallAngle) * wallAngle;
    const aside = turnAt(column) - facing;
    return { x: facing * RADIUS + Math.tan(aside) * distance, reach: distance / Math.cos(aside) };
  });
  DROP_AT_ROW.forEach((drop, row) =>
    columns.forEach(({ x, reach }, column) => blend(frame, column, row, strip, x, drop * reach)),
  );
}

/** Stands a flat picture at a bearing, so that its edges look straight to someone facing it. */
export function standUpright(frame: Buffer, picture: Picture, bearing: number) {
  for (let column = 0; column < FRAME.width; column++) {
    const aside = turnAt(column) - radians(bearing);
    const x = Math.tan(aside) * RADIUS;
    if (Math.cos(aside) <= 0 || x < picture.left || x > picture.left + picture.width) continue;
    DROP_AT_ROW.forEach((drop, row) => {
      const y = (drop * RADIUS) / Math.cos(aside);
      if (y >= picture.top && y <= picture.top + picture.height) blend(frame, column, row, picture, x, y);
    });
  }
}

/** Lays a round picture flat overhead or underfoot, with north at its top, so that the pole is not pinched. */
export function layFlat(frame: Buffer, picture: Picture, side: 'overhead' | 'underfoot') {
  DROP_AT_ROW.forEach((drop, row) => {
    const reach = (side === 'underfoot' ? RADIUS : -RADIUS) / drop;
    if (reach < 0 || reach > picture.width / 2) return;
    for (let column = 0; column < FRAME.width; column++) {
      blend(frame, column, row, picture, Math.sin(turnAt(column)) * reach, -Math.cos(turnAt(column)) * reach);
    }
  });
}
