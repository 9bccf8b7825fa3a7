import type { Feature } from 'geojson';
import { useMemo } from 'react';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { localized } from '@/lib/localize';
import { isFacility, type Poi } from '@/lib/nearby';
import { useGuide } from '@/store/use-catalogue';
import { useMapFocus, type MapSelection } from '@/store/use-map-focus';
import { usePosition } from '@/store/use-position';
import type { MapSource } from './canvas/types';
import {
  createSelectedFacilitySource,
  facilityPins,
  selectionHalo,
  siteLabels,
  sitePins,
  userDot,
} from './layers/places';
import { pointsOf } from './layers/points';

const FACILITY_ZOOM = 14;

export function useMapSources(sites: Site[], selected: Poi | undefined): MapSource[] {
  const { t, language } = useText();
  const look = useLook();
  const guide = useGuide();
  const here = usePosition((state) => state.here);
  const focus = useMapFocus((state) => state.focus);

  // New data makes the map cluster and draw again, so these keep their identity.
  const points = useMemo(
    () => pointsOf(sites, (site) => ({ id: site.id, type: site.type, name: localized(site, 'name', language) })),
    [sites, language],
  );
  const facilities = useMemo(() => facilityPins(guide.facilities, FACILITY_ZOOM), [guide]);

  const select = (kind: MapSelection['kind']) => (feature: Feature) =>
    focus({ selection: { kind, id: feature.properties?.id } });
  const describeSite = ({ properties }: Feature): string =>
    properties?.cluster ? t('map.cluster', { total: properties.point_count }) : properties?.name;

  return [
    selectionHalo(selected, look),
    { ...facilities, onPress: select('facility') },
    { ...sitePins(points, look), onPress: select('site'), describe: describeSite },
    createSelectedFacilitySource(selected && isFacility(selected) ? selected : undefined),
    { ...userDot(here, look), describe: () => t('map.you') },
    siteLabels(points, look),
  ];
}
