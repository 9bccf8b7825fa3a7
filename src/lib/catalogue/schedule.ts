import * as z from 'zod/mini';
import { HOLIDAYS } from '../vocabulary';
import { knownWords, optionalWord } from './parts';

const day = z.int().check(z.gte(0), z.lte(6));
const time = z.string().check(z.regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/));

export const weeklyRow = z.object({ day, open: time, close: time });

const span = z.object({
  open: time,
  close: time,
  lastEntry: z.optional(time),
  days: z.optional(z.array(day)),
  months: z.optional(z.array(z.int())),
});

/** The full opening rules. Where a site has them, its weekly `hours` are only their summary. */
export const schedule = z.object({
  spans: z.array(span),
  monthDays: z.optional(z.array(z.int())),
  closedWeekly: z.optional(z.array(day)),
  closedNth: z.optional(z.array(z.object({ week: z.int(), day }))),
  /** `MM-DD` for every year, or `YYYY-MM-DD`. */
  closedDates: z.optional(z.array(z.string())),
  closedHolidays: z.optional(knownWords(HOLIDAYS)),
  /** What becomes of a weekly or nth closure that falls on a public holiday. */
  onHoliday: optionalWord(['open', 'nextDay']),
});

/** Lunar and substitute holidays are announced a year at a time, so they travel with the catalogue. */
export const holidayCalendar = z.object({
  until: z.string(),
  days: z.record(z.string(), knownWords(HOLIDAYS)),
});

export type WeeklyRow = z.infer<typeof weeklyRow>;
export type Span = z.infer<typeof span>;
export type Schedule = z.infer<typeof schedule>;
export type HolidayCalendar = z.infer<typeof holidayCalendar>;
