import { XStack, YStack } from '@tamagui/stacks';
import { useId, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import { heightShare, layOutBars, stretchAt, type Bar } from '@/lib/route/chart';
import { formatSlope, GENTLE_LIMIT_PCT, RAMP_LIMIT_PCT, type Grade } from '@/lib/route/slope';
import { summarise } from '@/lib/route/summary';
import { READ_TOGETHER } from '../ui/access-props';
import { Text } from '../ui/text';
import { GRADES, STROKES } from './looks';
import type { RouteViewProps } from './use-course';

const LIMITS_PCT = [GENTLE_LIMIT_PCT, RAMP_LIMIT_PCT];
/** Below this, the label of the steepest reading would overlap the 8.33% label. */
const MIN_PEAK_LABEL_PCT = 12;
const SIZE = { plotHeight: 84, axisWidth: 44, labelHeight: 18 };
const ARROW = { height: 12, minBarWidth: 7 };
const SELECTION_PADDING = 2.5;
const BAR = { minHeight: 4, minWidth: 2, gap: 1.5, radius: 3 };

/** A rectangle with rounded top corners. */
function buildBarPath(bar: Bar, top: number, bottom: number): string {
  const width = Math.max(BAR.minWidth, bar.width - BAR.gap);
  const r = Math.min(BAR.radius, width / 2);
  return `M${bar.left} ${bottom}V${top + r}q0 ${-r} ${r} ${-r}h${width - 2 * r}q${r} 0 ${r} ${r}V${bottom}z`;
}

/** Wider than the bar, so that the outline does not cover a narrow one. */
const buildSelectionPath = (bar: Bar, bottom: number) =>
  buildBarPath({ ...bar, left: bar.left - SELECTION_PADDING, width: bar.width + 2 * SELECTION_PADDING }, 1, bottom);

function buildArrowPath({ left, width, stretch }: Bar, top: number): string {
  if (!stretch.direction || width < ARROW.minBarWidth) return '';
  const centre = left + (width - BAR.gap) / 2;
  return stretch.direction === 'up' ? `M${centre} ${top - 9}l3.5 6h-7z` : `M${centre} ${top - 3}l3.5 -6h-7z`;
}

/** Draws one path per grade, so the number of SVG nodes does not depend on the number of stretches. */
export function SlopeChart({ course, selected, onSelect }: RouteViewProps) {
  const { t } = useText();
  const { palette, textScale } = useLook();
  const scale = textScale * useWindowDimensions().fontScale;
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const { steepestPct = 0 } = summarise(course);

  const plotHeight = SIZE.plotHeight * scale;
  const hasUnmeasuredSlope = course.stretches.some(({ grade }) => grade === 'sloped');
  const usedShare = hasUnmeasuredSlope ? 1 : heightShare(Math.max(steepestPct, RAMP_LIMIT_PCT), steepestPct);
  const height = usedShare * plotHeight + ARROW.height;
  const bars = width > 0 ? layOutBars(course.stretches, width) : [];
  const getY = (pct: number) => height - Math.max(BAR.minHeight, heightShare(pct, steepestPct) * plotHeight);
  const getBarTop = ({ stretch }: Bar) => getY(stretch.pct ?? 0);
  const buildGradePath = (grade: Grade, getTop: (bar: Bar) => number) =>
    bars.map((bar) => (bar.stretch.grade === grade ? buildBarPath(bar, getTop(bar), height) : '')).join('');

  const selectedBar = bars.find(({ stretch }) => stretch === selected);
  const selectionPath = selectedBar && buildSelectionPath(selectedBar, height);
  const axisLabels = LIMITS_PCT.map((pct) => ({ pct, text: `${pct}%` }));
  if (steepestPct >= MIN_PEAK_LABEL_PCT) axisLabels.push({ pct: steepestPct, text: formatSlope(steepestPct) });

  return (
    <XStack {...READ_TOGETHER} role="img" aria-label={t('route.chart')}>
      <YStack width={SIZE.axisWidth * scale}>
        {axisLabels.map(({ pct, text }) => (
          <Text
            key={pct}
            variant="caption"
            tone="muted"
            position="absolute"
            top={getY(pct) - (SIZE.labelHeight * scale) / 2}
          >
            {text}
          </Text>
        ))}
      </YStack>
      <View
        testID="slope-chart"
        style={{ flex: 1, height, pointerEvents: 'box-only' }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => onSelect(stretchAt(bars, nativeEvent.locationX)?.id)}
      >
        <Svg width="100%" height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={palette.slopeModerate} stopOpacity={0} />
              <Stop offset="1" stopColor={palette.slopeModerate} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          {selectionPath && <Path d={selectionPath} fill={palette.accentTint} />}
          {/* An unmeasured slope has no height, so its column fades out. */}
          <Path
            d={buildGradePath('sloped', () => ARROW.height)}
            fill={`url(#${gradientId})`}
            fillOpacity={0.25}
            stroke={`url(#${gradientId})`}
          />
          {GRADES.map((grade) => (
            <Path key={grade} d={buildGradePath(grade, getBarTop)} fill={palette[STROKES[grade].tone]} />
          ))}
          <Path
            d={LIMITS_PCT.map((pct) => `M0 ${getY(pct)}H${width}`).join('')}
            stroke={palette.outline}
            strokeDasharray="3 4"
          />
          <Path d={bars.map((bar) => buildArrowPath(bar, getBarTop(bar))).join('')} fill={palette.muted} />
          {selectionPath && (
            <Path testID="chart-selection" d={selectionPath} fill="none" stroke={palette.accent} strokeWidth={2} />
          )}
        </Svg>
      </View>
    </XStack>
  );
}
