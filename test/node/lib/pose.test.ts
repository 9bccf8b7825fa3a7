import fc from 'fast-check';
import { attitudeFromAngles, createPoseTracker, turnBetween } from '@/lib/pose';
import { holds } from '../../support/property';
import { computeAttitude } from '../../support/sensor-model';

const degrees = (min, max) => fc.double({ min, max, noNaN: true });
const measurePose = (attitude) => createPoseTracker()(attitude, 0);

test('an upright phone yields the true bearing and pitch of its camera at any roll', () => {
  holds(
    fc.property(degrees(0, 360), degrees(-49, 49), degrees(0, 360), (bearing, pitch, roll) => {
      const pose = measurePose(computeAttitude({ bearing, pitch, roll }));
      expect(turnBetween(bearing, pose.bearing)).toBeCloseTo(0);
      expect(pose.pitch).toBeCloseTo(pitch);
    }),
  );
});

test.each([0, 90, 270])('lowering the phone from upright to flat at roll %d° keeps the bearing', (roll) => {
  const trackPose = createPoseTracker();
  for (let step = 0; step <= 90; step++) {
    const pose = trackPose(computeAttitude({ bearing: 200, pitch: -step, roll }), step * 1000);
    expect(pose.bearing).toBeCloseTo(200, 1);
  }
});

test('the smoothed bearing never jumps while turning through north', () => {
  holds(
    fc.property(degrees(0.2, 4), fc.constantFrom(-1, 1), (stepDeg, direction) => {
      const trackPose = createPoseTracker();
      const bearings = Array.from({ length: 60 }, (_, frame) => {
        return trackPose(computeAttitude({ bearing: (frame - 20) * stepDeg * direction }), frame * 16).bearing;
      });
      const turns = bearings.slice(1).map((bearing, index) => turnBetween(bearings[index], bearing) * direction);
      expect(Math.min(...turns)).toBeGreaterThan(0);
      expect(Math.max(...turns)).toBeLessThan(stepDeg * 1.1);
    }),
  );
});

test('smoothing reduces ±5° of compass noise to under 1°', () => {
  const trackPose = createPoseTracker();
  trackPose(computeAttitude({ bearing: 0 }), 0);
  for (let frame = 1; frame < 30; frame++) {
    const { bearing } = trackPose(computeAttitude({ bearing: frame % 2 ? 5 : 355 }), frame * 16);
    expect(Math.abs(turnBetween(0, bearing))).toBeLessThan(1);
  }
});

test.each([
  ['upright', [270, 90, 0]],
  ['flat', [270, 0, 0]],
  ['in landscape', [0, 0, -90]],
  ['upright in Safari, where alpha is arbitrary', [123, 80, 0, 90]],
])("a browser's angles for a phone facing magnetic east, %s, give 82.2°", (_, angles) => {
  expect(measurePose(attitudeFromAngles(...angles)).bearing).toBeCloseTo(82.2);
});
