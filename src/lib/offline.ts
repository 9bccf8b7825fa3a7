import type { Catalogue, Site } from './catalogue';
import { oncePer } from './memo';

/** What a site needs with no signal, in both languages. Its page and route travel in the catalogue. */
export const offlineFiles = oncePer((site: Site): string[] => {
  const tracks = Object.values(site.narration ?? {}).flatMap((track) => [track?.audioPath, track?.transcriptPath]);
  return [
    ...new Set([site.thumbnailPath, site.photoPath, site.narrationPath, ...tracks].flatMap((path) => path || [])),
  ];
});

export const isReadyOffline = (site: Site, kept: ReadonlySet<string>) =>
  offlineFiles(site).every((path) => kept.has(path));

/** Undefined where the catalogue does not give every size. */
export function bytesOf(paths: readonly string[], media: Catalogue['media']): number | undefined {
  const total = paths.reduce((sum, path) => sum + (media?.[path]?.bytes ?? NaN), 0);
  return Number.isNaN(total) ? undefined : total;
}

/** Rounds first and then chooses the unit, so that it never says "1000 kB". */
export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1000);
  return kilobytes > 0 && kilobytes < 1000 ? `${kilobytes} kB` : `${Math.round(kilobytes / 100) / 10} MB`;
}
