import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { HolidayCalendar, Schedule, Site, Span } from './catalogue';

dayjs.extend(utc);

const KOREA_OFFSET_HOURS = 9;
const DAY_MINUTES = 24 * 60;
const CLOSING_SEARCH_DAYS = 35;
const OPENING_SEARCH_DAYS = 370;

/** Korea's wall clock, held in UTC fields. The offset is fixed because `.tz()` is unreliable on Hermes. */
export const koreaTime = (instant: number) => dayjs.utc(instant).add(KOREA_OFFSET_HOURS, 'hour');
export const isoDate = (day: Dayjs) => day.toISOString().slice(0, 10);

/** Undefined when no hours are listed. */
export function scheduleOf({ schedule, hours }: Pick<Site, 'schedule' | 'hours'>): Schedule | undefined {
  if (schedule?.spans.length) return schedule;
  return hours.length > 0 ? { spans: hours.map(({ day, open, close }) => ({ days: [day], open, close })) } : undefined;
}

export type ClosedReason = 'holiday' | 'regular' | 'noMarket' | 'season';
export type DayPlan = { spans: Span[]; closed?: ClosedReason };

const holidaysOn = (day: Dayjs, calendar?: HolidayCalendar) => calendar?.days[isoDate(day)] ?? [];

function isRegularClosure(schedule: Schedule, day: Dayjs, calendar?: HolidayCalendar): boolean {
  const isHoliday = (date: Dayjs) => holidaysOn(date, calendar).includes('public');
  const fallsOn = (date: Dayjs) =>
    !!schedule.closedWeekly?.includes(date.day()) ||
    !!schedule.closedNth?.some((nth) => nth.day === date.day() && nth.week === Math.ceil(date.date() / 7));

  if (schedule.onHoliday && isHoliday(day)) return false;
  if (fallsOn(day)) return true;
  if (schedule.onHoliday !== 'nextDay') return false;
  // A closure that fell within a run of holidays lands on the first day after it.
  for (let before = day.subtract(1, 'day'); isHoliday(before); before = before.subtract(1, 'day')) {
    if (fallsOn(before)) return true;
  }
  return false;
}

/** Why the closing rules shut a place on a Korean calendar day. These can be known where its hours are not. */
export function closureOn(schedule: Schedule, day: Dayjs, calendar?: HolidayCalendar): ClosedReason | undefined {
  if (schedule.closedDates?.some((date) => isoDate(day).endsWith(date))) return 'holiday';
  if (schedule.closedHolidays?.some((holiday) => holidaysOn(day, calendar).includes(holiday))) return 'holiday';
  if (schedule.monthDays && !schedule.monthDays.includes(day.date())) return 'noMarket';
  return isRegularClosure(schedule, day, calendar) ? 'regular' : undefined;
}

export function planDay(schedule: Schedule, day: Dayjs, calendar?: HolidayCalendar): DayPlan {
  const closed = closureOn(schedule, day, calendar);
  if (closed) return { spans: [], closed };
  const inSeason = schedule.spans.filter(({ months }) => months?.includes(day.month() + 1) ?? true);
  const spans = inSeason.filter(({ days }) => days?.includes(day.day()) ?? true);
  if (spans.length === 0) return { spans, closed: inSeason.length > 0 ? 'regular' : 'season' };
  return { spans: spans.sort((a, b) => toMinutes(a.open) - toMinutes(b.open)) };
}

/** Whether the answer for a day could change with holidays that the calendar does not reach. */
export function lacksHolidays(schedule: Schedule, day: Dayjs, calendar?: HolidayCalendar): boolean {
  return !!(schedule.closedHolidays?.length || schedule.onHoliday) && isoDate(day) > (calendar?.until ?? '');
}

export const isAllDay = ({ open, close }: Span) => open === '00:00' && close === '24:00';

const toMinutes = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A day's spans, in minutes from today's midnight. A time before the opening belongs to the next day. */
function openings(schedule: Schedule, today: Dayjs, offset: number, calendar?: HolidayCalendar) {
  return planDay(schedule, today.add(offset, 'day'), calendar)
    .spans.map(({ open, close, lastEntry }) => {
      const at = (time: string) => (offset + (time < open ? 1 : 0)) * DAY_MINUTES + toMinutes(time);
      return { start: at(open), end: at(close), lastEntry: at(lastEntry ?? close) };
    })
    .filter(({ start, end }) => end > start);
}

/** `until` is missing when no change is in sight. */
export type OpenStatus = { open: boolean; until?: Dayjs; pastLastEntry?: boolean };

export function openStatus(schedule: Schedule, instant: number, calendar?: HolidayCalendar): OpenStatus {
  const clock = koreaTime(instant);
  const today = clock.startOf('day');
  const now = clock.diff(today, 'minute');
  let current: { end: number; lastEntry: number } | undefined;

  for (let offset = -1; offset < OPENING_SEARCH_DAYS; offset++) {
    for (const opening of openings(schedule, today, offset, calendar)) {
      if (opening.end <= (current?.end ?? now)) continue;
      if (opening.start <= (current?.end ?? now)) current = opening;
      else if (!current) return { open: false, until: today.add(opening.start, 'minute') };
    }
    if (current && current.end < (offset + 1) * DAY_MINUTES) {
      return { open: true, until: today.add(current.end, 'minute'), pastLastEntry: now > current.lastEntry };
    }
    if (current && offset > CLOSING_SEARCH_DAYS) break;
  }
  return { open: !!current };
}
