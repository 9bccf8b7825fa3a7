import type { Cue, Sentence } from '../../src/lib/transcript';

export type Span = { startS: number; endS: number };

/** A pause this far from where a sentence should end has to be twice as long to count for as much. */
const DOUBT_S = 1.5;
const REACH_S = 4;

const lengthOf = (sentences: readonly Sentence[]) => sentences.reduce((sum, { text }) => sum + text.length, 0);

function likeliestBreak(guessS: number, { startS, endS }: Span, pauses: readonly Span[]): number {
  const [best] = pauses
    .filter((pause) => pause.startS > startS && pause.endS < endS)
    .map((pause) => ({ atS: (pause.startS + pause.endS) / 2, lengthS: pause.endS - pause.startS }))
    .filter(({ atS }) => Math.abs(atS - guessS) < REACH_S)
    .map(({ atS, lengthS }) => ({ atS, score: lengthS / (1 + Math.abs(atS - guessS) / DOUBT_S) }))
    .sort((a, b) => b.score - a.score);
  return best?.atS ?? guessS;
}

/** Shares a span among sentences by their length, and moves each break to a pause near it. */
export function spread(sentences: readonly Sentence[], span: Span, pauses: readonly Span[] = []): Cue[] {
  const [first, ...rest] = sentences;
  if (!first) return [];
  const guessS = span.startS + ((span.endS - span.startS) * first.text.length) / lengthOf(sentences);
  const endS = rest.length > 0 ? likeliestBreak(guessS, span, pauses) : span.endS;
  return [{ ...first, startS: span.startS, endS }, ...spread(rest, { startS: endS, endS: span.endS }, pauses)];
}

function paragraphs<T extends Sentence>(sentences: readonly T[]): T[][] {
  const starts = sentences.flatMap(({ opensParagraph }, index) => (opensParagraph || index === 0 ? [index] : []));
  return starts.map((start, index) => sentences.slice(start, starts[index + 1]));
}

/** Times a script by a recording of the other language: by paragraph and by sentence, as far as the two agree. */
export function alignWith(sentences: readonly Sentence[], heard: readonly Cue[]): Cue[] {
  const [ours, theirs] = [paragraphs(sentences), paragraphs(heard)];
  if (ours.length > 1 && ours.length === theirs.length) {
    return ours.flatMap((paragraph, index) => alignWith(paragraph, theirs[index] ?? []));
  }
  if (sentences.length === heard.length) return heard.map((cue, index) => ({ ...cue, ...sentences[index] }));
  return spread(sentences, { startS: heard[0]?.startS ?? 0, endS: heard.at(-1)?.endS ?? 0 });
}
