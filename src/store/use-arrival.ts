import * as v from 'valibot';
import { updateVisits, type Visit } from '@/lib/arrival';
import type { Site } from '@/lib/catalogue';
import type { Guide } from '@/lib/guide';
import type { Fix } from '@/lib/position';
import { defineStore, hookFor } from './define-store';
import { storedFields } from './persistence';

type ArrivalState = {
  promptSiteId: string | null;
  /** Returns the site if `fix` starts a visit. */
  detectArrival(fix: Fix, guide: Guide): Site | undefined;
  dismissPrompt(): void;
};

const schemas = { visits: v.array(v.object({ siteId: v.string(), startedAt: v.number() })) };

const arrivalStore = defineStore<ArrivalState>((set, get, services) => {
  // Only active visits are persisted: a relaunch does not prompt again, and no location history accumulates.
  const stored = storedFields<{ visits: Visit[] }>(services, 'arrival', schemas, { visits: [] });
  let activeVisits = stored.load().visits;
  return {
    promptSiteId: null,
    detectArrival(fix, guide) {
      const { visits, arrivedSite } = updateVisits(guide, activeVisits, fix, Date.now());
      if (visits === activeVisits) return undefined;
      activeVisits = visits;
      stored.save({ visits });
      if (arrivedSite) set({ promptSiteId: arrivedSite.id });
      else if (!visits.some(({ siteId }) => siteId === get().promptSiteId)) set({ promptSiteId: null });
      return arrivedSite;
    },
    dismissPrompt: () => set({ promptSiteId: null }),
  };
});

export const useArrival = hookFor(arrivalStore);
