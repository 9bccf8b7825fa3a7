import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

/** A browser that has no voices never answers. */
const LIST_LIMIT_MS = 2000;

type Saying = { rate: number; onStart(): void; onDone(): void; onStopped(): void; onError(): void };

/** The device's own Korean voice, which reads a script that nobody has recorded. */
export type DeviceVoice = {
  available(): Promise<boolean>;
  say(text: string, saying: Saying): void;
  hush(): void;
};

export function createDeviceVoice(): DeviceVoice {
  return {
    available: () =>
      new Promise((resolve) => {
        const limit = setTimeout(() => resolve(false), LIST_LIMIT_MS);
        getAvailableVoicesAsync()
          .then((voices) => resolve(voices.some(({ language }) => /^kor?([-_]|$)/i.test(language))))
          .catch(() => resolve(false))
          .finally(() => clearTimeout(limit));
      }),
    say: (text, saying) => speak(text, { language: 'ko-KR', ...saying }),
    hush: () => void stop().catch(() => {}),
  };
}
