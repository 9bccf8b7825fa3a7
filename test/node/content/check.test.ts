import { cpSync, existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { findImpossibleHours } from '../../../scripts/content/check-hours';
import { loadContent } from '../../../scripts/content/load';
import { writeReport } from '../../../scripts/content/report';
import { draftRelease } from '../../../scripts/publish/draft';
import { curatorProject } from './command';

const siteFile = (number) => `sites/place-000${number}/site.yaml`;

test('check names every problem at once, by file and line, and publish then writes nothing', () => {
  const { edit, read, write, run, contentDir, publishDir } = curatorProject(5);
  const expected = [];
  function spoil(path, from, to, message) {
    edit(path, from, to);
    const line = read(path).split(to, 1)[0].split('\n').length;
    expected.push(new RegExp(`^content/${path}:${line}: .*${message}`, 'm'));
  }
  spoil(siteFile(1), 'type: nature', 'type: castle', '"castle" is not a choice here; use nature, beach');
  spoil(siteFile(1), /position: .*/, 'position: [37.5665, 126.978]', 'is off the island');
  spoil(siteFile(1), 'from: 09:00, to: 18:00', 'from: 18:00, to: 09:00', 'closes at 09:00, before it opens');
  spoil(siteFile(1), /phone: .*/, 'phone: { number: 064-000-0000 }', 'this fact has no source');
  spoil(siteFile(1), /name: .*/, 'name: { en: Alone }', 'the Korean translation is missing');
  spoil(siteFile(2), /sources: .*/, 'sources: [hearsay]', '"hearsay" is not in sources.yaml');
  spoil(siteFile(2), /ko: 제주시 예시로 2/, 'ko: To do', 'this text has no Hangul');
  spoil(siteFile(3), 'setting: outdoor', 'setting: in: out', 'put text that holds a colon in quotes');
  spoil(siteFile(4), 'phone:', 'telephone:', 'there is no such field');
  spoil(siteFile(4), "'4 Yesi-ro, Jeju City'", '4 Yesi-ro, Jeju City', 'put the whole text in quotes');
  spoil('facilities/public.yaml', /position: .*/, 'position: [126.5, 33.4]', 'the two are swapped');
  spoil('facilities/public.yaml', 'id: public-3', 'id:  public-1', 'already used in content/facilities/public.yaml:1');
  rmSync(join(contentDir, 'sites/place-0001/cover.svg'));
  edit('sites/place-0002/cover.svg', 'height="800"', 'height="1200"');
  write('sites/place-0004/cover.svg', 'not a picture');
  expected.push(
    /place-0001: the site has no picture/,
    /place-0002\/cover.svg: the picture is 1200 × 1200; it must be 1200 × 800/,
    /place-0004\/cover.svg: this cannot be read as a picture/,
    /exactly 110 barrier-free sites/,
    /at least 55 barrier-free sites need a recorded narration/,
  );

  for (const command of ['check', 'publish']) {
    const { status, output } = run(command);
    expect(status).toBe(1);
    for (const pattern of expected) expect(output).toMatch(pattern);
    expect(output).toContain(`\n${expected.length} problems.`);
  }
  expect(existsSync(publishDir)).toBe(false);
});

test.each([
  ['a copied folder', ({ dir }) => cpSync(dir, `${dir}-b`, { recursive: true }), '"Invented Place 1" is already used'],
  ['a folder named with a space', ({ dir }) => renameSync(dir, `${dir} b`), "a site's folder is its id"],
  ['route.yml', ({ dir }) => renameSync(`${dir}/route.yaml`, `${dir}/route.yml`), 'name this file route.yaml'],
  ['a field given twice', ({ edit }) => edit(siteFile(1), /$/, 'type: park\n'), 'this name is used twice'],
  [
    'yes with a conflict',
    ({ edit }) => edit(siteFile(1), 'value: yes', 'value: yes\n    conflict: true'),
    'cannot be yes',
  ],
  ['an empty file', ({ write }) => write(siteFile(1), '# later\n'), 'the file is empty'],
  ['a file in CP949', ({ write }) => write(siteFile(1), Buffer.from('c1a6c1d6', 'hex')), 'the file is not UTF-8'],
  ['a huge file', ({ write }) => write(siteFile(1), Buffer.alloc(3e6)), 'the file is over 2 MB'],
  ['a cover with no alt text', ({ write }) => write('sites/place-0001/scene.yaml', { alt: { ko: '언덕' } }), 'English'],
])('%s is one problem', async (_, spoil, message) => {
  const project = curatorProject(1);
  spoil({ ...project, dir: join(project.contentDir, 'sites/place-0001') });
  const { findings } = await loadContent(project.contentDir);
  expect(findings.problems.map((problem) => problem.message)).toEqual([expect.stringContaining(message)]);
});

test('a file saved by Notepad or on a Mac reads the same', async () => {
  const { contentDir, read, write } = curatorProject(1);
  const before = (await loadContent(contentDir)).sites[0].site;
  write(siteFile(1), `\uFEFF${read(siteFile(1)).replaceAll('\n', '\r\n').normalize('NFD')}`);
  expect((await loadContent(contentDir)).sites[0].site).toEqual(before);
});

const span = (from, to, rest = {}) => ({ from, to, ...rest });

test.each([
  [{ open: [span('00:00', '00:00')] }, 'all day is 00:00 to 24:00'],
  [{ open: [span('09:00', '18:00', { lastEntry: '18:30' })] }, 'last entry'],
  [{ open: [span('09:00', '18:00', { lastEntry: '05:00' })] }, 'last entry'],
  [{ open: [span('09:00', '18:00'), span('09:00', '19:00', { months: [7] })] }, 'overlaps'],
  [{ open: [span('09:00', '18:00', { days: ['mon'] })], closed: { weekly: ['mon'] } }, 'closed on every day'],
  [{ always: true, open: [span('09:00', '18:00')] }, 'not both'],
  [{ always: true, closed: { dates: ['02-30'] } }, 'not a day of the year'],
  [{ always: true, closed: { dates: ['2027-02-29'] } }, 'not a day of the year'],
])('%j is impossible', (hours, message) => {
  expect(findImpossibleHours(hours).map((remark) => remark.message)).toEqual([expect.stringContaining(message)]);
});

test.each([
  { open: [span('18:00', '02:00', { lastEntry: '01:00' })] },
  { open: [span('09:00', '12:00'), span('12:00', '24:00')], closed: { dates: ['02-29'] } },
  { closed: { weekly: ['mon'] } },
])('%j is possible', (hours) => expect(findImpossibleHours(hours)).toEqual([]));

test('new starts a site that passes once its blanks are filled, and never overwrites one', async () => {
  const { run, read, write, contentDir } = curatorProject(1);
  expect(run('new', 'fresh-cape').status).toBe(0);
  const problems = async () => (await loadContent(contentDir)).findings.problems.map(({ message }) => message);
  expect(await problems()).toEqual(
    expect.arrayContaining(['name › ko: the Korean translation is missing', 'position: this is missing']),
  );

  const answers = {
    en: 'Cape',
    ko: '곶',
    type: 'park',
    setting: 'mixed',
    position: '[33.4, 126.5]',
    extent: 'main',
    sources: '[made-up-survey]',
  };
  for (const file of ['sites/fresh-cape/site.yaml', 'sites/fresh-cape/scene.yaml']) {
    write(
      file,
      read(file).replace(/^ *(\w+):/gm, (blank, field) => `${blank} ${answers[field] ?? ''}`),
    );
  }
  write('sites/fresh-cape/cover.svg', read('sites/place-0001/cover.svg'));
  expect(run('new', 'fresh-cape')).toMatchObject({ status: 1, output: expect.stringContaining('already a site') });
  expect(run('new', '../outside')).toMatchObject({
    status: 1,
    output: expect.stringContaining("cannot be a site's id"),
  });
  expect(await problems()).toEqual([]);
});

test('report shows coverage and what to survey next', async () => {
  const { run, edit, options } = curatorProject(5);
  edit(siteFile(1), 'value: partial', 'value: partial\n    conflict: true');
  const { status, output } = run('report');
  expect(status).toBe(0);
  expect(output).toMatch(/hours +4 of 5\n/);
  expect(output).toMatch(/toilet known +4 of 5 +2 yes, 1 partial, 1 no/);
  expect(output).toMatch(/Not surveyed.*\n +place-0002 +toilet\n +place-0005 +rentalWheelchair, hours/);
  expect(output).toMatch(/Sources disagree\n +place-0001 +parking/);
  expect(output).toMatch(/Oldest facts\n +place-0001 +2019 +toilet, rentalWheelchair/);
  expect(output).toMatch(/Unmeasured routes\n +place-0004 +no route\n +place-0002 +no reading\n\n/);

  const { content, catalogue } = await draftRelease(options);
  const { until } = catalogue.holidays;
  const reportAt = (time) => writeReport(content, catalogue, { now: new Date(`${until}T${time}Z`), most: 1 });
  expect(reportAt('14:59')).toContain(`run out on ${until}, in 0 days. Run "npm install`);
  expect(reportAt('15:00')).toContain(`ran out on ${until}`);
});

test('--help lists the commands', () => {
  const { output } = curatorProject(0).run('--help');
  for (const name of ['new', 'check', 'export', 'import', 'import-survey', 'report', 'publish', 'releases', 'rollback']) {
    expect(output).toContain(`\n  ${name} `);
  }
});
