import { defineStore, hookFor } from './define-store';
import { mediaCacheStore } from './use-media-cache';

type PicturesState = {
  /** Where each picture was last found, so that a row that scrolls back into view has it at once. */
  uris: ReadonlyMap<string, string>;
  locate(path: string): Promise<void>;
};

const picturesStore = defineStore<PicturesState>((set, get, services) => {
  const cache = mediaCacheStore(services);

  cache.subscribe(({ paths }, before) => {
    const left = [...get().uris].filter(([path]) => paths.has(path) || !before.paths.has(path));
    if (left.length < get().uris.size) set({ uris: new Map(left) });
  });

  return {
    uris: new Map(),
    async locate(path) {
      const { paths, uriOf } = cache.getState();
      const online = services.api.publicUrl(path);
      const known = get().uris.get(path);
      if (known && (known !== online || !paths.has(path))) return;
      const uri = (paths.has(path) && (await uriOf(path))) || online;
      set({ uris: new Map(get().uris).set(path, uri) });
    },
  };
});

export const usePictures = hookFor(picturesStore);
