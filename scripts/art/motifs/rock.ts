import { mix, shade, tint } from '../paints';
import { bright, type Motif, rightOf } from '../pen';
import { ellipse, pebble, polar, puff, repeat, scatter, times, wavy } from '../shapes';

export const rocks: Motif = ({ solid, fill, dots, random }, colour = 'basalt') => {
  solid(
    'M-130 0L-112-40-76-52-52-92 6-104 48-72 62-40 96-48 126-22 136 0Z',
    tint(colour, 0.06),
    'M6-104L-4-50 24 0H62V-110ZM96-48L90 0H140V-50ZM-76-52L-60 0H-84Z',
  );
  fill('M-52-92L6-104-2-74-62-66ZM-112-40L-76-52-80-32Z', tint(colour, 0.2));
  dots(scatter(random, 10, [-10, -32], 90, 22), 2.5, shade(colour, 0.5));
};

export const seaRocks: Motif = (pen, colour) => {
  pen.line('M-150 0H156M-90 12H60', 'white', 11, 0.8);
  rocks(pen, colour);
};

export const seaStack: Motif = ({ solid, fill, line }, colour = 'slate') => {
  line('M-110 0H116M-60 13H80', 'white', 12, 0.85);
  solid(
    'M-84 0L-66-70-70-150-52-230-50-300-22-352 16-360 42-318 48-240 66-170 62-80 90 0Z',
    colour,
    'M6-362L14-270-4-200 18-110 4 0H100V-362Z',
  );
  fill('M-40-290l16-30-4 110-14 30ZM-52-140l20-30-4 120-18 20Z', tint(colour));
  fill('M30-230l12 70-8 90-8-80Z', shade(colour, 0.5));
};

/** Dry-stone walling, laid with gaps that let the wind through. */
export const stoneWall: Motif = ({ soft, box, dots, random }, colour = 'basalt') => {
  box(-196, -70, 392, 70, shade(colour, 0.55), 10);
  const stones = times(27, (n) =>
    pebble(random, [-184 + (n % 9) * 44 + (Math.floor(n / 9) % 2) * 18, -16 - Math.floor(n / 9) * 31], 20, 14),
  );
  [colour, tint(colour, 0.09), tint(colour, 0.18), tint(colour, 0.04)].forEach((tone, pick) =>
    soft(stones.filter((_, n) => (n * 7 + (n >> 2)) % 4 === pick).join(''), tone, 4),
  );
  dots(scatter(random, 26, [0, -46], 190, 38), 1.8, shade(colour, 0.5));
};

export const cairn: Motif = ({ soft, oval, random }, colour = 'basalt') => {
  oval(14, 0, 86, 10, 'ink', 0.18);
  [22, 62, 96, 124, 146].forEach((height, level) => {
    const x = random(-6, 6);
    soft(pebble(random, [x, -height], 62 - level * 12, 17 - level * 2.6), tint(colour, (level % 2) * 0.1), 8);
    oval(x - 12 + level * 2, -height - 8 + level, 28 - level * 5, 4, tint(colour, 0.25));
  });
};

export const basaltColumns: Motif = ({ fill, line, stamp, clip, random }, colour = 'slate') => {
  const column = stamp(() => {
    fill('M-32 0L-14 12V520H-32Z', tint(colour, 0.14));
    fill('M-15 11H17V520H-15Z', shade(colour, 0.16));
    fill('M16 12L32 0V520H16Z', shade(colour, 0.5));
    fill('M-32 0L-16-12H14L32 0 16 12H-14Z', tint(colour, 0.45));
    line('M-31 70l17 11h30l15-11M-31 170l17 11h30l15-11', shade(colour, 0.6), 2, 0.6);
  });
  clip('M-400-600H400V0H-400Z', () =>
    times(4, (rank) =>
      times(7 + rank, (n) =>
        column(-290 + n * 62 - (rank % 2) * 28, -430 + rank * 92 + n * (19 - rank * 2) + random(-26, 26)),
      ),
    ),
  );
};

export const dragonRock: Motif = ({ solid, fill, dot, random }, colour = 'basalt') => {
  solid(
    'M-160 0L-120-50-60-76-30-140-44-200-76-232-120-226-168-240-176-258-128-262-104-280-150-288-204-296-214-326-186-346-150-338-112-362-70-368-44-404-20-412-24-376 22-408 50-404 24-360 58-340 50-312 88-280 80-250 118-210 112-176 160-140 200-150 226-104 270-84 310 0Z',
    colour,
    'M0-370L20-280 44-200 30-120 80-60 60 0H320V-420Z',
  );
  fill(
    'M-186-346L-150-338-112-362-70-368-96-340-160-322ZM-44-200L-10-170-6-110-60-76-30-140ZM-120-50L-70-56-96-14Z',
    tint(colour, 0.18),
  );
  fill(
    [...scatter(random, 14, [30, -200], 56, 130), ...scatter(random, 14, [110, -56], 150, 40)]
      .map((point) => pebble(random, point, random(8, 20), random(5, 12)))
      .join(''),
    tint(colour, 0.12),
  );
  dot(-84, -322, 7, tint(colour, 0.3));
};

export const elephantRock: Motif = ({ solid, fill, line }, colour = 'slate') => {
  line('M-230 0H240M-120 14H150', 'white', 12, 0.85);
  solid(
    'M-204 0L-200-110-184-200-140-262-70-284-10-262 50-270 130-240 184-170 200-80 220 0H-76L-84-90-112-140-140-110-150 0Z',
    colour,
    'M-30-270L-6-190-40-120-76-150-60-60-30 0H230V-280Z',
  );
  fill('M-170-220L-140-262-70-284-10-262 50-270 110-248 60-240 40-216 14-244-40-240-64-214-84-250-130-232Z', 'silver');
  fill('M60-170l20 60-6 110H54ZM140-150l20 70-4 80h-18ZM-146-200l18-6 2 16-16 4Z', shade(colour, 0.5));
};

/** A tall natural stone with a smaller one for a head. */
export const standingStone: Motif = ({ solid, soft, dots, oval, random }, colour = 'slate') => {
  oval(20, 0, 96, 12, 'ink', 0.18);
  solid(
    `M-66 0L${random(-84, -66)} -130-56-250-20-282 34-276 ${random(56, 72)} -220 74-90 62 0Z`,
    colour,
    'M14-290L30-170 10 0H90V-290Z',
  );
  soft(pebble(random, [random(-8, 8), -318], 36, 34), shade(colour, 0.12), 9);
  dots(scatter(random, 16, [-8, -140], 48, 120), 3.5, shade(colour, 0.45));
  dots(scatter(random, 7, [-30, -70], 26, 50), 7, mix(colour, 'lime', 0.35));
};

/** A boulder that bears a poem, with wavy lines in place of its words. */
export const poemStone: Motif = ({ solid, soft, line, oval }, colour = 'slate') => {
  oval(14, 0, 190, 13, 'ink', 0.2);
  solid('M-160 0L-172-70-130-150-40-176 70-160 150-110 170-40 152 0Z', colour, 'M70-170L124-96 110 0H180V-170Z');
  soft('M-112-128L76-124 88-44-118-40Z', 'cream', 6);
  line(wavy(-92, -106, 24, 9, 6) + wavy(-92, -84, 24, 9, 4) + wavy(-92, -62, 24, 9, 5), 'teal', 4);
};

/** Left blank. */
export const memorialStone: Motif = ({ solid, oval }, colour = 'basalt') => {
  oval(14, 0, 124, 12, 'ink', 0.2);
  solid('M-50 0V-300Q0-326 50-300V0Z', colour, rightOf(28));
  solid('M-96 0L-84-44H84L96 0Z', 'stone', rightOf(50));
};

export const saltPan: Motif = ({ soft, fill, dots, light, random }) => {
  const pan = 'M-200-10L-120-60 150-54 220 0 110 40-140 34Z';
  soft(pan, 'clay', 12);
  fill(pan, bright(light.sky[2]));
  dots(scatter(random, 30, [40, -6], 110, 26), 4, bright('white'));
};

/** A pool of spring water inside a ring of stones. */
export const springPool: Motif = ({ oval, soft, line, fade, random }, colour = 'aqua') => {
  oval(0, 0, 312, 92, 'basalt');
  oval(0, 4, 286, 74, fade(shade(colour, 0.2), tint(colour, 0.35)));
  line(ellipse(0, 6, 60, 12) + ellipse(0, 6, 130, 28) + ellipse(0, 6, 200, 46), 'white', 4, 0.55);
  for (const [offset, tone] of [
    [0, 'basalt'],
    [6, 'slate'],
  ] as const)
    soft(
      repeat(30, (n) => {
        const [x, y] = polar(n * 12 + offset, 1);
        return pebble(random, [x * 304, y * 86 - offset * 1.6], 19 + y * 4 - offset, 13 + y * 4 - offset / 2);
      }),
      tone,
      5,
    );
};

/** The inside of a lava tube, looking out. It covers a whole picture but for the opening at (0, 0). */
export const lavaTube: Motif = ({ fill, random }, colour = 'plum') =>
  times(4, (ring) => {
    const radius = 230 + ring * 78;
    const opening = repeat(44, (n) => {
      const angle = (n * 360) / 44;
      const drip = n % 2 === 1 && (angle < 62 || angle > 298) ? random(24, 60 + ring * 14) : 0;
      const [x, y] = polar(angle, radius * random(0.97, 1.03));
      return `${n ? 'L' : 'M'}${-x * 1.12} ${Math.min(y * 0.86, 150 + ring * 62 + random(-6, 6)) + drip}`;
    });
    fill(
      `M-800-600H800V600H-800Z${opening}Z`,
      shade(mix('coral', colour, Math.min(1, 0.3 + ring * 0.32)), ring * 0.17),
    );
  });

export const stalagmites: Motif = ({ solid }, colour = 'plum') =>
  solid(
    'M-140 0L-100-50-76-150-44-44-26-90 2-250 30-110 52-44 78-116 104-40 140 0Z',
    colour,
    'M2-260L10 0H52V-260ZM-76-150L-70 0H-44V-150ZM78-120L82 0H140V-120Z',
  );

/** Formations fill the foot of the opening, so that it shows no way in. */
export const lavaCave: Motif = (pen, colour = 'slate') => {
  const { solid, fill, fade, clip, glow, at, soft, random } = pen;
  solid('M-300 0L-272-150-206-270-90-340 60-346 190-286 268-160 304 0Z', colour, 'M60-350L150-200 170 0H310V-350Z');
  for (const [x, y, radius] of [
    [-190, -272, 70],
    [150, -304, 74],
    [-40, -340, 120],
  ] as const) {
    fill(puff(random, [x, y], radius, 34), 'pine');
    fill(puff(random, [x - 10, y - 10], radius * 0.8, 24), 'leaf');
  }
  const opening = 'M-186 0L-170-130-104-226 4-256 110-220 172-124 186 0Z';
  fill(opening, fade('ink', 'plum', 'wine'));
  clip(opening, () => {
    glow(0, -70, 170, 'coral', 0.9);
    at(0, -262, [1.25, -0.5], () => stalagmites(pen, 'violet'));
    for (const x of [-96, 100]) at(x, 0, 0.6, () => stalagmites(pen, 'violet'));
  });
  times(9, (index) => soft(pebble(random, [index * 62 - 248, -10], 40, random(20, 32)), 'basalt', 4));
};

/** The three hollows of Samseonghyeol inside their ring of stone posts. */
export const threeHollows: Motif = ({ oval, line, fade }) => {
  oval(0, 0, 330, 112, fade('lime', 'grass'));
  oval(0, 4, 230, 74, fade('leaf', 'lime'));
  for (const [x, y] of [
    [0, -24],
    [-84, 26],
    [84, 26],
  ] as const) {
    oval(x, y, 56, 23, 'wood');
    oval(x, y + 4, 50, 18, 'ink');
  }
  line(ellipse(0, -26, 330, 112), 'slate', 4);
  const posts = repeat(18, (n) => `M${polar(n * 20 + 10, 330)[0]} ${polar(n * 20 + 10, 112)[1]}v-40`);
  line(posts, 'stone', 17);
  line(posts, 'silver', 8);
};

/** A small grave ringed with stones. */
export const stoneMound: Motif = ({ solid, soft, random }, colour = 'moss') => {
  solid('M-100-8Q-60-70 0-70T100-8Z', colour, rightOf(34));
  soft(
    repeat(8, (n) => pebble(random, [-105 + n * 30, -4 - Math.abs(n - 3.5) ** 2], 12, 9)),
    'slate',
    4,
  );
};
