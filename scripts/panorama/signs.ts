import { formatDistance } from '../../src/lib/geo';
import { LIGHTS } from '../art/lights';
import { createSheet, type Pen } from '../art/pen';
import { ellipse, polar, polygon, spokes } from '../art/shapes';
import type { Bilingual } from '../formats/common';
import { COMPASS, degreesApart } from './compass';
import { CLOSE_BY_M, isCloseBy, nameOf, NO_POSITIONS, type Signpost } from './facilities';
import type { Horizon } from './horizon';
import { letter } from './lettering';
import { summitAt } from './skyline';
import { FRAME, layFlat, type Picture, PIXELS_PER_UNIT, rasteriseSheet, standUpright } from './sphere';
import type { View } from './view';

const NOTICE = { en: 'Illustrated view', ko: '그림으로 만든 풍경' };
const DISTANCE_CAPTION = {
  en: 'Signs show straight-line distance from the map pin',
  ko: '표지의 거리는 지도 핀에서 잰 직선거리입니다',
};
const COMPASS_Y = -126;
const SIGNPOST = { y: 98, height: 36, rowHeight: 51, tab: 46 };

/** Strokes about (0, 0). None is a wheelchair: only the words say whether a facility is accessible. */
const PICTOGRAMS: Record<Signpost['kind'], string> = {
  toilet: 'M-6-7V0H7Q6 4 2 4V7H-4V3L-6 0M-6-7H-3V0',
  parking: 'M-4 7V-6H1a4 4 0 0 1 0 8H-4',
  lift: 'M-4-2L0-7 4-2ZM-4 2L0 7 4 2Z',
  rest: 'M-7-5H7M-9 1H9M-6-5V6M6-5V6',
  info: 'M0-6h0M-2-2H0V6M-3 6H3',
  charger: 'M2-7L-4 1H4L-2 7',
};

/** Draws about (0, `y`), with a transparent margin so that the edges stay antialiased. */
function renderSign(width: number, height: number, y: number, draw: (pen: Pen) => void): Promise<Picture> {
  const sheet = createSheet(LIGHTS.indoors);
  const pen = sheet.pen('sign');
  const [halfWidth, halfHeight] = [2 * Math.ceil(width / 4) + 4, 2 * Math.ceil(height / 4) + 4];
  pen.at(0, y, 1, () => draw(pen));
  return rasteriseSheet(sheet, -halfWidth, y - halfHeight, halfWidth * 2, halfHeight * 2);
}

/** The four main points carry the notice, so that it is seldom out of view. */
async function compassSign({ letters, ko, bearing }: (typeof COMPASS)[number]): Promise<Picture> {
  const [point, before, after] = await Promise.all([
    letter(`${letters} ${ko}`, 13, 'white'),
    letter(NOTICE.en, 11, 'ink'),
    letter(NOTICE.ko, 11, 'ink'),
  ]);
  const half = Math.round(point.width / 2) + 9;
  return renderSign(2 * (half + Math.max(before.width, after.width) + 16), 24, COMPASS_Y, (pen) => {
    if (bearing % 90 === 0) {
      pen.box(-half - before.width - 15, -10, before.width + after.width + 2 * half + 30, 20, 'white', 10);
      before.draw(pen, -half - before.width - 6, 0);
      after.draw(pen, half + 6, 0);
    }
    pen.box(-half, -12, half * 2, 24, 'ink', 12);
    point.draw(pen, -point.width / 2, 0);
  });
}

async function renderSightSign(horizon: Horizon, { name, bearing }: Horizon['sights'][number]): Promise<Picture> {
  const [en, ko] = await Promise.all([letter(name.en, 11, 'ink'), letter(name.ko, 11, 'ink')]);
  const width = 2 * Math.ceil(Math.max(en.width, ko.width) / 2) + 14;
  return renderSign(width, 42, Math.round(Math.max(summitAt(horizon, bearing) - 24, COMPASS_Y + 32)), (pen) => {
    pen.box(-width / 2 - 1, -17, width + 2, 34, 'stone', 10);
    pen.fill('M-6 16L0 23 6 16Z', 'stone');
    pen.box(-width / 2, -16, width, 32, 'white', 9);
    pen.fill('M-5 15L0 21 5 15Z', 'white');
    en.draw(pen, -en.width / 2, -6);
    ko.draw(pen, -ko.width / 2, 7);
  });
}

async function facilitySign(signpost: Signpost): Promise<Picture> {
  const { y, height, tab } = SIGNPOST;
  const name = nameOf(signpost);
  const [ground, mark] = signpost.accessible ? (['teal', 'white'] as const) : (['silver', 'ink'] as const);
  const [en, ko, distance] = await Promise.all([
    letter(name.en, 12, 'ink'),
    letter(name.ko, 12, 'ink'),
    letter(isCloseBy(signpost) ? `<${CLOSE_BY_M} m` : formatDistance(signpost.metres), 12, mark),
  ]);
  const width = 2 * Math.ceil((tab + Math.max(en.width, ko.width) + 14) / 2);
  const left = -width / 2;
  return renderSign(width, height + 16, y, (pen) => {
    if (!isCloseBy(signpost)) pen.fill('M-8-18L0-27 8-18Z', 'ink');
    pen.box(left - 1, -1 - height / 2, width + 2, height + 2, 'ink', 10);
    if (!isCloseBy(signpost)) pen.fill('M-7-17L0-25 7-17Z', 'white');
    pen.box(left, -height / 2, width, height, 'white', 9);
    pen.box(left + 2, 2 - height / 2, tab - 2, height - 4, ground, 7);
    pen.at(left + tab / 2 + 1, -7, 0.85, () => pen.line(PICTOGRAMS[signpost.kind], mark, 2.2));
    distance.draw(pen, left + 1 + (tab - distance.width) / 2, 8);
    en.draw(pen, left + tab + 6, -7);
    ko.draw(pen, left + tab + 6, 8);
  });
}

async function compassRose(): Promise<Picture> {
  const cardinals = COMPASS.filter(({ bearing }) => bearing % 90 === 0);
  const points = await Promise.all(
    cardinals.map(async ({ letters, ko, bearing }) => ({
      bearing,
      label: await letter(`${letters} ${ko}`, 16, 'ink'),
    })),
  );
  const notice = await letter(`${NOTICE.en} · ${NOTICE.ko}`, 11, 'white');
  return renderSign(300, 300, 0, (pen) => {
    pen.dot(0, 0, 148, 'white');
    pen.line(ellipse(0, 0, 141) + spokes(24, 135, 141), 'teal', 2);
    for (const { bearing, label } of points) {
      pen.fill(
        polygon([polar(bearing - 45, 34), polar(bearing, 104), polar(bearing + 45, 34), [0, 0]]),
        bearing ? 'silver' : 'coral',
      );
      pen.at(0, 0, 1, () => label.draw(pen, -label.width / 2, -120), bearing);
    }
    pen.box(-notice.width / 2 - 10, -12, notice.width + 20, 24, 'teal', 12);
    notice.draw(pen, -notice.width / 2, 0);
  });
}

async function renderCaption(caption: Bilingual): Promise<Picture> {
  const [en, ko] = await Promise.all([letter(caption.en, 10, 'white'), letter(caption.ko, 10, 'white')]);
  const width = Math.max(en.width, ko.width) + 18;
  return renderSign(width, 30, SIGNPOST.y, (pen) => {
    pen.faint(0.75, () => pen.box(-width / 2, -15, width, 30, 'ink', 9));
    en.draw(pen, -en.width / 2, -6);
    ko.draw(pen, -ko.width / 2, 6);
  });
}

/** The row of each sign, in order: the top one in which it overlaps no earlier sign. */
export function assignRows(signs: { bearing: number; widthDeg: number }[]): number[] {
  const rows: number[] = [];
  for (const sign of signs) {
    const overlaps = signs.map(
      (other) => degreesApart(other.bearing, sign.bearing) < (other.widthDeg + sign.widthDeg) / 2,
    );
    const occupiedRows = rows.filter((_, index) => overlaps[index]);
    let row = 0;
    while (occupiedRows.includes(row)) row++;
    rows.push(row);
  }
  return rows;
}

/** Each sign keeps its true bearing. Their caption is at north, where the player starts. */
async function addFacilitySigns(frame: Buffer, signposts: Signpost[]) {
  const toiletsFirst = [...signposts].sort((a, b) => Number(b.kind === 'toilet') - Number(a.kind === 'toilet'));
  const signs = await Promise.all(
    toiletsFirst.map(async (signpost) => ({ bearing: signpost.bearing, picture: await facilitySign(signpost) })),
  );
  signs.push({ bearing: 0, picture: await renderCaption(signposts.length > 0 ? DISTANCE_CAPTION : NO_POSITIONS) });
  const rows = assignRows(
    signs.map(({ bearing, picture }) => ({ bearing, widthDeg: (picture.width / FRAME.width) * 360 })),
  );
  signs.forEach(({ bearing, picture }, index) => {
    const top = picture.top + (rows[index] ?? 0) * SIGNPOST.rowHeight * PIXELS_PER_UNIT;
    standUpright(frame, { ...picture, top }, bearing);
  });
}

/** Adds everything that is lettered: compass points, the notice, named sights and facilities. */
export async function addSigns(frame: Buffer, { horizon, signposts }: View) {
  for (const point of COMPASS) standUpright(frame, await compassSign(point), point.bearing);
  if (horizon)
    for (const sight of horizon.sights) standUpright(frame, await renderSightSign(horizon, sight), sight.bearing);
  await addFacilitySigns(frame, signposts);
  layFlat(frame, await compassRose(), 'underfoot');
}
