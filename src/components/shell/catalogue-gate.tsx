import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/use-text';
import { useCatalogue } from '@/store/use-catalogue';
import { Button } from '../ui/button';
import { EmptyState, Loading } from '../ui/empty-state';
import { Screen, ScrollBody } from './screen';

function Waiting() {
  const { t } = useText();
  const check = useCatalogue((state) => state.check);
  const refresh = useCatalogue((state) => state.refresh);
  if (check === 'checking') return <Loading label={t('catalogue.loading')} />;
  if (check === 'noAddress') {
    return <EmptyState icon={CloudOff} title={t('catalogue.noAddress')} message={t('catalogue.noAddressHint')} />;
  }
  return (
    <EmptyState icon={CloudOff} title={t('catalogue.connectOnce')} message={t('catalogue.connectOnceHint')}>
      <Button icon={RotateCw} label={t('common.retry')} onPress={refresh} />
    </EmptyState>
  );
}

/** Draws its children once there is a catalogue, stored or fetched. */
export function CatalogueGate({ children }: { children: ReactNode }) {
  const ready = useCatalogue((state) => state.guide !== null);
  if (ready) return children;
  return (
    <Screen>
      <ScrollBody>
        <Waiting />
      </ScrollBody>
    </Screen>
  );
}
