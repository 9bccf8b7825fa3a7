import dayjs from 'dayjs';
import fc from 'fast-check';
import { isoDate, openStatus } from '@/lib/hours';
import { formatBytes, isReadyOffline, offlineFiles } from '@/lib/offline';
import { planIds, planPath } from '@/lib/share-links';
import { visitOn, weeksOf } from '@/lib/trip';
import { inventSite } from '../../support/fixture-catalogue';
import { holds } from '../../support/property';

const HOLIDAYS = {
  until: '2027-12-31',
  days: { '2027-02-06': ['public'], '2027-02-07': ['public', 'seollal'], '2027-02-08': ['public'] },
};
const SPANS = [{ open: '09:00', close: '18:00' }];

const createDayArbitrary = (maxOffset) => fc.nat(maxOffset).map((offset) => dayjs.utc('2027-02-01').add(offset, 'day'));
const scheduleArbitrary = fc.record(
  {
    spans: fc.constant(SPANS),
    closedWeekly: fc.subarray([0, 1, 2]),
    monthDays: fc.subarray([2, 7, 8, 9, 12], { minLength: 1 }),
    closedHolidays: fc.subarray(['public', 'seollal']),
    onHoliday: fc.constantFrom('open', 'nextDay'),
  },
  { requiredKeys: ['spans'] },
);

describe('visitOn', () => {
  test('agrees with the site page’s "Open now" at noon in Korea', () => {
    holds(
      fc.property(scheduleArbitrary, createDayArbitrary(14), (schedule, day) => {
        const { open } = openStatus(schedule, Date.parse(`${isoDate(day)}T12:00+09:00`), HOLIDAYS);
        expect(visitOn({ schedule, hours: [] }, day, HOLIDAYS).outlook).toBe(open ? 'open' : 'closed');
      }),
    );
  });

  test('never reports a site without opening hours as open', () => {
    holds(
      fc.property(scheduleArbitrary, createDayArbitrary(14), (schedule, day) => {
        expect(visitOn({ schedule: { ...schedule, spans: [] }, hours: [] }, day, HOLIDAYS).outlook).not.toBe('open');
      }),
    );
  });

  test('reports a known closed day of a site without opening hours', () => {
    const site = { schedule: { spans: [], closedWeekly: [1] }, hours: [] };
    expect(visitOn(site, dayjs.utc('2027-01-11'), HOLIDAYS).outlook).toBe('closed');
  });
});

describe('weeksOf', () => {
  test('contains each day of the month once, in order', () => {
    holds(
      fc.property(createDayArbitrary(4000), (month) => {
        const expectedDates = Array.from({ length: month.daysInMonth() }, (_, index) => index + 1);
        expect(
          weeksOf(month)
            .flat()
            .map((day) => day.date()),
        ).toEqual(expectedDates);
      }),
    );
  });

  test('indexes every week after the first by weekday', () => {
    holds(
      fc.property(createDayArbitrary(4000), (month) =>
        weeksOf(month)
          .slice(1)
          .every((week) => week.every((day, index) => day.day() === index)),
      ),
    );
  });
});

describe('offline files', () => {
  const EXPECTED_PATHS = ['thumbnail.webp', 'photo.webp', 'en.m4a', 'en.vtt', 'ko.vtt'];
  const site = inventSite('lantern-cape', {
    thumbnailPath: 'thumbnail.webp',
    photoPath: 'photo.webp',
    narrationPath: 'en.m4a',
    narration: { en: { audioPath: 'en.m4a', transcriptPath: 'en.vtt' }, ko: { transcriptPath: 'ko.vtt' } },
  });

  test('are the pictures, audio and transcripts, without duplicates or videos', () => {
    expect(offlineFiles(site)).toEqual(EXPECTED_PATHS);
  });

  test('make a site ready only when all are cached', () => {
    holds(
      fc.property(fc.subarray(EXPECTED_PATHS), (cachedPaths) => {
        expect(isReadyOffline(site, new Set(cachedPaths))).toBe(cachedPaths.length === EXPECTED_PATHS.length);
      }),
    );
  });
});

test.each([
  [0, '0 MB'],
  [1, '1 kB'],
  [999_000, '999 kB'],
  [999_001, '1 MB'],
  [21_440_000, '21.4 MB'],
])('formatBytes(%d) is "%s"', (bytes, expected) => {
  expect(formatBytes(bytes)).toBe(expected);
});

test('a plan link round-trips its site ids in order', () => {
  const idArbitrary = fc.string({ unit: 'grapheme', minLength: 1 }).filter((id) => !id.includes(','));
  holds(
    fc.property(fc.uniqueArray(idArbitrary), (ids) => {
      const { searchParams } = new URL(planPath(ids, '2027-01-12'), 'https://guide.example');
      expect(planIds(searchParams.get('plan'))).toEqual(ids);
    }),
  );
});
