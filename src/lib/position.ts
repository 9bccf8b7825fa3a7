import { distanceM, type LatLng } from './geo';

/** `at` is in milliseconds since the epoch. */
export type Fix = LatLng & { accuracyM: number | null; at: number };

export const FIX_INTERVAL_MS = 5000;
const FIX_DISTANCE_M = 20;

/** One update is accepted after 5 s or after 20 m, whichever comes first. */
export function isDue(last: Fix | null, next: Fix): boolean {
  return !last || Math.abs(next.at - last.at) >= FIX_INTERVAL_MS || distanceM(last, next) >= FIX_DISTANCE_M;
}
