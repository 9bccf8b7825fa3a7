import type { FeatureCollection, GeoJsonProperties } from 'geojson';
import { toCoordinates, type LatLng } from '@/lib/geo';

export function pointsOf<T extends LatLng>(
  places: readonly T[],
  propertiesOf: (place: T) => GeoJsonProperties = () => ({}),
): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: places.map((place) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toCoordinates(place) },
      properties: propertiesOf(place),
    })),
  };
}
