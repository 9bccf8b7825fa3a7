import { distanceM, type LatLng } from '../../src/lib/geo';
import { MAX_LEG_M } from '../content/check-route';
import { simplify } from '../sheet/simplify';
import type { SurveyRow } from './read-survey';

/** Consecutive rows this close are one point. */
const SAME_POSITION_M = 2;
/** A photo's row and its waypoint's row have separate GPS fixes, so with one name they may be this far apart. */
const SAME_NAME_M = 10;

type LocatedRow = SurveyRow & { position: LatLng };
/** One point of the route. `row` and `position` are those of the first of its `rows`. */
export type Waypoint = { row: number; position: LatLng; rows: SurveyRow[] };
/** Something about a survey row that a curator must decide, in their words. */
export type Question = { row: number; message: string };

function selectLocatedRows(rows: SurveyRow[], questions: Question[]): LocatedRow[] {
  return rows.flatMap((surveyRow) => {
    const { row, position, isDeleted } = surveyRow;
    if (position && !isDeleted) return { ...surveyRow, position };
    const reason = isDeleted ? 'the surveyors marked it as deleted' : 'it has no position on the island';
    questions.push({ row, message: `left out, because ${reason}` });
    return [];
  });
}

/** Splits the rows at each leg over `MAX_LEG_M`, and keeps the largest part and the parts within that distance of it. */
function dropDistantRows(rows: LocatedRow[], questions: Question[]): LocatedRow[] {
  const isWithinLeg = (a: LocatedRow, b: LocatedRow) => distanceM(a.position, b.position) <= MAX_LEG_M;
  const parts: LocatedRow[][] = [];
  for (const [index, row] of rows.entries()) {
    const previous = rows[index - 1];
    if (previous && isWithinLeg(previous, row)) parts.at(-1)?.push(row);
    else parts.push([row]);
  }
  const [largestPart = []] = parts.toSorted((a, b) => b.length - a.length);
  return parts.flatMap((part) => {
    if (part.some((row) => largestPart.some((other) => isWithinLeg(row, other)))) return part;
    const message = `left out, because it is over ${MAX_LEG_M / 1000} km from the rest of the survey`;
    for (const { row } of part) questions.push({ row, message });
    return [];
  });
}

function isDuplicate(row: LocatedRow, waypoint: Waypoint): boolean {
  const hasCounterpart = waypoint.rows.some(
    (other) => other.isPhoto !== row.isPhoto && simplify(other.name) === simplify(row.name),
  );
  return distanceM(row.position, waypoint.position) <= (hasCounterpart ? SAME_NAME_M : SAME_POSITION_M);
}

/** Merges the rows that list one point, and adds a question for each row that cannot be part of the route. */
export function buildWaypoints(rows: SurveyRow[], questions: Question[]): Waypoint[] {
  const waypoints: Waypoint[] = [];
  for (const row of dropDistantRows(selectLocatedRows(rows, questions), questions)) {
    const previous = waypoints.at(-1);
    if (previous && isDuplicate(row, previous)) previous.rows.push(row);
    else waypoints.push({ row: row.row, position: row.position, rows: [row] });
  }
  return waypoints;
}
