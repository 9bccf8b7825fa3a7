import { useEffect } from 'react';
import type { Site } from '@/lib/catalogue';
import { LANGUAGES, type Language } from '@/lib/vocabulary';
import { useTranscripts } from '@/store/use-transcripts';
import { useLook } from './use-look';

export const getCaptionLanguages = (site: Site) =>
  LANGUAGES.filter((language) => site.docentVideo?.captions?.[language]);

/** Loads a docent video's captions in `selectedLanguage`, which defaults to the app's, or in its only language. */
export function useCaptions(site: Site, selectedLanguage?: Language) {
  const appLanguage = useLook().language;
  const preferredLanguage = selectedLanguage ?? appLanguage;
  const languages = getCaptionLanguages(site);
  const language = languages.includes(preferredLanguage) ? preferredLanguage : languages[0];
  const path = language && site.docentVideo?.captions?.[language];
  const transcript = useTranscripts((state) => (path ? state.byPath[path] : undefined));
  const loadCues = useTranscripts((state) => state.loadCues);

  useEffect(() => {
    if (path) void loadCues(path);
  }, [path, loadCues]);

  function reloadCues() {
    if (path) void loadCues(path);
  }

  return { language, cues: transcript?.cues, hasFailed: transcript?.status === 'failed', reloadCues };
}

export type Captions = ReturnType<typeof useCaptions>;
