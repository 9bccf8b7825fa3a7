import { XStack, YStack } from '@tamagui/stacks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useText } from '@/hooks/use-text';
import type { Entry } from '@/lib/route/itinerary';
import type { Needs } from '@/lib/route/needs';
import { getSeverity } from '@/lib/route/verdict';
import { useNeeds } from '@/store/use-needs';
import { Badge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { FACILITY_ICONS } from '../ui/symbols';
import { Text } from '../ui/text';
import { STROKES } from './looks';
import { useRouteText } from './use-route-text';

export const MARKER_WIDTH = 24;

const getEntrySeverity = (entry: Entry, needs?: Needs) =>
  entry.type === 'stop' ? undefined : getSeverity(entry, needs);

/** Returns a function that builds a row's accessibility label. */
export function useEntryLabel() {
  const { t } = useText();
  const { describeEntry, describePosition } = useRouteText();
  const needs = useNeeds();
  return (entry: Entry) => {
    const { title, value, details, note } = describeEntry(entry);
    const overLimit = getEntrySeverity(entry, needs) === 'over' && t('route.overLimit');
    return [title, value, overLimit, describePosition(entry), ...details, note].filter(Boolean).join(', ');
  };
}

function EntryMarker({ entry, isHazard }: { entry: Entry; isHazard: boolean }) {
  if (entry.type === 'stop') return <Icon shape={FACILITY_ICONS[entry.facility.kind]} size={18} tone="accent" />;
  if (entry.type === 'obstacle') return <Icon shape={TriangleAlert} size={18} tone={isHazard ? 'bad' : 'muted'} />;
  const { tone, width } = STROKES[entry.grade];
  return (
    <YStack
      testID="slope-colour"
      flexGrow={1}
      width={width}
      borderRadius="$pill"
      borderWidth={2}
      borderColor={`$${tone}`}
      backgroundColor={entry.grade === 'sloped' ? '$card' : `$${tone}`}
    />
  );
}

export function EntryRow({ entry, showSurveyRow }: { entry: Entry; showSurveyRow?: boolean }) {
  const { t } = useText();
  const { describeEntry, describePosition } = useRouteText();
  const severity = getEntrySeverity(entry, useNeeds());
  const { title, value, details, note } = describeEntry(entry);
  const citation = showSurveyRow && entry.type !== 'stop' && entry.row && t('route.surveyRow', { row: entry.row });
  const isSecondary = entry.type === 'stop' || (entry.type === 'stretch' && entry.grade === 'unreported');
  return (
    <XStack gap={8} paddingVertical={8}>
      <YStack width={MARKER_WIDTH} alignItems="center" paddingVertical={3}>
        <EntryMarker entry={entry} isHazard={severity !== undefined} />
      </YStack>
      <YStack flex={1} gap={2}>
        <XStack flexWrap="wrap" justifyContent="space-between" columnGap={8}>
          <Text strong={!isSecondary}>{title}</Text>
          {value ? <Text strong>{value}</Text> : null}
        </XStack>
        <Text variant="small" tone="muted">
          {[describePosition(entry), ...details, citation].filter(Boolean).join(' · ')}
        </Text>
        {note ? <Text variant="small">{note}</Text> : null}
        {severity === 'over' && <Badge icon={TriangleAlert} mood="bad" label={t('route.overLimit')} />}
      </YStack>
    </XStack>
  );
}
