import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { readVtt } from '@/lib/transcript';
import { LANGUAGES, SITE_TYPES } from '@/lib/vocabulary';

const SITES_DIR = 'content/sites';
const siteIds = readdirSync(SITES_DIR).filter((id) => existsSync(join(SITES_DIR, id, 'narration.en.txt')));

const readSiteFile = (id, name) => readFileSync(join(SITES_DIR, id, name), 'utf8').trim();
const readWords = (id) => readSiteFile(id, 'narration.en.txt').split(/\s+/);

test('at least 55 sites are narrated, across all six types', () => {
  const types = siteIds.map((id) => /^type: (\w+)/m.exec(readSiteFile(id, 'site.yaml'))[1]);
  expect(siteIds.length).toBeGreaterThanOrEqual(55);
  expect(new Set(types)).toEqual(new Set(SITE_TYPES));
});

test('every English script has 170 to 240 words', () => {
  expect(siteIds.filter((id) => readWords(id).length < 170 || readWords(id).length > 240)).toEqual([]);
});

test.each(LANGUAGES)('no sentence appears twice in the %s scripts', (language) => {
  const sentences = siteIds.flatMap((id) => readSiteFile(id, `narration.${language}.txt`).split(/(?<=[.?!])\s+/));
  expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual([]);
});

test('every transcript has exactly the words of its script', () => {
  for (const id of siteIds) {
    const cues = readVtt(readSiteFile(id, 'narration.en.vtt'));
    expect(cues.flatMap(({ text }) => text.split(' '))).toEqual(readWords(id));
  }
});

test('the English audio totals at most 18 MB', () => {
  const totalBytes = siteIds.reduce((sum, id) => sum + statSync(join(SITES_DIR, id, 'narration.en.m4a')).size, 0);
  expect(totalBytes).toBeLessThanOrEqual(18_000_000);
});
