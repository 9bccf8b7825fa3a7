import fc from 'fast-check';
import {
  applyDelta,
  applyStep,
  BUTTON_DELTAS,
  easeView,
  getDragDelta,
  getKeyDelta,
  getPinchDelta,
  getVerticalFieldOfView,
  INITIAL_VIEW,
  MAX_FIELD_OF_VIEW,
  MIN_FIELD_OF_VIEW,
  roundToCompassPoint,
} from '@/lib/panorama/view';
import { RADIANS, turnBetween } from '@/lib/pose';
import { holds } from '../../support/property';

const createRange = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const views = fc.record({
  bearing: createRange(0, 359),
  pitch: createRange(-90, 90),
  fieldOfView: createRange(MIN_FIELD_OF_VIEW, MAX_FIELD_OF_VIEW),
});
const deltas = fc.record({ yaw: createRange(-720, 720), pitch: createRange(-200, 200), zoom: createRange(0.1, 10) });
const sizes = fc.record({ width: createRange(390, 844), height: createRange(390, 844) });
const points = fc.record({ x: createRange(0, 844), y: createRange(0, 844) });

/** The focal length of the perspective camera that the renderer sets up. */
const getFocalLengthPx = (view, size) => size.height / 2 / Math.tan((getVerticalFieldOfView(view, size) / 2) * RADIANS);

test('any sequence of deltas keeps the view within its limits', () => {
  holds(
    fc.property(fc.array(deltas), (sequence) => {
      const { bearing, pitch, fieldOfView } = sequence.reduce(applyDelta, INITIAL_VIEW);
      expect(bearing).toBeGreaterThanOrEqual(0);
      expect(bearing).toBeLessThan(360);
      expect(Math.abs(pitch)).toBeLessThanOrEqual(90);
      expect(fieldOfView).toBeGreaterThanOrEqual(MIN_FIELD_OF_VIEW);
      expect(fieldOfView).toBeLessThanOrEqual(MAX_FIELD_OF_VIEW);
    }),
  );
});

test('a drag from the centre along either axis keeps the scene under the pointer', () => {
  holds(
    fc.property(views, sizes, createRange(-400, 400), (view, size, offsetPx) => {
      const centre = { x: size.width / 2, y: size.height / 2 };
      const { yaw } = getDragDelta(centre, { ...centre, x: centre.x + offsetPx }, view, size);
      const { pitch } = getDragDelta(centre, { ...centre, y: centre.y + offsetPx }, view, size);
      expect(getFocalLengthPx(view, size) * Math.tan(-yaw * RADIANS)).toBeCloseTo(offsetPx);
      expect(getFocalLengthPx(view, size) * Math.tan(pitch * RADIANS)).toBeCloseTo(offsetPx);
    }),
  );
});

test('the rotation of a drag does not depend on its intermediate points', () => {
  holds(
    fc.property(views, sizes, points, points, points, (view, size, start, middle, end) => {
      const first = getDragDelta(start, middle, view, size);
      const second = getDragDelta(middle, end, view, size);
      expect(getDragDelta(start, end, view, size)).toEqual({
        yaw: expect.closeTo(first.yaw + second.yaw),
        pitch: expect.closeTo(first.pitch + second.pitch),
      });
    }),
  );
});

test('rotating the screen keeps the magnification', () => {
  holds(
    fc.property(views, sizes, (view, size) => {
      const rotatedSize = { width: size.height, height: size.width };
      expect(getFocalLengthPx(view, rotatedSize)).toBeCloseTo(getFocalLengthPx(view, size));
    }),
  );
});

test('a button press rotates by less than the visible width at any zoom', () => {
  holds(
    fc.property(views, sizes, (view, size) => {
      const visibleWidthDeg = (2 * Math.atan(size.width / 2 / getFocalLengthPx(view, size))) / RADIANS;
      const rotationDeg = turnBetween(view.bearing, applyStep(view, BUTTON_DELTAS.right).bearing);
      expect(rotationDeg).toBeGreaterThan(0);
      expect(rotationDeg).toBeLessThan(visibleWidthDeg);
    }),
  );
});

test('doubling the distance between two pointers doubles the zoom', () => {
  expect(getPinchDelta({ x: 50, y: 0 }, { x: 100, y: 0 }, { x: 0, y: 0 })).toEqual({ zoom: 2 });
});

test('two pointers on the same pixel leave the zoom unchanged', () => {
  const point = { x: 10, y: 10 };
  expect(getPinchDelta(point, point, point)).toEqual({ zoom: 1 });
});

test('easing stays on the shorter arc to the target', () => {
  holds(
    fc.property(views, views, createRange(0, 500), (view, target, elapsedMs) => {
      const getArc = (from, to) => Math.abs(turnBetween(from.bearing, to.bearing));
      const eased = easeView(view, target, elapsedMs);
      expect(getArc(view, eased) + getArc(eased, target)).toBeCloseTo(getArc(view, target));
    }),
  );
});

test('easing reaches the target within 60 frames, so that rendering stops', () => {
  holds(
    fc.property(views, views, (view, target) => {
      for (let frame = 0; frame < 60; frame++) view = easeView(view, target, 16);
      expect(view).toBe(target);
    }),
  );
});

test('a bearing rounds to the nearest of the eight compass points', () => {
  holds(
    fc.property(views, ({ bearing }) => {
      expect([0, 45, 90, 135, 180, 225, 270, 315]).toContain(roundToCompassPoint(bearing));
      expect(Math.abs(turnBetween(bearing, roundToCompassPoint(bearing)))).toBeLessThanOrEqual(22.5);
    }),
  );
});

test.each(['altKey', 'ctrlKey', 'metaKey'])('an arrow key with %s is left to the browser', (modifier) => {
  expect(getKeyDelta({ key: 'ArrowLeft', [modifier]: true })).toBeUndefined();
});
