import { dirname, resolve } from 'node:path';
import type { Language } from '../../src/lib/vocabulary';
import type { Findings, Place } from '../content/findings';
import type { SiteFolder } from '../content/load';
import { simplify } from '../sheet/simplify';
import { readTable } from '../sheet/table';
import type { AssetKey } from './manifest';

// In each list of aliases, the first is the one that messages use.
const COLUMN_ALIASES = {
  site: ['site', 'site id', '관광지', '장소'],
  kind: ['kind', 'type', '종류'],
  source: ['file or URL', 'file/URL', 'file', 'URL', '파일', '파일 또는 URL'],
  author: ['author', '저작자', '저작권자'],
  licence: ['licence', 'license', '라이선스', '이용허락'],
  language: ['language', '언어'],
  enDescription: ['description en', 'description'],
  koDescription: ['description ko', '설명'],
  enCaptions: ['captions en', 'captions'],
  koCaptions: ['captions ko', '자막'],
};
const KIND_ALIASES = {
  photo: ['photo', 'picture', '사진'],
  recording: ['recording', 'narration', 'audio', '녹음'],
  video: ['video', 'docent video', '영상', '해설 영상'],
  video360: ['360 video', 'video 360', '360', '360 영상'],
  panorama: ['panorama', '파노라마'],
};
const LANGUAGE_ALIASES = { en: ['en', 'English', '영어'], ko: ['ko', 'kr', 'Korean', '한국어'] };

const REQUIRED_COLUMNS = ['site', 'kind', 'source', 'author', 'licence'] as const;

type Cells = Record<keyof typeof COLUMN_ALIASES, string>;
export type Kind = keyof typeof KIND_ALIASES;
export type ByLanguage = Partial<Record<Language, string>>;

export type ListRow = {
  /** `line` is the row number that a spreadsheet shows. */
  location: Place;
  siteId: string;
  kind: Kind;
  /** A URL or an absolute path. */
  source: URL | string;
  credit: string;
  /** Meaningful only for a recording. */
  language: Language;
  description: ByLanguage;
  captionFiles: ByLanguage;
};

/** The rows of one asset: a single row, or a tour's panoramas in list order. */
export type Job = [ListRow, ...ListRow[]];

function parseChoice<Key extends string>(aliases: Record<Key, string[]>, value: string, columnName: string): Key {
  const keys = Object.keys(aliases) as Key[];
  const match = keys.find((key) => aliases[key].map(simplify).includes(simplify(value)));
  if (match) return match;
  const problem = value ? `"${value}" is not a known ${columnName}` : `the ${columnName} is missing`;
  throw new Error(`${problem}; use one of: ${keys.map((key) => aliases[key][0]).join(', ')}`);
}

function resolveSiteId(value: string, sites: SiteFolder[]): string {
  const matchesName = ({ id, site }: SiteFolder) =>
    [id, ...Object.values(site?.data?.name ?? {})].map(simplify).includes(simplify(value));
  const match = sites.find(({ id }) => id === value) ?? sites.find(matchesName);
  if (!match) throw new Error(`there is no site "${value}"; give its id or its full name`);
  return match.id;
}

/** Accepts the quotation marks and backslashes of Windows' "Copy as path". */
const resolvePath = (value: string, listDirectory: string) =>
  resolve(listDirectory, value.replace(/^"|"$/g, '').replaceAll('\\', '/'));

function parseSource(value: string, listDirectory: string): URL | string {
  if (!value.includes('://')) return resolvePath(value, listDirectory);
  if (/^https?:/i.test(value) && URL.canParse(value)) return new URL(value);
  throw new Error(`"${value}" is neither a file nor an http or https address`);
}

function parseRow(cells: Cells, location: Place, sites: SiteFolder[]): ListRow {
  const emptyColumn = REQUIRED_COLUMNS.find((column) => !cells[column]);
  if (emptyColumn) throw new Error(`the ${COLUMN_ALIASES[emptyColumn][0]} is missing`);
  const { enDescription, koDescription, enCaptions, koCaptions } = cells;
  const listDirectory = dirname(location.file);
  const kind = parseChoice(KIND_ALIASES, cells.kind, 'kind');
  return {
    location,
    siteId: resolveSiteId(cells.site, sites),
    kind,
    source: parseSource(cells.source, listDirectory),
    credit: `${cells.author}, ${cells.licence}`.replace(/\s+/g, ' '),
    language: kind === 'recording' ? parseChoice(LANGUAGE_ALIASES, cells.language, 'language') : 'en',
    description: { ...(enDescription && { en: enDescription }), ...(koDescription && { ko: koDescription }) },
    captionFiles: {
      ...(enCaptions && { en: resolvePath(enCaptions, listDirectory) }),
      ...(koCaptions && { ko: resolvePath(koCaptions, listDirectory) }),
    },
  };
}

/** A site has one asset for each key, so a tour of panoramas and a 360° video exclude each other. */
export function getAssetKey({ kind, language }: ListRow): AssetKey {
  if (kind === 'recording') return `${language}Recording`;
  return kind === 'panorama' ? 'video360' : kind;
}

/** An invalid row is reported to `findings` and skipped. Paths are relative to the directory of `file`. */
export async function readList(file: string, sites: SiteFolder[], findings: Findings): Promise<Job[]> {
  const table = await readTable(file, { columns: COLUMN_ALIASES, required: REQUIRED_COLUMNS });
  const jobs = new Map<string, Job>();
  for (const { row: line, cells } of table.rows) {
    try {
      const row = parseRow(cells, { file, line }, sites);
      const key = `${row.siteId} ${getAssetKey(row)}`;
      const job = jobs.get(key);
      if (!job) jobs.set(key, [row]);
      else if (row.kind === 'panorama' && job[0].kind === 'panorama') job.push(row);
      else throw new Error(`row ${job[0].location.line} already gives this site's ${KIND_ALIASES[job[0].kind][0]}`);
    } catch (error) {
      findings.problem({ file, line }, (error as Error).message);
    }
  }
  return [...jobs.values()];
}
