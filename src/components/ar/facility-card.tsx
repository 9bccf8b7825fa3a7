import { XStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import { useText } from '@/hooks/use-text';
import type { Facility } from '@/lib/catalogue';
import { IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { Heading } from '../ui/text';
import { FacilityDetails } from './facility-details';
import { PoiIcon } from './poi-icon';

export function FacilityCard({ facility, onClose }: { facility: Facility; onClose(): void }) {
  const { t, local } = useText();
  return (
    <Card gap={6} paddingTop={12}>
      <XStack alignItems="center" gap={12} marginRight={-10}>
        <PoiIcon poi={facility} />
        <Heading flex={1}>{local(facility, 'name')}</Heading>
        <IconButton icon={X} tone="muted" label={t('common.close')} onPress={onClose} />
      </XStack>
      <FacilityDetails facility={facility} />
    </Card>
  );
}
