import type { ReactNode, Ref } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { TARGET } from '@/tamagui.config';

export type TapProps = Omit<PressableProps, 'style' | 'children' | 'onPress' | 'aria-label'> & {
  /** What a screen reader says. It should hold any words that the control shows. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
};

/** The base of every control: labelled, at least 44 pt, and dimmed while pressed. */
export function Tap({ label, role = 'button', onPress, style, disabled, ...props }: TapProps) {
  // Browsers press only real buttons with the space bar.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        { minWidth: TARGET, minHeight: TARGET, opacity: disabled ? 0.45 : pressed ? 0.65 : 1 },
        style,
      ]}
      {...spaceBar}
      {...props}
    />
  );
}
