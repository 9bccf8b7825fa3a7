import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useCramped } from '@/hooks/use-cramped';
import { useText } from '@/hooks/use-text';
import { useServices } from '@/services/context';
import { isRefused } from '@/services/permission';
import { usePosition } from '@/store/use-position';
import { SHADOW } from '@/tamagui.config';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export function LocationBanner() {
  const { t } = useText();
  const { openSettings = () => router.push('/settings') } = useServices().links;
  const cramped = useCramped();
  const refused = usePosition(({ permission }) => isRefused(permission));
  if (!refused) return null;
  return (
    <Card padding={2} paddingLeft={14} boxShadow={SHADOW.floating}>
      <XStack alignItems="center" gap={cramped ? 0 : 10}>
        {!cramped && <Icon shape={MapPinOff} tone="muted" />}
        <Text variant="small" flex={1} paddingVertical={6}>
          {t('location.off')}
        </Text>
        <Button kind="plain" label={t('common.settings')} onPress={openSettings} />
      </XStack>
    </Card>
  );
}
