import { Theme } from '@tamagui/core';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { LookContext, useLook } from '@/hooks/use-look';
import { PALETTES } from '@/lib/palette';

/** Applies the dark theme to `children` regardless of the appearance setting. High contrast is preserved. */
export function DarkTheme({ children }: { children: ReactNode }) {
  const look = useLook();
  const themeName = look.highContrast ? 'darkContrast' : 'dark';
  return (
    <LookContext value={{ ...look, dark: true, palette: PALETTES[themeName] }}>
      <StatusBar style="light" />
      <Theme name={themeName}>{children}</Theme>
    </LookContext>
  );
}
