import {
  ExpoSpeechRecognitionModule as recogniser,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import type { Language } from '@/lib/vocabulary';
import type { Permissioned } from '../permission';
import { createSpeechPermission } from './permission';

export type SpeechProblem = 'silence' | 'network' | 'noRecogniser' | 'refused' | 'failed';

export type Dictation = {
  language: Language;
  /** Names that are likely to be said. */
  hints: string[];
  /** Everything heard so far. */
  onWords(words: string): void;
  /** Called once, when the microphone has been let go. */
  onEnd(problem?: SpeechProblem): void;
};

export type SpeechService = Permissioned & {
  /** `finish` still delivers the last words; `cancel` does not. */
  listen(dictation: Dictation): { finish(): void; cancel(): void };
};

const LOCALES = { en: 'en-US', ko: 'ko-KR' };
const PROBLEMS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechProblem>> = {
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  network: 'network',
  'language-not-supported': 'noRecogniser',
  'service-not-allowed': 'noRecogniser',
  'not-allowed': 'refused',
};

export const createSpeechService = (): SpeechService => ({
  ...createSpeechPermission(),
  listen({ language, hints, onWords, onEnd }) {
    let problem: SpeechProblem | undefined;
    const subscriptions = [
      recogniser.addListener('result', ({ results }) => results[0]?.transcript && onWords(results[0].transcript)),
      recogniser.addListener('error', ({ error }) => (problem = PROBLEMS[error] ?? 'failed')),
      recogniser.addListener('end', () => end(problem)),
    ];

    function end(cause?: SpeechProblem) {
      for (const subscription of subscriptions) subscription.remove();
      onEnd(cause);
    }

    if (recogniser.isRecognitionAvailable()) {
      recogniser.start({
        lang: LOCALES[language],
        contextualStrings: hints,
        interimResults: true,
        iosTaskHint: 'search',
      });
    } else {
      queueMicrotask(() => end('noRecogniser'));
    }
    return { finish: () => recogniser.stop(), cancel: () => recogniser.abort() };
  },
});
