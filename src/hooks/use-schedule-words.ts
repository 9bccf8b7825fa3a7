import type { Schedule, Span } from '@/lib/catalogue';
import { isAllDay, type DayPlan } from '@/lib/hours';
import { useDayNames } from './use-day-names';
import { useText } from './use-text';

/** Months as runs that may cross the new year: [1, 2, 11, 12] is one run, from 11 to 2. */
function monthRuns(months: number[]): [number, number][] {
  const after = (month: number) => (month % 12) + 1;
  return months
    .filter((month) => !months.some((other) => after(other) === month))
    .map((first) => {
      let last = first;
      while (months.includes(after(last))) last = after(last);
      return [first, last];
    });
}

export function useScheduleWords() {
  const { t } = useText();
  const names = useDayNames();
  const times = (span: Span) => (isAllDay(span) ? t('hours.allDay') : `${span.open}–${span.close}`);

  const dayPlan = ({ spans, closed }: DayPlan) => (closed ? t(`hours.closed.${closed}`) : spans.map(times).join(', '));

  function spanRule(span: Span, seasonal: boolean) {
    const lastEntry = span.lastEntry && t('hours.lastEntry', { time: span.lastEntry });
    if (!seasonal && !lastEntry) return [];
    const months = monthRuns(span.months ?? []).map((run) =>
      [...new Set(run)].map((m) => names.month(m - 1)).join('–'),
    );
    const when = [...months, ...(span.days ?? []).map(names.shortWeekday)].join(', ');
    return [when && `${when}: ${times(span)}`, lastEntry].filter(Boolean).join(' · ');
  }

  function closedDays({ closedWeekly = [], closedNth = [], closedDates = [], closedHolidays = [] }: Schedule) {
    const ordinals = t('calendar.ordinals', { returnObjects: true });
    return [
      ...closedWeekly.map((day) => t('hours.every', { weekday: names.weekday(day) })),
      ...closedNth.map(({ week, day }) => t('hours.nth', { nth: ordinals[week - 1], weekday: names.weekday(day) })),
      ...closedDates.map((date) =>
        date.length > 5 ? date : names.monthDay(Number(date.slice(0, 2)) - 1, Number(date.slice(3))),
      ),
      ...closedHolidays.map((holiday) => t(`hours.holiday.${holiday}`)),
    ].join(', ');
  }

  /** What holds beyond the coming week, a line each. */
  function rules(schedule: Schedule): string[] {
    const seasonal = schedule.spans.some(({ months }) => months);
    const days = closedDays(schedule);
    return [
      ...new Set(schedule.spans.flatMap((span) => spanRule(span, seasonal))),
      schedule.monthDays ? t('hours.marketDays', { days: schedule.monthDays.join(', ') }) : '',
      days && t('hours.closedDays', { days }),
      schedule.onHoliday ? t(`hours.onHoliday.${schedule.onHoliday}`) : '',
    ].filter(Boolean);
  }

  return { dayPlan, rules };
}
