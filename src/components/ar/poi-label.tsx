import { YStack } from '@tamagui/stacks';
import { useLook } from '@/hooks/use-look';
import { joinParts, useClosureText, usePoiText } from '@/hooks/use-poi-text';
import { useText } from '@/hooks/use-text';
import type { Size } from '@/lib/label-layout';
import { hasReliableBearing, isApproximate, type LocatedPoi } from '@/lib/nearby';
import { RADIUS, SHADOW } from '@/tamagui.config';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { getPoiTone, PoiIcon } from './poi-icon';

type Props = { target: LocatedPoi; showDirection?: boolean; onPress(): void; onResize?(size: Size): void };

export function PoiLabel({ target, showDirection, onPress, onResize }: Props) {
  const { t } = useText();
  const { palette } = useLook();
  const { describePoi, formatPoiDistance, formatCompassDirection } = usePoiText();
  const { poi } = target;
  const { kind, name } = describePoi(poi);
  const direction = showDirection && hasReliableBearing(target) && formatCompassDirection(target.bearing);
  const distance = joinParts([formatPoiDistance(target), direction]);
  const closure = useClosureText(poi);
  const warning = joinParts([closure, isApproximate(poi) && t('facility.approximate')]);

  return (
    <Tap
      label={joinParts([name, distance, kind, warning])}
      onPress={onPress}
      onLayout={({ nativeEvent: { layout } }) => onResize?.({ width: layout.width, height: layout.height })}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        maxWidth: '100%',
        padding: 8,
        paddingRight: 14,
        borderRadius: RADIUS.panel,
        borderWidth: 1.5,
        borderColor: palette.edge,
        backgroundColor: palette.card,
        boxShadow: SHADOW.floating,
      }}
    >
      <PoiIcon poi={poi} />
      <YStack flexShrink={1}>
        <Text variant="small" strong>
          {name}
        </Text>
        <Text variant="caption" tone={getPoiTone(poi)}>
          <Text variant="caption" strong>
            {distance}
          </Text>
          {` · ${kind}`}
        </Text>
        {warning ? (
          <Text variant="caption" tone={closure ? 'bad' : 'muted'}>
            {warning}
          </Text>
        ) : null}
      </YStack>
    </Tap>
  );
}
