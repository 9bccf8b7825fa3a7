import type { Feature } from 'geojson';
import { useMemo } from 'react';
import { useLook } from '@/hooks/use-look';
import { samplePositions } from '@/lib/route/map-layout';
import { usePosition } from '@/store/use-position';
import type { MapSource } from '../../map/canvas/types';
import { facilityPins, userDot } from '../../map/layers/places';
import { GRADES } from '../looks';
import type { RouteViewProps } from '../use-course';
import {
  createEndpointLabelSource,
  createEndpointSource,
  createHighlightSource,
  createLandSource,
  createLineSource,
  createObstacleSource,
  createSlopeLabelSource,
} from './sources';
import { useAnnotations } from './use-annotations';

const REPORTED_GRADES = GRADES.filter((grade) => grade !== 'unreported');

export function useRouteSources(view: RouteViewProps, metresPerPoint: number): MapSource[] {
  const { course, entries, selected, onSelect } = view;
  const look = useLook();
  const userPosition = usePosition((state) => state.here);
  const annotations = useAnnotations(view, metresPerPoint);

  // Sources keep their identity across selections and fixes, so that the map does not tile their data again.
  const path = useMemo(() => {
    const facilities = entries.flatMap((entry) => (entry.type === 'stop' ? entry.facility : []));
    return {
      land: createLandSource([...samplePositions(course), ...facilities], look),
      neutralLines: createLineSource('route-neutral', course.stretches, ['unreported'], look),
      slopeLines: createLineSource('route-slopes', course.stretches, REPORTED_GRADES, look),
    };
  }, [course, entries, look]);

  const markers = useMemo(() => {
    const { endpoints, pins, labels } = annotations;
    return {
      endpoints: createEndpointSource(endpoints, look),
      facilities: facilityPins(pins.flatMap(({ entry }) => (entry.type === 'stop' ? entry.facility : []))),
      obstacles: createObstacleSource(pins.flatMap(({ entry }) => (entry.type === 'obstacle' ? entry : []))),
      endpointLabels: createEndpointLabelSource(
        labels.filter(({ band }) => !band),
        look,
      ),
      slopeLabels: createSlopeLabelSource(
        labels.filter(({ band }) => band),
        look,
      ),
    };
  }, [annotations, look]);

  const onPress = ({ properties }: Feature) => onSelect(properties?.id);
  // Bottom to top. Slopes are drawn over facilities, so that their pins cannot hide a short steep stretch.
  return [
    path.land,
    createHighlightSource(selected, look),
    { ...path.neutralLines, onPress },
    markers.endpoints,
    { ...markers.facilities, onPress },
    { ...path.slopeLines, onPress },
    { ...markers.obstacles, onPress },
    markers.endpointLabels,
    { ...markers.slopeLabels, onPress },
    userDot(userPosition, look),
  ];
}
