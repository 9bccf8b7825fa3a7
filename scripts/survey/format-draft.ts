import { formatInline } from '../content/edit-yaml';
import { DECISION_MARKER, type RoutePoint } from '../formats/route-file';
import type { DraftRoute } from './draft';
import type { SurveyRow } from './read-survey';
import type { Question } from './waypoints';

/** The blanks keep `check` from passing a draft that nobody has read. */
const formatHeader = (surveyName: string) => `# A draft in the surveyors' order. docs/curating.md says how to finish it.
source: # the survey's id in sources.yaml
file: ${formatInline(surveyName)}
start: # what the first point is called
  en:
  ko:
end: # what the last point is called
  en:
  ko:
points:`;

/** The point of `row`, or of the nearest row before it: the one that it was merged into, or that it would follow. */
function findPointOfRow(points: RoutePoint[], row: number): RoutePoint | undefined {
  const pointRow = Math.max(...points.map((point) => point.row ?? 0).filter((candidate) => candidate <= row));
  return points.find((point) => point.row === pointRow) ?? points[0];
}

/** Formats a route.yaml with each question, and the survey's own words, as a comment under its point. */
export function formatDraft({ points, questions }: DraftRoute, rows: SurveyRow[], surveyName: string): string {
  const textByRow = new Map(rows.map(({ row, text }) => [row, text]));
  const linesByPoint = new Map(points.map((point) => [point, [`  - ${formatInline(point)}`]]));
  for (const { row, message } of questions) {
    const [point, text] = [findPointOfRow(points, row), textByRow.get(row)];
    if (point)
      linesByPoint.get(point)?.push(`    ${DECISION_MARKER} row ${row}${text ? ` "${text}"` : ''}: ${message}`);
  }
  return `${[formatHeader(surveyName), ...[...linesByPoint.values()].flat()].join('\n')}\n`;
}

/** Formats ascending rows as "Row 4" or "Rows 2-5, 9". */
function formatRows(rows: number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const row of rows) {
    const range = ranges.at(-1);
    if (range && row <= range.last + 1) range.last = row;
    else ranges.push({ first: row, last: row });
  }
  const list = ranges.map(({ first, last }) => (first === last ? first : `${first}-${last}`)).join(', ');
  return `${rows.length === 1 ? 'Row' : 'Rows'} ${list}`;
}

/** Returns one line for each distinct message, in the order of its first row. */
export function formatQuestions(questions: Question[]): string[] {
  const rowsByMessage = new Map(questions.map(({ message }): [string, number[]] => [message, []]));
  for (const { row, message } of questions) rowsByMessage.get(message)?.push(row);
  return [...rowsByMessage].map(([message, rows]) => `${formatRows(rows)}: ${message}`);
}
