import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { Feature } from 'geojson';
import { useRef, type ComponentType } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { TARGET } from '@/tamagui.config';
import { pressedFeature } from './pressed-feature';
import type { MapLayer, MapSource } from './types';

const FONT = ['DIN Pro Bold', 'Arial Unicode MS Bold'];
/** Android measures `hitbox` in physical pixels, and iOS in points. */
const HITBOX_SIZE = Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(TARGET) : TARGET;

type LayerProps = { id: string; filter?: unknown; minZoomLevel?: number; maxZoomLevel?: number; style: object };

const LAYERS = { fill: FillLayer, line: LineLayer, circle: CircleLayer, symbol: SymbolLayer };

const camelCase = (name: string) => name.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase());

function toElement({ id, type, filter, minzoom, maxzoom, layout = {}, paint }: MapLayer) {
  const Layer = LAYERS[type] as unknown as ComponentType<LayerProps>;
  const properties = { ...layout, ...paint, ...('text-field' in layout && { 'text-font': FONT }) };
  const style = Object.fromEntries(Object.entries(properties).map(([name, value]) => [camelCase(name), value]));
  return <Layer key={id} id={id} filter={filter} minZoomLevel={minzoom} maxZoomLevel={maxzoom} style={style} />;
}

type Props = { source: MapSource; onCluster(centre: number[], zoom: number): void };

export function MapboxSource({ source: { id, data, layers, cluster, onPress }, onCluster }: Props) {
  const shapes = useRef<ShapeSource>(null);

  async function press(feature: Feature | undefined) {
    if (!feature?.properties?.cluster) return feature && onPress?.(feature);
    const zoom = await shapes.current?.getClusterExpansionZoom(feature);
    if (zoom && feature.geometry.type === 'Point') onCluster(feature.geometry.coordinates, zoom);
  }

  return (
    <ShapeSource
      ref={shapes}
      id={id}
      shape={data}
      cluster={!!cluster}
      clusterRadius={cluster?.radius}
      clusterMaxZoomLevel={cluster?.maxZoom}
      hitbox={{ width: HITBOX_SIZE, height: HITBOX_SIZE }}
      onPress={
        onPress &&
        (({ features, coordinates }) =>
          void press(pressedFeature(features, { lat: coordinates.latitude, lng: coordinates.longitude })))
      }
    >
      {layers.map(toElement)}
    </ShapeSource>
  );
}
