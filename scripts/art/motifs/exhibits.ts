import { type Colour, mix, shade, tint } from '../paints';
import { bright, type Motif, type Pen, rightOf } from '../pen';
import { ellipse, polar, repeat, scatter, spokes, times, xy } from '../shapes';
import { oreum } from './land';

export const plinth: Motif = ({ solid, oval }, colour = 'white') => {
  oval(20, 0, 150, 13, 'ink', 0.2);
  solid('M-110 0V-130H110V0Z', colour, rightOf(64));
};

/** A cone of light that falls on (0, 0). */
export const spotlight: Motif = ({ fill, fade, oval }, colour = 'cream') => {
  fill('M-24-760H24L240 0H-240Z', fade(bright(colour), null), 0.42);
  oval(0, 0, 240, 30, bright(colour), 0.22);
};

export const ancientPot: Motif = ({ solid, line, oval, clip }, colour = 'clay') => {
  const pot = 'M-44 0C-130-70-150-190-84-250L-108-292H108L84-250C150-190 130-70 44 0Z';
  line('M-112-196c-56-10-56 56-2 56M112-196c56-10 56 56 2 56', shade(colour, 0.14), 15);
  solid(pot, tint(colour, 0.1), 'M56-292L44-250Q110-140 10 0H160V-292Z');
  clip(pot, () =>
    line(
      `M-140-176${repeat(10, () => 'l14-30 14 30')}M-140-222H140M-140-160H140${repeat(14, (n) => `M${n * 18 - 124} -140l10 26`)}`,
      'cream',
      4,
      0.8,
    ),
  );
  oval(0, -292, 108, 14, shade(colour, 0.5));
};

export const vase: Motif = ({ solid, line }, colour = 'mint') => {
  solid(
    'M-40 0C-30-70-84-130-76-184Q-66-216-18-220V-236H-26V-248H26V-236H18V-220Q66-216 76-184C84-130 30-70 40 0Z',
    colour,
    'M20-250Q70-170 14 0H90V-250Z',
  );
  line('M-44-160q16-24 32-4t30-6M-24-110q14-16 34-2', 'white', 5, 0.8);
};

function framed({ box, clip }: Pen, width: number, height: number, frame: Colour, paint: () => void) {
  const [x, y] = [-width / 2, -height / 2];
  box(x - 14, y - 14, width + 28, height + 28, frame, 3);
  clip(`M${x} ${y}h${width}v${height}H${x}Z`, paint);
}

// Pictures are centred on (0, 0).

export const abstractPainting: Motif = (pen, colour = 'coral') =>
  framed(pen, 260, 300, 'ink', () => {
    pen.box(-130, -150, 260, 300, 'cream');
    pen.dot(pen.random(-50, 50), -50, 76, colour);
    pen.fill(`M-130 150V60L${pen.random(-60, 40)} -20 130 110V150Z`, 'teal');
    pen.box(pen.random(-110, 30), 60, 80, 90, 'gold');
  });

export const oreumPhotograph: Motif = (pen, colour = 'coral') =>
  framed(pen, 640, 280, 'white', () => {
    pen.box(-320, -140, 640, 280, pen.fade(mix(colour, 'plum', 0.5), colour, 'gold'));
    pen.dot(pen.random(-160, 160), -40, 34, 'cream');
    pen.at(170, 100, 0.6, () => oreum(pen, 'wood'));
    pen.at(-70, 124, [1, 0.76], () => oreum(pen, 'moss'));
    pen.fill('M-320 96Q0 130 320 90V140H-320Z', 'straw');
  });

export const waterDrop: Motif = ({ fill, oval, fade, line }, colour = 'straw') => {
  fill('M-50 60C-20 190 120 190 124 90Q120 10 50-40Z', fade(shade(colour, 0.5), shade(colour, 0.2)), 0.75);
  oval(52, 116, 36, 22, bright('cream'), 0.95);
  fill(
    'M-4-108C44-108 92-40 92 20A92 90 0 0 1-92 20C-92-40-52-108-4-108Z',
    fade(shade(colour, 0.45), colour, mix(colour, 'white', 0.85)),
  );
  line('M-50 76Q10 116 66 60', 'white', 7, 0.8);
  oval(-32, -32, 15, 22, bright('white'));
  oval(-54, 6, 6, 8, bright('white'), 0.8);
};

export const dropPainting: Motif = (pen, colour = 'straw') =>
  framed(pen, 320, 320, 'wood', () => {
    pen.box(-160, -160, 320, 320, tint(colour, 0.35));
    const drop = pen.stamp(() => waterDrop(pen, colour));
    for (const point of scatter(pen.random, 7, [0, -6], 130, 126)) drop(...point, pen.random(0.2, 0.36));
  });

/** A canvas of an ox, Lee Jung-seop's favourite subject, on an easel. Stands on (0, 0). */
export const easel: Motif = (pen) => {
  const { line, at, box, fill, dot } = pen;
  line('M-120 0L-20-450M120 0L20-450M0-440V-20', 'wood', 14);
  at(0, -280, 1, () =>
    framed(pen, 330, 230, 'cream', () => {
      box(-165, -115, 330, 230, pen.fade('red', 'orange'));
      const ox =
        'M-116-30Q-60-44-10-52Q30-84 66-46L104-36 134 20 112 36 76 14 60 36 84 88H60L26 40-44 36-66 60-58 88H-82L-94 44-122 88H-142L-120 20Z';
      fill(ox, 'gold');
      line(`${ox}M-116-30Q-150-50-136-84M30-44Q50-10 30 24M-76-20Q-60 0-76 24M-30-26l-6 40M-4-30l-4 44`, 'bark', 7);
      line('M84-42Q70-70 88-88M102-38Q126-50 124-78M-100-24Q-50-34-14-42', 'white', 7);
      dot(102, -8, 5, 'ink');
    }),
  );
  line('M-190-146H190', 'bark', 14);
};

export const camera: Motif = ({ line, box, dot }) => {
  line('M0-200L-96 0M0-200L96 0M0-230V6', 'basalt', 11);
  box(-36, -352, 72, 40, 'basalt', 8);
  box(-116, -326, 232, 108, 'ink', 14);
  box(-116, -326, 232, 26, 'silver', 10);
  dot(0, -268, 54, 'silver');
  dot(0, -268, 44, 'basalt');
  dot(0, -268, 28, 'teal');
  dot(-10, -278, 8, 'white');
};

export const piano: Motif = ({ fill, line, box, oval }, colour = 'ink') => {
  oval(0, 0, 210, 13, 'ink', 0.22);
  fill('M-120-186L130-370Q200-340 180-290L-20-186Z', tint(colour, 0.12));
  line('M110-186L130-270', 'gold', 6);
  fill('M-130-190H190V-120H-190V-150H-130Z', colour);
  line('M-120-186H180', 'gold', 5);
  line('M-150-120L-146-6M156-120L152-6M0-120V-30', colour, 17);
  box(-194, -160, 130, 20, 'white', 3);
  line(
    repeat(8, (n) => `M${-184 + n * 15} -158v8`),
    'ink',
    5,
  );
};

/** A spiral of projected light, centred on (0, 0). */
export const swirl: Motif = ({ line, dots, glow }, colour = 'gold') => {
  glow(0, 0, 230, colour, 0.5);
  line(
    `M0 0${repeat(6, (n) => `a${22 + n * 22} ${22 + n * 22} 0 0 1 ${(n % 2 ? -2 : 2) * (22 + n * 22)} 0`)}`,
    bright(colour),
    15,
  );
  dots(
    times(26, (n) => polar(n * 13.85, 166, [-10, 0])),
    6,
    bright(tint(colour, 0.6)),
  );
};

/** A tree of golden spirals, as thrown on a wall by a projector. Stands on (0, 0). */
export const goldenTree: Motif = ({ line, fill, dots, both, stamp, glow, random }, colour = 'gold') => {
  glow(0, -290, 460, colour, 0.55);
  const curl = stamp(() =>
    line('M0 0a9 9 0 0 1 18 0a19 19 0 0 1-38 0a30 30 0 0 1 60 0a42 42 0 0 1-42 42', bright(colour), 9),
  );
  both(() => {
    fill('M1 0H-70Q-16-70-20-330H1Z', bright(colour));
    line(
      'M0-120Q-60-170-170-130M0-170Q-140-250-300-200M0-230Q-70-290-170-284M0-300Q-10-380-70-390M-150-284Q-230-290-290-340M-40-380Q-120-370-180-412',
      bright(colour),
      12,
    );
    for (const [x, y] of [
      [-172, -172],
      [-302, -244],
      [-150, -326],
      [-68, -432],
      [-292, -384],
      [-184, -456],
    ] as const)
      curl(x, y, [-1, 1]);
  });
  for (const jewel of ['coral', 'aqua', 'white'] as const)
    dots(scatter(random, 15, [random(-30, 30), -300 + random(-20, 20)], 390, 200), 7, bright(jewel));
  line(
    repeat(6, (n) => ellipse(n % 2 ? 7 : -7, -36 - n * 44, 8)),
    'ink',
    4,
  );
};

/** A flower of light, centred on (0, 0). */
export const lightBloom: Motif = ({ line, dots, glow }, colour = 'rose') => {
  glow(0, 0, 170, colour, 0.6);
  line(spokes(12, 34, 84), bright(colour), 20);
  line(
    repeat(12, (n) => `M${xy(polar(n * 30 + 15, 104))}h0`),
    bright(tint(colour, 0.6)),
    11,
  );
  dots([[0, 0]], 17, bright('cream'));
};
