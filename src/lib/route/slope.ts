import type { Segment } from '../catalogue';

export const GENTLE_LIMIT_PCT = 5;
export const RAMP_LIMIT_PCT = 8.33;

export type SlopeBand = 'gentle' | 'moderate' | 'steep';
/** A measured band, or what the survey says in words, or its silence. */
export type Grade = SlopeBand | 'level' | 'sloped' | 'unreported';
export type Direction = 'up' | 'down';
export type Reading = Pick<Segment, 'slopePct' | 'reported' | 'direction' | 'noDirection'>;

const toHundredths = (value: number) => Math.round(value * 100) / 100;

export const degreesToPercent = (degrees: number) => toHundredths(100 * Math.tan((degrees * Math.PI) / 180));

export function slopeBand(slopePct: number): SlopeBand {
  const magnitude = toHundredths(Math.abs(slopePct));
  if (magnitude < GENTLE_LIMIT_PCT) return 'gentle';
  return magnitude <= RAMP_LIMIT_PCT ? 'moderate' : 'steep';
}

/** The magnitude to one decimal, or to two where one would contradict the colour (4.96 is not "5.0%"). */
export function formatSlope(slopePct: number): string {
  const magnitude = toHundredths(Math.abs(slopePct));
  const short = magnitude.toFixed(1);
  return `${slopeBand(Number(short)) === slopeBand(magnitude) ? short : magnitude.toFixed(2)}%`;
}

/** Compared as the colours are, so that 8.33% is within a limit of 8.33%. */
export const exceeds = (slopePct: number, limitPct: number) => toHundredths(Math.abs(slopePct)) > limitPct;

export const gradeOf = ({ slopePct, reported }: Reading): Grade =>
  slopePct === null ? (reported ?? 'unreported') : slopeBand(slopePct);

export function directionOf({ slopePct, reported, direction, noDirection }: Reading): Direction | undefined {
  if (slopePct === null) return reported === 'sloped' ? direction : undefined;
  if (noDirection || slopePct === 0) return undefined;
  return slopePct > 0 ? 'up' : 'down';
}
