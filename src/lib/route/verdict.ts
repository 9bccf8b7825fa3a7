import { oncePer } from '../memo';
import { inWalkingOrder, type Course, type Obstacle, type RoughGround, type Stretch } from './course';
import { limitFor, type Needs } from './needs';
import { exceeds } from './slope';
import { hindersWheels } from './wheels';

export type Place = Stretch | Obstacle | RoughGround;
/** `over` the traveller's limits; `steep` but not over them; or a reason for `care` that has no limit to compare with. */
type Weight = 'over' | 'steep' | 'care';

/** Worst first. `clear` needs the whole path to be known; otherwise the best is `noneReported`. */
export type Outcome = 'steps' | 'narrow' | 'over' | 'overBack' | 'steep' | 'care' | 'noneReported' | 'clear';

export type Verdict = Record<Weight, Place[]> & {
  outcome: Outcome;
  /** All of the above, in walking order. */
  places: Place[];
  /** Slopes that are within the limits this way, but over them on the way back. */
  moreOverOnReturn: number;
};

function weighStretch({ grade, pct, direction }: Stretch, needs?: Needs): Weight | undefined {
  if (needs && pct !== null && exceeds(pct, limitFor(needs, direction))) return 'over';
  if (grade === 'steep') return 'steep';
  return grade === 'sloped' ? 'care' : undefined;
}

function weighObstacle(obstacle: Obstacle, needs?: Needs): Weight | undefined {
  const { kind, avoidable, heightCm, widthCm } = obstacle;
  if (avoidable) return undefined;
  if (kind === 'steps') return needs?.wheels ? 'over' : 'care';
  if (kind !== 'lip' && kind !== 'narrow') return 'care';
  if (needs?.wheels === false || !hindersWheels(obstacle)) return undefined;
  return needs && (kind === 'lip' ? heightCm : widthCm) ? 'over' : 'care';
}

export function weigh(place: Place, needs?: Needs): Weight | undefined {
  if (place.type === 'stretch') return weighStretch(place, needs);
  if (place.type === 'obstacle') return weighObstacle(place, needs);
  const loose = place.surface === 'sand' || place.surface === 'gravel';
  return loose && needs?.wheels ? 'over' : 'care';
}

const isKnownThroughout = ({ stretches }: Course) =>
  stretches.every(({ grade, noLength }) => grade !== 'unreported' && !noLength);

function countOverOnReturn({ loop, stretches }: Course, needs?: Needs): number {
  if (!needs || loop) return 0;
  const overEitherWay = stretches.filter(({ pct }) => exceeds(pct ?? 0, limitFor(needs, undefined)));
  return overEitherWay.filter((stretch) => weigh(stretch, needs) !== 'over').length;
}

function judgeAfresh(course: Course, needs?: Needs): Verdict {
  const all = [...course.obstacles, ...course.stretches, ...course.roughGround];
  const places = inWalkingOrder(all.filter((place) => weigh(place, needs)));
  const weighing = (weight: Weight) => places.filter((place) => weigh(place, needs) === weight);
  const [over, steep, care] = [weighing('over'), weighing('steep'), weighing('care')];
  const moreOverOnReturn = countOverOnReturn(course, needs);
  const has = (among: Place[], kind: Obstacle['kind']) =>
    among.some((place) => place.type === 'obstacle' && place.kind === kind);
  const outcomes: [Outcome, unknown][] = [
    ['steps', has(needs ? over : care, 'steps')],
    ['narrow', has(over, 'narrow')],
    ['over', over.length],
    ['overBack', moreOverOnReturn],
    ['steep', steep.length],
    ['care', care.length],
    ['clear', isKnownThroughout(course)],
  ];
  const outcome = outcomes.find(([, holds]) => holds)?.[0] ?? 'noneReported';
  return { outcome, places, over, steep, care, moreOverOnReturn };
}

const judgeForAnyone = oncePer((course: Course) => judgeAfresh(course));
const judgeFor = oncePer((needs: Needs) => oncePer((course: Course) => judgeAfresh(course, needs)));

/** Remembered for each course and set of needs, since every row of a list asks. */
export const judge = (course: Course, needs?: Needs) => (needs ? judgeFor(needs) : judgeForAnyone)(course);
