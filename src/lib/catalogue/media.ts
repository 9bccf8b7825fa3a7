import * as z from 'zod/mini';
import { optionalText } from './parts';

/** A published path is `media/<site id>/<name>.<hash>.<extension>`; the hash is the start of the file's SHA-256. */
export const HASH_LENGTH = 12;

export const mediaFile = z.object({
  bytes: z.int(),
  /** Author and licence of a curator's file. Our own drawings and synthetic voice carry none. */
  credit: optionalText,
});

export type MediaFile = z.infer<typeof mediaFile>;

/** Pictures and transcripts are public. Everything else needs a signed URL. */
export const isPublicMedia = (path: string) => /\.(webp|png|jpe?g|vtt|txt)$/i.test(path);
