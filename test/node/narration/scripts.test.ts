import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { encode } from 'iconv-lite';
import { cueIndexAt, readVtt, writeVtt } from '@/lib/transcript';
import { Findings } from '../../../scripts/content/findings';
import { loadContent } from '../../../scripts/content/load';
import { readRespellings, spokenForm } from '../../../scripts/narration/respelling';
import { scriptsOf } from '../../../scripts/narration/script';
import { alignWith } from '../../../scripts/narration/timing';
import { publish } from '../../../scripts/publish';
import { createNarratedProject, formatScript, SENTENCES, SITE_DIR } from '../../support/narration-project';

const ENGLISH = formatScript(SENTENCES.en);
const KOREAN = formatScript(SENTENCES.ko);

let project;
beforeEach(() => void (project = createNarratedProject()));
afterEach(() => project.remove());

async function parseScript(language, text) {
  project.write(`${SITE_DIR}/narration.${language}.txt`, text);
  const content = await loadContent(project.contentDir);
  const [scripts] = scriptsOf(content).values();
  return { sentences: scripts?.[language], problems: content.findings.problems };
}

describe('scripts', () => {
  test.each([
    ['one sentence a line', 'en', ENGLISH],
    ['a byte order mark and CRLF', 'en', `\ufeff${ENGLISH.replaceAll('\n', '\r\n')}`],
    ['one paragraph a line', 'en', ENGLISH.replace(/\.\n(?=\w)/g, '.  ')],
    ['lines wrapped inside sentences', 'en', ENGLISH.replace(/\.\n(?=\w)/g, '. ').replaceAll(' where', '\nwhere')],
    ['tabs and non-breaking spaces', 'en', ENGLISH.replaceAll('Near ', '\tNear\u00a0')],
    ['decomposed Hangul', 'ko', KOREAN.normalize('NFD')],
  ])('a script with %s gives the same sentences', async (_description, language, text) => {
    const expected = SENTENCES[language].map((sentence, index) => ({
      text: sentence,
      opensParagraph: index % 4 === 0,
    }));
    expect((await parseScript(language, text)).sentences).toEqual(expected);
  });

  test('an abbreviation does not end a sentence', async () => {
    const { sentences } = await parseScript('en', `${ENGLISH}Mt. Halla is 1.9 km high.`);
    expect(sentences.at(-1).text).toBe('Mt. Halla is 1.9 km high.');
  });

  test.each([
    ['the script has 2 words', undefined, 'en', 'Too short.'],
    ['the script is empty', undefined, 'ko', '\n'],
    ['not UTF-8', undefined, 'ko', encode(KOREAN, 'cp949')],
    ['not in Korean', 10, 'ko', `${KOREAN}To be translated.`],
    ['cannot say "℃"', 10, 'en', `${ENGLISH}The spring stays at 15 ℃.`],
    ['already used', 10, 'en', ENGLISH + SENTENCES.en[0]],
  ])('reports the problem "%s"', async (expectedMessage, expectedLine, language, text) => {
    const { problems } = await parseScript(language, text);
    expect(problems.map(({ line, message }) => [line, message])).toEqual([
      [expectedLine, expect.stringContaining(expectedMessage)],
    ]);
  });

  test('publishing fails when the Korean script is missing', async () => {
    rmSync(join(project.contentDir, SITE_DIR, 'narration.ko.txt'));
    await expect(publish(project.options)).rejects.toThrow('the Korean script is missing');
  });

  test('publishing fails when a script has no audio', async () => {
    await expect(publish(project.options)).rejects.toThrow('no audio yet; run "npm run content -- narrate"');
  });
});

describe('pronunciation', () => {
  test.each([
    ['It is 1 km, then 20 m.', 'It is 1 kilometre, then 20 metres.'],
    ['Slopes of 7–9°', 'Slopes of 7 to 9 degrees'],
    ['The café’s door', "The cafe's door"],
  ])('"%s" is spoken as "%s"', (text, expected) => {
    expect(spokenForm(text, new Map())).toBe(expected);
  });

  test('an invalid respelling is reported with its line', () => {
    project.write('pronunciation.yaml', 'jeju: JAY-joo\nolle: OLLE\n');
    const findings = new Findings();
    expect([...readRespellings(project.contentDir, findings).keys()]).toEqual(['jeju']);
    expect(findings.problems).toMatchObject([{ line: 2, message: expect.stringContaining('"OLLE"') }]);
  });
});

describe('timings', () => {
  const CUES = [
    { text: 'Slopes < 5% & steps --> none.', startS: 0, endS: 4.1, opensParagraph: true },
    { text: 'Second.', startS: 4.35, endS: 10 },
    { text: 'Third.', startS: 10.7, endS: 61.005, opensParagraph: true },
  ];

  test('cues round-trip through WebVTT', () => {
    expect(readVtt(writeVtt(CUES))).toEqual(CUES);
  });

  test('a pause belongs to the cue before it', () => {
    expect([0, 4.2, 4.35, 100].map((seconds) => cueIndexAt(CUES, seconds))).toEqual([0, 0, 1, 2]);
  });

  test('a translation with fewer sentences is aligned by paragraph', () => {
    const sentences = ['첫째.', '둘째.'].map((text) => ({ text, opensParagraph: true }));
    expect(alignWith(sentences, CUES)).toMatchObject([
      { text: '첫째.', startS: 0, endS: 10 },
      { text: '둘째.', startS: 10.7, endS: 61.005 },
    ]);
  });
});
