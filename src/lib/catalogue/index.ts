import * as z from 'zod/mini';
import { FACILITY_KINDS, FEATURE_VALUES, FEATURES, SITE_TYPES } from '../vocabulary';
import { mediaFile } from './media';
import { flag, id, knownRecords, latitude, longitude, optionalText, sourcedNote } from './parts';
import { route } from './route';
import { holidayCalendar, schedule } from './schedule';
import { site } from './site';

const accessibility = z.object({
  siteId: id,
  feature: z.enum(FEATURES),
  value: z.enum(FEATURE_VALUES),
  ...sourcedNote,
});

const facility = z.object({
  id,
  siteId: z.nullable(id),
  kind: z.enum(FACILITY_KINDS),
  name: z.string(),
  lat: latitude,
  lng: longitude,
  /** Missing means unknown, which is never shown as accessible. */
  accessible: flag,
  /** Its exact place is unknown, so it sits at its site's pin. */
  approximate: flag,
  note: optionalText,
  schedule: z.optional(schedule),
  source: optionalText,
  ko: z.optional(z.object({ name: optionalText, note: optionalText })),
});

const source = z.object({
  id,
  publisher: z.string(),
  title: z.string(),
  /** `YYYY` or `YYYY-MM`; with `until`, some time between the two. */
  date: z.string(),
  until: optionalText,
  ko: z.optional(z.object({ publisher: optionalText, title: optionalText })),
});

export const catalogueSchema = z.object({
  version: z.int().check(z.gte(0)),
  sites: knownRecords('type', SITE_TYPES, site),
  facilities: knownRecords('kind', FACILITY_KINDS, facility),
  accessibility: knownRecords('feature', FEATURES, accessibility),
  routes: z.array(route),
  publishedAt: optionalText,
  sources: z.optional(z.array(source)),
  holidays: z.optional(holidayCalendar),
  media: z.optional(z.record(z.string(), mediaFile)),
});

export type Catalogue = z.infer<typeof catalogueSchema>;
export type Accessibility = z.infer<typeof accessibility>;
export type Facility = z.infer<typeof facility>;
export type Source = z.infer<typeof source>;
export type { MediaFile } from './media';
export type { Route, RouteObstacle, Segment } from './route';
export type { HolidayCalendar, Schedule, Span, WeeklyRow } from './schedule';
export type { Site, Suit } from './site';
