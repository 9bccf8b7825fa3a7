import * as v from 'valibot';
import { HOLIDAYS } from '../vocabulary';
import { knownWords, optionalWord } from './parts';

const day = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(6));
const time = v.pipe(v.string(), v.regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/));

export const weeklyRow = v.object({ day, open: time, close: time });

const span = v.object({
  open: time,
  close: time,
  lastEntry: v.optional(time),
  days: v.optional(v.array(day)),
  months: v.optional(v.array(v.pipe(v.number(), v.integer()))),
});

/** The full opening rules. Where a site has them, its weekly `hours` are only their summary. */
export const schedule = v.object({
  spans: v.array(span),
  monthDays: v.optional(v.array(v.pipe(v.number(), v.integer()))),
  closedWeekly: v.optional(v.array(day)),
  closedNth: v.optional(v.array(v.object({ week: v.pipe(v.number(), v.integer()), day }))),
  /** `MM-DD` for every year, or `YYYY-MM-DD`. */
  closedDates: v.optional(v.array(v.string())),
  closedHolidays: v.optional(knownWords(HOLIDAYS)),
  /** What becomes of a weekly or nth closure that falls on a public holiday. */
  onHoliday: optionalWord(['open', 'nextDay']),
});

/** Lunar and substitute holidays are announced a year at a time, so they travel with the catalogue. */
export const holidayCalendar = v.object({
  until: v.string(),
  days: v.record(v.string(), knownWords(HOLIDAYS)),
});

export type WeeklyRow = v.InferOutput<typeof weeklyRow>;
export type Span = v.InferOutput<typeof span>;
export type Schedule = v.InferOutput<typeof schedule>;
export type HolidayCalendar = v.InferOutput<typeof holidayCalendar>;
