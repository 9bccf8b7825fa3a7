import { createHmac, timingSafeEqual } from 'node:crypto';

const signatureOf = (key: string, path: string, expires: string) =>
  createHmac('sha256', key).update(`${path}\n${expires}`).digest('base64url');

/** The query that lets anyone fetch `path` until `expiresS`, in seconds since 1970. */
export function signedQuery(key: string, path: string, expiresS: number): string {
  return `expires=${expiresS}&signature=${signatureOf(key, path, String(expiresS))}`;
}

export function checkSignature(
  keys: readonly string[],
  path: string,
  { expires, signature }: Record<string, unknown>,
): 'valid' | 'missing' | 'wrong' | 'expired' {
  if (typeof expires !== 'string' || typeof signature !== 'string') return 'missing';
  // Compared as text: decoding first would let several spellings of one signature pass.
  const given = Buffer.from(signature);
  const genuine = keys.some((key) => {
    const expected = Buffer.from(signatureOf(key, path, expires));
    return given.length === expected.length && timingSafeEqual(given, expected);
  });
  if (!genuine) return 'wrong';
  return Number(expires) * 1000 > Date.now() ? 'valid' : 'expired';
}
