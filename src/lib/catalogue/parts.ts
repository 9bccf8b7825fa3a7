import * as z from 'zod/mini';

export const id = z.string().check(z.minLength(1));
export const latitude = z.number().check(z.gte(-90), z.lte(90));
export const longitude = z.number().check(z.gte(-180), z.lte(180));
export const optionalText = z.optional(z.string());
export const optionalNumber = z.optional(z.number());
export const flag = z.optional(z.boolean());

/** A note in both languages, with the sources that it rests on. */
export const sourcedNote = {
  note: z.string(),
  ko: z.optional(z.object({ note: optionalText })),
  source: optionalText,
  otherSources: z.optional(z.array(z.string())),
};

const isUnknownWord = (value: unknown, words: readonly string[]) => typeof value === 'string' && !words.includes(value);

const hasUnknownKind = (record: unknown, key: string, kinds: readonly string[]) =>
  isUnknownWord((record as Record<string, unknown> | null | undefined)?.[key], kinds);

function listWithout<T extends z.ZodMiniType>(skip: (item: unknown) => boolean, item: T) {
  return z.pipe(
    z.transform((list: unknown) => (Array.isArray(list) ? list.filter((entry) => !skip(entry)) : list)),
    z.array(item),
  );
}

// A later catalogue may use words that this release does not know. Those entries are skipped; any other fault
// still fails the whole catalogue.

export function knownWords<const T extends readonly string[]>(words: T) {
  return listWithout((word) => isUnknownWord(word, words), z.enum(words));
}

export function knownRecords<T extends z.ZodMiniType>(key: string, kinds: readonly string[], record: T) {
  return listWithout((entry) => hasUnknownKind(entry, key, kinds), record);
}

export function optionalWord<const T extends readonly string[]>(words: T) {
  return z.optional(z.catch(z.optional(z.enum(words)), undefined));
}
