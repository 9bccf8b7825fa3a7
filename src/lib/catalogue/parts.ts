import * as v from 'valibot';

export const id = v.pipe(v.string(), v.minLength(1));
export const latitude = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const longitude = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
export const optionalText = v.optional(v.string());
export const optionalNumber = v.optional(v.number());
export const flag = v.optional(v.boolean());

/** A note in both languages, with the sources that it rests on. */
export const sourcedNote = {
  note: v.string(),
  ko: v.optional(v.object({ note: optionalText })),
  source: optionalText,
  otherSources: v.optional(v.array(v.string())),
};

const isUnknownWord = (value: unknown, words: readonly string[]) => typeof value === 'string' && !words.includes(value);

const hasUnknownKind = (record: unknown, key: string, kinds: readonly string[]) =>
  isUnknownWord((record as Record<string, unknown> | null | undefined)?.[key], kinds);

function listWithout<T extends v.GenericSchema>(skip: (item: unknown) => boolean, item: T) {
  return v.pipe(
    v.array(v.unknown()),
    v.filterItems((entry) => !skip(entry)),
    v.array(item),
  );
}

// A later catalogue may use words that this release does not know. Those entries are skipped; any other fault
// still fails the whole catalogue.

export function knownWords<const T extends readonly string[]>(words: T) {
  return listWithout((word) => isUnknownWord(word, words), v.picklist(words));
}

export function knownRecords<T extends v.GenericSchema>(key: string, kinds: readonly string[], record: T) {
  return listWithout((entry) => hasUnknownKind(entry, key, kinds), record);
}

export function optionalWord<const T extends readonly string[]>(words: T) {
  return v.optional(v.fallback(v.optional(v.picklist(words)), undefined));
}
