import type { LatLng } from '../../src/lib/geo';
import { isOnIsland } from '../../src/lib/island/on-island';
import { readTable, type TableRow } from '../sheet/table';

/** The headings of all the province's layouts. Every column that is not listed here is read as free text. */
const COLUMNS = {
  lat: ['위도', 'latitude', 'lat'],
  lng: ['경도', 'longitude', 'lng', 'lon'],
  name: ['장소명', '장소명칭', '구분'],
  sequence: ['순서'],
  course: ['코스'],
  photo: ['이미지파일명'],
  recommended: ['추천코스여부'],
  fullCourse: ['전체코스여부'],
  quality: ['데이터품질점검결과'],
  date: ['데이터기준일자'],
} as const;
const METADATA_COLUMNS = ['lat', 'lng', 'course', 'photo', 'recommended', 'fullCourse', 'quality', 'date'] as const;

/** A fixed phrase that names stairs and slopes together, so it must not be parsed as either. */
const ACCESS_FLAG = /접근성\s*정보\s*(있음)?\s*\([^)]*\)\s*(있음)?/;
const NO_REMARKS = /^특이\s*사항\s*없음$/;
/** Three decimals locate a point to about 100 m. */
const PRECISE_COORDINATE = /[.,]\d{3}0*[1-9]/;

export type SurveyRow = {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Undefined when the coordinates are missing, unreadable or off the island. */
  position?: LatLng;
  hasSwappedCoordinates: boolean;
  name: string;
  /** The row's free-text cells, normalised and joined by " | ". */
  text: string;
  course: string;
  isPhoto: boolean;
  isDeleted: boolean;
  isNotRecommended: boolean;
  hasAccessFlag: boolean;
};

/** Degree signs are replaced first, because NFKC turns ˚ into a combining ring and º into a letter. */
export const normaliseText = (text: string) =>
  text
    .replace(/[˚º]/g, '°')
    .normalize('NFKC')
    .replace(/[∼〜–—]/g, '~')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

const parseCoordinate = (text: string) => Number(normaliseText(text).replace(',', '.').replace(/^'|°$/g, ''));

function parseRow({ row, cells, values }: TableRow<keyof typeof COLUMNS>): SurveyRow {
  const [lat, lng] = [parseCoordinate(cells.lat), parseCoordinate(cells.lng)];
  const swapped = { lat: lng, lng: lat };
  const position = Number.isFinite(lat + lng) ? [{ lat, lng }, swapped].find(isOnIsland) : undefined;

  const metadata = METADATA_COLUMNS.map((column) => cells[column]);
  const texts = values.filter((value) => !metadata.includes(value)).map(normaliseText);
  const remarks = texts
    .map((text) => text.replace(ACCESS_FLAG, '').trim())
    .filter((text) => /[\p{L}°%]/u.test(text) && !NO_REMARKS.test(text));
  return {
    row,
    position,
    hasSwappedCoordinates: position === swapped,
    name: cells.name,
    text: [...new Set(remarks)].join(' | '),
    course: cells.course,
    isPhoto: cells.photo !== '',
    isDeleted: remarks.includes('삭제'),
    isNotRecommended: /^(n|no|false|x|아니[오요])$/i.test(cells.recommended),
    hasAccessFlag: texts.some((text) => ACCESS_FLAG.test(text)),
  };
}

/** Reads a survey or a GPS track, in the order of its 순서 column if that numbers every row, and otherwise in file order. */
export async function readSurvey(file: string): Promise<SurveyRow[]> {
  const { rows } = await readTable(file, { columns: COLUMNS, required: ['lat', 'lng'] });
  const sequenceNumbers = new Set(rows.map(({ cells }) => Number(cells.sequence)).filter((number) => number > 0));
  if (sequenceNumbers.size === rows.length) rows.sort((a, b) => Number(a.cells.sequence) - Number(b.cells.sequence));

  const surveyRows = rows.map(parseRow);
  if (surveyRows.filter(({ position }) => position).length < 2) {
    throw new Error(`${file}: A route needs two rows with a position on the island, such as 33.4303 and 126.9296.`);
  }
  if (!rows.some(({ cells }) => PRECISE_COORDINATE.test(cells.lat) || PRECISE_COORDINATE.test(cells.lng))) {
    throw new Error(`${file}: The positions are rounded. Show six decimals in 위도 and 경도, and save it again.`);
  }
  return surveyRows;
}
