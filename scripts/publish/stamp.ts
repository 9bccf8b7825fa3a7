import type { Catalogue } from '../../src/lib/catalogue';
import { fingerprint } from '../media/fingerprint';

/** The same for two catalogues that differ only in their version and dates. */
export function contentHash({ version: _version, publishedAt: _publishedAt, sites, ...rest }: Catalogue): string {
  return fingerprint([sites.map((site) => ({ ...site, updatedAt: '' })), rest]);
}

/** For each site, one hash of every record that belongs to it. */
function hashSites({ sites, facilities, accessibility, routes }: Catalogue): Map<string, string> {
  const records = new Map<string, unknown[]>(sites.map((site) => [site.id, [{ ...site, updatedAt: '' }]]));
  for (const record of [...facilities, ...accessibility]) records.get(record.siteId ?? '')?.push(record);
  for (const route of routes) records.get(route.id)?.push(route);
  return new Map([...records].map(([id, list]) => [id, fingerprint(list)]));
}

/**
 * Gives a catalogue its version and dates. The version is the time in milliseconds, so that it also rises on a new
 * server that knows of no earlier release. A site keeps its `updatedAt` until one of its own records changes.
 */
export function stamp(draft: Catalogue, previous: Catalogue | undefined, now: Date) {
  const publishedAt = now.toISOString();
  const [before, after] = [previous && hashSites(previous), hashSites(draft)];
  const ids = new Set([...after.keys(), ...(before?.keys() ?? [])]);
  const changedSites = [...ids].filter((id) => before?.get(id) !== after.get(id));

  const dates = new Map(previous?.sites.map(({ id, updatedAt }) => [id, updatedAt]));
  for (const id of changedSites) dates.delete(id);
  const sites = draft.sites.map((site) => ({ ...site, updatedAt: dates.get(site.id) ?? publishedAt }));
  const version = Math.max(now.getTime(), (previous?.version ?? 0) + 1);
  return { catalogue: { ...draft, version, publishedAt, sites }, changedSites };
}
