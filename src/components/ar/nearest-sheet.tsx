import { useState } from 'react';
import { useCompassUpdates } from '@/hooks/use-compass-updates';
import { useNow } from '@/hooks/use-now';
import { useShowOnMap } from '@/hooks/use-show-on-map';
import { useText } from '@/hooks/use-text';
import type { Facility } from '@/lib/catalogue';
import type { LatLng } from '@/lib/geo';
import { findNearestUsable, locatePoi } from '@/lib/nearby';
import { useGuide } from '@/store/use-catalogue';
import { usePosition } from '@/store/use-position';
import { RowCard } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { Segmented } from '../ui/segmented';
import { Sheet } from '../ui/sheet';
import { FACILITY_ICONS } from '../ui/symbols';
import { Text } from '../ui/text';
import { CoverageNotice } from './coverage-notice';
import { LocationRequired } from './location-required';
import { PoiRow } from './poi-row';
import { AccuracyWarnings } from './sensor-warnings';

const KINDS = ['toilet', 'charger', 'parking'] as const;
type Kind = (typeof KINDS)[number];

function NearestResults({ kind, position, onNavigate }: { kind: Kind; position: LatLng; onNavigate(): void }) {
  const { t } = useText();
  const guide = useGuide();
  const now = useNow();
  const showOnMap = useShowOnMap();
  // Computed once, so that no row moves under a finger or a screen reader's focus. Distances and directions update.
  const [facilities] = useState(() => findNearestUsable(guide, kind, position, now));
  useCompassUpdates();

  function showFacility(facility: Facility) {
    onNavigate();
    showOnMap([position, facility], { selection: { kind: 'facility', id: facility.id } });
  }

  if (facilities.length === 0) {
    return <EmptyState icon={FACILITY_ICONS[kind]} title={t(`nearest.none.${kind}`)} message={t('nearest.noneHint')} />;
  }
  return (
    <>
      <CoverageNotice kind={kind} position={position} />
      <AccuracyWarnings />
      <RowCard>
        {facilities.map((facility) => (
          <PoiRow key={facility.id} target={locatePoi(position, facility)} onPress={() => showFacility(facility)} />
        ))}
      </RowCard>
      <Text variant="caption" tone="muted" textAlign="center">
        {t('nearest.distanceHint')}
      </Text>
    </>
  );
}

export function NearestSheet({ onClose }: { onClose(): void }) {
  const { t } = useText();
  const position = usePosition((state) => state.here);
  const [kind, setKind] = useState<Kind>('toilet');
  const options = KINDS.map((value) => ({ value, label: t(`nearby.groups.${value}`) }));
  const kindSelector = (
    <Segmented role="radio" label={t('nearest.kinds')} options={options} value={kind} onChange={setKind} />
  );
  return (
    <Sheet title={t(`nearest.title.${kind}`)} onClose={onClose} footer={position && kindSelector}>
      {position ? (
        <NearestResults key={kind} kind={kind} position={position} onNavigate={onClose} />
      ) : (
        <LocationRequired offIslandText={{ title: t('nearest.offIsland'), message: t('nearest.offIslandHint') }} />
      )}
    </Sheet>
  );
}
