import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { oncePer } from '../../src/lib/memo';
import type { Sentence } from '../../src/lib/transcript';
import { LANGUAGES, type Language } from '../../src/lib/vocabulary';
import { describePlace, type Findings, type Place } from '../content/findings';
import type { Content } from '../content/load';
import { plainText, readText } from '../content/yaml-file';

const WORDS = { min: 170, max: 240 };
const LANGUAGE_NAMES = { en: 'English', ko: 'Korean' };
const HANGUL = /\p{Script=Hangul}/u;
/** A full stop that follows an initial or a title, as in "St. Andrew", ends no sentence. */
export const SENTENCE_BREAK =
  /(?<=[.?!]["”’]?)(?<!\b(?:[A-Z]|St|Mt|Mr|Mrs|Ms|Dr|No)\.) (?=["“‘]?[A-Z\d\p{Script=Hangul}])/u;

type Line = { sentence: Sentence; place: Place };
export type Scripts = Record<Language, Sentence[]>;

function splitScript(text: string, file: string): Line[] {
  const rows = plainText(text)
    .split('\n')
    .map((row) => row.replace(/\s+/g, ' ').trim());
  return rows.flatMap((row, index) =>
    (row ? row.split(SENTENCE_BREAK) : []).map((sentence, nth) => ({
      sentence: { text: sentence, opensParagraph: nth === 0 && !rows[index - 1] },
      place: { file, line: index + 1 },
    })),
  );
}

function readScript(dir: string, language: Language, findings: Findings): Line[] | undefined {
  const file = join(dir, `narration.${language}.txt`);
  const name = LANGUAGE_NAMES[language];
  if (!existsSync(file)) return findings.problem({ file }, `the ${name} script is missing; a narration has both`);
  const text = readText(file, findings);
  if (text === undefined) return undefined;
  const lines = splitScript(text, file);
  if (lines.length === 0) return findings.problem({ file }, 'the script is empty');

  for (const { sentence, place } of lines) {
    const fits =
      language === 'ko' ? HANGUL.test(sentence.text) : !HANGUL.test(sentence.text) && /\w/.test(sentence.text);
    if (!fits) findings.problem(place, `this sentence is not in ${name}`);
  }
  const words = text.trim().split(/\s+/).length;
  if (language === 'en' && (words < WORDS.min || words > WORDS.max)) {
    findings.problem({ file }, `the script has ${words} words; it needs ${WORDS.min} to ${WORDS.max}`);
  }
  return lines;
}

function reportRepeats(lines: Line[], findings: Findings) {
  const firsts = new Map<string, Place>();
  for (const { sentence, place } of lines) {
    const letters = sentence.text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
    const first = firsts.get(letters);
    if (first) findings.problem(place, `this sentence is already used in ${describePlace(first)}`);
    else firsts.set(letters, place);
  }
}

/** Reads and checks every site's two scripts. Gives those that have no problem, by site id. */
export const scriptsOf = oncePer(({ folders, findings }: Content): ReadonlyMap<string, Scripts> => {
  const read = folders
    .filter(({ dir }) => LANGUAGES.some((language) => existsSync(join(dir, `narration.${language}.txt`))))
    .map(({ id, dir }) => ({
      id,
      en: readScript(dir, 'en', findings) ?? [],
      ko: readScript(dir, 'ko', findings) ?? [],
    }));
  reportRepeats(
    read.flatMap(({ en, ko }) => [...en, ...ko]),
    findings,
  );

  const sound = ([first]: Line[]) => first && !findings.hasProblemIn(first.place.file);
  const sentences = (lines: Line[]) => lines.map(({ sentence }) => sentence);
  return new Map(
    read
      .filter(({ en, ko }) => sound(en) && sound(ko))
      .map(({ id, en, ko }) => [id, { en: sentences(en), ko: sentences(ko) }]),
  );
});
