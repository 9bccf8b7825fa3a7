import * as v from 'valibot';

/** Undefined for text that is missing, cut off or of another shape. */
export function readJson<T>(schema: v.GenericSchema<unknown, T>, text: string | undefined): T | undefined {
  try {
    return v.parse(schema, JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
