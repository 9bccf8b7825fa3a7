import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useText } from '@/hooks/use-text';
import type { Route, Site } from '@/lib/catalogue';
import type { Entry } from '@/lib/route/itinerary';
import { useGuide } from '@/store/use-catalogue';
import { READ_TOGETHER } from '../ui/access-props';
import { Button, IconButton } from '../ui/button';
import { Card, Wrap } from '../ui/card';
import { Icon } from '../ui/icon';
import { Segmented } from '../ui/segmented';
import { Text } from '../ui/text';
import { EntryRow } from './entry-row';
import { FullScreenMap } from './map/full-screen-map';
import { Legend } from './map/legend';
import { RouteMap } from './map/route-map';
import { MapFrame } from './map/scaled-map';
import { NoRoute } from './no-route';
import { HeadlineFigures, RouteSummary } from './route-summary';
import { SegmentList } from './segment-list';
import { SlopeChart } from './slope-chart';
import { TRAVEL_DIRECTIONS, useCourse, type TravelDirection } from './use-course';
import { VerdictCard } from './verdict-card';

function CoverageNote({ route }: { route: Route }) {
  const coverage = useText().local(route, 'coverage');
  if (!coverage) return null;
  return (
    <XStack gap={10} paddingLeft={3}>
      <Icon shape={Info} size={18} tone="muted" />
      <Text variant="small" tone="muted">
        {coverage}
      </Text>
    </XStack>
  );
}

/** Repeats the selected row beside the map or the chart, because its row in the list may be off screen. */
function SelectionPreview({ entry }: { entry: Entry }) {
  return (
    <YStack
      {...READ_TOGETHER}
      testID="selection-preview"
      paddingHorizontal={10}
      borderRadius="$picture"
      backgroundColor="$accentTint"
    >
      <EntryRow entry={entry} />
    </YStack>
  );
}

type SelectionState = { id?: string; origin?: 'map' | 'chart' | 'list' };

function SurveyedRoute({ site, route }: { site: Site; route: Route }) {
  const { t } = useText();
  const [direction, setDirection] = useState<TravelDirection>('outbound');
  const [selection, setSelection] = useState<SelectionState>({});
  const [isFullScreen, setIsFullScreen] = useState(false);
  const { course, entries } = useCourse(site, route, direction);
  const selected = entries.find(({ id }) => id === selection.id);
  const shared = { course, entries, selected };
  const selectOnMap = (id?: string) => setSelection({ id, origin: 'map' });

  function changeDirection(next: TravelDirection) {
    setDirection(next);
    // Entry ids are positional, so they name other entries on the reversed route.
    setSelection({});
  }

  return (
    <>
      <VerdictCard course={course} direction={direction} />
      <YStack gap={8}>
        <MapFrame>
          <RouteMap {...shared} onSelect={selectOnMap} />
          <IconButton
            kind="floating"
            size={44}
            icon={Maximize2}
            label={t('route.map.open')}
            onPress={() => setIsFullScreen(true)}
            style={{ position: 'absolute', top: 6, right: 6 }}
          />
        </MapFrame>
        {selected && selection.origin === 'map' && <SelectionPreview entry={selected} />}
        <Legend />
      </YStack>
      <Wrap>
        <YStack flexGrow={1} maxWidth="100%">
          <Segmented
            role="radio"
            label={t('route.travelDirection.label')}
            options={TRAVEL_DIRECTIONS.map((value) => ({ value, label: t(`route.travelDirection.${value}`) }))}
            value={direction}
            onChange={changeDirection}
          />
        </YStack>
        <Button
          icon={Navigation}
          label={t('follow.title')}
          onPress={() => router.navigate({ pathname: '/follow/[id]', params: { id: site.id, direction } })}
          style={{ flexGrow: 1, paddingHorizontal: 14 }}
        />
      </Wrap>
      <Card paddingBottom={4}>
        <HeadlineFigures course={course} />
        <SlopeChart {...shared} onSelect={(id) => setSelection({ id, origin: 'chart' })} />
        {selected && selection.origin === 'chart' && <SelectionPreview entry={selected} />}
        <CoverageNote route={route} />
        <SegmentList {...shared} onSelect={(id) => setSelection({ id, origin: 'list' })} />
      </Card>
      <RouteSummary course={course} />
      {isFullScreen && <FullScreenMap {...shared} onSelect={selectOnMap} onClose={() => setIsFullScreen(false)} />}
    </>
  );
}

export function RouteTab({ site }: { site: Site }) {
  const route = useGuide().routeOf(site);
  return route ? <SurveyedRoute site={site} route={route} /> : <NoRoute site={site} />;
}
