import NativeSlider from '@react-native-community/slider';
import { useRef } from 'react';
import { Platform, View } from 'react-native';
import { TARGET } from '@/tamagui.config';
import type { SliderProps } from './types';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Screen readers get the wrapper, because Android's slider reports the end of a change only after a touch. */
export function Slider({ label, min, max, snap, value, settled, spokenValue, colors, disabled, ...on }: SliderProps) {
  const touched = useRef(false);
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={disabled}
      // TalkBack reads out every change of the control that it is on. VoiceOver reads only on arrival or a swipe.
      aria-valuetext={spokenValue(Platform.OS === 'android' ? settled : value)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        disabled || on.onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
    >
      <View aria-hidden>
        <NativeSlider
          tapToSeek
          minimumValue={min}
          maximumValue={max}
          step={snap}
          value={value}
          disabled={disabled}
          minimumTrackTintColor={colors.fill}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.fill}
          onSlidingStart={() => (touched.current = true)}
          onValueChange={(next) => (touched.current ? on.onDrag(next) : on.onChange(next))}
          onSlidingComplete={(next) => {
            touched.current = false;
            on.onChange(next);
          }}
          style={{ height: TARGET }}
        />
      </View>
    </View>
  );
}
