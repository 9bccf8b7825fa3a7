import * as v from 'valibot';
import { FACILITY_KINDS, FEATURE_VALUES, FEATURES, SITE_TYPES } from '../vocabulary';
import { mediaFile } from './media';
import { flag, id, knownRecords, latitude, longitude, optionalText, sourcedNote } from './parts';
import { route } from './route';
import { holidayCalendar, schedule } from './schedule';
import { site } from './site';

const accessibility = v.object({
  siteId: id,
  feature: v.picklist(FEATURES),
  value: v.picklist(FEATURE_VALUES),
  ...sourcedNote,
});

const facility = v.object({
  id,
  siteId: v.nullable(id),
  kind: v.picklist(FACILITY_KINDS),
  name: v.string(),
  lat: latitude,
  lng: longitude,
  /** Missing means unknown, which is never shown as accessible. */
  accessible: flag,
  /** Its exact place is unknown, so it sits at its site's pin. */
  approximate: flag,
  note: optionalText,
  schedule: v.optional(schedule),
  source: optionalText,
  ko: v.optional(v.object({ name: optionalText, note: optionalText })),
});

const source = v.object({
  id,
  publisher: v.string(),
  title: v.string(),
  /** `YYYY` or `YYYY-MM`; with `until`, some time between the two. */
  date: v.string(),
  until: optionalText,
  ko: v.optional(v.object({ publisher: optionalText, title: optionalText })),
});

export const catalogueSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(0)),
  sites: knownRecords('type', SITE_TYPES, site),
  facilities: knownRecords('kind', FACILITY_KINDS, facility),
  accessibility: knownRecords('feature', FEATURES, accessibility),
  routes: v.array(route),
  publishedAt: optionalText,
  sources: v.optional(v.array(source)),
  holidays: v.optional(holidayCalendar),
  media: v.optional(v.record(v.string(), mediaFile)),
});

export type Catalogue = v.InferOutput<typeof catalogueSchema>;
export type Accessibility = v.InferOutput<typeof accessibility>;
export type Facility = v.InferOutput<typeof facility>;
export type Source = v.InferOutput<typeof source>;
export type { MediaFile } from './media';
export type { Route, RouteObstacle, Segment } from './route';
export type { HolidayCalendar, Schedule, Span, WeeklyRow } from './schedule';
export type { Site, Suit } from './site';
