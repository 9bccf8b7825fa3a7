import { XStack, YStack } from '@tamagui/stacks';
import Flag from 'lucide-react-native/icons/flag';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Navigation from 'lucide-react-native/icons/navigation';
import Pause from 'lucide-react-native/icons/pause';
import RouteOff from 'lucide-react-native/icons/route-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { useText } from '@/hooks/use-text';
import { formatDistance } from '@/lib/geo';
import type { Course } from '@/lib/route/course';
import { getSeverity, type Hazard } from '@/lib/route/verdict';
import type { FollowStatus } from '@/store/use-follow';
import { useNeeds } from '@/store/use-needs';
import { READ_TOGETHER } from '../../ui/access-props';
import type { Mood } from '../../ui/badge';
import { Callout } from '../../ui/callout';
import { RowCard, Section, Wrap } from '../../ui/card';
import type { IconShape } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useRouteText } from '../use-route-text';
import { useFollowText } from './use-follow-text';

const UPCOMING_HAZARD_COUNT = 3;

const STATUS_STYLES: Record<FollowStatus, { icon: IconShape; mood: Mood }> = {
  onPath: { icon: Navigation, mood: 'accent' },
  arrived: { icon: Flag, mood: 'good' },
  offPath: { icon: RouteOff, mood: 'warn' },
  turnedBack: { icon: Undo2, mood: 'warn' },
  poorFix: { icon: LocateOff, mood: 'warn' },
  noFix: { icon: LocateOff, mood: 'warn' },
  paused: { icon: Pause, mood: 'warn' },
  offIsland: { icon: Navigation, mood: 'muted' },
  noPermission: { icon: LocateOff, mood: 'muted' },
};

export function StatusCard({ status, offM }: { status: FollowStatus; offM: number }) {
  const { title, hint } = useFollowText().describeStatus(status, offM);
  return (
    <Callout {...STATUS_STYLES[status]} title={title}>
      <Text>{hint}</Text>
    </Callout>
  );
}

export function WarningCard({ hazard, atM }: { hazard: Hazard; atM: number }) {
  const { t, local } = useText();
  const { describeHazard } = useRouteText();
  const { describeDistance } = useFollowText();
  const severity = getSeverity(hazard, useNeeds());
  const title = [describeDistance(hazard, atM), severity === 'over' && t('route.overLimit')]
    .filter(Boolean)
    .join(' · ');
  return (
    <Callout icon={TriangleAlert} mood={severity === 'care' ? 'warn' : 'bad'} title={title}>
      <Text variant="title">{describeHazard(hazard)}</Text>
      {hazard.type === 'obstacle' && hazard.note ? <Text>{local(hazard, 'note')}</Text> : null}
    </Callout>
  );
}

export function ProgressBar({ course: { route, totalM }, atM }: { course: Course; atM: number }) {
  const { t, local } = useText();
  const destination = local(route, 'end');
  const percent = Math.round((atM / (totalM || 1)) * 100);
  const remaining = t('follow.remaining', { distance: formatDistance(totalM - atM) });
  return (
    <View
      {...READ_TOGETHER}
      role="progressbar"
      aria-label={t('follow.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={remaining}
    >
      <Wrap justifyContent="space-between" rowGap={0} marginBottom={6}>
        <Text variant="heading">{remaining}</Text>
        <Text variant="small" tone="muted">
          {t('follow.travelled', { distance: formatDistance(atM), total: formatDistance(totalM) })}
        </Text>
      </Wrap>
      <XStack
        height={10}
        overflow="hidden"
        borderRadius="$pill"
        borderWidth={1}
        borderColor="$edge"
        backgroundColor="$accentTint"
      >
        <YStack width={`${percent}%`} backgroundColor="$accent" />
      </XStack>
      {destination ? (
        <Text variant="small" tone="muted" marginTop={6}>
          {`${t('route.end')}: ${destination}`}
        </Text>
      ) : null}
    </View>
  );
}

export function UpcomingHazards({ hazards, atM }: { hazards: Hazard[]; atM: number }) {
  const { t } = useText();
  const { describeHazard } = useRouteText();
  const { describeDistance } = useFollowText();
  return (
    <Section title={t('follow.ahead')}>
      <RowCard>
        {hazards.slice(0, UPCOMING_HAZARD_COUNT).map((hazard) => (
          <Row
            key={hazard.id}
            title={describeHazard(hazard)}
            end={<Text tone="muted">{describeDistance(hazard, atM)}</Text>}
          />
        ))}
        {hazards.length === 0 && (
          <Row title={t('follow.nothingAhead')}>
            <Text variant="small" tone="muted">
              {t('follow.nothingAheadHint')}
            </Text>
          </Row>
        )}
      </RowCard>
    </Section>
  );
}
