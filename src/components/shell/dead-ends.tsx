import { router, type ErrorBoundaryProps } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Platform } from 'react-native';
import { usePageTitle } from '@/hooks/use-page-title';
import { useText } from '@/hooks/use-text';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Screen, ScrollBody } from './screen';

export function NotFoundScreen() {
  const { t } = useText();
  usePageTitle(t('errors.notFound'));
  return (
    <Screen>
      <ScrollBody>
        <EmptyState icon={Signpost} title={t('errors.notFound')} message={t('errors.notFoundHint')}>
          <Button icon={MapIcon} label={t('common.openMap')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useText();
  // In a browser the error may be a failed lazy import, which React caches until the page is loaded again.
  const handleRetry = Platform.OS === 'web' ? () => location.reload() : retry;

  function openMap() {
    if (Platform.OS === 'web') return location.assign('/');
    router.dismissTo('/');
    void retry();
  }

  return (
    <Screen>
      <ScrollBody>
        <EmptyState icon={TriangleAlert} title={t('errors.crash')} message={t('errors.crashHint')}>
          <Button icon={RotateCw} label={t('common.retry')} onPress={handleRetry} />
          <Button kind="plain" label={t('common.openMap')} onPress={openMap} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
