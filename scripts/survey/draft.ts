import type { LatLng } from '../../src/lib/geo';
import { findRouteFaults } from '../content/check-route';
import type { PointObstacle, RoutePoint } from '../formats/route-file';
import { parseObstacles } from './parse-obstacles';
import { parseSlope } from './parse-slope';
import type { SurveyRow } from './read-survey';
import { assignSlopes } from './slopes';
import { assignSurfaces } from './surfaces';
import { findBends, simplifyPath } from './track';
import { buildWaypoints, type Question, type Waypoint } from './waypoints';

const TOILET = /화장실/;
const REST_AREA = /쉼터|쉼팡|정자|벤치|의자|파고라|휴게/;
/** "From the 20 m point" or "from after the shop". */
const OFFSET_START = /m\s*지점|지점부터|이후부터 시작/i;

export type DraftRoute = { points: RoutePoint[]; questions: Question[] };

const toPosition = ({ lat, lng }: LatLng): RoutePoint['at'] => [Number(lat.toFixed(6)), Number(lng.toFixed(6))];

/** A reading names its row only where that is not the row of its point. */
const omitOwnRow = <T extends { row?: number }>({ row, ...reading }: T, waypoint: Waypoint) => ({
  ...reading,
  row: row === waypoint.row ? undefined : row,
});

/** Drops an obstacle when another row of the waypoint describes the same one at least as fully. */
function collectObstacles(waypoint: Waypoint): PointObstacle[] {
  const includesObstacle = (fuller: PointObstacle, other: PointObstacle) =>
    (['kind', 'count', 'heightCm', 'widthCm', 'degrees'] as const).every(
      (field) => other[field] === undefined || other[field] === fuller[field],
    );
  let obstacles: PointObstacle[] = [];
  for (const { row, text } of waypoint.rows) {
    for (const obstacle of parseObstacles(text)) {
      if (obstacles.some((kept) => includesObstacle(kept, obstacle))) continue;
      obstacles = [...obstacles.filter((kept) => !includesObstacle(obstacle, kept)), { ...obstacle, row }];
    }
  }
  return obstacles.map((obstacle) => omitOwnRow(obstacle, waypoint));
}

function listRowQuestions({ row, text, ...flags }: SurveyRow): Question[] {
  const { current, ended } = parseSlope(text);
  const hasSlope = current !== undefined || ended !== undefined;
  const obstacles = parseObstacles(text);
  const hasSteps = obstacles.some(({ kind }) => kind === 'steps');
  const hasLip = obstacles.some(({ kind }) => kind === 'lip');
  const isFlagUnexplained = flags.hasAccessFlag && !hasSlope && obstacles.length === 0;

  const rules: [applies: boolean, message: string][] = [
    [flags.hasSwappedCoordinates, 'its latitude and longitude were swapped, and have been put right'],
    [flags.isNotRecommended, "it is not on the surveyors' recommended course; remove it if it is a side trip"],
    [isFlagUnexplained, 'the surveyors flag stairs, a slope or a poor surface, but none could be read from the row'],
    [hasSteps, 'it mentions steps; take the route round them, or remove them if they are beside the path'],
    [hasLip, 'it mentions a lip; remove that if it is beside the path'],
    [hasSlope && TOILET.test(text), "the slope may be a toilet's ramp; remove it if it is beside the path"],
    [hasSlope && OFFSET_START.test(text), 'the slope may lie some way from this point; check where it starts'],
    [TOILET.test(text), 'it mentions a toilet; if that is on the way, add it to the facilities in site.yaml'],
    [REST_AREA.test(text), 'it mentions a place to rest; if that is on the way, add it to the facilities in site.yaml'],
  ];
  return rules.filter(([applies]) => applies).map(([, message]) => ({ row, message }));
}

/** A file with no text in any row is a GPS track, which gives a path and no readings. */
function draftFromTrack(waypoints: Waypoint[], questions: Question[]): RoutePoint[] {
  const message = 'this is a GPS track, with no readings; to get both, import its survey and name this file in --track';
  if (waypoints[0]) questions.push({ row: waypoints[0].row, message });
  return simplifyPath(waypoints.map(({ position }) => position)).map((position) => ({ at: toPosition(position) }));
}

function draftFromWaypoints(waypoints: Waypoint[], track: LatLng[] | undefined, questions: Question[]): RoutePoint[] {
  const slopes = assignSlopes(waypoints, questions);
  const surfaces = assignSurfaces(waypoints, questions);
  return waypoints.flatMap((waypoint, index) => {
    const [previous, slope, obstacles] = [waypoints[index - 1], slopes[index], collectObstacles(waypoint)];
    questions.push(...waypoint.rows.flatMap(listRowQuestions));

    const bends = track && previous ? findBends(track, previous.position, waypoint.position) : [];
    if (!bends)
      questions.push({ row: waypoint.row, message: 'the GPS track does not lead here from the point before' });
    const point: RoutePoint = {
      at: toPosition(waypoint.position),
      row: waypoint.row,
      surface: surfaces[index] === surfaces[index - 1] ? undefined : (surfaces[index] ?? 'unknown'),
      slope: slope && omitOwnRow(slope, waypoint),
      obstacles: obstacles.length > 0 ? obstacles : undefined,
    };
    return [...(bends ?? []).map((bend) => ({ at: toPosition(bend) })), point];
  });
}

/** Builds the points of one course in the surveyors' order, with the bends of `track` between them when it is given. */
export function draftRoute(rows: SurveyRow[], track?: LatLng[]): DraftRoute {
  const questions: Question[] = [];
  const waypoints = buildWaypoints(rows, questions);
  const points = rows.some(({ text }) => text)
    ? draftFromWaypoints(waypoints, track, questions)
    : draftFromTrack(waypoints, questions);

  for (const { index, message } of findRouteFaults(points)) {
    const row = points.slice(index).find((point) => point.row)?.row;
    if (row) questions.push({ row, message });
  }
  return { points, questions: questions.sort((a, b) => a.row - b.row) };
}
