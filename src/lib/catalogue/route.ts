import * as v from 'valibot';
import { ROUTE_OBSTACLES, SURFACES } from '../vocabulary';
import { flag, id, knownRecords, latitude, longitude, optionalNumber, optionalText, optionalWord } from './parts';

const segment = v.object({
  fromLat: latitude,
  fromLng: longitude,
  toLat: latitude,
  toLng: longitude,
  lengthM: v.pipe(v.number(), v.minValue(0)),
  /** Positive uphill from `from` to `to`; null where there is no reading. */
  slopePct: v.nullable(v.number()),
  reported: optionalWord(['level', 'sloped']),
  /** Of a stretch reported as sloped, where the survey gives one. */
  direction: optionalWord(['up', 'down']),
  /** The survey gave no direction, so the sign of `slopePct` means nothing. */
  noDirection: flag,
  /** The survey gave no length, so `lengthM` is only what is drawn. */
  noLength: flag,
  surface: optionalWord(SURFACES),
  /** The line of the survey that holds the reading, and its file where that is not the route's own. */
  row: optionalNumber,
  file: optionalText,
});

const obstacle = v.object({
  kind: v.picklist(ROUTE_OBSTACLES),
  atM: v.number(),
  lat: latitude,
  lng: longitude,
  heightCm: optionalNumber,
  widthCm: optionalNumber,
  count: optionalNumber,
  slopePct: optionalNumber,
  avoidable: flag,
  note: optionalText,
  ko: v.optional(v.object({ note: optionalText })),
  row: optionalNumber,
  file: optionalText,
});

const labels = { start: optionalText, end: optionalText, coverage: optionalText };

export const route = v.object({
  id,
  segments: v.array(segment),
  obstacles: v.optional(knownRecords('kind', ROUTE_OBSTACLES, obstacle)),
  source: optionalText,
  otherSources: v.optional(v.array(v.string())),
  file: optionalText,
  ...labels,
  ko: v.optional(v.object(labels)),
});

export type Route = v.InferOutput<typeof route>;
export type Segment = v.InferOutput<typeof segment>;
export type RouteObstacle = v.InferOutput<typeof obstacle>;
