import * as v from 'valibot';
import { MOBILITIES, OWN_LIMIT_PCT, ownNeeds, PRESETS, type Limits, type Mobility } from '@/lib/route/needs';
import { defineStore, hookFor } from './define-store';
import { editable, storedFields, type Editable } from './persistence';

type Choice = { mobility: Mobility | 'none'; own: Limits };

const limit = v.pipe(v.number(), v.minValue(OWN_LIMIT_PCT.min), v.maxValue(OWN_LIMIT_PCT.max));
const schemas = {
  mobility: v.picklist(['none', ...MOBILITIES]),
  own: v.object({ upPct: limit, downPct: limit, wheels: v.boolean() }),
};
const DEFAULTS: Choice = { mobility: 'none', own: { upPct: 8, downPct: 10, wheels: true } };

const needsStore = defineStore<Editable<Choice>>((set, _get, services) => {
  const stored = storedFields<Choice>(services, 'needs', schemas, DEFAULTS);
  services.storage.onOutsideChange(() => set(stored.load()));
  return editable(stored, set);
});

export const useNeedsChoice = hookFor(needsStore);

/** Nothing until the traveller has chosen. */
export const useNeeds = () =>
  useNeedsChoice(({ mobility, own }) => {
    if (mobility === 'none') return undefined;
    return mobility === 'own' ? ownNeeds(own) : PRESETS[mobility];
  });
