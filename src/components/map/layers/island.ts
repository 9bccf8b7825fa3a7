import type { FeatureCollection } from 'geojson';
import type { Look } from '@/hooks/use-look';
import drawing from '@/lib/island/drawing.json';
import type { MapLayer, MapSource } from '../canvas/types';

const part = (...kinds: string[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features: (drawing as FeatureCollection).features.filter(({ properties }) => kinds.includes(properties?.kind)),
});

const COAST = part('coast');
const BANDS = part('band');
const NAMES = part('town', 'peak', 'islet');
/** The zoom from which each rank of name shows. */
const NAME_ZOOMS = [0, 9.6, 11];

/** Bottom to top. A `drawingOnly` source corrects the coast, so it goes under the height bands and the names. */
export const stackSources = (island: MapSource[], sources: MapSource[]) => [
  ...island.slice(0, 1),
  ...sources.filter(({ drawingOnly }) => drawingOnly),
  ...island.slice(1),
  ...sources.filter(({ drawingOnly }) => !drawingOnly),
];

/** Our own drawing of the island, which needs no tiles. */
export function islandSources({ palette, language, textScale, highContrast }: Look): MapSource[] {
  const names = NAME_ZOOMS.map((minzoom, index): MapLayer => ({
    id: `island-names-${index}`,
    type: 'symbol',
    minzoom,
    filter: ['==', ['get', 'rank'], index + 1],
    layout: {
      'text-field': ['concat', ['get', language], ['match', ['get', 'kind'], 'peak', '\n▲', '']],
      'text-size': 13 * textScale,
    },
    paint: { 'text-color': palette.muted, 'text-halo-color': palette.land, 'text-halo-width': 1.5 },
  }));
  const coast: MapLayer[] = [
    {
      id: 'island-shallows',
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': palette.shallows, 'line-width': ['interpolate', ['linear'], ['zoom'], 8, 12, 16, 40] },
    },
    { id: 'island-land', type: 'fill', paint: { 'fill-color': palette.land } },
    { id: 'island-edge', type: 'line', paint: { 'line-color': palette.outline, 'line-opacity': highContrast ? 1 : 0 } },
  ];
  // The bands lie on one another, so the green deepens with height.
  const bands: MapLayer = {
    id: 'island-bands',
    type: 'fill',
    paint: { 'fill-color': palette.summit, 'fill-opacity': 0.17, 'fill-antialias': false },
  };
  return [
    { id: 'island-coast', data: COAST, layers: coast },
    { id: 'island-heights', data: BANDS, layers: [bands] },
    { id: 'island-names', data: NAMES, layers: names },
  ];
}
