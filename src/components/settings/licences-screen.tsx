import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import licences from '@/generated/licences.json';
import { useText } from '@/hooks/use-text';
import { useDock } from '@/store/use-dock';
import { GUTTER } from '@/tamagui.config';
import { Page } from '../shell/screen';
import { Column, Divider } from '../ui/card';
import { LinkRow } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

type Library = (typeof licences.libraries)[number];

/** A route of its own, so that a browser loads the texts only when it is opened. */
export function LicencesScreen() {
  const { t } = useText();
  const dockHeight = useDock((state) => state.height);
  const [shown, setShown] = useState<Library>();
  const text = shown && licences.texts[shown.text];

  return (
    <Page title={t('about.licences')}>
      <FlashList
        data={licences.libraries}
        ListHeaderComponent={
          <Column padding="$gutter">
            <Text tone="muted">{t('about.licencesIntro')}</Text>
          </Column>
        }
        renderItem={({ item }) => (
          <Column paddingHorizontal="$gutter">
            <Divider />
            <LinkRow
              title={item.name}
              detail={[item.version, item.licence].filter(Boolean).join(' · ')}
              onPress={() => setShown(item)}
            />
          </Column>
        )}
        contentContainerStyle={{ paddingBottom: dockHeight + GUTTER }}
      />
      {shown && (
        <Sheet title={shown.name} onClose={() => setShown(undefined)}>
          <Text variant="small" language={text ? 'en' : undefined} paddingHorizontal={4}>
            {text || [shown.licence, t('about.noLicenceText')].join('\n').trim()}
          </Text>
        </Sheet>
      )}
    </Page>
  );
}
