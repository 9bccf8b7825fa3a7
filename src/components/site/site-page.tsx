import { XStack, YStack } from '@tamagui/stacks';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCramped, useShortScreen } from '@/hooks/use-cramped';
import { useLook } from '@/hooks/use-look';
import { usePageTitle } from '@/hooks/use-page-title';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { useDock } from '@/store/use-dock';
import { GUTTER, RADIUS, READABLE_WIDTH } from '@/tamagui.config';
import { SiteVideos } from '../media/site-videos';
import { NarrationCard } from '../narration/narration-card';
import { RouteTab } from '../route/route-tab';
import { Dock } from '../shell/dock';
import { BackButton } from '../shell/screen';
import { Column } from '../ui/card';
import { Segmented } from '../ui/segmented';
import { Text } from '../ui/text';
import { AccessibilityTab } from './accessibility-tab';
import { InfoTab } from './info-tab';
import { SITE_TABS, type SiteTab } from './open-site';
import { SaveButton } from './save-button';
import { SitePicture } from './site-picture';
import { SiteTitle } from './site-title';

const BAR_HEIGHT = 60;

function MediaTab({ site }: { site: Site }) {
  return (
    <>
      {site.narrationPath !== null && <NarrationCard site={site} />}
      <SiteVideos site={site} />
    </>
  );
}

const PANELS = { info: InfoTab, accessibility: AccessibilityTab, media: MediaTab, route: RouteTab };

type Props = { site: Site; tab: SiteTab; onTab(tab: SiteTab): void };

/** The page slides over its picture, and its tabs then stay under the top bar. */
export function SitePage({ site, tab, onTab }: Props) {
  const { t, local } = useText();
  const { reduceMotion } = useLook();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const short = useShortScreen();
  const cramped = useCramped();
  const dockHeight = useDock((state) => state.height);
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const scrollTarget = useRef(0);
  const [covered, setCovered] = useState(false);
  const [tabsTop, setTabsTop] = useState(0);
  usePageTitle(local(site, 'name'));

  const pictureHeight = insets.top + Math.min(Math.min(window.width, READABLE_WIDTH) * 0.64, window.height * 0.45);
  const gap = pictureHeight - RADIUS.sheet - insets.top - BAR_HEIGHT;
  const Panel = PANELS[tab];

  // The player and the route map need the whole screen; the other tabs only return to their own top.
  const measured = tabsTop > 0;
  const revealPanel = useEffectEvent((shown: SiteTab) => {
    if (shown === 'media' || shown === 'route' || scrolled.current > tabsTop) {
      scroller.current?.scrollTo({ y: tabsTop, animated: !reduceMotion && scrolled.current < tabsTop });
      scrollTarget.current = tabsTop;
    }
  });
  useEffect(() => {
    if (measured) revealPanel(tab);
  }, [tab, measured]);

  // A font that loads late changes `tabsTop`, so the scroll is repeated unless the user has scrolled past its target.
  const realignPanel = useEffectEvent(() => {
    const hasMoved = scrollTarget.current > 0 && scrollTarget.current !== tabsTop;
    if (hasMoved && scrolled.current <= scrollTarget.current) revealPanel(tab);
  });
  useEffect(() => realignPanel(), [tabsTop]);

  return (
    <YStack flex={1} paddingLeft={insets.left} paddingRight={insets.right} backgroundColor="$paper">
      <Column height={0}>
        <SitePicture site={site} size="header" height={pictureHeight} opacity={covered ? 0 : 1} />
        <YStack position="absolute" width="100%" height={insets.top} backgroundColor="$paper" opacity={0.6} />
      </Column>
      <Column marginTop={insets.top}>
        <XStack
          minHeight={BAR_HEIGHT}
          alignItems="center"
          justifyContent="space-between"
          gap={8}
          paddingHorizontal={12}
        >
          <BackButton floating={!covered} />
          {covered && !cramped && (
            <Text aria-hidden strong textAlign="center">
              {local(site, 'name')}
            </Text>
          )}
          <SaveButton site={site} floating={!covered} />
        </XStack>
      </Column>
      <ScrollView
        ref={scroller}
        stickyHeaderIndices={short || cramped ? undefined : [1]}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          scrolled.current = nativeEvent.contentOffset.y;
          setCovered(scrolled.current > gap);
        }}
      >
        <View
          style={{ paddingTop: gap }}
          onLayout={({ nativeEvent }) => setTabsTop(nativeEvent.layout.height || tabsTop)}
        >
          <SiteTitle site={site} />
        </View>
        <View>
          <Column paddingHorizontal="$gutter" paddingTop={4} paddingBottom={8} backgroundColor="$paper">
            <Segmented
              role="tab"
              label={t('site.sections')}
              options={SITE_TABS.map((value) => ({ value, label: t(`site.tabs.${value}`) }))}
              value={tab}
              onChange={onTab}
            />
          </Column>
        </View>
        <Column
          role="tabpanel"
          aria-label={t(`site.tabs.${tab}`)}
          minHeight={window.height - insets.top - 2 * BAR_HEIGHT}
          gap={14}
          padding="$gutter"
          paddingTop={6}
          paddingBottom={dockHeight + GUTTER}
          backgroundColor="$paper"
        >
          <Panel site={site} />
        </Column>
      </ScrollView>
      <Dock />
    </YStack>
  );
}
