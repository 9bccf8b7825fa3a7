import {
  ExpoSpeechRecognitionModule as recogniser,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Language } from '@/lib/vocabulary';
import type { Permissioned } from '../permission';
import { createSpeechPermission } from './permission';

export type SpeechError = 'noSpeech' | 'network' | 'unavailable' | 'notAllowed' | 'unknown';

export type RecognitionOptions = {
  language: Language;
  /** Phrases that the recogniser should favour. */
  hints: string[];
  /** Receives the whole transcript so far. */
  onTranscript(transcript: string): void;
  /** Called once, after the microphone is released. */
  onEnd(error?: SpeechError): void;
};

export type SpeechService = Permissioned & {
  /** `stop` still delivers the final transcript; `abort` does not. */
  startRecognition(options: RecognitionOptions): { stop(): void; abort(): void };
};

const LOCALES = { en: 'en-US', ko: 'ko-KR' };
const ERRORS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechError>> = {
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  network: 'network',
  'language-not-supported': 'unavailable',
  'service-not-allowed': 'unavailable',
  'not-allowed': 'notAllowed',
};

// On iOS, isRecognitionAvailable tests the system locale rather than the requested one, and start reports the error.
const canStartRecognition = () => Platform.OS === 'ios' || recogniser.isRecognitionAvailable();

export const createSpeechService = (): SpeechService => ({
  ...createSpeechPermission(),
  startRecognition({ language, hints, onTranscript, onEnd }) {
    let lastError: SpeechError | undefined;
    const subscriptions = [
      recogniser.addListener('result', ({ results: [best] }) => {
        if (best?.transcript) onTranscript(best.transcript);
      }),
      recogniser.addListener('error', ({ error }) => {
        lastError = ERRORS[error] ?? 'unknown';
        // iOS sends this code without an "end" event when it fails to create the recogniser.
        if (error === 'not-allowed') endSession(lastError);
      }),
      recogniser.addListener('end', () => endSession(lastError)),
    ];

    function endSession(error?: SpeechError) {
      // In a browser, a removed listener still receives the events of the running recognition.
      if (subscriptions.length === 0) return;
      for (const subscription of subscriptions.splice(0)) subscription.remove();
      onEnd(error);
    }

    if (canStartRecognition()) {
      recogniser.start({
        lang: LOCALES[language],
        contextualStrings: hints,
        interimResults: true,
        iosTaskHint: 'search',
      });
    } else {
      queueMicrotask(() => endSession('unavailable'));
    }
    return { stop: () => recogniser.stop(), abort: () => recogniser.abort() };
  },
});
