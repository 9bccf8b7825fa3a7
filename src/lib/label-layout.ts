import type { LocatedPoi } from './nearby';
import { turnBetween } from './pose';

// Labels use a cylindrical projection: x is proportional to the bearing. A heading change only translates the whole
// layout, so labels never start to overlap, and the layout is recomputed only when the position changes.

export type Size = { width: number; height: number };
type Label = LocatedPoi & Size;
/** `bottom` is the offset of the label's lower edge above the horizon line, in points. */
type PositionedLabel = Label & { bottom: number };
/** Counts the labels around one bearing that exceed the available height. */
type Overflow = { bearing: number; count: number };
type Constraints = { pointsPerDegree: number; maxHeight: number; overflowWidth: number };

/** Typical for a phone's main camera, along the longer side of the image. expo-camera does not report it. */
const FIELD_OF_VIEW_DEG = 64;
const GAP = 6;
const MIN_BOTTOM = 20;

export const getPointsPerDegree = ({ width, height }: Size) => Math.max(width, height) / FIELD_OF_VIEW_DEG;

/** Gives each label the lowest free offset above its bearing. Earlier `labels` have priority. */
export function layOutLabels(labels: Label[], { pointsPerDegree, maxHeight, overflowWidth }: Constraints) {
  const getSeparation = (a: number, b: number) => Math.abs(turnBetween(a, b)) * pointsPerDegree;
  const positioned: PositionedLabel[] = [];
  const overflows: Overflow[] = [];

  for (const label of labels) {
    const column = positioned
      .filter((other) => getSeparation(label.bearing, other.bearing) < (label.width + other.width) / 2 + GAP)
      .sort((a, b) => a.bottom - b.bottom);
    let bottom = MIN_BOTTOM;
    for (const other of column) {
      if (bottom + label.height + GAP > other.bottom) bottom = Math.max(bottom, other.bottom + other.height + GAP);
    }
    if (column.length === 0 || bottom + label.height <= maxHeight) {
      positioned.push({ ...label, bottom });
      continue;
    }
    const overflow = overflows.find(({ bearing }) => getSeparation(label.bearing, bearing) < overflowWidth + GAP);
    if (overflow) overflow.count++;
    else overflows.push({ bearing: label.bearing, count: 1 });
  }
  const contentHeight = Math.max(0, ...positioned.map(({ bottom, height }) => bottom + height));
  return { positioned, overflows, contentHeight };
}

/** Returns the first of `targets` that is outside the view and is reached sooner by turning to `side`. */
export function findOffscreenTarget(
  side: 'left' | 'right',
  targets: LocatedPoi[],
  heading: number,
  halfViewDeg: number,
) {
  const sign = side === 'left' ? -1 : 1;
  return targets.find(({ bearing }) => turnBetween(heading, bearing) * sign > halfViewDeg);
}
