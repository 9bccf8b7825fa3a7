import { createHash } from 'node:crypto';

export type Random = (from: number, to: number) => number;

/** The same seed gives the same numbers on every machine, so a picture changes only when its scene does. */
export function seededRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();
  return (from, to) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return from + (state / 2 ** 32) * (to - from);
  };
}
