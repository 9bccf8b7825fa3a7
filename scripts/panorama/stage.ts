import { LIGHTS } from '../art/lights';
import { MOTIFS } from '../art/motifs';
import { createSheet, type Pen, type Stamp } from '../art/pen';
import { PROPS } from '../art/props';
import { seededRandom } from '../art/random';
import type { Around } from '../art/scene';
import { times } from '../art/shapes';
import type { Bilingual } from '../formats/common';
import type { Mover } from './movers';
import { CIRCUMFERENCE, getStripX } from './sphere';
import type { View } from './view';

/** The band that is drawn round the viewer. x = 0 is north and y = 0 is eye level. */
export const STRIP = { left: -CIRCUMFERENCE / 2, top: -640, width: CIRCUMFERENCE, height: 1100 };
/** No motif reaches further than this from where it stands. */
const WIDEST_REACH = 330;

/** Places a stamp at a bearing, and again beyond the strip's far end if it may cross the seam. */
export function place(stamp: Stamp, bearing: number, y: number, scale?: Parameters<Stamp>[2]) {
  const x = getStripX(bearing);
  stamp(x, y, scale);
  if (Math.abs(x) > CIRCUMFERENCE / 2 - WIDEST_REACH) stamp(x - Math.sign(x) * CIRCUMFERENCE, y, scale);
}

/** Paints all the way round, between two heights. */
export const band = (pen: Pen, top: number, bottom: number, paint: Parameters<Pen['fill']>[1]) =>
  pen.box(STRIP.left, top, STRIP.width, bottom - top, paint);

export function createStage(view: View) {
  const light = LIGHTS[view.light];
  const random = seededRandom(JSON.stringify(view.around));
  const drawn = new Set<Bilingual>();

  function toProp(entry: Around['landmark']) {
    const [motif, colour] = typeof entry === 'string' ? [entry] : entry;
    const draw = (pen: Pen) => {
      drawn.add(PROPS[motif].name);
      MOTIFS[motif](pen, colour);
    };
    return { ...PROPS[motif], motif, colour, draw };
  }

  return {
    light,
    random,
    colour: view.around.colour,
    horizon: view.horizon,
    signposts: view.signposts,
    landmark: toProp(view.around.landmark),
    props: view.around.motifs.map(toProp),
    /** The names of the props that found a place. */
    drawn,
    backdrop: createSheet(light),
    scenery: createSheet(light),
    overhead: createSheet(light),
    movers: [] as Mover[],
    /** Bearings spread loosely all the way round. */
    ring: (count: number) => times(count, (n) => ((n + random(0.2, 0.8)) * 360) / count),
  };
}

export type Stage = ReturnType<typeof createStage>;
export type Prop = Stage['landmark'];

export interface Setting {
  /** How many flat walls the strip folds into. Without any it is round. */
  walls?: number;
  dress(stage: Stage): void;
}

export const stampOf = (pen: Pen, draw: (pen: Pen) => void) => pen.stamp(() => draw(pen));

/** Hands out the items in turn, one to each bearing. */
export function deal<T>(
  bearings: number[],
  items: readonly T[],
  put: (item: T, bearing: number, index: number) => void,
) {
  bearings.forEach((bearing, index) => {
    const item = items[index % items.length];
    if (item) put(item, bearing, index);
  });
}
