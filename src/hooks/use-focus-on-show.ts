import type { TamaguiElement } from '@tamagui/core';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useServices } from '@/services/context';

/**
 * For a card that appears far from the control that opened it. In a browser, focus goes to its first button and
 * returns when it closes. On a phone, where the reader explores by touch, its name is announced.
 */
export function useFocusOnShow(name: string) {
  const { announce } = useServices();
  const frame = useRef<TamaguiElement>(null);
  useEffect(() => {
    if (Platform.OS !== 'web') return announce(name);
    const opener = document.activeElement as HTMLElement | null;
    (frame.current as HTMLElement | null)?.querySelector('button')?.focus({ preventScroll: true });
    return () => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    };
  }, [announce, name]);
  return frame;
}
