import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { Pose } from '@/lib/pose';
import { useServices } from '@/services/context';
import { compassStore } from '@/store/use-compass';
import { applyTransform } from './apply-transform';
import type { ViewTransform } from './types';

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });

type Props = { getTransform(pose: Pose): ViewTransform; style?: ViewStyle; children: ReactNode };

/** Transforms its children on each pose update without a React render. Hidden while there is no pose. */
export function PoseView({ getTransform, style, children }: Props) {
  const compass = compassStore(useServices());
  const viewRef = useRef<View>(null);

  useLayoutEffect(() => {
    let previous: ViewTransform | undefined;
    function updateTransform() {
      const { pose } = compass.getState();
      const transform = pose ? getTransform(pose) : { hidden: true };
      if (viewRef.current && !shallow(transform, previous)) applyTransform(viewRef.current, transform);
      previous = transform;
    }
    updateTransform();
    return compass.subscribe(updateTransform);
  }, [compass, getTransform]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.container, style]}>
      {children}
    </View>
  );
}
