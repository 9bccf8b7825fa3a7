import { attitudeFromAngles, createPoseTracker, type Attitude, type Pose } from '@/lib/pose';
import type { Permission } from '../permission';
import type { OrientationService } from './types';

const PATIENCE_MS = 1500;
const MOST_ERROR_DEG = 35;

type Reading = DeviceOrientationEvent & { webkitCompassHeading?: number; webkitCompassAccuracy?: number };
type Gate = { requestPermission?(absolute: boolean): Promise<string> } | undefined;

function gradeOf({ absolute, webkitCompassAccuracy: error }: Reading): Pose['compass'] {
  if (error === undefined) return absolute ? 'good' : 'none';
  return error >= 0 && error <= MOST_ERROR_DEG ? 'good' : 'poor';
}

export function createOrientationService(): OrientationService {
  const gate = globalThis.DeviceOrientationEvent as Gate;
  let permission: Permission = gate?.requestPermission ? 'undetermined' : 'granted';
  return {
    checkPermission: async () => permission,
    async requestPermission() {
      const answer = await gate?.requestPermission?.(true).catch(() => undefined);
      if (answer) permission = answer === 'granted' ? 'granted' : 'blocked';
      return permission;
    },
    watch(onPose, onMissing) {
      const event = 'ondeviceorientationabsolute' in globalThis ? 'deviceorientationabsolute' : 'deviceorientation';
      const track = createPoseTracker();
      const silence = setTimeout(() => onMissing?.(), PATIENCE_MS);
      let frame = 0;

      // Browsers report only changes, so the smoothing is stepped on each frame to let it come to rest.
      function follow(attitude: Attitude, compass: Pose['compass']) {
        cancelAnimationFrame(frame);
        frame = requestAnimationFrame((now) => {
          follow(attitude, compass);
          onPose({ ...track(attitude, now), compass });
        });
      }

      function onReading(reading: Reading) {
        const { alpha, beta, gamma, webkitCompassHeading } = reading;
        permission = 'granted';
        clearTimeout(silence);
        if (alpha === null || beta === null || gamma === null) onMissing?.();
        else follow(attitudeFromAngles(alpha, beta, gamma, webkitCompassHeading), gradeOf(reading));
      }

      addEventListener(event, onReading);
      return () => {
        removeEventListener(event, onReading);
        clearTimeout(silence);
        cancelAnimationFrame(frame);
      };
    },
  };
}
