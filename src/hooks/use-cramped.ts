import { useWindowDimensions } from 'react-native';
import { useLook } from './use-look';

const ROOMY_WIDTH = 280;
const SHORT_HEIGHT = 480;

/** True when the text is so large for the screen that things side by side should stack instead. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (useLook().textScale * fontScale) < ROOMY_WIDTH;
}

/** True on a phone held sideways, where fixed bars would leave no room for content. */
export const useShortScreen = () => useWindowDimensions().height < SHORT_HEIGHT;
