import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Stops a FlashList from measuring while its screen is unfocused in a browser. Such a screen has `display: none`,
 * so every row would measure 0 px and the list would mount all of them to fill its viewport.
 */
export function ListActivity({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  return Platform.OS === 'web' ? <Activity mode={focused ? 'visible' : 'hidden'}>{children}</Activity> : children;
}
