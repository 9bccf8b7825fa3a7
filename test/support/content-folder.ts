import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { Document, isScalar, visit } from 'yaml';
import { FEATURE_VALUES, FEATURES, SITE_TYPES } from '../../src/lib/vocabulary';

// Invented places, made up from their index, so that the same size always gives the same folder.

const SOURCE = 'made-up-survey';
const OLD_SOURCE = 'made-up-listing';
const WORDS = {
  en: `path gate stone wall pine shore deck ramp bench pond field cave hall garden bridge slope harbour lane grove well
    tower yard roof sand wind tide moss reed lantern orchard beside beyond near past under wide level quiet old low`,
  ko: `길 대문 돌담 소나무 바닷가 데크 경사로 의자 연못 들판 동굴 전시관 정원 다리 언덕 포구 골목 숲 우물 탑
    마당 지붕 모래 바람 물결 이끼 갈대 등불 과수원 옆에 너머 근처 지나 아래 넓은 평평한 조용한 오래된 낮은 있습니다`,
};
const HOURS = [
  { open: [{ from: '09:00', to: '18:00' }], closed: { weekly: ['mon'] } },
  { always: true },
  {
    open: [
      { months: [3, 4, 5, 6, 7, 8, 9, 10], from: '09:00', to: '19:00', lastEntry: '18:00' },
      { months: [11, 12, 1, 2], from: '10:00', to: '17:00' },
    ],
    closed: {
      nth: [{ week: 3, day: 'mon' }],
      dates: ['01-01'],
      holidays: ['seollal', 'chuseok'],
      onHoliday: 'nextDay',
    },
    note: { en: 'Closes in high winds.', ko: '강풍이 불면 통제됩니다.' },
  },
  { open: [{ from: '08:00', to: '15:00' }], marketDays: [2, 7, 12, 17, 22, 27] },
  undefined,
];

export const inventedId = (index: number) => `place-${String(index + 1).padStart(4, '0')}`;

function sentence(seed: number, length: number) {
  let state = seed * 7919 + 1;
  const pick = (words: string[]) => words[(state = (state * 48271) % 2147483647) % words.length];
  const [en, ko] = [WORDS.en, WORDS.ko].map((list) => Array.from({ length }, () => pick(list.split(/\s+/))).join(' '));
  return { en: `The ${en}.`, ko: `${ko}.` };
}

/** Well inland. `step` moves about 15 m north-east. */
function positionOf(index: number, step = 0) {
  const [lat, lng] = [33.3 + ((index * 0.618034) % 1) * 0.14, 126.35 + ((index * 0.754878) % 1) * 0.35];
  return [lat + step * 0.0001, lng + step * 0.00011].map((degrees) => Number(degrees.toFixed(6)));
}

export function inventedSite(index: number) {
  const hours = HOURS[index % HOURS.length];
  const fact = (seed: number) => ({ note: sentence(index * 20 + seed, 12), sources: [seed % 3 ? SOURCE : OLD_SOURCE] });
  // Each site leaves one feature unsurveyed: the first site its rest area.
  const features = FEATURES.map((feature, n) => [feature, { value: FEATURE_VALUES[(index + n) % 3], ...fact(n) }]);
  return {
    name: { en: `Invented Place ${index + 1}`, ko: `지어낸 곳 ${index + 1}` },
    type: SITE_TYPES[index % SITE_TYPES.length],
    setting: 'outdoor',
    position: positionOf(index),
    address: { en: `${index + 1} Yesi-ro, Jeju City`, ko: `제주시 예시로 ${index + 1}` },
    description: sentence(index * 20 + 10, 40),
    sources: [SOURCE],
    phone: { number: `064-000-${String(index % 10_000).padStart(4, '0')}`, source: SOURCE },
    hours: hours && { source: SOURCE, ...hours },
    stepFree: { extent: 'main', ...fact(11) },
    features: Object.fromEntries(features.toSpliced((index + 5) % FEATURES.length, 1)),
    facilities: [{ kind: 'rest', name: { en: 'Bench', ko: '의자' }, position: positionOf(index, 2), source: SOURCE }],
  };
}

export function inventedRoute(index: number, points = 20) {
  return {
    source: SOURCE,
    file: `${inventedId(index)}.csv`,
    start: { en: 'Car park', ko: '주차장' },
    end: { en: 'Viewpoint', ko: '전망대' },
    // Every second route has no reading.
    points: Array.from({ length: points }, (_, step) => ({
      at: positionOf(index, step),
      row: step + 2,
      slope: index % 2 === 0 && step % 6 === 1 ? { degrees: 4, direction: 'up', lengthM: 10 } : undefined,
    })),
  };
}

const coverOf = (index: number) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" viewBox="0 0 1200 800">
  <rect width="1200" height="800" fill="hsl(${(index * 47) % 360}, 45%, 70%)"/>
  <circle cx="${200 + (index % 800)}" cy="${200 + Math.floor(index / 800)}" r="90" fill="#fff4d6"/>
  <path d="M0 800V600L600 380L1200 640V800Z" fill="#2f6b57"/>
</svg>\n`;

/** YAML as curators lay it out, with short lists and pairs on one line. */
function toYaml(value: unknown) {
  const document = new Document(value, { aliasDuplicateObjects: false });
  visit(document, {
    Seq: (_key, list) => void (list.flow = list.items.every(isScalar)),
    Map: (key, map) => void (map.flow = key !== null && JSON.stringify(map).length < 100),
  });
  return document.toString({ lineWidth: 0, singleQuote: true });
}

/** Writes text or bytes as they are, and anything else as YAML. */
export function writeContentFile(file: string, value: unknown) {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, typeof value === 'string' || Buffer.isBuffer(value) ? value : toYaml(value));
}

/** Fills `contentDir` with valid sites, three in four with a route, and two public facilities for each. */
export function writeContentFolder(contentDir: string, sites: number) {
  const write = (path: string, value: unknown) => writeContentFile(join(contentDir, path), value);
  const publisher = { en: 'Nobody', ko: '지어낸 기관' };
  write('sources.yaml', {
    [SOURCE]: { publisher, title: { en: 'Made-up survey', ko: '지어낸 조사' }, date: '2026-05' },
    [OLD_SOURCE]: { publisher, title: { en: 'Made-up listing', ko: '지어낸 목록' }, date: '2019' },
  });
  for (let index = 0; index < sites; index++) {
    const dir = `sites/${inventedId(index)}`;
    write(`${dir}/site.yaml`, inventedSite(index));
    write(`${dir}/cover.svg`, coverOf(index));
    write(`${dir}/scene.yaml`, { alt: { en: 'A green hill under the sun.', ko: '해 아래 푸른 언덕.' } });
    if (index % 4 < 3) write(`${dir}/route.yaml`, inventedRoute(index));
  }
  const facilities = Array.from({ length: sites * 2 }, (_, index) => ({
    id: `public-${index + 1}`,
    kind: index % 4 ? 'toilet' : 'charger',
    name: { en: `Invented stop ${index + 1}`, ko: `지어낸 시설 ${index + 1}` },
    accessible: true,
    position: positionOf(index + 0.5),
    hours: { always: true },
    source: SOURCE,
  }));
  write('facilities/public.yaml', facilities);
}

/** A temporary project with invented content. `publish(project.options)` publishes it; call `remove` afterwards. */
export function inventProject(sites: number) {
  const root = mkdtempSync(join(tmpdir(), 'jeongnang-'));
  const [contentDir, publishDir] = [join(root, 'content'), join(root, 'published')];
  writeContentFolder(contentDir, sites);
  const read = (path: string) => readFileSync(join(contentDir, path), 'utf8');
  const write = (path: string, value: unknown) => writeContentFile(join(contentDir, path), value);
  return {
    root,
    contentDir,
    publishDir,
    options: {
      contentDir,
      publishDir,
      cacheDir: join(root, '.cache/content'),
      counts: {},
      compression: 'fast' as const,
    },
    read,
    write,
    /** Replaces text in a content file, and fails if it is not there. */
    edit(path: string, from: string | RegExp, to: string) {
      const edited = read(path).replace(from, to);
      if (edited === read(path)) throw new Error(`${path} does not hold ${from}`);
      write(path, edited);
    },
    remove: () => rmSync(root, { recursive: true, force: true }),
  };
}
