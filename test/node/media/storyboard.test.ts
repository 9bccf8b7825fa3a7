import { compileSite } from '../../../scripts/compile/site';
import { buildStoryboard, listLines } from '../../../scripts/docent/storyboard';
import { fitSpeech } from '../../../scripts/docent/timing';
import { routeFile } from '../../../scripts/formats/route-file';
import { siteFile } from '../../../scripts/formats/site-file';
import { inventedRoute, inventedSite } from '../../support/content-folder';

const createFact = (en: string, ko = '안내문입니다.') => ({ note: { en, ko }, sources: ['made-up-survey'] });
const createObstacle = (en: string, ko?: string) => ({ kind: 'stairs', avoidable: true, ...createFact(en, ko) });
const createFeatures = (values: Record<string, string>) =>
  Object.fromEntries(Object.entries(values).map(([feature, value]) => [feature, { value, ...createFact('A note.') }]));

function buildScript(overrides = {}, route?: object) {
  const site = siteFile.parse({
    ...inventedSite(0),
    name: { en: 'Yesi Garden', ko: '예시정원' },
    description: { en: 'Yesi Garden is a walled orchard.', ko: '돌담을 두른 과수원입니다.' },
    ...overrides,
  });
  const lines = listLines(buildStoryboard(compileSite('yesi', site, route && routeFile.parse(route))));
  return { en: lines.map(({ en }) => en).join(' '), ko: lines.map(({ ko }) => ko).join(' ') };
}

test('each language names the site once', () => {
  const { en, ko } = buildScript();
  expect(en).toMatch(/^Yesi Garden is a walled orchard\. It lies \d+ km/);
  expect(ko).toMatch(/^예시정원입니다\. 돌담을 두른 과수원입니다\./);
});

test('only a feature whose value is yes is promised', () => {
  const { en, ko } = buildScript({ features: createFeatures({ toilet: 'partial', parking: 'no', rampOrLift: 'yes' }) });
  expect(en).toContain(
    'It has a ramp or lift. Toilet access is limited or uncertain. There is no accessible parking. Other facilities are not surveyed.',
  );
  expect(ko).toContain(
    '경사로 또는 승강기가 있습니다. 장애인 화장실은 제약이 있거나 확인이 필요합니다. 장애인 주차구역은 없습니다. 그 밖의 편의시설은 조사되지 않았습니다.',
  );
});

test('a site without surveyed features claims neither presence nor absence', () => {
  const { en } = buildScript({ features: {} });
  expect(en).toMatch(/Toilet access, .* are not surveyed\./);
  expect(en).not.toMatch(/It has|There is no/);
});

test.each([
  ['no route', undefined, 'This site has no surveyed route.'],
  ['a route without readings', inventedRoute(1), 'its slope was not measured.'],
  ['a route with readings of 4°', inventedRoute(0), 'its steepest reading is 7.0%.'],
  [
    'a partial route',
    { ...inventedRoute(0), coverage: { en: 'Half.', ko: '절반.' } },
    'may not cover the whole visit.',
  ],
])('describes %s', (_name, route, expected) => {
  expect(buildScript({}, route).en).toContain(expected);
});

test('a long script drops the farewell and keeps the whole obstacle note', () => {
  const note = `${'The gate has a long flight of steps. '.repeat(9)}Use the side door.`;
  const { en } = buildScript({ obstacle: createObstacle(note) });
  expect(en).toContain(note);
  expect(en).not.toContain('check before you go');
});

test.each([
  ['Ring 064-000-1234 for the ramp.', undefined],
  ['The ramp is put out at 09:30.', undefined],
  ['The ramp is removed at 5 pm.', undefined],
  ['The side gate is closed on Mondays.', undefined],
  ['Use the side gate.', '옆문은 6시까지 엽니다.'],
])('a note with hours or a phone number is replaced by its hazard: %s', (note, koreanNote) => {
  const { en } = buildScript({ obstacle: createObstacle(note, koreanNote) });
  expect(en).not.toContain(note);
  expect(en).toContain('Watch for stairs.');
});

test('a description sentence about hours is skipped', () => {
  const description = { en: 'It stays open after dark. It has a pond.', ko: '밤에도 엽니다. 연못이 있습니다.' };
  expect(buildScript({ description }).en).toMatch(/^Yesi Garden\. It has a pond\./);
});

test.each([12, 29.9, 37, 44, 55])('%d s of speech fits a video of 30 to 45 s', (speechS) => {
  const { lengthS, delayS, tempo } = fitSpeech([{ text: 'Hello.', startS: 0, endS: speechS }]);
  expect(lengthS).toBeGreaterThan(30);
  expect(lengthS).toBeLessThan(45);
  expect(delayS + speechS / tempo).toBeLessThan(lengthS);
});

test('speech that would need an unintelligible tempo is rejected', () => {
  expect(() => fitSpeech([{ text: 'Hello.', startS: 0, endS: 70 }])).toThrow('takes 70 s to read');
});
