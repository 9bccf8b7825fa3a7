import { XStack, YStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import type { LatLng } from '@/lib/geo';
import { pathOf } from '@/lib/route/course';
import { getEntryPosition } from '@/lib/route/itinerary';
import { GUTTER } from '@/tamagui.config';
import { Screen } from '../../shell/screen';
import { getEscapeProps, KEYBOARD_SCROLLS } from '../../ui/access-props';
import { IconButton } from '../../ui/button';
import { Divider } from '../../ui/card';
import { Heading } from '../../ui/text';
import type { RouteViewProps } from '../use-course';
import { EntryStepper } from './entry-stepper';
import { Legend } from './legend';
import { RouteMap } from './route-map';

/** Fixed, so that the map is not resized when the selection changes. */
const PANEL = { width: 330, height: 170 };

export function FullScreenMap({ onClose, ...view }: RouteViewProps & { onClose(): void }) {
  const { t } = useText();
  const { textScale } = useLook();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [focus, setFocus] = useState<LatLng[]>();
  const isLandscape = width > height;
  const panelSize = isLandscape ? { width: PANEL.width } : { height: PANEL.height * textScale + insets.bottom };

  // Moving the camera makes the stepper the button alternative to panning.
  function selectAndFocus(id: string | undefined) {
    const entry = view.entries.find((candidate) => candidate.id === id);
    view.onSelect(id);
    if (entry) setFocus(entry.type === 'stretch' ? pathOf(entry.pieces) : [getEntryPosition(entry)]);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('route.map.title')}
      onRequestClose={onClose}
    >
      <View style={{ flex: 1 }} {...getEscapeProps(onClose)}>
        <Screen>
          <XStack alignItems="center" justifyContent="space-between" gap={8} padding={6} paddingLeft="$gutter">
            <Heading>{t('route.map.title')}</Heading>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </XStack>
          <YStack flex={1} flexDirection={isLandscape ? 'row' : 'column'}>
            <YStack flex={1} backgroundColor="$land">
              <RouteMap movable focus={focus} {...view} />
            </YStack>
            <YStack backgroundColor="$card" {...panelSize}>
              <ScrollView
                {...KEYBOARD_SCROLLS}
                contentContainerStyle={{ gap: 10, padding: GUTTER, paddingTop: 4, paddingBottom: insets.bottom + 8 }}
              >
                <EntryStepper {...view} onSelect={selectAndFocus} />
                <Divider />
                <Legend />
              </ScrollView>
            </YStack>
          </YStack>
        </Screen>
      </View>
    </Modal>
  );
}
