import type { Schedule, WeeklyRow } from '../../src/lib/catalogue';
import { DAY_NAMES, type HoursFile } from '../formats/hours-file';

export type Hours = Omit<HoursFile, 'source'>;
/** Minutes from the midnight before the opening, so a close past midnight is over `DAY_MINUTES`. */
type Interval = { from: number; to: number };

export const DAY_MINUTES = 24 * 60;
export const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

export const toMinutes = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const dayNumber = (name: (typeof DAY_NAMES)[number]) => DAY_NAMES.indexOf(name);

function toTime(minutes: number): string {
  const inDay = minutes > DAY_MINUTES ? minutes - DAY_MINUTES : minutes;
  return [Math.floor(inDay / 60), inDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export function toInterval(open: string, close: string): Interval {
  const [from, to] = [toMinutes(open), toMinutes(close)];
  return { from, to: to < from ? to + DAY_MINUTES : to };
}

export function compileSchedule({ always, open = [], marketDays, closed }: Hours): Schedule {
  const spans = open.map(({ from, to, days, ...rest }) => ({
    open: from,
    close: to,
    days: days?.map(dayNumber),
    ...rest,
  }));
  return {
    spans: always ? [{ open: '00:00', close: '24:00' }] : spans,
    monthDays: marketDays,
    closedWeekly: closed?.weekly?.map(dayNumber),
    closedNth: closed?.nth?.map(({ week, day }) => ({ week, day: dayNumber(day) })),
    closedDates: closed?.dates,
    closedHolidays: closed?.holidays,
    onHoliday: closed?.onHoliday,
  };
}

export const overlaps = (first: Interval[], second: Interval[]) =>
  first
    .flatMap((a) => second.map((b) => ({ from: Math.max(a.from, b.from), to: Math.min(a.to, b.to) })))
    .filter(({ from, to }) => from < to);

function commonest(months: Interval[][]): Interval[] {
  const keys = months.map((intervals) => JSON.stringify(intervals));
  const counts = keys.map((key) => keys.filter((other) => other === key).length);
  return months[counts.indexOf(Math.max(...counts))] ?? [];
}

/**
 * The closest that plain weekly rows come to a schedule: for each weekday, the hours that hold whenever the site opens
 * on it. Where its seasons share no hours, those of the longest season.
 */
export function summariseWeek({ spans, closedWeekly }: Schedule): WeeklyRow[] {
  return DAY_NAMES.flatMap((_, day) => {
    const onDay = spans.filter(({ days }) => (days?.includes(day) ?? true) && !closedWeekly?.includes(day));
    const openMonths = MONTHS.map((month) =>
      onDay.filter(({ months }) => months?.includes(month) ?? true).map(({ open, close }) => toInterval(open, close)),
    ).filter((intervals) => intervals.length > 0);
    if (openMonths.length === 0) return [];

    const seasons = [...new Map(openMonths.map((intervals) => [JSON.stringify(intervals), intervals])).values()];
    const shared = seasons.reduce(overlaps);
    return (shared.length > 0 ? shared : commonest(openMonths))
      .toSorted((a, b) => a.from - b.from)
      .map(({ from, to }) => ({ day, open: toTime(from), close: toTime(to) }));
  });
}
