import { butterfly } from '../art/motifs/animals';
import { rotor } from '../art/motifs/landmarks';
import type { Colour } from '../art/paints';
import { bright, type Pen } from '../art/pen';
import { blade, ellipse, times } from '../art/shapes';

export const LOOP = { frames: 96, perSecond: 24 };

/** A small moving picture, centred on (0, 0). `phase` runs from 0 to 1, where it must look as it did at 0. */
interface Motion {
  width: number;
  height: number;
  prepare(pen: Pen): (phase: number) => void;
}

export interface Mover extends Motion {
  bearing: number;
  y: number;
  behindScenery?: boolean;
}

type Draw = (pen: Pen) => void;

const swing = (phase: number, beats = 1) => Math.sin(phase * beats * 2 * Math.PI);
const fadeInAndOut = (phase: number) => Math.min(1, 2 * Math.sin(phase * Math.PI) ** 2);

/** Circles on the spot, rocking by `rock` degrees. */
export const drifting = (
  draw: Draw,
  scale: number,
  [width, height]: [number, number],
  { across = 0, up = 0, rock = 0 },
): Motion => ({
  width,
  height,
  prepare: (pen) => {
    const stamp = pen.stamp(() => draw(pen));
    return (phase) =>
      pen.at(swing(phase) * across, swing(phase + 0.25) * up, scale, () => stamp(0, 0), swing(phase) * rock);
  },
});

export const soaringBird = (colour: Colour): Motion => ({
  width: 64,
  height: 32,
  prepare:
    ({ at, fill }) =>
    (phase) => {
      const tip = -70 + swing(phase, 3) * 70;
      at(
        swing(phase) * 12,
        swing(phase + 0.25) * 4,
        0.07,
        () => fill(`M-220 ${tip}Q-90-130 0-10Q90-130 220 ${tip}Q90-60 0 44Q-90-60-220 ${tip}Z`, colour),
        swing(phase + 0.25) * 8,
      );
    },
});

export const flutteringButterfly = (colour: Colour): Motion => ({
  width: 64,
  height: 40,
  prepare: (pen) => (phase) =>
    pen.at(
      swing(phase) * 18,
      swing(phase, 2) * 7,
      [0.11 + swing(phase, 6) * 0.04, 0.14],
      () => butterfly(pen, colour),
      swing(phase + 0.25) * 24,
    ),
});

export const fallingLeaf = (colour: Colour): Motion => ({
  width: 40,
  height: 96,
  prepare:
    ({ at, fill }) =>
    (phase) =>
      at(
        swing(phase, 2) * 9,
        phase * 76 - 38,
        0.1,
        () => fill(blade([-60, 0], 90, 120, 60), colour, fadeInAndOut(phase)),
        swing(phase, 2) * -40,
      ),
});

export const fallingWater: Motion = {
  width: 56,
  height: 128,
  prepare:
    ({ at, line }) =>
    (phase) =>
      times(7, (streak) => {
        const age = (phase * 2 + streak * 0.38) % 1;
        at(streak * 8 - 24, age * 90 - 60, 1, () => line('M0 0v28', 'sky', 2.5, fadeInAndOut(age)));
      }),
};

export const rollingWave: Motion = {
  width: 80,
  height: 16,
  prepare:
    ({ at, fill, light }) =>
    (phase) =>
      at(0, phase * 6 - 4, 0.1, () =>
        fill(
          blade([-360, 0], 90, 520, 26) + blade([40, 34], 90, 320, 20),
          bright(light.cloud),
          fadeInAndOut(phase) * 0.85,
        ),
      ),
};

/** Bubbles, or dust in a beam of light. */
export const risingSpecks = (colour: Colour, radius: number): Motion => ({
  width: 40,
  height: 80,
  prepare:
    ({ at, fill }) =>
    (phase) =>
      times(3, (speck) => {
        const age = (phase + speck / 3) % 1;
        at(speck * 10 - 10 + swing(age) * 3, 32 - age * 64, radius / 10, () =>
          fill(ellipse(0, 0, 10), bright(colour), fadeInAndOut(age) * 0.7),
        );
      }),
});

/** A third of a turn brings three blades back to where they began. */
export const turningRotor = (scale: number): Motion => ({
  width: 390 * scale,
  height: 390 * scale,
  prepare: (pen) => (phase) => pen.at(0, 0, scale, () => rotor(pen), phase * 120),
});
