import { distanceM, formatDistance, type LatLng } from '@/lib/geo';
import { usePosition } from '@/store/use-position';

/** How far a place is, in words, while the traveller is on the island. */
export const useDistance = (place: LatLng) =>
  usePosition(({ here }) => (here ? formatDistance(distanceM(here, place)) : undefined));
