import { cueIndexAt, type Cue } from '@/lib/transcript';
import type { AudioService, Sound, SoundOptions, SoundState } from '../audio/types';
import type { DeviceVoice } from '../device-voice';

const STATUS_INTERVAL_MS = 500;
const START_TIMEOUT_MS = 8000;
/** Keeps the estimated position inside its cue, so that the next sentence is not highlighted early. */
const CUE_END_MARGIN_S = 0.1;

type Dependencies = { audio: AudioService; deviceVoice: DeviceVoice };
type Utterance = { startTimeout: ReturnType<typeof setTimeout>; statusInterval?: ReturnType<typeof setInterval> };

/**
 * Speaks `cues` with the device's voice, one utterance each, because Android's engine can neither pause nor seek.
 * The position is estimated from the cues' times.
 */
export function speakTranscript(
  cues: readonly Cue[],
  { audio, deviceVoice }: Dependencies,
  options: SoundOptions,
): Sound {
  const findCueIndex = (seconds: number) => Math.max(cueIndexAt(cues, seconds), 0);
  const durationS = cues.at(-1)?.endS ?? 0;
  let { rate, startS: positionS } = options;
  let cueIndex = findCueIndex(positionS);
  let activeUtterance: Utterance | undefined;

  const reportState = (state: SoundState) => options.onStatus({ state, positionS, durationS });

  function clearUtterance() {
    clearTimeout(activeUtterance?.startTimeout);
    clearInterval(activeUtterance?.statusInterval);
    activeUtterance = undefined;
  }

  function stopSpeaking() {
    if (!activeUtterance) return;
    clearUtterance();
    deviceVoice.stop();
  }

  function stopWithState(state: SoundState) {
    stopSpeaking();
    reportState(state);
  }

  function reportPosition(cue: Cue, seconds: number) {
    positionS = Math.max(cue.startS, Math.min(seconds, cue.endS - CUE_END_MARGIN_S));
    reportState('playing');
  }

  async function speakCue() {
    stopSpeaking();
    const utterance: Utterance = { startTimeout: setTimeout(() => stopWithState('failed'), START_TIMEOUT_MS) };
    activeUtterance = utterance;
    await audio.restoreSession();
    if (activeUtterance !== utterance) return;
    const cue = cues[cueIndex];
    if (!cue) return stopWithState('ended');

    // A stopped utterance still emits its final event.
    const guardHandler = (handler: () => void) => () => {
      if (activeUtterance === utterance) handler();
    };
    deviceVoice.speak(cue.text, {
      rate,
      onStart: guardHandler(() => {
        clearTimeout(utterance.startTimeout);
        const stepS = (rate * STATUS_INTERVAL_MS) / 1000;
        utterance.statusInterval = setInterval(() => reportPosition(cue, positionS + stepS), STATUS_INTERVAL_MS);
        reportPosition(cue, cue.startS);
      }),
      onDone: guardHandler(() => {
        clearUtterance();
        cueIndex++;
        void speakCue();
      }),
      onStopped: guardHandler(() => stopWithState('paused')),
      onError: guardHandler(() => stopWithState('failed')),
    });
  }

  void speakCue();

  return {
    play() {
      if (!activeUtterance) void speakCue();
    },
    pause: stopSpeaking,
    seek(seconds) {
      const targetIndex = findCueIndex(seconds);
      // Restarting the same cue would turn a forward seek inside a long sentence into a backward one.
      const isForwardWithinCue = activeUtterance && targetIndex === cueIndex && seconds > positionS;
      cueIndex = isForwardWithinCue ? cueIndex + 1 : targetIndex;
      positionS = cues[cueIndex]?.startS ?? durationS;
      if (activeUtterance) void speakCue();
    },
    setRate(nextRate) {
      rate = nextRate;
      if (activeUtterance) void speakCue();
    },
    close: stopSpeaking,
  };
}
