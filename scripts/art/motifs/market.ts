import { type PaintName, mix, shade, tint } from '../paints';
import { bright, type Motif, rightOf } from '../pen';
import { repeat, times } from '../shapes';
import { vendor } from './people';
import { crate, heap } from './produce';

const CLOTHS: PaintName[] = ['red', 'gold', 'lagoon', 'coral', 'blue'];
const GOODS: PaintName[] = ['orange', 'lime', 'red', 'orange', 'yellow', 'violet'];
const nth = (paints: PaintName[], index: number) => paints[index % paints.length] ?? 'orange';

/** Hangs from y = 0 and is 480 wide. */
export const awning: Motif = ({ fill }, colour = 'red') => {
  for (const [first, paint] of [
    [-240, colour],
    [-180, 'white'],
  ] as const) {
    fill(
      repeat(4, (n) => `M${first + n * 120} 0h60v70h-60Z`),
      paint,
    );
    fill(
      repeat(4, (n) => `M${first + n * 120} 69h60v10a30 24 0 0 1-60 0Z`),
      shade(paint, 0.12),
    );
  }
};

export const stall: Motif = (pen, colour = 'red') => {
  const { at, box, line, random } = pen;
  const first = Math.floor(random(0, GOODS.length));
  line('M-206 0V-330M206 0V-330', 'bark', 11);
  at(random(-50, 50), -106, 0.72, () => vendor(pen, nth(CLOTHS, first)));
  times(3, (n) =>
    at(n * 136 - 136, -84, 0.6, () => at(0, 0, [1, n === 1 ? 0.7 : 1], () => crate(pen, nth(GOODS, first + n)))),
  );
  box(-216, -88, 432, 88, shade(colour, 0.3), 4);
  box(-224, -92, 448, 16, 'cream', 5);
  at(0, -400, 1, () => awning(pen, colour));
};

/** Hangs on a long flex, with its bulb at (0, 0). */
export const lamp: Motif = ({ line, fill, dot, glow }, colour = 'red') => {
  glow(0, 10, 150, 'gold', 0.7);
  line('M0-40V-900', 'ink', 3);
  dot(0, 2, 17, bright('white'));
  fill('M-54 0Q-46-44 0-46T54 0Z', colour);
};

export const bunting: Motif = ({ line, fill }) => {
  const sag = (x: number) => 70 - (x / 620) ** 2 * 70;
  line('M-620 0Q0 140 620 0', 'cream', 3);
  CLOTHS.forEach((cloth, first) =>
    fill(
      repeat(4, (n) => {
        const x = (n * 5 + first) * 62 - 614;
        return `M${x} ${sag(x)}L${x + 48} ${sag(x + 48)} ${x + 24} ${sag(x + 24) + 54}Z`;
      }),
      cloth,
    ),
  );
};

/** A covered market street that runs to a vanishing point at (0, 0). It fills a whole picture. */
export const arcade: Motif = (pen, colour = 'teal') => {
  const { at, box, both, fill, line, glow, fade, stamp } = pen;
  box(-700, -600, 1400, 620, fade(tint(colour, 0.35), 'cream'));
  box(-700, 0, 1400, 500, fade('cream', mix('stone', 'wood', 0.4)));
  line(
    repeat(7, (n) => `M0 0L${(n - 3) * 260} -620`),
    'white',
    4,
    0.6,
  );
  both(() => fill('M0 0L-700-420V380Z', shade(colour, 0.4)));
  glow(0, 0, 260, 'cream', 1);
  const heaps = GOODS.slice(0, 3).map((goods) => stamp(() => heap(pen, goods)));
  times(6, (bay) =>
    at(0, 0, 0.2 * 1.42 ** bay, () => {
      line('M-480 250V-290C-400-560 400-560 480-290V250', colour, 14);
      both(() => {
        fill('M-490-190L-360-136-270-60-370-76Z', nth(CLOTHS, bay));
        fill('M-370-76L-270-60v26L-370-42Z', 'white');
        fill('M-490 270V160H-340L-270 120V200L-340 270Z', shade(nth(CLOTHS, bay + 2), 0.25));
        heaps[(bay + 1) % 3]?.(-380, 156, 0.95);
        glow(-350, 0, 70, 'gold', 0.9);
        pen.dot(-350, 0, 12, bright('white'));
      });
    }),
  );
};

/** Garot, work clothes dyed with green persimmon, on a line at y = 0. */
export const dyedClothes: Motif = ({ line, solid, at }) => {
  line('M-420-10Q0 30 420-10', 'cream', 4);
  (['clay', 'ochre', 'coral', 'wood'] as const).forEach((dye, n) =>
    at(
      n * 200 - 300,
      n % 3 ? 8 : 0,
      1,
      () => {
        solid(
          n === 2
            ? 'M-54 0H54L72 230H16L0 80-16 230H-72Z'
            : 'M-24 0Q0 22 24 0L62 8 98 84 66 100 54 70V180H-54V70L-66 100-98 84-62 8Z',
          dye,
          rightOf(28),
        );
        line(n === 2 ? 'M-52 18H52' : 'M0 16V176M-38 120h22M-8 50H8M-8 84H8', shade(dye, 0.36), 4);
        line('M-40-8v20M40-8v20', 'cream', 7);
      },
      n * 2 - 4,
    ),
  );
};
