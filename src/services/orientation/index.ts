import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { add, createPoseTracker, lengthOf, scale, type Pose, type Vector } from '@/lib/pose';
import type { OrientationService } from './types';

const INTERVAL_MS = 16;
/** The system grades its compass from 0 to 3. */
const LEAST_GOOD_GRADE = 2;
/** In microteslas. A field outside the Earth's range comes from a magnet, a motor or a lost calibration. */
const EARTH_FIELD = { least: 22, most: 68 };

function watchUp(hasGyroscope: boolean, onUp: (up: Vector) => void) {
  if (!hasGyroscope) {
    Accelerometer.setUpdateInterval(INTERVAL_MS);
    // At rest, iOS reports the pull of gravity and Android the push against it.
    return Accelerometer.addListener((reading) => onUp(scale(reading, Platform.OS === 'ios' ? -1 : 1)));
  }
  DeviceMotion.setUpdateInterval(INTERVAL_MS);
  return DeviceMotion.addListener(({ acceleration, accelerationIncludingGravity }) => {
    // Android leaves each out until its sensor has spoken. Their difference is free of the hand's shaking.
    if (acceleration && accelerationIncludingGravity) onUp(add(acceleration, scale(accelerationIncludingGravity, -1)));
  });
}

function watchPose(hasGyroscope: boolean, onPose: (pose: Pose) => void) {
  const track = createPoseTracker();
  let up: Vector | undefined;
  let grade = LEAST_GOOD_GRADE;

  // The system's own heading is for a phone lying flat, so only its grade is used. It needs location permission.
  const grading = watchHeadingAsync(({ accuracy }) => (grade = accuracy)).catch(() => undefined);
  const gravity = watchUp(hasGyroscope, (reading) => (up = reading));
  Magnetometer.setUpdateInterval(INTERVAL_MS);
  const magnetism = Magnetometer.addListener((field) => {
    const strength = lengthOf(field);
    const good = grade >= LEAST_GOOD_GRADE && strength >= EARTH_FIELD.least && strength <= EARTH_FIELD.most;
    if (up) onPose({ ...track({ up, field }, Date.now()), compass: good ? 'good' : 'poor' });
  });

  return () => {
    gravity.remove();
    magnetism.remove();
    void grading.then((subscription) => subscription?.remove());
  };
}

export const createOrientationService = (): OrientationService => ({
  // The permission that expo-sensors offers is for counting steps; these sensors need none.
  checkPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  watch(onPose, onMissing) {
    let wanted = true;
    let stop: (() => void) | undefined;
    void Promise.all([Magnetometer.isAvailableAsync(), DeviceMotion.isAvailableAsync()]).then(
      ([hasCompass, hasGyroscope]) => {
        if (!wanted) return;
        if (hasCompass) stop = watchPose(hasGyroscope, onPose);
        else onMissing?.();
      },
    );
    return () => {
      wanted = false;
      stop?.();
    };
  },
});
