import { bearingDeg, distanceM, type LatLng } from '../../src/lib/geo';

export const COMPASS = [
  { letters: 'N', en: 'North', ko: '북' },
  { letters: 'NE', en: 'North-east', ko: '북동' },
  { letters: 'E', en: 'East', ko: '동' },
  { letters: 'SE', en: 'South-east', ko: '남동' },
  { letters: 'S', en: 'South', ko: '남' },
  { letters: 'SW', en: 'South-west', ko: '남서' },
  { letters: 'W', en: 'West', ko: '서' },
  { letters: 'NW', en: 'North-west', ko: '북서' },
].map((point, index) => ({ ...point, bearing: index * 45 }));

export const wholeBearing = (degrees: number) => ((Math.round(degrees) % 360) + 360) % 360;

export const degreesApart = (first: number, second: number) =>
  Math.min(wholeBearing(first - second), wholeBearing(second - first));

/** Rounded, so that it comes out the same on every machine. */
export const sightline = (from: LatLng, [lat, lng]: readonly [number, number]) => ({
  bearing: wholeBearing(bearingDeg(from, { lat, lng })),
  metres: Math.round(distanceM(from, { lat, lng })),
});

/** Keeps each item unless it clashes with one kept before it. */
export function thinOut<T>(items: T[], clash: (kept: T, item: T) => boolean): T[] {
  const kept: T[] = [];
  for (const item of items) if (!kept.some((other) => clash(other, item))) kept.push(item);
  return kept;
}
