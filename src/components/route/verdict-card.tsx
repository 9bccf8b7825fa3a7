import { YStack } from '@tamagui/stacks';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useText } from '@/hooks/use-text';
import { formatDistance } from '@/lib/geo';
import type { Course } from '@/lib/route/course';
import type { Needs } from '@/lib/route/needs';
import { summarise } from '@/lib/route/summary';
import { getSeverity, getVerdict, type Hazard, type Verdict } from '@/lib/route/verdict';
import { useNeeds } from '@/store/use-needs';
import { Callout } from '../ui/callout';
import { Wrap } from '../ui/card';
import { Text } from '../ui/text';
import { outcomeLook } from './looks';
import { MyNeedsButton } from './my-needs-button';
import { OPPOSITE_DIRECTION, type TravelDirection } from './use-course';
import { usePagination } from './use-pagination';
import { isAtStart, useRouteText } from './use-route-text';

/** Between these bounds, every hazard over the limits is listed without a tap. */
const INITIAL_HAZARD_COUNT = { min: 2, max: 4 };

/** Prevents a line break between a number and its unit. */
const joinUnits = (text: string) => text.replace(/(\d) ([ck]?m)\b/g, '$1\u00A0$2');

const isClimb = (hazard: Hazard) => hazard.type === 'stretch' && hazard.direction === 'up';

function getTitleKey({ outcome, overLimit }: Verdict, needs: Needs | undefined, direction: TravelDirection) {
  if (outcome === 'over' && needs?.mobility === 'manual' && overLimit.some(isClimb)) return 'push';
  if (outcome === 'overReversed') return `overReversed.${OPPOSITE_DIRECTION[direction]}` as const;
  return outcome === 'clear' && !needs ? 'notSteep' : outcome;
}

function useExplanation(course: Course, needs: Needs | undefined, direction: TravelDirection): string {
  const { t } = useText();
  const { overLimit, overLimitReversed, isFullySurveyed } = getVerdict(course, needs);
  const { steepestPct, levelM } = summarise(course);
  const hasReadings = steepestPct !== undefined;
  const steepCount = course.stretches.filter(({ grade }) => grade === 'steep').length;
  const unmeasuredSlopes = course.stretches.filter(({ grade }) => grade === 'sloped');

  const reversed = {
    count: overLimitReversed.length,
    direction: t(`verdict.direction.${OPPOSITE_DIRECTION[direction]}`),
  };

  function describeLimits() {
    const [first] = overLimit;
    if (!needs) return steepCount > 0 && t('verdict.steep', { count: steepCount });
    if (first && isAtStart(first)) return t('verdict.overAtStart', { count: overLimit.length });
    if (first) return t('verdict.over', { count: overLimit.length, distance: formatDistance(first.fromM) });
    if (reversed.count > 0) return t('verdict.overReversed', reversed);
    return hasReadings && t('verdict.within');
  }

  function describeCoverage() {
    if (isFullySurveyed) return t(levelM > 0 ? 'verdict.describedLevel' : 'verdict.fullyMeasured');
    if (!unmeasuredSlopes[0]) return t(hasReadings ? 'verdict.partlyMeasured' : 'verdict.notMeasured');
    const comesFirst = overLimit[0] && unmeasuredSlopes[0].fromM < overLimit[0].fromM;
    return comesFirst ? t('verdict.unmeasuredBefore') : t('verdict.unmeasured', { count: unmeasuredSlopes.length });
  }

  const alsoReversed = overLimit.length > 0 && reversed.count > 0 && t('verdict.alsoOverReversed', reversed);
  return [describeLimits(), describeCoverage(), alsoReversed].filter(Boolean).join(' ');
}

export function VerdictCard({ course, direction }: { course: Course; direction: TravelDirection }) {
  const { t } = useText();
  const { describeHazard, describePosition } = useRouteText();
  const needs = useNeeds();
  const verdict = getVerdict(course, needs);
  const initialCount = Math.min(Math.max(verdict.overLimit.length, INITIAL_HAZARD_COUNT.min), INITIAL_HAZARD_COUNT.max);
  const { visibleItems, moreButton } = usePagination(verdict.rankedHazards, initialCount);
  const title = t(`verdict.title.${getTitleKey(verdict, needs, direction)}`);
  const explanation = useExplanation(course, needs, direction);
  useAnnouncement(`${title}. ${explanation}`);

  function describeSeverity(hazard: Hazard) {
    if (verdict.overLimitReversed.includes(hazard)) return t('verdict.severity.overReversed');
    const severity = needs && getSeverity(hazard, needs);
    return (severity === 'steep' || severity === 'care') && t(`verdict.severity.${severity}`);
  }

  return (
    <Callout {...outcomeLook(verdict.outcome, needs)} title={title}>
      <Text variant="small">{joinUnits(explanation)}</Text>
      <YStack gap={3} marginTop={3}>
        {visibleItems.map((hazard) => (
          <Text key={hazard.id} variant="small">
            <Text variant="small" strong>
              {joinUnits(describeHazard(hazard))}
            </Text>
            {` · ${[joinUnits(describePosition(hazard)), describeSeverity(hazard)].filter(Boolean).join(', ')}`}
          </Text>
        ))}
      </YStack>
      <Wrap marginTop={6} gap={2}>
        <MyNeedsButton />
        {moreButton}
      </Wrap>
    </Callout>
  );
}
