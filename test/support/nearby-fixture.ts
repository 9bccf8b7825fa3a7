import { moveBy } from '@/lib/geo';
import { fixtureCatalogue, inventSite } from './fixture-catalogue';

/** In Jeju City, outside the margin in which the Seogwipo notice shows. */
export const ORIGIN = { lat: 33.47, lng: 126.55 };
export const SEOGWIPO = { lat: 33.25, lng: 126.56 };
export const OFFICE_HOURS = { spans: [{ open: '09:00', close: '18:00' }] };
export const KOREA_NOON = Date.parse('2027-01-08T12:00+09:00');
export const KOREA_NIGHT = Date.parse('2027-01-08T22:00+09:00');

export const offsetOrigin = (distanceM, bearing = 0) => moveBy(ORIGIN, distanceM, bearing);

/** An accessible public toilet named `id`, unless `fields` override that. */
export const createFacility = (id, distanceM, bearing = 0, fields = {}) => ({
  id,
  name: id,
  siteId: null,
  kind: 'toilet',
  accessible: true,
  ...offsetOrigin(distanceM, bearing),
  ...fields,
});

export const createSite = (id, distanceM, bearing = 0, fields = {}) =>
  inventSite(id, { ...offsetOrigin(distanceM, bearing), ...fields });

export const createCatalogue = (fields) =>
  fixtureCatalogue({ sites: [], facilities: [], accessibility: [], ...fields });
