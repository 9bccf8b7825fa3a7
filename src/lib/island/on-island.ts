import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon } from 'geojson';
import { type LatLng, toCoordinates } from '../geo';
import boundary from './boundary.json';

const ISLAND: MultiPolygon = { type: 'MultiPolygon', coordinates: boundary.geometry.coordinates };

/** Tight round the land, islets included. */
export const ISLAND_BOUNDS = boundary.properties.landBounds;

/** True on Jeju and its near islets, and for about 1 km beyond their coasts, which takes in piers and the shore. */
export function isOnIsland(position: LatLng): boolean {
  return booleanPointInPolygon(toCoordinates(position), ISLAND);
}
