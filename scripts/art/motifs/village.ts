import { mix, shade, tint } from '../paints';
import { bright, type Motif, type Pen, rightOf } from '../pen';
import { blade, polar, repeat, scatter, times, wavy } from '../shapes';
import { pony } from './animals';
import { masonry } from './masonry';

export const thatchedHouse: Motif = (pen) => {
  const { box, line, solid, clip, fill } = pen;
  masonry(pen, 'M-210 0V-140H210V0Z', 2);
  box(-104, -136, 208, 136, 'bark');
  for (const x of [-92, -28, 36]) box(x, -112, 56, 100, 'cream');
  line(
    repeat(3, (n) => `M${-73 + n * 64} -112v100m18-100v100m-37-76h56m-56 26h56m-56 26h56`),
    'wood',
    2.5,
  );
  fill('M-210-140H210V-104H-210Z', 'ink', 0.3);
  const roof = 'M-256-128C-240-220-130-272 0-272S240-220 256-128Q0-104-256-128Z';
  solid(roof, tint('straw', 0.14), 'M90-280Q190-210 176-140Q0-124-260-144V-100H270V-280Z');
  clip(roof, () =>
    line(
      repeat(13, (n) => `M${(n - 6) * 20} -276Q${(n - 6) * 38} -230 ${(n - 6) * 40} -110`) +
        repeat(4, (n) => `M-260 ${-146 - n * 26}Q0 ${-154 - n * 38} 260 ${-146 - n * 26}`),
      'wood',
      3,
      0.7,
    ),
  );
};

/** The three-bar gate, with every bar down: come in. */
export const jeongnang: Motif = ({ both, solid, dots, line }) => {
  both(() => {
    solid('M-170 0V-130Q-168-160-138-160T-108-130V0Z', 'slate', rightOf(-124));
    dots(
      [
        [-140, -126],
        [-140, -84],
        [-140, -42],
      ],
      12,
      'ink',
    );
  });
  line('M-140-126L96-6M-140-84L70 4M-140-42L44 12', 'bark', 17);
  line('M-140-128L96-8M-140-86L70 2M-140-44L44 10', 'ochre', 11);
};

export const cottage: Motif = ({ solid, fill, line }, colour = 'coral') => {
  solid('M-120 0V-84H120V0Z', 'white', `${rightOf(56)}M-120-90H56V-66H-120Z`);
  fill('M-96-54h38v30h-38ZM-36-54H34v30H-36Z', 'teal');
  solid('M-146-76L-84-146H84L146-76Z', colour, 'M84-146L64-76H150Z');
  line(
    repeat(7, (n) => `M${-70 + n * 22} -140L${-112 + n * 26} -82`),
    shade(colour, 0.14),
    2.5,
  );
  line('M-88-147H88', 'white', 6);
};

export const muralHouse: Motif = (pen, colour = 'yellow') => {
  const { fill, clip, line, dots, at } = pen;
  const gable = 'M-260 0V-270L0-380 260-270V0Z';
  fill('M260 0V-270L420-250V-10Z', 'silver');
  fill('M0-392L190-356 450-244 280-262Z', 'blue');
  fill('M310-190l64 4v70h-64Z', 'navy');
  fill(gable, colour);
  clip(gable, () => {
    fill(`${wavy(-270, -84, 70, 34, 8)}V0H-270Z`, 'aqua');
    fill(`${wavy(-300, -44, 70, 30, 9)}V0H-300Z`, 'blue');
    at(-6, -16, 1.08, () => pony(pen, 'rose'));
    for (const [x, y, petal] of [
      [-196, -204, 'white'],
      [-110, -268, 'coral'],
      [204, -150, 'white'],
      [-44, -150, 'white'],
      [22, -146, 'aqua'],
    ] as const) {
      dots(
        times(6, (n) => polar(n * 60, 17, [x, y])),
        10,
        petal,
      );
      dots([[x, y]], 9, 'orange');
    }
  });
  line('M-282-264L0-386 282-264', 'navy', 20);
};

/** A tiled roof with lifted eaves, 600 wide, whose eaves are at y = 0. */
function tiledRoof({ fill, line, clip, dots }: Pen) {
  fill('M-286-22Q0 22 286-22L226 32H-226Z', 'teal');
  dots(
    times(23, (n) => [(n - 11) * 22, 12 - (n - 11) ** 2 * 0.14]),
    4.5,
    'coral',
  );
  const roof = 'M-304-36Q-220-56-170-136Q0-114 170-136Q220-56 304-36L292-20Q0 26-292-20Z';
  fill(roof, 'basalt');
  clip(roof, () =>
    line(
      repeat(27, (n) => `M${(n - 13) * 12} -136Q${(n - 13) * 15} -60 ${(n - 13) * 23} 0`),
      tint('slate', 0.12),
      5,
    ),
  );
  line('M-176-142Q0-116 176-142', 'silver', 11);
}

export const pavilion: Motif = (pen) => {
  const { box, fill, at } = pen;
  box(-262, -16, 524, 16, 'stone');
  box(-214, -170, 428, 154, shade('bark', 0.4));
  fill(
    repeat(5, (n) => `M${-196 + n * 86} -118h48v72h-48Z`),
    bright('gold'),
    0.85,
  );
  fill(
    repeat(6, (n) => `M${-225 + n * 86} -170h20V-16h-20Z`),
    mix('red', 'wine', 0.4),
  );
  box(-232, -156, 464, 16, 'leaf');
  at(0, -186, 1, () => tiledRoof(pen));
};

export const fortressGate: Motif = (pen) => {
  pen.at(0, -176, 0.76, () => pavilion(pen));
  pen.at(0, 0, [1.25, 1], () =>
    masonry(
      pen,
      `M-520 0V-150${repeat(5, () => 'h50v16h14v-16')}V-184H200V-150${repeat(5, () => 'h50v16h14v-16')}V0Z`,
      3,
    ),
  );
  pen.fill('M-92 0V-76a92 92 0 0 1 184 0V0Z', 'concrete');
  pen.fill('M-70 0V-76a70 70 0 0 1 140 0V0Z', pen.fade('cream', 'lime'));
  pen.at(0, -8, 0.24, () => thatchedHouse(pen));
};

/** The red spiked gate that marks sacred ground. */
export const redGate: Motif = ({ line, dot, fill }) => {
  line('M-110 0V-330M110 0V-330', 'red', 18);
  line('M-142-262H142M-110-300H110', 'red', 11);
  line(
    repeat(9, (n) => `M${n * 22 - 88} -262V${n === 4 ? -384 : -346}`),
    'red',
    5,
  );
  dot(0, -326, 17, 'blue');
  fill('M-17-326a17 17 0 0 1 34 0q-9-12-17 0t-17 0', 'coral');
};

/** A dodaebul, the stone lamp stand that guided boats home before lighthouses. */
export const stoneBeacon: Motif = (pen) => {
  masonry(pen, 'M-140 0L-96-250H96L140 0Z', 4);
  pen.fill('M50-250H96L140 0H74Z', 'ink', 0.35);
  pen.glow(0, -300, 220, 'cream', 0.7);
  pen.box(-106, -264, 212, 16, 'slate', 5);
  pen.box(-28, -330, 56, 64, pen.fade(bright('white'), bright('gold')));
  pen.line('M-28-330v64h56v-64M0-330v64', 'bark', 5);
  pen.fill('M-44-328L0-360 44-328Z', 'bark');
};

/** The plain house with a round window from Chusa's winter landscape. */
export const scholarsHouse: Motif = ({ fill, line, dot }) => {
  fill('M-40 0V-130L260-112V-8Z', 'ochre');
  line(
    repeat(14, (n) => `M${-20 + n * 20} -112V-10`),
    'wood',
    2,
  );
  fill('M-220 0V-130L-130-230-40-130V0Z', tint('straw', 0.4));
  fill('M-130-236L196-196 280-106-30-122Z', 'basalt');
  line('M-234-120L-130-234', 'basalt', 10);
  dot(-130, -106, 38, 'wood');
  dot(-130, -106, 31, 'ink');
};

/** A dol hareubang, the stone grandfather. */
export const hareubang: Motif = ({ solid, oval, line, fill, dots, both, random }, colour = 'stone') => {
  const dark = shade(colour, 0.48);
  oval(16, 0, 120, 13, 'ink', 0.2);
  solid(
    'M-86 0L-92-150Q-92-204-50-214H50Q92-204 92-150L86 0Z',
    colour,
    'M-70-220H100V0H52Q66-100 50-186Q0-170-70-204Z',
  );
  solid('M-72-330H72Q88-250 62-214Q0-180-62-214Q-88-250-72-330Z', colour, 'M-90-340H90V-190H36Q62-250 48-308H-90Z');
  solid(
    'M-68-344Q-66-424 0-424T68-344Q92-340 90-326Q0-306-90-326Q-92-340-68-344Z',
    colour,
    'M24-426Q54-390 48-300H100V-426Z',
  );
  both(() => {
    oval(-36, -277, 21, 19, dark);
    oval(-36, -283, 21, 19, tint(colour, 0.22));
  });
  fill('M-9-286H9L27-242Q0-226-27-242Z', dark);
  fill('M-8-290H7L21-247Q0-236-23-247Z', tint(colour, 0.2));
  line('M-24-220q24 12 48 0M-66-345q66 14 132 0', dark, 5);
  const arms = 'M-74-170Q-80-126-46-128L4-138M74-166Q84-76 44-76L-4-80';
  line(arms, dark, 41);
  line(arms, tint(colour, 0.1), 32);
  line('M-12-142l28-6M-10-131l28-5M-18-86l28 2M-18-75l28 2', dark, 3);
  dots(scatter(random, 44, [0, -200], 70, 210), 2.4, dark, 0.6);
};

/** Blue and orange ribbons, which mark the Olle trails. They hang from (0, 0). */
export const ribbons: Motif = ({ fill, dot }) => {
  fill('M0 0C40 60-10 120 60 190S110 260 150 290L108 300C70 270 80 240 26 196S6 70-12 4Z', 'blue');
  fill('M4 0C70 30 60 110 140 140S210 200 256 206L232 238C180 224 180 190 120 168S40 50-4 12Z', 'orange');
  fill(blade([0, 0], -50, 44, 20), 'orange');
  dot(0, 2, 13, shade('blue', 0.1));
};

export const ribbonPost: Motif = (pen) => {
  pen.solid('M-13 0V-380L0-394 13-380V0Z', 'wood', rightOf(3));
  pen.at(4, -350, 0.8, () => ribbons(pen));
};

export const pinwheel: Motif = ({ line, fill, at, dot }) => {
  line('M0 0V-150', 'cream', 5);
  (['red', 'white', 'yellow', 'white'] as const).forEach((vane, n) =>
    at(0, -150, 1, () => fill('M0 0V-58Q40-30 0 0', vane), n * 90 + 20),
  );
  dot(0, -150, 5, 'bark');
};
