import type { PointObstacle } from '../formats/route-file';

/** The surveys also record generous widths. Below this, a wheelchair cannot pass a pedestrian. */
const NARROW_BELOW_CM = 150;
const CENTIMETRES_PER_UNIT: Record<string, number> = { mm: 0.1, cm: 1, m: 100 };

const NEGATED_OBSTACLE = /(계단|턱|단차|요철)[이가은는]?\s*(없|X)/gi;
const STEP_COUNT = /계단\s*(\d+)\s*(?:[개칸단,|]|\.\s|$)|(\d+)\s*(?:계단|칸)/;
const STEP_HEIGHT = /높이[\s:약(]*(\d+(?:\.\d+)?)\s*(cm|mm)/i;
/** 방지턱 is a speed hump, 불턱 a divers' shelter and 중턱 a hillside. */
const LIP = /(?<!방지 ?|불|중)턱|단차/;
const LIP_HEIGHT = /(?:턱|단차)(?:\s*\d+개)?[\s:약(]*(?:높이[\s:약(]*)?(?:[\d.]+\s*[~-]\s*)?(\d+(?:\.\d+)?)\s*(cm|mm)/i;
const HEIGHT_BEFORE_LIP = /(\d+(?:\.\d+)?)\s*(cm|mm)\s*(?:의\s*)?(?:턱|단차)/i;
const WIDTH = /(?:폭|너비)[\s:약(]*(\d+(?:\.\d+)?)(?:\s*[~-]\s*[\d.]+)?\s*(cm|mm|m)/i;
const ROUGH =
  /방지턱|요철|울퉁불퉁|고르지 ?(않|못)|상태가? ?(불량|좋지 ?않)|[파패]인|깨[진어]|틈새|비포장(?! ?(도로|길)? ?끝)/;
const TRAFFIC = /차량[^.|]*주의|(?<!단)차도|찻길|(인도|횡단보도)가? ?(따로 )?없/;
export const CROSS_SLOPE =
  /(?:횡단?|측면|좌우|옆)\s*(?:경사(?!로)도?|기울기)[\s:약(]*(?:(?:[\d.]+\s*[~-]\s*)?(\d+(?:\.\d+)?)\s*[도°])?|비탈짐|기울어/;

/** `pattern` captures a number and then its unit. */
function parseCentimetres(text: string, pattern: RegExp): number | undefined {
  const [, value, unit = ''] = pattern.exec(text) ?? [];
  const centimetres = Number(value) * (CENTIMETRES_PER_UNIT[unit.toLowerCase()] ?? 0);
  return centimetres > 0 ? Number(centimetres.toFixed(1)) : undefined;
}

/** Parses every obstacle that one row's normalised text mentions, whether on the path or beside it. */
export function parseObstacles(rowText: string): PointObstacle[] {
  const text = rowText.replace(NEGATED_OBSTACLE, ' ');
  const obstacles: PointObstacle[] = [];

  if (text.includes('계단')) {
    const [, countAfter, countBefore] = STEP_COUNT.exec(text) ?? [];
    const count = Number(countAfter ?? countBefore) || undefined;
    obstacles.push({ kind: 'steps', count, heightCm: parseCentimetres(text, STEP_HEIGHT) });
  }
  if (LIP.test(text)) {
    const heightCm = parseCentimetres(text, LIP_HEIGHT) ?? parseCentimetres(text, HEIGHT_BEFORE_LIP);
    obstacles.push({ kind: 'lip', heightCm });
  }
  const widthCm = parseCentimetres(text, WIDTH);
  if (text.includes('좁') || (widthCm && widthCm < NARROW_BELOW_CM)) obstacles.push({ kind: 'narrow', widthCm });

  const crossSlope = CROSS_SLOPE.exec(text);
  if (crossSlope) obstacles.push({ kind: 'crossSlope', degrees: Number(crossSlope[1]) || undefined });
  if (ROUGH.test(text)) obstacles.push({ kind: 'rough' });
  if (TRAFFIC.test(text)) obstacles.push({ kind: 'traffic' });
  return obstacles;
}
