import fc from 'fast-check';
import { OWN_LIMIT_PCT, ownNeeds, PRESETS } from '@/lib/route/needs';
import { buildRoute } from '../../support/route-builder';

/** In hundredths, as published, with extra weight on the colour boundaries and the presets' limits. */
export const slopeArbitrary = fc
  .tuple(
    fc.oneof(fc.integer({ min: 1, max: 3500 }), fc.constantFrom(499, 500, 800, 801, 833, 834, 1000, 1001, 1200, 1400)),
    fc.constantFrom(1, -1),
  )
  .map(([hundredths, sign]) => (sign * hundredths) / 100);

const readingArbitrary = fc.oneof(
  fc.record({ slopePct: slopeArbitrary, noDirection: fc.constantFrom(undefined, undefined, true) }),
  fc.constantFrom(
    {},
    { slopePct: 0 },
    { reported: 'level' },
    { reported: 'sloped' },
    { reported: 'sloped', direction: 'up' },
    { reported: 'sloped', direction: 'down' },
  ),
);

const geometryArbitrary = fc.record({
  lengthM: fc.integer({ min: 1, max: 200 }),
  // Always northwards, so that the route is never a loop and never crosses itself.
  bearingDeg: fc.integer({ min: -60, max: 60 }),
  noLength: fc.constantFrom(undefined, undefined, undefined, true),
});

const legArbitrary = fc
  .tuple(readingArbitrary, geometryArbitrary)
  .map(([reading, geometry]) => ({ ...reading, ...geometry }));

export const routeArbitrary = fc.array(legArbitrary, { minLength: 1, maxLength: 12 }).map((legs) => buildRoute(legs));

export const needsArbitrary = fc.oneof(
  fc.constantFrom(...Object.values(PRESETS)),
  fc
    .record({ upPct: fc.integer(OWN_LIMIT_PCT), downPct: fc.integer(OWN_LIMIT_PCT), wheels: fc.boolean() })
    .map((limits) => ownNeeds(limits)),
);
