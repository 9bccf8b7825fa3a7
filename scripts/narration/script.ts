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
const SENTENCE_END = /[.?!…]["”’')]?$/;
/** The speech synthesizer would silently skip these. */
const UNSPEAKABLE_SYMBOL = /[^ -~‘’“”–—…·°\p{M}\p{Cf}]/u;

type Line = { sentence: Sentence; location: Place };
export type Scripts = Record<Language, Sentence[]>;

/** Splits `text` into sentences. A line with no closing punctuation continues on the next, as in hard-wrapped text. */
function splitScript(text: string, file: string): Line[] {
  const rows = plainText(text)
    .split('\n')
    .map((row) => row.replace(/\s+/g, ' ').trim());
  const lines: Line[] = [];
  for (const [rowIndex, row] of rows.entries()) {
    if (!row) continue;
    const previousRow = rows[rowIndex - 1];
    const unfinished = previousRow && !SENTENCE_END.test(previousRow) ? lines.at(-1)?.sentence : undefined;
    for (const [index, fragment] of row.split(SENTENCE_BREAK).entries()) {
      const sentence = { text: fragment, opensParagraph: index === 0 && !previousRow };
      if (index === 0 && unfinished) unfinished.text += ` ${fragment}`;
      else lines.push({ sentence, location: { file, line: rowIndex + 1 } });
    }
  }
  return lines;
}

function findSentenceProblem(text: string, language: Language): string | undefined {
  const isInLanguage = language === 'ko' ? HANGUL.test(text) : !HANGUL.test(text) && /\w/.test(text);
  if (!isInLanguage) return `this sentence is not in ${LANGUAGE_NAMES[language]}`;
  const symbol = language === 'en' && UNSPEAKABLE_SYMBOL.exec(text.normalize('NFD'))?.[0];
  return symbol ? `the English voice cannot say "${symbol}"; write it in words` : undefined;
}

function readScript(siteDir: string, language: Language, findings: Findings): Line[] | undefined {
  const file = join(siteDir, `narration.${language}.txt`);
  if (!existsSync(file)) {
    return findings.problem({ file }, `the ${LANGUAGE_NAMES[language]} script is missing; a narration has both`);
  }
  const text = readText(file, findings);
  if (text === undefined) return undefined;
  const lines = splitScript(text, file);
  if (lines.length === 0) return findings.problem({ file }, 'the script is empty');

  for (const line of lines) {
    const problem = findSentenceProblem(line.sentence.text, language);
    if (problem) findings.problem(line.location, problem);
  }
  const wordCount = text.trim().split(/\s+/).length;
  if (language === 'en' && (wordCount < WORDS.min || wordCount > WORDS.max)) {
    findings.problem({ file }, `the script has ${wordCount} words; it needs ${WORDS.min} to ${WORDS.max}`);
  }
  return lines;
}

function reportRepeats(lines: Line[], findings: Findings) {
  const firsts = new Map<string, Place>();
  for (const { sentence, location } of lines) {
    const letters = sentence.text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
    const first = firsts.get(letters);
    if (first) findings.problem(location, `this sentence is already used in ${describePlace(first)}`);
    else firsts.set(letters, location);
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

  const sound = ([first]: Line[]) => first && !findings.hasProblemIn(first.location.file);
  const sentences = (lines: Line[]) => lines.map(({ sentence }) => sentence);
  return new Map(
    read
      .filter(({ en, ko }) => sound(en) && sound(ko))
      .map(({ id, en, ko }) => [id, { en: sentences(en), ko: sentences(ko) }]),
  );
});
