import * as z from 'zod/mini';
import { ROUTE_OBSTACLES, SURFACES } from '../vocabulary';
import { flag, id, knownRecords, latitude, longitude, optionalNumber, optionalText, optionalWord } from './parts';

const segment = z.object({
  fromLat: latitude,
  fromLng: longitude,
  toLat: latitude,
  toLng: longitude,
  lengthM: z.number().check(z.gte(0)),
  /** Positive uphill from `from` to `to`; null where there is no reading. */
  slopePct: z.nullable(z.number()),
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

const obstacle = z.object({
  kind: z.enum(ROUTE_OBSTACLES),
  atM: z.number(),
  lat: latitude,
  lng: longitude,
  heightCm: optionalNumber,
  widthCm: optionalNumber,
  count: optionalNumber,
  slopePct: optionalNumber,
  avoidable: flag,
  note: optionalText,
  ko: z.optional(z.object({ note: optionalText })),
  row: optionalNumber,
  file: optionalText,
});

const labels = { start: optionalText, end: optionalText, coverage: optionalText };

export const route = z.object({
  id,
  segments: z.array(segment),
  obstacles: z.optional(knownRecords('kind', ROUTE_OBSTACLES, obstacle)),
  source: optionalText,
  otherSources: z.optional(z.array(z.string())),
  file: optionalText,
  ...labels,
  ko: z.optional(z.object(labels)),
});

export type Route = z.infer<typeof route>;
export type Segment = z.infer<typeof segment>;
export type RouteObstacle = z.infer<typeof obstacle>;
