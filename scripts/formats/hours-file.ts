import { z } from 'zod';
import { HOLIDAYS } from '../../src/lib/vocabulary';
import { bilingual, id } from './common';

/** In the wire format's order: day 0 is Sunday. */
export const DAY_NAMES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

const day = z.enum(DAY_NAMES);
const time = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'write a time from 00:00 to 24:00 as HH:mm');

const span = z.strictObject({
  from: time,
  to: time,
  lastEntry: time.optional(),
  days: z.array(day).min(1).optional(),
  months: z.array(z.int().min(1).max(12)).min(1).optional(),
});

const closed = z.strictObject({
  weekly: z.array(day).optional(),
  nth: z.array(z.strictObject({ week: z.int().min(1).max(5), day })).optional(),
  dates: z.array(z.string().regex(/^(\d{4}-)?\d\d-\d\d$/, 'write a date as MM-DD or YYYY-MM-DD')).optional(),
  holidays: z.array(z.enum(HOLIDAYS)).optional(),
  onHoliday: z.enum(['open', 'nextDay']).optional(),
});

export const hoursFile = z.strictObject({
  source: id,
  always: z.literal(true).optional(),
  open: z.array(span).min(1).optional(),
  marketDays: z.array(z.int().min(1).max(31)).min(1).optional(),
  closed: closed.optional(),
  note: bilingual.optional(),
});

export type HoursFile = z.infer<typeof hoursFile>;
