import * as v from 'valibot';
import { LANGUAGES } from '@/lib/vocabulary';
import { defineStore, hookFor } from './define-store';
import { editable, storedFields, type Editable } from './persistence';

export const TEXT_SCALE = { min: 1, max: 1.6 };

const schemas = {
  textScale: v.pipe(v.number(), v.minValue(TEXT_SCALE.min), v.maxValue(TEXT_SCALE.max)),
  highContrast: v.boolean(),
  appearance: v.picklist(['system', 'light', 'dark']),
  language: v.picklist(['system', ...LANGUAGES]),
  lastCatalogueVersion: v.pipe(v.number(), v.integer()),
};

export type Settings = { [K in keyof typeof schemas]: v.InferOutput<(typeof schemas)[K]> };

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
