import fc from 'fast-check';
import { distanceM, formatDistance, moveBy } from '@/lib/geo';
import { dialNumber } from '@/lib/phone';
import { isDue } from '@/lib/position';
import { holds } from '../../support/property';

test.each([
  [0, '0 m'],
  [999.4, '999 m'],
  [999.6, '1.0 km'],
  [1450, '1.5 km'],
  [64_240, '64.2 km'],
])('%d m reads %s', (metres, words) => {
  expect(formatDistance(metres)).toBe(words);
});

test('a degree of latitude is 111.2 km', () => {
  expect(formatDistance(distanceM({ lat: 33, lng: 126 }, { lat: 34, lng: 126 }))).toBe('111.2 km');
});

test('a position is due after 5 s or 20 m, whichever comes first', () => {
  const last = { lat: 33.4, lng: 126.5, accuracyM: 5, at: 0 };
  holds(
    fc.property(fc.nat(10_000), fc.nat(40), fc.nat(359), (ms, metres, bearing) => {
      const next = { ...last, ...moveBy(last, metres + 0.5, bearing), at: ms };
      expect(isDue(last, next)).toBe(ms >= 5000 || metres >= 20);
    }),
  );
});

test.each([
  ['064-710-7911~2', '0647107911'],
  ['안내소 (064) 710-7911, 7912', '0647107911'],
  ['+82 64 710 7911', '+82647107911'],
  ['1330', '1330'],
])('%s dials %s', (listed, digits) => {
  expect(dialNumber(listed)).toBe(digits);
});
