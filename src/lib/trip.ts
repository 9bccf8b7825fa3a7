import type { Dayjs } from 'dayjs';
import type { HolidayCalendar, Site } from './catalogue';
import { closureOn, lacksHolidays, planDay, scheduleOf, type DayPlan } from './hours';

export const OUTLOOKS = ['closed', 'open', 'unknown'] as const;
export type Outlook = (typeof OUTLOOKS)[number];

type Hours = Pick<Site, 'schedule' | 'hours'>;

/** An unknown outlook still has a `plan` where only the holidays of that day are unknown. */
export function visitOn(site: Hours, day: Dayjs, holidays?: HolidayCalendar): { outlook: Outlook; plan?: DayPlan } {
  const hours = scheduleOf(site);
  // A source may give a site's closed days without its hours.
  const closed = site.schedule && closureOn(site.schedule, day, holidays);
  const plan = closed ? { spans: [], closed } : hours && planDay(hours, day, holidays);
  if (plan?.closed) return { outlook: 'closed', plan };
  return { outlook: hours && !lacksHolidays(hours, day, holidays) ? 'open' : 'unknown', plan };
}

export function countOutlooks(sites: readonly Hours[], day: Dayjs, holidays?: HolidayCalendar) {
  const counts: Record<Outlook, number> = { closed: 0, open: 0, unknown: 0 };
  for (const site of sites) counts[visitOn(site, day, holidays).outlook]++;
  return counts;
}

/** A month's days in weeks that start on Sunday. The first and the last may be short. */
export function weeksOf(month: Dayjs): Dayjs[][] {
  const weeks: Dayjs[][] = [];
  for (let day = month.date(1); day.month() === month.month(); day = day.add(1, 'day')) {
    if (day.date() === 1 || day.day() === 0) weeks.push([]);
    weeks.at(-1)?.push(day);
  }
  return weeks;
}
