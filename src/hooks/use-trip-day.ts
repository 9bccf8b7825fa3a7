import dayjs, { type Dayjs } from 'dayjs';
import { isoDate, koreaTime } from '@/lib/hours';
import { useTrip } from '@/store/use-trip';
import { useNow } from './use-now';

/** The day that Saved is planned for, by Korea's calendar. One that has passed gives way to today. */
export function useTripDay() {
  const today = isoDate(koreaTime(useNow()));
  const planned = useTrip(({ day }) => (day && day > today ? day : today));
  const update = useTrip((state) => state.update);
  return {
    today: dayjs.utc(today),
    day: dayjs.utc(planned),
    choose: (day: Dayjs) => update({ day: isoDate(day) }),
  };
}
