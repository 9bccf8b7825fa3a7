import { lazy, Suspense } from 'react';
import type { MapCanvasProps } from './types';

const MapLibreCanvas = lazy(() => import('./maplibre-canvas'));

let hasWebGl: boolean | undefined;

function probeWebGl() {
  const context = document.createElement('canvas').getContext('webgl');
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  return !!context;
}

export const useHasMap = () => (hasWebGl ??= probeWebGl());

export function MapCanvas(props: MapCanvasProps) {
  return (
    <Suspense>
      <MapLibreCanvas {...props} />
    </Suspense>
  );
}
