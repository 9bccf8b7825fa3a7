import * as presets from '@hyunbinseo/holidays-kr/all';
import type { HolidayCalendar } from '../../src/lib/catalogue';
import type { Holiday } from '../../src/lib/vocabulary';

const FESTIVAL_DAYS: Record<string, Holiday> = {
  '설날 전날': 'seollalEve',
  설날: 'seollal',
  '설날 다음 날': 'seollalNext',
  '추석 전날': 'chuseokEve',
  추석: 'chuseok',
  '추석 다음 날': 'chuseokNext',
};

/**
 * The two newest announced years. The gazette runs at most a year ahead, so they include this one, and since the
 * clock plays no part, unchanged content makes the same catalogue on any day.
 */
export function compileHolidays(): HolidayCalendar {
  const announced = Object.values(presets).flatMap((year) => Object.entries<readonly string[]>(year));
  const lastYear = Math.max(...announced.map(([date]) => Number(date.slice(0, 4))));
  const days = announced
    .filter(([date]) => date >= `${lastYear - 1}`)
    .map(([date, names]): [string, Holiday[]] => [
      date,
      ['public', ...names.flatMap((name) => FESTIVAL_DAYS[name] ?? [])],
    ]);
  return { until: `${lastYear}-12-31`, days: Object.fromEntries(days) };
}
