import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/use-text';
import { usePosition } from '@/store/use-position';
import { Screen, ScrollBody } from '../shell/screen';
import { Button } from '../ui/button';
import { Heading } from '../ui/text';
import { ViewSwitch } from './view-switch';

/** The layout of the AR tab in every state without a camera preview. */
export function ArPage({ children }: { children: ReactNode }) {
  const { t } = useText();
  const onIsland = usePosition(({ here }) => here !== null);
  return (
    <Screen>
      <ScrollBody>
        <Heading level={1}>{t('ar.title')}</Heading>
        {onIsland && <ViewSwitch />}
        {children}
      </ScrollBody>
    </Screen>
  );
}

export function OpenMapButton() {
  const { t } = useText();
  return <Button kind="tinted" icon={MapIcon} label={t('common.openMap')} onPress={() => router.navigate('/')} />;
}
