import { StatusBar } from 'react-native';
import type { EnterFullScreen } from './types';

export const enterFullScreen: EnterFullScreen = () => {
  const entry = StatusBar.pushStackEntry({ hidden: true });
  return () => StatusBar.popStackEntry(entry);
};
