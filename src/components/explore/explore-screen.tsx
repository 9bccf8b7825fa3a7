import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCramped, useShortScreen } from '@/hooks/use-cramped';
import { useMatchingSites, useSortedSites } from '@/hooks/use-matching-sites';
import { usePageTitle } from '@/hooks/use-page-title';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { DEFAULT_FILTERS } from '@/lib/filters';
import { useDock } from '@/store/use-dock';
import { useFilters } from '@/store/use-filters';
import { ListActivity } from '../shell/list-activity';
import { ListCell } from '../shell/list-cell';
import { Screen } from '../shell/screen';
import { Button } from '../ui/button';
import { Column, Wrap } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { Heading, Text } from '../ui/text';
import { SearchBar } from './search-bar';
import { SiteRow } from './site-row';
import { SortButton } from './sort-button';

/** Every keystroke renders each buffered row again. FlashList buffers twice this, about two rows. */
const DRAW_DISTANCE = 140;

const renderSite = ({ item }: { item: Site }) => (
  <Column paddingHorizontal={12} paddingTop={2} paddingBottom={8}>
    <SiteRow site={item} />
  </Column>
);

function NoMatches() {
  const { t } = useText();
  const update = useFilters((state) => state.update);
  return (
    <EmptyState icon={SearchX} title={t('explore.noMatches')} message={t('explore.noMatchesHint')}>
      <Button label={t('explore.clearFilters')} onPress={() => update(DEFAULT_FILTERS)} />
    </EmptyState>
  );
}

export function ExploreScreen({ title, note }: { title?: string; note?: string }) {
  const { t } = useText();
  const sites = useMatchingSites(useSortedSites());
  const choices = useFilters((state) => state);
  const dockHeight = useDock((state) => state.height);
  const short = useShortScreen();
  const cramped = useCramped();
  const list = useRef<FlashListRef<Site>>(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const heading = title ?? t('tabs.explore');
  const count = t('explore.count', { count: sites.length });
  usePageTitle(heading);
  useAnnouncement(sites.length > 0 ? count : t('explore.noMatches'));

  // New choices start from the top. A refreshed catalogue keeps the reader's place.
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [choices]);

  const header = (
    <Column paddingHorizontal={12} paddingTop={20} gap={10}>
      <Heading level={1} paddingHorizontal={4}>
        {heading}
      </Heading>
      {note ? (
        <Text tone="muted" paddingHorizontal={4}>
          {note}
        </Text>
      ) : null}
      <SearchBar />
      <Wrap justifyContent="space-between" paddingHorizontal={4} marginTop={-6}>
        <Text variant="small" tone="muted">
          {count}
        </Text>
        <SortButton />
      </Wrap>
    </Column>
  );
  const headerScrolls = short || cramped;

  return (
    <Screen>
      {!headerScrolls && header}
      <ListActivity>
        <FlashList
          ref={list}
          data={sites}
          keyExtractor={(site) => site.id}
          renderItem={renderSite}
          CellRendererComponent={ListCell}
          drawDistance={DRAW_DISTANCE}
          // Otherwise a search first scrolls to wherever the top row has moved.
          maintainVisibleContentPosition={{ disabled: isAtTop }}
          onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
          ListHeaderComponent={headerScrolls ? header : undefined}
          ListEmptyComponent={NoMatches}
          keyboardShouldPersistTaps="handled"
          // In a browser, `on-drag` also blurs the field on the scroll to the top that follows each keystroke.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          contentContainerStyle={{ paddingBottom: dockHeight + 8 }}
        />
      </ListActivity>
    </Screen>
  );
}
