import { fakeApi, fakeStorage } from './fake-services';
import { fixtureCatalogue, inventSite } from './fixture-catalogue';
import { renderApp } from './render-app';
import { createStoredFavourites } from './stored-favourites';

const SPANS = [{ open: '09:00', close: '18:00' }];

export const CAPE = {
  ...fixtureCatalogue().sites[0],
  ko: { name: '등불곶', address: '예시로 1' },
  narration: { en: { transcriptPath: 'media/lantern-cape/narration.vtt' } },
};
export const MARKET = inventSite('net-market', {
  name: 'Net Market',
  schedule: { spans: SPANS, monthDays: [2, 7, 12] },
});
export const MUSEUM = inventSite('kite-museum', {
  name: 'Kite Museum',
  schedule: { spans: SPANS, closedWeekly: [1], closedHolidays: ['seollal'] },
});
export const TRIP_SITES = [CAPE, MARKET, MUSEUM];

/** Its five offline files total 500 kB. */
export const createTripCatalogue = (fields = {}) =>
  fixtureCatalogue({
    sites: TRIP_SITES,
    holidays: { until: '2027-02-28', days: { '2027-02-07': ['public', 'seollal'] } },
    media: {
      [CAPE.photoPath]: { bytes: 30_000 },
      [CAPE.narrationPath]: { bytes: 400_000 },
      [CAPE.narration.en.transcriptPath]: { bytes: 10_000 },
      [MARKET.photoPath]: { bytes: 30_000 },
      [MUSEUM.photoPath]: { bytes: 30_000 },
    },
    ...fields,
  });

/** Holds `TRIP_SITES` as favourites, and `values` as JSON. */
export function createTripStorage(values = {}) {
  const entries = Object.entries({ ...createStoredFavourites(TRIP_SITES), ...values });
  return fakeStorage(Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)])));
}

/** Launches at 01:00 on Sunday 10 January 2027 in Korea, which is still Saturday in UTC. */
export function renderTrip(url, overrides = {}) {
  jest.useFakeTimers({ now: Date.parse('2027-01-09T16:00Z') });
  return renderApp(url, { api: fakeApi(createTripCatalogue()), storage: createTripStorage(), ...overrides });
}

/** Makes `storage[method]` throw until the returned spy is restored. */
export const failStorageMethod = (storage, method) =>
  jest.spyOn(storage, method).mockImplementation(() => {
    throw new Error('No space left on device');
  });
