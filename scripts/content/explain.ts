import type { z } from 'zod';

export type Path = readonly PropertyKey[];
export type Remark = { path: Path; message: string };

const KINDS: Record<string, string> = {
  string: 'text; put it in quotes',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list, such as [one, two]',
  tuple: 'a pair of numbers in square brackets',
  object: 'a group of fields',
  record: 'a group of fields',
};
const MISSING_TEXT: Record<PropertyKey, string> = {
  en: 'the English text is missing',
  ko: 'the Korean translation is missing',
  source: 'this fact has no source; name one from sources.yaml',
  sources: 'this fact has no source; name one from sources.yaml',
};

function wordIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input == null) return MISSING_TEXT[issue.path?.at(-1) ?? ''] ?? 'this is missing';
  const given = JSON.stringify(issue.input);
  switch (issue.code) {
    case 'invalid_type':
      return `this must be ${KINDS[issue.expected] ?? issue.expected}`;
    case 'invalid_value':
      return `${given} is not a choice here; use ${issue.values.join(', ')}`;
    case 'too_small':
      if (Array.isArray(issue.input)) return `the list needs at least ${issue.minimum}`;
      return `${given} is too small; it must be ${issue.inclusive ? 'at least' : 'over'} ${issue.minimum}`;
    case 'too_big':
      if (Array.isArray(issue.input)) return `the list takes at most ${issue.maximum}`;
      return `${given} is too large; the most is ${issue.maximum}`;
    case 'invalid_union':
      return `${given} is not a value that this field takes`;
    case 'invalid_key':
      return issue.issues[0]?.message;
    default:
      return undefined;
  }
}

/** In `{ en: One, two, ko: … }`, YAML reads "two" as a field with no value. */
const wordUnknownField = (value: unknown) =>
  value === null
    ? 'there is no such field; if this is part of a text with a comma, put the whole text in quotes'
    : 'there is no such field; check its spelling and indentation';

/** Parses with a schema, and says what is wrong in a curator's words. */
export function parseAndExplain<T>(schema: z.ZodType<T>, value: unknown): { data?: T; remarks: Remark[] } {
  const { data, error } = schema.safeParse(value, { error: wordIssue, reportInput: true });
  const remarks = (error?.issues ?? []).flatMap((issue): Remark[] =>
    issue.code === 'unrecognized_keys'
      ? issue.keys.map((key) => ({ path: [...issue.path, key], message: wordUnknownField(issue.input?.[key]) }))
      : [issue],
  );
  return { data, remarks };
}

/** Lists count from 1, as people do. */
export const describePath = (path: Path) =>
  path.map((step) => (typeof step === 'number' ? `#${step + 1}` : String(step))).join(' › ');
