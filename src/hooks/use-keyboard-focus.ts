import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { Platform } from 'react-native';

const isVisible = (element: Element) => element !== document.body && element.getClientRects().length > 0;

function focusHeading() {
  const heading = [...document.querySelectorAll('h1')].find(isVisible);
  heading?.setAttribute('tabindex', '-1');
  heading?.focus({ preventScroll: true });
}

/**
 * A browser loses the keyboard focus when navigation hides the focused control. This moves it to the heading of a new
 * screen, and back to the last focused control of a revisited one. Native stacks do the same by themselves.
 */
export function useKeyboardFocus(): void {
  const lastFocused = useRef<HTMLElement>(null);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;

      const isFocusLost = !isVisible(document.activeElement ?? document.body);
      if (isFocusLost && navigator.userActivation?.hasBeenActive) {
        if (lastFocused.current && isVisible(lastFocused.current)) lastFocused.current.focus({ preventScroll: true });
        else focusHeading();
      }

      const recordFocus = ({ target }: FocusEvent) => (lastFocused.current = target as HTMLElement);
      document.addEventListener('focusin', recordFocus);
      return () => document.removeEventListener('focusin', recordFocus);
    }, []),
  );
}
