import { useIsFocused } from 'expo-router';
import { useForeground } from './use-foreground';

/** True while the caller's screen is focused and the app is in the foreground. */
export function useInView(): boolean {
  const focused = useIsFocused();
  return useForeground() && focused;
}
