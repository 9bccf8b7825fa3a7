import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Papa from 'papaparse';
import { parse } from 'yaml';
import { toLatLng } from '../../../scripts/formats/common';
import { importSurvey } from '../../../scripts/survey';
import { moveBy } from '../../../src/lib/geo';
import { inventedSite } from '../../support/content-folder';

const ORIGIN = toLatLng(inventedSite(0).position);
const ROW_SPACING_M = 30;

export const ACCESS_FLAG = '접근성 정보 있음 (계단. 경사)';

const rootDirectory = mkdtempSync(join(tmpdir(), 'jeongnang-survey-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** Rows run east at `ROW_SPACING_M`, unless one gives its own `eastM`, `northM`, `lat` or `lng`. */
export const positionRows = (rows) =>
  rows.map(({ eastM, northM = 0, ...fields }, index) => {
    const { lat, lng } = moveBy(moveBy(ORIGIN, eastM ?? index * ROW_SPACING_M, 90), northM, 0);
    return { lat: Number(lat.toFixed(7)), lng: Number(lng.toFixed(7)), name: '지점', detail: '', ...fields };
  });

/** Each maps a row to the cells of one of the province's layouts. */
export const LAYOUTS = {
  photos: ({ lat, lng, name, detail, photo = '' }) => ({
    아이디: 900,
    위도: lat,
    경도: lng,
    고도: 12.5,
    장소명: name,
    장소설명: detail,
    이미지파일명: photo,
  }),
  places: ({ lat, lng, name, detail, flag, recommended = 'Y' }) => ({
    위도: lat,
    경도: lng,
    장소명칭: name,
    장소상세정보: detail || '특이사항없음',
    무장애관광정보: flag ?? '특이사항없음',
    추천코스여부: recommended,
    데이터품질점검결과: '정상',
    데이터기준일자: '2026-05-01',
  }),
  numbered: ({ lat, lng, name, detail, flag = '', sequence }, index) => ({
    순서: sequence ?? index + 1,
    위도: lat,
    경도: lng,
    구분: name,
    설명: detail,
    포인트: index + 1,
    상세정보: flag,
    전체코스여부: 'Y',
    추천코스여부: 'Y',
    '데이터기준일자 ': '2026-05-01',
  }),
  courses: ({ lat, lng, name, detail, flag = '', course = 1 }) => ({
    구분: name,
    위도: lat,
    경도: lng,
    설명: detail,
    상세정보: flag,
    코스: course,
  }),
};

export const toTrackRecord = ({ lat, lng }) => ({ 아이디: 900, 위도: lat, 경도: lng, 고도: 12.5 });

export const formatSurvey = (rows, layout = LAYOUTS.places, options = {}) =>
  Papa.unparse(positionRows(rows).map(layout), options);

/** Imports `contents` in a new directory. Each draft's `points` are read back from its file. */
export async function importContents(contents: string | Buffer, track?: string) {
  const outputDirectory = mkdtempSync(join(rootDirectory, 'import-'));
  const [surveyFile, trackFile] = [join(outputDirectory, 'survey.csv'), track && join(outputDirectory, 'track.csv')];
  writeFileSync(surveyFile, contents);
  if (trackFile) writeFileSync(trackFile, track);
  const drafts = await importSurvey(surveyFile, { outputDirectory, trackFile });
  return drafts.map((draft) => ({ ...draft, points: parse(readFileSync(draft.file, 'utf8')).points }));
}

export const importRows = async (rows, layout?) => (await importContents(formatSurvey(rows, layout)))[0];
