import { styled } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { MapCanvas } from '../../map/canvas';
import type { MapCanvasProps } from '../../map/canvas/types';
import { ScaleBar } from './scale-bar';

/** At zoom 0, with 512-point tiles. */
const EQUATOR_METRES_PER_POINT = 78_271;

/** Leaves room for a label on each side of the route. */
export const MINI_MAP_PADDING = { top: 40, right: 68, bottom: 40, left: 68 };

export const MapFrame = styled(YStack, {
  height: 270,
  overflow: 'hidden',
  borderRadius: '$panel',
  borderWidth: 1,
  borderColor: '$line',
  backgroundColor: '$land',
});

type Props = Omit<MapCanvasProps, 'onZoom'> & { onScaleChange?(metresPerPoint: number): void };

export function ScaledMap({ onScaleChange, ...props }: Props) {
  const { width, height } = useWindowDimensions();
  const [metresPerPoint, setMetresPerPoint] = useState<number>();
  const orientation = width > height ? 'landscape' : 'portrait';

  function handleZoom(zoom: number) {
    const latitudeFactor = Math.cos((props.initialBounds.north * Math.PI) / 180);
    const scale = (EQUATOR_METRES_PER_POINT * latitudeFactor) / 2 ** zoom;
    setMetresPerPoint(scale);
    onScaleChange?.(scale);
  }

  return (
    <>
      {/* A fixed map cannot be panned, so it remounts on rotation to fit `initialBounds` again. */}
      <MapCanvas key={props.movable ? 'movable' : orientation} streets {...props} onZoom={handleZoom} />
      {metresPerPoint !== undefined && <ScaleBar metresPerPoint={metresPerPoint} />}
    </>
  );
}
