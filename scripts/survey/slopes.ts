import { exceedsLength } from '../content/check-route';
import { getSlopePercent, type PointSlope } from '../formats/route-file';
import { compareSteepestFirst, parseSlope } from './parse-slope';
import { measurePath } from './track';
import type { Question, Waypoint } from './waypoints';

type Reading = PointSlope & { row: number };

const haveOppositeDirections = (a: PointSlope, b: PointSlope) =>
  a.direction !== undefined && b.direction !== undefined && a.direction !== b.direction;

/** Combines the readings of one slope. The steepest gives the figure; the others fill in its direction and length. */
function mergeReadings(readings: Reading[], questions: Question[]): Reading | undefined {
  const [steepest, ...others] = readings.toSorted(compareSteepestFirst);
  if (!steepest) return undefined;
  const merged = { ...steepest };
  for (const other of others) {
    const hasOtherValue = other.reported !== 'sloped' && compareSteepestFirst(steepest, other) !== 0;
    if (hasOtherValue || haveOppositeDirections(merged, other)) {
      questions.push({
        row: other.row,
        message: `its slope differs from that of row ${steepest.row}, which was taken`,
      });
    } else {
      merged.direction ??= other.direction;
      merged.lengthM ??= other.lengthM;
    }
  }
  return merged;
}

function parseWaypoint({ rows }: Waypoint, questions: Question[]) {
  const parsed = rows.map(({ row, text }) => ({ row, ...parseSlope(text) }));
  for (const { row, questions: messages } of parsed) questions.push(...messages.map((message) => ({ row, message })));
  const endedReadings = parsed.flatMap(({ row, ended }) => (ended ? { ...ended, row } : []));
  return {
    readings: parsed.flatMap(({ row, current }): Reading[] => (current ? [{ ...current, row }] : [])),
    ended: mergeReadings(endedReadings, questions),
    isStart: parsed.some(({ isStart }) => isStart),
  };
}

/** Joins a slope's start and end rows into one reading that covers `span`, the waypoints from the one to the other. */
function joinStartAndEnd(start: Reading, end: Reading, span: Waypoint[], questions: Question[]): Reading {
  const { lengthM, ...reading } = mergeReadings([start, end], questions) ?? start;
  const spanM = Math.round(measurePath(span.map(({ position }) => position)));
  if (lengthM && (exceedsLength(lengthM, spanM) || exceedsLength(spanM, lengthM))) {
    const message = `the slope is said to be ${lengthM} m long, but was drawn over the ${spanM} m to row ${end.row}`;
    questions.push({ row: start.row, message });
  }
  return { ...reading, untilRow: span.at(-1)?.row };
}

const repeatsReading = (a: Reading, b: Reading) =>
  a.lengthM !== undefined && a.lengthM === b.lengthM && getSlopePercent(a) === getSlopePercent(b);

/** Returns the slope of each waypoint, by index. A row that ends a slope is joined with the row that started it. */
export function assignSlopes(waypoints: Waypoint[], questions: Question[]): (Reading | undefined)[] {
  const slopes: (Reading | undefined)[] = [];
  let markedStartIndex: number | undefined;

  for (const [index, waypoint] of waypoints.entries()) {
    const { readings, ended, isStart } = parseWaypoint(waypoint, questions);
    if (ended) {
      const startIndex = markedStartIndex ?? index - 1;
      const start = slopes[startIndex];
      if (start && start.reported !== 'level' && !start.endsHere && !haveOppositeDirections(start, ended)) {
        slopes[startIndex] = joinStartAndEnd(start, ended, waypoints.slice(startIndex, index + 1), questions);
        const message = `it lies on the slope from row ${start.row} to row ${ended.row}; does it hold for all of that?`;
        for (const inner of slopes.slice(startIndex + 1)) if (inner) questions.push({ row: inner.row, message });
      } else {
        readings.push({ ...ended, endsHere: true });
        if (!ended.lengthM) questions.push({ row: ended.row, message: 'a slope ends here, but no row starts it' });
      }
      markedStartIndex = undefined;
    }

    const [previous, slope] = [slopes.at(-1), mergeReadings(readings, questions)];
    const markedStart = slopes[markedStartIndex ?? -1];
    if (isStart) markedStartIndex = index;
    else if (markedStart && slope && haveOppositeDirections(markedStart, slope)) markedStartIndex = undefined;

    if (previous && slope && repeatsReading(previous, slope)) {
      const message = 'it repeats the slope and length of the point before; keep one if they are the same slope';
      questions.push({ row: slope.row, message });
    }
    slopes.push(slope);
  }
  return slopes;
}
