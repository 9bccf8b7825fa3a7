import { Share } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { shareText } from '@/services/share';
import { createStorage } from '@/services/storage';

// Under Jest, the library creates its own in-memory instance.
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV) }));

test('storage lists and reads the keys that were set and not removed', () => {
  const storage = createStorage();
  storage.set('first', '1');
  storage.set('second', '2');
  storage.remove('first');
  expect(storage.keys().map((key) => [key, storage.get(key)])).toEqual([['second', '2']]);
});

test('removing a missing key does not throw', () => {
  expect(() => createStorage().remove('missing')).not.toThrow();
});

test('a removal that MMKV fails to write throws', () => {
  const storage = createStorage();
  storage.set('first', '1');
  jest.spyOn(createMMKV.mock.results.at(-1).value, 'remove').mockReturnValue(false);
  expect(() => storage.remove('first')).toThrow('MMKV failed to remove key "first"');
});

test('dismissing the share sheet is not a failure', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await expect(shareText('A plan')).resolves.toBe('offered');
  expect(Share.share).toHaveBeenCalledWith({ message: 'A plan' });
});
