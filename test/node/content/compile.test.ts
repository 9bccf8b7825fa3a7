import fc from 'fast-check';
import { createHash, randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { compileHolidays } from '../../../scripts/compile/holidays';
import { compileSchedule, summariseWeek } from '../../../scripts/compile/hours';
import { compileSite } from '../../../scripts/compile/site';
import { publish } from '../../../scripts/publish';
import { picturePart } from '../../../scripts/publish/parts/picture';
import { inventedSite } from '../../support/content-folder';
import { curatorProject } from './command';

const weekOf = (hours) =>
  summariseWeek(compileSchedule(hours)).map(({ day, open, close }) => `${day} ${open}-${close}`);
const onSunday = (from, to, months) => ({ days: ['sun'], from, to, months });

describe('the weekly summary', () => {
  test.each([
    ['a lunch break', [onSunday('13:00', '18:00'), onSunday('09:00', '12:00')], ['0 09:00-12:00', '0 13:00-18:00']],
    ['seasons', [onSunday('08:00', '17:00', [1]), onSunday('09:00', '19:00', [7])], ['0 09:00-17:00']],
    ['nights', [onSunday('18:00', '02:00', [1]), onSunday('19:00', '01:00', [7])], ['0 19:00-01:00']],
    [
      'seasons that share no hour',
      [onSunday('06:00', '09:00', [1]), onSunday('18:00', '24:00', [7, 8])],
      ['0 18:00-24:00'],
    ],
  ])('of %s', (_, open, rows) => expect(weekOf({ open })).toEqual(rows));

  test('has no row for a closed day, or where only closures are known', () => {
    const closed = { weekly: ['sun', 'mon', 'tue', 'wed', 'thu'] };
    expect(weekOf({ always: true, closed })).toEqual(['5 00:00-24:00', '6 00:00-24:00']);
    expect(weekOf({ closed })).toEqual([]);
  });

  test('runs from the latest opening to the earliest closing of any season', () => {
    const hour = (min, max) => fc.integer({ min, max }).map((value) => `${String(value).padStart(2, '0')}:00`);
    const seasons = fc.array(fc.tuple(hour(0, 11), hour(12, 24)), { minLength: 1, maxLength: 12 });
    const holds = fc.property(seasons, (times) => {
      const open = times.map(([from, to], index) => onSunday(from, to, [index + 1]));
      const [opens, closes] = [0, 1].map((end) => times.map((pair) => pair[end]).sort());
      expect(weekOf({ open })).toEqual([`0 ${opens.at(-1)}-${closes[0]}`]);
    });
    fc.assert(holds, { seed: 1 });
  });
});

describe("a site's facilities", () => {
  const toilet = { kind: 'toilet', name: { en: 'Gate toilet', ko: '화장실' }, position: [33.31, 126.36], source: 's' };
  function toilets(value, facilities) {
    const site = inventedSite(0);
    const features = { toilet: { ...site.features.toilet, value } };
    return compileSite('cape', { ...site, features, facilities }).facilities;
  }
  const atPin = { siteId: 'cape', accessible: true, approximate: true, lat: 33.3, lng: 126.35 };

  test('an accessible toilet of unknown place sits at the pin, and no other toilet is taken for it', () => {
    expect(toilets('yes', [toilet])).toMatchObject([
      { accessible: undefined, approximate: undefined, lat: 33.31 },
      atPin,
    ]);
    expect(toilets('yes', [{ ...toilet, accessible: true, position: undefined }])).toMatchObject([atPin]);
  });

  test.each(['partial', 'no'])('a toilet that is %s adds none', (value) => expect(toilets(value, [])).toEqual([]));
});

test('each lunar festival has its three days, and a substitute holiday is only public', () => {
  const { days, until } = compileHolidays();
  const kinds = Object.entries(days).flatMap(([date, list]) => (date.startsWith(until.slice(0, 4)) ? [list] : []));
  expect(kinds.every((list) => list[0] === 'public')).toBe(true);
  expect(kinds.flatMap((list) => list.slice(1)).join(' ')).toBe(
    'seollalEve seollal seollalNext chuseokEve chuseok chuseokNext',
  );
});

test('a fact carries its source, and what no source says has no record', async () => {
  const { sites, accessibility, routes, sources } = (await publish(curatorProject(5).options)).catalogue;
  expect(sites[0]).toMatchObject({ routeId: routes[0].id, hoursSource: 'made-up-survey', ko: { name: '지어낸 곳 1' } });
  expect(sites[3]).toMatchObject({ routeId: null, schedule: { monthDays: [2, 7, 12, 17, 22, 27] } });
  expect(sites[4]).toMatchObject({ hours: [], schedule: undefined });
  const rows = accessibility.filter(({ siteId }) => siteId === sites[0].id);
  expect(rows.map(({ feature }) => feature)).not.toContain('restArea');
  expect(sources.find(({ id }) => id === rows[0].source)).toMatchObject({ title: 'Made-up listing', date: '2019' });
});

test('a grainy photo becomes a header and a small thumbnail, under their hashes and without its camera data', async () => {
  const { options, write, publishDir } = curatorProject(1);
  const noise = sharp(randomBytes(300 * 200 * 3), { raw: { width: 300, height: 200, channels: 3 } });
  write(
    'sites/place-0001/cover.jpg',
    await noise
      .resize(1500)
      .withExif({ IFD0: { Make: 'Camera' } })
      .jpeg()
      .toBuffer(),
  );
  const [site] = (await publish(options)).catalogue.sites;

  for (const [path, size] of Object.entries({ [site.photoPath]: [1200, 800], [site.thumbnailPath]: [300, 300] })) {
    const bytes = readFileSync(join(publishDir, path));
    const { width, height, format, exif } = await sharp(bytes).metadata();
    expect([width, height, format, exif]).toEqual([...size, 'webp', undefined]);
    expect(path).toContain(createHash('sha256').update(bytes).digest('hex').slice(0, 12));
  }
  expect(readFileSync(join(publishDir, site.thumbnailPath)).length).toBeLessThanOrEqual(15_000);
  expect(site).toMatchObject({
    photoColor: expect.stringMatching(/^#([78].){3}$/),
    ko: { photoAlt: '해 아래 푸른 언덕.' },
  });
});

test("a later media part takes precedence, with its credit, and the earlier part's file is left out", async () => {
  const { options, write } = curatorProject(1);
  write('sites/place-0001/photo.jpg', 'photo');
  const photoPart = async ({ dir }, { add, findings }) => {
    findings.warn({ file: dir }, 'the photo is old');
    return { photoPath: await add('photo.jpg', { file: join(dir, 'photo.jpg') }, 'Nobody, CC0') };
  };
  const { catalogue, warnings } = await publish({ ...options, parts: [picturePart, photoPart] });
  const [{ photoPath, thumbnailPath }] = catalogue.sites;
  expect(catalogue.media).toEqual({
    [photoPath]: { bytes: 5, credit: 'Nobody, CC0' },
    [thumbnailPath]: expect.anything(),
  });
  expect(warnings).toMatchObject([{ message: 'the photo is old' }]);
});
