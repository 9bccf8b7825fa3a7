import type { Feature, FeatureCollection } from 'geojson';
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { Ref } from 'react';
import type { Bounds } from '@/lib/geo';

type Unsourced<L> = L extends unknown ? Omit<L, 'source'> : never;

/** A layer in the style specification that Mapbox and MapLibre share. Each canvas supplies its own font. */
export type MapLayer = Unsourced<
  FillLayerSpecification | LineLayerSpecification | CircleLayerSpecification | SymbolLayerSpecification
>;

export type MapSource = {
  id: string;
  data: FeatureCollection;
  /** Offline, a text layer can hide every layer of its source, so text goes in a source of its own. */
  layers: MapLayer[];
  /** Touches up the island drawing, so it is left out while a phone shows streets. */
  drawingOnly?: boolean;
  cluster?: { radius: number; maxZoom: number };
  /** Makes the features tappable. Tapping a cluster zooms in on it instead. */
  onPress?(feature: Feature): void;
  /** Names a point or cluster, which lets a browser's keyboard and screen reader reach it. */
  describe?(feature: Feature): string;
};

export type Padding = { top: number; right: number; bottom: number; left: number };

export type MapHandle = { show(bounds: Bounds): void; zoomBy(levels: number): void };

export type MapCanvasProps = {
  ref?: Ref<MapHandle>;
  label: string;
  /** Drawn in order over the island. Keep the list of ids the same, and empty a source's data to hide it. */
  sources: MapSource[];
  /** The first view. After that only the traveller and `ref` move the camera. */
  initialBounds: Bounds;
  /** The edges that other things cover. */
  padding: Padding;
  /** False for a map inside a scrolling page: it can be tapped, but not dragged or zoomed. */
  movable?: boolean;
  /** Lets a phone put Mapbox's streets in place of the island drawing, for as long as they load. */
  streets?: boolean;
  onPressNothing?(): void;
  /** Once the camera has settled. A pixel spans 78,271 m × cos(latitude) ÷ 2^zoom. */
  onZoom?(zoom: number): void;
};

export const ZOOM = { min: 7, max: 19 };
export const MOVE_MS = 450;
