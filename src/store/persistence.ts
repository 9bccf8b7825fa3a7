import type * as v from 'valibot';
import { readJson } from '@/lib/json';
import type { Services } from '@/services';
import { noticeStore } from './use-notice';

/** Raise it, with a migration, when a stored value changes its shape. */
const FORMAT_VERSION = 1;
const FORMAT_KEY = 'format';

/** Stores a value as JSON, or removes it when undefined. Tells the user, and gives false, if the device refuses. */
export function persist(services: Services, key: string, value: unknown): boolean {
  const { storage } = services;
  try {
    if (!storage.get(FORMAT_KEY)) storage.set(FORMAT_KEY, String(FORMAT_VERSION));
    if (value === undefined) storage.remove(key);
    else storage.set(key, JSON.stringify(value));
    return true;
  } catch {
    // An open sheet covers the toast, so it must not time out.
    noticeStore(services).getState().show({ message: 'errors.saveFailed', persistent: true });
    return false;
  }
}

/** Keeps each field under its own key, so that a damaged one falls back to its default and spares the rest. */
export function storedFields<T extends object>(
  services: Services,
  group: string,
  schemas: { [K in keyof T]: v.GenericSchema<unknown, T[K]> },
  defaults: T,
) {
  const fields = Object.keys(schemas) as (keyof T & string)[];
  return {
    load(): T {
      const values = { ...defaults };
      for (const field of fields) {
        values[field] = readJson(schemas[field], services.storage.get(`${group}.${field}`)) ?? defaults[field];
      }
      return values;
    },
    save(change: Partial<T>): void {
      for (const field of fields) if (field in change) persist(services, `${group}.${field}`, change[field]);
    },
  };
}

export type Editable<T> = T & { update(change: Partial<T>): void };

/** The state of a store whose fields all last between launches. */
export function editable<T>(stored: { load(): T; save(change: Partial<T>): void }, set: (change: Partial<T>) => void) {
  return {
    ...stored.load(),
    update(change: Partial<T>) {
      set(change);
      stored.save(change);
    },
  };
}
