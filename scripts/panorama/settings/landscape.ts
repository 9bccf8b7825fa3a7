import { LIGHTS, type Light } from '../../art/lights';
import { cloud, cloudBank, moon, stars, sun } from '../../art/motifs/sky';
import { mix, shade, tint } from '../../art/paints';
import { bright } from '../../art/pen';
import { radians, repeat, times } from '../../art/shapes';
import { drifting, rollingWave } from '../movers';
import { DETAIL, outlineOf, ridges, summitAt, waterline } from '../skyline';
import { band, place, type Stage, stampOf, STRIP } from '../stage';

const SKY_TOP = -330;
const FOOT = STRIP.top + STRIP.height;
const HIGH_SUN = { bearing: 158, y: -230 };
const LOW_SUNS = new Map<Light, typeof HIGH_SUN>([
  [LIGHTS.sunrise, { bearing: 104, y: -44 }],
  [LIGHTS.dawn, { bearing: 112, y: -76 }],
  [LIGHTS.golden, { bearing: 248, y: -76 }],
  [LIGHTS.sunset, { bearing: 258, y: -40 }],
]);

export const isDark = ({ light }: Stage) => light === LIGHTS.night || light === LIGHTS.dusk;

function paintSky(stage: Stage) {
  const { light, ring, random } = stage;
  const pen = stage.backdrop.pen('sky');
  band(pen, STRIP.top, SKY_TOP, bright(light.sky[0]));
  band(
    pen,
    SKY_TOP,
    2,
    pen.fade(...[light.sky[0], mix(light.sky[0], light.sky[1], 0.4), light.sky[1], light.sky[2]].map(bright)),
  );
  if (isDark(stage)) {
    for (const bearing of ring(4)) place(stampOf(pen, stars), bearing, -230, 0.55);
    const above = stage.overhead.pen('stars');
    times(2, (half) => stampOf(above, stars)(0, half * 200 - 100, 0.42));
  } else {
    for (const bearing of ring(5)) place(stampOf(pen, cloudBank), bearing, 1, random(0.2, 0.34));
    for (const bearing of ring(6)) place(stampOf(pen, cloud), bearing, random(-430, -210), random(0.4, 0.6));
  }
  const { bearing, y } = LOW_SUNS.get(light) ?? HIGH_SUN;
  place(stampOf(pen, isDark(stage) ? moon : sun), bearing, isDark(stage) ? -100 : y, 0.32);
}

function paintRidges({ backdrop, horizon }: Stage) {
  const { far, middle, near } = ridges(horizon);
  for (const [ridge, colour, haze] of [
    [far, mix('teal', 'navy', 0.4), 0.52],
    [middle, 'pine', 0.34],
    [near, 'leaf', 0.16],
  ] as const) {
    const { at, fill, fade } = backdrop.pen('ridge', { haze });
    at(0, 0, 1 / DETAIL, () => fill(outlineOf(ridge, 1), fade(colour, tint(colour, 0.14))));
  }
}

function paintSea({ backdrop, light, horizon, ring, random, movers }: Stage) {
  const pen = backdrop.pen('sea');
  const shore = waterline(horizon);
  band(pen, 0, 72, pen.fade(...light.sea.map(bright)));
  pen.line(
    repeat(70, () => `M${random(-1020, 990)} ${random(4, 50)}h${random(8, 28)}`),
    bright(light.cloud),
    1.2,
    0.45,
  );
  for (const bearing of ring(14).filter((way) => shore(way) > 24)) {
    movers.push({ ...rollingWave, bearing, y: shore(bearing) * 0.55, behindScenery: true });
  }
}

function paintGround({ backdrop, horizon, colour, ring, random }: Stage) {
  const pen = backdrop.pen('ground');
  const shore = waterline(horizon);
  const swell = (bearing: number, waves: number) => Math.sin(radians(bearing * waves + waves * 50));
  const coast = (part: number, waves: number) =>
    outlineOf((bearing) => shore(bearing) * (part + swell(bearing, waves) * 0.035), FOOT);
  pen.at(0, 0, 1 / DETAIL, () => {
    pen.fill(coast(0.76, 11), 'aqua', 0.45);
    pen.fill(coast(0.92, 23), 'white');
    pen.fill(coast(1, 17), mix(tint(colour, 0.2), pen.light.haze, 0.12));
    [tint(colour, 0.12), mix(colour, 'ochre', 0.06), shade(mix(colour, 'ochre', 0.12), 0.04)].forEach((tone, step) => {
      const rise = (bearing: number) =>
        shore(bearing) * (1 - step * 0.3) +
        20 +
        step * step * 26 +
        step * 26 +
        swell(bearing, 7 - step) * (5 + step * 7);
      pen.fill(outlineOf(rise, FOOT), tone);
    });
  });
  const fleck = pen.stamp(() =>
    pen.dots(
      [
        [0, 0],
        [9, 3],
        [-6, 5],
      ],
      1.5,
      shade(colour, 0.2),
    ),
  );
  for (const bearing of ring(90)) place(fleck, bearing, random(90, 400));
}

/** Scrub along the foot of the skyline, kept below it. */
function paintHedges({ backdrop, horizon, ring, random }: Stage) {
  const shore = waterline(horizon);
  for (const [y, colour, haze] of [
    [8, 'grass', 0.3],
    [14, 'leaf', 0.2],
  ] as const) {
    const pen = backdrop.pen('hedge', { haze });
    const hedge = pen.stamp(() =>
      pen.fill(
        'M-330 0a60 50 0 0 1 90-36a80 70 0 0 1 140-20a70 60 0 0 1 120-4a80 70 0 0 1 140 16a60 50 0 0 1 90 16a50 40 0 0 1 70 28Z',
        colour,
      ),
    );
    for (const bearing of ring(34).filter((way) => Math.max(shore(way - 7), shore(way + 7)) < 14))
      place(hedge, bearing, y + shore(bearing) + random(0, 3), random(0.08, 0.13));
  }
}

/** Sky, the measured skyline, the sea where it really lies, and the ground. */
export function paintLandscape(stage: Stage) {
  for (const paint of [paintSky, paintRidges, paintSea, paintGround, paintHedges]) paint(stage);
}

export function addClouds({ movers, random, horizon }: Stage) {
  for (const bearing of [28, 118, 205, 292, 335].filter((way) => summitAt(horizon, way) > -50)) {
    movers.push({
      ...drifting(cloud, random(0.24, 0.32), [112, 96], { across: 4 }),
      bearing,
      y: random(-100, -70),
      behindScenery: true,
    });
  }
}
