import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import Papa from 'papaparse';
import { expect, test } from './support/fixtures';

const SITE_ID = 'national-museum';
const FRIDAY_MORNING = '2027-01-08T02:00Z';

let projectDirectory: string;

test.beforeEach(async () => {
  projectDirectory = await mkdtemp(join(tmpdir(), 'jeongnang-curating-'));
});
test.afterEach(() => rm(projectDirectory, { recursive: true, force: true }));

/** Runs `npm run content --` asynchronously, because the backend shares this process. */
const runContentCommand = (...args: string[]) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/index.ts', ...args]);

async function setHoursInSheet(sheetFile: string, hours: string) {
  const { data: rows } = Papa.parse(await readFile(sheetFile, 'utf8'), { header: true, skipEmptyLines: true });
  rows.find(({ site, fact }) => site === SITE_ID && fact === 'hours').value = hours;
  await writeFile(sheetFile, Papa.unparse(rows));
}

test('a changed opening time reaches an open app on its next launch and can be rolled back', async ({
  page,
  backend,
}) => {
  test.slow();
  const [contentDir, publishDir, sheetFile] = ['content', 'published', 'facts.csv'].map((name) =>
    join(projectDirectory, name),
  );
  const publishContent = () => runContentCommand('publish', '--content', contentDir, '--published', publishDir);
  const todayRow = page.getByText('Today', { exact: true }).locator('..');

  await test.step('open the app on the first release', async () => {
    // The videos are large, and a release does not need them.
    await cp('content', contentDir, { recursive: true, filter: (path) => !/[\\/](docent|view360)\./.test(path) });
    await publishContent();
    await backend.start({ publishDir });
    await page.clock.setFixedTime(FRIDAY_MORNING);
    await page.goto(`/site/${SITE_ID}?tab=info`);
    await expect(todayRow).toContainText('09:00–18:00');
  });

  await test.step('change the hours in the spreadsheet, publish and relaunch', async () => {
    await runContentCommand('export', sheetFile, '--content', contentDir);
    await setHoursInSheet(sheetFile, '10:15-16:45');
    await runContentCommand('import', sheetFile, '--yes', '--content', contentDir);
    await publishContent();
    await page.reload();
    await expect(todayRow).toContainText('10:15–16:45');
  });

  await test.step('roll back and relaunch', async () => {
    await runContentCommand('rollback', '--published', publishDir);
    await page.reload();
    await expect(todayRow).toContainText('09:00–18:00');
  });
});
