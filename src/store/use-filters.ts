import * as v from 'valibot';
import { knownWords } from '@/lib/catalogue/parts';
import { DEFAULT_FILTERS, type Filters } from '@/lib/filters';
import { FEATURES, SITE_TYPES, TRAVELLER_TYPES } from '@/lib/vocabulary';
import { defineStore, hookFor } from './define-store';
import { editable, storedFields, type Editable } from './persistence';

type Choices = Filters & { sort: 'name' | 'distance' };

const schemas = {
  barrierFreeOnly: v.boolean(),
  types: knownWords(SITE_TYPES),
  travellerTypes: knownWords(TRAVELLER_TYPES),
  considerations: knownWords(FEATURES),
  matchAll: v.boolean(),
  query: v.string(),
  sort: v.picklist(['name', 'distance']),
};

const filtersStore = defineStore<Editable<Choices>>((set, _get, services) =>
  editable(storedFields<Choices>(services, 'filters', schemas, { ...DEFAULT_FILTERS, sort: 'name' }), set),
);

export const useFilters = hookFor(filtersStore);
