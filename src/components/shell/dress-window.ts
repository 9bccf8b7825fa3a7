import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';
import type { Look } from '@/hooks/use-look';
import type { Settings } from '@/store/use-settings';

type Dress = Pick<Look, 'palette' | 'dark' | 'language'> & Pick<Settings, 'appearance'>;

/** Carries the theme to what the app does not draw itself: system bars, keyboards, scroll bars and focus rings. */
export function dressWindow({ palette, appearance, dark, language }: Dress): void {
  void setBackgroundColorAsync(palette.paper);
  if (Platform.OS !== 'web') return Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);

  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = dark ? 'dark' : 'light';
  page.style.setProperty('--focus-ring', palette.ink);
  page.style.setProperty('--focus-gap', palette.card);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', palette.paper);
}
