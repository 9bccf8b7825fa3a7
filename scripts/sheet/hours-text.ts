import { HOLIDAYS } from '../../src/lib/vocabulary';
import { MONTHS, type Hours } from '../compile/hours';
import { DAY_NAMES } from '../formats/hours-file';
import { simplify } from './simplify';

type Rules = Omit<Hours, 'note'>;
type Span = NonNullable<Hours['open']>[number];
type Closed = NonNullable<Hours['closed']>;
/** Days or months: things that come round again, so that `Nov-Feb` is a range. */
type Cycle<T> = { values: readonly T[]; names: string[] };

const WEEK = { values: DAY_NAMES, names: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ') };
const YEAR = {
  values: MONTHS,
  names: 'January February March April May June July August September October November December'.split(' '),
};
const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th'];
const ALWAYS = ['always', 'alwaysopen', '상시개방'];
const ON_HOLIDAY = { open: 'open on holidays', nextDay: 'open on holidays and closed the next day' };
const SPAN = /^(\D*)(\d\d?:\d\d)-(\d\d?:\d\d)(?:,? ?last entry (\d\d?:\d\d))?$/;

export const HOURS_EXAMPLE = 'Mar-Oct 09:00-19:00 last entry 18:00; Nov-Feb 09:00-18:00; closed Mon, 01-01, seollal';

function writeCycle<T>({ values, names }: Cycle<T>, items: readonly T[] = []): string {
  const runs: number[][] = [];
  for (const index of items.map((item) => values.indexOf(item))) {
    const run = runs.at(-1);
    if (run?.at(-1) === (index + values.length - 1) % values.length) run.push(index);
    else runs.push([index]);
  }
  return runs
    .map((run) => run.map((index) => names[index]?.slice(0, 3)))
    .map((run) => (run.length > 2 ? `${run[0]}-${run.at(-1)}` : run.join(', ')))
    .join(', ');
}

/** `mon` or `mon-fri`; empty if the word is neither. */
function readCycle<T>({ values, names }: Cycle<T>, word: string): T[] {
  const ends = word.split('-').map((end) => names.findIndex((name) => end[2] && name.toLowerCase().startsWith(end)));
  const [first = -1, last = first] = ends;
  if (ends.length > 2 || ends.includes(-1)) return [];
  return [...values, ...values].slice(first, (last < first ? last + values.length : last) + 1);
}

const writeSpan = ({ months, days, from, to, lastEntry }: Span) =>
  [writeCycle(YEAR, months), writeCycle(WEEK, days), `${from}-${to}`, lastEntry && `last entry ${lastEntry}`]
    .filter(Boolean)
    .join(' ');

/** All of a site's hours in one cell, in a form that no spreadsheet takes for a time, a date or a sum. */
export function writeHours({ always, open = [], marketDays, closed = {} }: Rules): string {
  const { weekly, nth = [], dates = [], holidays = [], onHoliday } = closed;
  const nthDays = nth.map(({ week, day }) => `${ORDINALS[week - 1]} ${writeCycle(WEEK, [day])}`);
  const closures = [writeCycle(WEEK, weekly), ...nthDays, ...dates, ...holidays].filter(Boolean).join(', ');
  return [
    always && 'always',
    ...open.map(writeSpan),
    marketDays && `market days ${marketDays.join(', ')}`,
    closures && `closed ${closures}`,
    onHoliday && ON_HOLIDAY[onHoliday],
  ]
    .filter(Boolean)
    .join('; ');
}

const extend = <T>(list: T[] | undefined, items: T[]) => (items.length > 0 ? [...(list ?? []), ...items] : list);

function readSpan(clause: string): Span {
  const [, when = '', from, to, lastEntry] = SPAN.exec(clause) ?? [];
  if (!from || !to) throw new Error(`"${clause}" cannot be read; write hours like: ${HOURS_EXAMPLE}`);
  const pad = (time: string) => time.padStart('HH:mm'.length, '0');
  if (pad(to) !== to && pad(to) < pad(from)) {
    throw new Error(`${to} could be morning or afternoon; use the 24-hour clock, with two digits`);
  }
  const span: Span = { months: undefined, days: undefined, from: pad(from), to: pad(to) };
  for (const word of when.split(/[ ,]+/).filter(Boolean)) {
    const [months, days] = [readCycle(YEAR, word), readCycle(WEEK, word)];
    if (months.length + days.length === 0)
      throw new Error(`"${word}" is not a day or a month; write Mon-Fri or Mar-Oct`);
    Object.assign(span, { months: extend(span.months, months), days: extend(span.days, days) });
  }
  return { ...span, lastEntry: lastEntry && pad(lastEntry) };
}

function addClosure(closed: Closed | undefined, item: string): Closed {
  const [ordinal = '', dayName = ''] = item.split(/ (.*)/);
  const week = ORDINALS.indexOf(ordinal) + 1;
  const nth = week > 0 ? readCycle(WEEK, dayName).map((day) => ({ week, day })) : [];
  const weekly = readCycle(WEEK, item);
  const dates = /^(\d{4}-)?\d\d-\d\d$/.test(item) ? [item] : [];
  const holidays = HOLIDAYS.filter((holiday) => simplify(holiday) === simplify(item));
  if (nth.length + weekly.length + dates.length + holidays.length === 0) {
    throw new Error(`"${item}" is not a closed day; write Mon, 3rd Mon, 01-31, 2027-01-31 or ${HOLIDAYS.join(', ')}`);
  }
  return {
    weekly: extend(closed?.weekly, weekly),
    nth: extend(closed?.nth, nth),
    dates: extend(closed?.dates, dates),
    holidays: extend(closed?.holidays, holidays),
    onHoliday: closed?.onHoliday,
  };
}

function addClause(rules: Rules, clause: string): Rules {
  if (ALWAYS.includes(simplify(clause))) return { ...rules, always: true };
  const onHoliday = (['open', 'nextDay'] as const).find((rule) => simplify(ON_HOLIDAY[rule]) === simplify(clause));
  if (onHoliday) return { ...rules, closed: { ...rules.closed, onHoliday } };

  const [, keyword, list = ''] = /^(closed|market days):? (.+)$/.exec(clause) ?? [];
  const items = list.split(/ ?, ?/);
  if (keyword === 'closed') return { ...rules, closed: items.reduce(addClosure, rules.closed) };
  if (!keyword) return { ...rules, open: extend(rules.open, [readSpan(clause)]) };
  if (!items.every((item) => /^\d\d?$/.test(item))) throw new Error('write market days like: market days 2, 7, 12');
  return { ...rules, marketDays: extend(rules.marketDays, items.map(Number)) };
}

/** The reverse of `writeHours`, in any letter case and with any dash. Throws words for the curator. */
export function readHours(text: string): Rules {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .split(/[;\n]/)
    .map((clause) =>
      clause
        .trim()
        .replace(/\s+/g, ' ')
        .replace(/ ?[\p{Pd}~∼] ?| to /gu, '-'),
    )
    .filter(Boolean)
    .reduce(addClause, { always: undefined, open: undefined, marketDays: undefined, closed: undefined });
}
