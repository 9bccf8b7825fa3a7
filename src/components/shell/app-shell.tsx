import { YStack } from '@tamagui/stacks';
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { useForeground } from '@/hooks/use-foreground';
import { useLook } from '@/hooks/use-look';
import { useCatalogue } from '@/store/use-catalogue';
import { usePosition } from '@/store/use-position';
import { NoticeToast } from './notice-toast';
import { SystemBars } from './system-bars';

export function AppShell() {
  const { palette, reduceMotion } = useLook();
  const foreground = useForeground();
  const openCatalogue = useCatalogue((state) => state.open);
  const resumePosition = usePosition((state) => state.resume);
  const pausePosition = usePosition((state) => state.pause);

  useEffect(() => void openCatalogue(), [openCatalogue]);

  // The position is never followed in the background.
  useEffect(() => {
    if (!foreground) return;
    void resumePosition();
    return pausePosition;
  }, [foreground, resumePosition, pausePosition]);

  return (
    <YStack role="main" flex={1} overflow="hidden" backgroundColor="$paper">
      <Stack
        screenOptions={{
          headerShown: false,
          animation: reduceMotion ? 'none' : 'default',
          contentStyle: { backgroundColor: palette.paper },
        }}
      />
      <SystemBars />
      <NoticeToast />
    </YStack>
  );
}
