import { getForegroundPermissionsAsync, watchHeadingAsync } from 'expo-location';
import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { add, createPoseTracker, lengthOf, scale, type Pose, type Vector } from '@/lib/pose';
import type { OrientationService } from './types';

const UPDATE_INTERVAL_MS = 16;
/** expo-location reports compass calibration from 0 (none) to 3 (high). */
const MIN_CALIBRATION_LEVEL = 2;
/** A field outside the Earth's range indicates magnetic interference or a lost calibration. */
const EARTH_FIELD_MICROTESLA = { min: 22, max: 68 };

function watchUpVector(hasDeviceMotion: boolean, onChange: (up: Vector) => void) {
  if (!hasDeviceMotion) {
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    // At rest, the reading points down on iOS and up on Android.
    return Accelerometer.addListener((reading) => onChange(scale(reading, Platform.OS === 'ios' ? -1 : 1)));
  }
  DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
  return DeviceMotion.addListener(({ acceleration, accelerationIncludingGravity }) => {
    // Android omits each field until its sensor's first event.
    if (!acceleration || !accelerationIncludingGravity) return;
    // The difference excludes hand movement, and points up on both platforms.
    onChange(add(acceleration, scale(accelerationIncludingGravity, -1)));
  });
}

/** Only the accuracy of the system heading is used: on Android its value assumes that the phone lies flat. */
async function watchCalibrationLevel(onChange: (level: number) => void) {
  // Without location permission, Android accepts the watch, but removing it raises an unhandled rejection.
  const { granted } = await getForegroundPermissionsAsync();
  return granted ? watchHeadingAsync(({ accuracy }) => onChange(accuracy)) : undefined;
}

function watchPose(hasDeviceMotion: boolean, onPose: (pose: Pose) => void) {
  const trackPose = createPoseTracker();
  let up: Vector | undefined;
  let calibrationLevel = MIN_CALIBRATION_LEVEL;

  const pendingCalibration = watchCalibrationLevel((level) => (calibrationLevel = level)).catch(() => undefined);
  const upSubscription = watchUpVector(hasDeviceMotion, (vector) => (up = vector));
  Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  const fieldSubscription = Magnetometer.addListener((field) => {
    if (!up) return;
    const strength = lengthOf(field);
    const isEarthField = strength >= EARTH_FIELD_MICROTESLA.min && strength <= EARTH_FIELD_MICROTESLA.max;
    const compass = isEarthField && calibrationLevel >= MIN_CALIBRATION_LEVEL ? 'good' : 'poor';
    onPose({ ...trackPose({ up, field }, Date.now()), compass });
  });

  return () => {
    upSubscription.remove();
    fieldSubscription.remove();
    void pendingCalibration.then((subscription) => subscription?.remove());
  };
}

export const createOrientationService = (): OrientationService => ({
  // The permission that expo-sensors offers is for the pedometer; these sensors need none.
  checkPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  watch(onPose, onMissing) {
    let cancelled = false;
    let stopWatching: (() => void) | undefined;
    void Promise.all([Magnetometer.isAvailableAsync(), DeviceMotion.isAvailableAsync()]).then(
      ([hasMagnetometer, hasDeviceMotion]) => {
        if (cancelled) return;
        if (hasMagnetometer) stopWatching = watchPose(hasDeviceMotion, onPose);
        else onMissing?.();
      },
    );
    return () => {
      cancelled = true;
      stopWatching?.();
    };
  },
});
