import type { MediaFiles } from '../types';

const CACHE = 'jeongnang-media';
const FOLDER = '/kept/';

export function createMediaFiles(): MediaFiles {
  const uris = new Map<string, string>();
  return {
    async names() {
      const requests = await (await caches.open(CACHE)).keys();
      return requests.map(({ url }) => url.slice(url.lastIndexOf('/') + 1));
    },
    async open(name) {
      const blob = await (await caches.match(FOLDER + name, { cacheName: CACHE }))?.blob();
      if (!blob) return undefined;
      const uri = uris.get(name) ?? URL.createObjectURL(blob);
      uris.set(name, uri);
      return { uri, bytes: blob.size, text: () => blob.text() };
    },
    async write(name, body, type) {
      await (await caches.open(CACHE)).put(FOLDER + name, new Response(body, { headers: { 'content-type': type } }));
    },
    async remove(name) {
      await (await caches.open(CACHE)).delete(FOLDER + name);
      URL.revokeObjectURL(uris.get(name) ?? '');
      uris.delete(name);
    },
  };
}
