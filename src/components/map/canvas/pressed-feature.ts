import type { Feature } from 'geojson';
import { nearestFirst, type LatLng } from '@/lib/geo';

/** Of the features under a finger, topmost first: the nearest point, or else the top one. */
export function pressedFeature<F extends Feature>(features: F[], finger: LatLng): F | undefined {
  const points = features.flatMap((feature) => {
    const [lng, lat] = feature.geometry.type === 'Point' ? feature.geometry.coordinates : [];
    return lng === undefined || lat === undefined ? [] : { feature, lat, lng };
  });
  return nearestFirst(finger, points)[0]?.place.feature ?? features[0];
}
