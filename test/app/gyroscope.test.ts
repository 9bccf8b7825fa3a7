import { DeviceMotion } from 'expo-sensors';
import { RADIANS, turnBetween } from '@/lib/pose';
import { createGyroscopeService } from '@/services/gyroscope';

/** The direction that the service emits for Euler angles in degrees. */
function readDirection(alpha, beta, gamma) {
  const onDirection = jest.fn();
  const unsubscribe = createGyroscopeService().watch(onDirection, jest.fn());
  DeviceMotion.emit({ rotation: { alpha: alpha * RADIANS, beta: beta * RADIANS, gamma: gamma * RADIANS } });
  unsubscribe();
  return onDirection.mock.lastCall[0];
}

// `alpha` increases anticlockwise seen from above, so a rotation to the right decreases it.
test.each([
  { orientation: 'portrait', beta: 90, gamma: 0 },
  { orientation: 'landscape left', beta: 0, gamma: -90 },
  { orientation: 'landscape right', beta: 0, gamma: 90 },
])('rotating 30° to the right in $orientation increases the bearing by 30°', ({ beta, gamma }) => {
  const before = readDirection(10, beta, gamma);
  const after = readDirection(-20, beta, gamma);
  expect(turnBetween(before.bearing, after.bearing)).toBeCloseTo(30);
});

test('tilting through vertical, where the Euler angles flip, changes only the pitch', () => {
  const below = readDirection(0, 80, 0);
  const above = readDirection(180, 80, 180);
  expect([below.pitch, above.pitch]).toEqual([expect.closeTo(-10), expect.closeTo(10)]);
  expect(turnBetween(below.bearing, above.bearing)).toBeCloseTo(0);
});

test('an event without `rotation` is skipped', () => {
  const onDirection = jest.fn();
  const unsubscribe = createGyroscopeService().watch(onDirection, jest.fn());
  DeviceMotion.emit({});
  unsubscribe();
  expect(onDirection).not.toHaveBeenCalled();
});

test('a device without the sensors is reported as unavailable', async () => {
  DeviceMotion.isAvailableAsync.mockResolvedValueOnce(false);
  const onUnavailable = jest.fn();
  const unsubscribe = createGyroscopeService().watch(jest.fn(), onUnavailable);
  await new Promise(setImmediate);
  unsubscribe();
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
