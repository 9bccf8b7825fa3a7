// A physical model of a phone on Jeju, written independently of src/lib/pose.ts. World vectors are [east, north, up].

const sin = (degrees) => Math.sin((degrees * Math.PI) / 180);
const cos = (degrees) => Math.cos((degrees * Math.PI) / 180);
const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

/** In microteslas: 32 horizontally, 7.8° west of true north, and 37 downward. */
const JEJU_FIELD = [32 * sin(-7.8), 32 * cos(-7.8), -37];

/** Returns the unit up vector and the magnetic field in device axes. `roll` 90 is landscape. */
export function computeAttitude({ bearing, pitch = 0, roll = 0 }) {
  const forward = [sin(bearing) * cos(pitch), cos(bearing) * cos(pitch), sin(pitch)];
  const right = [cos(bearing), -sin(bearing), 0];
  const top = [-sin(bearing) * sin(pitch), -cos(bearing) * sin(pitch), cos(pitch)];
  const toDeviceAxes = (vector) => ({
    x: dot(vector, right) * cos(roll) + dot(vector, top) * sin(roll),
    y: dot(vector, top) * cos(roll) - dot(vector, right) * sin(roll),
    z: -dot(vector, forward),
  });
  return { up: toDeviceAxes([0, 0, 1]), field: toDeviceAxes(JEJU_FIELD) };
}
