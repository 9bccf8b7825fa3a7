import RouteOff from 'lucide-react-native/icons/route-off';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import type { Facility, Site } from '@/lib/catalogue';
import { boundsAround } from '@/lib/geo';
import { useGuide } from '@/store/use-catalogue';
import { useHasMap } from '../map/canvas';
import { facilityPins } from '../map/layers/places';
import { Callout } from '../ui/callout';
import { RowCard, Section } from '../ui/card';
import { Row } from '../ui/row';
import { FACILITY_ICONS } from '../ui/symbols';
import { Text } from '../ui/text';
import { MapFrame, MINI_MAP_PADDING, ScaledMap } from './map/scaled-map';
import { createEndpointLabelSource, createEndpointSource, createLandSource } from './map/sources';
import { useRouteText } from './use-route-text';

const MARGIN_M = 50;

function FacilityMap({ site, facilities }: { site: Site; facilities: Facility[] }) {
  const { t, local } = useText();
  const look = useLook();
  // An `approximate` facility only has the site's coordinates, so the site's marker stands for it.
  const located = facilities.filter(({ approximate }) => !approximate);
  const positions = [site, ...located];
  const siteMarker = [{ lat: site.lat, lng: site.lng, text: local(site, 'name'), anchor: 'top', isFilled: true }];
  return (
    <MapFrame>
      <ScaledMap
        label={t('route.map.facilities')}
        sources={[
          createLandSource(positions, look),
          createEndpointSource(siteMarker, look),
          facilityPins(located),
          createEndpointLabelSource(siteMarker, look),
        ]}
        initialBounds={boundsAround(positions, MARGIN_M)}
        padding={MINI_MAP_PADDING}
        movable={false}
      />
    </MapFrame>
  );
}

function FacilityRow({ facility }: { facility: Facility }) {
  const { t, local } = useText();
  const { describeAccess } = useRouteText();
  const details = [describeAccess(facility), facility.approximate && t('route.noPosition')].filter(Boolean);
  return (
    <Row icon={FACILITY_ICONS[facility.kind]} title={local(facility, 'name')}>
      {details.length > 0 && (
        <Text variant="small" tone="muted">
          {details.join(' · ')}
        </Text>
      )}
    </Row>
  );
}

export function NoRoute({ site }: { site: Site }) {
  const { t } = useText();
  const hasMap = useHasMap();
  const facilities = useGuide().facilitiesOf(site);
  return (
    <>
      <Callout icon={RouteOff} mood="muted" title={t('route.none')}>
        <Text variant="small">{t('route.noneHint')}</Text>
      </Callout>
      {hasMap && <FacilityMap site={site} facilities={facilities} />}
      {facilities.length > 0 && (
        <Section title={t('route.facilities')}>
          <RowCard>
            {facilities.map((facility) => (
              <FacilityRow key={facility.id} facility={facility} />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}
