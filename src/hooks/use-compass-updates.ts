import { useEffect } from 'react';
import { useCompass } from '@/store/use-compass';
import { useInView } from './use-in-view';

/** Runs the compass while the caller is mounted and its screen is in view. */
export function useCompassUpdates(): void {
  const inView = useInView();
  const startUpdates = useCompass((state) => state.startUpdates);
  useEffect(() => (inView ? startUpdates() : undefined), [inView, startUpdates]);
}
