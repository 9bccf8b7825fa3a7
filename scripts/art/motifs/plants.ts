import { mix, shade, tint } from '../paints';
import { blade, ellipse, frond, type Point, polar, repeat, scatter, spokes, times, xy } from '../shapes';
import type { Motif } from '../pen';

export const reeds: Motif = ({ fill, random }, colour = 'leaf') => {
  for (const tone of [shade(colour), tint(colour, 0.1)])
    fill(
      repeat(7, (n) => frond([n * 9 - 27, 0], n * 11 - 33 + random(-6, 6), random(120, 190), 9, 14)),
      tone,
    );
};

export const fern: Motif = ({ fill, stamp }, colour = 'grass') => {
  const leaf = stamp(() =>
    fill(
      repeat(10, (n) => {
        const node: Point = [n * n * 0.4, -20 - n * 15];
        return blade(node, -66 + n * 5, 44 - n * 3.4, 9) + blade(node, 72 + n * 2, 44 - n * 3.4, 9);
      }),
      colour,
    ),
  );
  for (const turn of [8, 40, 68]) {
    leaf(0, 0, 1 - turn / 400, turn);
    leaf(0, 0, [turn / 400 - 1, 1 - turn / 400], -turn - 10);
  }
};

export const silverGrass: Motif = (pen, colour = 'white') => {
  const { fill, line, stamp, random } = pen;
  const plume = stamp(() => {
    line('M0 0Q0-130 22-220', 'straw', 3.5);
    fill(
      repeat(7, (n) => frond([12 + n * 2, -176 - n * 8], 66 - n * 8, 88, 8, 20)),
      colour,
    );
  });
  times(7, (n) => plume(n * 14 - 48, 0, random(0.72, 1.1), n * 5 - 18));
  reeds(pen, 'ochre');
};

export const barley: Motif = ({ fill, line, stamp, random }, colour = 'lime') => {
  const ear = stamp(() => {
    line('M0 0V-190', shade(colour, 0.3), 4);
    fill(frond([0, -40], 24, 120, 9, 14), shade(mix(colour, 'leaf', 0.5), 0.1));
    line(
      repeat(5, (n) => `M-9 ${-196 - n * 14}l-14-62M9 ${-196 - n * 14}l14-62`),
      tint(colour, 0.55),
      1.5,
    );
    fill(
      repeat(6, (n) => blade([0, -172 - n * 14], -32, 28, 11) + blade([0, -172 - n * 14], 32, 28, 11)),
      tint(colour),
    );
  });
  times(7, (n) => ear(n * 26 - 90, 0, random(0.75, 1.1), random(2, 18)));
};

export const canola: Motif = ({ line, dots, random }, colour = 'yellow') => {
  const heads = times(8, (n): Point => [n * 26 - 91, -random(70, 160)]);
  line(heads.map(([x, y]) => `M${x * 0.6} 0Q${x} ${y / 2} ${x} ${y}`).join(''), 'leaf', 4);
  dots(
    heads.flatMap((head) => scatter(random, 6, head, 19, 16)),
    8,
    mix(colour, 'ochre', 0.22),
  );
  dots(
    heads.flatMap(([x, y]) => scatter(random, 4, [x - 3, y - 7], 14, 11)),
    6.5,
    tint(colour, 0.25),
  );
};

export const tulips: Motif = ({ fill, line, stamp, random }, colour = 'red') => {
  const tulip = stamp(() => {
    line('M0 0V-120', 'leaf', 6);
    fill(blade([0, 0], -20, 104, 20) + blade([0, 0], 24, 88, 18), 'pine');
    fill('M-16-160L0-182 16-160 0-120Z', shade(colour));
    fill('M26-174C36-130 20-112 0-112S-10-160 26-174Z', shade(colour, 0.1));
    fill('M-26-174C-36-130-20-112 0-112S16-156-26-174Z', tint(colour, 0.1));
  });
  times(5, (n) => tulip(n * 44 - 88, 0, random(0.78, 1.08), random(-8, 8)));
};

export const hydrangea: Motif = ({ fill, dot, dots, stamp, random }, colour = 'periwinkle') => {
  fill(
    repeat(9, (n) => blade([0, -40], n * 30 - 120, 168, 58)),
    'pine',
  );
  fill(
    repeat(8, (n) => blade([0, -40], n * 32 - 112, 146, 44)),
    'leaf',
  );
  const head = stamp(() => {
    dot(0, 0, 56, shade(colour, 0.24));
    const florets = scatter(random, 20, [0, 0], 52, 50);
    const petalsOf = (points: Point[]) =>
      points.flatMap((floret) => times(4, (n) => polar(n * 90 + floret[0] * 3, 6, floret)));
    dots(petalsOf(florets.filter(([x, y]) => x + y >= -8)), 5.4, colour);
    dots(petalsOf(florets.filter(([x, y]) => x + y < -8)), 5.4, mix(colour, 'white', 0.42));
    dots(florets, 2, 'white');
  });
  head(4, -138, 0.95);
  head(-66, -70, 0.95, 20);
  head(60, -58, 1.05, -20);
};

export const pricklyPear: Motif = ({ solid, dots, oval, stamp, random }, colour = 'grass') => {
  const pad = (fruit: boolean) =>
    stamp(() => {
      if (fruit)
        for (const [x, y] of [
          [-30, -128],
          [2, -142],
          [32, -126],
        ] as const) {
          oval(x, y, 11, 18, x === 2 ? 'rose' : mix('wine', 'rose', 0.4));
          oval(x, y - 15, 6, 3, 'pink');
        }
      solid(
        'M-10 4C-60-40-62-126 0-128S60-40 10 4Z',
        fruit ? colour : mix(colour, 'pine', 0.45),
        'M20-130Q50-60-4 6H70V-130Z',
      );
      dots(scatter(random, 11, [0, -70], 34, 48), 2.4, 'cream');
    });
  const [young, old] = [pad(true), pad(false)];
  young(-104, -96, 0.85, -48);
  young(-62, -112, 0.8, -8);
  young(112, -84, 0.82, 52);
  young(6, -226, 0.8, -20);
  young(48, -222, 0.74, 36);
  old(12, -120, 0.95, 8);
  old(-26, 0, 1.1, -30);
  old(34, 0, 1, 40);
  old(4, 4, 1.1, 3);
};

export const crinum: Motif = ({ fill, line, dots, stamp }) => {
  fill(
    repeat(8, (n) => frond([0, 0], n * 20 - 70, 230, 26, 60)),
    'pine',
  );
  fill(
    repeat(7, (n) => frond([0, 0], n * 21 - 63, 190, 22, 50)),
    'leaf',
  );
  line('M0 0L-84-200M0 0L6-270M0 0L96-186', 'grass', 9);
  const umbel = stamp(() => {
    fill(
      repeat(11, (n) => frond([0, 0], n * 30 - 150, 74, 9, 18)),
      'silver',
    );
    fill(
      repeat(10, (n) => frond([0, 0], n * 30 - 135, 86, 11, 20)),
      'white',
    );
    line(spokes(7, 6, 40), 'rose', 2);
    dots(
      times(7, (n) => polar((n * 360) / 7, 42)),
      3.5,
      'gold',
    );
  });
  umbel(-84, -200, 0.9, -14);
  umbel(96, -186, 0.85, 16);
  umbel(6, -274);
};

export const lilyPads: Motif = ({ fill }, colour = 'pink') => {
  fill(ellipse(-70, 0, 56, 15) + ellipse(84, 10, 46, 13), 'leaf');
  fill(ellipse(4, 20, 62, 17), 'grass');
  fill(
    repeat(5, (n) => blade([0, 16], n * 36 - 72, 54, 20)),
    colour,
  );
  fill(
    repeat(4, (n) => blade([0, 16], n * 32 - 48, 42, 16)),
    mix(colour, 'white', 0.6),
  );
};

export const mushrooms: Motif = ({ line, fill, dots, stamp }, colour = 'clay') => {
  const one = stamp(() => {
    line('M0-6V-44', 'cream', 16);
    fill('M-44-40Q-36-86 0-86T44-40Z', colour);
    dots(
      [
        [-20, -56],
        [2, -72],
        [20, -54],
      ],
      5,
      'cream',
    );
  });
  one(0, 0, 1, -6);
  one(54, 0, 0.62, 12);
};

export const carrots: Motif = ({ fill, line, solid, stamp }) => {
  const carrot = stamp(() => {
    fill(
      repeat(5, (n) => blade([0, -170], n * 16 - 32, 110 - Math.abs(n - 2) * 12, 16)),
      'leaf',
    );
    line(
      repeat(3, (n) => `M0-170L${xy(polar(n * 18 - 18, 70, [0, -170]))}`),
      'lime',
      3,
    );
    solid('M-27-160Q0-190 27-160Q22-60 0 0Q-22-60-27-160Z', 'orange', 'M12-190L2 0H40V-190Z');
    line('M-22-130h16M-17-92h14M-11-56h10', 'clay', 3);
  });
  for (const turn of [-26, 26, -13, 13, 0]) carrot(turn * 1.6, 0, 1, turn);
};
