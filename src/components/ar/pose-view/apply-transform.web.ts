import type { View } from 'react-native';
import type { ViewTransform } from './types';

export function applyTransform(view: View, { x = 0, y = 0, rotationDeg = 0, hidden }: ViewTransform): void {
  const { style } = view as unknown as HTMLElement;
  style.transform = `translate3d(${x}px, ${y}px, 0) rotate(${rotationDeg}deg)`;
  style.visibility = hidden ? 'hidden' : '';
}
