import { boundsAround, type LatLng } from '../geo';
import { oncePer } from '../memo';
import { placeAt, type Course, type Stretch } from './course';
import { offsetFrom } from './plane';

const SAMPLE_COUNT = 200;
const ROUTE_MARGIN_M = 5;

/** In screen points, with `y` pointing down. */
export type Point = { x: number; y: number };
type Size = { width: number; height: number };
/** `x` and `y` are the centre. */
type Box = Point & Size;

/** The direction in which each `text-anchor` moves a label, in order of preference. */
const ANCHOR_DIRECTIONS = {
  bottom: { x: 0, y: -1 },
  top: { x: 0, y: 1 },
  left: { x: 1, y: 0 },
  right: { x: -1, y: 0 },
  'bottom-left': { x: 1, y: -1 },
  'bottom-right': { x: -1, y: -1 },
  'top-left': { x: 1, y: 1 },
  'top-right': { x: -1, y: 1 },
};

/** Evenly spaced positions along the route, including both ends. */
export const samplePositions = oncePer(({ pieces, totalM }: Course) =>
  Array.from({ length: SAMPLE_COUNT }, (_, index) => placeAt(pieces, (totalM * index) / (SAMPLE_COUNT - 1))),
);

export const getMidpoint = ({ pieces, fromM, toM }: Stretch) => placeAt(pieces, (fromM + toM) / 2);

export const getRouteBounds = oncePer(({ path }: Course) => boundsAround(path, ROUTE_MARGIN_M));

/** The scale, in metres per point, at which the route fills `size`. */
export function getFitScale(course: Course, size: Size): number {
  const { west, south, east, north } = getRouteBounds(course);
  const extent = offsetFrom({ lat: south, lng: west }, { lat: north, lng: east });
  return Math.max(extent.x / size.width, extent.y / size.height);
}

/** North up, with the centre of the route at the origin. */
export function createProjection(course: Course, metresPerPoint: number) {
  const { west, south, east, north } = getRouteBounds(course);
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return (position: LatLng): Point => {
    const { x, y } = offsetFrom(centre, position);
    return { x: x / metresPerPoint, y: -y / metresPerPoint };
  };
}

const isOverlapping = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** Of boxes that overlap, keeps the one that comes first. */
export function removeOverlaps<T extends Box>(boxes: T[]): T[] {
  const visible: T[] = [];
  for (const box of boxes) {
    if (!visible.some((other) => isOverlapping(box, other))) visible.push(box);
  }
  return visible;
}

function getLabelCandidates(label: Box, gap: number) {
  return Object.entries(ANCHOR_DIRECTIONS).map(([anchor, direction]) => {
    const axisGap = gap / Math.hypot(direction.x, direction.y);
    return {
      anchor,
      x: label.x + direction.x * (axisGap + label.width / 2),
      y: label.y + direction.y * (axisGap + label.height / 2),
      width: label.width,
      height: label.height,
    };
  });
}

/**
 * Moves each label, in order, to a side of its point where it covers no earlier label and none of `blockers`.
 * A label with no such side is dropped, unless `isRequired`: then it takes the side that covers the fewest blockers.
 * No label extends further than `maxOffsetX` from the origin.
 */
export function positionLabels<T extends Box & { isRequired: boolean }>(
  labels: T[],
  blockers: Box[],
  { gap, maxOffsetX }: { gap: number; maxOffsetX: number },
) {
  const positioned: (T & { anchor: string })[] = [];
  for (const label of labels) {
    const [best] = getLabelCandidates(label, gap)
      .filter((box) => Math.abs(box.x) + box.width / 2 <= maxOffsetX)
      .filter((box) => !positioned.some((other) => isOverlapping(box, other)))
      .map((box) => ({ box, overlapCount: blockers.filter((blocker) => isOverlapping(box, blocker)).length }))
      .sort((a, b) => a.overlapCount - b.overlapCount);
    if (best && (best.overlapCount === 0 || label.isRequired)) positioned.push({ ...label, ...best.box });
  }
  return positioned;
}
