import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const REMOVE_DISTANCE = 110;

type Props = { behind: ReactNode; onSwiped(): void; children: ReactNode };

/** A row that is removed by dragging it to the left. */
export function SwipeAway({ behind, onSwiped, children }: Props) {
  const shift = useSharedValue(0);
  const dragged = useSharedValue(false);
  const frame = useRef<View>(null);

  // A mouse drag ends in a click, which would also open the row.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = frame.current as unknown as HTMLElement;
    const swallow = (click: MouseEvent) => click.detail > 0 && dragged.get() && click.stopPropagation();
    element.addEventListener('click', swallow, true);
    return () => element.removeEventListener('click', swallow, true);
  }, [dragged]);

  const swipe = Gesture.Pan()
    .activeOffsetX(-12)
    .failOffsetY([-12, 12])
    .onBegin(() => dragged.set(false))
    .onStart(() => dragged.set(true))
    .onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, completed) => {
      const removes = completed && translationX < -REMOVE_DISTANCE;
      // The list reuses this view for another row, so it must not be left out of place.
      shift.set(removes ? 0 : withTiming(0));
      if (removes) scheduleOnRN(onSwiped);
    });
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const revealed = useAnimatedStyle(() => ({ opacity: Math.min(1, -shift.get() / REMOVE_DISTANCE) }));

  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <View ref={frame}>
        <Animated.View aria-hidden style={[{ position: 'absolute', inset: 0 }, revealed]}>
          {behind}
        </Animated.View>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <Animated.View style={moved}>{children}</Animated.View>
        </GestureDetector>
      </View>
    </GestureHandlerRootView>
  );
}
