import { lazy, Suspense } from 'react';
import { useText } from '@/hooks/use-text';
import { Loading } from '../../ui/empty-state';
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
  const { t } = useText();
  return (
    <Suspense fallback={<Loading label={t('map.loading')} />}>
      <MapLibreCanvas {...props} />
    </Suspense>
  );
}
