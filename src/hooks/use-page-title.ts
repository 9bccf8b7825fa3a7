import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useKeyboardFocus } from './use-keyboard-focus';
import { useText } from './use-text';

/** In a browser, sets the document title and moves the keyboard focus when the screen is shown. */
export function usePageTitle(title: string): void {
  const { t } = useText();
  useKeyboardFocus();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${title} · ${t('app.name')}`;
    }, [t, title]),
  );
}
