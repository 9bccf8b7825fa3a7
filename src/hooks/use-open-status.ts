import type { Schedule } from '@/lib/catalogue';
import { koreaTime, openStatus } from '@/lib/hours';
import { useGuide } from '@/store/use-catalogue';
import { useDayNames } from './use-day-names';
import { useNow } from './use-now';
import { useText } from './use-text';

/** Open or closed by Korea's clock, and when that next changes, in words. Undefined when no hours are listed. */
export function useOpenStatus(schedule: Schedule | undefined) {
  const { t } = useText();
  const names = useDayNames();
  const now = useNow();
  const { holidays } = useGuide();
  if (!schedule) return undefined;

  const { open, until, pastLastEntry } = openStatus(schedule, now, holidays);
  const label = t(open ? 'hours.openNow' : 'hours.closedNow');
  if (!until) return { open, label, pastLastEntry, next: open ? t('hours.allDay') : '' };

  // Closing at midnight belongs to the day that ends.
  const atMidnight = open && until.format('HH:mm') === '00:00';
  const day = until.subtract(atMidnight ? 1 : 0, 'day');
  const daysAway = day.diff(koreaTime(now).startOf('day'), 'day');
  const when = daysAway === 0 ? 'today' : daysAway === 1 ? 'tomorrow' : 'later';
  const values = { time: atMidnight ? '24:00' : until.format('HH:mm'), date: names.date(day) };
  return { open, label, pastLastEntry, next: t(`hours.${open ? 'closes' : 'opens'}.${when}`, values) };
}
