import { XStack } from '@tamagui/stacks';
import { defaultTabsSlotRender, TabList, Tabs, TabSlot, TabTrigger, useTabTrigger } from 'expo-router/ui';
import Compass from 'lucide-react-native/icons/compass';
import Heart from 'lucide-react-native/icons/heart';
import MapIcon from 'lucide-react-native/icons/map';
import Scan from 'lucide-react-native/icons/scan';
import { cloneElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useLook } from '@/hooks/use-look';
import { useShortScreen } from '@/hooks/use-cramped';
import { useText } from '@/hooks/use-text';
import { RADIUS } from '@/tamagui.config';
import { SHRINKS_TO_FIT, TAB_ROLE } from '../ui/access-props';
import { Glass } from '../ui/glass';
import { Icon } from '../ui/icon';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { Dock } from './dock';

const DESTINATIONS = [
  { name: 'map', href: '/', icon: MapIcon },
  { name: 'explore', href: '/explore', icon: Compass },
  { name: 'ar', href: '/ar', icon: Scan },
  { name: 'saved', href: '/saved', icon: Heart },
] as const;

function Destination({ name, icon }: (typeof DESTINATIONS)[number]) {
  const { t } = useText();
  const { palette } = useLook();
  const short = useShortScreen();
  const { trigger, switchTab } = useTabTrigger({ name });
  const current = !!trigger?.isFocused;
  const tone = current ? 'accent' : 'muted';
  return (
    <Tap
      role={TAB_ROLE}
      label={t(`tabs.${name}`)}
      aria-selected={current}
      onPress={() => switchTab(name, {})}
      style={{
        flexGrow: 1,
        flexShrink: 1,
        minWidth: '20%',
        flexDirection: short ? 'row' : 'column',
        alignItems: 'center',
        justifyContent: 'center',
        gap: short ? 6 : 1,
        padding: 4,
        borderRadius: RADIUS.sheet,
        borderWidth: 2,
        borderColor: current ? palette.edge : 'transparent',
        backgroundColor: current ? palette.accentTint : undefined,
      }}
    >
      <Icon shape={icon} size={22} tone={tone} />
      <Text variant="caption" strong={current} tone={tone} {...SHRINKS_TO_FIT}>
        {t(`tabs.${name}`)}
      </Text>
    </Tap>
  );
}

/**
 * On a phone, react-native-screens ignores `display: none`, and the default style gives an unfocused tab a height of 0.
 * A camera move can reach the native map before the layout that restores it, so every tab keeps its full size.
 */
const renderTabScreen: typeof defaultTabsSlotRender = (descriptor, options) => {
  const screen = defaultTabsSlotRender(descriptor, options);
  if (!screen || Platform.OS === 'web') return screen;
  return cloneElement(screen, { style: StyleSheet.absoluteFill, 'aria-hidden': !options.isFocused });
};

export function TabLayout() {
  const { t } = useText();
  return (
    <Tabs>
      <TabSlot renderFn={renderTabScreen} style={{ flexShrink: 1, flexBasis: 0 }} />
      <TabList style={{ display: 'none' }}>
        {DESTINATIONS.map(({ name, href }) => (
          <TabTrigger key={name} name={name} href={href} />
        ))}
      </TabList>
      <Dock>
        <Glass>
          <XStack role="tablist" aria-label={t('tabs.label')} padding={5}>
            {DESTINATIONS.map((destination) => (
              <Destination key={destination.name} {...destination} />
            ))}
          </XStack>
        </Glass>
      </Dock>
    </Tabs>
  );
}
