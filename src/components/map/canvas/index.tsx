import { Camera, Images, MapView, setAccessToken, setTelemetryEnabled, StyleURL } from '@rnmapbox/maps';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useLook } from '@/hooks/use-look';
import type { Bounds } from '@/lib/geo';
import { oncePer } from '@/lib/memo';
import type { Services } from '@/services';
import { useServices } from '@/services/context';
import { islandSources, stackSources } from '../layers/island';
import { MAP_ICONS } from './icons';
import { MapboxSource } from './mapbox-source';
import { MOVE_MS, ZOOM, type MapCanvasProps, type Padding } from './types';

const STREETS_TIME_LIMIT_MS = 4000;

const seaStyle = (sea: string) =>
  JSON.stringify({
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: {},
    layers: [{ id: 'sea', type: 'background', paint: { 'background-color': sea } }],
  });

const cameraOn = ({ west, south, east, north }: Bounds, { top, right, bottom, left }: Padding) => ({
  bounds: { ne: [east, north], sw: [west, south] },
  padding: { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
});

function MapboxCanvas({ ref, label, sources, initialBounds, padding, movable = true, streets, ...on }: MapCanvasProps) {
  const look = useLook();
  const camera = useRef<Camera>(null);
  const zoom = useRef(ZOOM.min);
  const [firstView] = useState(() => cameraOn(initialBounds, padding));
  const [base, setBase] = useState<'loading' | 'streets' | 'drawing'>(streets ? 'loading' : 'drawing');
  const drawn = base === 'drawing' || look.highContrast;
  const shown = drawn ? stackSources(islandSources(look), sources) : sources.filter(({ drawingOnly }) => !drawingOnly);
  const animationDuration = look.reduceMotion ? 0 : MOVE_MS;

  // No layer shows until a style has loaded, so the pins must not wait long for one that may never come.
  useEffect(() => {
    if (base !== 'loading') return;
    const timer = setTimeout(() => setBase('drawing'), STREETS_TIME_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [base]);

  useImperativeHandle(ref, () => ({
    show: (bounds) => camera.current?.setCamera({ ...cameraOn(bounds, padding), animationDuration }),
    zoomBy: (levels) => camera.current?.setCamera({ zoomLevel: zoom.current + levels, animationDuration }),
  }));

  const zoomTo = (centerCoordinate: number[], zoomLevel: number) =>
    camera.current?.setCamera({ centerCoordinate, zoomLevel, animationDuration });

  return (
    <MapView
      style={{ flex: 1 }}
      aria-label={label}
      // `styleURL` takes JSON too.
      styleURL={drawn ? seaStyle(look.palette.sea) : look.dark ? StyleURL.Dark : StyleURL.Outdoors}
      // Always set, because Android throws a ClassCastException when this prop is removed.
      localizeLabels={{ locale: look.language }}
      scrollEnabled={movable}
      zoomEnabled={movable}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // A surface view ignores rounded corners and lags behind a scrolling page.
      surfaceView={movable}
      logoPosition={{ left: 8, bottom: movable ? padding.bottom : 8 }}
      attributionPosition={{ left: 96, bottom: movable ? padding.bottom : 8 }}
      // The search keyboard would cover the card of a tapped pin.
      onTouchStart={() => Keyboard.dismiss()}
      onPress={on.onPressNothing}
      onCameraChanged={({ properties }) => (zoom.current = properties.zoom)}
      onMapIdle={({ properties }) => on.onZoom?.(properties.zoom)}
      onDidFinishLoadingStyle={() => setBase((current) => (current === 'loading' ? 'streets' : current))}
      onMapLoadingError={() => setBase('drawing')}
    >
      <Camera ref={camera} defaultSettings={firstView} minZoomLevel={ZOOM.min} maxZoomLevel={ZOOM.max} />
      <Images images={MAP_ICONS} />
      {/* Layers stack in the order that they mount, so all remount when the drawing comes or goes. */}
      {shown.map((source) => (
        <MapboxSource key={`${source.id} ${drawn}`} source={source} onCluster={zoomTo} />
      ))}
    </MapView>
  );
}

/** Android's map view crashes without a token. */
export const useHasMap = () => !!useServices().mapToken;

/** Runs once, because on Android each `setTelemetryEnabled` call creates a map view that is never destroyed. */
const configureMapbox = oncePer(async ({ mapToken }: Services) => {
  if (!mapToken) return false;
  await setAccessToken(mapToken);
  setTelemetryEnabled(false);
  return true;
});

export function MapCanvas(props: MapCanvasProps) {
  const services = useServices();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void configureMapbox(services).then(setReady);
  }, [services]);

  return ready ? <MapboxCanvas {...props} /> : null;
}
