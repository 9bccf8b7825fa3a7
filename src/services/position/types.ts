import type { Fix } from '@/lib/position';
import type { Permissioned } from '../permission';

export type PositionService = Permissioned & {
  /** Gives every fix, unthrottled, until the returned function is called. Fixes may follow an error. */
  watch(onFix: (fix: Fix) => void, onError: () => void): () => void;
};

type Reading = { coords: { latitude: number; longitude: number; accuracy: number | null }; timestamp: number };

export const toFix = ({ coords, timestamp }: Reading): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  at: timestamp,
});
