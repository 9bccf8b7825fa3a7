import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import fc from 'fast-check';
import { koreaTime, lacksHolidays, openStatus, planDay, scheduleOf } from '@/lib/hours';
import { holds } from '../../support/property';

dayjs.extend(timezone);

const at = (koreanClock) => Date.parse(`${koreanClock}+09:00`);
const day = (date) => koreaTime(at(`${date}T00:00`));
const NINE_TO_SIX = [{ open: '09:00', close: '18:00' }];
const CALENDAR = {
  until: '2027-12-31',
  days: {
    '2027-02-06': ['public', 'seollalEve'],
    '2027-02-07': ['public', 'seollal'],
    '2027-02-08': ['public', 'seollalNext'],
    '2027-02-09': ['public'],
  },
};

function status(schedule, clock) {
  const { open, until } = openStatus(schedule, at(clock), CALENDAR);
  return [open, until?.format('MM-DD HH:mm')];
}
const closedOn = (schedule, dates) => dates.map((date) => planDay(schedule, day(date), CALENDAR).closed);

test('Friday-only hours are open at 01:00 UTC on a Friday, even in an engine without Intl', () => {
  const fridays = scheduleOf({ hours: [{ day: 5, open: '09:00', close: '18:00' }] });
  const intl = jest.replaceProperty(globalThis, 'Intl', undefined);
  const instant = Date.parse('2027-01-08T01:00Z');
  expect(koreaTime(instant).format('dddd HH:mm')).toBe('Friday 10:00');
  expect(openStatus(fridays, instant).open).toBe(true);
  intl.restore();
});

test('no hours is not the same as closed', () => {
  expect(scheduleOf({ hours: [] })).toBeUndefined();
});

test.each([
  ['2027-01-08T08:59', false, '01-08 09:00'],
  ['2027-01-08T09:00', true, '01-08 12:00'],
  ['2027-01-08T12:00', false, '01-08 20:00'],
  ['2027-01-09T01:59', true, '01-09 02:00'],
  ['2027-01-09T02:00', false, '01-15 09:00'],
])('with a break and a span past midnight, at %s', (clock, open, until) => {
  const spans = [
    { days: [5], open: '20:00', close: '02:00' },
    { days: [5], open: '09:00', close: '12:00' },
  ];
  expect(status({ spans }, clock)).toEqual([open, until]);
});

test('whole days join up, and an always-open place never closes', () => {
  const allDay = { open: '00:00', close: '24:00' };
  expect(status({ spans: [{ ...allDay, days: [5, 6] }] }, '2027-01-08T23:59')).toEqual([true, '01-10 00:00']);
  expect(status({ spans: [allDay] }, '2027-01-08T23:59')).toEqual([true, undefined]);
});

test('00:00 to 00:00 is not open', () => {
  expect(status({ spans: [{ open: '00:00', close: '00:00' }] }, '2027-01-08T10:00')).toEqual([false, undefined]);
});

test('a five-day market opens on its days of the month only', () => {
  const market = { spans: NINE_TO_SIX, monthDays: [2, 7, 12, 17, 22, 27] };
  expect(status(market, '2027-01-07T10:00')).toEqual([true, '01-07 18:00']);
  expect(status(market, '2027-01-28T10:00')).toEqual([false, '02-02 09:00']);
});

test('a season ends with its last month', () => {
  const summer = { spans: [{ ...NINE_TO_SIX[0], months: [7, 8] }] };
  expect(status(summer, '2027-08-31T18:00')).toEqual([false, '07-01 09:00']);
  expect(closedOn(summer, ['2027-09-01'])).toEqual(['season']);
});

test('the third Monday, a fixed date and a lunar holiday each close it', () => {
  const rules = { closedNth: [{ week: 3, day: 1 }], closedDates: ['01-01'], closedHolidays: ['seollal'] };
  const dates = ['2027-01-11', '2027-01-18', '2028-01-01', '2027-02-06', '2027-02-07'];
  expect(closedOn({ spans: NINE_TO_SIX, ...rules }, dates)).toEqual([
    undefined,
    'regular',
    'holiday',
    undefined,
    'holiday',
  ]);
});

test.each([
  [undefined, ['regular', undefined, undefined]],
  ['open', [undefined, undefined, undefined]],
  ['nextDay', [undefined, undefined, 'regular']],
])('a Monday closure within a run of holidays, with onHoliday %s', (onHoliday, closed) => {
  const schedule = { spans: NINE_TO_SIX, closedWeekly: [1], onHoliday };
  expect(closedOn(schedule, ['2027-02-08', '2027-02-09', '2027-02-10'])).toEqual(closed);
});

test('says when the last entry has passed, and when the holiday dates have run out', () => {
  const schedule = { spans: [{ ...NINE_TO_SIX[0], lastEntry: '17:00' }], closedHolidays: ['seollal'] };
  expect(openStatus(schedule, at('2027-01-08T17:00')).pastLastEntry).toBe(false);
  expect(openStatus(schedule, at('2027-01-08T17:01')).pastLastEntry).toBe(true);
  expect(lacksHolidays(schedule, day('2027-12-31'), CALENDAR)).toBe(false);
  expect(lacksHolidays(schedule, day('2028-01-01'), CALENDAR)).toBe(true);
});

test('agrees with the time-zone database on any weekly hours, and changes exactly when it says', () => {
  const time = fc.nat(47).map((half) => `${String(half >> 1).padStart(2, '0')}:${half % 2 ? '30' : '00'}`);
  const rows = fc.array(fc.record({ day: fc.nat(6), open: time, close: time }), { minLength: 1 });
  const minute = fc.nat(600_000).map((n) => Date.UTC(2027, 0) + n * 60_000);
  holds(
    fc.property(rows, minute, (hours, now) => {
      function isOpen(instant) {
        const seoul = dayjs(instant).tz('Asia/Seoul');
        const clock = seoul.format('HH:mm');
        return hours.some(({ day, open, close }) =>
          close >= open
            ? day === seoul.day() && open <= clock && clock < close
            : (day === seoul.day() && open <= clock) || ((day + 1) % 7 === seoul.day() && clock < close),
        );
      }
      const { open, until } = openStatus(scheduleOf({ hours }), now);
      expect(open).toBe(isOpen(now));
      if (!until) return;
      const change = until.subtract(9, 'hour').valueOf();
      expect([isOpen(change - 60_000), isOpen(change)]).toEqual([open, !open]);
    }),
  );
});
