import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { add, scale } from '@/lib/pose';
import { computeAttitude } from './sensor-model';

const GRAVITY = 9.80665;

/** The events of expo-sensors' native modules. `movement` is the device's acceleration in m/s². */
const EVENT_FACTORIES = {
  // Core Motion negates both terms: its gravity points down.
  ios: (up, movement) => ({
    accelerometer: scale(add(up, scale(movement, 1 / GRAVITY)), -1),
    deviceMotion: {
      acceleration: scale(movement, -1),
      accelerationIncludingGravity: scale(add(movement, scale(up, GRAVITY)), -1),
    },
  }),
  // SensorManager's gravity points up, and DeviceMotionModule subtracts it twice from the accelerometer.
  android: (up, movement) => ({
    accelerometer: add(up, scale(movement, 1 / GRAVITY)),
    deviceMotion: { acceleration: movement, accelerationIncludingGravity: add(movement, scale(up, -GRAVITY)) },
  }),
};

/** Emits one reading per sensor for `pose`, in the units and signs of the platform under test. */
export function emitSensorEvents(pose, { movement = { x: 0, y: 0, z: 0 }, fieldScale = 1 } = {}) {
  const { up, field } = computeAttitude(pose);
  const { accelerometer, deviceMotion } = EVENT_FACTORIES[Platform.OS](up, movement);
  Accelerometer.emit(accelerometer);
  DeviceMotion.emit(deviceMotion);
  Magnetometer.emit(scale(field, fieldScale));
}

export const countSensorListeners = () =>
  Accelerometer.listeners.size + DeviceMotion.listeners.size + Magnetometer.listeners.size;
