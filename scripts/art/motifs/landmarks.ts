import { mix, shade, tint } from '../paints';
import { bright, type Motif, rightOf } from '../pen';
import { repeat, times } from '../shapes';
import { bush } from './trees';

export const lighthouse: Motif = ({ solid, box, fill, line, glow }, colour = 'white') => {
  const trim = colour === 'white' ? 'basalt' : shade(colour, 0.36);
  glow(0, -252, 90, 'cream', 0.7);
  solid('M-58 0V-24H-46L-30-210H30L46-24H58V0Z', colour, 'M12-210L20 0H60V-210Z');
  box(-23, -274, 46, 52, bright('yellow'));
  line('M-42-218v-22H42v22M-22-272v50M22-272v50M0-240v18M0-304v-18', trim, 4);
  box(-48, -222, 96, 14, trim, 4);
  fill('M-34-272Q-26-304 0-306T34-272ZM-13-150v-16a7 7 0 0 1 14 0v16ZM-14-84v-18a8 8 0 0 1 16 0v18Z', trim);
};

export const horseLighthouse: Motif = ({ solid, fill, box, dot, glow }, colour = 'red') => {
  fill('M-84 0V-130H-50L-58 0ZM44 0L36-130H76V0Z', shade(colour, 0.32));
  solid(
    'M-124 0V-176L-100-206H10L52-350 60-388 80-358H96L166-292 150-262 106-282 112-170V0H78L62-112H-70L-90 0Z',
    colour,
    'M80-358L106-282 78-190V0H170V-360ZM-130-136H78V-110H-130Z',
  );
  fill('M-122-182L-152-160V-76L-124-110ZM10-206L52-350 32-342-12-206Z', shade(colour, 0.18));
  dot(104, -322, 7, 'ink');
  glow(82, -372, 60, 'cream');
  box(-156, -4, 300, 22, 'concrete', 3);
};

/** Centred on its hub. */
export const rotor: Motif = ({ fill, dot, stamp }, colour = 'white') => {
  const vane = stamp(() => fill('M-4 0L-14-44-2-190H2L6 0Z', colour));
  times(3, (n) => vane(0, 0, 1, n * 120));
  dot(0, 0, 11, shade(colour, 0.12));
};

/** Its hub is 360 up. */
export const turbineTower: Motif = ({ solid }, colour = 'white') => solid('M-13 0L-6-360H6L13 0Z', colour, rightOf(2));

export const turbine: Motif = (pen, colour) => {
  turbineTower(pen, colour);
  pen.at(0, -360, 1, () => rotor(pen, colour), pen.random(-40, 40));
};

export const sailBridge: Motif = ({ fill, line, clip, glow, fade }) => {
  glow(20, -280, 330, 'aqua', 0.4);
  line(
    repeat(6, (n) => `M-10 ${-440 + n * 30}L${-440 + n * 64} ${-72 - n * 4}`),
    bright('white'),
    2,
    0.7,
  );
  const sail = 'M-20-490C130-400 190-250 150-110H-10Z';
  fill(sail, fade(bright('white'), bright('aqua'), bright('periwinkle')), 0.88);
  clip(sail, () =>
    line(
      repeat(10, (n) => `M-20 ${-440 + n * 34}q100-20 200 0`) + 'M-20-490Q70-320 46-110M-20-490Q140-320 100-110',
      bright('white'),
      4,
    ),
  );
  line('M-20-500Q-34-250-10 0M-20-490C130-400 210-220 120 0', bright('white'), 13);
  line('M-400-64V0M380-64V0', 'silver', 18);
  line('M-660-40Q0-140 660-40', 'silver', 18);
  line('M-660-54Q0-154 660-54', bright('gold'), 4);
};

/** The sail bridge with its own water and banks, to stand alone. */
export const harbourBridge: Motif = (pen) => {
  pen.oval(0, 0, 640, 90, pen.fade(...pen.light.sea.map(bright)));
  sailBridge(pen);
  pen.both(() => pen.at(-640, 40, 1.7, () => bush(pen, 'forest')));
};

/** The high red arch of Seonimgyo. */
export const archBridge: Motif = ({ line, dots }) => {
  const deckY = (x: number) => -190 + (x / 420) ** 2 * 60;
  line(
    repeat(15, (n) => `M${(n - 7) * 48} ${deckY((n - 7) * 48)}V${-170 + (((n - 7) * 48) / 360) ** 2 * 170}`),
    'wine',
    7,
  );
  line('M-360 0Q0-340 360 0', 'red', 18);
  line('M-420-136Q0-256 420-136', 'red', 32);
  line('M-420-162Q0-282 420-162', 'white', 6);
  line(
    repeat(7, (n) => `M${(n - 3) * 96 - 30} ${deckY((n - 3) * 96) - 2}q16-16 30-4t30-6`),
    'white',
    7,
  );
  dots(
    times(15, (n) => [(n - 7) * 58, deckY((n - 7) * 58) - 38]),
    6,
    'white',
  );
};

export const hangar: Motif = ({ fill, solid, line, random }) => {
  fill('M-380 0C-280-60-220-226 0-232S330-80 440 0Z', 'moss');
  line(
    repeat(46, (n) => {
      const x = n * 12 - 260;
      return `M${x} ${-226 + ((x - 14) / 270) ** 2 * 116}l${random(2, 14)} ${-random(14, 36)}`;
    }),
    'straw',
    5,
  );
  solid(
    'M-330 0C-250-70-190-196 0-196S250-70 330 0Z',
    mix('concrete', 'wood', 0.25),
    'M110-200Q220-110 250 0H340V-200Z',
  );
  line(
    repeat(9, (n) => `M${n * 36 - 150} ${-178 + Math.abs(n - 4) ** 2 * 2.4}v${random(10, 30)}`),
    'stone',
    7,
    0.6,
  );
  fill('M-226 0V-52Q-150-84-74-88L-52-134H52L74-88Q150-84 226-52V0Z', 'ink');
  line(
    'M-170-34L0-46 170-34 0-28ZM-26-52a26 26 0 1 0 52 0a26 26 0 1 0-52 0M0-52V-108M0-52l44 30M0-52l-44 30M-62-30V0M62-30V0',
    'stone',
    3.5,
  );
};

export const chair: Motif = ({ line, soft, oval }, colour = 'wood') => {
  oval(14, -2, 90, 10, 'ink', 0.16);
  line('M-26-14V-250M66-14V-250', shade(colour, 0.2), 14);
  line('M-26-232H66M-26-194H66M-26-156H66', colour, 19);
  line('M-62 0V-96M36 0V-96M-62-44H36L66-56', colour, 14);
  soft('M-66-98L-28-120H68L38-98Z', tint(colour, 0.28), 7);
};

export const giantChair: Motif = (pen, colour = 'wood') => {
  const { fill, stamp, line } = pen;
  fill('M-90-20V-540h36V-20ZM150-20V-540h36V-20Z', shade(colour, 0.25));
  fill('M-100-548H196v34H-100ZM-90-416H186v20H-90ZM-90-304H186v20H-90Z', colour);
  line('M-150-190L96-30M96-190L-150-30', shade(colour, 0.12), 12);
  fill('M-180 0V-220h42V0ZM84 0V-220h42V0ZM-188-232H134v44H-188Z', colour);
  fill('M-188-232L-96-270H192L134-232Z', tint(colour, 0.36));
  fill('M134-232L192-270v40L134-188Z', shade(colour, 0.36));
  (['red', 'yellow', 'white'] as const).forEach((paint, n) => {
    const small = stamp(() => chair(pen, paint));
    small(-16 + n * 64, -416, 0.34);
    small(-16 + ((n + 1) % 3) * 64, -304, 0.32);
  });
};

export const rainbowBlocks: Motif = ({ fill }) =>
  (['red', 'orange', 'yellow', 'grass', 'lagoon', 'blue', 'violet'] as const).forEach((colour, n) => {
    const x = n * 124 - 424;
    fill(`M${x} 0v-84h88V0Z`, colour);
    fill(`M${x} -84l18-16h88l-18 16Z`, tint(colour, 0.4));
    fill(`M${x + 88} 0v-84l18-16v84Z`, shade(colour));
  });

export const memorialTower: Motif = ({ solid, both, fill }, colour = 'white') => {
  fill('M-30 0L-16-470 0-520 16-470 30 0Z', shade(colour, 0.3));
  both(() => solid('M-150 0C-80-60-58-200-52-440L-22-476V0Z', colour, 'M-38-480L-48 0H0V-480Z'));
  fill('M-190 0v-24H190V0Z', 'stone');
};

/** Coloured shapes balanced on a steel stem. */
export const sculpture: Motif = ({ line, fill, dot, oval, solid }) => {
  oval(20, 0, 170, 14, 'ink', 0.18);
  solid('M-130 0Q-40-120 0-310Q40-120 130 0H76Q0-150-76 0Z', 'red', rightOf(4));
  line('M-220-270Q0-330 190-400M-220-270v50M190-400v60M110-300Q190-364 280-310', 'ink', 6);
  dot(-220, -176, 62, 'yellow');
  fill('M110-304L160-210H60Z', 'blue');
  fill('M226-310a54 54 0 0 0 108 0Z', 'white');
  dot(-50, -366, 46, 'ink');
};

export const giantPencil: Motif = ({ fill }, colour = 'gold') => {
  fill('M0 0L-30-84H30Z', 'cream');
  fill('M0 0L-11-30H11Z', 'ink');
  fill('M-30-84V-430H30V-84Z', colour);
  fill('M10-84V-430H30V-84Z', shade(colour));
  fill('M-30-84V-430H-12V-84Z', tint(colour, 0.35));
  fill('M-30-430v-24H30v24Z', 'silver');
  fill('M-30-454q0-40 30-40t30 40Z', 'coral');
};
