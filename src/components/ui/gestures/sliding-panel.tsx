import { useEffect, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const RISE = 160;
const DISMISS_DISTANCE = 100;

type Props = { grip: ReactNode; style: ViewStyle; onDismiss(): void; children: ReactNode };

/** Rises into place, and is dismissed by dragging its grip down. */
export function SlidingPanel({ grip, style, onDismiss, children }: Props) {
  const drop = useSharedValue(RISE);
  useEffect(() => drop.set(withTiming(0, { duration: 200 })), [drop]);

  const drag = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else drop.set(withTiming(0));
    });
  const moved = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  // A modal is a window of its own on Android, so it needs its own gesture root.
  return (
    <GestureHandlerRootView style={{ flexShrink: 1 }}>
      <Animated.View style={[{ flexShrink: 1 }, style, moved]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>{grip}</View>
        </GestureDetector>
        {children}
      </Animated.View>
    </GestureHandlerRootView>
  );
}
