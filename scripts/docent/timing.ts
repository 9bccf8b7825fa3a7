import type { Cue } from '../../src/lib/transcript';

/** Half a second inside the 30 to 45 that a docent video lasts. */
const LENGTH_S = { min: 30.5, max: 44.5 };
const QUIET_S = { before: 0.3, after: 0.5 };
/** The voice reads slowly, for narration. Within these limits it is paced to fit. */
const TEMPO = { slowest: 0.92, fastest: 1.3 };
/** Slides change on multiples of this, and take this long to dissolve. */
export const BEAT_S = 0.5;

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/** Fits speech to the length of a video. A cue that opens a paragraph brings on the next slide. */
export function fitSpeech(spoken: readonly Cue[]) {
  const speechS = spoken.at(-1)?.endS ?? 0;
  const quietS = QUIET_S.before + QUIET_S.after;
  const lengthS = clamp(Math.ceil((speechS + quietS) / BEAT_S) * BEAT_S, LENGTH_S.min, LENGTH_S.max);
  const tempo = Math.max(TEMPO.slowest, speechS / (lengthS - quietS));
  if (tempo > TEMPO.fastest) {
    throw new Error(
      `its script takes ${Math.round(speechS)} s to read; shorten the obstacle note or the description's first sentence`,
    );
  }
  const at = (seconds: number) => QUIET_S.before + seconds / tempo;
  const cues = spoken.map((cue, index) => {
    const next = spoken[index + 1];
    return { ...cue, startS: at(cue.startS), endS: next ? at(next.startS) : lengthS };
  });
  const dissolvesS = cues
    .filter(({ opensParagraph }, index) => opensParagraph && index > 0)
    .map(({ startS }) => (Math.round(startS / BEAT_S) - 1) * BEAT_S);
  return { lengthS, tempo, delayS: QUIET_S.before, cues, dissolvesS };
}

export type Timing = ReturnType<typeof fitSpeech>;
