import type { FeatureCollection } from 'geojson';
import type { ExpressionSpecification } from 'maplibre-gl';
import type { Look } from '@/hooks/use-look';
import type { Facility } from '@/lib/catalogue';
import type { LatLng } from '@/lib/geo';
import { PALETTES } from '@/lib/palette';
import type { MapLayer, MapSource } from '../canvas/types';
import { pointsOf } from './points';

/** Pins are white discs in every theme, because their icons are bitmaps of one colour. */
const PIN = PALETTES.light;
const CLUSTERING = { radius: 46, maxZoom: 15 };
const IS_CLUSTER: ExpressionSpecification = ['has', 'point_count'];
const IS_SITE: ExpressionSpecification = ['!', IS_CLUSTER];
const IS_ACCESSIBLE: ExpressionSpecification = ['==', ['get', 'accessible'], true];

export const disc = (radius: number, fill: string, ring: string | ExpressionSpecification, ringWidth = 2) =>
  ({
    type: 'circle',
    paint: {
      'circle-radius': radius,
      'circle-color': fill,
      'circle-stroke-color': ring,
      'circle-stroke-width': ringWidth,
    },
  }) as const;

export const glyph = (image: string | ExpressionSpecification, points: number) =>
  ({ type: 'symbol', layout: { 'icon-image': image, 'icon-size': points / 60, 'icon-allow-overlap': true } }) as const;

/** `data` holds points with `id` and `type`. */
export function sitePins(data: FeatureCollection, { palette, textScale }: Look): MapSource {
  const layers: MapLayer[] = [
    { id: 'site-clusters', filter: IS_CLUSTER, ...disc(9 + 9 * textScale, palette.accent, palette.card, 2.5) },
    { id: 'site-discs', filter: IS_SITE, ...disc(16, PIN.card, PIN.accent) },
    { id: 'site-icons', filter: IS_SITE, ...glyph(['get', 'type'], 19) },
  ];
  return { id: 'sites', data, cluster: CLUSTERING, layers };
}

/** The same points again, with `name`, for the text. */
export function siteLabels(data: FeatureCollection, { palette, textScale }: Look): MapSource {
  const layers: MapLayer[] = [
    {
      id: 'site-names',
      type: 'symbol',
      minzoom: 10.5,
      filter: IS_SITE,
      layout: {
        'text-field': ['get', 'name'],
        'text-size': 13 * textScale,
        'text-anchor': 'top',
        'text-offset': [0, 1.7 / textScale],
        'text-max-width': 8,
      },
      paint: { 'text-color': palette.ink, 'text-halo-color': palette.card, 'text-halo-width': 1.5 },
    },
    {
      id: 'site-counts',
      type: 'symbol',
      filter: IS_CLUSTER,
      layout: {
        'text-field': ['to-string', ['get', 'point_count']],
        'text-size': 14 * textScale,
        'text-allow-overlap': true,
        'text-padding': 8,
      },
      paint: { 'text-color': palette.onAccent },
    },
  ];
  return { id: 'site-labels', data, cluster: CLUSTERING, layers };
}

/** Only a facility that is known to be accessible gets the teal ring and the wheelchair mark. */
export function facilityPins(facilities: readonly Facility[], minzoom = 0): MapSource {
  const corner: [number, number] = [12, -12];
  const [mark, wheelchair] = [disc(8, PIN.accent, PIN.card, 1), glyph('accessible', 12)];
  const marked = { minzoom, filter: IS_ACCESSIBLE };
  return {
    id: 'facilities',
    data: pointsOf(facilities, ({ id, kind, accessible }) => ({ id, kind, accessible: accessible === true })),
    layers: [
      { id: 'facility-discs', minzoom, ...disc(12, PIN.card, ['case', IS_ACCESSIBLE, PIN.accent, PIN.outline], 1.5) },
      { id: 'facility-icons', minzoom, ...glyph(['get', 'kind'], 15) },
      { id: 'facility-marks', ...marked, ...mark, paint: { ...mark.paint, 'circle-translate': corner } },
      { id: 'facility-wheelchairs', ...marked, ...wheelchair, paint: { 'icon-translate': corner } },
    ],
  };
}

/** Draws the selected facility at every zoom level, including those at which `facilityPins` hides the others. */
export function createSelectedFacilitySource(facility: Facility | undefined): MapSource {
  const { data, layers } = facilityPins(facility ? [facility] : []);
  return { id: 'selected-facility', data, layers: layers.map((layer) => ({ ...layer, id: `selected-${layer.id}` })) };
}

function halo(id: string, colour: string, radius: number): MapLayer {
  return { id, type: 'circle', paint: { 'circle-radius': radius, 'circle-color': colour, 'circle-opacity': 0.25 } };
}

export function selectionHalo(place: LatLng | undefined, { palette }: Look): MapSource {
  return {
    id: 'selection',
    data: pointsOf(place ? [place] : []),
    layers: [halo('selection-halo', palette.accent, 29)],
  };
}

export function userDot(here: LatLng | null, { palette }: Look): MapSource {
  const layers = [halo('user-halo', palette.user, 15), { id: 'user-dot', ...disc(6.5, palette.user, PIN.card, 2.5) }];
  return { id: 'user', data: pointsOf(here ? [here] : []), layers };
}
