import { XStack, YStack } from '@tamagui/stacks';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCramped, useShortScreen } from '@/hooks/use-cramped';
import { useMatchingSites } from '@/hooks/use-matching-sites';
import { usePageTitle } from '@/hooks/use-page-title';
import { useText } from '@/hooks/use-text';
import { boundsAround } from '@/lib/geo';
import { ISLAND_BOUNDS } from '@/lib/island/on-island';
import { isFacility, type Poi } from '@/lib/nearby';
import { useGuide } from '@/store/use-catalogue';
import { useDock } from '@/store/use-dock';
import { useFavourites } from '@/store/use-favourites';
import { useFilters } from '@/store/use-filters';
import { useMapFocus } from '@/store/use-map-focus';
import { NearestButton } from '../ar/nearest-button';
import { SearchBar } from '../explore/search-bar';
import { MyNeedsButton } from '../route/my-needs-button';
import { FloatingColumn } from '../shell/dock';
import { Button } from '../ui/button';
import { Wrap } from '../ui/card';
import { Text } from '../ui/text';
import { MapCanvas } from './canvas';
import type { MapHandle } from './canvas/types';
import { LocationBanner } from './location-banner';
import { MapButtons } from './map-buttons';
import { MatchCount } from './match-count';
import { SelectionCard, useSelectedPlace } from './selection-card';
import { useMapSources } from './use-map-sources';

const MARGIN_M = 250;
const SEARCH_MARGIN_M = 2500;
const SEARCH_SETTLE_MS = 500;

const estimateCardHeight = (poi: Poi) => (isFacility(poi) ? 330 : 200);

function useShownSites() {
  const guide = useGuide();
  // Deferred, so that typing does not wait for the map to cluster.
  const matching = useDeferredValue(useMatchingSites());
  const savedOnly = useMapFocus((state) => state.savedOnly);
  const saved = useFavourites((state) => (savedOnly ? state.favourites : null));
  return saved ? saved.flatMap(({ siteId }) => guide.site(siteId) ?? []) : matching;
}

export function IslandMap() {
  const { t } = useText();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const focused = useIsFocused();
  const cramped = useCramped();
  const short = useShortScreen();
  const dockHeight = useDock((state) => state.height);
  const hasNotice = useDock((state) => state.noticeHeight > 0);
  const searching = useFilters((state) => state.query !== '');
  const { savedOnly, target, focus } = useMapFocus((state) => state);
  const sites = useShownSites();
  const selected = useSelectedPlace();
  const sources = useMapSources(sites, selected);
  const map = useRef<MapHandle>(null);
  const shownTarget = useRef(target);
  const shownSites = useRef(sites);
  usePageTitle(t('tabs.map'));
  useAnnouncement(sites.length > 0 ? t('explore.count', { count: sites.length }) : t('explore.noMatches'));

  useEffect(() => {
    if (!focused || shownTarget.current === target) return;
    shownTarget.current = target;
    if (target?.length) map.current?.show(boundsAround(target, MARGIN_M));
  }, [target, focused]);

  // What a search finds may lie outside the view.
  useEffect(() => {
    const changed = shownSites.current !== sites;
    shownSites.current = sites;
    if (!changed || !focused || !searching || sites.length === 0) return;
    const timer = setTimeout(() => map.current?.show(boundsAround(sites, SEARCH_MARGIN_M)), SEARCH_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [sites, searching, focused]);

  const padding = {
    top: Math.min(insets.top + 130, height * 0.25),
    bottom: Math.min(dockHeight + (selected ? estimateCardHeight(selected) : 32), height * 0.5),
    left: insets.left + 22,
    right: insets.right + 22,
  };
  const roomForExtras = !(selected || hasNotice) || !(cramped || short);

  return (
    <YStack flex={1} backgroundColor="$sea">
      <MapCanvas
        ref={map}
        streets
        label={t('map.label')}
        sources={sources}
        initialBounds={target?.length ? boundsAround(target, MARGIN_M) : ISLAND_BOUNDS}
        padding={padding}
        onPressNothing={() => focus({ selection: null })}
      />
      <YStack
        position="absolute"
        top={insets.top + 12}
        bottom={dockHeight + 10}
        left={insets.left + 12}
        right={insets.right + 12}
        gap={10}
        pointerEvents="box-none"
      >
        <FloatingColumn marginBottom="auto">
          <SearchBar />
          {roomForExtras && (
            <Wrap pointerEvents="box-none">
              <NearestButton />
              <MyNeedsButton />
              {savedOnly ? (
                <Button
                  kind="floating"
                  icon={X}
                  label={t('map.savedOnly')}
                  onPress={() => focus({ savedOnly: false })}
                />
              ) : (
                <MatchCount count={sites.length} />
              )}
            </Wrap>
          )}
          {roomForExtras && <LocationBanner />}
        </FloatingColumn>
        {roomForExtras && (
          <XStack alignItems="flex-end" justifyContent="space-between" gap={8} pointerEvents="box-none">
            <Text variant="caption" paddingLeft={6}>
              {t('map.credit')}
            </Text>
            <MapButtons onZoom={(levels) => map.current?.zoomBy(levels)} />
          </XStack>
        )}
        <SelectionCard />
      </YStack>
    </YStack>
  );
}
