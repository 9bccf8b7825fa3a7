import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import { AccessibilityInfo, Platform } from 'react-native';
import type { Language } from '@/lib/vocabulary';
import { vibrate } from './vibration';
import type { Vibrate } from './vibration/types';

/** Android passes the value to `Locale(language)`, which does not parse a region. */
const SPEECH_LOCALES: Record<Language, string> =
  Platform.OS === 'android' ? { en: 'en', ko: 'ko' } : { en: 'en-US', ko: 'ko-KR' };

/** Output for a traveller who cannot hold the phone. Failures are ignored, because the screen shows the same text. */
export type HandsFree = {
  /** Resolves when the utterance ends, is stopped or fails. */
  speak(text: string, language: Language): Promise<void>;
  stopSpeech(): void;
  vibrate: Vibrate;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
};

const ignoreError = () => {};

/** Browsers do not expose this, and react-native-web always reports true. */
const isScreenReaderActive = async () => Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();

export function createHandsFree(): HandsFree {
  let wakeLockCount = 0;
  return {
    async speak(text, language) {
      // The screen reader announces the same text.
      if (await isScreenReaderActive()) return;
      await new Promise<void>((resolve) => {
        const onEnd = () => resolve();
        // Without `rate`, Android keeps the previous utterance's, which may be the narration's 1.25.
        const voice = { language: SPEECH_LOCALES[language], rate: 1 };
        Speech.speak(text, { ...voice, onDone: onEnd, onStopped: onEnd, onError: onEnd });
      });
    },
    stopSpeech: () => void Speech.stop().catch(ignoreError),
    vibrate,
    acquireWakeLock() {
      // Release is asynchronous, so a shared tag could release a lock that was acquired later.
      const tag = `follow-route-${wakeLockCount++}`;
      const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
    },
  };
}
