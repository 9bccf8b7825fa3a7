import { YStack } from '@tamagui/stacks';
import { useRef } from 'react';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, Path, Rect, Stop, Text as SvgText } from 'react-native-svg';
import { useStore } from 'zustand';
import { Text } from '@/components/ui/text';
import { getPointsPerDegree } from '@/lib/label-layout';
import { getCompassPoint } from '@/lib/nearby';
import { RADIANS, wrapDegrees } from '@/lib/pose';
import { useDock } from '@/store/use-dock';
import { rotateDevice, simulatedPoseStore } from './simulated-heading';

// SVG units are degrees: x is the bearing, from -90 to 450 so that north has no gap, and y is positive below the horizon.
const listBearings = (stepDeg: number) => Array.from({ length: 540 / stepDeg + 1 }, (_, index) => index * stepDeg - 90);

function createRidgePath(amplitude: number, frequency: number) {
  const getHeight = (x: number) =>
    amplitude * (1.6 + Math.sin(x * frequency * RADIANS) + 0.5 * Math.cos(x * (2 * frequency + 3) * RADIANS));
  const lines = listBearings(1).map((x) => `L${x} ${-getHeight(x)}`);
  return `M-90 1 ${lines.join(' ')} V1 Z`;
}

const LANDSCAPE = (
  <>
    <Defs>
      <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0.3" stopColor="#5FA8D3" />
        <Stop offset="1" stopColor="#E3F1F2" />
      </LinearGradient>
    </Defs>
    <Rect x={-90} y={-70} width={540} height={70} fill="url(#sky)" />
    {listBearings(30).map((x) => (
      <Ellipse key={x} cx={x} cy={-20 + 6 * Math.sin(x * 5 * RADIANS)} rx={6} ry={1.2} fill="#FFFFFF" opacity={0.6} />
    ))}
    <Path d={createRidgePath(2.6, 5)} fill="#86ADB0" />
    <Path d={createRidgePath(1.1, 9)} fill="#5E9463" />
    <Rect x={-90} width={540} height={70} fill="#7BAA5F" />
    {listBearings(15).map((x) => (
      <SvgText
        key={x}
        x={x}
        y={13}
        fontSize={x % 45 ? 1.2 : 2.4}
        fontFamily="sans-serif"
        textAnchor="middle"
        fill="#22452A"
      >
        {x % 45 ? `${wrapDegrees(x)}°` : getCompassPoint(x).toUpperCase()}
      </SvgText>
    ))}
  </>
);

/** Replaces the camera preview with a landscape marked with bearings. Dragging rotates the simulated device. */
export function SimulatedPicture() {
  const windowSize = useWindowDimensions();
  const dockHeight = useDock((state) => state.height);
  const { bearing, pitch } = useStore(simulatedPoseStore);
  const lastTouch = useRef({ pageX: 0, pageY: 0 });
  const pointsPerDegree = getPointsPerDegree(windowSize);
  const widthDeg = windowSize.width / pointsPerDegree;
  const heightDeg = windowSize.height / pointsPerDegree;
  const viewBox = `${bearing - widthDeg / 2} ${-pitch - heightDeg * 0.55} ${widthDeg} ${heightDeg}`;

  function recordTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    lastTouch.current = { pageX, pageY };
  }

  function handleDrag(event: GestureResponderEvent) {
    const deltaX = event.nativeEvent.pageX - lastTouch.current.pageX;
    const deltaY = event.nativeEvent.pageY - lastTouch.current.pageY;
    rotateDevice(-deltaX / pointsPerDegree, deltaY / pointsPerDegree);
    recordTouch(event);
  }

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={recordTouch}
      onResponderMove={handleDrag}
      style={{ flex: 1 }}
    >
      <YStack flex={1} userSelect="none" pointerEvents="none">
        <Svg width="100%" height="100%" viewBox={viewBox}>
          {LANDSCAPE}
        </Svg>
        <Text
          variant="caption"
          position="absolute"
          bottom={dockHeight + 14}
          alignSelf="center"
          textAlign="center"
          color="#10250F"
        >
          {'Drag or press\n← → to turn'}
        </Text>
      </YStack>
    </View>
  );
}
