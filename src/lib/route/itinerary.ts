import type { Facility } from '../catalogue';
import { boundsAround, distanceM, type LatLng } from '../geo';
import { inWalkingOrder, type Course, type Obstacle, type Span, type Stretch } from './course';
import { nearestOn } from './plane';

const OWN_REACH_M = 150;
const PUBLIC_REACH_M = 60;
const SAME_FACILITY_M = 50;

/** A facility beside the path, `offM` away from it. */
export type Stop = Span & { type: 'stop'; id: string; facility: Facility; offM: number };
export type Entry = Stretch | Obstacle | Stop;

export const getEntryPosition = (entry: Obstacle | Stop): LatLng => (entry.type === 'stop' ? entry.facility : entry);

function findStops({ path, pieces }: Course, facilities: readonly Facility[], reachM: number): Stop[] {
  const { west, south, east, north } = boundsAround(path, reachM);
  return facilities
    .filter(({ lat, lng, approximate }) => !approximate && lat > south && lat < north && lng > west && lng < east)
    .flatMap((facility) => {
      // On a path that passes twice, the first pass stands unless the second is clearly nearer.
      const { atM, offM } = pieces
        .map((piece) => nearestOn(piece, facility))
        .reduce((best, next) => (next.offM < best.offM - 1 ? next : best));
      return offM <= reachM ? { type: 'stop', id: facility.id, fromM: atM, toM: atM, facility, offM } : [];
    });
}

/** Everything that a traveller meets, in order: stretches, obstacles, and the site's and public facilities nearby. */
export function itineraryOf(course: Course, own: readonly Facility[], all: readonly Facility[]): Entry[] {
  const ownStops = findStops(course, own, OWN_REACH_M);
  const isListed = ({ facility: other }: Stop) =>
    ownStops.some(({ facility }) => facility.kind === other.kind && distanceM(facility, other) < SAME_FACILITY_M);
  const publicOnes = all.filter(({ siteId }) => siteId === null);
  const publicStops = findStops(course, publicOnes, PUBLIC_REACH_M).filter((stop) => !isListed(stop));
  return inWalkingOrder([...ownStops, ...publicStops, ...course.obstacles, ...course.stretches]);
}
