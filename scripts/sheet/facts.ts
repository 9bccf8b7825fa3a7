import { FEATURE_VALUES, FEATURES, MAIN_OBSTACLES } from '../../src/lib/vocabulary';
import type { Bilingual } from '../formats/common';
import { siteFile, type SiteFile } from '../formats/site-file';
import { HOURS_EXAMPLE, readHours, writeHours } from './hours-text';
import { simplify } from './simplify';

export const EDITABLE = ['value', 'en', 'ko', 'sources'] as const;
/** What a curator may edit in a row. All four are empty for a fact that no source gives. */
export type Cells = Record<(typeof EDITABLE)[number], string>;

/** One row of the spreadsheet for each site, and the field of site.yaml that it stands for. */
export type Fact = {
  name: string;
  path: string[];
  hint: string;
  write(site: SiteFile): Cells;
  /** Names every field that the row stands for, with `undefined` to remove one. Throws words for the curator. */
  read(cells: Cells): Record<string, unknown>;
};

const EXTENTS = siteFile.shape.stepFree.unwrap().shape.extent.options;
const SUPPORTED = siteFile.shape.support.unwrap().keyType.options;
const SYNONYMS = new Map(
  Object.entries({
    y: 'yes',
    예: 'yes',
    있음: 'yes',
    n: 'no',
    아니요: 'no',
    아니오: 'no',
    없음: 'no',
    일부: 'partial',
  }),
);

function toCells(value: string | undefined, fact?: { note?: Bilingual; sources?: string[]; source?: string }): Cells {
  const { note, source, sources } = fact ?? {};
  return { value: value ?? '', en: note?.en ?? '', ko: note?.ko ?? '', sources: source ?? sources?.join(', ') ?? '' };
}

const sourcesOf = ({ sources }: Cells) =>
  sources
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean);
const noteOf = ({ en, ko }: Cells) => ({ en: en || undefined, ko: ko || undefined });
const sourcedNote = (cells: Cells) => ({ note: noteOf(cells), sources: sourcesOf(cells) });

function onlySource(cells: Cells): string | undefined {
  const [source, ...others] = sourcesOf(cells);
  if (others.length > 0) throw new Error('this fact takes one source');
  return source;
}

function choose<T extends string>(text: string, choices: readonly T[]): T {
  const word = SYNONYMS.get(simplify(text)) ?? simplify(text);
  // "yes?" is a doubt, not a yes.
  const choice = !text.includes('?') && choices.find((candidate) => simplify(candidate) === word);
  if (!choice) throw new Error(`"${text}" is not a choice here; use ${choices.join(' / ')}`);
  return choice;
}

const phone: Fact = {
  name: 'phone',
  path: ['phone'],
  hint: 'like 064-710-7911',
  write: (site) => toCells(site.phone?.number, site.phone),
  read(cells) {
    if (cells.en || cells.ko) throw new Error('a phone number takes no note');
    const groups = cells.value
      .normalize('NFKC')
      .replace(/^\+82\W*0?/, '0')
      .split(/[\s\p{Pd}.()]+/u);
    return { number: groups.filter(Boolean).join('-'), source: onlySource(cells) };
  },
};

const hours: Fact = {
  name: 'hours',
  path: ['hours'],
  hint: `always, or like ${HOURS_EXAMPLE}`,
  write: (site) => toCells(site.hours && writeHours(site.hours), site.hours),
  read: (cells) => ({
    source: onlySource(cells),
    ...readHours(cells.value),
    note: cells.en || cells.ko ? noteOf(cells) : undefined,
  }),
};

const stepFree: Fact = {
  name: 'stepFree',
  path: ['stepFree'],
  hint: EXTENTS.join(' / '),
  write: (site) => toCells(site.stepFree?.extent, site.stepFree),
  read: (cells) => ({ extent: choose(cells.value, EXTENTS), ...sourcedNote(cells) }),
};

const obstacle: Fact = {
  name: 'obstacle',
  path: ['obstacle'],
  hint: `${MAIN_OBSTACLES.join(' / ')}, then avoidable / unavoidable`,
  write: ({ obstacle: fact }) => toCells(fact && `${fact.kind}, ${fact.avoidable ? '' : 'un'}avoidable`, fact),
  read(cells) {
    const [kind = '', way = ''] = cells.value.split(/[,\s]+(.*)/s);
    const avoidable = choose(way, ['avoidable', 'unavoidable']) === 'avoidable';
    return { kind: choose(kind, MAIN_OBSTACLES), avoidable, ...sourcedNote(cells) };
  },
};

const FEATURE_CHOICES = [...FEATURE_VALUES, 'partial, conflict', 'no, conflict'];

const features = FEATURES.map((name): Fact => ({
  name,
  path: ['features', name],
  hint: FEATURE_CHOICES.join(' / '),
  write: ({ features: { [name]: fact } }) => toCells(fact?.conflict ? `${fact.value}, conflict` : fact?.value, fact),
  read(cells) {
    const [value, conflict] = choose(cells.value, FEATURE_CHOICES).split(', ');
    return { value, conflict: conflict ? true : undefined, ...sourcedNote(cells) };
  },
}));

const support = SUPPORTED.map((traveller): Fact => ({
  name: `${traveller}Support`,
  path: ['support', traveller],
  hint: 'yes',
  write: (site) => toCells(site.support?.[traveller] && 'yes', site.support?.[traveller]),
  read(cells) {
    choose(cells.value, ['yes']);
    return sourcedNote(cells);
  },
}));

export const FACTS = [phone, hours, stepFree, obstacle, ...features, ...support];
