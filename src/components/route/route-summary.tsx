import { XStack, YStack } from '@tamagui/stacks';
import { useText } from '@/hooks/use-text';
import { formatDistance } from '@/lib/geo';
import type { Course } from '@/lib/route/course';
import { PRESETS } from '@/lib/route/needs';
import { formatSlope } from '@/lib/route/slope';
import { roughMinutes, summarise } from '@/lib/route/summary';
import { useNeeds } from '@/store/use-needs';
import { SourceLine } from '../site/source-line';
import { READ_TOGETHER } from '../ui/access-props';
import { Card, Divider, Section, Wrap } from '../ui/card';
import { Text } from '../ui/text';

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <YStack {...READ_TOGETHER}>
      <Text variant="title">{value}</Text>
      <Text variant="small" tone="muted">
        {label}
      </Text>
    </YStack>
  );
}

export function HeadlineFigures({ course }: { course: Course }) {
  const { t } = useText();
  const needs = useNeeds();
  const { steepestPct } = summarise(course);
  return (
    <Wrap justifyContent="space-between" columnGap={10}>
      <Figure label={t('route.summary.length')} value={formatDistance(course.totalM)} />
      {steepestPct === undefined ? (
        <Figure label={t('route.summary.steepest')} value={t('route.summary.unknown')} />
      ) : (
        <Figure label={t('route.summary.steepestMeasured')} value={formatSlope(steepestPct)} />
      )}
      <Figure
        label={t(needs ? 'route.summary.yourPace' : 'needs.mobility.manual')}
        value={t('route.summary.minutes', { minutes: roughMinutes(course, needs ?? PRESETS.manual) })}
      />
    </Wrap>
  );
}

function SummaryRow({ label, value }: { label: string; value: string | undefined }) {
  if (!value) return null;
  return (
    <XStack {...READ_TOGETHER} flexWrap="wrap" justifyContent="space-between" columnGap={12}>
      <Text tone="muted">{label}</Text>
      <Text strong>{value}</Text>
    </XStack>
  );
}

export function RouteSummary({ course }: { course: Course }) {
  const { t } = useText();
  const { route, totalM, stretches } = course;
  const { up, down, undirected, longestClimbM, measuredM, measuredSpots, levelM } = summarise(course);
  const noneReported = t('route.summary.noneReported');

  function formatSteepest({ steepestPct, unmeasured }: typeof up) {
    if (steepestPct === undefined) return unmeasured ? t('route.summary.notMeasured') : undefined;
    const value = formatSlope(steepestPct);
    return unmeasured ? t('route.summary.atLeast', { value }) : value;
  }

  function formatLongestClimb() {
    if (longestClimbM === undefined) return noneReported;
    if (longestClimbM === 0) return t('route.summary.noLength');
    const value = formatDistance(longestClimbM);
    const isLowerBound = stretches.some(({ direction, noLength }) => direction === 'up' && noLength);
    return isLowerBound ? t('route.summary.atLeast', { value }) : value;
  }

  const formatShare = (metres: number) =>
    metres > 0
      ? t('route.summary.share', { distance: formatDistance(metres), total: formatDistance(totalM) })
      : undefined;
  const spots = measuredSpots > 0 && t('route.summary.spots', { count: measuredSpots });
  const measured = [formatShare(measuredM), spots].filter(Boolean).join(' + ');

  return (
    <Section title={t('route.summary.title')}>
      <Card gap={8}>
        <SummaryRow label={t('route.summary.up')} value={formatSteepest(up) ?? noneReported} />
        <SummaryRow label={t('route.summary.down')} value={formatSteepest(down) ?? noneReported} />
        <SummaryRow label={t('route.summary.undirected')} value={formatSteepest(undirected)} />
        <SummaryRow label={t('route.summary.longestClimb')} value={formatLongestClimb()} />
        <SummaryRow label={t('route.summary.measured')} value={measured || t('route.summary.nothing')} />
        <SummaryRow label={t('route.summary.level')} value={formatShare(levelM)} />
        <Divider marginVertical={4} />
        <Text variant="small" tone="muted">
          {t('route.summary.approximate')}
        </Text>
        <SourceLine ids={[route.source, ...(route.otherSources ?? [])]} />
      </Card>
    </Section>
  );
}
