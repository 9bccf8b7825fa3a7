import * as z from 'zod/mini';
import { LANGUAGES } from '@/lib/vocabulary';
import { defineStore, hookFor } from './define-store';
import { editable, storedFields, type Editable } from './persistence';

export const TEXT_SCALE = { min: 1, max: 1.6 };

const schemas = {
  textScale: z.number().check(z.gte(TEXT_SCALE.min), z.lte(TEXT_SCALE.max)),
  highContrast: z.boolean(),
  appearance: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...LANGUAGES]),
  lastCatalogueVersion: z.int(),
};

export type Settings = { [K in keyof typeof schemas]: z.infer<(typeof schemas)[K]> };

const DEFAULTS: Settings = {
  textScale: 1,
  highContrast: false,
  appearance: 'system',
  language: 'system',
  lastCatalogueVersion: 0,
};

export const settingsStore = defineStore<Editable<Settings>>((set, _get, services) => {
  const stored = storedFields<Settings>(services, 'settings', schemas, DEFAULTS);
  services.storage.onOutsideChange(() => set(stored.load()));
  return editable(stored, set);
});

export const useSettings = hookFor(settingsStore);
