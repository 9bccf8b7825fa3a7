import type * as z from 'zod/mini';

/** Undefined for text that is missing, cut off or of another shape. */
export function readJson<T>(schema: z.ZodMiniType<T>, text: string | undefined): T | undefined {
  try {
    return schema.safeParse(JSON.parse(text ?? '')).data;
  } catch {
    return undefined;
  }
}
