import { XStack, YStack } from '@tamagui/stacks';
import Circle from 'lucide-react-native/icons/circle';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import type { Route } from '@/lib/catalogue';
import type { Entry } from '@/lib/route/itinerary';
import { RADIUS } from '@/tamagui.config';
import { Divider } from '../ui/card';
import { Icon } from '../ui/icon';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';
import { EntryRow, MARKER_WIDTH, useEntryLabel } from './entry-row';
import type { RouteViewProps } from './use-course';
import { usePagination } from './use-pagination';

const INITIAL_ROW_COUNT = 30;

function EndpointRow({ route, endpoint }: { route: Route; endpoint: 'start' | 'end' }) {
  const { t, local } = useText();
  return (
    <XStack alignItems="center" gap={8} paddingVertical={12} borderTopWidth={1} borderColor="$line">
      <YStack width={MARKER_WIDTH} alignItems="center">
        <Icon shape={Circle} size={16} filled={endpoint === 'end'} />
      </YStack>
      <Text strong>{[t(`route.${endpoint}`), local(route, endpoint)].filter(Boolean).join(': ')}</Text>
    </XStack>
  );
}

type RowProps = Pick<RouteViewProps, 'onSelect'> & { entry: Entry; isSelected: boolean };

function SelectableRow({ entry, isSelected, onSelect }: RowProps) {
  const { palette } = useLook();
  const getLabel = useEntryLabel();
  return (
    <>
      <Divider />
      <Tap
        role="radio"
        label={getLabel(entry)}
        aria-checked={isSelected}
        onPress={() => onSelect(isSelected ? undefined : entry.id)}
        style={{
          marginHorizontal: -10,
          paddingHorizontal: 8,
          borderRadius: RADIUS.small,
          borderWidth: 2,
          borderColor: isSelected ? palette.accent : 'transparent',
          backgroundColor: isSelected ? palette.accentTint : undefined,
        }}
      >
        <EntryRow entry={entry} showSurveyRow={isSelected} />
      </Tap>
    </>
  );
}

export function SegmentList({ course: { route }, entries, selected, onSelect }: RouteViewProps) {
  const { t } = useText();
  const { visibleItems, moreButton } = usePagination(entries, INITIAL_ROW_COUNT);
  // An entry selected on the map or the chart can lie beyond the rendered pages.
  const isSelectionHidden = selected !== undefined && !visibleItems.includes(selected);
  return (
    <YStack role="radiogroup" aria-label={t('route.segments')}>
      <EndpointRow route={route} endpoint="start" />
      {visibleItems.map((entry) => (
        <SelectableRow key={entry.id} entry={entry} isSelected={entry === selected} onSelect={onSelect} />
      ))}
      {moreButton}
      {isSelectionHidden && <SelectableRow entry={selected} isSelected onSelect={onSelect} />}
      <EndpointRow route={route} endpoint="end" />
    </YStack>
  );
}
