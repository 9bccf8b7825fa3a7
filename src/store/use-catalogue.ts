import * as v from 'valibot';
import { catalogueSchema } from '@/lib/catalogue';
import { createGuide, type Guide } from '@/lib/guide';
import { readJson } from '@/lib/json';
import { UnusableAddressError } from '@/services/api';
import { defineStore, hookFor } from './define-store';
import { noticeStore } from './use-notice';
import { settingsStore } from './use-settings';

type CatalogueState = {
  guide: Guide | null;
  /** How the last request to the backend went. */
  check: 'checking' | 'updated' | 'current' | 'failed' | 'noAddress';
  /** Shows the stored copy, then asks for a newer one. */
  open(): Promise<void>;
  refresh(): Promise<void>;
};

export const catalogueStore = defineStore<CatalogueState>((set, get, services) => {
  const { api, catalogueCopy } = services;

  async function keep(text: string, version: number) {
    try {
      await catalogueCopy.write(text);
      settingsStore(services).getState().update({ lastCatalogueVersion: version });
    } catch {
      noticeStore(services).getState().show({ message: 'errors.catalogueNotKept' });
    }
  }

  async function download() {
    const text = await api.fetchCatalogue();
    const answer = JSON.parse(text) as { version: number };
    // The readable copy's own version decides: the recorded one may have outlived its file.
    if (answer.version <= (get().guide?.version ?? -1)) return 'current';
    const catalogue = v.parse(catalogueSchema, answer);
    set({ guide: createGuide(catalogue) });
    await keep(text, catalogue.version);
    return 'updated';
  }

  return {
    guide: null,
    check: 'checking',
    async open() {
      const copy = await catalogueCopy.read((text) => readJson(catalogueSchema, text)).catch(() => undefined);
      if (copy && !get().guide) set({ guide: createGuide(copy) });
      await get().refresh();
    },
    async refresh() {
      set({ check: 'checking' });
      try {
        set({ check: await download() });
      } catch (error) {
        set({ check: error instanceof UnusableAddressError ? 'noAddress' : 'failed' });
      }
    },
  };
});

export const useCatalogue = hookFor(catalogueStore);

/** For screens inside `<CatalogueGate>`, which draws them only once there is a catalogue. */
export function useGuide(): Guide {
  const guide = useCatalogue((state) => state.guide);
  if (!guide) throw new Error('Render inside <CatalogueGate>');
  return guide;
}
