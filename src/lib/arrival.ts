import type { Site } from './catalogue';
import { distanceM, nearestFirst } from './geo';
import type { Guide } from './guide';
import type { Fix } from './position';

/** `startedAt` is in milliseconds since the epoch. */
export type Visit = { siteId: string; startedAt: number };

const ARRIVAL_RADIUS_M = 120;
const DEPARTURE_RADIUS_M = 600;
const MAX_VISIT_MS = 12 * 3_600_000;

/** Includes the site's route and facilities, so that a long walk and the return to the entrance are one visit. */
function isWithinSite(guide: Guide, site: Site, fix: Fix): boolean {
  const routePoints = guide.routeOf(site)?.segments.map(({ toLat, toLng }) => ({ lat: toLat, lng: toLng })) ?? [];
  return [site, ...guide.facilitiesOf(site), ...routePoints].some(
    (point) => distanceM(fix, point) <= DEPARTURE_RADIUS_M,
  );
}

/** Returns the visits that are active at `fix` (the same array if unchanged), and the site of a new one. */
export function updateVisits(
  guide: Guide,
  visits: Visit[],
  fix: Fix,
  now: number,
): { visits: Visit[]; arrivedSite?: Site } {
  if ((fix.accuracyM ?? 0) > ARRIVAL_RADIUS_M) return { visits };
  const active = visits.filter(({ siteId, startedAt }) => {
    const site = guide.site(siteId);
    return site && now - startedAt < MAX_VISIT_MS && isWithinSite(guide, site, fix);
  });
  const [nearest] = nearestFirst(fix, guide.sites);
  const site = nearest && nearest.metres <= ARRIVAL_RADIUS_M ? nearest.place : undefined;
  if (site && !active.some(({ siteId }) => siteId === site.id)) {
    return { visits: [...active, { siteId: site.id, startedAt: now }], arrivedSite: site };
  }
  return { visits: active.length === visits.length ? visits : active };
}
