import type { Feature, FeatureCollection } from 'geojson';
import type { ExpressionSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import type { Look } from '@/hooks/use-look';
import { toCoordinates, type LatLng } from '@/lib/geo';
import { PALETTES } from '@/lib/palette';
import { pathOf, type Obstacle, type Stretch } from '@/lib/route/course';
import { getEntryPosition, type Entry } from '@/lib/route/itinerary';
import { getMidpoint } from '@/lib/route/map-layout';
import type { Grade } from '@/lib/route/slope';
import type { MapLayer, MapSource } from '../../map/canvas/types';
import { disc, glyph } from '../../map/layers/places';
import { pointsOf } from '../../map/layers/points';
import { STROKES } from '../looks';
import { LABEL, type MapLabel } from './use-annotations';

type SymbolStyle = Pick<SymbolLayerSpecification, 'layout' | 'paint'>;
type Endpoint = LatLng & { isFilled: boolean };
type AnchoredLabel = MapLabel & { anchor: string };

/** Label backgrounds and icons are bitmaps, so their colours do not follow the theme. */
const BITMAP_PALETTE = PALETTES.light;
const IS_POINT: ExpressionSpecification = ['==', ['geometry-type'], 'Point'];
const IS_FILLED: ExpressionSpecification = ['==', ['get', 'isFilled'], true];
const CASING_WIDTH = 3;
const HIGHLIGHT = { extraWidth: 11, pinDiameter: 34 };

const toCollection = (features: Feature[]): FeatureCollection => ({ type: 'FeatureCollection', features });

/** Renderers drop a line shorter than a pixel, so a point at its middle keeps a short stretch visible and tappable. */
function toFeatures(stretch: Stretch): Feature[] {
  const properties = { id: stretch.id, grade: stretch.grade };
  const coordinates = pathOf(stretch.pieces).map(toCoordinates);
  const line: Feature = { type: 'Feature', geometry: { type: 'LineString', coordinates }, properties };
  if (stretch.grade === 'unreported') return [line];
  return [line, ...pointsOf([getMidpoint(stretch)], () => properties).features];
}

function createStrokeLayers(id: string, colour: string, width: number, filter: ExpressionSpecification): MapLayer[] {
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return [
    { id: `${id}-line`, type: 'line', filter, layout, paint: { 'line-color': colour, 'line-width': width } },
    { id: `${id}-dot`, filter: ['all', IS_POINT, filter], ...disc(width / 2, colour, colour, 0) },
  ];
}

function createGradeLayers(grade: Grade, { palette }: Look): MapLayer[] {
  const { tone, width, core } = STROKES[grade];
  const id = `route-${grade}`;
  const filter: ExpressionSpecification = ['==', ['get', 'grade'], grade];
  const layers = [
    ...createStrokeLayers(`${id}-casing`, palette.card, width + CASING_WIDTH, filter),
    ...createStrokeLayers(id, palette[tone], width, filter),
  ];
  if (!core) return layers;
  if (!core.dash) return [...layers, ...createStrokeLayers(`${id}-core`, palette.card, core.width, filter)];
  // The unit of `line-dasharray` is the line's width.
  const dashes = core.dash.map((length) => length / core.width);
  const paint = { 'line-color': palette.card, 'line-width': core.width, 'line-dasharray': dashes };
  return [...layers, { id: `${id}-core`, type: 'line', filter, paint }];
}

export const createLineSource = (id: string, stretches: Stretch[], grades: Grade[], look: Look): MapSource => ({
  id,
  data: toCollection(stretches.filter(({ grade }) => grades.includes(grade)).flatMap(toFeatures)),
  layers: grades.flatMap((grade) => createGradeLayers(grade, look)),
});

/** The bundled coastline is accurate to about 100 m. Land painted under `positions` keeps a coastal path ashore. */
export function createLandSource(positions: LatLng[], { palette }: Look): MapSource {
  const layer: MapLayer = {
    id: 'route-land',
    type: 'circle',
    paint: {
      'circle-color': palette.land,
      'circle-radius': ['interpolate', ['exponential', 1.5], ['zoom'], 10, 6, 13, 24, 16, 44, 19, 110],
      'circle-blur': 0.5,
    },
  };
  return { id: 'route-land', drawingOnly: true, data: pointsOf(positions), layers: [layer] };
}

export function createHighlightSource(entry: Entry | undefined, { palette }: Look): MapSource {
  const createSource = (features: Feature[], width: number): MapSource => ({
    id: 'route-highlight',
    data: toCollection(features),
    layers: createStrokeLayers('route-highlight', palette.accent, width, ['has', 'id']),
  });
  if (!entry) return createSource([], 0);
  if (entry.type === 'stretch')
    return createSource(toFeatures(entry), STROKES[entry.grade].width + HIGHLIGHT.extraWidth);
  return createSource(pointsOf([getEntryPosition(entry)], () => ({ id: entry.id })).features, HIGHLIGHT.pinDiameter);
}

export const createObstacleSource = (obstacles: Obstacle[]): MapSource => ({
  id: 'route-obstacles',
  data: pointsOf(obstacles, ({ id }) => ({ id })),
  layers: [
    { id: 'route-obstacle-discs', ...disc(9, BITMAP_PALETTE.card, BITMAP_PALETTE.bad, 1.5) },
    { id: 'route-obstacle-icons', ...glyph('warning', 13) },
  ],
});

export const createEndpointSource = (endpoints: Endpoint[], { palette }: Look): MapSource => ({
  id: 'route-endpoints',
  data: pointsOf(endpoints, ({ isFilled }) => ({ isFilled })),
  layers: [
    { id: 'route-end', filter: IS_FILLED, ...disc(7.5, palette.ink, palette.card) },
    { id: 'route-start', filter: ['!', IS_FILLED], ...disc(5.5, palette.card, palette.ink, 3) },
  ],
});

function createLabelSource(id: string, labels: AnchoredLabel[], { textScale }: Look, style: SymbolStyle): MapSource {
  const fontSize = LABEL.fontSize * textScale;
  const layout: SymbolStyle['layout'] = {
    'text-field': ['get', 'text'],
    'text-size': fontSize,
    'text-anchor': ['get', 'anchor'],
    'text-radial-offset': (LABEL.gap + LABEL.paddingY) / fontSize,
    // `useAnnotations` has already resolved collisions.
    'text-allow-overlap': true,
    ...style.layout,
  };
  return {
    id,
    data: pointsOf(labels, (label) => ({ id: label.id, band: label.band, text: label.text, anchor: label.anchor })),
    layers: [{ id, type: 'symbol', layout, paint: style.paint }],
  };
}

export const createEndpointLabelSource = (labels: AnchoredLabel[], look: Look) =>
  createLabelSource('route-endpoint-labels', labels, look, {
    paint: { 'text-color': look.palette.ink, 'text-halo-color': look.palette.land, 'text-halo-width': 2 },
  });

export const createSlopeLabelSource = (labels: AnchoredLabel[], look: Look) =>
  createLabelSource('route-slope-labels', labels, look, {
    layout: {
      'icon-image': ['get', 'band'],
      'icon-allow-overlap': true,
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [LABEL.paddingY, LABEL.paddingX, LABEL.paddingY, LABEL.paddingX],
    },
    paint: { 'text-color': ['match', ['get', 'band'], 'moderate', BITMAP_PALETTE.ink, BITMAP_PALETTE.card] },
  });
