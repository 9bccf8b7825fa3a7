import { XStack } from '@tamagui/stacks';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { useEffect, useRef, useState } from 'react';
import { useText } from '@/hooks/use-text';
import { boundsAround, type LatLng } from '@/lib/geo';
import { getFitScale, getRouteBounds } from '@/lib/route/map-layout';
import { useHasMap } from '../../map/canvas';
import type { MapHandle } from '../../map/canvas/types';
import { IconButton } from '../../ui/button';
import type { RouteViewProps } from '../use-course';
import { RouteDiagram } from './route-diagram';
import { MINI_MAP_PADDING, ScaledMap } from './scaled-map';
import { useRouteSources } from './use-route-sources';

/** The area that the route is assumed to fill until the map reports its scale. */
const ESTIMATED_ROUTE_SIZE = { width: 220, height: 190 };
const FOCUS_MARGIN_M = 60;
/** Keeps the route clear of the zoom buttons. */
const MOVABLE_MAP_PADDING = { ...MINI_MAP_PADDING, top: 92 };
const BUTTON_PROPS = { kind: 'floating', size: 44 } as const;

/** The camera fits `focus` whenever it changes. */
type Props = RouteViewProps & { movable?: boolean; focus?: LatLng[] };

function LayeredMap({ movable = false, focus, ...view }: Props) {
  const { t } = useText();
  const map = useRef<MapHandle>(null);
  const [metresPerPoint, setMetresPerPoint] = useState<number>();
  const sources = useRouteSources(view, metresPerPoint ?? getFitScale(view.course, ESTIMATED_ROUTE_SIZE));
  const routeBounds = getRouteBounds(view.course);
  const isLoaded = metresPerPoint !== undefined;

  useEffect(() => {
    if (isLoaded && focus) map.current?.show(boundsAround(focus, FOCUS_MARGIN_M));
  }, [isLoaded, focus]);

  return (
    <>
      <ScaledMap
        ref={map}
        label={t('route.map.label')}
        sources={sources}
        initialBounds={routeBounds}
        padding={movable ? MOVABLE_MAP_PADDING : MINI_MAP_PADDING}
        movable={movable}
        onPressNothing={() => view.onSelect(undefined)}
        onScaleChange={setMetresPerPoint}
      />
      {movable && (
        <XStack position="absolute" top={8} right={8} gap={8}>
          <IconButton {...BUTTON_PROPS} icon={Plus} label={t('map.zoomIn')} onPress={() => map.current?.zoomBy(1)} />
          <IconButton {...BUTTON_PROPS} icon={Minus} label={t('map.zoomOut')} onPress={() => map.current?.zoomBy(-1)} />
          <IconButton
            {...BUTTON_PROPS}
            icon={Scan}
            label={t('route.map.fitRoute')}
            onPress={() => map.current?.show(routeBounds)}
          />
        </XStack>
      )}
    </>
  );
}

export function RouteMap(props: Props) {
  return useHasMap() ? <LayeredMap {...props} /> : <RouteDiagram {...props} />;
}
