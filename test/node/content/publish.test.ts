import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, rmSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { publish } from '../../../scripts/publish';
import { listReleases } from '../../../scripts/publish/releases';
import { rollback } from '../../../scripts/publish/rollback';
import { createServer } from '../../../server/app';
import { ask, newKey, typescript } from '../server/harness';
import { curatorProject, snapshotOf } from './command';

const closeAt = ({ edit }, time) => edit('sites/place-0001/site.yaml', /to: \d\d:\d\d/, `to: ${time}`);
const redraw = ({ edit }, radius) => edit('sites/place-0001/cover.svg', / r="\d+"/, ` r="${radius}"`);

/** The catalogue that a server gives out, after making sure that all its media is whole. */
async function served({ publishDir }) {
  const app = createServer({ publishDir, signingKeys: [newKey()] });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const catalogue = (await ask(origin, '/catalogue.json').finally(() => app.close())).json();
  for (const [path, { bytes }] of Object.entries(catalogue.media))
    expect(statSync(join(publishDir, path)).size).toBe(bytes);
  return { ...catalogue, closes: catalogue.sites[0].hours[0].close };
}

test('unchanged content makes no release, even after a comment is added', async () => {
  const project = curatorProject(2);
  const { version } = await publish(project.options);
  const before = snapshotOf(project.publishDir);
  project.edit('sites/place-0001/site.yaml', /^/, '# Checked by phone.\n');
  expect(await publish(project.options)).toMatchObject({ version, changed: false });
  expect(snapshotOf(project.publishDir)).toEqual(before);
});

test('a change raises the version and dates only its own site, even if the clock was put back', async () => {
  const project = curatorProject(2);
  const first = await publish(project.options);
  project.edit('sites/place-0002/site.yaml', 'value: no', 'value: partial');
  const second = await publish({ ...project.options, now: new Date('2020-01-01') });
  expect(second).toMatchObject({ version: first.version + 1, changedSites: ['place-0002'] });
  expect(second.catalogue.sites.map((site) => site.updatedAt)).toEqual([
    first.catalogue.publishedAt,
    '2020-01-01T00:00:00.000Z',
  ]);
});

test('the version also rises on a new server that has seen no release', async () => {
  const [old, fresh] = [curatorProject(1), curatorProject(1)];
  await publish(old.options);
  closeAt(old, '17:00');
  const { version } = await publish(old.options);
  expect((await publish(fresh.options)).version).toBeGreaterThan(version);
});

test('the counts of sites and narrations are enforced', async () => {
  const { options } = curatorProject(2);
  const narrateOne = async ({ id }, { add }) =>
    id.endsWith('1') ? { narrationPath: await add('a.m4a', Buffer.from('a')) } : {};
  const withCounts = (counts) => publish({ ...options, parts: [narrateOne], counts });
  await expect(withCounts(undefined)).rejects.toThrow(/exactly 110.*there are 2\n.*at least 55.*1 have one/);
  await expect(withCounts({ sites: 1 })).rejects.toThrow('exactly 1 barrier-free');
  await expect(withCounts({ narrations: 2 })).rejects.toThrow('at least 2');
  expect((await withCounts({ sites: 2, narrations: 1 })).changed).toBe(true);
});

test('two publishes at once make one release', async () => {
  const { options, publishDir } = curatorProject(2);
  const results = await Promise.all([publish(options), publish(options)]);
  expect(results.map(({ changed }) => changed).sort()).toEqual([false, true]);
  expect(await listReleases(publishDir)).toHaveLength(1);
});

test.each([
  ['after', 'media', '18:00'],
  ['before', 'releases', '18:00'],
  ['after', 'releases', '17:00'],
])('killed %s a move into %s, a publish has happened wholly or not at all', async (moment, folder, closes) => {
  const project = curatorProject(1);
  const { options, publishDir } = project;
  await publish(options);
  closeAt(project, '17:00');
  redraw(project, 30);

  const args = [JSON.stringify(options), moment, join(publishDir, folder)];
  expect(spawnSync(process.execPath, [...typescript('test/node/content/killed-publish.ts'), ...args]).signal).toBe(
    'SIGKILL',
  );
  expect((await served(project)).closes).toBe(closes);

  // Stands for the few seconds that the dead process's lock takes to go stale.
  utimesSync(join(publishDir, '.lock'), 0, 0);
  await publish(options);
  expect((await served(project)).closes).toBe('17:00');
  expect(readdirSync(publishDir)).toEqual(['media', 'releases']);
});

test('media stays while a recent release names it', async () => {
  const project = curatorProject(1);
  const publishOn = (day) => publish({ ...project.options, now: new Date(Date.UTC(2030, 0, day)) });
  const firstPicture = join(project.publishDir, (await publishOn(1)).catalogue.sites[0].photoPath);
  redraw(project, 30);
  for (let day = 100; day < 112; day++) {
    closeAt(project, `17:${day - 90}`);
    await publishOn(day);
  }
  expect(existsSync(firstPicture)).toBe(true);

  closeAt(project, '16:00');
  await publishOn(200);
  expect(existsSync(firstPicture)).toBe(false);
  expect(await listReleases(project.publishDir)).toHaveLength(10);
  expect((await served(project)).closes).toBe('16:00');
});

test('rollback steps back a release at a time, or to a named one, always under a higher version', async () => {
  const project = curatorProject(1);
  let newest;
  for (const time of ['15:00', '16:00', '17:00']) {
    closeAt(project, time);
    newest = (await publish(project.options)).version;
  }
  const content = snapshotOf(project.contentDir);
  let last = newest;
  async function closesAfter(...args) {
    expect(project.run('rollback', ...args)).toMatchObject({
      status: 0,
      output: expect.stringContaining('place-0001'),
    });
    const { version, closes } = await served(project);
    expect(version).toBeGreaterThan(last);
    last = version;
    return closes;
  }

  expect([await closesAfter(), await closesAfter()]).toEqual(['16:00', '15:00']);
  expect(project.run('rollback')).toMatchObject({ status: 1, output: expect.stringContaining('no earlier release') });
  expect(await closesAfter(String(newest))).toBe('17:00');
  expect(project.run('releases').output).toMatch(new RegExp(`\n${last} .* \\(restores ${newest}\\) \\(current\\)\n`));
  expect(snapshotOf(project.contentDir)).toEqual(content);
});

test('rollback refuses a release whose media is gone, and publish puts lost media back', async () => {
  const project = curatorProject(1);
  await publish(project.options);
  redraw(project, 30);
  const { version } = await publish(project.options);
  rmSync(join(project.publishDir, 'media'), { recursive: true });

  await expect(rollback(project.options)).rejects.toThrow('which is gone');
  await publish(project.options);
  expect((await served(project)).version).toBe(version);
});
