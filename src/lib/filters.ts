import type { Site } from './catalogue';
import type { Guide, SiteFeatures } from './guide';
import { searchSites } from './search';
import type { Feature, SiteType, TravellerType } from './vocabulary';

export type Chips = {
  barrierFreeOnly: boolean;
  types: SiteType[];
  travellerTypes: TravellerType[];
  considerations: Feature[];
  /** Travellers and considerations must all hold, where by default one of each is enough. */
  matchAll: boolean;
};
export type Filters = Chips & { query: string };

export const NO_CHIPS: Chips = {
  barrierFreeOnly: false,
  types: [],
  travellerTypes: [],
  considerations: [],
  matchAll: false,
};
export const DEFAULT_FILTERS: Filters = { ...NO_CHIPS, barrierFreeOnly: true, query: '' };

export const countChips = ({ types, travellerTypes, considerations }: Chips) =>
  types.length + travellerTypes.length + considerations.length;

export const offers = (features: SiteFeatures, feature: Feature) => (features[feature]?.value ?? 'no') !== 'no';

export function filterSites(guide: Guide, filters: Filters, sites: Site[] = guide.sites): Site[] {
  const meets = <T>(chosen: T[], holds: (item: T) => boolean) =>
    chosen.length === 0 || (filters.matchAll ? chosen.every(holds) : chosen.some(holds));
  const matching = sites.filter(
    (site) =>
      (site.barrierFree || !filters.barrierFreeOnly) &&
      (filters.types.length === 0 || filters.types.includes(site.type)) &&
      meets(filters.travellerTypes, (traveller) => site.travellerTypes.includes(traveller)) &&
      meets(filters.considerations, (feature) => offers(guide.featuresOf(site), feature)),
  );
  return searchSites(matching, filters.query);
}
