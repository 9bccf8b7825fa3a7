import type { FeatureCollection, Point } from 'geojson';
import type { Route, Site } from '../../src/lib/catalogue';
import { bearingDeg, nearestFirst, type LatLng } from '../../src/lib/geo';
import drawing from '../../src/lib/island/drawing.json';
import { courseOf, pathOf } from '../../src/lib/route/course';
import { summarise } from '../../src/lib/route/summary';
import type { Caution, MainObstacle } from '../../src/lib/vocabulary';
import type { Bilingual } from '../formats/common';

export type Hazard = MainObstacle | 'sloped';

const HAZARD_OF: Record<Exclude<Caution, 'partOnly'>, Hazard> = {
  steps: 'stairs',
  boat: 'boat',
  steep: 'steep',
  lips: 'lip',
  rough: 'surface',
  narrow: 'narrow',
  sloped: 'sloped',
};

/** The two cities and Hallasan: the names that show with the whole island in view. */
export const LANDMARKS = (drawing as FeatureCollection).features.flatMap(({ geometry, properties }) => {
  if (properties?.rank !== 1) return [];
  const [lng = 0, lat = 0] = (geometry as Point).coordinates;
  return { lat, lng, isCity: properties.kind === 'town', name: { en: properties.en, ko: properties.ko } as Bilingual };
});

const CITIES = LANDMARKS.filter(({ isCity }) => isCity);

/** From the nearer city, in whole kilometres and eighths of the compass. */
export function whereabouts(place: LatLng) {
  const { place: city, metres } = nearestFirst(place, CITIES)[0]!;
  return { city: city.name, km: Math.round(metres / 1000), eighth: Math.round(bearingDeg(city, place) / 45) % 8 };
}

/** The main obstacle, then whatever else the site's badge warns of. */
export function hazardsOf({ obstacle, cautions = [] }: Site): Hazard[] {
  const others = cautions.flatMap((caution) => (caution === 'partOnly' ? [] : HAZARD_OF[caution]));
  const hazards = new Set(obstacle?.kind ? [obstacle.kind, ...others] : others);
  if (hazards.has('steep')) hazards.delete('sloped');
  return [...hazards];
}

export function routeFacts(route: Route) {
  const course = courseOf(route);
  return {
    lengthM: course.totalM,
    steepestPct: summarise(course).steepestPct ?? null,
    strokes: course.stretches.map(({ grade, pieces }) => ({ grade, path: pathOf(pieces) })),
  };
}

export type Whereabouts = ReturnType<typeof whereabouts>;
export type RouteFacts = ReturnType<typeof routeFacts>;
