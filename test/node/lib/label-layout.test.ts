import fc from 'fast-check';
import { findOffscreenTarget, layOutLabels } from '@/lib/label-layout';
import { turnBetween, wrapDegrees } from '@/lib/pose';
import { holds } from '../../support/property';

// Bearings cluster around north, where collisions are frequent and the angle wraps.
const bearingArbitrary = fc.integer({ min: -400, max: 400 }).map((tenths) => wrapDegrees(tenths / 10));
const labelsArbitrary = fc.array(
  fc.record({
    bearing: bearingArbitrary,
    width: fc.integer({ min: 90, max: 360 }),
    height: fc.integer({ min: 44, max: 160 }),
  }),
  { minLength: 1, maxLength: 15, size: 'max' },
);
const constraintsArbitrary = fc.record({
  pointsPerDegree: fc.integer({ min: 8, max: 22 }),
  maxHeight: fc.integer({ min: 0, max: 900 }),
  overflowWidth: fc.constant(110),
});

function checkLayouts(assertLayout) {
  holds(
    fc.property(labelsArbitrary, constraintsArbitrary, bearingArbitrary, (labels, constraints, heading) => {
      const projectX = (bearing) => turnBetween(heading, bearing) * constraints.pointsPerDegree;
      assertLayout({ ...layOutLabels(labels, constraints), labels, projectX });
    }),
  );
}

const listPairs = (items) => items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));

test('labels never overlap at any heading', () => {
  checkLayouts(({ positioned, projectX }) => {
    const overlapping = listPairs(positioned).filter(
      ([a, b]) =>
        Math.abs(projectX(a.bearing) - projectX(b.bearing)) < (a.width + b.width) / 2 &&
        a.bottom < b.bottom + b.height &&
        b.bottom < a.bottom + a.height,
    );
    expect(overlapping).toEqual([]);
  });
});

test('overflow buttons never overlap', () => {
  checkLayouts(({ overflows, projectX }) => {
    for (const [a, b] of listPairs(overflows)) {
      expect(Math.abs(projectX(a.bearing) - projectX(b.bearing))).toBeGreaterThan(110);
    }
  });
});

test('every label is either positioned or counted in an overflow', () => {
  checkLayouts(({ positioned, overflows, labels }) => {
    expect(overflows.reduce((sum, { count }) => sum + count, positioned.length)).toBe(labels.length);
  });
});

test('the nearest label is always positioned, and lowest', () => {
  checkLayouts(({ positioned, labels }) => {
    expect(positioned[0]).toEqual({ ...labels[0], bottom: Math.min(...positioned.map(({ bottom }) => bottom)) });
  });
});

test.each([
  ['left', 200],
  ['right', 100],
])('the %s edge hint is the nearest off-screen target on that side', (side, expectedBearing) => {
  const targets = [5, 100, 200, 40, 300].map((bearing) => ({ bearing }));
  expect(findOffscreenTarget(side, targets, 355, 15).bearing).toBe(expectedBearing);
});
