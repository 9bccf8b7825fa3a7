import type { Accessibility, Catalogue, Facility, Site } from './catalogue';
import { deduplicateFacilities } from './facility-duplicates';
import type { Feature } from './vocabulary';

export type SiteFeatures = Partial<Record<Feature, Accessibility>>;

const byId = <T extends { id: string }>(records: T[]) => new Map(records.map((record) => [record.id, record]));

const NO_FEATURES: SiteFeatures = {};
const NO_FACILITIES: Facility[] = [];

/** A catalogue with the look-ups that screens need. */
export function createGuide(catalogue: Catalogue) {
  const sites = byId(catalogue.sites);
  const routes = byId(catalogue.routes.filter((route) => route.segments.length > 0));
  const sources = byId(catalogue.sources ?? []);
  const features = new Map<string, SiteFeatures>();
  for (const row of catalogue.accessibility) {
    features.set(row.siteId, { ...features.get(row.siteId), [row.feature]: row });
  }
  const facilities = new Map<string, Facility[]>();
  for (const facility of catalogue.facilities) {
    if (facility.siteId) facilities.set(facility.siteId, [...(facilities.get(facility.siteId) ?? []), facility]);
  }
  const { uniqueFacilities, duplicatesById } = deduplicateFacilities(catalogue.facilities);
  return {
    ...catalogue,
    /** One record per facility. `facilitiesOf` still returns every record of a site. */
    facilities: uniqueFacilities,
    getDuplicates: (facility: Facility) => duplicatesById.get(facility.id) ?? NO_FACILITIES,
    site: (id: string) => sites.get(id),
    source: (id: string) => sources.get(id),
    routeOf: (site: Site) => (site.routeId === null ? undefined : routes.get(site.routeId)),
    featuresOf: (site: Site) => features.get(site.id) ?? NO_FEATURES,
    facilitiesOf: (site: Site) => facilities.get(site.id) ?? NO_FACILITIES,
  };
}

export type Guide = ReturnType<typeof createGuide>;
