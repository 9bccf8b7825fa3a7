import type { Surface } from '../../src/lib/vocabulary';
import type { Question, Waypoint } from './waypoints';

/** With the surveyors' own spellings. A word such as 잔디 (grass) counts only where it names the path. */
const SURFACE_PATTERNS: [Surface, RegExp][] = [
  ['asphalt', /아스팔트|아스콘/],
  ['concrete', /시멘트|콘크리트/],
  ['brick', /벽돌|보도 ?블[럭록]/],
  ['deck', /[데테]크(?!노)/],
  ['rubber', /우레탄|고무 ?(바닥|포장|길)|탄성 ?포장/],
  ['flagstone', /판석|돌판|바닥돌/],
  ['mat', /(야자수?|코[어아]) ?[네매]트/],
  ['earth', /흙 ?(길|바닥)/],
  ['grass', /잔디 ?길/],
  ['gravel', /자갈|송이 ?길/],
  ['cobble', /(?<!벽)돌 ?길|돌[멩맹]이/],
  ['sand', /모래 ?(길|바닥)/],
];
const END_SUFFIX = /^[\s)]*(포장|인도)?\s*[길로]?[\s)]*(끝|종료|종점)/;

function parseSurfaces({ rows }: Waypoint): { current: Surface[]; ended: Surface[] } {
  const text = rows.map((row) => row.text).join(' | ');
  const [current, ended]: [Surface[], Surface[]] = [[], []];
  for (const [surface, pattern] of SURFACE_PATTERNS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const isEnd = END_SUFFIX.test(text.slice(match.index + match[0].length));
    (isEnd ? ended : current).push(surface);
  }
  return { current, ended };
}

/**
 * Returns the surface of the leg that starts at each waypoint, by index. A surface covers one leg, unless the next row
 * that mentions a surface marks its end: the draft must not claim more than the survey says.
 */
export function assignSurfaces(waypoints: Waypoint[], questions: Question[]): (Surface | undefined)[] {
  const surfaces: (Surface | undefined)[] = [];
  let lastMentionIndex = 0;
  for (const [index, waypoint] of waypoints.entries()) {
    const { current, ended } = parseSurfaces(waypoint);
    const lastSurface = surfaces[lastMentionIndex];
    if (lastSurface && ended.includes(lastSurface)) surfaces.fill(lastSurface, lastMentionIndex);
    if (current.length + ended.length > 0) lastMentionIndex = index;
    if (current.length > 1) {
      questions.push({ row: waypoint.row, message: `choose the surface: ${current.join(' or ')}` });
    }
    surfaces.push(current.length === 1 ? current[0] : undefined);
  }
  return surfaces;
}
