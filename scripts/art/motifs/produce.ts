import { type Colour, mix, shade, tint } from '../paints';
import { type Motif, type Pen, rightOf } from '../pen';
import { blade, ellipse, polar, repeat, scatter, times, xy } from '../shapes';

function citrus({ fill, clip, dots, random }: Pen, outline: string, stalkY: number, colour: Colour) {
  fill(outline, mix(colour, 'red', 0.3));
  clip(outline, () => fill(ellipse(-18, -116, 100, 104), colour));
  fill(ellipse(-44, -118, 22, 17), tint(colour, 0.4));
  dots(scatter(random, 12, [30, -66], 44, 36), 2, mix(colour, 'red', 0.5));
  fill(blade([0, stalkY], 66, 86, 32), 'leaf');
  dots([[0, stalkY]], 8, 'pine');
}

export const tangerine: Motif = (pen, colour = 'orange') => citrus(pen, ellipse(0, -84, 100, 84), -162, colour);

export const hallabong: Motif = (pen, colour = 'orange') =>
  citrus(pen, 'M0 0C-130 0-130-150-44-176Q-34-214 0-214T44-176C130-150 130 0 0 0Z', -212, colour);

export const citrusSlice: Motif = ({ dot, soft }, colour = 'orange') => {
  const centre = [0, -100] as const;
  dot(0, -100, 100, colour);
  dot(0, -100, 90, 'cream');
  soft(
    repeat(
      10,
      (n) =>
        `M${xy(polar(n * 36, 20, centre))} ${xy(polar(n * 36 - 13, 76, centre))}Q${xy(polar(n * 36, 82, centre))} ${xy(polar(n * 36 + 13, 76, centre))}Z`,
    ),
    mix(colour, 'yellow', 0.35),
    3.5,
  );
};

/** A pyramid of round fruit or vegetables. */
export const heap: Motif = ({ dot, stamp }, colour = 'orange') => {
  const fruit = stamp(() => {
    dot(0, 0, 21, shade(mix(colour, 'clay', 0.25), 0.08));
    dot(-3, -3, 17, colour);
    dot(-7, -8, 5, tint(colour, 0.5));
    dot(3, -14, 3, 'pine');
  });
  for (const level of [3, 2, 1, 0]) times(5 - level, (n) => fruit((n - (4 - level) / 2) * 39, -12 - level * 29));
};

export const basket: Motif = (pen, colour = 'orange') => {
  const bowl = 'M-112-70H112Q104-10 70 0H-70Q-104-10-112-70Z';
  pen.at(0, -74, 1, () => heap(pen, colour));
  pen.solid(bowl, 'straw', rightOf(50));
  pen.clip(bowl, () =>
    pen.line(
      repeat(11, (n) => `M${n * 26 - 160} -70l60 70m0-70l-60 70`),
      'wood',
      3,
      0.6,
    ),
  );
  pen.line('M-112-70H112', 'wood', 13);
};

export const crate: Motif = (pen, colour = 'orange') => {
  pen.at(0, -68, 1, () => heap(pen, colour));
  pen.box(-104, -66, 208, 66, 'ochre', 4);
  pen.line('M-102-44H102M-102-22H102M-84-64V-2M84-64V-2', 'wood', 4);
};

/** Silver hairtail hanging from a rail at y = 0. */
export const hairtail: Motif = ({ line, solid, dot, stamp, random }) => {
  const fish = stamp(() => {
    line('M0 0V24', 'straw', 3);
    solid(
      'M0 18C26 50 20 120 14 180S8 270-8 310C0 250-12 200-14 150S-22 50 0 18Z',
      mix('silver', 'white', 0.5),
      'M8 18Q10 160 2 310H40V18Z',
    );
    line('M-13 76q12 10 28 0', 'stone', 2.5);
    dot(0, 54, 6.5, 'gold');
    dot(0, 54, 3.5, 'ink');
  });
  line('M-124 0H124', 'wood', 9);
  times(5, (n) => fish(n * 48 - 96, 0, [1, random(0.9, 1.05)]));
};

export const riceSacks: Motif = ({ solid, line, fill, stamp }) => {
  const sack = stamp(() => {
    solid('M-84-8Q-104-44-84-80Q0-98 84-80Q104-44 84-8Q0 8-84-8Z', 'straw', 'M-110-30Q0-10 110-44V10H-110Z');
    line('M-86-62H86M-90-44H90M-86-26H86', 'ochre', 2);
    line('M-48-86q-10 42 0 84M0-88V0M48-86q10 42 0 84', 'wood', 6);
  });
  for (const [x, y] of [
    [-92, 0],
    [92, 0],
    [0, -80],
  ] as const)
    sack(x, y);
  fill('M-70-10Q0-110 70-10Z', 'white');
  solid('M-84-16H84Q74 34 40 36H-40Q-74 34-84-16Z', 'bark', rightOf(34));
};

export const teaCup: Motif = ({ oval, solid, line, fill }, colour = 'white') => {
  oval(0, -6, 200, 30, 'wood');
  oval(0, -12, 190, 24, 'ochre');
  solid(
    'M-160-190C-156-80-100-40-60-30V-14Q0-2 60-14V-30C100-40 156-80 160-190Z',
    colour,
    'M100-190Q90-70 10 0H170V-190Z',
  );
  oval(0, -190, 160, 36, shade(colour, 0.1));
  oval(0, -184, 140, 26, 'lime');
  fill(blade([-60, -70], -30, 66, 24) + blade([-60, -70], 44, 80, 28), 'leaf');
  line('M-50-240c-34-40 30-60 0-110M10-246c-40-50 40-80 0-150M66-240c-28-36 26-54 0-92', 'white', 12, 0.8);
};

/** An onggi, the glazed jar of every Korean yard. */
export const jar: Motif = ({ solid, line, box, oval }, colour = 'clay') => {
  oval(14, 0, 90, 10, 'ink', 0.18);
  solid('M-52 0C-110-70-116-150-56-186H56C116-150 110-70 52 0Z', shade(colour, 0.14), 'M30-190Q84-110 16 0H120V-190Z');
  box(-66, -202, 132, 20, shade(colour, 0.34), 9);
  line('M-78-126q20-22 39 0t39 0t39 0t39 0', tint(colour, 0.25), 4);
  line('M-54-162q-16 10-22 22', 'white', 7, 0.45);
};
