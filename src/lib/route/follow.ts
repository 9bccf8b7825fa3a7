import { distanceM, type LatLng } from '../geo';
import { oncePer } from '../memo';
import type { Fix } from '../position';
import { lengthOf, placeAt, runsOf, type Course, type Piece } from './course';
import { agreement, nearestOn, offsetFrom } from './plane';
import type { Hazard } from './verdict';

/** Fixes arrive about 5 s apart, so this threshold puts the warning about 30 m ahead. */
const WARNING_DISTANCE_M = 35;
/** A traveller can skip a spur or cut a hairpin, so a hazard that is this close is also in range. */
const SHORTCUT = { maxDirectM: 20, maxAlongRouteM: 80 };
/** A hazard stays active this far past its end, because a fix can be ahead of the traveller. */
const PASSED_DISTANCE_M = 12;
const MAX_ACCURACY_M = 30;
const PATH_MARGIN_M = 20;
/** Tightens the two thresholds above during recovery, so that a borderline signal does not toggle the status. */
const HYSTERESIS_M = 5;
const MAX_BEND_TOLERANCE_M = 120;
const ARRIVAL_DISTANCE_M = 12;
const DEPARTURE_DISTANCE_M = 40;
const TURNED_BACK_DISTANCE_M = 40;
const MIN_HEADING_BASELINE_M = 12;
const HISTORY = { minSpacingM: 3, maxLength: 15 };
/** Added to a candidate's distance from the fix, in metres. */
const PENALTY = { perMetreJumped: 0.1, maxJump: 20, oppositeHeading: 22 };

export type TrackingStatus = 'onPath' | 'offPath' | 'poorFix' | 'turnedBack' | 'arrived';

export type Progress = {
  status: TrackingStatus;
  /** Distance along the route. */
  atM: number;
  /** Distance from the route. */
  offM: number;
  /** `atM` when the traveller last moved forwards. */
  lastForwardM: number;
  /** Has been clear of both ends, so that the start of a loop is not matched as its end. */
  hasDeparted: boolean;
  /** Recent positions, newest first. */
  history: LatLng[];
  warnedIds: string[];
};

export const INITIAL_PROGRESS: Progress = {
  status: 'onPath',
  atM: 0,
  offM: 0,
  lastForwardM: 0,
  hasDeparted: false,
  history: [],
  warnedIds: [],
};

const getVector = ({ from, to }: Piece) => offsetFrom(from, to);

/** A straight leg only joins two waypoints. The longer it is, the further the real path can bend away from it. */
const getBendTolerances = oncePer(({ pieces }: Course) =>
  runsOf(pieces, (a, b) => agreement(getVector(a), getVector(b)) > 0.999).flatMap((leg) =>
    leg.members.map((piece) => ({ piece, toleranceM: Math.min(lengthOf(leg) / 4, MAX_BEND_TOLERANCE_M) })),
  ),
);

/** Map matching. Where the route covers the same ground twice, the traveller's heading selects the pass. */
function matchToCourse(course: Course, previous: Progress, position: LatLng, accuracyM: number) {
  const baselineM = Math.max(MIN_HEADING_BASELINE_M, accuracyM * 1.5);
  const origin = previous.history.find((earlier) => distanceM(earlier, position) >= baselineM);
  const heading = offsetFrom(origin ?? position, position);
  const marginM = PATH_MARGIN_M + accuracyM - (previous.status === 'offPath' ? HYSTERESIS_M : 0);

  const candidates = getBendTolerances(course).map(({ piece, toleranceM }) => {
    const { atM, offM } = nearestOn(piece, position);
    const opposition = Math.max(0, -agreement(heading, getVector(piece)));
    const jumpPenalty = Math.min(Math.abs(atM - previous.atM) * PENALTY.perMetreJumped, PENALTY.maxJump);
    const isOnPath = offM <= marginM + toleranceM;
    const cost = isOnPath ? offM + jumpPenalty + opposition * PENALTY.oppositeHeading : offM;
    return { atM, offM, isOnPath, isBackwards: opposition > 0.5, cost };
  });
  const onPath = candidates.filter(({ isOnPath }) => isOnPath);
  return (onPath.length > 0 ? onPath : candidates).reduce((best, next) => (next.cost < best.cost ? next : best));
}

function applyFix(course: Course, previous: Progress, fix: Fix): Progress {
  const accuracyM = fix.accuracyM ?? 0;
  const maxAccuracyM = MAX_ACCURACY_M - (previous.status === 'poorFix' ? HYSTERESIS_M : 0);
  if (accuracyM > maxAccuracyM) return { ...previous, status: 'poorFix' };

  const { atM, offM, isOnPath, isBackwards } = matchToCourse(course, previous, fix, accuracyM);
  const [newest] = previous.history;
  const hasMoved = !newest || distanceM(newest, fix) >= HISTORY.minSpacingM;
  const history = hasMoved ? [fix, ...previous.history].slice(0, HISTORY.maxLength) : previous.history;
  if (!isOnPath) return { ...previous, status: 'offPath', offM, history };

  const remainingM = course.totalM - atM;
  const lastForwardM = isBackwards ? previous.lastForwardM : atM;
  const departureM = Math.min(course.totalM / 5, DEPARTURE_DISTANCE_M);
  const hasDeparted = previous.hasDeparted || Math.min(atM, remainingM) > departureM;
  const progress = { ...previous, atM, offM, lastForwardM, hasDeparted, history };
  if (hasDeparted && remainingM <= ARRIVAL_DISTANCE_M) return { ...progress, status: 'arrived' };
  return { ...progress, status: lastForwardM - atM > TURNED_BACK_DISTANCE_M ? 'turnedBack' : 'onPath' };
}

export const findHazardsAhead = (hazards: Hazard[], atM: number) =>
  hazards.filter(({ toM }) => toM + PASSED_DISTANCE_M >= atM);

function isInRange({ pieces }: Course, hazard: Hazard, atM: number, position: LatLng): boolean {
  const alongRouteM = hazard.fromM - atM;
  if (alongRouteM <= WARNING_DISTANCE_M) return true;
  return (
    alongRouteM <= SHORTCUT.maxAlongRouteM && distanceM(position, placeAt(pieces, hazard.fromM)) <= SHORTCUT.maxDirectM
  );
}

/** Applies one fix. `warnings` holds the hazards that came into range with it; no hazard is returned twice. */
export function updateProgress(course: Course, hazards: Hazard[], previous: Progress, fix: Fix) {
  const progress = applyFix(course, previous, fix);
  const isTracking = progress.status === 'onPath' || progress.status === 'arrived';
  const pending = isTracking
    ? findHazardsAhead(hazards, progress.atM).filter(({ id }) => !previous.warnedIds.includes(id))
    : [];
  const warnings: Hazard[] = [];
  for (const hazard of pending) {
    // Stopping here keeps the warnings in route order.
    if (!isInRange(course, hazard, progress.atM, fix)) break;
    warnings.push(hazard);
  }
  const warnedIds = [...previous.warnedIds, ...warnings.map(({ id }) => id)];
  return { progress: { ...progress, warnedIds }, warnings };
}
