import { writeFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/universal';
import { ContentError } from '../content/findings';
import { loadContent, type LoadedSite } from '../content/load';
import { FACTS } from './facts';
import { COLUMNS, guardFormula, stampOf, type Column } from './layout';

const WIDTHS: Record<Column, number> = {
  site: 24,
  name: 22,
  fact: 18,
  value: 36,
  en: 56,
  ko: 56,
  sources: 26,
  hint: 48,
  stamp: 16,
};
const ORDER = Object.keys(COLUMNS) as Column[];
/** Without it, Excel reads a CSV file in the system's own encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

function rowsOf({ id, file }: LoadedSite): string[][] {
  return FACTS.map(({ name, hint, write }) => {
    const cells = write(file);
    const row = { site: id, name: file.name.ko, fact: name, ...cells, hint, stamp: stampOf(id, name, cells) };
    return ORDER.map((column) => row[column]);
  });
}

/** Every cell has the Text format, empty ones too, so that what a curator types stays as typed. */
async function toWorkbook(rows: string[][]): Promise<Buffer> {
  const text = { type: String, format: '@', wrap: true, alignVertical: 'top' } as const;
  const cells = rows.map((row, index) =>
    row.map((value) => ({ ...text, value, ...(index === 0 && { fontWeight: 'bold' as const }) })),
  );
  const columns = ORDER.map((column) => ({ width: WIDTHS[column] }));
  const workbook = writeWorkbook(cells, { sheet: 'Facts', columns, stickyRowsCount: 1, stickyColumnsCount: 3 });
  return Buffer.from(await (await workbook.toBlob()).arrayBuffer());
}

const toCsv = (rows: string[][]) => `${BYTE_ORDER_MARK}${Papa.unparse(rows.map((row) => row.map(guardFormula)))}\r\n`;

/** Writes one row for each fact of each site, known or not. Gives the number of sites. */
export async function exportFacts(contentDir: string, file: string, { overwrite = false } = {}): Promise<number> {
  const encode = { '.xlsx': toWorkbook, '.csv': toCsv }[extname(file).toLowerCase()];
  if (!encode) throw new Error(`${file}: the name must end in .xlsx or .csv.`);

  const { sites, folders, findings } = await loadContent(contentDir);
  const unread = folders.filter(({ site }) => !site?.data).map(({ dir }) => join(dir, 'site.yaml'));
  if (unread.length > 0) {
    throw new ContentError(
      findings.problems.filter((problem) => unread.includes(problem.file)),
      'Nothing was exported.',
    );
  }
  const bytes = await encode([ORDER.map((column) => COLUMNS[column][0]), ...sites.flatMap(rowsOf)]);
  await writeFile(file, bytes, { flag: overwrite ? 'w' : 'wx' }).catch((cause: NodeJS.ErrnoException) => {
    const reason =
      cause.code === 'EEXIST'
        ? 'exists and may hold edits. Choose another name, or add --overwrite'
        : `cannot be written (${cause.code})`;
    throw new Error(`${file} ${reason}.`, { cause });
  });
  return sites.length;
}
