import { styled } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCatalogue } from '@/store/use-catalogue';
import { useDock } from '@/store/use-dock';
import { ArrivalPrompt } from '../ar/arrival-prompt';
import { MiniPlayer } from '../narration/mini-player';

export const FloatingColumn = styled(YStack, {
  width: '100%',
  maxWidth: 520,
  alignSelf: 'center',
  gap: 8,
  pointerEvents: 'box-none',
});

/** The bars that float at the foot of a screen. Content keeps `useDock`'s height free below itself. */
export function Dock({ children }: { children?: ReactNode }) {
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const ready = useCatalogue((state) => state.guide !== null);
  const setBarsHeight = useDock((state) => state.setBarsHeight);
  const [height, setHeight] = useState<number>();

  useEffect(() => {
    if (focused && height) setBarsHeight(height);
  }, [focused, height, setBarsHeight]);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={{
        position: 'absolute',
        zIndex: 2,
        bottom: 0,
        left: insets.left + 12,
        right: insets.right + 12,
        paddingBottom: Math.max(insets.bottom, 14),
        pointerEvents: 'box-none',
      }}
    >
      <FloatingColumn>
        {focused && ready && <ArrivalPrompt />}
        {focused && ready && <MiniPlayer />}
        {children}
      </FloatingColumn>
    </View>
  );
}
