import fc from 'fast-check';
import { degreesToPercent, directionOf, formatSlope, gradeOf, slopeBand } from '@/lib/route/slope';
import { holds } from '../../support/property';
import { slopeArbitrary } from './arbitraries';

test.each([
  [2, '3.5%', 'gentle'],
  [3, '5.2%', 'moderate'],
  [4, '7.0%', 'moderate'],
  [5, '8.8%', 'steep'],
  [12, '21.3%', 'steep'],
])('%d° is labelled %s and is %s', (degrees, expectedLabel, expectedBand) => {
  const slopePct = degreesToPercent(degrees);
  expect([formatSlope(slopePct), slopeBand(slopePct)]).toEqual([expectedLabel, expectedBand]);
});

test.each([
  [4.99, 'gentle', '4.99%'],
  [4.996, 'moderate', '5.0%'],
  [5, 'moderate', '5.0%'],
  [8.33, 'moderate', '8.3%'],
  [100 / 12, 'moderate', '8.3%'],
  [8.34, 'steep', '8.34%'],
])('at the boundaries, %d is %s and labelled %s', (slopePct, expectedBand, expectedLabel) => {
  expect([slopeBand(slopePct), formatSlope(slopePct)]).toEqual([expectedBand, expectedLabel]);
});

test('a label never contradicts its colour', () => {
  const thousandths = fc.oneof(fc.integer({ min: 4900, max: 5100 }), fc.integer({ min: 8200, max: 8500 }));
  holds(
    fc.property(thousandths, (value) => {
      expect(slopeBand(parseFloat(formatSlope(value / 1000)))).toBe(slopeBand(value / 1000));
    }),
  );
});

test('colour and label do not depend on the sign', () => {
  holds(
    fc.property(slopeArbitrary, (slopePct) => {
      expect([slopeBand(-slopePct), formatSlope(-slopePct)]).toEqual([slopeBand(slopePct), formatSlope(slopePct)]);
    }),
  );
});

test('a positive slope is uphill and a negative one downhill', () => {
  holds(
    fc.property(slopeArbitrary.map(Math.abs), (magnitude) => {
      expect([directionOf({ slopePct: magnitude }), directionOf({ slopePct: -magnitude })]).toEqual(['up', 'down']);
    }),
  );
});

test('the sign gives no direction where the survey gave none', () => {
  holds(fc.property(slopeArbitrary, (slopePct) => directionOf({ slopePct, noDirection: true }) === undefined));
});

test('a segment without a reading is unreported, not level', () => {
  expect(gradeOf({ slopePct: null })).toBe('unreported');
});
