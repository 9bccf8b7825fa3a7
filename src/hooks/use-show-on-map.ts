import { router } from 'expo-router';
import type { LatLng } from '@/lib/geo';
import { useMapFocus, type MapSelection } from '@/store/use-map-focus';

/** Opens the Map tab with the given places in view. */
export function useShowOnMap() {
  const focus = useMapFocus((state) => state.focus);
  return (target: readonly LatLng[], options: { selection?: MapSelection; savedOnly?: boolean }) => {
    focus({ target: [...target], selection: null, savedOnly: false, ...options });
    if (router.canDismiss()) router.dismissTo('/');
    else router.navigate('/');
  };
}
