import * as v from 'valibot';
import type { Site } from '@/lib/catalogue';
import { readJson } from '@/lib/json';
import { defineStore, hookFor } from './define-store';
import { persist } from './persistence';
import { noticeStore } from './use-notice';

// One key a favourite: two browser tabs never overwrite each other, and a damaged entry harms no other.
const PREFIX = 'favourite.';
const keyOf = (siteId: string) => PREFIX + encodeURIComponent(siteId);

/** Keeps the name, so that it outlives its listing. */
const schema = v.object({
  siteId: v.string(),
  savedAt: v.pipe(v.string(), v.isoTimestamp()),
  name: v.string(),
  ko: v.optional(v.object({ name: v.optional(v.string()) })),
});

export type Favourite = v.InferOutput<typeof schema>;

/** A damaged value still has its key, which names the site. Only its place in the list is lost. */
function recover(key: string): Favourite {
  // Unlike decodeURIComponent, this never throws.
  const [siteId = ''] = new URLSearchParams(key.slice(PREFIX.length)).keys();
  return { siteId, savedAt: new Date(0).toISOString(), name: siteId };
}

type FavouritesState = {
  /** Oldest first. */
  favourites: Favourite[];
  save(site: Site): boolean;
  remove(siteId: string): boolean;
  /** Removes, and offers one Undo for everything removed since the offer appeared. */
  removeWithUndo(favourite: Favourite, shownName: string): void;
  withdrawUndo(): void;
};

const oldestFirst = (favourites: Favourite[]) =>
  favourites.sort((a, b) => Number(a.savedAt > b.savedAt) - Number(a.savedAt < b.savedAt));

export const favouritesStore = defineStore<FavouritesState>((set, get, services) => {
  const { storage } = services;
  const notices = noticeStore(services);
  let removed: Favourite[] = [];

  function load() {
    const keys = storage.keys().filter((key) => key.startsWith(PREFIX));
    return oldestFirst(keys.map((key) => readJson(schema, storage.get(key)) ?? recover(key)));
  }

  const isSaved = (siteId: string) => get().favourites.some((favourite) => favourite.siteId === siteId);

  function insertFavourite(favourite: Favourite) {
    if (isSaved(favourite.siteId)) return true;
    if (!persist(services, keyOf(favourite.siteId), favourite)) return false;
    const { favourites } = get();
    const index = favourites.findLastIndex(({ savedAt }) => savedAt <= favourite.savedAt) + 1;
    set({ favourites: [...favourites.slice(0, index), favourite, ...favourites.slice(index)] });
    return true;
  }

  function undo() {
    removed = removed.filter((favourite) => !insertFavourite(favourite));
    if (removed.length === 0) notices.getState().show({ message: 'saved.restored' });
    else notices.getState().show({ message: 'errors.saveFailed', action: { label: 'common.retry', run: undo } });
  }

  const offersUndo = () => notices.getState().notice?.action?.run === undo;

  storage.onOutsideChange(() => set({ favourites: load() }));

  return {
    favourites: load(),
    save(site) {
      // Always after the last one, so that the order holds even if the clock was put back.
      const afterLast = (Date.parse(get().favourites.at(-1)?.savedAt ?? '') || 0) + 1;
      const savedAt = new Date(Math.max(Date.now(), afterLast)).toISOString();
      return insertFavourite({ siteId: site.id, savedAt, name: site.name, ko: { name: site.ko?.name } });
    },
    remove(siteId) {
      if (!persist(services, keyOf(siteId), undefined)) return false;
      set({ favourites: get().favourites.filter((favourite) => favourite.siteId !== siteId) });
      return true;
    },
    removeWithUndo(favourite, name) {
      // A double tap can arrive before the row has been removed from the screen.
      if (!isSaved(favourite.siteId) || !get().remove(favourite.siteId)) return;
      removed = offersUndo() ? [...removed, favourite] : [favourite];
      notices.getState().show({
        message: removed.length > 1 ? 'favourite.removedSeveral' : 'favourite.removed',
        values: { name, total: removed.length },
        action: { label: 'favourite.undo', run: undo },
      });
    },
    withdrawUndo() {
      if (offersUndo()) notices.getState().dismiss();
    },
  };
});

export const useFavourites = hookFor(favouritesStore);
