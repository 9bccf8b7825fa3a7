import { createHash } from 'node:crypto';
import { HASH_LENGTH } from '../../src/lib/catalogue/media';

/** A short SHA-256 of bytes, or of any other value as JSON. */
export function fingerprint(value: unknown): string {
  const bytes = Buffer.isBuffer(value) ? value : JSON.stringify(value);
  return createHash('sha256').update(bytes).digest('hex').slice(0, HASH_LENGTH);
}
