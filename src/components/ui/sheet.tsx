import { XStack, YStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import { Suspense, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import { GUTTER, RADIUS } from '@/tamagui.config';
import { IconButton } from './button';
import { Column } from './card';
import { SlidingPanel } from './gestures';
import { getEscapeProps, KEYBOARD_SCROLLS } from './access-props';
import { Heading } from './text';

type Props = { title: string; onClose(): void; footer?: ReactNode; children: ReactNode };

/** Open while it is rendered. Being a modal, it keeps focus inside and hands it back on closing. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const { t } = useText();
  const { palette, highContrast } = useLook();
  const insets = useSafeAreaInsets();

  const grip = (
    <YStack paddingTop={8} paddingLeft={20} paddingRight={10}>
      <YStack alignSelf="center" width={40} height={5} borderRadius="$pill" backgroundColor="$outline" opacity={0.5} />
      <XStack alignItems="center" justifyContent="space-between" gap={8}>
        <Heading variant="title">{title}</Heading>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </XStack>
    </YStack>
  );
  const panel = {
    backgroundColor: palette.paper,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: highContrast ? 1.5 : 0,
    borderColor: palette.edge,
    paddingBottom: insets.bottom,
  };

  return (
    <Suspense>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'landscape']}
        aria-label={title}
        onRequestClose={onClose}
      >
        <View
          {...getEscapeProps(onClose)}
          style={{
            flex: 1,
            justifyContent: 'flex-end',
            paddingTop: insets.top + 12,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          <View
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            style={{ position: 'absolute', inset: 0, backgroundColor: palette.scrim }}
          />
          <Column flexShrink={1}>
            <SlidingPanel grip={grip} style={panel} onDismiss={onClose}>
              <ScrollView {...KEYBOARD_SCROLLS} contentContainerStyle={{ padding: GUTTER, paddingTop: 8, gap: 18 }}>
                {children}
              </ScrollView>
              {footer && (
                <YStack paddingHorizontal="$gutter" paddingVertical={10} borderTopWidth={1} borderColor="$line">
                  {footer}
                </YStack>
              )}
            </SlidingPanel>
          </Column>
        </View>
      </Modal>
    </Suspense>
  );
}
