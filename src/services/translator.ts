import { createInstance } from 'i18next';
import type { Language } from '@/lib/vocabulary';
import en from '@/locales/en.json';
import ko from '@/locales/ko.json';
import './plural-rules';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS = { en, ko };

export function createTranslator(language: Language) {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    // React shows text as text.
    interpolation: { escapeValue: false },
  });
  return translator;
}
