import { XStack, YStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCramped } from '@/hooks/use-cramped';
import { usePoiText } from '@/hooks/use-poi-text';
import { findOffscreenTarget } from '@/lib/label-layout';
import { getPoiKey, hasExactBearing, type LocatedPoi } from '@/lib/nearby';
import { SHADOW } from '@/tamagui.config';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { PoiIcon } from './poi-icon';
import { PoseView } from './pose-view';

const SIDES = [
  { side: 'left', chevron: ChevronLeft, layout: { flexDirection: 'row', paddingRight: 10 } },
  { side: 'right', chevron: ChevronRight, layout: { flexDirection: 'row-reverse', paddingLeft: 10 } },
] as const;

type Props = { targets: LocatedPoi[]; halfViewDeg: number; height: number };

/** Shows the nearest off-screen target at each edge. Every hint is mounted, and the pose only toggles visibility. */
export function EdgeHints({ targets, halfViewDeg, height }: Props) {
  const { formatPoiDistance } = usePoiText();
  // With large text, two hints with distances are wider than the screen.
  const showDistance = !useCramped();
  const candidates = targets.filter(hasExactBearing);
  return (
    <YStack aria-hidden height={height} pointerEvents="none">
      {SIDES.flatMap(({ side, chevron, layout }) =>
        candidates.map((target) => (
          <PoseView
            key={side + getPoiKey(target.poi)}
            getTransform={({ bearing }) => ({
              hidden: findOffscreenTarget(side, candidates, bearing, halfViewDeg) !== target,
            })}
            style={{ position: 'absolute', bottom: 0, [side]: 0 }}
          >
            <XStack
              testID={`edge-hint-${side}`}
              alignItems="center"
              gap={4}
              padding={5}
              borderRadius="$pill"
              borderWidth={1.5}
              borderColor="$edge"
              backgroundColor="$card"
              boxShadow={SHADOW.floating}
              {...layout}
            >
              <Icon shape={chevron} size={18} />
              <PoiIcon poi={target.poi} small />
              {showDistance && (
                <Text variant="caption" strong marginHorizontal={4}>
                  {formatPoiDistance(target)}
                </Text>
              )}
            </XStack>
          </PoseView>
        )),
      )}
    </YStack>
  );
}
