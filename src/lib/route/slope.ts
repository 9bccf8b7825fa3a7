export const GENTLE_LIMIT_PCT = 5;
export const RAMP_LIMIT_PCT = 8.33;

export type SlopeBand = 'gentle' | 'moderate' | 'steep';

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
