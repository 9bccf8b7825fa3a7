import { YStack, type YStackProps } from '@tamagui/stacks';
import { BlurView } from 'expo-blur';
import { Platform } from 'react-native';
import { useLook } from '@/hooks/use-look';
import { RADIUS, SHADOW } from '@/tamagui.config';

const FILL = { position: 'absolute', inset: 0, borderRadius: RADIUS.sheet + 4, overflow: 'hidden' } as const;

/** A floating pill, blurred behind. It is solid in high contrast, and on Android, which cannot blur a live map. */
export function Glass({ children, ...props }: YStackProps) {
  const { highContrast, dark } = useLook();
  const solid = highContrast || Platform.OS === 'android';
  return (
    <YStack
      borderRadius={FILL.borderRadius}
      // In dark mode the shadow is invisible, so a border separates the pill from the cards under it.
      borderWidth={highContrast || dark ? 1.5 : 0}
      borderColor={highContrast ? '$edge' : '$line'}
      backgroundColor={solid ? '$card' : 'transparent'}
      boxShadow={SHADOW.floating}
      {...props}
    >
      {!solid && (
        <BlurView intensity={60} tint={dark ? 'dark' : 'light'} style={FILL}>
          <YStack flex={1} backgroundColor="$glass" />
        </BlurView>
      )}
      {children}
    </YStack>
  );
}
