import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Fragment, useState } from 'react';
import { useCompassUpdates } from '@/hooks/use-compass-updates';
import { useInView } from '@/hooks/use-in-view';
import { joinParts } from '@/hooks/use-poi-text';
import { useText } from '@/hooks/use-text';
import type { Facility } from '@/lib/catalogue';
import { distanceM, type LatLng } from '@/lib/geo';
import { findNearbyPois, isFacility, locatePoi, type Poi } from '@/lib/nearby';
import { useServices } from '@/services/context';
import { useGuide } from '@/store/use-catalogue';
import { useCompass } from '@/store/use-compass';
import { openSite } from '../site/open-site';
import { Button } from '../ui/button';
import { RowCard, Section, Wrap } from '../ui/card';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { CoverageNotice } from './coverage-notice';
import { FacilityDetails } from './facility-details';
import { NearbyEmptyState } from './nearby-empty-state';
import { PoiRow } from './poi-row';
import { AccuracyWarnings, NoCompassNotice } from './sensor-warnings';

const GROUPS = ['toilet', 'site', 'parking', 'charger', 'lift', 'rest', 'info'] as const;
const COLLAPSED_ROW_COUNT = 3;
const STALE_DISTANCE_M = 100;
/** Twice the search radius: beyond it, no listed POI is still in range. */
const OBSOLETE_DISTANCE_M = 2000;

type GroupProps = { title: string; pois: Poi[]; position: LatLng; onSelect(poi: Poi): void };

function PoiGroup({ title, pois, position, onSelect }: GroupProps) {
  const { t } = useText();
  const [expanded, setExpanded] = useState(false);
  const toggleText = expanded ? t('nearby.showFewer') : t('nearby.showAll', { total: pois.length });
  if (pois.length === 0) return null;
  return (
    <Section title={title}>
      <RowCard>
        {(expanded ? pois : pois.slice(0, COLLAPSED_ROW_COUNT)).map((poi) => (
          <PoiRow key={poi.id} target={locatePoi(position, poi)} onPress={() => onSelect(poi)} />
        ))}
        {pois.length > COLLAPSED_ROW_COUNT && (
          <Button
            kind="plain"
            label={`${toggleText}, ${title}`}
            text={toggleText}
            onPress={() => setExpanded(!expanded)}
          />
        )}
      </RowCard>
    </Section>
  );
}

export function NearbyList({ position }: { position: LatLng }) {
  const { t, local } = useText();
  const { announce } = useServices();
  const guide = useGuide();
  const inView = useInView();
  const hasCompass = useCompass(({ accuracy }) => accuracy !== 'none');
  const [selectedFacility, setSelectedFacility] = useState<Facility>();
  useCompassUpdates();

  // Distances and directions follow `position`, but the order follows `sortOrigin`. It changes only on request or while
  // no row is both visible and in range, so that rows never move under a screen reader's focus.
  const [sortOrigin, setSortOrigin] = useState(position);
  const pois = findNearbyPois(guide, sortOrigin);
  const movedM = distanceM(sortOrigin, position);
  const isStale = movedM > STALE_DISTANCE_M;
  const canReplaceRows = !inView || pois.length === 0 || movedM > OBSOLETE_DISTANCE_M;
  if (sortOrigin !== position && canReplaceRows) setSortOrigin(position);

  function refreshList() {
    setSortOrigin(position);
    announce(t('nearby.updated'));
  }

  const closeSheet = () => setSelectedFacility(undefined);
  if (pois.length === 0) return <NearbyEmptyState position={position} />;
  return (
    <>
      <Wrap paddingLeft={4}>
        <Text variant="small" tone={isStale ? 'ink' : 'muted'} strong={isStale} flexGrow={1} flexBasis={170}>
          {isStale ? t('nearby.stale') : joinParts([t('nearby.intro'), hasCompass && t('nearby.clockHint')], '\n')}
        </Text>
        <Button kind="tinted" icon={RotateCw} label={t('nearby.update')} onPress={refreshList} />
      </Wrap>
      {!hasCompass && <NoCompassNotice />}
      <AccuracyWarnings />
      {GROUPS.map((group) => (
        <Fragment key={group}>
          <PoiGroup
            title={t(`nearby.groups.${group}`)}
            pois={pois.filter((poi) => (isFacility(poi) ? poi.kind : 'site') === group)}
            position={position}
            onSelect={(poi) => (isFacility(poi) ? setSelectedFacility(poi) : openSite(poi.id))}
          />
          {group === 'toilet' && <CoverageNotice kind="toilet" position={sortOrigin} />}
        </Fragment>
      ))}
      {selectedFacility && (
        <Sheet title={local(selectedFacility, 'name')} onClose={closeSheet}>
          <FacilityDetails facility={selectedFacility} onNavigate={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
