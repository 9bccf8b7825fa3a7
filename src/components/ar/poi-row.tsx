import { XStack, YStack } from '@tamagui/stacks';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Clock from 'lucide-react-native/icons/clock';
import { useCramped } from '@/hooks/use-cramped';
import { joinParts, useClosureText, usePoiText } from '@/hooks/use-poi-text';
import { useText } from '@/hooks/use-text';
import { getClockHour, hasReliableBearing, isApproximate, isFacility, type LocatedPoi } from '@/lib/nearby';
import type { Pose } from '@/lib/pose';
import { useCompass } from '@/store/use-compass';
import { Badge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { VALUE_LOOKS } from '../ui/symbols';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { getPoiTone, PoiIcon } from './poi-icon';
import { PoseView } from './pose-view';

/** Quantises the rotation, so that sensor noise causes no view updates. */
const ARROW_STEP_DEG = 3;
const ICON_COLUMN_WIDTH = 50;

function DirectionArrow({ bearing }: { bearing: number }) {
  const getTransform = (pose: Pose) => ({
    rotationDeg: Math.round((bearing - pose.bearing) / ARROW_STEP_DEG) * ARROW_STEP_DEG,
  });
  return (
    <PoseView getTransform={getTransform}>
      <Icon shape={ArrowUp} size={18} tone="accent" />
    </PoseView>
  );
}

export function PoiRow({ target, onPress }: { target: LocatedPoi; onPress(): void }) {
  const { t, local } = useText();
  const { describePoi, formatPoiDistance, formatCompassDirection } = usePoiText();
  const cramped = useCramped();
  const { poi, bearing } = target;
  const { kind, name, siteName } = describePoi(poi);
  const distance = formatPoiDistance(target);
  const hour = useCompass(({ stableHeading }) =>
    stableHeading === null ? null : getClockHour(stableHeading, bearing),
  );
  const hasDirection = hasReliableBearing(target);
  const direction = hour === null ? formatCompassDirection(bearing) : t('nearby.clock', { hour });
  const closure = useClosureText(poi);
  const approximateText = isApproximate(poi) && t('facility.approximate');
  // A toilet's note can restrict its access, for example to the men's side.
  const note = isFacility(poi) && poi.kind === 'toilet' && local(poi, 'note');

  const distanceColumn = (
    <YStack alignItems={cramped ? 'flex-start' : 'flex-end'} flexShrink={1} maxWidth={cramped ? undefined : '38%'}>
      <XStack alignItems="center" gap={4} maxWidth="100%">
        {hasDirection && hour !== null && <DirectionArrow bearing={bearing} />}
        <Text strong>{distance}</Text>
      </XStack>
      {hasDirection && (
        <Text variant="caption" tone="muted" textAlign={cramped ? 'left' : 'right'}>
          {direction}
        </Text>
      )}
    </YStack>
  );
  const detailsColumn = (
    <YStack flex={cramped ? undefined : 1} gap={2}>
      <Text strong>{name}</Text>
      <Text variant="small" tone={getPoiTone(poi)}>
        {kind}
      </Text>
      {siteName ? (
        <Text variant="small" tone="muted">
          {siteName}
        </Text>
      ) : null}
      {closure && <Badge icon={Clock} mood="bad" label={closure} />}
      {approximateText && <Badge {...VALUE_LOOKS.unknown} label={approximateText} />}
    </YStack>
  );

  return (
    <Tap
      label={joinParts([kind, distance, hasDirection && direction, closure, approximateText, name, siteName, note])}
      onPress={onPress}
      style={{ gap: 6, paddingVertical: 12 }}
    >
      <XStack alignItems="flex-start" gap={12}>
        <PoiIcon poi={poi} />
        {!cramped && detailsColumn}
        {distanceColumn}
      </XStack>
      {cramped && detailsColumn}
      {note ? (
        <Text variant="small" paddingLeft={cramped ? 0 : ICON_COLUMN_WIDTH}>
          {note}
        </Text>
      ) : null}
    </Tap>
  );
}
