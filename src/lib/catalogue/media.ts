import * as v from 'valibot';
import { optionalText } from './parts';

/** A published path is `media/<site id>/<name>.<hash>.<extension>`; the hash is the start of the file's SHA-256. */
export const HASH_LENGTH = 12;

export const mediaFile = v.object({
  bytes: v.pipe(v.number(), v.integer()),
  /** Author and licence of a curator's file. Our own drawings and synthetic voice carry none. */
  credit: optionalText,
});

export type MediaFile = v.InferOutput<typeof mediaFile>;

/** Pictures and transcripts are public. Everything else needs a signed URL. */
export const isPublicMedia = (path: string) => /\.(webp|png|jpe?g|vtt|txt)$/i.test(path);
