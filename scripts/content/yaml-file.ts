import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';
import { isMap, isNode, isScalar, isSeq, LineCounter, parseDocument, type YAMLError } from 'yaml';
import type { z } from 'zod';
import { describePath, parseAndExplain, type Path } from './explain';
import type { Findings, Place } from './findings';

const MAX_MB = 2;

const QUOTE_ADVICE = 'check the indentation, and put text that holds a colon in quotes';
const SYNTAX_ADVICE: Partial<Record<YAMLError['code'], string>> = {
  DUPLICATE_KEY: 'this name is used twice; keep one',
  TAB_AS_INDENT: 'indent with spaces, not tabs',
  BAD_INDENT: 'the indentation is wrong here, or a bracket above is not closed',
  BLOCK_AS_IMPLICIT_KEY: QUOTE_ADVICE,
  BLOCK_IN_FLOW: QUOTE_ADVICE,
  MULTILINE_IMPLICIT_KEY: QUOTE_ADVICE,
  MULTIPLE_DOCS: 'a second document starts here; a file holds one',
};

export type YamlFile<T> = {
  file: string;
  text: string;
  /** What the file holds, right or wrong. */
  raw: unknown;
  /** Missing when the file does not fit its schema, which has been reported. */
  data?: T;
  /** The line of a field such as `['points', 3, 'at']`, or of the nearest field above it that exists. */
  placeOf(path: Path): Place;
  problem(path: Path, message: string): void;
  warn(path: Path, message: string): void;
};

/** With one kind of line end, and Hangul composed: from a Mac it may come in pieces, which compare as different. */
export const plainText = (text: string) => text.normalize().replace(/\r\n?/g, '\n');

function parse(text: string) {
  const lines = new LineCounter();
  return {
    lines,
    document: parseDocument(plainText(text), { lineCounter: lines, prettyErrors: false, logLevel: 'error' }),
  };
}

function offsetOf(node: unknown, [step, ...rest]: Path, above: number): number {
  if (isMap(node)) {
    const pair = node.items.find(({ key }) => isScalar(key) && String(key.value) === step);
    if (isNode(pair?.key)) return offsetOf(pair.value, rest, pair.key.range?.[0] ?? above);
  }
  const item = isSeq(node) && typeof step === 'number' && node.items[step];
  return isNode(item) ? offsetOf(item, rest, item.range?.[0] ?? above) : above;
}

function readValue(file: string, text: string, findings: Findings): unknown {
  const { document, lines } = parse(text);
  // One slip confuses the parser about the lines after it, so only the first of those is worth showing.
  const slip = document.errors.find(({ code }) => code !== 'DUPLICATE_KEY');
  for (const error of document.errors.filter((error) => error === slip || error.code === 'DUPLICATE_KEY')) {
    const advice = SYNTAX_ADVICE[error.code] ?? `this line cannot be read: ${error.message}`;
    findings.problem({ file, line: lines.linePos(error.pos[0]).line }, advice);
  }
  try {
    return slip ? undefined : document.toJS();
  } catch (error) {
    return findings.problem({ file }, `put text that starts with * or & in quotes (${(error as Error).message})`);
  }
}

function parseYaml<T>(file: string, text: string, schema: z.ZodType<T>, findings: Findings): YamlFile<T> {
  // Most files have nothing to report, so the tree with its positions is kept only for those that do.
  let located: ReturnType<typeof parse> | undefined;
  const placeOf = (path: Path) => {
    located ??= parse(text);
    return { file, line: located.lines.linePos(offsetOf(located.document.contents, path, 0)).line };
  };
  const reporter = (report: Findings['problem']) => (path: Path, message: string) =>
    report(placeOf(path), path.length > 0 ? `${describePath(path)}: ${message}` : message);
  const [problem, warn] = [reporter(findings.problem), reporter(findings.warn)];

  const raw = readValue(file, text, findings);
  if (raw === null) findings.problem({ file }, 'the file is empty');
  const { data, remarks } = raw == null ? { data: undefined, remarks: [] } : parseAndExplain(schema, raw);
  for (const { path, message } of remarks) problem(path, message);
  return { file, text, raw, data, placeOf, problem, warn };
}

/** Reads one of the curators' text files. Gives nothing when the file cannot be used, and reports why. */
export function readText(file: string, findings: Findings): string | undefined {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) return findings.problem({ file }, 'this file is missing');
  if (stats.size > MAX_MB * 1e6) return findings.problem({ file }, `the file is over ${MAX_MB} MB`);
  const bytes = readFileSync(file);
  if (!isUtf8(bytes)) return findings.problem({ file }, 'the file is not UTF-8; save it again with that encoding');
  return new TextDecoder().decode(bytes);
}

export function readYaml<T>(file: string, schema: z.ZodType<T>, findings: Findings): YamlFile<T> | undefined {
  const text = readText(file, findings);
  return text === undefined ? undefined : parseYaml(file, text, schema, findings);
}
