import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { Suspense } from 'react';
import { useText } from '@/hooks/use-text';
import { useDock } from '@/store/use-dock';
import { useFavourites, type Favourite } from '@/store/use-favourites';
import { ScrollBody } from '../shell/screen';
import { Button } from '../ui/button';
import { Column } from '../ui/card';
import { EmptyState, Loading } from '../ui/empty-state';
import { SavedRow } from './saved-row';
import { TripHeader } from './trip-header';

/** Undo stays until it is answered, so the last row must be able to scroll clear of it. */
const UNDO_ROOM = 80;

const keyOf = ({ siteId }: Favourite) => siteId;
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
      <FlashList
        data={favourites}
        keyExtractor={keyOf}
        renderItem={renderFavourite}
        ListHeaderComponent={TripHeader}
        contentContainerStyle={{ paddingBottom: dockHeight + UNDO_ROOM }}
      />
    </Suspense>
  );
}
