import { times } from '../art/shapes';
import { wholeBearing } from './compass';
import type { Horizon } from './horizon';
import { CIRCUMFERENCE } from './sphere';

const UNITS_PER_DEGREE = CIRCUMFERENCE / 360;

/** The pen rounds to whole units, which would step a gentle slope, so outlines are drawn this much too large. */
export const DETAIL = 10;

/** A y on the strip for every bearing. */
export type Profile = (bearing: number) => number;

function smoothed(figures: number[], reach: number): Profile {
  const weighted = (bearing: number) =>
    times(reach * 2 + 1, (n) => (figures[wholeBearing(bearing + n - reach)] ?? 0) * (reach + 1 - Math.abs(n - reach)));
  return (bearing) => weighted(bearing).reduce((sum, figure) => sum + figure) / (reach + 1) ** 2;
}

/** A distant cone is two or three pixels tall, so skylines are raised, by 2° at most. */
const emphasised = (degrees: number) => degrees + 2 * Math.tanh(degrees / 2.5);

export function ridges(horizon?: Horizon): Record<'near' | 'middle' | 'far', Profile> {
  const ridge = (tenths: number[] = [], reach = 0) =>
    smoothed(
      tenths.map((angle) => -emphasised(angle / 10) * UNITS_PER_DEGREE),
      reach,
    );
  return { near: ridge(horizon?.near, 2), middle: ridge(horizon?.middle), far: ridge(horizon?.far) };
}

export const summitAt = (horizon: Horizon | undefined, bearing: number) =>
  Math.min(...Object.values(ridges(horizon)).map((ridge) => ridge(bearing)));

/** Where the land ends. The closer the sea, the further down the picture it comes. */
export const waterline = (horizon?: Horizon): Profile =>
  smoothed(
    (horizon?.shore ?? []).map((metres) => (metres ? 3 + 66 / (1 + metres / 380) : 0)),
    7,
  );

/** Everything between a profile and the level `until`, running a little past both ends of the strip. */
export const outlineOf = (profile: Profile, until: number) =>
  `M${times(369, (n) => `${(n - 184) * UNITS_PER_DEGREE * DETAIL} ${profile(n - 184) * DETAIL}`).join(' ')}V${until * DETAIL}H${-184 * UNITS_PER_DEGREE * DETAIL}Z`;
