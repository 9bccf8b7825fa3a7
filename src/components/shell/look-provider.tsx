import { TamaguiProvider } from '@tamagui/core';
import { useLocales } from 'expo-localization';
import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { LookContext } from '@/hooks/use-look';
import { useReduceMotion } from '@/hooks/use-reduce-motion';
import { PALETTES } from '@/lib/palette';
import { LANGUAGES } from '@/lib/vocabulary';
import { createTranslator } from '@/services/translator';
import { useSettings } from '@/store/use-settings';
import { tamaguiConfig } from '@/tamagui.config';
import { dressWindow } from './dress-window';

export function LookProvider({ children }: { children: ReactNode }) {
  const { appearance, highContrast, textScale, language: chosenLanguage } = useSettings((settings) => settings);
  const systemScheme = useColorScheme();
  const reduceMotion = useReduceMotion();
  const [systemLanguage = 'en'] = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((known) => known === languageCode),
  );

  const language = chosenLanguage === 'system' ? systemLanguage : chosenLanguage;
  const dark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = `${dark ? 'dark' : 'light'}${highContrast ? 'Contrast' : ''}` as const;
  const palette = PALETTES[theme];
  const translator = useMemo(() => createTranslator(language), [language]);

  useEffect(() => dressWindow({ palette, appearance, dark, language }), [palette, appearance, dark, language]);

  return (
    <LookContext value={{ palette, dark, highContrast, textScale, reduceMotion, language }}>
      <I18nextProvider i18n={translator}>
        <TamaguiProvider config={tamaguiConfig} defaultTheme={theme}>
          {children}
        </TamaguiProvider>
      </I18nextProvider>
    </LookContext>
  );
}
