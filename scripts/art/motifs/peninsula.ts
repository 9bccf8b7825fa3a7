import { mix, shade } from '../paints';
import type { Motif } from '../pen';
import { blade, type Point, polar, polygon, repeat, times } from '../shapes';
import { type Clump, crowns } from './foliage';

const PENINSULA: Point[] = [
  [128, -290],
  [150, -258],
  [108, -214],
  [104, -168],
  [52, -130],
  [10, -100],
  [14, -66],
  [58, -22],
  [98, 44],
  [116, 104],
  [114, 150],
  [124, 158],
  [102, 212],
  [56, 226],
  [10, 238],
  [-26, 258],
  [-62, 262],
  [-68, 220],
  [-42, 164],
  [-52, 122],
  [-72, 90],
  [-36, 76],
  [-46, 30],
  [-84, 16],
  [-112, 24],
  [-140, -6],
  [-108, -50],
  [-100, -90],
  [-150, -118],
  [-100, -160],
  [-56, -182],
  [-26, -222],
  [26, -204],
  [30, -240],
  [84, -250],
  [106, -286],
];

/** Trees whose gap has the shape of the Korean peninsula. It covers a whole picture but for that gap. */
export const peninsulaGap: Motif = (pen, colour = 'pine') => {
  const { fill, random } = pen;
  const dark = shade(colour, 0.55);
  fill(`M-800-600V600H800V-600Z${polygon(PENINSULA)}`, dark);
  fill(PENINSULA.map((point) => repeat(3, () => blade(point, random(0, 360), 17, 8))).join(''), dark);
  const arch = (count: number, rx: number, size: number) =>
    times(count, (n): Clump => [
      polar((n * 360) / count, rx)[0] + random(-16, 16),
      polar((n * 360) / count, 400)[1],
      size * random(0.9, 1.1),
    ]);
  crowns(pen, arch(18, 300, 1), 72, shade(colour, 0.25));
  crowns(pen, arch(18, 440, 1.2), 72, colour);
  crowns(
    pen,
    arch(18, 610, 1.4).filter(([x]) => Math.abs(x) > 300),
    72,
    mix(colour, 'grass', 0.5),
  );
};
