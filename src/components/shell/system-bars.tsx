import { YStack } from '@tamagui/stacks';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '@/hooks/use-look';

/** Applies the theme to the system bars. In high contrast the status bar gets an opaque background over maps and images. */
export function SystemBars() {
  const { dark, highContrast } = useLook();
  const insets = useSafeAreaInsets();
  const contentStyle = dark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={contentStyle} />
      {/* React Native styles Android's navigation bar only once, when the activity is created. */}
      <NavigationBar style={contentStyle} />
      {highContrast && (
        <YStack
          position="absolute"
          top={0}
          width="100%"
          height={insets.top}
          backgroundColor="$paper"
          pointerEvents="none"
        />
      )}
    </>
  );
}
