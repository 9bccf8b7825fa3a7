import type { Facility } from '@/lib/catalogue';
import { formatDistance } from '@/lib/geo';
import { getClosure, getCompassPoint, getParentSite, isAccessAssumed, isApproximate, isFacility } from '@/lib/nearby';
import type { LocatedPoi, Poi } from '@/lib/nearby';
import { useGuide } from '@/store/use-catalogue';
import { useNow } from './use-now';
import { useText } from './use-text';

const APPROXIMATE_STEP_M = 50;

export const joinParts = (parts: (string | false | null | undefined)[], separator = ', ') =>
  parts.filter(Boolean).join(separator);

export function usePoiText() {
  const { t, local } = useText();
  const guide = useGuide();

  function formatFacilityKind({ kind, accessible }: Facility) {
    const kindName = t(`facility.kind.${kind}`);
    if (accessible === false) return t('facility.notAccessible', { kind: kindName });
    if (!isAccessAssumed(kind)) return kindName;
    return accessible ? t(`feature.${kind}`) : t('facility.accessUnknown', { kind: kindName });
  }

  function describePoi(poi: Poi) {
    const kind: string = isFacility(poi) ? formatFacilityKind(poi) : t(`siteType.${poi.type}`);
    const site = getParentSite(guide, poi);
    const siteName = site && local(site, 'name');
    const name = local(poi, 'name');
    // A name that only repeats the kind identifies nothing, so the site's name replaces it.
    return siteName && name === kind ? { kind, name: siteName } : { kind, name, siteName };
  }

  function formatPoiDistance({ poi, distanceM }: LocatedPoi) {
    if (!isApproximate(poi)) return formatDistance(distanceM);
    const stepCount = Math.max(1, Math.round(distanceM / APPROXIMATE_STEP_M));
    return t('nearby.about', { distance: formatDistance(stepCount * APPROXIMATE_STEP_M) });
  }

  const formatCompassDirection = (bearing: number) => t(`nearby.toward.${getCompassPoint(bearing)}`);

  return { describePoi, formatPoiDistance, formatCompassDirection };
}

/** Undefined unless `poi` is known to be closed now. */
export function useClosureText(poi: Poi) {
  const { t } = useText();
  const closure = getClosure(useGuide(), poi, useNow());
  return closure && t(closure === 'closed' ? 'hours.closedNow' : 'facility.siteClosed');
}
