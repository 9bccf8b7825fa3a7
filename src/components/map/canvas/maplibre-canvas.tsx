import type { Point } from 'geojson';
import { Map as MapLibre, type GeoJSONSource, type MapGeoJSONFeature, type MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { useLook } from '@/hooks/use-look';
import type { Bounds } from '@/lib/geo';
import { islandSources, stackSources } from '../layers/island';
import { addIcon, applySources, BLANK_STYLE } from './maplibre-style';
import { findPins, PinButtons, type Pin } from './pin-buttons';
import { pressedFeature } from './pressed-feature';
import { MOVE_MS, ZOOM, type MapCanvasProps, type MapSource } from './types';

const FINGER_RADIUS = 12;

const toBox = ({ west, south, east, north }: Bounds): [number, number, number, number] => [west, south, east, north];

export default function MapLibreCanvas({ ref, label, sources, padding, movable = true, ...props }: MapCanvasProps) {
  const look = useLook();
  const container = useRef<HTMLDivElement>(null);
  const applied = useRef<MapSource[]>([]);
  const [map, setMap] = useState<MapLibre>();
  const [pins, setPins] = useState<Pin[]>([]);
  const island = islandSources(look);

  async function press(feature: MapGeoJSONFeature) {
    if (!feature.properties.cluster) return sources.find(({ id }) => id === feature.source)?.onPress?.(feature);
    const zoom = await map
      ?.getSource<GeoJSONSource>(feature.source)
      ?.getClusterExpansionZoom(feature.properties.cluster_id);
    // The cluster's own button is about to go.
    map?.getCanvas().focus();
    map?.easeTo({ center: (feature.geometry as Point).coordinates as [number, number], zoom, duration: MOVE_MS });
  }

  const featureAt = useEffectEvent(({ target, point: { x, y }, lngLat }: MapMouseEvent) => {
    const found = target.queryRenderedFeatures([
      [x - FINGER_RADIUS, y - FINGER_RADIUS],
      [x + FINGER_RADIUS, y + FINGER_RADIUS],
    ]);
    return pressedFeature(
      found.filter(({ source }) => sources.some(({ id, onPress }) => onPress && id === source)),
      lngLat,
    );
  });
  const onClick = useEffectEvent((event: MapMouseEvent) => {
    const feature = featureAt(event);
    if (feature) void press(feature);
    else props.onPressNothing?.();
  });
  const onIdle = useEffectEvent((settled: MapLibre) => {
    setPins(findPins(settled, sources));
    // The blank style also goes idle, before any source is drawn.
    if (applied.current.length > 0) props.onZoom?.(settled.getZoom());
  });
  const firstView = useEffectEvent(() => ({ bounds: toBox(props.initialBounds), fitBoundsOptions: { padding } }));

  useEffect(() => {
    if (!container.current) return;
    const created = new MapLibre({
      ...firstView(),
      container: container.current,
      style: BLANK_STYLE,
      minZoom: ZOOM.min,
      maxZoom: ZOOM.max,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      validateStyle: false,
      fadeDuration: 0,
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    if (!movable) {
      const { dragPan, scrollZoom, boxZoom, doubleClickZoom, touchZoomRotate, touchPitch, keyboard } = created;
      for (const handler of [dragPan, scrollZoom, boxZoom, doubleClickZoom, touchZoomRotate, touchPitch, keyboard])
        handler.disable();
      created.getCanvas().tabIndex = -1;
    }
    created.on('style.load', () => setMap(created));
    created.on('styleimagemissing', ({ id }) => addIcon(created, id));
    created.on('click', (event) => onClick(event));
    created.on('mousemove', (event) => (created.getCanvas().style.cursor = featureAt(event) ? 'pointer' : ''));
    created.on('idle', () => onIdle(created));
    return () => {
      applied.current = [];
      setMap(undefined);
      created.remove();
    };
  }, [movable]);

  useEffect(() => {
    if (!map) return;
    const stackedSources = stackSources(island, sources);
    applySources(map, applied.current, stackedSources);
    applied.current = stackedSources;
    map.getCanvas().setAttribute('aria-label', label);
  }, [map, island, sources, label]);

  useImperativeHandle(ref, () => ({
    // A tab that was hidden has not been measured again yet.
    show: (bounds) => map?.resize().fitBounds(toBox(bounds), { padding, duration: MOVE_MS }),
    zoomBy: (levels) => map?.zoomTo(map.getZoom() + levels, { duration: MOVE_MS }),
  }));

  return (
    <div style={{ position: 'absolute', inset: 0, overflow: 'clip', background: look.palette.sea }}>
      <div ref={container} style={{ position: 'absolute', inset: 0, touchAction: movable ? 'none' : 'auto' }} />
      <PinButtons pins={pins} onPress={press} />
    </div>
  );
}
