import { distanceM, type LatLng } from '../geo';
import { oncePer } from '../memo';
import type { Fix } from '../position';
import { lengthOf, runsOf, type Course, type Piece } from './course';
import { agreement, nearestOn, offsetFrom } from './plane';
import type { Place } from './verdict';

/** Positions come some seconds apart, so this makes a warning fall at about 30 m. */
const WARN_WITHIN_M = 35;
const POOREST_ACCURACY_M = 30;
const PATH_MARGIN_M = 20;
const WIDEST_BEND_M = 120;
const ARRIVAL_M = 12;
const TURNED_BACK_M = 40;
const HEADING_M = 12;
const TRAIL = { stepM: 3, length: 15 };
/** What a match loses, as if it were that many metres further off, for leaping along the route or facing against it. */
const PENALTY = { perMetre: 0.2, leap: 15, against: 22 };

export type Standing = 'onPath' | 'offPath' | 'poorFix' | 'turnedBack' | 'arrived';

export type Progress = {
  standing?: Standing;
  atM: number;
  offM: number;
  /** Where the traveller last faced forwards. */
  forwardM: number;
  /** Has been well away from both ends, so that the start of a loop is not taken for its end. */
  underWay: boolean;
  /** Recent positions, latest first. */
  trail: LatLng[];
  warned: string[];
};

export const NOT_STARTED: Progress = { atM: 0, offM: 0, forwardM: 0, underWay: false, trail: [], warned: [] };

const alongOf = ({ from, to }: Piece) => offsetFrom(from, to);

/** A long straight line only joins two waypoints. The real path bends away from it, the further the longer it is. */
const withLeeway = oncePer(({ pieces }: Course) =>
  runsOf(pieces, (a, b) => agreement(alongOf(a), alongOf(b)) > 0.999).flatMap((hop) =>
    hop.members.map((piece) => ({ piece, leewayM: Math.min(lengthOf(hop) / 4, WIDEST_BEND_M) })),
  ),
);

/** Where a route passes one place twice, the way that the traveller is moving tells the two passes apart. */
function match(course: Course, last: Progress, fix: LatLng, accuracyM: number) {
  const cameFrom = last.trail.find((place) => distanceM(place, fix) >= Math.max(HEADING_M, accuracyM * 1.5));
  const heading = offsetFrom(cameFrom ?? fix, fix);
  const candidates = withLeeway(course).map(({ piece, leewayM }) => {
    const { atM, offM } = nearestOn(piece, fix);
    const against = Math.max(0, -agreement(heading, alongOf(piece)));
    const leap = Math.min(Math.abs(atM - last.atM) * PENALTY.perMetre, PENALTY.leap);
    const near = offM <= PATH_MARGIN_M + accuracyM + leewayM;
    return { atM, offM, near, backwards: against > 0.5, cost: near ? offM + leap + against * PENALTY.against : offM };
  });
  return candidates.reduce((best, next) =>
    (next.near === best.near ? next.cost < best.cost : next.near) ? next : best,
  );
}

function locate(course: Course, last: Progress, fix: Fix): Progress {
  const accuracyM = fix.accuracyM ?? 0;
  if (accuracyM > POOREST_ACCURACY_M) return { ...last, standing: 'poorFix' };

  const { atM, offM, near, backwards } = match(course, last, fix, accuracyM);
  const moved = !last.trail[0] || distanceM(last.trail[0], fix) >= TRAIL.stepM;
  const trail = moved ? [fix, ...last.trail].slice(0, TRAIL.length) : last.trail;
  if (!near) return { ...last, standing: 'offPath', offM, trail };

  const { totalM } = course;
  const forwardM = backwards ? last.forwardM : atM;
  const underWay = last.underWay || Math.min(atM, totalM - atM) > Math.min(totalM / 5, TURNED_BACK_M);
  const onTheWay = forwardM - atM > TURNED_BACK_M ? 'turnedBack' : 'onPath';
  const standing = underWay && totalM - atM <= ARRIVAL_M ? 'arrived' : onTheWay;
  return { ...last, standing, atM, offM, forwardM, underWay, trail };
}

/** The places that are not yet behind the traveller. */
export const placesAhead = (places: Place[], atM: number) => places.filter(({ toM }) => toM + ARRIVAL_M / 2 >= atM);

/** Takes in one position. `due` holds the places to warn of now, and never the same one twice. */
export function advance(course: Course, places: Place[], last: Progress, fix: Fix) {
  const located = locate(course, last, fix);
  const isDue = ({ id, fromM }: Place) => fromM - located.atM <= WARN_WITHIN_M && !last.warned.includes(id);
  const due = located.standing === 'onPath' ? placesAhead(places, located.atM).filter(isDue) : [];
  return { progress: { ...located, warned: [...last.warned, ...due.map(({ id }) => id)] }, due };
}
