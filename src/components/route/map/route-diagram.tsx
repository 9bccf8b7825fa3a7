import { YStack } from '@tamagui/stacks';
import Circle from 'lucide-react-native/icons/circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import { pathOf, type Stretch } from '@/lib/route/course';
import { createProjection, getFitScale, type Point } from '@/lib/route/map-layout';
import { usePosition } from '@/store/use-position';
import { READ_TOGETHER } from '../../ui/access-props';
import { Icon } from '../../ui/icon';
import { FACILITY_ICONS } from '../../ui/symbols';
import { Text } from '../../ui/text';
import { GRADES } from '../looks';
import type { RouteViewProps } from '../use-course';
import { ScaleBar } from './scale-bar';
import { MINI_MAP_PADDING } from './scaled-map';
import { StrokePath } from './stroke-path';
import { useAnnotations } from './use-annotations';

const INITIAL_SIZE = { width: 356, height: 268 };
const MIN_ROUTE_SIZE = 80;
const MARKER_SIZE = 22;
const LABEL_TONES = { gentle: 'good', moderate: 'warn', steep: 'bad' } as const;

function Marker({ x, y, isSelected, ...icon }: Point & ComponentProps<typeof Icon> & { isSelected?: boolean }) {
  return (
    <YStack
      position="absolute"
      left={x - MARKER_SIZE / 2}
      top={y - MARKER_SIZE / 2}
      width={MARKER_SIZE}
      height={MARKER_SIZE}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      borderWidth={isSelected ? 2 : 0}
      borderColor="$accent"
      backgroundColor="$card"
    >
      <Icon size={14} {...icon} />
    </YStack>
  );
}

/** The fallback for a build without a map token, or a browser without WebGL. */
export function RouteDiagram(view: RouteViewProps) {
  const { course, selected } = view;
  const { t } = useText();
  const { palette } = useLook();
  const userPosition = usePosition((state) => state.here);
  const [{ width, height }, setSize] = useState(INITIAL_SIZE);

  const metresPerPoint = getFitScale(course, {
    width: Math.max(MIN_ROUTE_SIZE, width - MINI_MAP_PADDING.left - MINI_MAP_PADDING.right),
    height: Math.max(MIN_ROUTE_SIZE, height - MINI_MAP_PADDING.top - MINI_MAP_PADDING.bottom),
  });
  const project = createProjection(course, metresPerPoint);
  const { endpoints, pins, labels } = useAnnotations(view, metresPerPoint);

  function buildPath({ pieces }: Stretch) {
    const points = pathOf(pieces).map(project);
    return `M${points.map(({ x, y }) => `${width / 2 + x} ${height / 2 + y}`).join('L')}`;
  }

  return (
    <View
      {...READ_TOGETHER}
      role="img"
      aria-label={t('route.map.label')}
      style={{ flex: 1, overflow: 'hidden', backgroundColor: palette.land }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width="100%" height="100%">
        {selected?.type === 'stretch' && (
          <Path
            d={buildPath(selected)}
            fill="none"
            stroke={palette.accent}
            strokeWidth={20}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        {GRADES.map((grade) => {
          const stretches = course.stretches.filter((stretch) => stretch.grade === grade);
          return <StrokePath key={grade} grade={grade} d={stretches.map(buildPath).join('')} />;
        })}
      </Svg>
      <YStack position="absolute" left="50%" top="50%" width="100%" height="100%">
        {endpoints.map((endpoint) => (
          <Marker key={endpoint.text} {...project(endpoint)} shape={Circle} filled={endpoint.isFilled} />
        ))}
        {pins.map(({ entry, x, y }) => (
          <Marker
            key={entry.id}
            x={x}
            y={y}
            shape={entry.type === 'stop' ? FACILITY_ICONS[entry.facility.kind] : TriangleAlert}
            tone={entry.type === 'stop' ? 'accent' : 'bad'}
            isSelected={entry === selected}
          />
        ))}
        {labels.map(({ id, band, text, ...box }) => (
          <YStack
            key={id ?? text}
            position="absolute"
            left={box.x - box.width / 2}
            top={box.y - box.height / 2}
            minWidth={box.width}
            minHeight={box.height}
            alignItems="center"
            justifyContent="center"
            borderRadius="$pill"
            backgroundColor={band ? '$card' : undefined}
          >
            <Text variant="caption" strong tone={band && LABEL_TONES[band]}>
              {text}
            </Text>
          </YStack>
        ))}
        {userPosition && <Marker {...project(userPosition)} shape={Circle} filled tone="user" />}
      </YStack>
      <ScaleBar metresPerPoint={metresPerPoint} />
    </View>
  );
}
