import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '@/services/context';
import { createUsageLog } from '@/services/media-cache/usage-log';
import { useArView } from '@/store/use-ar-view';
import { useArrival } from '@/store/use-arrival';
import { useCatalogue } from '@/store/use-catalogue';
import { useFavourites } from '@/store/use-favourites';
import { useFilters } from '@/store/use-filters';
import { useFollow } from '@/store/use-follow';
import { useMediaCache } from '@/store/use-media-cache';
import { useNarration } from '@/store/use-narration';
import { useNeedsChoice } from '@/store/use-needs';
import { useSettings } from '@/store/use-settings';
import { useTrip } from '@/store/use-trip';
import { fakeMediaFiles } from '../support/fake-media';
import { fakeCatalogueCopy, fakeServices, fakeStorage } from '../support/fake-services';
// Frozen: installed apps hold this data. If a change breaks these tests, write a migration and keep the sample as it is.
import sample from '../support/stored-format-1.json';

/** The keys that are loaded into `stores[group][field]`. The sample gives none of them its default value. */
const FIELD_KEYS = Object.keys(sample.storage).filter((key) => !/^(format|favourite|arrival|mediaUse)/.test(key));
const DAMAGED_VALUES = ['{"siteId":"lan', '{"unexpected":true}', ''];
const [SITE] = sample.catalogueCopy.sites;

const selectState = (state) => state;

/** Keyed by the prefix of each store's storage keys. */
const useStores = () => ({
  ar: useArView(selectState),
  arrival: useArrival(selectState),
  catalogue: useCatalogue(selectState),
  favourite: useFavourites(selectState),
  filters: useFilters(selectState),
  follow: useFollow(selectState),
  media: useMediaCache(selectState),
  narration: useNarration(selectState),
  needs: useNeedsChoice(selectState),
  settings: useSettings(selectState),
  trip: useTrip(selectState),
});

/** Launches offline with the sample, except for the services in `overrides`. */
async function loadStores(overrides = {}) {
  const files = Object.entries(sample.mediaFiles).map(([name, content]) => [name, Buffer.from(content)]);
  const services = fakeServices({
    storage: fakeStorage(sample.storage),
    catalogueCopy: fakeCatalogueCopy(JSON.stringify(sample.catalogueCopy)),
    mediaFiles: fakeMediaFiles(new Map(files)),
    ...overrides,
  });
  services.api.fetchCatalogue.mockRejectedValue(new Error('Network request failed'));
  services.download.mockRejectedValue(new Error('Network request failed'));
  const { result } = renderHook(useStores, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(() => result.current.catalogue.open());
  return result.current;
}

function getField(stores, key) {
  const [group, field] = key.split('.');
  return stores[group][field];
}

const getFields = (stores) => Object.fromEntries(FIELD_KEYS.map((key) => [key, getField(stores, key)]));
const parseSampleValue = (key) => JSON.parse(sample.storage[key]);
const EXPECTED_FIELDS = Object.fromEntries(FIELD_KEYS.map((key) => [key, parseSampleValue(key)]));
const EXPECTED_FAVOURITES = ['favourite.paper-garden', 'favourite.lantern-cape'].map(parseSampleValue);

describe('the sample of format 1', () => {
  test('contains every key that the stores read', async () => {
    const storage = fakeStorage(sample.storage);
    const get = jest.spyOn(storage, 'get');
    await loadStores({ storage });
    expect(get.mock.calls.flat().filter((key) => !(key in sample.storage))).toEqual([]);
  });

  test('has the format version that a first write records', async () => {
    const storage = fakeStorage();
    const { settings } = await loadStores({ storage });
    act(() => settings.update({ highContrast: true }));
    expect(storage.get('format')).toBe(sample.storage.format);
  });

  test('loads its settings and other fields', async () => {
    expect(getFields(await loadStores())).toEqual(EXPECTED_FIELDS);
  });

  test('loads its favourites, oldest first', async () => {
    const { favourite } = await loadStores();
    expect(favourite.favourites).toEqual(EXPECTED_FAVOURITES);
  });

  test('loads its catalogue copy', async () => {
    const { catalogue } = await loadStores();
    expect(catalogue.guide).toMatchObject(sample.catalogueCopy);
  });

  test('serves its cached media', async () => {
    const { media } = await loadStores();
    expect(await media.textOf(SITE.narrationPath)).toBe('audio bytes');
    expect(await media.textOf(SITE.photoPath)).toBe('image bytes');
  });

  test('continues its media usage order', () => {
    const usageLog = createUsageLog(fakeStorage(sample.storage));
    usageLog.mark(SITE.photoPath);
    expect([SITE.narrationPath, SITE.photoPath].map(usageLog.last)).toEqual([2, 3]);
  });

  test('continues its active visit without a second arrival', async () => {
    const [{ startedAt }] = parseSampleValue('arrival.visits');
    jest.useFakeTimers({ now: startedAt });
    const { arrival, catalogue } = await loadStores();
    const fix = { lat: SITE.lat, lng: SITE.lng, accuracyM: 5, at: startedAt };
    expect(arrival.detectArrival(fix, catalogue.guide)).toBeUndefined();
  });
});

describe.each(DAMAGED_VALUES)('the damaged value %j', (damagedValue) => {
  const loadWithDamagedKey = (key) => loadStores({ storage: fakeStorage({ ...sample.storage, [key]: damagedValue }) });

  test('in any field resets only that field', async () => {
    const defaults = getFields(await loadStores({ storage: fakeStorage() }));
    for (const key of FIELD_KEYS) {
      expect(getFields(await loadWithDamagedKey(key))).toEqual({ ...EXPECTED_FIELDS, [key]: defaults[key] });
    }
  });

  test('in a favourite keeps that site saved and the others intact', async () => {
    const { favourite } = await loadWithDamagedKey('favourite.lantern-cape');
    expect(favourite.favourites).toEqual([expect.objectContaining({ siteId: 'lantern-cape' }), EXPECTED_FAVOURITES[0]]);
  });

  test('as the catalogue copy leaves the favourites and settings intact', async () => {
    const stores = await loadStores({ catalogueCopy: fakeCatalogueCopy(damagedValue) });
    expect(stores.favourite.favourites).toEqual(EXPECTED_FAVOURITES);
    expect(getFields(stores)).toEqual(EXPECTED_FIELDS);
  });
});
