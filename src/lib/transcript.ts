import { compile, parse } from 'node-webvtt';

export type Sentence = { text: string; opensParagraph?: boolean };
/** A sentence of a narration, or a caption of a video, with the seconds between which it is spoken. */
export type Cue = Sentence & { startS: number; endS: number };

/** WebVTT has no paragraphs, so the cue that opens one says so in its identifier. */
const PARAGRAPH = 'paragraph';
const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\u00a0': '&nbsp;' };
const UNESCAPES = Object.fromEntries(Object.entries(ESCAPES).map(([sign, escape]) => [escape, sign]));

const plainWords = (markup: string) =>
  markup
    .replace(/<[^<>]*>/g, '')
    .replace(/&\w+;/g, (escape) => UNESCAPES[escape] ?? escape)
    .replace(/\s+/g, ' ')
    .trim();

const toMillisecond = (seconds: number) => Math.round(seconds * 1000) / 1000;

/** The cues of a WebVTT file as plain text, in order of time. Throws, with the reason, on anything else. */
export function readVtt(vtt: string): Cue[] {
  // The parser stumbles over extra empty lines and over blocks that hold no cue.
  const blocks = vtt.split(/\r?\n\s*\n/).filter((block) => !/^(STYLE|REGION)\s/.test(block));
  return parse(blocks.join('\n\n'), { meta: true })
    .cues.map(({ identifier, start, end, text }) => ({
      text: plainWords(text),
      startS: toMillisecond(start),
      endS: toMillisecond(end),
      ...(identifier.startsWith(PARAGRAPH) && { opensParagraph: true }),
    }))
    .sort((a, b) => a.startS - b.startS);
}

export function writeVtt(cues: readonly Cue[]): string {
  // The compiler rounds down, so a time is handed over a little above its millisecond.
  const time = (seconds: number) => toMillisecond(seconds) + 0.0004;
  return compile({
    valid: true,
    cues: cues.map(({ text, startS, endS, opensParagraph }, index) => ({
      identifier: opensParagraph ? `${PARAGRAPH}-at-${index + 1}` : '',
      start: time(startS),
      end: time(endS),
      text: text.replace(/[&<>\u00a0]/g, (sign) => ESCAPES[sign] ?? sign).replace(/\s*\n\s*/g, '\n'),
      styles: '',
    })),
  });
}

/** The last cue to have started by then, so that a pause belongs to the sentence before it. -1 before the first. */
export const cueIndexAt = (cues: readonly Cue[], seconds: number) =>
  // Players land a hair short of the time that they are sent to.
  cues.findLastIndex((cue) => cue.startS <= seconds + 0.05);
