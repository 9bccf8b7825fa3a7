import MapIcon from 'lucide-react-native/icons/map';
import Telescope from 'lucide-react-native/icons/telescope';
import { usePoiText } from '@/hooks/use-poi-text';
import { useShowOnMap } from '@/hooks/use-show-on-map';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { nearestFirst, type LatLng } from '@/lib/geo';
import { locatePoi } from '@/lib/nearby';
import { useGuide } from '@/store/use-catalogue';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Row } from '../ui/row';
import { Text } from '../ui/text';
import { CoverageNotice } from './coverage-notice';

function NearestSite({ site, position }: { site: Site; position: LatLng }) {
  const { t, local } = useText();
  const { formatPoiDistance, formatCompassDirection } = usePoiText();
  const showOnMap = useShowOnMap();
  const target = locatePoi(position, site);
  return (
    <>
      <Text>
        {t('ar.nearestSite', {
          name: local(site, 'name'),
          distance: formatPoiDistance(target),
          direction: formatCompassDirection(target.bearing),
        })}
      </Text>
      <Button
        kind="tinted"
        icon={MapIcon}
        label={t('common.showOnMap')}
        onPress={() => showOnMap([position, site], { selection: { kind: 'site', id: site.id } })}
        style={{ alignSelf: 'flex-start', marginTop: 6 }}
      />
    </>
  );
}

export function NearbyEmptyState({ position }: { position: LatLng }) {
  const { t } = useText();
  const [nearest] = nearestFirst(position, useGuide().sites);
  return (
    <>
      <Card paddingVertical={4}>
        <Row icon={Telescope} title={t('ar.empty')}>
          {nearest && <NearestSite site={nearest.place} position={position} />}
        </Row>
      </Card>
      <CoverageNotice kind="toilet" position={position} />
    </>
  );
}
