import { type Colour, shade, sunlit } from '../paints';
import type { Pen } from '../pen';
import { blade, type Point, puff, scatter } from '../shapes';

/** A mass of leaves in three tones. */
export function crown({ fill, random }: Pen, [x, y]: Point, rx: number, ry: number, colour: Colour) {
  fill(puff(random, [x, y], rx, ry, 14), shade(colour, 0.26));
  fill(puff(random, [x - rx * 0.1, y - ry * 0.2], rx * 0.84, ry * 0.74, 13), colour);
  fill(puff(random, [x - rx * 0.28, y - ry * 0.46], rx * 0.48, ry * 0.38, 9), sunlit(colour, 0.2));
  fill(
    scatter(random, 9, [x, y], rx * 0.8, ry * 0.7)
      .map((point) => blade(point, random(20, 70), rx * 0.11, rx * 0.05))
      .join(''),
    sunlit(colour, 0.4),
  );
}

export type Clump = readonly [x: number, y: number, size: number];

export function crowns(pen: Pen, clumps: Clump[], depth: number, colour: Colour) {
  const clump = pen.stamp(() => crown(pen, [0, 0], 100, depth, colour));
  for (const [x, y, size] of clumps) clump(x, y, size, pen.random(-7, 7));
}
