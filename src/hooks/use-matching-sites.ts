import type { Site } from '@/lib/catalogue';
import { filterSites } from '@/lib/filters';
import { nearestFirst } from '@/lib/geo';
import { localized } from '@/lib/localize';
import type { Language } from '@/lib/vocabulary';
import { useGuide } from '@/store/use-catalogue';
import { useFilters } from '@/store/use-filters';
import { usePosition } from '@/store/use-position';
import { useLook } from './use-look';

/** The sites that pass the filters and the search. Not deferred, because FlashList mutates its layouts during render. */
export function useMatchingSites(among?: Site[]): Site[] {
  const filters = useFilters((state) => state);
  return filterSites(useGuide(), filters, among);
}

function byName(sites: Site[], language: Language) {
  const collator = new Intl.Collator(language, { numeric: true });
  return [...sites].sort((a, b) => collator.compare(localized(a, 'name', language), localized(b, 'name', language)));
}

/** Every site in the chosen order. Distance gives way to name off the island. */
export function useSortedSites(): Site[] {
  const { sites } = useGuide();
  const { language } = useLook();
  const sort = useFilters((state) => state.sort);
  const from = usePosition((state) => (sort === 'distance' ? state.here : null));
  return from ? nearestFirst(from, sites).map(({ place }) => place) : byName(sites, language);
}
