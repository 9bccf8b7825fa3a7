import { YStack } from '@tamagui/stacks';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import { useText } from '@/hooks/use-text';
import { CACHE_CAP_BYTES } from '@/lib/cache-policy';
import { formatBytes, isReadyOffline } from '@/lib/offline';
import { useCatalogue } from '@/store/use-catalogue';
import { useDownloads } from '@/store/use-downloads';
import { useMediaCache } from '@/store/use-media-cache';
import { Button } from '../ui/button';
import { Row } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { RowButton, RowNote } from './row-parts';

export function CacheRow() {
  const { t } = useText();
  const { bytes, paths } = useMediaCache((state) => state);
  const sites = useCatalogue((state) => state.guide?.sites);
  const clearCache = useDownloads((state) => state.clearCache);
  const [confirming, setConfirming] = useState(false);
  // With no signal a download cannot be had again, so that is the one case that needs a second tap.
  const downloaded = sites?.filter((site) => isReadyOffline(site, paths)).length ?? 0;
  const size = t('settings.cachedSize', { size: formatBytes(bytes), cap: formatBytes(CACHE_CAP_BYTES) });
  const close = () => setConfirming(false);

  function clear() {
    close();
    void clearCache();
  }

  const answers = (
    <YStack gap={4}>
      <Button label={t('settings.clear')} onPress={clear} />
      <Button kind="plain" label={t('common.cancel')} onPress={close} />
    </YStack>
  );

  return (
    <Row icon={HardDrive} title={t('settings.cached')} end={<RowNote>{size}</RowNote>}>
      <RowNote>{t('settings.clearHint')}</RowNote>
      <RowButton label={t('settings.clear')} onPress={downloaded > 0 ? () => setConfirming(true) : clear} />
      {confirming && (
        <Sheet title={t('settings.confirmClear')} onClose={close} footer={answers}>
          <Text paddingHorizontal={4}>{t('settings.confirmClearHint', { count: downloaded })}</Text>
        </Sheet>
      )}
    </Row>
  );
}
