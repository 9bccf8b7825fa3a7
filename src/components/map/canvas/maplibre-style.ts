import { Asset } from 'expo-asset';
import type { GeoJSONSource, LayerSpecification, Map as MapLibre, StyleSpecification } from 'maplibre-gl';
import { MAP_ICONS } from './icons';
import type { MapLayer, MapSource } from './types';

/** With no `glyphs`, MapLibre draws text in the page's own fonts. */
export const BLANK_STYLE: StyleSpecification = { version: 8, sources: {}, layers: [], transition: { duration: 0 } };

// MapLibre reads the weight from the first name.
const FONT = ['Pretendard SemiBold', 'Pretendard', 'system-ui'];
const ICON_PX = 60;

/** MapLibre needs an image at once, so a blank one holds its place until the file has loaded. */
export function addIcon(map: MapLibre, name: string): void {
  const file = MAP_ICONS[name];
  if (!file) return;
  map.addImage(name, new ImageData(ICON_PX, ICON_PX));
  const image = Object.assign(new Image(), { src: Asset.fromModule(file).uri });
  image.onload = () => {
    if (!map.getCanvas().isConnected) return;
    map.updateImage(name, image);
    map.triggerRepaint();
  };
}

function applyLayer(map: MapLibre, source: string, layer: MapLayer) {
  const { id, layout = {}, paint = {}, filter } = layer;
  if (!map.getLayer(id)) {
    const font = 'text-field' in layout && { 'text-font': FONT };
    map.addLayer({ ...layer, source, layout: { ...layout, ...font } } as LayerSpecification);
    return;
  }
  // MapLibre ignores a value that has not changed.
  for (const [name, value] of Object.entries(layout)) map.setLayoutProperty(id, name, value);
  for (const [name, value] of Object.entries(paint)) map.setPaintProperty(id, name, value);
  map.setFilter(id, filter);
}

export function applySources(map: MapLibre, before: MapSource[], wanted: MapSource[]): void {
  for (const { id, data, layers, cluster } of wanted) {
    const last = before.find((source) => source.id === id);
    if (!last) {
      const clustering = cluster && { cluster: true, clusterRadius: cluster.radius, clusterMaxZoom: cluster.maxZoom };
      map.addSource(id, { type: 'geojson', data, ...clustering });
    } else if (last.data !== data) map.getSource<GeoJSONSource>(id)?.setData(data);
    if (last?.layers !== layers) for (const layer of layers) applyLayer(map, id, layer);
  }
}
