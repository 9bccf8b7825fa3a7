import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { createCatalogueCopy } from '@/services/catalogue-copy';
import { createLinks } from '@/services/links';
import { createPositionService } from '@/services/position';

const mockDisk = { files: new Map(), room: Infinity };

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => {
  class File {
    constructor(_folder, name) {
      this.name = name;
    }
    text = async () => mockDisk.files.get(this.name);
    delete = () => mockDisk.files.delete(this.name);
    write(text) {
      mockDisk.files.set(this.name, text.slice(0, mockDisk.room));
      if (text.length > mockDisk.room) throw new Error('No space left');
    }
  }
  class Directory {
    exists = true;
    create() {}
    list = () => [...mockDisk.files.keys()].map((name) => new File(this, name));
  }
  return { File, Directory, Paths: {} };
});

test('a catalogue write that is cut short leaves the copy before it, and the next one tidies up', async () => {
  const copy = createCatalogueCopy();
  const whole = (text) => (text.endsWith('.') ? text : undefined);
  await copy.write('first.');
  mockDisk.room = 3;
  await expect(copy.write('second.')).rejects.toThrow();
  expect(await copy.read(whole)).toBe('first.');
  mockDisk.room = Infinity;
  await copy.write('third.');
  expect([...mockDisk.files.values()]).toEqual(['third.']);
});

test('a position watch that is stopped before it has started is still removed', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  createPositionService().watch(jest.fn(), jest.fn())();
  await new Promise(setImmediate);
  expect(remove).toHaveBeenCalled();
  expect(Location.watchPositionAsync.mock.calls[0][0]).toMatchObject({ distanceInterval: 0 });
});

test.each([
  [false, 1],
  [true, 0],
])('a position watch with location services enabled %s calls onError %i times', async (isEnabled, expectedCount) => {
  const onError = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(isEnabled);
  createPositionService().watch(jest.fn(), onError);
  await new Promise(setImmediate);
  expect(onError).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [true, 'denied'],
  [false, 'blocked'],
])('a refusal with canAskAgain %s is %s', async (canAskAgain, permission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });
  expect(await createPositionService().checkPermission()).toBe(permission);
});

test("the dialler gets one number, and the phone's maps app gets the name as text", async () => {
  await createLinks().dial('064-710-7911~2');
  await createLinks().openMaps({ lat: 33.4, lng: 126.5 }, 'Cars & (kites)');
  const label = 'Cars%20%26%20%28kites%29';
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    'tel:0647107911',
    Platform.OS === 'ios' ? `maps://?ll=33.4,126.5&q=${label}` : `geo:33.4,126.5?q=33.4,126.5(${label})`,
  ]);
});
