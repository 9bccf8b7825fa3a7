import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { Suspense } from 'react';
import { useText } from '@/hooks/use-text';
import { useDock } from '@/store/use-dock';
import { useFavourites, type Favourite } from '@/store/use-favourites';
import { ListActivity } from '../shell/list-activity';
import { ListCell } from '../shell/list-cell';
import { ScrollBody } from '../shell/screen';
import { Button } from '../ui/button';
import { Column } from '../ui/card';
import { EmptyState, Loading } from '../ui/empty-state';
import { SavedRow } from './saved-row';
import { TripHeader } from './trip-header';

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
          CellRendererComponent={ListCell}
          ListHeaderComponent={TripHeader}
          // Otherwise the list scrolls past the rows that Undo restores at its top.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: dockHeight + 8 }}
        />
      </ListActivity>
    </Suspense>
  );
}
