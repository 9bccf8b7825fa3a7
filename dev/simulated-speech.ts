import type { RecognitionOptions, SpeechError } from '@/services/speech';

const WORD_INTERVAL_MS = 900;
const PHRASES = { en: ['Hyeopjae', 'Beach.'], ko: ['협재', '해수욕장.'] };

/** Emits a site name word by word, or ends with `error` if given. */
export function simulateRecognition({ language, onTranscript, onEnd }: RecognitionOptions, error?: SpeechError) {
  const words = error ? [] : PHRASES[language];
  const timers = words.map((_, index) =>
    setTimeout(() => onTranscript(words.slice(0, index + 1).join(' ')), (index + 1) * WORD_INTERVAL_MS),
  );
  // A silent session runs until the app's own timeout stops it.
  if (error !== 'noSpeech') timers.push(setTimeout(endSession, (words.length + 1) * WORD_INTERVAL_MS));

  function endSession() {
    timers.forEach(clearTimeout);
    onEnd(error);
  }

  return { stop: endSession, abort: endSession };
}
