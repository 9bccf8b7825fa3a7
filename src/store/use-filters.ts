import * as z from 'zod/mini';
import { knownWords } from '@/lib/catalogue/parts';
import { DEFAULT_FILTERS, type Filters } from '@/lib/filters';
import { FEATURES, SITE_TYPES, TRAVELLER_TYPES } from '@/lib/vocabulary';
import { defineStore, hookFor } from './define-store';
import { editable, storedFields, type Editable } from './persistence';

type Choices = Filters & { sort: 'name' | 'distance' };

const schemas = {
  barrierFreeOnly: z.boolean(),
  types: knownWords(SITE_TYPES),
  travellerTypes: knownWords(TRAVELLER_TYPES),
  considerations: knownWords(FEATURES),
  matchAll: z.boolean(),
  query: z.string(),
  sort: z.enum(['name', 'distance']),
};

const filtersStore = defineStore<Editable<Choices>>((set, _get, services) =>
  editable(storedFields<Choices>(services, 'filters', schemas, { ...DEFAULT_FILTERS, sort: 'name' }), set),
);

export const useFilters = hookFor(filtersStore);
