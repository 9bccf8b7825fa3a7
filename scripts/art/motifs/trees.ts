import { type Colour, mix, shade, tint } from '../paints';
import { type Motif, type Pen, rightOf } from '../pen';
import { blade, frond, type Point, polar, puff, repeat, scatter, times, xy } from '../shapes';
import { type Clump, crown, crowns } from './foliage';

export const bush: Motif = (pen, colour = 'leaf') => crown(pen, [0, -52], 110, 64, colour);

export const tree: Motif = (pen, colour = 'leaf') => {
  pen.solid('M-22 0Q-8-70-14-130L-60-200-48-206-2-156 36-214 48-206 14-130Q10-60 24 0Z', 'bark', rightOf(3));
  crowns(
    pen,
    [
      [0, -296, 0.95],
      [-78, -222, 0.8],
      [78, -226, 0.82],
    ],
    72,
    colour,
  );
};

/** A distant edge of woodland, a whole picture wide. */
export const treeline: Motif = ({ fill, fade, random }, colour = 'pine') =>
  fill(
    `M-660 90V-30${repeat(22, (n) => `A${random(34, 44)} 38 0 0 1 ${-600 + n * 60} ${random(-58, -16)}`)}V90Z`,
    fade(tint(colour, 0.1), shade(colour)),
  );

/** Leaves overhead, a whole picture wide. */
export const canopy: Motif = (pen, colour = 'leaf') =>
  crowns(
    pen,
    times(11, (n): Clump => [
      ((n * 4) % 11) * 124 - 620,
      Math.abs(((n * 4) % 11) - 5) ** 2 * 4 + pen.random(-20, 20),
      pen.random(1, 1.4),
    ]),
    66,
    colour,
  );

export const ancientTree: Motif = (pen, colour = 'leaf') => {
  crowns(
    pen,
    [
      [-150, -420, 1.3],
      [150, -430, 1.3],
      [0, -400, 1.3],
    ],
    62,
    shade(colour, 0.3),
  );
  pen.line(
    'M-30-190Q-110-260-250-290M20-200Q130-250 260-310M-10-220Q-50-340-130-420M20-220Q50-340 130-430M-150-262Q-190-320-190-370M150-262Q160-330 200-380',
    'bark',
    30,
  );
  pen.solid(
    'M-150 0Q-70-24-66-110Q-64-190-96-240L-30-270 0-240 40-280 96-236Q60-180 68-100Q76-24 160 0L60 6 20-8-30 8Z',
    mix('bark', 'wood', 0.4),
    'M30-290Q0-140 40 10H170V-290Z',
  );
  pen.line('M-40-210Q-24-120-56-30M-8-190Q-14-100-8-40M44-170Q36-90 70-24', shade('bark', 0.3), 5);
  pen.fill('M-150 0Q-70-24-66-110Q-40-70-54-30Q-70 0-150 0Z', 'moss');
  crowns(
    pen,
    [
      [0, -530, 1.3],
      [-170, -480, 1.1],
      [175, -486, 1.1],
      [-290, -390, 1],
      [295, -396, 1],
      [-290, -300, 0.8],
      [300, -312, 0.76],
    ],
    58,
    colour,
  );
};

/** Two trunks that have grown into one. */
export const joinedTrees: Motif = (pen, colour = 'grass') => {
  pen.line('M56-14C60-80-30-100-22-170S70-250 96-330', 'bark', 38);
  pen.line('M-56-14C-60-80 30-100 22-170S-70-250-96-330', mix('wood', 'concrete', 0.35), 36);
  pen.line('M-22-170C-18-206 10-226 36-252', 'bark', 38);
  pen.fill(puff(pen.random, [0, -4], 110, 18, 16), 'leaf');
  crowns(
    pen,
    [
      [70, -430, 1],
      [180, -350, 0.95],
    ],
    70,
    shade(colour, 0.14),
  );
  crowns(
    pen,
    [
      [-70, -430, 1],
      [-180, -350, 0.95],
      [0, -356, 0.9],
    ],
    70,
    colour,
  );
};

export const pine: Motif = (pen, colour = 'pine') => {
  pen.line('M6-170Q-50-190-104-196M-2-240Q60-240 110-262M10-290Q-30-300-60-300', 'bark', 11);
  pen.solid(
    'M-24 0C-20-80 14-120-6-190S0-300 14-350L28-346C16-290 4-250 20-190S10-80 22 0Z',
    mix('bark', 'clay', 0.3),
    'M4 0C0-80 30-120 10-190S10-300 22-350H60V0Z',
  );
  crowns(
    pen,
    [
      [-110, -212, 0.78],
      [112, -276, 0.82],
      [-64, -312, 0.66],
      [24, -366, 0.86],
    ],
    32,
    colour,
  );
};

export const bonsai: Motif = (pen, colour = 'leaf') => {
  const { solid, line, box, oval } = pen;
  oval(0, -72, 130, 22, 'moss');
  line('M-40-190Q-110-180-170-206M40-250Q120-220 190-236M10-310Q-50-300-96-316', 'bark', 15);
  solid(
    'M-60-70C0-100-10-120-56-160C-100-220 20-240 10-280C0-310-20-330 0-380L22-376C14-330 60-310 56-264C50-210-30-210 10-170C60-130 40-96 76-70Z',
    'wood',
    'M20-60C40-130-30-150-26-196S50-240 34-290L10-390H120V-60Z',
  );
  line('M-10-88C10-124-50-156-48-188', 'cream', 7);
  crowns(
    pen,
    [
      [-176, -228, 0.92],
      [190, -258, 0.98],
      [-100, -334, 0.78],
      [96, -350, 0.66],
      [6, -408, 0.88],
    ],
    36,
    colour,
  );
  solid('M-160-62H160L138-12H112V0H78V-12H-78V0H-112V-12H-138Z', 'teal', rightOf(70));
  box(-172, -74, 344, 16, tint('teal', 0.15), 6);
};

export const cedar: Motif = ({ solid, box }, colour = 'pine') => {
  box(-8, -60, 16, 60, 'bark');
  solid(
    'M0-400Q20-340 44-310L26-312Q44-260 68-230L44-234Q64-170 90-142L60-146Q80-84 110-52Q0-30-110-52Q-80-84-60-146L-90-142Q-64-170-44-234L-68-230Q-44-260-26-312L-44-310Q-20-340 0-400Z',
    colour,
    'M0-400L8-310-4-300 16-232 0-220 22-144 4-130 26-30H120V-400Z',
  );
};

/** A forest trunk so tall that its top is out of sight. */
export const trunk: Motif = ({ fill, line, random }, colour = 'wood') => {
  fill('M-42 0Q-28-20-26-80L-16-1100H16L26-80Q28-20 44 0Z', colour);
  fill('M10 0L4-1100H16L26-80Q28-20 44 0Z', shade(colour, 0.32));
  line(
    repeat(9, (n) => `M${random(-16, 0)} ${-50 - n * 95}v${-random(30, 70)}`),
    shade(colour, 0.25),
    3,
  );
  line(`M-18 ${-random(420, 560)}l-46-34M18 ${-random(520, 680)}l50-40`, shade(colour, 0.2), 6);
};

export const palm: Motif = ({ solid, fill, line }, colour = 'leaf') => {
  const top: Point = [14, -400];
  solid('M-17 0Q-12-200 6-400H22Q10-200 17 0Z', 'wood', 'M4 0Q0-200 15-400H40V0Z');
  line(
    repeat(9, (n) => `M${-12 + n * 1.5} ${-36 - n * 38}l16 3`),
    'bark',
    3,
    0.6,
  );
  fill(
    repeat(8, (n) => frond(top, -140 + n * 40, 118, 26, 44)),
    shade(colour, 0.3),
  );
  fill(
    repeat(8, (n) => frond(top, -98 + n * 28, 142, 22, 46)),
    colour,
  );
  fill(
    repeat(3, (n) => frond(top, -66 + n * 44, 104, 14, 30)),
    tint(colour),
  );
};

export const bamboo: Motif = ({ line, fill, random }, colour = 'grass') => {
  const first = random(30, 110);
  line('M0 0V-1000', colour, 30);
  line('M9 0V-1000', shade(colour), 11);
  line(
    repeat(8, (n) => `M-16 ${-first - n * 118}q16 6 32 0`),
    tint(colour, 0.6),
    6,
  );
  fill(
    repeat(4, (n) => {
      const side = n % 2 ? 1 : -1;
      return repeat(4, (leaf) =>
        blade([side * 14, -first - (n + 2) * 118], side * (50 + leaf * 26 + random(-8, 8)), random(90, 140), 16),
      );
    }),
    shade(colour, 0.14),
  );
};

export const bareTree: Motif = ({ line, random }, colour = 'white') => {
  let tips = [{ from: [0, 0] as Point, angle: 0 }];
  times(6, (order) => {
    const limbs = tips.map(({ from, angle }) => ({
      from,
      angle,
      to: polar(angle, 104 * 0.76 ** order * random(0.8, 1.2), from),
    }));
    line(
      limbs.map(({ from, to }) => `M${xy(from)} ${xy(to)}`).join(''),
      shade(colour, Math.max(0, 0.45 - order * 0.16)),
      20 * 0.74 ** order,
    );
    tips = limbs.flatMap(({ to, angle }) =>
      [-1, 1].map((side) => ({ from: to, angle: angle + side * random(16, 36) })),
    );
  });
};

function ladenTree(pen: Pen, fruit: Colour, heart: Colour) {
  pen.line('M0 0V-80M0-40l-34-50M0-40l36-50', 'bark', 18);
  crown(pen, [0, -196], 150, 132, mix('pine', 'leaf', 0.4));
  const spots = scatter(pen.random, 34, [0, -196], 142, 122);
  pen.dots(spots, 11.5, fruit);
  pen.dots(
    spots.map(([x, y]) => [x - 1, y - 2]),
    3.5,
    heart,
  );
}

export const camelliaTree: Motif = (pen, colour = 'red') => {
  pen.dots(scatter(pen.random, 46, [0, 4], 170, 18), 5.5, colour);
  ladenTree(pen, colour, 'yellow');
};

export const tangerineTree: Motif = (pen) => ladenTree(pen, 'orange', 'gold');
