import { isDeepStrictEqual } from 'node:util';
import {
  isCollection,
  isMap,
  isNode,
  isPair,
  parseDocument,
  stringify,
  type Node,
  type YAMLMap,
  type YAMLSeq,
} from 'yaml';
import { plainText } from './yaml-file';

// The yaml package prints a whole document in one style, so saving through it would reformat lines that nobody
// touched. Here it only finds where each value lies, and the text is changed there alone.

type Splice = { from: number; to: number; text: string };
type Group = Record<string, unknown>;

const WIDTH = 120;
const INDENT = '  ';
const ONE_LINE = { collectionStyle: 'flow', flowCollectionPadding: false, lineWidth: 0, singleQuote: true } as const;

const isGroup = (value: unknown): value is Group => typeof value === 'object' && value !== null;

/** One line of flow-style YAML, in the layout of the content files. */
export function formatInline(value: unknown): string {
  if (Array.isArray(value)) return `[${value.map(formatInline).join(', ')}]`;
  if (isGroup(value)) {
    const fields = Object.entries(value).filter(([, field]) => field !== undefined).map(([key, field]) => `${key}: ${formatInline(field)}`);
    return fields.length > 0 ? `{ ${fields.join(', ')} }` : '{}';
  }
  if (typeof value === 'string' && /\p{Cc}/u.test(value)) return JSON.stringify(value);
  // Other YAML tools read a bare 09:00 as a number and 2027-03-02 as a date.
  if (typeof value === 'string' && /^(\d{4}-)?\d\d[:-]\d\d$/.test(value)) return `'${value}'`;
  return stringify([value], ONE_LINE).trim().slice(1, -1);
}

/** A field, or a list item when `lead` is a hyphen. It takes one line if that is short and simple. */
function entryLines(lead: string, value: unknown, indent: string): string {
  const line = `${indent}${lead} ${formatInline(value)}\n`;
  if (!isGroup(value) || lead === '-') return line;
  if (line.length <= WIDTH && !Object.values(value).flat().some(isGroup)) return line;
  const entries = Object.entries(value).map(([key, item]) => entryLines(leadOf(value, key), item, indent + INDENT));
  return `${indent}${lead}\n${entries.join('')}`;
}

const leadOf = (group: Group, key: string) => (Array.isArray(group) ? '-' : `${key}:`);
const rangeOf = (node: unknown) => (isNode(node) && node.range) || ([0, 0] as const);
const lineStart = (text: string, offset: number) => text.slice(0, offset).lastIndexOf('\n') + 1;
const lineEnd = (text: string, offset: number) => text.indexOf('\n', offset - 1) + 1;

/** Where a value's own text ends. A block's range also takes in the comments after it. */
function endOf(node: unknown): number {
  if (isPair(node)) return endOf(node.value);
  return isCollection(node) && !node.flow ? endOf(node.items.at(-1)) : rangeOf(node)[1];
}

const entriesOf = (node: YAMLMap | YAMLSeq) =>
  node.items.map((item, index) => {
    const [key, value] = isPair(item) ? [item.key, item.value] : [item, item];
    return { key: String(isPair(item) ? key : index), node: value as Node, start: rangeOf(key)[0], end: endOf(value) };
  });

/** Where items were only taken out of a list, leaves holes in their places, so that the rest keep their comments. */
function align(before: unknown, after: Group): Group {
  if (!Array.isArray(before) || !Array.isArray(after)) return after;
  const kept = before.map((item) => after.find((other) => isDeepStrictEqual(item, other)));
  return isDeepStrictEqual(
    kept.filter((item) => item !== undefined),
    after,
  )
    ? (kept as unknown as Group)
    : after;
}

function editBlock(text: string, node: YAMLMap | YAMLSeq, group: Group): Splice[] | undefined {
  const [entries, wanted] = [entriesOf(node), align(node.toJSON(), group)];
  const top = lineStart(text, rangeOf(node)[0]);
  const indent = ' '.repeat(rangeOf(node)[0] - top);
  const linesFor = (key: string) =>
    wanted[key] === undefined ? '' : entryLines(leadOf(wanted, key), wanted[key], indent);

  const edits = entries.flatMap(({ key, node: child, start, end }) => {
    const inPlace = wanted[key] === undefined ? undefined : editValue(text, child, wanted[key]);
    return inPlace ?? { from: lineStart(text, start), to: lineEnd(text, end), text: linesFor(key) };
  });
  // A new field goes after the one that comes before it in `group`.
  let at = top;
  for (const key of Object.keys(wanted)) {
    const present = entries.find((entry) => entry.key === key);
    if (present) at = lineEnd(text, present.end);
    else edits.push({ from: at, to: at, text: linesFor(key) });
  }
  // In a list, the first field shares its line with the item's hyphen.
  return text.startsWith(indent, top) || edits.every(({ from }) => from > top) ? edits : undefined;
}

/** Gives nothing when the value needs another layout, so that its whole entry is written anew. */
function editValue(text: string, node: Node, value: unknown): Splice[] | undefined {
  if (isDeepStrictEqual(node.toJSON(), value)) return [];
  const [from, to] = rangeOf(node);
  const whole = [{ from, to, text: formatInline(value) }];
  if (!isCollection(node)) return text[to - 1] === '\n' || from === to ? undefined : whole;

  const keys = isGroup(value) && Array.isArray(value) !== isMap(node) ? Object.keys(value) : [];
  if (!isGroup(value) || keys.length === 0 || node.items.length === 0) return undefined;
  if (!node.flow) return editBlock(text, node, value);

  const entries = entriesOf(node);
  const edits = entries.map(({ key, node: child }) => (key in value ? editValue(text, child, value[key]) : undefined));
  if (keys.length === entries.length && edits.every((edit) => edit !== undefined)) return edits.flat();
  return node.comment || formatInline(value).length <= WIDTH ? whole : undefined;
}

/** Changes YAML text to hold `value`, keeping the comments and layout of everything that stays the same. */
export function editYaml(original: string, value: Group): string {
  const wanted: unknown = JSON.parse(JSON.stringify(value));
  const text = plainText(original).replace(/\n?$/, '\n');
  const { contents } = parseDocument(text);
  const splices = (contents && editValue(text, contents, wanted)) ?? [];
  const edited = splices
    .sort((a, b) => a.from - b.from || a.to - b.to)
    .reduceRight((result, splice) => result.slice(0, splice.from) + splice.text + result.slice(splice.to), text);

  const result = parseDocument(edited);
  if (result.errors.length > 0 || !isDeepStrictEqual(result.toJS(), wanted)) {
    throw new Error('its layout cannot be edited safely; make this change in the file itself');
  }
  return original.includes('\r\n') ? edited.replaceAll('\n', '\r\n') : edited;
}
