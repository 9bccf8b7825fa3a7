import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { draftRoute, type DraftRoute } from './draft';
import { formatDraft } from './format-draft';
import { readSurvey, type SurveyRow } from './read-survey';

type ImportOptions = { outputDirectory: string; trackFile?: string };
type DraftFile = DraftRoute & { file: string; rows: SurveyRow[] };

/** A row with an empty course cell, as under a merged cell, belongs to the course of the row above. */
function groupByCourse(rows: SurveyRow[]): Map<string, SurveyRow[]> {
  const rowsByCourse = new Map<string, SurveyRow[]>();
  // A row without a position may be a row of units or totals.
  const namesCourse = (row: SurveyRow) => row.course !== '' && row.position !== undefined;
  let course = rows.find(namesCourse)?.course ?? '';
  for (const row of rows) {
    if (namesCourse(row)) course = row.course;
    // The key becomes part of a file name.
    const key = course.replace(/[^\p{L}\p{N}]+/gu, '-');
    if (!rowsByCourse.has(key)) rowsByCourse.set(key, []);
    rowsByCourse.get(key)?.push(row);
  }
  return rowsByCourse;
}

/** Writes one draft route for each course of `surveyFile`. Throws, having written nothing, if any of them exists. */
export async function importSurvey(
  surveyFile: string,
  { outputDirectory, trackFile }: ImportOptions,
): Promise<DraftFile[]> {
  const rowsByCourse = groupByCourse(await readSurvey(surveyFile));
  const track = trackFile ? (await readSurvey(trackFile)).flatMap(({ position }) => position ?? []) : undefined;
  // macOS stores Hangul file names decomposed.
  const { name, base } = parse(surveyFile.normalize());

  const drafts = [...rowsByCourse].map(([course, rows]) => {
    const file = join(outputDirectory, `${name}${rowsByCourse.size > 1 ? `.course-${course}` : ''}.draft.yaml`);
    if (existsSync(file)) {
      throw new Error(`${file} exists and may hold edits. Move it, or name another folder with --output.`);
    }
    const draft = draftRoute(rows, track);
    if (draft.points.length < 2) {
      throw new Error(
        `${surveyFile}: A route needs two points, and the one that starts at row ${rows[0]?.row} has fewer.`,
      );
    }
    return { ...draft, file, rows };
  });

  try {
    await mkdir(outputDirectory, { recursive: true });
    for (const draft of drafts) await writeFile(draft.file, formatDraft(draft, draft.rows, base), { flag: 'wx' });
  } catch (cause) {
    throw new Error(`${outputDirectory} cannot be written to (${(cause as NodeJS.ErrnoException).code}).`, { cause });
  }
  return drafts;
}
