import { analyse } from 'chardet';
import { decode } from 'iconv-lite';
import { readFile, stat } from 'node:fs/promises';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { simplify } from './simplify';

export type TableShape<Column extends string> = {
  /** The headings under which each column may come. Case, spaces and punctuation do not matter. */
  columns: Record<Column, readonly string[]>;
  /** The header is the first row that has all of these. */
  required: readonly NoInfer<Column>[];
  maxMb?: number;
};

type RawRow = {
  /** As a spreadsheet numbers it. */
  row: number;
  /** As a text editor numbers it, which differs after a cell that holds a line break. */
  line: number;
  values: string[];
};

/** A cell is trimmed text, and empty where its column is absent. */
export type TableRow<Column extends string> = RawRow & { cells: Record<Column, string> };
export type Table<Column extends string> = { header: RawRow; rows: TableRow<Column>[]; encoding: string };

type Grid = { rows: RawRow[]; fault?: string };

const DEFAULT_MAX_MB = 10;
const SEPARATORS = [',', ';', '\t', '|'];
/** What Excel and Google Sheets write on English and Korean systems. iconv-lite reads EUC-KR as all of CP949. */
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'EUC-KR'];
const ZIP_SIGNATURE = 'PK\x03\x04';
const SAVE_ADVICE = 'Save it as .xlsx or as CSV UTF-8.';

const tidy = (value: unknown) => (value instanceof Date ? value.toISOString() : String(value ?? '')).normalize().trim();

function splitText(text: string, delimiter: string): Grid {
  const grid: Grid = { rows: [] };
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      if (errors.length > 0) grid.fault ??= `Line ${line} has a quotation mark that is not closed or not doubled.`;
      grid.rows.push({ row: grid.rows.length + 1, line, values: data.map(tidy) });
      line += data.join('').split('\n').length;
    },
  });
  return grid;
}

function* splitEachWay(text: string): Iterable<Grid> {
  for (const separator of SEPARATORS) yield splitText(text.replace(/\r+\n?/g, '\n'), separator);
}

/** Each way in which the bytes may hold the table: a workbook's sheets, or text cut at each separator. */
async function readGrids(bytes: Buffer): Promise<{ grids: Iterable<Grid>; encoding: string }> {
  try {
    if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
      const toRow = (values: unknown[], index: number) => ({
        row: index + 1,
        line: index + 1,
        values: values.map(tidy),
      });
      return { grids: (await readWorkbook(bytes)).map(({ data }) => ({ rows: data.map(toRow) })), encoding: 'UTF-8' };
    }
    const encoding = analyse(bytes).find(({ name }) => ENCODINGS.includes(name))?.name ?? 'EUC-KR';
    return { grids: splitEachWay(decode(bytes, encoding, { fatal: true })), encoding };
  } catch (cause) {
    throw new Error(`The file is damaged, or in a format or encoding that cannot be read. ${SAVE_ADVICE}`, { cause });
  }
}

function refuseOversize(size: number, { maxMb = DEFAULT_MAX_MB }: { maxMb?: number }) {
  if (size > maxMb * 1e6) throw new Error(`The file is over the limit of ${maxMb} MB.`);
}

/** Reads a table as people save it: .xlsx or text, with a title above the header, empty rows and columns in any order. */
export async function parseTable<Column extends string>(
  bytes: Buffer,
  shape: TableShape<Column>,
): Promise<Table<Column>> {
  refuseOversize(bytes.length, shape);
  const columns = Object.keys(shape.columns) as Column[];
  const columnOf = new Map(columns.flatMap((column) => shape.columns[column].map((name) => [simplify(name), column])));
  const headingOf = (column: Column) => `"${shape.columns[column][0]}"`;
  const { grids, encoding } = await readGrids(bytes);

  let fewestMissing = shape.required;
  for (const grid of grids) {
    for (const header of grid.rows) {
      const found = header.values.map((heading) => columnOf.get(simplify(heading)));
      const missing = shape.required.filter((column) => !found.includes(column));
      if (missing.length < fewestMissing.length) fewestMissing = missing;
      if (missing.length > 0) continue;

      if (grid.fault) throw new Error(grid.fault);
      const twice = columns.find((column) => found.indexOf(column) !== found.lastIndexOf(column));
      if (twice) throw new Error(`Row ${header.row} has two ${headingOf(twice)} columns. Remove or rename one.`);
      const cellsOf = ({ values }: RawRow) =>
        Object.fromEntries(columns.map((column) => [column, values[found.indexOf(column)] ?? ''])) as Record<
          Column,
          string
        >;
      const rows = grid.rows
        .slice(header.row)
        .filter(({ values }) => values.some(Boolean) && values.join() !== header.values.join())
        .map((row) => ({ ...row, cells: cellsOf(row) }));
      return { header, rows, encoding };
    }
  }
  throw new Error(`No header row has the columns ${fewestMissing.map(headingOf).join(', ')}.`);
}

/** `parseTable` on a file, whose name starts any error. */
export async function readTable<Column extends string>(
  file: string,
  shape: TableShape<Column>,
): Promise<Table<Column>> {
  try {
    const stats = await stat(file).catch(() => undefined);
    if (!stats?.isFile()) throw new Error('There is no such file.');
    refuseOversize(stats.size, shape);
    return await parseTable(await readFile(file), shape);
  } catch (cause) {
    throw new Error(`${file}: ${(cause as Error).message}`, { cause });
  }
}
