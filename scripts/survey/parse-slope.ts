import { exceedsMaxSlope, getSlopePercent, type PointSlope, type SlopeFigure } from '../formats/route-file';
import { CROSS_SLOPE } from './parse-obstacles';

const NUMBER = String.raw`(?<!\d|\d\.)\d+(?:\.\d+)?`;
/** "8", "8~12", "4도~6" or "8-12-10". */
const RANGE = String.raw`${NUMBER}(?:\s*[도°%]?\s*[~-]\s*${NUMBER})*`;
/** °C is a temperature, and 도 also starts 도보 (on foot), 도착 (arrival) and other words. */
const FIGURE = new RegExp(String.raw`(${RANGE})\s*(°(?!C)|%|도(?![보착서립민]))`, 'g');
const FIGURE_WITHOUT_UNIT = new RegExp(
  String.raw`(?:경사도?|기울기|각도)[\s:약]*(${RANGE})\s*(?=정도|[,)|]|\.\s|$)`,
  'g',
);
/** "40m" or "1m 30cm", but neither a width or height nor a distance to somewhere ("30m 지점"). */
const LENGTH = new RegExp(
  String.raw`(?<!(?:폭|너비|높이)[\s:약(]*)(길이[\s:약(]*)?(${NUMBER})\s*(?:m(?![a-z])|미터)(?:\s*(\d+)\s*cm)?` +
    String.raw`(?!\s*(?:정도의?\s*)?(?:지점|앞|전방))`,
  'gi',
);

const UPHILL = /오르막|올라가는 ?(길|경사)/;
const DOWNHILL = /내리막|내려가는 ?(길|경사)/;
const SLOPED = /오르막|내리막|(올라|내려)가는 ?길|경사|기울기|가파[르른름]/;
/** 평평한 is left out: the surveys use it of paving stones. */
const LEVEL = /(평지|평탄)(?!\S* ?(않|아[니님]|못|없|끝|종료))/;
const SLOPE_NAME = String.raw`(?:오르막|내리막|급?경사)(?:\s*(?:길|경사|로|구간))*\s*`;
const SLOPE_START = new RegExp(`${SLOPE_NAME}시작`);
const SLOPE_END = new RegExp(`${SLOPE_NAME}(?:끝|종료|종점)`, 'g');
/** Phrases that hold a slope word or a figure but describe no slope along the path. */
const NON_SLOPE_PHRASES = [
  /((오르막|내리막)[\s-]*)+(나무\s*[데테]크\s*)?\d*\s*계단/g,
  /(급?경사로?|오르막|내리막)[이가은는]?\s*(거의\s*)?(없|X)/gi,
  /(5\.?16|1100)\s*도로/g,
  new RegExp(CROSS_SLOPE, 'g'),
];

type ParsedSlope = {
  /** The slope at this row, or from this row on. */
  current?: PointSlope;
  /** The slope whose end this row marks. */
  ended?: PointSlope;
  /** The row marks the start of `current`, so a later row may mark its end. */
  isStart: boolean;
  /** What a curator must decide, in their words. */
  questions: string[];
};

/** Orders measured slopes by magnitude, ahead of unmeasured ones, which are ahead of level ones. */
export function compareSteepestFirst(a: PointSlope, b: PointSlope): number {
  const getRank = (slope: PointSlope) => getSlopePercent(slope) ?? (slope.reported === 'sloped' ? -1 : -2);
  return getRank(b) - getRank(a);
}

function toFigure([, range = '', unit]: RegExpMatchArray): SlopeFigure {
  const values = (range.match(/[\d.]+/g) ?? []).map(Number);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const value: SlopeFigure['degrees'] = min === max ? max : [min, max];
  return unit === '%' ? { percent: value } : { degrees: value };
}

function parseFigure(text: string, mentionsSlope: boolean, questions: string[]): SlopeFigure | undefined {
  // A percentage in a row that mentions no slope is a discount or the like.
  let matches = [...text.matchAll(FIGURE)].filter(([, , unit]) => unit !== '%' || mentionsSlope);
  if (matches.length === 0) {
    matches = [...text.matchAll(FIGURE_WITHOUT_UNIT)];
    if (matches.length > 0) questions.push('the slope has no unit and was read as degrees');
  }
  const figures = matches.map(toFigure).filter((figure) => !exceedsMaxSlope(figure));
  if (figures.length < matches.length) questions.push('a figure is too large for a slope and was left out');
  if (new Set(figures.map(getSlopePercent)).size > 1)
    questions.push('there are several slopes; the steepest was taken');
  if (/\d,\d+\s*[도°%]/.test(text))
    questions.push('the slope has a comma in it; check whether that is a decimal point');
  return figures.sort(compareSteepestFirst)[0];
}

function parseLength(text: string, questions: string[]): number | undefined {
  const lengths = [...text.matchAll(LENGTH)]
    .map(([, label, metres, centimetres = 0]) => ({ label, lengthM: Number(metres) + Number(centimetres) / 100 }))
    .filter(({ lengthM }) => lengthM > 0);
  if (new Set(lengths.map(({ lengthM }) => lengthM)).size > 1) {
    questions.push('there are several lengths; check which belongs to the slope');
  }
  return (lengths.find(({ label }) => label) ?? lengths[0])?.lengthM;
}

function parseDirection(text: string): PointSlope['direction'] {
  if (UPHILL.test(text) === DOWNHILL.test(text)) return undefined;
  return UPHILL.test(text) ? 'up' : 'down';
}

/** Parses the slope in one row's normalised text. Directions are in the surveyors' walking order. */
export function parseSlope(rowText: string): ParsedSlope {
  const text = NON_SLOPE_PHRASES.reduce((remaining, phrase) => remaining.replace(phrase, ' '), rowText);
  const questions: string[] = [];
  const isStart = SLOPE_START.test(text);
  const mentionsSlope = SLOPED.test(text);
  const figure = parseFigure(text, mentionsSlope, questions);
  if (!figure && !mentionsSlope && !LEVEL.test(text)) return { isStart, questions };

  const reading: PointSlope = figure ?? { reported: mentionsSlope ? 'sloped' : 'level' };
  const lengthM = parseLength(text, questions);
  const endPhrases = text.match(SLOPE_END)?.join(' ');
  const otherText = text.replace(SLOPE_END, ' ');
  const direction = parseDirection(otherText);
  if (UPHILL.test(otherText) && DOWNHILL.test(otherText)) {
    questions.push('it goes both up and down, so no direction was given');
  }
  if (!endPhrases) return { current: { ...reading, direction, lengthM }, isStart, questions };

  const endedDirection = parseDirection(endPhrases);
  // Where one slope ends and another starts, the surveyors' figure describes the new one.
  if (isStart || (direction && endedDirection && direction !== endedDirection)) {
    const ended: PointSlope = { reported: 'sloped', direction: endedDirection };
    return { current: { ...reading, direction, lengthM }, ended, isStart, questions };
  }
  if (/계속|지속/.test(otherText)) questions.push('a slope ends here but is also said to go on');
  return { ended: { ...reading, direction: endedDirection ?? direction, lengthM }, isStart, questions };
}
