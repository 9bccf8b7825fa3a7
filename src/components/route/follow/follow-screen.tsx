import { YStack } from '@tamagui/stacks';
import { Redirect, router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useState } from 'react';
import { useForeground } from '@/hooks/use-foreground';
import { useLocate } from '@/hooks/use-locate';
import { useText } from '@/hooks/use-text';
import type { Route, Site } from '@/lib/catalogue';
import type { LatLng } from '@/lib/geo';
import type { Course } from '@/lib/route/course';
import { findHazardsAhead } from '@/lib/route/follow';
import { getVerdict } from '@/lib/route/verdict';
import { useGuide } from '@/store/use-catalogue';
import { useFollow, type FollowStatus } from '@/store/use-follow';
import { useNeeds } from '@/store/use-needs';
import { useNotice } from '@/store/use-notice';
import { usePosition } from '@/store/use-position';
import { Page, ScrollBody } from '../../shell/screen';
import { Button } from '../../ui/button';
import { RowCard, Wrap } from '../../ui/card';
import { SwitchRow } from '../../ui/row';
import { Text } from '../../ui/text';
import { RouteMap } from '../map/route-map';
import { MapFrame } from '../map/scaled-map';
import { OPPOSITE_DIRECTION, useCourse, type TravelDirection } from '../use-course';
import { ProgressBar, StatusCard, UpcomingHazards, WarningCard } from './follow-cards';
import { useGuidance } from './use-guidance';

function LocationPermissionButton() {
  const { t } = useText();
  const showBlockedNotice = useLocate();
  const { permission, ask } = usePosition((state) => state);
  return <Button label={t('location.allow')} onPress={permission === 'blocked' ? showBlockedNotice : ask} />;
}

/** The system may suspend the app before "paused" is spoken, so a notice follows when `isInterrupted` ends. */
function useInterruptionNotice(isInterrupted: boolean) {
  const showNotice = useNotice((state) => state.show);
  useEffect(() => {
    if (isInterrupted) return () => showNotice({ message: 'follow.wasPaused' });
  }, [isInterrupted, showNotice]);
}

/** Off the path, the camera includes the route, so that the traveller can find it. */
function getCameraFocus(status: FollowStatus, userPosition: LatLng | null, course: Course) {
  if (!userPosition) return undefined;
  if (status === 'offPath') return [userPosition, ...course.path];
  return status === 'onPath' || status === 'turnedBack' || status === 'arrived' ? [userPosition] : undefined;
}

function Guidance({ site, route, direction }: { site: Site; route: Route; direction: TravelDirection }) {
  const { t } = useText();
  const { course, entries } = useCourse(site, route, direction);
  const { hazards } = getVerdict(course, useNeeds());
  const { status, progress, speechEnabled, update } = useFollow((state) => state);
  const userPosition = usePosition((state) => state.here);
  const isForeground = useForeground();
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(false);
  const hasArrived = status === 'arrived';
  const isEnabled = !isPaused && isFocused && !hasArrived;
  useGuidance(course, hazards, isEnabled && isForeground);
  useInterruptionNotice(isEnabled && !isForeground);

  const { atM, offM, warnedIds } = progress;
  const hazardsAhead = findHazardsAhead(hazards, atM);
  const warnings = status === 'onPath' || hasArrived ? hazardsAhead.filter(({ id }) => warnedIds.includes(id)) : [];

  function reverseDirection() {
    setIsPaused(false);
    router.setParams({ direction: OPPOSITE_DIRECTION[direction] });
  }

  return (
    <ScrollBody>
      <YStack gap={8}>
        {(warnings.length === 0 || hasArrived) && <StatusCard status={status} offM={offM} />}
        {warnings.map((hazard) => (
          <WarningCard key={hazard.id} hazard={hazard} atM={atM} />
        ))}
        {status === 'noPermission' && <LocationPermissionButton />}
      </YStack>
      <ProgressBar course={course} atM={hasArrived ? course.totalM : atM} />
      <MapFrame>
        <RouteMap
          course={course}
          entries={entries}
          selected={entries.find(({ id }) => id === warnings[0]?.id)}
          onSelect={() => {}}
          focus={getCameraFocus(status, userPosition, course)}
        />
      </MapFrame>
      <Wrap>
        {!hasArrived && (
          <Button
            kind="tinted"
            icon={isPaused ? Play : Pause}
            label={t(isPaused ? 'follow.resume' : 'follow.pause')}
            onPress={() => setIsPaused(!isPaused)}
            style={{ flexGrow: 1 }}
          />
        )}
        <Button
          kind="tinted"
          icon={Undo2}
          label={t('follow.reverse')}
          onPress={reverseDirection}
          style={{ flexGrow: 1 }}
        />
      </Wrap>
      {!hasArrived && (
        <UpcomingHazards hazards={hazardsAhead.filter((hazard) => !warnings.includes(hazard))} atM={atM} />
      )}
      <RowCard>
        <SwitchRow
          icon={Volume2}
          title={t('follow.speech')}
          on={speechEnabled}
          onChange={(on) => update({ speechEnabled: on })}
        />
      </RowCard>
      <Text variant="small" tone="muted" paddingHorizontal={4}>
        {t('follow.hint')}
      </Text>
    </ScrollBody>
  );
}

export function FollowScreen() {
  const { t } = useText();
  const { id, direction } = useLocalSearchParams<{ id: string; direction?: string }>();
  const guide = useGuide();
  const site = guide.site(id);
  const route = site && guide.routeOf(site);
  if (!site || !route) return <Redirect href={{ pathname: '/site/[id]', params: { id, tab: 'route' } }} />;
  return (
    <Page title={t('follow.title')}>
      <Guidance site={site} route={route} direction={direction === 'return' ? 'return' : 'outbound'} />
    </Page>
  );
}
