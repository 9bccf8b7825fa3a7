import { YStack } from '@tamagui/stacks';
import { usePathname } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useOpenStatus } from '@/hooks/use-open-status';
import { joinParts, useClosureText, usePoiText } from '@/hooks/use-poi-text';
import { useShowOnMap } from '@/hooks/use-show-on-map';
import { useText } from '@/hooks/use-text';
import type { Facility } from '@/lib/catalogue';
import { getAccess, getParentSite, locatePoi } from '@/lib/nearby';
import { useServices } from '@/services/context';
import { useGuide } from '@/store/use-catalogue';
import { useNotice } from '@/store/use-notice';
import { usePosition } from '@/store/use-position';
import { SourceLine } from '../site/source-line';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Divider, Wrap } from '../ui/card';
import { VALUE_LOOKS } from '../ui/symbols';
import { Text } from '../ui/text';

/** Another source's record of the same facility. Its note may name an obstacle that the main record omits. */
function DuplicateRecord({ facility }: { facility: Facility }) {
  const { t, local } = useText();
  return (
    <YStack gap={2}>
      <Divider marginBottom={6} />
      <Text variant="small" strong>
        {t('facility.alsoListed', { name: local(facility, 'name') })}
      </Text>
      {facility.note ? <Text variant="small">{local(facility, 'note')}</Text> : null}
      <SourceLine ids={[facility.source]} />
    </YStack>
  );
}

/** `onNavigate` is called before a button opens another screen or app. */
export function FacilityDetails({ facility, onNavigate }: { facility: Facility; onNavigate?(): void }) {
  const { t, local } = useText();
  const { links } = useServices();
  const guide = useGuide();
  const { formatPoiDistance } = usePoiText();
  const showOnMap = useShowOnMap();
  const isOnMap = usePathname() === '/';
  const showNotice = useNotice((state) => state.show);
  const distance = usePosition(({ here }) => here && formatPoiDistance(locatePoi(here, facility)));
  const site = getParentSite(guide, facility);
  const siteName = site && local(site, 'name');
  const status = useOpenStatus(facility.schedule);
  const closure = useClosureText(facility);
  const access = getAccess(facility);

  function handleShowOnMap() {
    onNavigate?.();
    showOnMap([facility], { selection: { kind: 'facility', id: facility.id } });
  }

  function handleOpenMapsApp() {
    onNavigate?.();
    links.openMaps(facility, local(facility, 'name')).catch(() => showNotice({ message: 'errors.noApp' }));
  }

  return (
    <YStack gap={8}>
      <Text variant="small" tone="muted">
        {joinParts([t(`facility.kind.${facility.kind}`), distance, siteName], ' · ')}
      </Text>
      <Wrap gap={6}>
        <Badge {...VALUE_LOOKS[access]} label={t(`facility.access.${access}`)} />
        <Badge
          icon={Clock}
          mood={closure ? 'bad' : status ? 'good' : 'muted'}
          label={closure ?? status?.label ?? t('hours.notListed')}
        />
        {status?.next ? <Text variant="small">{status.next}</Text> : null}
      </Wrap>
      {facility.note ? <Text>{local(facility, 'note')}</Text> : null}
      {facility.approximate && (
        <Text variant="small">
          {siteName ? t('facility.approximateAtSite', { site: siteName }) : t('facility.approximate')}
        </Text>
      )}
      <SourceLine ids={[facility.source]} />
      {guide.getDuplicates(facility).map((duplicate) => (
        <DuplicateRecord key={duplicate.id} facility={duplicate} />
      ))}
      <Wrap>
        <Button
          kind="tinted"
          icon={isOnMap ? ZoomIn : MapIcon}
          label={t(isOnMap ? 'facility.zoomTo' : 'common.showOnMap')}
          onPress={handleShowOnMap}
        />
        {!facility.approximate && (
          <Button
            kind="tinted"
            icon={Navigation}
            label={t('site.openMapsApp')}
            text={t('facility.mapsApp')}
            onPress={handleOpenMapsApp}
          />
        )}
      </Wrap>
    </YStack>
  );
}
