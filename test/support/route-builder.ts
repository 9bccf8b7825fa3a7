import { moveBy } from '@/lib/geo';
import { courseOf, placeAt } from '@/lib/route/course';

export const ORIGIN = { lat: 33.4, lng: 126.5 };

/** Builds an invented route from `ORIGIN`. A leg takes any segment field; `bearingDeg` defaults to north. */
export function buildRoute(legs, obstacles = []) {
  let position = ORIGIN;
  const segments = legs.map(({ lengthM = 100, bearingDeg = 0, ...reading }) => {
    const from = position;
    position = moveBy(from, lengthM, bearingDeg);
    const ends = { fromLat: from.lat, fromLng: from.lng, toLat: position.lat, toLng: position.lng };
    return { ...ends, lengthM, slopePct: null, ...reading };
  });
  const route = { id: 'cape-path', start: 'Car park', end: 'Lookout', segments };
  return { ...route, obstacles: obstacles.map((obstacle) => ({ ...getPosition(route, obstacle.atM), ...obstacle })) };
}

export const getPosition = (route, atM) => placeAt(courseOf(route).pieces, atM);
