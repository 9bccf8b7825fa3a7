import { XStack, YStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCramped } from '@/hooks/use-cramped';
import { useText } from '@/hooks/use-text';
import { useServices } from '@/services/context';
import { READ_TOGETHER } from '../../ui/access-props';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { EntryRow, useEntryLabel } from '../entry-row';
import type { RouteViewProps } from '../use-course';

/** Shows the selected entry, with buttons as the alternative to tapping the map or the chart. */
export function EntryStepper({ entries, selected, onSelect }: RouteViewProps) {
  const { t } = useText();
  const { announce } = useServices();
  const isStacked = useCramped();
  const getLabel = useEntryLabel();
  const selectedIndex = entries.findIndex(({ id }) => id === selected?.id);

  /** `index` wraps at both ends. */
  function selectIndex(index: number) {
    const entry = entries.at(index % entries.length);
    onSelect(entry?.id);
    if (entry) announce(getLabel(entry));
  }

  // The buttons are top-aligned, so that they do not move when the description changes height.
  return (
    <YStack flexDirection={isStacked ? 'column-reverse' : 'row'} columnGap={12}>
      <YStack {...READ_TOGETHER} flex={isStacked ? undefined : 1} justifyContent="center">
        {selected ? (
          <EntryRow entry={selected} />
        ) : (
          <Text variant="small" tone="muted">
            {t('route.selectHint')}
          </Text>
        )}
      </YStack>
      <XStack gap={6} paddingVertical={8}>
        <IconButton
          kind="tinted"
          icon={ChevronLeft}
          label={t('route.previous')}
          onPress={() => selectIndex(Math.max(selectedIndex, 0) - 1)}
        />
        <IconButton
          kind="tinted"
          icon={ChevronRight}
          label={t('route.next')}
          onPress={() => selectIndex(selectedIndex + 1)}
        />
      </XStack>
    </YStack>
  );
}
