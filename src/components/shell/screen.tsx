import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageTitle } from '@/hooks/use-page-title';
import { useText } from '@/hooks/use-text';
import { useDock } from '@/store/use-dock';
import { GUTTER, TARGET } from '@/tamagui.config';
import { IconButton } from '../ui/button';
import { Column } from '../ui/card';
import { KEYBOARD_SCROLLS } from '../ui/access-props';
import { Heading } from '../ui/text';
import { Dock } from './dock';

/** Fills the window with paper and keeps its children clear of the status bar and notches. */
export function Screen({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <YStack flex={1} paddingTop={top} paddingLeft={left} paddingRight={right} backgroundColor="$paper">
      {children}
    </YStack>
  );
}

/** A scrolling column of readable width whose end clears the floating bars. */
export function ScrollBody({ children }: { children: ReactNode }) {
  const dockHeight = useDock((state) => state.height);
  return (
    <ScrollView {...KEYBOARD_SCROLLS} keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
      <Column flexGrow={1} gap={18} padding="$gutter" paddingBottom={dockHeight + GUTTER}>
        {children}
      </Column>
    </ScrollView>
  );
}

export function BackButton({ floating }: { floating?: boolean }) {
  const { t } = useText();
  return (
    <IconButton
      kind={floating ? 'floating' : 'plain'}
      size={TARGET}
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={() => (router.canGoBack() ? router.back() : router.replace('/'))}
    />
  );
}

/** A screen that is pushed over the tabs, with a title and a way back. */
export function Page({ title, children }: { title: string; children: ReactNode }) {
  usePageTitle(title);
  return (
    <Screen>
      <Column>
        <XStack alignItems="center" gap={8} paddingVertical={8} paddingLeft={12} paddingRight={TARGET + 20}>
          <BackButton />
          <Heading level={1} variant="heading" flex={1} textAlign="center">
            {title}
          </Heading>
        </XStack>
      </Column>
      {children}
      <Dock />
    </Screen>
  );
}
