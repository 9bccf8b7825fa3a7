import { turbineTower } from '../../art/motifs/landmarks';
import { bush } from '../../art/motifs/trees';
import { shade } from '../../art/paints';
import { bright } from '../../art/pen';
import type { PropKind } from '../../art/props';
import { polar, times } from '../../art/shapes';
import { degreesApart } from '../compass';
import { drifting, fallingLeaf, fallingWater, flutteringButterfly, soaringBird, turningRotor } from '../movers';
import { waterline } from '../skyline';
import { band, deal, place, type Prop, type Setting, type Stage, stampOf } from '../stage';
import { addClouds, isDark, paintLandscape } from './landscape';

const HUB_HEIGHT = 360;

const ofKind = ({ props }: Stage, ...kinds: PropKind[]) => props.filter(({ kind }) => kinds.includes(kind));

/** Degrees from the nearest named peak or islet, which nothing should hide. */
const clearance = ({ horizon }: Stage, bearing: number) =>
  Math.min(180, ...(horizon?.sights ?? []).map((sight) => degreesApart(sight.bearing, bearing)));

/** A house right behind a facility's sign could be taken for that facility. */
const isClearOfSigns = ({ signposts }: Stage, bearing: number) =>
  signposts.every((signpost) => degreesApart(signpost.bearing, bearing) > 14);

function stand(stage: Stage, prop: Prop, bearing: number, y: number, nearness: number, haze = 0) {
  const pen = stage.scenery.pen(prop.motif, { haze, lit: prop === stage.landmark });
  const scale = Number((prop.size * nearness).toFixed(2));
  if (prop.motif === 'turbine') {
    stage.drawn.add(prop.name);
    place(stampOf(pen, turbineTower), bearing, y, scale);
    stage.movers.push({ ...turningRotor(scale), bearing, y: y - HUB_HEIGHT * scale });
  } else {
    const facing = prop.kind !== 'stem' && prop !== stage.landmark && stage.random(0, 1) < 0.4 ? -1 : 1;
    place(stampOf(pen, prop.draw), bearing, y, [scale * facing, prop.kind === 'stem' ? Math.max(scale, 0.5) : scale]);
    if (prop.motif === 'cascade') stage.movers.push({ ...fallingWater, bearing, y: y - 200 * scale });
  }
}

/** In the opening view, which faces north, and clear of the named sights if it can be. */
function landmarkBearing(stage: Stage): number {
  const room = (bearing: number) => Math.min(26, clearance(stage, bearing));
  return [0, 10, -10, 19, -19].reduce((best, bearing) => (room(bearing) > room(best) ? bearing : best));
}

/** Low things grow in uneven groups, with the largest in front. */
function standClump(stage: Stage, prop: Prop, bearing: number, y: number, nearness: number) {
  const { random } = stage;
  for (const side of [-1, 1].filter(() => random(0, 1) < 0.7)) {
    stand(
      stage,
      prop,
      bearing + side * nearness * random(13, 18),
      y - nearness * random(8, 26),
      nearness * random(0.55, 0.8),
    );
  }
  stand(stage, prop, bearing, y, nearness);
}

function plantForeground(stage: Stage, subject: number) {
  const { ring, random, landmark } = stage;
  const shore = waterline(stage.horizon);
  const beside = (bearing: number) => degreesApart(bearing, subject) > 24;
  // Walls stay in the distance: close up, they would look like barriers round the viewer.
  deal(ring(13).filter(beside), ofKind(stage, 'low', 'wall'), (prop, bearing) =>
    standClump(stage, prop, bearing, Math.max(shore(bearing) + 22, random(64, 78)), random(0.24, 0.32)),
  );
  deal(ring(6).filter(beside), ofKind(stage, 'figure'), (prop, bearing) =>
    stand(stage, prop, bearing, random(82, 98), random(0.5, 0.62)),
  );
  [landmark, ...ofKind(stage, 'single')].forEach((prop, n) => {
    const bearing = subject + n * 130;
    stand(stage, prop, bearing, Math.max(62, shore(bearing) + 20), 1);
  });
  deal(ring(11), ofKind(stage, 'low'), (prop, bearing, n) =>
    standClump(stage, prop, bearing, random(146, 166) + (n % 3) * 22, random(0.48, 0.6)),
  );
}

function launchBoats(stage: Stage, subject: number) {
  const shore = waterline(stage.horizon);
  const water = stage
    .ring(13)
    .filter(
      (bearing) =>
        Math.min(shore(bearing - 6), shore(bearing + 6)) > 20 &&
        clearance(stage, bearing) > 10 &&
        degreesApart(bearing, subject) > 16,
    );
  deal(water, ofKind(stage, 'afloat'), (prop, bearing) => {
    const y = shore(bearing) * stage.random(0.4, 0.62);
    const nearness = 0.14 + y / 200;
    if (prop.motif === 'seaRocks' || prop.motif === 'seaStack') stand(stage, prop, bearing, y, nearness);
    else
      stage.movers.push({
        ...drifting(prop.draw, prop.size * nearness, [88, 124], { up: 1, rock: 3 }),
        bearing,
        y,
        behindScenery: true,
      });
  });
}

export const open: Setting = {
  dress(stage) {
    const { ring, random, movers } = stage;
    const shore = waterline(stage.horizon);
    const subject = landmarkBearing(stage);
    const inland = (room: number) => (bearing: number) => shore(bearing) < 16 && clearance(stage, bearing) > room;
    paintLandscape(stage);
    addClouds(stage);
    launchBoats(stage, subject);
    deal(ring(34).filter(inland(6)), ofKind(stage, 'tall'), (prop, bearing) =>
      stand(stage, prop, bearing, shore(bearing) + random(16, 26), random(0.17, 0.27), 0.22),
    );
    const spots = ring(13).filter(
      (bearing, n) =>
        (shore(bearing) < 16 || n % 3 === 0) &&
        clearance(stage, bearing) > 17 &&
        degreesApart(bearing, subject) > 30 &&
        isClearOfSigns(stage, bearing),
    );
    deal(spots, ofKind(stage, 'tall'), (prop, bearing) =>
      stand(stage, prop, bearing, Math.max(shore(bearing) + 14, random(46, 58)), random(0.62, 0.85)),
    );
    plantForeground(stage, subject);
    for (const bearing of [-24, -17, 66, 140, 236])
      movers.push({ ...soaringBird('white'), bearing, y: random(-104, -56) });
    if (isDark(stage)) return;
    for (const bearing of ring(4).filter(inland(0))) movers.push({ ...flutteringButterfly('white'), bearing, y: 40 });
  },
};

function spreadCanopy(stage: Stage) {
  const { ring, random } = stage;
  const colour = stage.props.find(({ motif }) => motif === 'tree')?.colour ?? 'leaf';
  for (const [y, size, haze] of [
    [-128, 0.5, 0.45],
    [-190, 0.85, 0.2],
  ] as const) {
    const leaves = stampOf(stage.scenery.pen('canopy', { haze }), (pen) => bush(pen, colour));
    for (const bearing of ring(Math.round(11 / size))) place(leaves, bearing, y + random(-26, 26), size);
  }
  const above = stage.overhead.pen('canopy');
  // Hides the trunks, which would all meet in a point.
  above.dot(0, 0, 150, bright(stage.light.sky[1]));
  const leaves = stampOf(above, (pen) => bush(pen, shade(colour, 0.1)));
  for (const [count, radius] of [
    [7, 100],
    [11, 200],
  ] as const) {
    times(count, (n) =>
      leaves(...polar((n * 360) / count, radius + random(-16, 16)), random(0.75, 0.9), (n * 360) / count),
    );
  }
}

export const forest: Setting = {
  dress(stage) {
    const { ring, random, movers } = stage;
    const subject = landmarkBearing(stage);
    const trees = ofKind(stage, 'tall', 'stem');
    paintLandscape(stage);
    const air = stage.backdrop.pen('air');
    air.faint(0.55, () =>
      band(
        air,
        -150,
        50,
        air.fade(null, bright(stage.light.haze), bright(stage.light.haze), bright(stage.light.haze), null),
      ),
    );
    for (const [count, y, nearness, haze] of [
      [44, 16, 0.42, 0.55],
      [26, 34, 0.85, 0.3],
      [13, 62, 1.45, 0],
    ] as const) {
      const spots = ring(count).filter(
        (bearing) => clearance(stage, bearing) > 6 + nearness * 8 && (haze > 0 || degreesApart(bearing, subject) > 28),
      );
      deal(spots, trees, (prop, bearing) =>
        stand(stage, prop, bearing, y + random(-4, 4), nearness * random(0.85, 1.15), haze),
      );
    }
    spreadCanopy(stage);
    plantForeground(stage, subject);
    for (const bearing of ring(14)) movers.push({ ...fallingLeaf('gold'), bearing, y: random(-60, 10) });
    for (const bearing of ring(5)) movers.push({ ...flutteringButterfly('white'), bearing, y: 40 });
  },
};
