import { createContext, use } from 'react';
import { PALETTES, type Palette } from '@/lib/palette';
import type { Language } from '@/lib/vocabulary';

export type Look = {
  palette: Palette;
  dark: boolean;
  highContrast: boolean;
  textScale: number;
  reduceMotion: boolean;
  language: Language;
};

export const LookContext = createContext<Look>({
  palette: PALETTES.light,
  dark: false,
  highContrast: false,
  textScale: 1,
  reduceMotion: false,
  language: 'en',
});

/** The settings and the system's preferences, resolved. Tamagui props take the same colours as `$name`. */
export const useLook = () => use(LookContext);
