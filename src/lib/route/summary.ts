import { oncePer } from '../memo';
import { lengthOf, runsOf, totalLength, type Course, type Stretch } from './course';
import { limitFor, type Needs } from './needs';
import type { Direction } from './slope';

/** At the traveller's limit, speed has fallen to a fifth. */
const SLOWEST = 5;
const ROUND_TO_FIVE_FROM_MIN = 15;

const largest = (values: number[]) => (values.length > 0 ? values.reduce((a, b) => Math.max(a, b)) : undefined);

/** A stretch with no recorded length is only drawn 10 m long, so it adds to no length here. */
export const summarise = oncePer(({ stretches }: Course) => {
  const measured = stretches.filter(({ pct }) => pct !== null);
  const steepest = (among: Stretch[]) => largest(among.map(({ pct }) => pct ?? 0));
  const withLength = (among: Stretch[]) => totalLength(among.filter(({ noLength }) => !noLength));
  const going = (way: Direction | undefined) => ({
    steepestPct: steepest(measured.filter(({ direction, pct }) => direction === way && pct !== 0)),
    unmeasured: stretches.some(({ direction, grade }) => direction === way && grade === 'sloped'),
  });
  const climbs = runsOf(stretches, (a, b) => a.direction === b.direction).filter(({ last }) => last.direction === 'up');
  return {
    steepestPct: steepest(measured),
    up: going('up'),
    down: going('down'),
    undirected: going(undefined),
    /** Zero when there are climbs, but none with a length. */
    longestClimbM: largest(climbs.map(({ members }) => withLength(members))),
    measuredM: withLength(measured),
    measuredSpots: measured.filter(({ noLength }) => noLength).length,
    levelM: withLength(stretches.filter(({ grade }) => grade === 'level')),
  };
});

function secondsFor(stretch: Stretch, needs: Needs): number {
  const { grade, pct, direction } = stretch;
  const effort = grade === 'sloped' ? 0.5 : Math.min(1, (pct ?? 0) / limitFor(needs, direction));
  return (lengthOf(stretch) * SLOWEST ** effort) / needs.speed;
}

/** Without stops, and rounded up so as not to look exact. */
export function roughMinutes({ stretches }: Course, needs: Needs): number {
  const minutes = stretches.reduce((sum, stretch) => sum + secondsFor(stretch, needs), 0) / 60;
  return minutes > ROUND_TO_FIVE_FROM_MIN ? Math.ceil(minutes / 5) * 5 : Math.max(1, Math.ceil(minutes));
}
