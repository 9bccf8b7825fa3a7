import { compileSchedule, DAY_MINUTES, overlaps, summariseWeek, toInterval, type Hours } from '../compile/hours';
import type { Remark } from './explain';

type Span = NonNullable<Hours['open']>[number];

/** A span that runs on into the next morning past this is far more likely typed backwards. */
const LATEST_NIGHT_CLOSE = DAY_MINUTES + 6 * 60;
const LEAP_YEAR = 2028;

const share = <T>(a: T[] | undefined, b: T[] | undefined) => !a || !b || a.some((item) => b.includes(item));
const intervalOf = ({ from, to }: Span) => toInterval(from, to);
const clash = (a: Span, b: Span) =>
  share(a.days, b.days) && share(a.months, b.months) && overlaps([intervalOf(a)], [intervalOf(b)]).length > 0;

function isRealDate(date: string): boolean {
  const full = date.length === 'MM-DD'.length ? `${LEAP_YEAR}-${date}` : date;
  return new Date(full).toJSON()?.startsWith(full) ?? false;
}

function findSpanFault(span: Span, earlier: Span[]): string | undefined {
  const { from, to, lastEntry } = span;
  if (from === '24:00') return 'nothing opens at 24:00; write 00:00';
  if (from === to) return `it opens and closes at ${from}; all day is 00:00 to 24:00`;
  if (intervalOf(span).to > LATEST_NIGHT_CLOSE) {
    return `it closes at ${to}, before it opens at ${from}; if it really stays open all night, split the hours at 24:00`;
  }
  if (lastEntry && toInterval(from, lastEntry).to > intervalOf(span).to) {
    return `the last entry at ${lastEntry} is outside ${from} to ${to}`;
  }
  const other = earlier.find((candidate) => clash(candidate, span));
  return (
    other && `${from} to ${to} overlaps ${other.from} to ${other.to} on the same days; give each its days or months`
  );
}

/** Hours that fit the format and still cannot be true. */
export function findImpossibleHours(hours: Hours): Remark[] {
  const { always, open = [], closed } = hours;
  const remarks: Remark[] = open.flatMap((span, index) => {
    const message = findSpanFault(span, open.slice(0, index));
    return message ? { path: ['open', index], message } : [];
  });
  if (always && open.length > 0) {
    remarks.push({ path: [], message: 'give either opening times or "always", not both' });
  } else if (
    (always || open.length > 0) &&
    remarks.length === 0 &&
    summariseWeek(compileSchedule(hours)).length === 0
  ) {
    remarks.push({ path: ['closed', 'weekly'], message: 'it is closed on every day that it opens' });
  }
  for (const [index, date] of (closed?.dates ?? []).entries()) {
    if (!isRealDate(date))
      remarks.push({ path: ['closed', 'dates', index], message: `${date} is not a day of the year` });
  }
  return remarks;
}
