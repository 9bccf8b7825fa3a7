import { type Colour, mix, shade, tint } from '../paints';
import { blade, type Point, polar, repeat, spokes, times, xy } from '../shapes';
import type { Motif, Pen } from '../pen';
import { tangerine } from './produce';

function fivePetals({ fill, stamp, fade }: Pen, colour: Colour, throat: Colour) {
  const petal = stamp(() => {
    fill('M0 4C-78-30-62-104 0-102C64-106 80-30 0 4Z', shade(colour, 0.16));
    fill('M0 0C-68-30-58-104 0-102C62-106 78-30 0 0Z', fade(tint(colour, 0.12), colour, throat));
  });
  times(5, (n) => petal(0, 0, 1, n * 72));
}

function leaves({ fill, line }: Pen, sprigs: [from: Point, angle: number][], length: number) {
  const half = (pick: number) =>
    sprigs
      .filter((_, n) => n % 2 === pick)
      .map(([from, angle]) => blade(from, angle, length, length * 0.42))
      .join('');
  fill(half(0), 'pine');
  fill(half(1), 'leaf');
  line(
    sprigs.map(([from, angle]) => `M${xy(from)} ${xy(polar(angle, length * 0.8, from))}`).join(''),
    'grass',
    2.5,
    0.7,
  );
}

const rosette = (pen: Pen) =>
  leaves(
    pen,
    [-118, -62, 58, 128].map((angle) => [polar(angle, 56), angle]),
    130,
  );

/** One flower, centred on (0, 0). */
export const camellia: Motif = (pen, colour = 'red') => {
  rosette(pen);
  fivePetals(pen, colour, shade(colour, 0.45));
  pen.at(0, 0, 0.62, () => fivePetals(pen, colour, shade(colour, 0.45)), 36);
  pen.dot(0, 0, 19, 'gold');
  pen.line(spokes(14, 8, 28), 'cream', 3.5);
  pen.dots(
    times(14, (n) => polar((n * 360) / 14, 30)),
    5,
    'yellow',
  );
};

/** Yellow for Jeju's native hibiscus, pink for the rose of Sharon. Centred on (0, 0). */
export const hibiscus: Motif = (pen, colour = 'yellow') => {
  rosette(pen);
  fivePetals(pen, colour, tint(colour, 0.4));
  pen.fill(
    repeat(10, (n) => blade([0, 0], n * 36, n % 2 ? 32 : 46, 15)),
    'wine',
  );
  pen.line('M0 0L20-36', 'cream', 9);
  pen.dots(
    [
      [10, -34],
      [28, -26],
      [16, -46],
      [31, -40],
    ],
    4.5,
    'gold',
  );
};

const TWIGS: Point[] = [
  [90, 4],
  [170, 30],
  [236, -34],
  [260, 46],
  [330, -62],
  [340, 92],
  [390, 34],
  [470, 52],
];

/** Branches grow to the right from (0, 0). */
function branch({ line }: Pen) {
  line('M-60-16Q80-6 170 30T390 34', 'bark', 17);
  line('M150 22Q220-44 330-62M260 46Q290 80 340 92M390 34Q430 30 470 52', 'bark', 9);
}

export const leafyBranch: Motif = (pen) => {
  branch(pen);
  leaves(
    pen,
    TWIGS.flatMap((twig): [Point, number][] => [
      [twig, pen.random(10, 60)],
      [twig, pen.random(110, 170)],
    ]),
    92,
  );
};

export const tangerineBranch: Motif = (pen) => {
  leafyBranch(pen);
  const fruit = pen.stamp(() => tangerine(pen));
  for (const [x, y] of [
    [130, 130],
    [246, 60],
    [330, 200],
    [446, 156],
  ] as const)
    fruit(x, y, pen.random(0.5, 0.6), pen.random(-12, 12));
};

export const blossomBranch: Motif = (pen, colour = 'pink') => {
  branch(pen);
  const flower = pen.stamp(() => {
    pen.dots(
      times(5, (n) => polar(n * 72, 17)),
      14,
      colour,
    );
    pen.dots(
      times(5, (n) => polar(n * 72, 15)),
      11,
      mix(colour, 'white', 0.7),
    );
    pen.line(spokes(8, 2, 12), 'rose', 2);
    pen.dot(0, 0, 4, 'gold');
  });
  pen.dots(
    TWIGS.map((twig) => polar(pen.random(0, 360), 44, twig)),
    8,
    'rose',
  );
  for (const twig of TWIGS) {
    flower(...twig, pen.random(0.9, 1.2), pen.random(0, 70));
    flower(...polar(pen.random(230, 310), 42, twig), 0.7);
  }
};

export const mapleBranch: Motif = (pen, colour = 'red') => {
  branch(pen);
  for (const tone of [shade(colour, 0.15), mix(colour, 'gold', 0.55), colour]) {
    const leaf = pen.stamp(() =>
      pen.fill(
        repeat(7, (n) => blade([0, 0], n * 38 - 114, 54 - Math.abs(n - 3) * 8, 15)),
        tone,
      ),
    );
    for (const twig of TWIGS) leaf(...polar(pen.random(0, 360), 34, twig), pen.random(0.8, 1.15), pen.random(90, 250));
  }
};
