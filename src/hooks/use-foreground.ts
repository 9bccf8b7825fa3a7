import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** iOS is only "inactive" under a permission prompt or the control centre, which still counts as in front. */
export const useForeground = () => useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
