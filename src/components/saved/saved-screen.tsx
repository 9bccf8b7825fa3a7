import { router, useFocusEffect } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback } from 'react';
import { useShortScreen } from '@/hooks/use-cramped';
import { usePageTitle } from '@/hooks/use-page-title';
import { useText } from '@/hooks/use-text';
import { useFavourites } from '@/store/use-favourites';
import { CatalogueGate } from '../shell/catalogue-gate';
import { Screen } from '../shell/screen';
import { IconButton } from '../ui/button';
import { Column } from '../ui/card';
import { Heading } from '../ui/text';
import { SavedList } from './saved-list';
import { SharedPlan } from './shared-plan';

/** Only the list waits for a catalogue, so that the language and text size can be set before there is one. */
export function SavedScreen() {
  const { t } = useText();
  const short = useShortScreen();
  const withdrawUndo = useFavourites((state) => state.withdrawUndo);
  usePageTitle(t('tabs.saved'));
  useFocusEffect(useCallback(() => withdrawUndo, [withdrawUndo]));

  return (
    <Screen>
      <Column
        flexDirection="row"
        alignItems="center"
        justifyContent="space-between"
        paddingTop={short ? 6 : 14}
        paddingBottom={6}
        paddingLeft="$gutter"
        paddingRight={12}
      >
        <Heading level={1}>{t('tabs.saved')}</Heading>
        <IconButton
          kind="floating"
          icon={Settings}
          label={t('common.settings')}
          onPress={() => router.navigate('/settings')}
        />
      </Column>
      <CatalogueGate>
        <SavedList />
        <SharedPlan />
      </CatalogueGate>
    </Screen>
  );
}
