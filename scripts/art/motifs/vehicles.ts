import { shade, tint } from '../paints';
import { bright, type Motif, rightOf } from '../pen';
import { puff, repeat, spokes, times } from '../shapes';
import { visitor } from './people';

export const fishingBoat: Motif = ({ solid, fill, line, dots }, colour = 'blue') => {
  line('M-170 2H170M-110 16H90', 'white', 6, 0.55);
  line('M-110-50V-170M90-60V-190M-110-150L90-166', 'basalt', 5);
  dots(
    times(6, (n) => [-84 + n * 30, -141 - n * 2.4]),
    8,
    bright('cream'),
  );
  fill('M90-190l44 12-44 14Z', 'red');
  solid('M-90-46V-116H-6L14-46Z', 'white', 'M-100-120H20v16H-100Z');
  fill('M-76-96h24v22h-24ZM-42-96h28l6 22h-34Z', 'navy');
  fill('M-156-54Q30-44 184-88L136 0H-144Z', 'white');
  fill('M-150-24Q20-18 156-36L136 0H-144Z', colour);
  line('M-156-54Q30-44 184-88', colour, 7);
};

export const sailboat: Motif = ({ fill, line }, colour = 'coral') => {
  line('M-130 2H130', 'white', 6, 0.6);
  fill('M-6-300Q-30-150-110-52H-6Z', 'white');
  fill('M6-270Q110-170 112-52H6Z', colour);
  line('M0-306V-36', 'basalt', 5);
  fill('M-120-38H134L96 0H-100Z', 'navy');
};

/** A wooden ship of the Joseon period, under matting sails. */
export const woodenShip: Motif = ({ solid, line, fill, stamp }, colour = 'cream') => {
  const sail = stamp(() => {
    line('M0 0V-330', 'bark', 8);
    solid('M-60-310L76-290Q104-170 84-50H-72Q-44-180-60-310Z', colour, 'M40-310Q70-170 46-40H120V-310Z');
    line(
      repeat(6, (n) => `M-57 ${-272 + n * 42}q80-4 145 ${14 - n * 2}`),
      'ochre',
      4,
    );
  });
  sail(-66, -50);
  sail(104, -50, 0.78);
  fill('M-66-380l56 12-56 16Z', 'red');
  solid('M-220-110Q0-40 230-104L170 0H-170Z', 'wood', 'M-220-40Q0-10 230-40V0H-220Z');
  line('M-220-110Q0-40 230-104M-202-76Q0-24 208-72', 'bark', 6);
  line('M-210 2H220M-120 18H150', 'white', 8, 0.7);
};

/** A tewoo, Jeju's log raft. */
export const raft: Motif = (pen) => {
  pen.line('M-190 14H190M-110 30H130', 'white', 4, 0.5);
  pen.line('M-140-22H160', 'bark', 16);
  pen.line('M-156-10H150', 'wood', 16);
  pen.line('M-170 2H140', 'ochre', 14);
  pen.line('M-100-14V-76M10-14V-76M-116-66H26', 'ochre', 10);
  pen.at(80, -14, 0.8, () => visitor(pen, 'coral'));
  pen.line('M84-170L170 30', 'cream', 5);
};

export const kayak: Motif = ({ fill, line, dot, oval }, colour = 'yellow') => {
  oval(10, 24, 130, 12, 'teal', 0.35);
  line('M0-20V-56', 'coral', 30);
  dot(2, -88, 15, 'peach');
  fill('M-24-90Q2-122 28-90Z', 'white');
  fill('M-140-28Q0-14 140-28Q100 6 0 6T-140-28Z', colour);
  line('M-56-92L70 0', 'basalt', 5);
  line('M-56-92l-18-13M70 0l18 13', 'white', 14);
};

export const airliner: Motif = ({ fill, dots, solid }, colour = 'coral') => {
  fill('M10-10L-50-62H-28L60-10Z', 'silver');
  fill('M-116-10L-156-72H-130L-76-14Z', colour);
  solid('M-150-16H110Q150-12 166 8Q150 20 110 20H-70Z', 'white', 'M-160 10H170V30H-160Z');
  fill('M50 8L-50 84H-78L-14 8Z', 'silver');
  dots(
    times(12, (n) => [-66 + n * 17, -3]),
    3,
    'navy',
  );
};

export const train: Motif = ({ box, fill, dots, line, solid, random }, colour = 'red') => {
  fill(
    puff(random, [150, -290], 44, 30, 8) + puff(random, [60, -346], 66, 40, 9) + puff(random, [-90, -384], 88, 46),
    'white',
    0.95,
  );
  for (const x of [-640, -380]) {
    box(x, -170, 236, 136, 'gold', 8);
    box(x, -86, 236, 52, 'pine');
    fill(
      repeat(4, (n) => `M${x + 16 + n * 54} -152h42v52h-42Z`),
      'forest',
    );
    box(x - 10, -186, 256, 20, colour, 9);
  }
  fill('M150-150L134-236H204L188-150Z', 'basalt');
  box(128, -246, 82, 16, 'gold', 6);
  box(50, -184, 46, 50, 'gold', 20);
  solid('M-10-152H200Q236-104 200-56H-10Z', colour, 'M-10-86H240V-50H-10Z');
  line('M40-150V-58M120-150V-58', 'gold', 7);
  solid('M-116-206H4V-50H-116Z', colour, rightOf(-14));
  box(-94, -184, 66, 60, bright('cream'), 8);
  box(-132, -224, 152, 22, 'basalt', 9);
  fill('M-650-54H220L266-6H200V-34H-650Z', 'basalt');
  dots(
    [
      [-590, -22],
      [-456, -22],
      [-330, -22],
      [-196, -22],
      [170, -22],
    ],
    22,
    'ink',
  );
  dots(
    [
      [-56, -42],
      [60, -42],
    ],
    42,
    'ink',
  );
  line(spokes(10, 0, 32, [-56, -42]) + spokes(10, 0, 32, [60, -42]) + 'M-56-28H170', 'gold', 4);
  dots([[226, -126]], 13, bright('yellow'));
};

export const vintageCar: Motif = ({ fill, solid, line, dots, oval }, colour = 'red') => {
  const wheels = [
    [-150, -52],
    [160, -52],
  ] as const;
  oval(0, 0, 270, 14, 'ink', 0.25);
  fill('M-190-140Q-190-236-140-238H20L52-140Z', 'ink');
  fill('M-156-150V-214H-78V-150ZM-64-150V-214H6L26-150Z', 'sky');
  solid('M-226-60Q-230-140-180-146H196Q222-142 222-110V-52H-200Z', colour, 'M-240-84H230V-40H-240Z');
  line('M90-124v34m18-34v34m18-34v34M-56-124h22M-190-142H200', tint('gold'), 4);
  line('M-226-50C-220-140-90-140-82-46H50C100-60 110-124 170-120Q220-116 236-66', shade(colour, 0.55), 17);
  dots([...wheels], 52, 'ink');
  dots([...wheels], 37, 'cream');
  line(wheels.map((hub) => spokes(12, 0, 30, hub)).join(''), colour, 3.5);
  dots([[228, -136]], 16, bright('yellow'));
};

export const rocket: Motif = ({ fill, solid, dot, both, fade, clip }) => {
  fill('M-40-40Q-70 110 0 300Q70 110 40-40Z', fade(bright('yellow'), bright('coral'), null));
  fill('M-22-40Q-30 40 0 130Q30 40 22-40Z', bright('white'));
  both(() => fill('M-56-180Q-130-120-122 0Q-90-56-44-62Z', 'red'));
  const hull = 'M-46-40C-90-200-70-350 0-450C70-350 90-200 46-40Z';
  solid(hull, 'white', 'M0-450Q56-260 20-40H100V-450Z');
  clip(hull, () => fill('M-80-460H80V-356Q0-336-80-356ZM-80-74H80V-40H-80Z', 'red'));
  dot(0, -262, 36, 'slate');
  dot(0, -262, 26, 'aqua');
};

/** The rocket without its flame, standing on its fins. */
export const parkedRocket: Motif = (pen) => pen.clip('M-130-460H130V0H60V-40H-60V0H-130Z', () => rocket(pen));

export const propellerPlane: Motif = ({ fill, solid, line, oval }, colour = 'yellow') => {
  fill('M-130-10L-160-70H-128L-90-16Z', 'red');
  fill('M0-26Q30-66 70-26Z', 'sky');
  solid('M-156-16L40-30H120Q146 0 120 28H20Z', colour, 'M-160 8H150V40H-160Z');
  line('M-10 8H84', 'red', 17);
  line('M70 28l8 26h0', 'basalt', 7);
  oval(142, 0, 6, 58, 'white', 0.7);
};
