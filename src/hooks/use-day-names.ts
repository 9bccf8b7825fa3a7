import type { Dayjs } from 'dayjs';
import { useText } from './use-text';

/** Names days from our own strings, since not every engine has `Intl` for both languages. */
export function useDayNames() {
  const { t } = useText();
  const weekday = (day: number) => t('calendar.weekdays', { returnObjects: true })[day] ?? '';
  const shortWeekday = (day: number) => t('calendar.shortWeekdays', { returnObjects: true })[day] ?? '';
  const month = (index: number) => t('calendar.months', { returnObjects: true })[index] ?? '';
  const monthDay = (index: number, date: number) => t('calendar.monthDay', { month: month(index), date });
  const date = (day: Dayjs) =>
    t('calendar.date', { weekday: shortWeekday(day.day()), monthDay: monthDay(day.month(), day.date()) });
  return { weekday, shortWeekday, month, monthDay, date };
}
