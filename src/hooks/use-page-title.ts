import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useText } from './use-text';

/** Names the browser's tab and history entry. */
export function usePageTitle(title: string): void {
  const { t } = useText();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${title} · ${t('app.name')}`;
    }, [t, title]),
  );
}
