import { YStack } from '@tamagui/stacks';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useShortScreen } from '@/hooks/use-cramped';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import { getPointsPerDegree, layOutLabels, type Size } from '@/lib/label-layout';
import { getPoiKey, hasExactBearing, type LocatedPoi, type Poi } from '@/lib/nearby';
import { turnBetween, type Pose } from '@/lib/pose';
import { SHADOW } from '@/tamagui.config';
import { Button } from '../ui/button';
import { EdgeHints } from './edge-hints';
import { PoiLabel } from './poi-label';
import { PoseView } from './pose-view';

// Sizes in points, at text scale 1.
const DEFAULT_LABEL_SIZE = { width: 250, height: 58 };
const OVERFLOW_BUTTON_WIDTH = 110;
const CONTROL_ROW_HEIGHT = 52;
/** The horizon's distance from the top of the overlay at pitch 0, as a fraction of the overlay's height. */
const HORIZON_RATIO = 0.6;

type AnchorProps = { bearing: number; width: number; style: ViewStyle; hidden?: boolean; children: ReactNode };

/**
 * Centres its children on `bearing` in a container that spans -360° to 720°. It shifts by whole turns to stay within
 * 180° of the heading, so nothing jumps when the heading wraps at north.
 */
function BearingAnchor({ bearing, width, style, hidden, children }: AnchorProps) {
  const windowSize = useWindowDimensions();
  const pointsPerDegree = getPointsPerDegree(windowSize);
  const getTransform = (pose: Pose) => ({
    x: Math.round((pose.bearing - bearing) / 360) * 360 * pointsPerDegree,
    hidden: hidden || Math.abs(turnBetween(pose.bearing, bearing)) * pointsPerDegree > (windowSize.width + width) / 2,
  });
  const left = (360 + bearing) * pointsPerDegree - width / 2;
  return (
    <PoseView getTransform={getTransform} style={{ position: 'absolute', left, width, alignItems: 'center', ...style }}>
      {children}
    </PoseView>
  );
}

function LeaderLine({ length }: { length: number }) {
  return (
    <YStack height={length} alignItems="center" pointerEvents="none">
      <YStack flex={1} width={2} backgroundColor="$onInverse" boxShadow={SHADOW.card} />
      <YStack
        width={14}
        height={14}
        borderRadius="$pill"
        borderWidth={3}
        borderColor="$onInverse"
        backgroundColor="$accent"
      />
    </YStack>
  );
}

type Props = { targets: LocatedPoi[]; onSelect(poi: Poi): void; onShowList(): void };

/** Draws each target's label at its bearing over the camera preview. `targets` are sorted nearest first. */
export function LabelOverlay({ targets, onSelect, onShowList }: Props) {
  const { t } = useText();
  const { textScale, reduceMotion } = useLook();
  const windowSize = useWindowDimensions();
  const shortScreen = useShortScreen();
  const [overlaySize, setOverlaySize] = useState<Size>(windowSize);
  const [labelSizes, setLabelSizes] = useState<Record<string, Size>>({});

  const scale = textScale * windowSize.fontScale;
  const pointsPerDegree = getPointsPerDegree(windowSize);
  const maxLabelWidth = Math.min(DEFAULT_LABEL_SIZE.width * scale, overlaySize.width);
  const overflowWidth = OVERFLOW_BUTTON_WIDTH * scale;
  // Text is about a third of a control's height, and the padding does not scale.
  const rowHeight = (CONTROL_ROW_HEIGHT * (2 + scale)) / 3;
  // Overflow buttons and edge hints each have a row below the labels, or share one in landscape.
  const rowCount = shortScreen ? 1 : 2;
  const maxHeight = Math.max(0, overlaySize.height - rowCount * rowHeight);
  const { positioned, overflows, contentHeight } = layOutLabels(
    targets.map((target) => ({ ...target, ...(labelSizes[getPoiKey(target.poi)] ?? DEFAULT_LABEL_SIZE) })),
    { pointsPerDegree, maxHeight, overflowWidth },
  );

  // Labels follow the horizon but are clamped to the overlay, because a wheelchair-mounted phone is rarely level.
  function getContainerTransform({ bearing, pitch }: Pose) {
    const horizonY = overlaySize.height * HORIZON_RATIO + (reduceMotion ? 0 : pitch * pointsPerDegree);
    return {
      x: overlaySize.width / 2 - (360 + bearing) * pointsPerDegree,
      y: Math.max(contentHeight, Math.min(horizonY, maxHeight)) - maxHeight,
    };
  }

  return (
    <YStack
      testID="label-overlay"
      flex={1}
      justifyContent="flex-end"
      pointerEvents="box-none"
      onLayout={(event) => setOverlaySize(event.nativeEvent.layout)}
    >
      <EdgeHints targets={targets} halfViewDeg={windowSize.width / 2 / pointsPerDegree} height={rowHeight} />
      <PoseView
        getTransform={getContainerTransform}
        style={{
          position: 'absolute',
          top: 0,
          left: 0,
          width: 3 * 360 * pointsPerDegree,
          height: maxHeight + rowHeight,
        }}
      >
        {positioned.map(({ bottom, ...target }) => {
          const key = getPoiKey(target.poi);
          const hasLeaderLine = hasExactBearing(target);
          return (
            <BearingAnchor
              key={key}
              bearing={target.bearing}
              width={maxLabelWidth}
              hidden={!labelSizes[key]}
              // Lower labels cover the leader lines of those above them.
              style={{
                bottom: rowHeight + (hasLeaderLine ? 0 : bottom),
                zIndex: Math.round(windowSize.height - bottom),
              }}
            >
              <PoiLabel
                target={target}
                onPress={() => onSelect(target.poi)}
                onResize={(size) => setLabelSizes((sizes) => ({ ...sizes, [key]: size }))}
              />
              {hasLeaderLine && <LeaderLine length={bottom} />}
            </BearingAnchor>
          );
        })}
        {overflows.map(({ bearing, count }) => (
          <BearingAnchor key={bearing} bearing={bearing} width={overflowWidth} style={{ top: maxHeight + 4 }}>
            <Button
              kind="floating"
              label={t('ar.moreLabel', { total: count })}
              text={t('ar.more', { total: count })}
              onPress={onShowList}
            />
          </BearingAnchor>
        ))}
      </PoseView>
    </YStack>
  );
}
