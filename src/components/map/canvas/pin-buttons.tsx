import type { MapGeoJSONFeature, Map as MapLibre } from 'maplibre-gl';
import { TARGET } from '@/tamagui.config';
import type { MapSource } from './types';

export type Pin = { key: string; label: string; x: number; y: number; feature: MapGeoJSONFeature };

/** The named points in view, from west to east. */
export function findPins(map: MapLibre, sources: MapSource[]): Pin[] {
  const pins = new Map<string, Pin>();
  for (const { id, describe, layers } of sources) {
    if (!describe || !map.getSource(id)) continue;
    for (const feature of map.queryRenderedFeatures({ layers: layers.map((layer) => layer.id) })) {
      if (feature.geometry.type !== 'Point') continue;
      const { x, y } = map.project(feature.geometry.coordinates as [number, number]);
      const key = `${id} ${feature.properties.cluster_id ?? feature.properties.id}`;
      pins.set(key, { key, label: describe(feature), x, y, feature });
    }
  }
  return [...pins.values()].sort((a, b) => a.x - b.x);
}

/** A canvas hides its pins from keyboards and screen readers, so an unseen button lies over each one. */
export function PinButtons({ pins, onPress }: { pins: Pin[]; onPress(feature: MapGeoJSONFeature): void }) {
  return pins.map(({ key, label, x, y, feature }) => (
    <button
      key={key}
      aria-label={label}
      onClick={() => onPress(feature)}
      style={{
        position: 'absolute',
        left: x - TARGET / 2,
        top: y - TARGET / 2,
        width: TARGET,
        height: TARGET,
        border: 0,
        borderRadius: '50%',
        background: 'none',
        pointerEvents: 'none',
      }}
    />
  ));
}
