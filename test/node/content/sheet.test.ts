import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import writeWorkbook from 'write-excel-file/universal';
import { parse } from 'yaml';
import { exportFacts } from '../../../scripts/sheet/export';
import { curatorProject, snapshotOf } from './command';

const FIRST = 'sites/place-0001/site.yaml';
const HOURS = `hours:
  source: made-up-survey
  open:
    - from: 09:00
      to: 18:00 # from the gate sign
  closed: {weekly: [mon]}`;

/** A project whose facts are exported, with the rows to edit and a way to import them again. */
async function exported(prepare = () => {}) {
  const project = curatorProject(5);
  prepare(project);
  const file = join(project.root, 'facts.csv');
  await exportFacts(project.contentDir, file);
  const rows = Papa.parse(readFileSync(file, 'utf8'), { header: true, skipEmptyLines: true }).data;
  const row = (site, fact) => rows.find((found) => found.site === `place-000${site}` && found.fact === fact);
  return {
    ...project,
    file,
    rows,
    row,
    set: (site, fact, cells) => Object.assign(row(site, fact), cells),
    before: snapshotOf(project.contentDir),
    importAs(saved = Papa.unparse(rows), flags = ['--yes']) {
      writeFileSync(file, saved);
      return project.run('import', 'facts.csv', ...flags);
    },
  };
}

/** As Korean Excel saves plain CSV: a letter that its code page lacks becomes a question mark. */
function inCp949(text) {
  const decoder = new TextDecoder('euc-kr');
  // One of the syllables that CP949 adds to EUC-KR.
  const codes = new Map([['똠', [0x8c, 0x63]]]);
  for (let lead = 0xb0; lead <= 0xc8; lead++) {
    for (let trail = 0xa1; trail <= 0xfe; trail++) codes.set(decoder.decode(Uint8Array.of(lead, trail)), [lead, trail]);
  }
  return Buffer.from(
    [...text].flatMap((letter) => codes.get(letter) ?? (letter < '\x80' ? letter : '?').charCodeAt(0)),
  );
}

const awkwardNotes = ({ edit }) => {
  edit(FIRST, /(toilet:[^]*?en: ).*/, `$1'=1+1, "by" the café – 2 m'`);
  edit(FIRST, /(parking:[^]*?en: ).*/, "$1|\n        '-5' is\n        the floor.");
};

test('a workbook holds only text, comes back untouched as no change, and takes an edit', async () => {
  const { run, root, contentDir, before, read } = await exported(awkwardNotes);
  expect(run('export').output).toContain('5 sites to facts.xlsx');
  expect(run('import', 'facts.xlsx', '--yes').output).toBe('The spreadsheet changes nothing.\n');
  expect(snapshotOf(contentDir)).toEqual(before);

  const workbook = join(root, 'facts.xlsx');
  const cells = await readSheet(workbook);
  expect(cells.flat()).toEqual(expect.arrayContaining(['064-000-0000', '=1+1, "by" the café – 2 m']));
  cells[1][3] = '(064) 000 1234';
  const saved = await writeWorkbook([
    { sheet: 'Notes', data: [['Ring round in May']] },
    { sheet: 'Facts', data: cells },
  ]).toBlob();
  writeFileSync(workbook, Buffer.from(await saved.arrayBuffer()));
  await expect(exportFacts(contentDir, workbook)).rejects.toThrow('exists and may hold edits');
  expect(run('import', 'facts.xlsx', '--yes').status).toBe(0);
  expect(read(FIRST)).toBe(before[FIRST].replace('064-000-0000', '064-000-1234'));
});

test('a CSV file has no cell that a spreadsheet would run', async () => {
  const { rows, row } = await exported(awkwardNotes);
  expect(row(1, 'toilet').note_en).toMatch(/^'=1\+1/);
  expect(rows.flatMap(Object.values).filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
});

test.each([
  ['Korean Excel', (rows) => inCp949(Papa.unparse(rows))],
  ["Excel's Unicode text", (rows) => Buffer.from(`\uFEFF${Papa.unparse(rows, { delimiter: '\t' })}`, 'utf16le')],
  [
    'a curator who sorted it, moved columns and added a title',
    (rows) => {
      const table = Papa.unparse(rows.toReversed(), {
        delimiter: ';',
        columns: Object.keys(rows[0]).reverse().slice(1),
      });
      return `Facts, January\n\n${table.replace(/.*/, (header) => header.toUpperCase().replaceAll('_', ' '))}\n;;;\n`;
    },
  ],
])('as saved by %s, only the edited lines change', async (_, save) => {
  const { rows, set, importAs, before, contentDir } = await exported((project) => {
    awkwardNotes(project);
    project.edit(FIRST, /hours: .*/, HOURS);
  });
  set(1, 'hours', { value: '9:00 ~ 17:30; Closed Monday', note_en: 'Ring first.', note_ko: '똠방 옆입니다.' });
  expect(importAs(save(rows))).toMatchObject({
    status: 0,
    output: expect.stringContaining('Saved 1 change to 1 site.'),
  });
  const edited = before[FIRST].replace('18:00', "'17:30'").replace(
    'stepFree:',
    '  note: { en: Ring first., ko: 똠방 옆입니다. }\n$&',
  );
  expect(snapshotOf(contentDir)).toEqual({ ...before, [FIRST]: edited });
});

test('import shows what it would add, change and remove, and saves only when told to', async () => {
  const { set, importAs, before, contentDir, read } = await exported();
  set(1, 'restArea', {
    value: '있음',
    note_en: 'Benches: two, #1 and #2.',
    note_ko: '의자.',
    sources: 'made-up-survey',
  });
  set(1, 'toilet', { value: 'Partial, conflict', sources: 'made-up-listing; made-up-survey' });
  set(1, 'phone', { value: '', sources: '' });

  const { output } = importAs(undefined, []);
  expect(output).toContain('place-0001 phone: removed\n  - value: 064-000-0000');
  expect(output).toContain('place-0001 toilet: changed\n  - value: yes\n  + value: partial, conflict');
  expect(output).toContain('place-0001 restArea: added\n  + value: yes');
  expect(snapshotOf(contentDir)).toEqual(before);

  importAs();
  const { phone, features } = parse(read(FIRST));
  expect(phone).toBeUndefined();
  expect(features.toilet).toMatchObject({
    value: 'partial',
    conflict: true,
    sources: ['made-up-listing', 'made-up-survey'],
  });
  expect(features.restArea).toMatchObject({ value: 'yes', note: { en: 'Benches: two, #1 and #2.' } });
  expect(importAs().output).toContain('changes nothing');
});

test('every bad row is named, and then even the good rows change nothing', async () => {
  const { rows, row, set, importAs, before, contentDir } = await exported();
  const add = (cells) => rows[rows.push({ ...row(5, 'phone'), ...cells }) - 1];
  set(5, 'phone', { value: '064-000-5555' });
  const faults = [
    [set(1, 'phone', { value: '640001234' }), 'write one number with hyphens'],
    [set(1, 'hours', { value: '9:00-5:00' }), 'use the 24-hour clock'],
    [set(1, 'toilet', { value: '' }), 'empty its notes and sources too'],
    [set(1, 'parking', { value: 'yes?' }), 'is not a choice here'],
    [set(1, 'rampOrLift', { sources: '' }), 'name at least one source'],
    [set(1, 'stepFree', { note_ko: '' }), 'the Korean translation is missing'],
    [set(2, 'hours', { value: '18:00-09:00' }), 'before it opens'],
    [set(2, 'parking', { sources: 'hearsay' }), '"hearsay" is not in sources.yaml'],
    [set(2, 'stepFree', { note_ko: '??? ??.' }), 'question marks'],
    [set(3, 'hours', { value: '09:00-25:00' }), 'write a time from 00:00 to 24:00'],
    [add({ value: '064-000-6666' }), 'changes this fact in another way'],
    [add({ site: 'atlantis' }), 'there is no site "atlantis"'],
    [add({ fact: 'sauna' }), '"sauna" is not a fact'],
  ];
  const { status, output } = importAs();
  expect(status).toBe(1);
  for (const [bad, message] of faults)
    expect(output).toMatch(new RegExp(`^facts.csv:${rows.indexOf(bad) + 2}: .*${message}`, 'm'));
  expect(output).toContain(`${faults.length} problems. No file was changed.`);
  expect(snapshotOf(contentDir)).toEqual(before);
});

test("an old spreadsheet never undoes a colleague's later edit", async () => {
  const { edit, read, set, importAs } = await exported();
  edit(FIRST, '18:00', '16:00');
  set(1, 'phone', { value: '064-000-7777' });
  expect(importAs().status).toBe(0);
  expect(read(FIRST)).toMatch(/064-000-7777[^]*16:00/);

  set(1, 'hours', { value: '09:00-17:00' });
  expect(importAs()).toMatchObject({ status: 1, output: expect.stringContaining('has changed since the export') });
});

test.each([
  ['a missing column', (csv) => csv.replace('note_ko', 'memo'), 'No header row has the columns "note_ko"'],
  ['an open quotation mark', (csv) => `${csv}\r\nplace-0001,"Cape`, 'Line 67 has a quotation mark'],
  ['its end cut off', (csv) => csv.slice(0, csv.indexOf('064-000-0000')), 'fewer cells than the header'],
  ['a broken workbook inside', () => 'PK\x03\x04 and no more', 'The file is damaged'],
])('a file with %s is refused', async (_, spoil, message) => {
  const { rows, importAs } = await exported();
  expect(importAs(spoil(Papa.unparse(rows)))).toMatchObject({ status: 1, output: expect.stringContaining(message) });
});

test('a file over the limit is refused unread', async () => {
  const { file, run } = await exported();
  truncateSync(file, 3e9);
  expect(run('import', 'facts.csv').output).toBe('facts.csv: The file is over the limit of 10 MB.\n');
});

test('a field that the spreadsheet does not show outlives an edit of its fact', async () => {
  const { set, importAs, before, read } = await exported(({ edit }) =>
    edit(FIRST, 'extent: main', '$&\n  companion: true'),
  );
  set(1, 'stepFree', { value: 'Outdoor only' });
  importAs();
  expect(read(FIRST)).toBe(before[FIRST].replace('extent: main', 'extent: outdoorOnly'));
});
