import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

/** A browser that has no voices never answers. Android answers once its speech engine has started. */
const VOICE_LIST_TIMEOUT_MS = Platform.OS === 'web' ? 2000 : 8000;
/** Android passes the tag to `Locale(language)`, which takes no region. */
const LANGUAGE_TAG = Platform.OS === 'android' ? 'ko' : 'ko-KR';

type UtteranceOptions = { rate: number; onStart(): void; onDone(): void; onStopped(): void; onError(): void };

/** The device's own Korean voice, which reads a script that has no recording. */
export type DeviceVoice = {
  isAvailable(): Promise<boolean>;
  speak(text: string, options: UtteranceOptions): void;
  stop(): void;
};

/** Apple's rate is not a multiplier above 1: its maximum, 2 here, is about four times the normal speed. */
const toPlatformRate = (rate: number) => (Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / 3 : rate);

export function createDeviceVoice(): DeviceVoice {
  return {
    isAvailable: () =>
      new Promise((resolve) => {
        const timeout = setTimeout(() => resolve(false), VOICE_LIST_TIMEOUT_MS);
        Speech.getAvailableVoicesAsync()
          .then((voices) => resolve(voices.some(({ language }) => /^kor?([-_]|$)/i.test(language))))
          .catch(() => resolve(false))
          .finally(() => clearTimeout(timeout));
      }),
    speak: (text, options) =>
      Speech.speak(text, { ...options, language: LANGUAGE_TAG, rate: toPlatformRate(options.rate) }),
    stop: () => void Speech.stop().catch(() => {}),
  };
}
