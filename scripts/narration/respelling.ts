import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import type { Findings } from '../content/findings';
import { readYaml } from '../content/yaml-file';

type Syllable = { phones: string[]; stressed: boolean };
/** By word, in lower case and without hyphens or accents. */
export type Respellings = ReadonlyMap<string, Syllable[]>;

// The key at the head of pronunciation.yaml, in the names that festival gives the sounds.
// prettier-ignore
const VOWELS: Record<string, string> = {
  eye: 'ay', ah: 'aa', aw: 'ao', ay: 'ey', ee: 'iy', eh: 'eh', er: 'er', oh: 'ow',
  oo: 'uw', ow: 'aw', oy: 'oy', uh: 'ah', uu: 'uh', a: 'ae', i: 'ih', u: 'ax',
};
const PHONES: Record<string, string> = { ...VOWELS, h: 'hh', j: 'jh' };
const SOUND = new RegExp(`${Object.keys(VOWELS).join('|')}|ch|ng|sh|th|zh|[bdfghjklmnprstvwyz]`, 'g');

const UNITS: Record<string, string> = { mm: 'millimetre', cm: 'centimetre', m: 'metre', km: 'kilometre' };

const unaccented = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').normalize();
const keyOf = (word: string) => unaccented(word).toLowerCase().replaceAll('-', '');

function readSyllable(written: string): Syllable | undefined {
  const sounds: string[] = written.toLowerCase().match(SOUND) ?? [];
  const sayable = sounds.join('') === written.toLowerCase() && sounds.filter((sound) => VOWELS[sound]).length === 1;
  if (!sayable) return undefined;
  return { phones: sounds.map((sound) => PHONES[sound] ?? sound), stressed: written === written.toUpperCase() };
}

/** Reads content/pronunciation.yaml. An entry that cannot be used is reported and left out. */
export function readRespellings(contentDir: string, findings: Findings): Respellings {
  const location = join(contentDir, 'pronunciation.yaml');
  const file = existsSync(location) ? readYaml(location, z.record(z.string(), z.string()), findings) : undefined;
  const table = new Map<string, Syllable[]>();
  for (const [word, respelling] of Object.entries(file?.data ?? {})) {
    const written = respelling.trim().split(/[-\s]+/);
    const unsayable = written.find((syllable) => !readSyllable(syllable));
    if (!/^[a-z]+$/.test(keyOf(word))) file?.problem([word], 'give one word, in Latin letters');
    else if (unsayable === undefined)
      table.set(
        keyOf(word),
        written.flatMap((part) => readSyllable(part) ?? []),
      );
    else file?.problem([word], `"${unsayable}" is not one syllable in the key at the head of this file`);
  }
  return table;
}

/** A sentence as festival should get it: in ASCII, with units in words and the table's hyphenated names joined. */
export const spokenForm = (sentence: string, table: Respellings) =>
  unaccented(sentence)
    .replace(/[‘’]/g, "'")
    .replace(/(?<=\d) ?[–~] ?(?=\d)/g, ' to ')
    .replace(/ ?[–—·] ?/g, ', ')
    .replaceAll('°', ' degrees')
    .replace(/(\d[\d.,]*) ?(mm|cm|km|m)\b/g, (_, count, unit) => `${count} ${UNITS[unit]}${count === '1' ? '' : 's'}`)
    .replace(/[a-z]+(-[a-z]+)+/gi, (name) => (table.has(keyOf(name)) ? name.replaceAll('-', '') : name))
    .replace(/[^ -~]+/g, ' ');

/** The table's entries for the words of a text in its spoken form. */
export function respellingsIn(spoken: string, table: Respellings): [string, Syllable[]][] {
  const words = new Set(spoken.toLowerCase().match(/[a-z]+/g));
  return [...table].filter(([word]) => words.has(word)).sort(([a], [b]) => (a < b ? -1 : 1));
}
