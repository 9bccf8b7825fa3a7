import { useText } from '@/hooks/use-text';
import { formatDistance } from '@/lib/geo';
import { getSeverity, type Hazard } from '@/lib/route/verdict';
import type { FollowStatus } from '@/store/use-follow';
import { useNeeds } from '@/store/use-needs';
import { useRouteText } from '../use-route-text';

/** A fix is not accurate to the metre. */
const DISTANCE_PRECISION_M = 5;

export function useFollowText() {
  const { t } = useText();
  const { describeHazard } = useRouteText();
  const needs = useNeeds();

  function describeDistance({ fromM }: Hazard, atM: number) {
    const metres = Math.round((fromM - atM) / DISTANCE_PRECISION_M) * DISTANCE_PRECISION_M;
    return metres > 0 ? t('follow.in', { distance: formatDistance(metres) }) : t('follow.here');
  }

  function describeWarning(hazard: Hazard, atM: number) {
    const warning = `${describeDistance(hazard, atM)}: ${describeHazard(hazard)}.`;
    return getSeverity(hazard, needs) === 'over' ? `${warning} ${t('route.overLimit')}.` : warning;
  }

  const describeStatus = (status: FollowStatus, offM: number) => ({
    title: t(`follow.status.${status}.title`),
    hint: t(`follow.status.${status}.hint`, { distance: formatDistance(offM) }),
  });

  return { describeDistance, describeWarning, describeStatus };
}
