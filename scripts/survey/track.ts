import simplifyLine from 'simplify-js';
import { distanceM, type LatLng } from '../../src/lib/geo';
import { offsetFrom } from '../../src/lib/route/plane';

/** A smaller deviation from a straight line is GPS noise. */
const BEND_TOLERANCE_M = 3;
/** The track passes a waypoint when it comes this close. */
const PASS_RADIUS_M = 20;
/** A section of track that is longer than this multiple of the straight leg includes a side trip. */
const MAX_DETOUR_RATIO = 2.5;

export const measurePath = (path: LatLng[]) =>
  path.reduce((totalM, position, index) => totalM + distanceM(path[index - 1] ?? position, position), 0);

/** Keeps the two ends of `path` and its bends. */
export function simplifyPath(path: LatLng[]): LatLng[] {
  const projected = path.map((position) => offsetFrom(path[0] ?? position, position));
  const kept = new Set(simplifyLine(projected, BEND_TOLERANCE_M, true));
  return projected.flatMap((offset, index) => (kept.has(offset) && path[index]) || []);
}

/** The index of the closest fix in each pass of `track` by `position`. */
function findPassIndexes(track: LatLng[], position: LatLng): number[] {
  const distances = track.map((fix) => distanceM(fix, position));
  return distances.flatMap((distance, index) => {
    const isLocalMinimum =
      distance < (distances[index - 1] ?? Infinity) && distance <= (distances[index + 1] ?? Infinity);
    return isLocalMinimum && distance <= PASS_RADIUS_M ? index : [];
  });
}

/** The bends of the most direct section of `track` that joins two waypoints, or undefined when none joins them. */
export function findBends(track: LatLng[], from: LatLng, to: LatLng): LatLng[] | undefined {
  if (distanceM(from, to) <= PASS_RADIUS_M) return [];
  const endIndexes = findPassIndexes(track, to);
  const [section] = findPassIndexes(track, from)
    .flatMap((start) => endIndexes.map((end) => ({ start, end })))
    .sort((a, b) => Math.abs(a.end - a.start) - Math.abs(b.end - b.start));
  if (!section) return undefined;

  const { start, end } = section;
  const fixes = start <= end ? track.slice(start + 1, end) : track.slice(end + 1, start).reverse();
  const path = simplifyPath([from, ...fixes, to]);
  return measurePath(path) <= distanceM(from, to) * MAX_DETOUR_RATIO ? path.slice(1, -1) : undefined;
}
