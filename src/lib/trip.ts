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

export function sortByOutlook<T extends Hours>(sites: readonly T[], day: Dayjs, holidays?: HolidayCalendar) {
  const groups: Record<Outlook, T[]> = { closed: [], open: [], unknown: [] };
  for (const site of sites) groups[visitOn(site, day, holidays).outlook].push(site);
  return groups;
}

/** A month as weeks from Sunday, with null for the days of its neighbours. */
export function weeksOf(month: Dayjs): (Dayjs | null)[][] {
  const lead = month.date(1).day();
  const length = month.daysInMonth();
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const date = week * 7 + weekday - lead + 1;
      return date >= 1 && date <= length ? month.date(date) : null;
    }),
  );
}
