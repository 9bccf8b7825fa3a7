import type { View } from 'react-native';
import type { ViewTransform } from './types';

// Unlike a native-driver animation, setNativeProps updates the shadow tree, which Pressable measures during a press.
export function applyTransform(view: View, { x = 0, y = 0, rotationDeg = 0, hidden }: ViewTransform): void {
  const transform = [{ translateX: x }, { translateY: y }, { rotate: `${rotationDeg}deg` }];
  view.setNativeProps({ style: { transform, opacity: hidden ? 0 : 1 } });
}
