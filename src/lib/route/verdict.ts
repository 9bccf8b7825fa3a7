import { oncePer } from '../memo';
import { inWalkingOrder, type Course, type Obstacle, type RoughGround, type Stretch } from './course';
import { limitFor, type Needs } from './needs';
import { exceeds } from './slope';
import { hindersWheels } from './wheels';

export type Hazard = Stretch | Obstacle | RoughGround;

/** `over`: exceeds the traveller's limits. `steep`: red, but within them. `care`: has no value or limit to compare. */
type Severity = 'over' | 'steep' | 'care';

/** Most severe first. `clear` requires data for the whole route; without it the best outcome is `noneReported`. */
export type Outcome = 'steps' | 'narrow' | 'over' | 'overReversed' | 'steep' | 'care' | 'noneReported' | 'clear';

export type Verdict = {
  outcome: Outcome;
  /** Every hazard that has a severity in this direction, in route order. */
  hazards: Hazard[];
  /** `hazards` and `overLimitReversed`, most severe first. */
  rankedHazards: Hazard[];
  overLimit: Hazard[];
  /** Slopes within the limits in this direction and over them in the opposite one. Empty for a loop. */
  overLimitReversed: Hazard[];
  /** Every metre was measured or described as level. */
  isFullySurveyed: boolean;
};

function getStretchSeverity({ grade, pct, direction }: Stretch, needs?: Needs): Severity | undefined {
  if (needs && pct !== null && exceeds(pct, limitFor(needs, direction))) return 'over';
  if (grade === 'steep') return 'steep';
  return grade === 'sloped' ? 'care' : undefined;
}

function getObstacleSeverity(obstacle: Obstacle, needs?: Needs): Severity | undefined {
  const { kind, avoidable, heightCm, widthCm } = obstacle;
  if (avoidable) return undefined;
  if (kind === 'steps') return needs?.wheels ? 'over' : 'care';
  if (kind !== 'lip' && kind !== 'narrow') return 'care';
  if (!hindersWheels(obstacle)) return undefined;
  // On foot, a lip is a trip hazard and width is not a constraint.
  if (needs?.wheels === false) return kind === 'lip' ? 'care' : undefined;
  const sizeCm = kind === 'lip' ? heightCm : widthCm;
  return needs && sizeCm !== undefined ? 'over' : 'care';
}

export function getSeverity(hazard: Hazard, needs?: Needs): Severity | undefined {
  if (hazard.type === 'stretch') return getStretchSeverity(hazard, needs);
  if (hazard.type === 'obstacle') return getObstacleSeverity(hazard, needs);
  const isLoose = hazard.surface === 'sand' || hazard.surface === 'gravel';
  return isLoose && needs?.wheels ? 'over' : 'care';
}

function findOverLimitReversed({ loop, stretches }: Course, needs?: Needs): Stretch[] {
  if (!needs || loop) return [];
  const lowerLimitPct = limitFor(needs, undefined);
  return stretches.filter(
    (stretch) => exceeds(stretch.pct ?? 0, lowerLimitPct) && getSeverity(stretch, needs) !== 'over',
  );
}

const isSurveyed = ({ grade, noLength }: Stretch) => grade !== 'unreported' && grade !== 'sloped' && !noLength;

const filterObstacles = (hazards: Hazard[], kind: Obstacle['kind']) =>
  hazards.filter((hazard) => hazard.type === 'obstacle' && hazard.kind === kind);

/** Hazards that are not slopes come first, in route order. */
const sortSteepestFirst = (hazards: Hazard[]) => [
  ...hazards.filter((hazard) => hazard.type !== 'stretch'),
  ...hazards.filter((hazard) => hazard.type === 'stretch').sort((a, b) => (b.pct ?? 0) - (a.pct ?? 0)),
];

function computeVerdict(course: Course, needs?: Needs): Verdict {
  const candidates = [...course.obstacles, ...course.stretches, ...course.roughGround];
  const hazards = inWalkingOrder(candidates.filter((hazard) => getSeverity(hazard, needs)));
  const filterBySeverity = (severity: Severity) => hazards.filter((hazard) => getSeverity(hazard, needs) === severity);
  const overLimit = filterBySeverity('over');
  const overLimitReversed = findOverLimitReversed(course, needs);
  const isFullySurveyed = course.stretches.every(isSurveyed);

  const groups: { outcome: Outcome; members: Hazard[] }[] = [
    // Without `needs` the traveller may be on wheels, so steps still rank first.
    { outcome: 'steps', members: filterObstacles(needs ? overLimit : hazards, 'steps') },
    { outcome: 'narrow', members: filterObstacles(overLimit, 'narrow') },
    { outcome: 'over', members: overLimit },
    { outcome: 'overReversed', members: overLimitReversed },
    { outcome: 'steep', members: filterBySeverity('steep') },
    { outcome: 'care', members: filterBySeverity('care') },
  ];
  const worstGroup = groups.find(({ members }) => members.length > 0);
  return {
    outcome: worstGroup?.outcome ?? (isFullySurveyed ? 'clear' : 'noneReported'),
    hazards,
    rankedHazards: [...new Set(groups.flatMap(({ members }) => sortSteepestFirst(members)))],
    overLimit,
    overLimitReversed,
    isFullySurveyed,
  };
}

const getGeneralVerdict = oncePer((course: Course) => computeVerdict(course));
const getVerdictCache = oncePer((needs: Needs) => oncePer((course: Course) => computeVerdict(course, needs)));

/** Memoised per `course` and `needs`, because every Explore row calls it. */
export const getVerdict = (course: Course, needs?: Needs) =>
  needs ? getVerdictCache(needs)(course) : getGeneralVerdict(course);
