import type { Facility } from './catalogue';
import { nearestFirst } from './geo';

/** Maximum distance between two records of one facility. An approximate record carries its site's position. */
const MATCH_RADIUS_M = { exact: 45, approximate: 100, conflicting: 10 };
/** Exceeds every match radius at Jeju's latitude, along both axes. */
const CELL_SIZE_DEG = 0.0012;

/** The most cautious access value always wins. An exact position, opening hours and a site survey break ties. */
function getPriority({ accessible, approximate, schedule, siteId }: Facility): number {
  const caution = accessible === false ? 2 : accessible === undefined ? 1 : 0;
  return caution * 8 + (approximate ? 0 : 4) + (schedule ? 2 : 0) + (siteId ? 1 : 0);
}

function isWithinMatchRadius(a: Facility, b: Facility, distanceM: number): boolean {
  const approximate = a.approximate || b.approximate;
  if (a.accessible !== b.accessible) return !approximate && distanceM <= MATCH_RADIUS_M.conflicting;
  return distanceM <= (approximate ? MATCH_RADIUS_M.approximate : MATCH_RADIUS_M.exact);
}

function findMatch(facility: Facility, candidates: Facility[]): Facility | undefined {
  // Two records of one list (one site's, or the public one) are always separate facilities.
  const comparable = candidates.filter(
    ({ kind, siteId, lng }) =>
      Math.abs(lng - facility.lng) < CELL_SIZE_DEG && kind === facility.kind && siteId !== facility.siteId,
  );
  return nearestFirst(facility, comparable).find(({ place, metres }) => isWithinMatchRadius(facility, place, metres))
    ?.place;
}

/**
 * A site's facility may also be in the public list or in a neighbouring site's. Keeps one record of each, unmodified:
 * a match is only probable, so merging fields could attribute one facility's hours to another.
 */
export function deduplicateFacilities(facilities: Facility[]) {
  const duplicatesById = new Map<string, Facility[]>();
  const candidatesByRow = new Map<number, Facility[]>();

  for (const facility of [...facilities].sort((a, b) => getPriority(b) - getPriority(a))) {
    const row = Math.floor(facility.lat / CELL_SIZE_DEG);
    const match = findMatch(facility, candidatesByRow.get(row) ?? []);
    if (match) {
      duplicatesById.get(match.id)?.push(facility);
      continue;
    }
    duplicatesById.set(facility.id, []);
    for (const adjacentRow of [row - 1, row, row + 1]) {
      const candidates = candidatesByRow.get(adjacentRow) ?? [];
      candidates.push(facility);
      candidatesByRow.set(adjacentRow, candidates);
    }
  }
  return { uniqueFacilities: facilities.filter(({ id }) => duplicatesById.has(id)), duplicatesById };
}
