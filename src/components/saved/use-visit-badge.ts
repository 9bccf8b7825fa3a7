import type { Dayjs } from 'dayjs';
import Clock from 'lucide-react-native/icons/clock';
import { useScheduleWords } from '@/hooks/use-schedule-words';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { isAllDay } from '@/lib/hours';
import { visitOn } from '@/lib/trip';
import { useGuide } from '@/store/use-catalogue';
import { VALUE_LOOKS } from '../ui/symbols';

export const OUTLOOK_LOOKS = {
  open: { ...VALUE_LOOKS.yes, icon: Clock },
  closed: VALUE_LOOKS.no,
  unknown: VALUE_LOOKS.unknown,
};

/** Says whether a site is open on a day, with its hours or the reason why not. */
export function useVisitBadge() {
  const { t } = useText();
  const words = useScheduleWords();
  const { holidays } = useGuide();

  function describe({ outlook, plan }: ReturnType<typeof visitOn>) {
    if (!plan) return t('hours.notListed');
    const hours = words.dayPlan(plan);
    if (outlook === 'unknown') return t('trip.mayClose', { hours });
    return plan.closed || plan.spans.some(isAllDay) ? hours : t('trip.openHours', { hours });
  }

  return (site: Site, day: Dayjs) => {
    const visit = visitOn(site, day, holidays);
    return { ...OUTLOOK_LOOKS[visit.outlook], label: describe(visit) };
  };
}
