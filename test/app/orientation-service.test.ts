import * as Location from 'expo-location';
import { DeviceMotion, Magnetometer } from 'expo-sensors';
import { createOrientationService } from '@/services/orientation';
import { countSensorListeners, emitSensorEvents } from '../support/sensor-events';

jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: jest.fn(), watchHeadingAsync: jest.fn() }));

const flushPromises = () => new Promise(setImmediate);
const onPose = jest.fn();
const onMissing = jest.fn();
const removeHeadingWatch = jest.fn();
const getLastPose = () => onPose.mock.lastCall[0];
let stopWatching;

async function startWatching() {
  stopWatching = createOrientationService().watch(onPose, onMissing);
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.watchHeadingAsync.mockResolvedValue({ remove: removeHeadingWatch });
});
afterEach(() => stopWatching());

describe.each([
  ['DeviceMotion', true],
  ['the accelerometer only', false],
])('with %s', (_, hasDeviceMotion) => {
  test.each([60, 80, 90, 100])('a camera facing east, tilted %d° from flat, has heading 90°', async (tiltDeg) => {
    DeviceMotion.isAvailableAsync.mockResolvedValueOnce(hasDeviceMotion);
    await startWatching();
    emitSensorEvents({ bearing: 90, pitch: tiltDeg - 90 });
    expect(getLastPose()).toEqual({
      bearing: expect.closeTo(90),
      pitch: expect.closeTo(tiltDeg - 90),
      compass: 'good',
    });
  });
});

test('hand movement does not change the heading', async () => {
  await startWatching();
  emitSensorEvents({ bearing: 225 }, { movement: { x: 3, y: -1, z: 2 } });
  expect(getLastPose().bearing).toBeCloseTo(225);
});

test("Android's first, incomplete DeviceMotion event yields no pose", async () => {
  await startWatching();
  DeviceMotion.emit({ interval: 16, orientation: 0 });
  Magnetometer.emit({ x: 0, y: 32, z: -37 });
  expect(onPose).not.toHaveBeenCalled();
});

test.each([
  [1, 'poor'],
  [2, 'good'],
])('calibration level %d is %s', async (accuracy, expected) => {
  await startWatching();
  Location.watchHeadingAsync.mock.lastCall[0]({ accuracy, trueHeading: -1, magHeading: 0 });
  emitSensorEvents({ bearing: 0 });
  expect(getLastPose().compass).toBe(expected);
});

test.each([
  ['a nearby magnet', 4],
  ['the zero field of an uncalibrated iPhone', 0],
])('%s is poor', async (_, fieldScale) => {
  await startWatching();
  emitSensorEvents({ bearing: 0 }, { fieldScale });
  expect(getLastPose().compass).toBe('poor');
});

test('without location permission, poses arrive and no heading watch starts', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await startWatching();
  emitSensorEvents({ bearing: 10 });
  expect(getLastPose().bearing).toBeCloseTo(10);
  expect(Location.watchHeadingAsync).not.toHaveBeenCalled();
});

test('a device without a magnetometer is reported, and no sensor starts', async () => {
  Magnetometer.isAvailableAsync.mockResolvedValueOnce(false);
  await startWatching();
  expect(onMissing).toHaveBeenCalledTimes(1);
  expect(countSensorListeners()).toBe(0);
});

test('stopping removes every subscription', async () => {
  await startWatching();
  stopWatching();
  await flushPromises();
  expect(countSensorListeners()).toBe(0);
  expect(removeHeadingWatch).toHaveBeenCalled();
});

test('stopping before the availability check resolves starts no sensor', async () => {
  const starting = startWatching();
  stopWatching();
  await starting;
  expect(countSensorListeners()).toBe(0);
});
