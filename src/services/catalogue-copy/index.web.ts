import type { CatalogueCopy } from './types';

const CACHE = 'jeongnang-catalogue';
const KEY = '/catalogue.json';

export function createCatalogueCopy(): CatalogueCopy {
  return {
    async read(parse) {
      const response = await caches.match(KEY, { cacheName: CACHE });
      return response && parse(await response.text());
    },
    async write(text) {
      const cache = await caches.open(CACHE);
      await cache.put(KEY, new Response(text));
    },
  };
}
