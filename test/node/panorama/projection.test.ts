import { LIGHTS } from '../../../scripts/art/lights';
import { createSheet } from '../../../scripts/art/pen';
import { emptyFrame, FRAME, rasteriseSheet, standUpright, wrapAround } from '../../../scripts/panorama/sphere';
import { maskSprite } from '../../../scripts/panorama/sprites';
import { place, STRIP } from '../../../scripts/panorama/stage';

const RED = '#ff0000';
const BLUE = '#0000ff';
const HORIZON_ROW = FRAME.height / 2;

/** Markers at eye level, each red on the left and blue on the right. */
function drawMarkers(bearings: number[]) {
  const sheet = createSheet(LIGHTS.noon);
  const pen = sheet.pen('marker', { lit: true });
  const marker = pen.stamp(() => {
    pen.box(-20, -20, 20, 40, RED);
    pen.box(0, -20, 20, 40, BLUE);
  });
  for (const bearing of bearings) place(marker, bearing, 0);
  return sheet;
}

/** The colours 10 px left and right of a column on the horizon. */
const getColoursAround = (frame: Buffer, column: number) =>
  [-10, 10].map((columnOffset) => {
    const byteOffset = (HORIZON_ROW * FRAME.width + ((column + columnOffset) % FRAME.width)) * 4;
    return `#${frame.toString('hex', byteOffset, byteOffset + 3)}`;
  });

test.each([
  [0, 0.5],
  [90, 0.75],
  [180, 1],
  [270, 0.25],
])('a sign at bearing %d° is at %d of the frame width, not mirrored', async (bearing, widthFraction) => {
  const frame = emptyFrame();
  standUpright(frame, await rasteriseSheet(drawMarkers([0]), -20, -20, 40, 40), bearing);
  expect(getColoursAround(frame, FRAME.width * widthFraction)).toEqual([RED, BLUE]);
});

describe('scenery', () => {
  const frame = emptyFrame();
  beforeAll(async () =>
    wrapAround(frame, await rasteriseSheet(drawMarkers([90, 180]), STRIP.left, -40, STRIP.width, 80)),
  );

  test('in the east is three quarters across, not mirrored', () => {
    expect(getColoursAround(frame, FRAME.width * 0.75)).toEqual([RED, BLUE]);
  });

  test('in the south continues across the seam', () => {
    expect(getColoursAround(frame, FRAME.width)).toEqual([RED, BLUE]);
  });
});

test('every frame of a sprite is hidden where the foreground is opaque, also across the seam', () => {
  const foreground = emptyFrame().fill(255, (FRAME.width - 1) * 4, FRAME.width * 4);
  const sprite = { pixels: Buffer.alloc(2 * 2 * 4, 255), left: -1, top: 0, width: 2, height: 1 };
  maskSprite(sprite, foreground);
  expect([...sprite.pixels].filter((_, index) => index % 4 === 3)).toEqual([0, 255, 0, 255]);
});
