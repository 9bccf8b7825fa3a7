import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';

export type LatLng = { lat: number; lng: number };

export const toCoordinates = ({ lat, lng }: LatLng): [number, number] => [lng, lat];

/** Haversine distance. */
export function distanceM(from: LatLng, to: LatLng): number {
  return distance(toCoordinates(from), toCoordinates(to), { units: 'meters' });
}

/** Degrees clockwise from true north, 0 to 360. */
export function bearingDeg(from: LatLng, to: LatLng): number {
  return (bearing(toCoordinates(from), toCoordinates(to)) + 360) % 360;
}

export function moveBy(from: LatLng, metres: number, towardDeg: number): LatLng {
  const [lng = from.lng, lat = from.lat] = destination(toCoordinates(from), metres, towardDeg, { units: 'meters' })
    .geometry.coordinates;
  return { lat, lng };
}

/** Linear, which is exact enough over a path segment. */
export function pointBetween(from: LatLng, to: LatLng, fraction: number): LatLng {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lng: from.lng + (to.lng - from.lng) * fraction };
}

/** Rounds before choosing the unit, so that 999.6 m never reads "1000 m". */
export function formatDistance(metres: number): string {
  const rounded = Math.round(metres);
  return rounded < 1000 ? `${rounded} m` : `${(Math.round(metres / 100) / 10).toFixed(1)} km`;
}

export function nearestFirst<T extends LatLng>(from: LatLng, places: readonly T[]): { place: T; metres: number }[] {
  return places.map((place) => ({ place, metres: distanceM(from, place) })).sort((a, b) => a.metres - b.metres);
}

export type Bounds = { west: number; south: number; east: number; north: number };

export function boundsAround(places: readonly LatLng[], marginM: number): Bounds {
  const lats = places.map(({ lat }) => lat);
  const lngs = places.map(({ lng }) => lng);
  const southWest = moveBy({ lat: Math.min(...lats), lng: Math.min(...lngs) }, marginM * Math.SQRT2, 225);
  const northEast = moveBy({ lat: Math.max(...lats), lng: Math.max(...lngs) }, marginM * Math.SQRT2, 45);
  return { west: southWest.lng, south: southWest.lat, east: northEast.lng, north: northEast.lat };
}
