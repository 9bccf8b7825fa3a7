import { DeviceMotion } from 'expo-sensors';
import { attitudeFromAngles, createPoseTracker, RADIANS } from '@/lib/pose';
import type { GyroscopeService } from './types';

const UPDATE_INTERVAL_MS = 16;

/**
 * Uses the system's gyroscope-fused attitude. The orientation service reads the raw magnetometer instead, which gives
 * true north but is too noisy for a full-screen video, especially near the motors of a power wheelchair.
 */
export const createGyroscopeService = (): GyroscopeService => ({
  requestPermission: async () => 'granted',
  watch(onDirection, onUnavailable) {
    const trackPose = createPoseTracker();
    void DeviceMotion.isAvailableAsync().then((isAvailable) => {
      if (!isAvailable) onUnavailable();
    });
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = DeviceMotion.addListener(({ rotation }) => {
      // Android omits `rotation` until the rotation vector sensor has emitted.
      if (!rotation) return;
      // Both platforms give Z-X'-Y'' Euler angles in radians.
      const attitude = attitudeFromAngles(rotation.alpha / RADIANS, rotation.beta / RADIANS, rotation.gamma / RADIANS);
      onDirection(trackPose(attitude, Date.now()));
    });
    return () => subscription.remove();
  },
});
