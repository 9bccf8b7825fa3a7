import { cueIndexAt, type Cue } from './transcript';

/** Average glyph widths of Pretendard SemiBold. */
const HANGUL_WIDTH_EM = 0.87;
const LATIN_WIDTH_EM = 0.5;

export function estimateWidthEm(text: string): number {
  const hangulCount = text.match(/[가-힣]/g)?.length ?? 0;
  return hangulCount * HANGUL_WIDTH_EM + (text.length - hangulCount) * LATIN_WIDTH_EM;
}

/** Splits `text` at spaces into segments of similar width, each about `maxWidthEm` wide at most. */
export function splitCaption(text: string, maxWidthEm: number): string[] {
  const totalWidthEm = estimateWidthEm(text);
  const segmentWidthEm = totalWidthEm / Math.ceil(totalWidthEm / maxWidthEm);
  const wordsBySegment = new Map<number, string[]>();
  let offsetEm = 0;
  for (const word of text.split(' ')) {
    const segmentIndex = Math.floor((offsetEm + estimateWidthEm(word) / 2) / segmentWidthEm);
    wordsBySegment.set(segmentIndex, [...(wordsBySegment.get(segmentIndex) ?? []), word]);
    offsetEm += estimateWidthEm(`${word} `);
  }
  return [...wordsBySegment.values()].map((words) => words.join(' '));
}

/** The caption at `positionS`. A cue wider than `maxWidthEm` is shown in segments that divide its duration equally. */
export function getCaptionAt(cues: readonly Cue[], positionS: number, maxWidthEm: number): string | undefined {
  const cue = cues[cueIndexAt(cues, positionS)];
  if (!cue || positionS >= cue.endS) return undefined;
  const segments = splitCaption(cue.text, maxWidthEm);
  const progress = Math.max(0, positionS - cue.startS) / (cue.endS - cue.startS);
  return segments[Math.floor(progress * segments.length)];
}
