import type { Facility, Site } from './catalogue';
import { bearingDeg, boundsAround, distanceM, nearestFirst, type LatLng } from './geo';
import type { Guide } from './guide';
import { openStatus, scheduleOf } from './hours';
import { wrapDegrees } from './pose';
import type { FacilityKind } from './vocabulary';

/** A point of interest. */
export type Poi = Site | Facility;
/** A POI relative to the user. `bearing` is in degrees clockwise from true north. */
export type LocatedPoi = { poi: Poi; distanceM: number; bearing: number };

const NEARBY_RADIUS_M = 1000;
const MAX_LABEL_COUNT = 15;
const MAX_OPEN_RESULTS = 5;
const MAX_CLOSED_RESULTS = 3;
/** Below these distances, position error dominates the bearing. */
const MIN_BEARING_DISTANCE_M = { exact: 8, approximate: 150 };
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
/** A line slightly north of Seogwipo's boundary: it rises eastward from its west end, up to `maxLat`. */
const SEOGWIPO_LIMIT = { westLat: 33.32, westLng: 126.17, slope: 0.26, maxLat: 33.489 };

export const isFacility = (poi: Poi): poi is Facility => 'kind' in poi;
export const isApproximate = (poi: Poi) => isFacility(poi) && !!poi.approximate;
/** A site and a facility may share an id. */
export const getPoiKey = (poi: Poi) => `${isFacility(poi) ? 'facility' : 'site'}/${poi.id}`;

export const getParentSite = (guide: Guide, poi: Poi) =>
  isFacility(poi) && poi.siteId !== null ? guide.site(poi.siteId) : undefined;

export const getAccess = ({ accessible }: Facility) =>
  accessible === undefined ? 'unknown' : accessible ? 'yes' : 'no';

/** Users assume that any toilet or car park in this guide is accessible, so unknown access must be stated. */
export const isAccessAssumed = (kind: FacilityKind) => kind === 'toilet' || kind === 'parking';

export const locatePoi = (origin: LatLng, poi: Poi): LocatedPoi => ({
  poi,
  distanceM: distanceM(origin, poi),
  bearing: bearingDeg(origin, poi),
});

export const hasReliableBearing = (target: LocatedPoi) =>
  target.distanceM >= MIN_BEARING_DISTANCE_M[isApproximate(target.poi) ? 'approximate' : 'exact'];

export const hasExactBearing = (target: LocatedPoi) => !isApproximate(target.poi) && hasReliableBearing(target);

/** 12 is straight ahead and 3 is to the right. */
export const getClockHour = (heading: number, bearing: number) => Math.round(wrapDegrees(bearing - heading) / 30) || 12;
export const getCompassPoint = (bearing: number) => COMPASS_POINTS[Math.round(wrapDegrees(bearing) / 45)] ?? 'n';

/** Returns the sites and facilities within 1 km of `origin`, nearest first. */
export function findNearbyPois(guide: Guide, origin: LatLng): Poi[] {
  // The bounding box avoids a haversine per facility. The 1% margin covers its spherical error.
  const { west, south, east, north } = boundsAround([origin], NEARBY_RADIUS_M * 1.01);
  const isInBounds = ({ lat, lng }: LatLng) => lat >= south && lat <= north && lng >= west && lng <= east;
  return nearestFirst<Poi>(origin, [...guide.sites.filter(isInBounds), ...guide.facilities.filter(isInBounds)])
    .filter(({ metres }) => metres <= NEARBY_RADIUS_M)
    .map(({ place }) => place);
}

export const selectLabelTargets = (guide: Guide, origin: LatLng) =>
  findNearbyPois(guide, origin)
    .slice(0, MAX_LABEL_COUNT)
    .map((poi) => locatePoi(origin, poi));

/** Returns undefined unless `poi` is known to be closed. A facility without hours falls back to its site's. */
export function getClosure(guide: Guide, poi: Poi, now: number): 'closed' | 'siteClosed' | undefined {
  const ownSchedule = isFacility(poi) ? poi.schedule : scheduleOf(poi);
  const site = getParentSite(guide, poi);
  const schedule = ownSchedule ?? (site && scheduleOf(site));
  if (!schedule || openStatus(schedule, now, guide.holidays).open) return undefined;
  return ownSchedule ? 'closed' : 'siteClosed';
}

/** A charger exists for wheelchairs, so it qualifies unless a source says otherwise. */
export const isWheelchairUsable = ({ kind, accessible }: Facility) => accessible ?? kind === 'charger';

/** Returns the nearest usable facilities at any distance, followed by nearer ones that are known to be closed. */
export function findNearestUsable(guide: Guide, kind: FacilityKind, origin: LatLng, now: number): Facility[] {
  const usable = guide.facilities.filter((facility) => facility.kind === kind && isWheelchairUsable(facility));
  const open: Facility[] = [];
  const closed: Facility[] = [];
  for (const { place: facility } of nearestFirst(origin, usable)) {
    if (open.length === MAX_OPEN_RESULTS) break;
    if (getClosure(guide, facility, now)) closed.push(facility);
    else open.push(facility);
  }
  return [...open, ...closed.slice(0, MAX_CLOSED_RESULTS)];
}

/** True in Seogwipo and in a margin north of it, where the nearest toilet may be missing from the public list. */
export function isNearSeogwipo({ lat, lng }: LatLng): boolean {
  const { westLat, westLng, slope, maxLat } = SEOGWIPO_LIMIT;
  return lat < Math.min(westLat + (lng - westLng) * slope, maxLat);
}
