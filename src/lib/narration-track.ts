import type { Site } from './catalogue';
import type { Language } from './vocabulary';

/** A site's narration for one interface language. */
export type NarrationTrack = {
  /** Changes with the site, the language and the recording. */
  id: string;
  site: Site;
  language: Language;
  audioPath: string;
  isSynthetic: boolean;
  /** 0 where the catalogue gives none. */
  durationS: number;
  transcriptPath?: string;
  transcriptLanguage: Language;
  /** True when the transcript has no recording in its own language. */
  needsDeviceVoice: boolean;
};

/** The audio and the transcript are each in `language` where that exists, and otherwise in English. */
export function getNarrationTrack(site: Site, language: Language): NarrationTrack | undefined {
  if (site.narrationPath === null) return undefined;
  const audioLanguage = site.narration?.[language]?.audioPath ? language : 'en';
  const transcriptLanguage = site.narration?.[language]?.transcriptPath ? language : audioLanguage;
  const { audioPath = site.narrationPath, synthetic = false, durationS = 0 } = site.narration?.[audioLanguage] ?? {};
  return {
    id: `${site.id}:${language}:${audioPath}`,
    site,
    language,
    audioPath,
    isSynthetic: synthetic,
    durationS,
    transcriptPath: site.narration?.[transcriptLanguage]?.transcriptPath,
    transcriptLanguage,
    needsDeviceVoice: transcriptLanguage !== audioLanguage,
  };
}

/** The files that playing a track caches. Transcripts are small, so the other language's is included. */
export const listTrackPaths = ({ site, audioPath }: NarrationTrack) => [
  ...Object.values(site.narration ?? {}).flatMap((narration) => narration?.transcriptPath ?? []),
  audioPath,
];
