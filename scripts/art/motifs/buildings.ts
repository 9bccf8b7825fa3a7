import { mix, shade, tint } from '../paints';
import { bright, type Motif, rightOf } from '../pen';
import { ellipse, repeat, times } from '../shapes';
import { masonry } from './masonry';

const windows = (x: number, y: number, columns: number, rows: number, step: number) =>
  repeat(
    columns * rows,
    (n) =>
      `M${x + (n % columns) * step} ${y + Math.floor(n / columns) * step * 1.25}h${step * 0.62}v${step * 0.7}h${-step * 0.62}Z`,
  );

export const glasshouse: Motif = ({ fill, line, clip, solid, both, fade }) => {
  const tower = 'M-62-200L-40-260V-340H-56V-400Q-50-456 0-458T56-400V-340H40V-260L62-200Z';
  solid(tower, 'lagoon', rightOf(18));
  clip(tower, () => line(repeat(10, (n) => `M-70 ${-430 + n * 24}h140`) + 'M-20-460V-200M20-460V-200', 'white', 4));
  line('M0-458v-40', 'white', 5);
  both(() => {
    const wing = 'M1-224H-70L-250-150-410-70V0H1Z';
    fill(wing, fade('sky', 'lagoon'));
    clip(wing, () =>
      line(repeat(9, (n) => `M${-n * 9} -226L${-n * 68} 0`) + 'M0-180H-400M0-136H-400M0-90H-420', 'white', 3),
    );
    fill('M-400 0L-300-130-190 0ZM-220 0L-150-140-60 0Z', 'teal');
    line('M-400 0L-300-130-204-18M-220 0L-150-140-60 0M-300-130V0M-150-140V0M0-224H-70L-250-150-410-70', 'white', 8);
  });
  fill('M-104 0L0-160 104 0Z', shade('teal'));
  line('M-104 0L0-160 104 0M0-160V-60M-62-60H62', 'white', 9);
};

export const observatory: Motif = ({ solid, fill, line, box }) => {
  solid('M-160-130a160 160 0 0 1 320 0Z', 'white', 'M30-300Q120-230 104-130H170V-300Z');
  fill('M-70-274Q-36-292-6-290Q-44-220-40-130H-108Q-112-220-70-274Z', 'navy');
  fill('M-76-168L-196-270-166-304-54-194Z', 'gold');
  fill('M-188-254L-216-278-176-324-148-298Z', 'coral');
  line('M-210-280l32-37', 'sky', 6);
  solid('M-176-136H176V-84H290V0H-290V-84H-176Z', 'concrete', rightOf(110));
  box(-186, -142, 372, 14, 'slate', 5);
  fill(windows(-256, -60, 11, 1, 48), bright('gold'));
};

/** A low concrete hall with an open frame, made to stand beside a pool. */
export const framedHall: Motif = ({ fill, solid, line, fade }) => {
  solid('M-120 0V-270H250V0Z', 'silver', rightOf(170));
  fill('M-330 0V-150H330V0Z', fade('teal', 'navy'));
  fill('M-150 0V-150H70V0Z', bright('gold'), 0.9);
  line(
    repeat(15, (n) => `M${n * 44 - 308} -148V-2`),
    'ink',
    2.5,
    0.6,
  );
  fill(`M-440-214H440v42H-440Z${repeat(7, (n) => `M${n * 142.5 - 440} -174h25V0h-25Z`)}`, 'white');
  fill(
    repeat(7, (n) => `M${n * 142.5 - 415} -172h9V0h-9Z`),
    'concrete',
  );
};

/** Bare concrete planes behind a traditional tile-capped wall. */
export const concreteCourt: Motif = ({ fill, dots, line, box }) => {
  fill('M-380 0V-300L40-390V0Z', tint('concrete', 0.42));
  fill('M40-390L380-290V0H40Z', 'stone');
  fill('M-380-130L40-390V0H-380Z', 'navy', 0.13);
  dots(
    times(32, (n) => [-350 + (n % 8) * 52, -280 - (n % 8) * 10 + Math.floor(n / 8) * 58]),
    3,
    'slate',
  );
  fill('M-250-210L40-256 300-204V-150L40-186-250-156Z', 'navy');
  fill('M-130-229L40-256V-186L-130-168Z', bright('gold'));
  box(-460, -96, 700, 96, 'peach');
  line(
    repeat(42, (n) => `M${-446 + (n % 14) * 48 + (Math.floor(n / 14) % 2) * 16} ${-70 + Math.floor(n / 14) * 26}h28`),
    'clay',
    12,
  );
  box(-472, -122, 724, 26, 'basalt', 8);
  dots(
    times(30, (n) => [-458 + n * 24, -96]),
    8,
    'slate',
  );
};

/** The April 3 memorial hall, shaped like a vessel. */
export const vesselHall: Motif = ({ solid, clip, line, box }) => {
  box(-250, -50, 500, 50, 'slate');
  const vessel = 'M-290-230Q0-262 290-230Q270-110 200-44H-200Q-270-110-290-230Z';
  solid(vessel, mix('concrete', 'wood', 0.16), 'M150-260Q150-130 100-40H300V-260Z');
  clip(vessel, () =>
    line(
      repeat(6, (n) => `M-300 ${-204 + n * 28}q300-26 600 0`),
      'stone',
      2,
      0.7,
    ),
  );
  box(-130, -34, 260, 34, 'sky');
};

/** Two old inns joined into one, with their bathhouse chimney. */
export const twinInns: Motif = ({ solid, fill, line, box }) => {
  solid('M150-200L160-500H200L210-200Z', 'clay', rightOf(186));
  line('M162-470h36M160-436h40', 'white', 11);
  solid('M-270 0V-340H-20V0Z', 'white', rightOf(-50));
  solid('M30 0V-290H270V0Z', 'slate', rightOf(240));
  box(-22, -270, 54, 270, 'lagoon');
  fill(windows(-246, -310, 4, 3, 50), 'navy');
  fill(
    windows(-196, -248, 2, 1, 50) + windows(52, -262, 4, 3, 47) + 'M-246-104H-66V-10H-246ZM52-76H222V-10H52Z',
    bright('gold'),
  );
  fill('M-228-86h60v46h-60ZM-148-86h60v46h-60ZM76-62h50v34H76ZM148-62h50v34h-50Z', 'ink');
  line('M-274-342H-16M26-292H274', 'basalt', 10);
};

/** A white church whose belfry is shaped like a lighthouse. */
export const church: Motif = ({ solid, fill, line, dot }) => {
  solid('M-170 0V-130L0-210 170-130V0Z', 'white', rightOf(56));
  line('M-184-126L0-214 184-126', 'clay', 15);
  solid('M-52 0V-270H-36V-350H36V-270H52V0Z', 'white', rightOf(26));
  fill('M-46-348Q-40-398 0-400T46-348ZM-62-280H62v14H-62Z', 'clay');
  line('M0-400v-52m-17 18h34', 'gold', 7);
  fill(
    'M-26 0V-64a26 26 0 0 1 52 0V0ZM-126-40v-50a16 16 0 0 1 32 0v50ZM94-40v-50a16 16 0 0 1 32 0v50ZM-14-292v-28a14 14 0 0 1 28 0v28Z',
    'navy',
  );
  dot(0, -176, 24, 'blue');
  dot(0, -176, 10, 'gold');
};

/** Marado's chapel, roofed like an abalone shell. */
export const shellChapel: Motif = ({ solid, fill, line, dots }) => {
  solid('M-140 0Q-150-60-120-90H130Q156-50 146 0Z', 'cream', rightOf(80));
  solid(
    'M-176-56C-150-130-70-130-30-170Q0-250 50-200C80-150 170-130 180-60Q90-96 10-70T-176-56Z',
    mix('clay', 'ochre', 0.4),
    'M30-230Q50-120 120-60H190V-230Z',
  );
  dots(
    [
      [-96, -98],
      [-56, -114],
      [-18, -132],
      [14, -160],
    ],
    10,
    'sky',
  );
  line('M22-216v-56m-16 20h32', 'white', 7);
  fill('M-70 0v-30a20 20 0 0 1 40 0V0Z' + ellipse(40, -36, 13), 'bark');
};

export const stoneShed: Motif = (pen, colour = 'coral') => {
  masonry(pen, 'M-150 0V-120L-70-180 10-120H170V0Z', 3);
  pen.fill('M-70-190H110L190-112H14Z', colour);
  pen.line('M-164-112L-70-186', tint(colour), 10);
  pen.glow(-70, -60, 130, 'gold', 0.6);
  pen.fill('M-98 0V-92h56V0ZM60-84h60v44H60Z', bright('gold'));
};

export const tent: Motif = ({ fill, line, glow }, colour = 'orange') => {
  glow(-30, -40, 280, 'gold', 0.5);
  fill('M-40-220L150-196 270-10 120 0Z', shade(colour, 0.18));
  fill('M-200 0L-40-220 120 0Z', colour);
  fill('M-110 0Q-56-80-40-180Q-24-80 30 0Z', bright(tint('yellow', 0.5)));
  line('M-40-220L-270 4M150-196L330-6M-40-220v-18', 'cream', 3);
};
