import { encode } from 'iconv-lite';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import writeWorkbook from 'write-excel-file/universal';
import { loadContent } from '../../../scripts/content/load';
import { writeContentFile } from '../../support/content-folder';
import { curatorProject } from '../content/command';
import { formatSurvey, importContents, importRows, LAYOUTS, positionRows } from './invented-survey';

const ROWS = [
  { name: '주차장' },
  { name: '오르막', detail: '경사 4˚, 길이 25m' },
  { name: '전망대', detail: '계단 7개' },
];
const EXPECTED_POINTS = [
  { row: 2 },
  { row: 3, slope: { degrees: 4, direction: 'up', lengthM: 25 } },
  { row: 4, obstacles: [{ kind: 'steps', count: 7 }] },
];
const TWO_COURSES = formatSurvey(
  [{ course: 3 }, { course: '' }, { course: '7/1' }, { course: '7/1' }],
  LAYOUTS.courses,
);

test.each(Object.keys(LAYOUTS))('the %s layout gives the expected points', async (layout) => {
  expect((await importRows(ROWS, LAYOUTS[layout])).points).toMatchObject(EXPECTED_POINTS);
});

async function createWorkbook() {
  const records = positionRows(ROWS).map(LAYOUTS.places);
  const workbook = writeWorkbook([Object.keys(records[0]), ...records.map(Object.values)]);
  return Buffer.from(await (await workbook.toBlob()).arrayBuffer());
}

const formatWithDelimiter = (delimiter) => formatSurvey(ROWS, LAYOUTS.places, { delimiter });

test.each([
  ['CP949', () => encode(formatSurvey(ROWS), 'cp949')],
  ['UTF-8 with a byte order mark', () => `\uFEFF${formatSurvey(ROWS)}`],
  ['tab-separated UTF-16', () => encode(formatWithDelimiter('\t'), 'utf-16le', { addBOM: true })],
  ['semicolons and decimal commas', () => formatWithDelimiter(';').replaceAll('.', ',')],
  ['decomposed Hangul', () => formatSurvey(ROWS).normalize('NFD')],
  ['a workbook', createWorkbook],
])('a survey saved as %s gives the expected points', async (_name, createContents) => {
  const [{ points }] = await importContents(await createContents());
  expect(points).toMatchObject(EXPECTED_POINTS);
});

test('a slope in an unknown column is read', async () => {
  const { points } = await importRows(ROWS, ({ lat, lng, name, detail }) => ({
    위도: lat,
    경도: lng,
    비고: `${name} ${detail}`,
  }));
  expect(points).toMatchObject(EXPECTED_POINTS);
});

test('a sorted sheet is read in the order of its sequence column', async () => {
  const { points } = await importRows([{ sequence: 3 }, { sequence: 1 }, { sequence: 2 }], LAYOUTS.numbered);
  expect(points.map(({ row }) => row)).toEqual([3, 4, 2]);
});

test('each course of a survey gets its own draft', async () => {
  const drafts = await importContents(TWO_COURSES);
  expect(drafts.map(({ file, points }) => [basename(file), points.map(({ row }) => row)])).toEqual([
    ['survey.course-3.draft.yaml', [2, 3]],
    ['survey.course-7-1.draft.yaml', [4, 5]],
  ]);
});

test('a row of units under the header starts no course', async () => {
  const survey = formatSurvey([{ lat: '도', lng: '도', course: '번호' }, {}, {}], LAYOUTS.courses);
  expect(await importContents(survey)).toHaveLength(1);
});

test.each([
  ['an empty file', '', 'No header row has the columns "위도", "경도"'],
  ['a survey of one row', formatSurvey([{}]), 'needs two rows with a position'],
  ['a survey of one point listed twice', formatSurvey([{}, { eastM: 0.5 }]), 'needs two points'],
  [
    'rounded coordinates',
    formatSurvey([
      { lat: 33.3, lng: 126.35 },
      { lat: 33.301, lng: 126.351 },
    ]),
    'positions are rounded',
  ],
])('%s is rejected', async (_name, contents, expectedMessage) => {
  await expect(importContents(contents)).rejects.toThrow(expectedMessage);
});

describe('the import-survey command', () => {
  const ROUTE_FILE = 'sites/place-0001/route.yaml';
  let project, result, draft;
  beforeAll(() => {
    project = curatorProject(1);
    writeContentFile(join(project.root, 'cape.csv'), formatSurvey(ROWS));
    result = project.run('import-survey', 'cape.csv');
    draft = readFileSync(join(project.root, 'drafts/cape.draft.yaml'), 'utf8');
  });

  const fillBlanks = (text) =>
    text.replace('source:', 'source: made-up-survey').replace(/en:$/gm, 'en: Gate').replace(/ko:$/gm, 'ko: 대문');

  test('lists the questions by row', () => {
    expect(result).toEqual({ status: 0, output: expect.stringContaining('Row 4: it mentions steps') });
  });

  test('writes a draft that fails the check while a question is open', async () => {
    project.write(ROUTE_FILE, fillBlanks(draft));
    const { findings } = await loadContent(project.contentDir);
    expect(findings.problems).toMatchObject([{ message: expect.stringContaining('not decided yet') }]);
  });

  test('writes a draft that compiles once it is finished', async () => {
    project.write(ROUTE_FILE, fillBlanks(draft).replace(/.*# DECIDE.*\n/g, ''));
    const { findings, sites } = await loadContent(project.contentDir);
    expect(findings.problems).toEqual([]);
    expect(sites[0].route.segments).toContainEqual(expect.objectContaining({ slopePct: 6.99, lengthM: 25, row: 3 }));
  });

  test('writes no draft when one of them exists', () => {
    const editedFile = join(project.root, 'edited/trail.course-7-1.draft.yaml');
    writeContentFile(editedFile, 'my edits');
    writeContentFile(join(project.root, 'trail.csv'), TWO_COURSES);
    expect(project.run('import-survey', 'trail.csv', '--output', 'edited').status).toBe(1);
    expect(readdirSync(join(project.root, 'edited'))).toEqual([basename(editedFile)]);
    expect(readFileSync(editedFile, 'utf8')).toBe('my edits');
  });
});
