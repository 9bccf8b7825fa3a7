import { checkAddress, createApi } from '@/services/api';
import { catalogueStore } from '@/store/use-catalogue';
import { noticeStore } from '@/store/use-notice';
import { fakeCatalogueCopy, fakeServices, fakeStorage } from '../support/fake-services';
import { fixtureCatalogue } from '../support/fixture-catalogue';

const versioned = (version, fields = {}) => JSON.stringify(fixtureCatalogue({ version, ...fields }));

async function launch(stored, answer, overrides = {}) {
  const services = fakeServices({
    catalogueCopy: fakeCatalogueCopy(stored),
    api: { fetchCatalogue: answer },
    ...overrides,
  });
  await catalogueStore(services).getState().open();
  return { services, ...catalogueStore(services).getState() };
}

test('a newer catalogue replaces the copy, and its version is recorded', async () => {
  const { guide, services } = await launch(versioned(5), async () => versioned(6));
  expect(guide.version).toBe(6);
  expect(services.catalogueCopy.text).toBe(versioned(6));
  expect(services.storage.get('settings.lastCatalogueVersion')).toBe('6');
});

test.each([
  ['refused', () => Promise.reject(new Error('503'))],
  ['older', async () => versioned(4)],
  ['cut-off', async () => versioned(6).slice(0, 400)],
  ['malformed', async () => versioned(6, { sites: [{ id: 1 }] })],
  ['captive portal', async () => '<html>Sign in</html>'],
  ['null', async () => 'null'],
])('a %s answer leaves the copy untouched', async (_, answer) => {
  const { guide, services } = await launch(versioned(5), answer);
  expect(guide.version).toBe(5);
  expect(services.catalogueCopy.text).toBe(versioned(5));
});

test('with no readable copy, any valid version is accepted', async () => {
  const storage = fakeStorage({ 'settings.lastCatalogueVersion': '9' });
  const { guide } = await launch(versioned(9).slice(0, 100), async () => versioned(2), { storage });
  expect(guide.version).toBe(2);
});

test('a copy that cannot be written is still shown, is not recorded, and the traveller is told', async () => {
  const catalogueCopy = { ...fakeCatalogueCopy(), write: () => Promise.reject(new Error('full')) };
  const { guide, services } = await launch(undefined, async () => versioned(6), { catalogueCopy });
  expect(guide.version).toBe(6);
  expect(services.storage.get('settings.lastCatalogueVersion')).toBeUndefined();
  expect(noticeStore(services).getState().notice.message).toBe('errors.catalogueNotKept');
});

test('a slow backend is given up after 10 s', async () => {
  jest.useFakeTimers();
  globalThis.fetch = (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const store = catalogueStore(fakeServices({ api: createApi('https://guide.example') }));
  void store.getState().open();
  await jest.advanceTimersByTimeAsync(9999);
  expect(store.getState().check).toBe('checking');
  await jest.advanceTimersByTimeAsync(1);
  expect(store.getState().check).toBe('failed');
});

test.each([
  ['https://guide.example/jeju/', 'https://guide.example/jeju'],
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
  ['http://guide.example', null],
  ['http://localhost.guide.example', null],
  ['guide.example', null],
  [undefined, null],
])('a release takes the address %s as %s', (address, usable) => {
  expect(checkAddress(address, false)).toBe(usable);
});
