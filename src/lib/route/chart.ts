import { lengthOf, totalLength, type Stretch } from './course';
import { RAMP_LIMIT_PCT } from './slope';

const NARROWEST_BAR = 9;
const FINGER_REACH = 18;

export type Bar = { stretch: Stretch; left: number; width: number };

/** Each stretch gets a few points first and its share of the rest, so that a short pitch on a long route still shows. */
export function layOutBars(stretches: Stretch[], chartWidth: number): Bar[] {
  const least = Math.min(NARROWEST_BAR, (chartWidth * 0.7) / stretches.length);
  const perMetre = (chartWidth - least * stretches.length) / (totalLength(stretches) || 1);
  let right = 0;
  return stretches.map((stretch) => {
    const bar = { stretch, left: right, width: least + lengthOf(stretch) * perMetre };
    right += bar.width;
    return bar;
  });
}

/** The share of the chart's height. Its lower half always spans 0 to 8.33%, which keeps the two limit lines apart. */
export function heightShare(pct: number, steepestPct: number): number {
  if (pct <= RAMP_LIMIT_PCT) return pct / RAMP_LIMIT_PCT / 2;
  return 0.5 + (pct - RAMP_LIMIT_PCT) / Math.max(RAMP_LIMIT_PCT, steepestPct - RAMP_LIMIT_PCT) / 2;
}

/** What a finger at `x` means: a narrow bar with a reading also takes the taps that land just beside it. */
export function stretchAt(bars: Bar[], x: number): Stretch | undefined {
  const gap = ({ left, width }: Bar) => Math.max(0, left - x, x - left - width);
  const near = bars.filter((bar) => gap(bar) <= FINGER_REACH).sort((a, b) => gap(a) - gap(b));
  return (near.find(({ stretch, width }) => stretch.grade !== 'unreported' && width < 2 * FINGER_REACH) ?? near[0])
    ?.stretch;
}
