import fc from 'fast-check';
import { favouritesStore } from '@/store/use-favourites';
import { noticeStore } from '@/store/use-notice';
import { fakeStorage } from '../support/fake-services';
import { inventSite } from '../support/fixture-catalogue';
import { holds } from '../support/property';

const idArbitrary = fc.constantFrom('cape', 'beach', 'museum', 'market', 'a\\b', '100%', '등불곶');
/** Ids repeat, and the clock may stand still or go backwards between saves. */
const savesArbitrary = fc.array(fc.record({ id: idArbitrary, nowMs: fc.nat(20) }));

const getState = (services) => favouritesStore(services).getState();

function applySaves(saves) {
  const services = { storage: fakeStorage() };
  for (const { id, nowMs } of saves) {
    jest.setSystemTime(nowMs);
    getState(services).save(inventSite(id));
  }
  return services;
}

beforeAll(() => jest.useFakeTimers());

test('favourites are unique and in the order of their first save, whatever the clock does', () => {
  holds(
    fc.property(savesArbitrary, (saves) => {
      const savedIds = getState(applySaves(saves)).favourites.map(({ siteId }) => siteId);
      expect(savedIds).toEqual([...new Set(saves.map(({ id }) => id))]);
    }),
  );
});

test('a relaunch loads the same list when storage returns its keys in another order', () => {
  holds(
    fc.property(savesArbitrary, (saves) => {
      const services = applySaves(saves);
      const storage = { ...services.storage, keys: () => services.storage.keys().sort() };
      expect(getState({ storage }).favourites).toEqual(getState(services).favourites);
    }),
  );
});

test('one Undo reverts any sequence of removals', () => {
  holds(
    fc.property(savesArbitrary, fc.array(idArbitrary), (saves, removedIds) => {
      const services = applySaves(saves);
      const expected = getState(services).favourites;
      for (const id of removedIds) {
        const favourite = expected.find(({ siteId }) => siteId === id);
        if (favourite) getState(services).removeWithUndo(favourite, favourite.name);
      }
      noticeStore(services).getState().answer();
      expect(getState(services).favourites).toEqual(expected);
    }),
  );
});
