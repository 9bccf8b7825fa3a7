import { decode, encode } from 'iconv-lite';
import { readFileSync } from 'node:fs';
import writeFileAtomic from 'write-file-atomic';
import { findFieldFaults } from '../content/check-fields';
import { editYaml } from '../content/edit-yaml';
import { parseAndExplain } from '../content/explain';
import { describePlace, Findings } from '../content/findings';
import { loadContent, type Content } from '../content/load';
import type { YamlFile } from '../content/yaml-file';
import { siteFile, type SiteFile } from '../formats/site-file';
import { EDITABLE, FACTS, type Cells, type Fact } from './facts';
import { COLUMNS, squeeze, stampOf, unguardFormula, type Column } from './layout';
import { simplify } from './simplify';
import { readTable, type Table, type TableRow } from './table';

export type Change = { siteId: string; fact: string; row: number; before: Cells; after: Cells };
type FileEdit = { file: string; before: string; after: string };
export type ImportPlan = { changes: Change[]; edits: FileEdit[] };

type Group = Record<string, unknown>;
type Target = { siteId: string; yaml: YamlFile<SiteFile>; site: SiteFile; fact: Fact };

const mapCells = (cell: (column: keyof Cells) => string) =>
  Object.fromEntries(EDITABLE.map((column) => [column, cell(column)])) as Cells;
const isSame = (a: Cells, b: Cells) => EDITABLE.every((column) => a[column] === b[column]);

function withField(group: unknown, [key = '', ...rest]: string[], value: unknown): Group {
  const fields = (group ?? {}) as Group;
  return { ...fields, [key]: rest.length > 0 ? withField(fields[key], rest, value) : value };
}

function findTarget({ cells }: TableRow<Column>, { folders }: Content): Target {
  const folder = folders.find(({ id }) => id === cells.site.toLowerCase());
  if (!folder) throw new Error(`there is no site "${cells.site}"; a site is started with the new command`);
  if (!folder.site?.data) throw new Error(`its site.yaml has problems; run check and mend them first`);
  const fact = FACTS.find(({ name }) => simplify(name) === simplify(cells.fact));
  if (!fact) throw new Error(`"${cells.fact}" is not a fact; use ${FACTS.map(({ name }) => name).join(', ')}`);
  return { siteId: folder.id, yaml: folder.site, site: folder.site.data, fact };
}

/**
 * Gives the current text where a cell differs from it only by being saved. Korean Excel's plain CSV has no – or é, and
 * writes a question mark or a look-alike in their place.
 */
function undoSaving(saved: string, current: string, encoding: string): string {
  if ([saved, unguardFormula(saved)].some((text) => squeeze(text) === squeeze(current))) return current;
  const typed = unguardFormula(saved);
  const [was, is] = [[...squeeze(current)], [...squeeze(typed)]];
  const lost = was.filter((letter) => decode(encode(letter, encoding), encoding) !== letter);
  if (was.length === is.length && was.every((letter, at) => letter === is[at] || lost.includes(letter))) return current;
  if (/\uFFFD|\?\?/.test(typed) || (encoding === 'EUC-KR' && typed.split('?').length > current.split('?').length)) {
    throw new Error(`saving has turned letters into question marks in "${typed}"; save as .xlsx or CSV UTF-8`);
  }
  return typed;
}

/** The cells that the curator changed the row to; nothing for an untouched row. */
function readEdit(row: TableRow<Column>, { siteId, site, fact }: Target, { header, encoding }: Table<Column>) {
  if (row.values.slice(header.values.length).some(Boolean)) {
    throw new Error('the row has more cells than the header; put text that holds a separator in quotes');
  }
  const current = fact.write(site);
  const typed = mapCells((column) => undoSaving(row.cells[column], current[column], encoding));
  const stamp = row.cells.stamp.toLowerCase();
  if (isSame(typed, current) || stamp === stampOf(siteId, fact.name, typed)) return undefined;
  // Read as it stands, the last row of a file that was cut off would remove or shorten a fact.
  if (row.values.length < header.values.findLastIndex(Boolean) + 1)
    throw new Error('the row has fewer cells than the header');
  return { typed, outdated: stamp !== '' && stamp !== stampOf(siteId, fact.name, current) };
}

/** The field that the cells stand for, checked by the same rules as site.yaml. */
function readField(typed: Cells, { site, fact }: Target, { sourceIds }: Content) {
  if (!typed.value && Object.values(typed).some(Boolean)) {
    throw new Error('the value is empty; to remove the fact, empty its notes and sources too');
  }
  const read = typed.value ? fact.read({ ...typed, en: squeeze(typed.en), ko: squeeze(typed.ko) }) : undefined;
  // Fields that the spreadsheet does not show stay, after the others.
  const existing = fact.path.reduce<Group | undefined>((group, key) => group?.[key] as Group | undefined, site);
  const field = read && { ...read, ...existing, ...read };
  const { data, remarks } = parseAndExplain(siteFile, JSON.parse(JSON.stringify(withField(site, fact.path, field))));
  const faults = [...remarks, ...findFieldFaults(withField({}, fact.path, field), sourceIds)];
  if (!data || faults.length > 0) throw new Error([...new Set(faults.map(({ message }) => message))].join('; and '));
  return { field, after: fact.write(data) };
}

/** Works out what a spreadsheet would change, and writes nothing. Any bad row rejects the whole of it. */
export async function planImport(contentDir: string, file: string): Promise<ImportPlan> {
  const table = await readTable<Column>(file, { columns: COLUMNS, required: ['site', 'fact', ...EDITABLE] });
  if (table.rows.length === 0) throw new Error(`${file}: There are no rows under the header.`);
  const content = await loadContent(contentDir);
  const findings = new Findings();
  const changes: Change[] = [];
  const edited = new Map<YamlFile<SiteFile>, Group>();

  for (const row of table.rows) {
    try {
      const target = findTarget(row, content);
      const { siteId, yaml, site, fact } = target;
      const edit = readEdit(row, target, table);
      if (!edit) continue;
      const { field, after } = readField(edit.typed, target, content);
      const before = fact.write(site);
      const twin = changes.find((change) => change.siteId === siteId && change.fact === fact.name);
      if (isSame(after, twin?.after ?? before)) continue;
      if (twin) throw new Error(`row ${twin.row} changes this fact in another way; keep one`);
      if (edit.outdated) {
        throw new Error('this fact has changed since the export; export again, or empty the stamp to overwrite it');
      }
      changes.push({ siteId, fact: fact.name, row: row.row, before, after });
      edited.set(yaml, withField(edited.get(yaml) ?? yaml.raw, fact.path, field));
    } catch (error) {
      findings.problem({ file, line: row.row }, `${row.cells.site} ${row.cells.fact}: ${(error as Error).message}`);
    }
  }

  const edits = [...edited].flatMap(([yaml, value]) => {
    try {
      return { file: yaml.file, before: yaml.text, after: editYaml(yaml.text, value) };
    } catch (error) {
      return findings.problem({ file: yaml.file }, (error as Error).message) ?? [];
    }
  });
  findings.throwIfProblems('No file was changed.');
  return { changes, edits };
}

export function applyImport({ edits }: ImportPlan): void {
  // The curator may have taken a while over the list of changes.
  const moved = edits.find(({ file, before }) => new TextDecoder().decode(readFileSync(file)) !== before);
  if (moved) throw new Error(`${describePlace(moved)} was edited just now. No file was changed; import again.`);
  for (const { file, after } of edits) writeFileAtomic.sync(file, after);
}

export function describeChange({ siteId, fact, before, after }: Change): string {
  const lines = EDITABLE.filter((column) => before[column] !== after[column]).flatMap((column) => [
    before[column] && `  - ${COLUMNS[column][0]}: ${before[column]}`,
    after[column] && `  + ${COLUMNS[column][0]}: ${after[column]}`,
  ]);
  const kind = !before.value ? 'added' : after.value ? 'changed' : 'removed';
  return [`${siteId} ${fact}: ${kind}`, ...lines.filter(Boolean)].join('\n');
}
