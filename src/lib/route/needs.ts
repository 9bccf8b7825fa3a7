import { oncePer } from '../memo';
import { RAMP_LIMIT_PCT, type Direction } from './slope';

export const MOBILITIES = ['manual', 'powered', 'cane', 'walker', 'stroller', 'own'] as const;
export const OWN_LIMIT_PCT = { min: 2, max: 25 };

export type Mobility = (typeof MOBILITIES)[number];
export type Limits = { upPct: number; downPct: number; wheels: boolean };
/** `speed` is in metres a second on the level. */
export type Needs = Limits & { mobility: Mobility; speed: number };

/** The chairs and the cane are AccessMap's profiles. The other speeds are our own rough figures. */
export const PRESETS: Record<Exclude<Mobility, 'own'>, Needs> = {
  manual: { mobility: 'manual', upPct: 8, downPct: 10, wheels: true, speed: 0.8 },
  powered: { mobility: 'powered', upPct: 12, downPct: 12, wheels: true, speed: 2 },
  cane: { mobility: 'cane', upPct: 14, downPct: 14, wheels: false, speed: 1 },
  walker: { mobility: 'walker', upPct: RAMP_LIMIT_PCT, downPct: RAMP_LIMIT_PCT, wheels: true, speed: 0.6 },
  stroller: { mobility: 'stroller', upPct: RAMP_LIMIT_PCT, downPct: RAMP_LIMIT_PCT, wheels: true, speed: 1 },
};

export const ownNeeds = oncePer((limits: Limits): Needs => ({ ...limits, mobility: 'own', speed: 0.8 }));

/** A slope whose direction was not recorded may run either way, so the lower limit holds. */
export function limitFor({ upPct, downPct }: Limits, direction: Direction | undefined): number {
  if (!direction) return Math.min(upPct, downPct);
  return direction === 'up' ? upPct : downPct;
}
