import { createMMKV } from 'react-native-mmkv';
import { onOutsideChange } from './outside-change';

/** Small values that last. `set` and `remove` throw when the device refuses. */
export type Storage = {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Fires when another browser tab has written. */
  onOutsideChange(listener: () => void): void;
};

export function createStorage(): Storage {
  // By default, MMKV discards everything when one part of its file is damaged.
  const mmkv = createMMKV({ id: 'jeongnang', recoveryStrategy: 'recover-on-error' });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove(key) {
      // Unlike `set`, MMKV's `remove` does not throw: it returns false for a failed write and for a missing key.
      if (!mmkv.remove(key) && mmkv.contains(key)) throw new Error(`MMKV failed to remove key "${key}"`);
    },
    keys: () => mmkv.getAllKeys(),
    onOutsideChange,
  };
}
