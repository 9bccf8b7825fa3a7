import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { Suspense } from 'react';
import { useText } from '@/hooks/use-text';
import { useDock } from '@/store/use-dock';
import { useFavourites, type Favourite } from '@/store/use-favourites';
import { ListActivity } from '../shell/list-activity';
import { ScrollBody } from '../shell/screen';
import { Button } from '../ui/button';
import { Column } from '../ui/card';
import { EmptyState, Loading } from '../ui/empty-state';
import { SavedRow } from './saved-row';
import { TripHeader } from './trip-header';

/** Undo stays until it is answered, so the last row must be able to scroll clear of it. */
const UNDO_TOAST_HEIGHT = 80;

const getSiteId = ({ siteId }: Favourite) => siteId;
const renderFavourite = ({ item }: { item: Favourite }) => (
  <Column paddingHorizontal={12} paddingTop={2} paddingBottom={8}>
    <SavedRow favourite={item} />
  </Column>
);

export function SavedList() {
  const { t } = useText();
  const favourites = useFavourites((state) => state.favourites);
  const dockHeight = useDock((state) => state.height);

  if (favourites.length === 0) {
    return (
      <ScrollBody>
        <EmptyState icon={Heart} title={t('saved.empty')} message={t('saved.emptyHint')}>
          <Button label={t('common.exploreSites')} onPress={() => router.navigate('/explore')} />
        </EmptyState>
      </ScrollBody>
    );
  }
  return (
    <Suspense fallback={<Loading label={t('saved.loading')} />}>
      <ListActivity>
        <FlashList
          data={favourites}
          keyExtractor={getSiteId}
          renderItem={renderFavourite}
          ListHeaderComponent={TripHeader}
          // Otherwise the list scrolls past the rows that Undo restores at its top.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: dockHeight + UNDO_TOAST_HEIGHT }}
        />
      </ListActivity>
    </Suspense>
  );
}
