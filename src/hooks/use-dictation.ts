import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services/context';
import type { RecognitionOptions, SpeechError } from '@/services/speech';
import { useGuide } from '@/store/use-catalogue';
import { useSoundFocus } from '@/store/use-sound-focus';
import { useText } from './use-text';

const LISTENING_TIMEOUT_MS = 8000;
/** Maximum wait for the final result after `session.stop()`. The partial transcript is used afterwards. */
const FINAL_RESULT_TIMEOUT_MS = 2000;
const TRAILING_PUNCTUATION = /[\s.,!?…。！？]+$/;

type Callbacks = { onResult(query: string): void; onError(error: SpeechError): void; onInterrupt(): void };

/** Starts speech recognition when the caller mounts, and aborts it on unmount. */
export function useDictation({ onResult, onError, onInterrupt }: Callbacks) {
  const { speech, audio } = useServices();
  const { local, language } = useText();
  const { sites } = useGuide();
  const takeSoundFocus = useSoundFocus((state) => state.take);
  const [transcript, setTranscript] = useState('');
  const stopListeningRef = useRef(() => {});

  const startSession = useEffectEvent((listeners: Pick<RecognitionOptions, 'onTranscript' | 'onEnd'>) =>
    speech.startRecognition({ language, hints: sites.map((site) => local(site, 'name')), ...listeners }),
  );
  const reportInterrupt = useEffectEvent(onInterrupt);
  const reportOutcome = useEffectEvent((finalTranscript: string, error: SpeechError = 'noSpeech') => {
    const query = finalTranscript.replace(TRAILING_PUNCTUATION, '').trim();
    if (query) onResult(query);
    else onError(error);
  });

  useEffect(() => {
    let latestTranscript = '';
    let active = true;
    let timer = setTimeout(stopListening, LISTENING_TIMEOUT_MS);
    const releaseSoundFocus = takeSoundFocus(() => reportInterrupt());
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') reportInterrupt();
    });
    const session = startSession({
      onTranscript(text) {
        latestTranscript = text;
        setTranscript(text);
      },
      onEnd(error) {
        releaseSoundFocus();
        // Recognition leaves the iOS audio session in the playAndRecord category, also after an abort.
        void audio.restoreSession();
        if (active) reportOutcome(latestTranscript, error);
        active = false;
      },
    });

    function stopListening() {
      clearTimeout(timer);
      timer = setTimeout(() => reportOutcome(latestTranscript), FINAL_RESULT_TIMEOUT_MS);
      session.stop();
    }

    stopListeningRef.current = stopListening;
    return () => {
      clearTimeout(timer);
      appStateSubscription.remove();
      if (!active) return;
      active = false;
      session.abort();
    };
  }, [audio, takeSoundFocus]);

  return { transcript, stopListening: () => stopListeningRef.current() };
}
