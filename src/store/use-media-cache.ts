import { totalBytes } from '@/lib/cache-policy';
import type { Guide } from '@/lib/guide';
import { createMediaCache, type MediaCache } from '@/services/media-cache';
import { hashIn } from '@/services/media-cache/fetch-verified';
import { defineStore, hookFor } from './define-store';
import { catalogueStore } from './use-catalogue';

type MediaCacheState = MediaCache & {
  /** False until the folder has been listed, which happens behind the first screen. */
  ready: boolean;
  paths: ReadonlySet<string>;
  bytes: number;
};

/** A path with no hash may be given new content, and then only its site's date says so. */
function editionOf(path: string, guide: Guide | null): string {
  if (hashIn(path)) return '';
  const site = guide?.sites.find(({ narrationPath, photoPath }) => narrationPath === path || photoPath === path);
  return site?.updatedAt.replace(/\D/g, '') ?? '';
}

export const mediaCacheStore = defineStore<MediaCacheState>((set, _get, services) => ({
  ready: false,
  paths: new Set(),
  bytes: 0,
  ...createMediaCache(services, {
    describe(path) {
      const { guide } = catalogueStore(services).getState();
      return { bytes: guide?.media?.[path]?.bytes, edition: editionOf(path, guide) };
    },
    onChange: (entries) =>
      set({ ready: true, paths: new Set(entries.map(({ path }) => path)), bytes: totalBytes(entries) }),
  }),
}));

export const useMediaCache = hookFor(mediaCacheStore);
