import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import { AccessibilityInfo, Platform, Vibration } from 'react-native';
import { createHandsFree } from '@/services/hands-free';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(() => {
  jest.clearAllMocks();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  Speech.speak.mockImplementation((_text, { onDone }) => onDone());
});

test('speech uses the normal rate and a locale that the platform parses', async () => {
  await createHandsFree().speak('계단', 'ko');
  const language = Platform.OS === 'android' ? 'ko' : 'ko-KR';
  expect(Speech.speak).toHaveBeenCalledWith('계단', expect.objectContaining({ language, rate: 1 }));
});

test('speech is left to an active screen reader', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await createHandsFree().speak('Steps', 'en');
  expect(Speech.speak).not.toHaveBeenCalled();
});

test('speak resolves when the speech engine fails', async () => {
  Speech.speak.mockImplementation((_text, { onError }) => onError(new Error('No engine')));
  await expect(createHandsFree().speak('Steps', 'en')).resolves.toBeUndefined();
});

test('a warning vibrates twice, in the platform’s pattern format', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  createHandsFree().vibrate('warning');
  expect(vibrate).toHaveBeenCalledWith(Platform.OS === 'ios' ? [0, 700] : [0, 400, 300, 400]);
});

test('a status change gives haptic feedback', () => {
  createHandsFree().vibrate('status');
  expect(notificationAsync).toHaveBeenCalledWith('warning');
});

test('releasing a wake lock leaves a later one active', async () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  const handsFree = createHandsFree();
  const releaseFirstLock = handsFree.acquireWakeLock();
  releaseFirstLock();
  handsFree.acquireWakeLock();
  await flushPromises();
  expect(activeTags.size).toBe(1);
});
