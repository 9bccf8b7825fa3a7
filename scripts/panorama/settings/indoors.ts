import { plinth } from '../../art/motifs/exhibits';
import { bunting, lamp } from '../../art/motifs/market';
import { hairtail } from '../../art/motifs/produce';
import { visitor } from '../../art/motifs/people';
import { type Colour, mix, shade, tint } from '../../art/paints';
import { bright } from '../../art/pen';
import { ellipse, polar, polygon, radians, repeat, times, xy } from '../../art/shapes';
import { COMPASS } from '../compass';
import { drifting, risingSpecks } from '../movers';
import { DETAIL, outlineOf } from '../skyline';
import { band, deal, place, type Prop, type Setting, type Stage, stampOf, STRIP } from '../stage';

const WALLS = COMPASS.map(({ bearing }) => bearing);
const CORNERS = WALLS.map((bearing) => bearing + 22.5);
const HALF_WALL = STRIP.width / WALLS.length / 2;
const FOOT = STRIP.top + STRIP.height;
const CORNICE = -170;
const SKIRTING = 56;
const ON_PLINTHS: Prop['motif'][] = ['ancientPot', 'cairn', 'coral', 'crab', 'jar', 'vase', 'woodenShip'];

/** An eight-sided hall under a glass roof. It has no doors, since none could be in the right place. */
function buildHall({ backdrop, overhead }: Stage, wall: Colour, floor: Colour) {
  const pen = backdrop.pen('hall');
  band(pen, STRIP.top, CORNICE, pen.fade(shade(wall, 0.12), shade(wall, 0.3)));
  band(pen, CORNICE, SKIRTING, pen.fade(shade(wall, 0.08), wall));
  band(pen, SKIRTING, FOOT, pen.fade(shade(floor, 0.18), floor, floor));
  band(pen, CORNICE - 8, CORNICE, tint(wall, 0.45));
  band(pen, SKIRTING - 5, SKIRTING, shade(wall, 0.4));
  const rib = pen.stamp(() => {
    pen.box(-3, STRIP.top, 6, SKIRTING - STRIP.top, shade(wall, 0.36));
    pen.line(`M0 ${SKIRTING}V${FOOT}`, tint(floor, 0.3), 2, 0.5);
  });
  for (const bearing of CORNERS) place(rib, bearing, 0);

  const roof = overhead.pen('roof');
  const octagon = (radius: number) => polygon(CORNERS.map((bearing) => polar(bearing, radius)));
  roof.fill(octagon(230), mix('sky', wall, 0.25));
  roof.glow(0, 0, 210, 'white');
  roof.line(
    octagon(230) +
      octagon(140) +
      octagon(50) +
      CORNERS.map((bearing) => `M${xy(polar(bearing, 50))} ${xy(polar(bearing, 230))}`).join(''),
    shade(wall, 0.36),
    6,
  );
}

function exhibit({ scenery, movers }: Stage, prop: Prop, bearing: number) {
  const pen = scenery.pen(`${prop.motif} ${bearing}`);
  const lighting = pen.stamp(() => {
    pen.glow(0, -36, HALF_WALL, 'cream', 0.4);
    pen.fill(`M-10 ${CORNICE}H10L110 50H-110Z`, pen.fade(bright('white'), null), 0.25);
    pen.oval(0, 76, 104, 13, bright('cream'), 0.2);
  });
  place(lighting, bearing, 0);
  if (ON_PLINTHS.includes(prop.motif)) {
    place(stampOf(pen, plinth), bearing, 76, [0.52, 0.4]);
    place(stampOf(pen, prop.draw), bearing, 24, prop.size * 0.72);
  } else {
    place(stampOf(pen, prop.draw), bearing, prop.kind === 'hung' ? -34 : 72, prop.size);
  }
  movers.push({ ...risingSpecks('white', 1.8), bearing: bearing + 15, y: -70 });
}

export const gallery: Setting = {
  walls: WALLS.length,
  dress(stage) {
    buildHall(stage, stage.colour, mix('ochre', stage.colour, 0.5));
    exhibit(stage, stage.landmark, 0);
    deal(WALLS.slice(1), stage.props, (prop, bearing) => exhibit(stage, prop, bearing));
    deal(
      CORNERS.filter((_, n) => n % 2 === 0),
      ['coral', 'gold', 'lagoon', 'white'] as const,
      (coat, bearing) => {
        const figure = drifting((pen) => pen.at(0, 96, 1, () => visitor(pen, coat)), 0.5, [48, 112], {
          across: 1.2,
          rock: 1.4,
        });
        stage.movers.push({ ...figure, bearing, y: 30, behindScenery: true });
      },
    );
  },
};

export const market: Setting = {
  walls: WALLS.length,
  dress(stage) {
    const { scenery, landmark, props, colour, movers } = stage;
    const pen = scenery.pen('market');
    const everything = [landmark, ...props];
    buildHall(stage, tint(colour, 0.25), mix('concrete', 'sand', 0.5));
    deal(
      WALLS,
      everything.filter(({ motif }) => motif === 'stall'),
      (stall, bearing, n) => {
        place(stampOf(pen, bunting), bearing, -236, [HALF_WALL / 620, 0.36]);
        if (n % 2 === 0) place(stampOf(pen, hairtail), bearing - 11, -78, 0.22);
        place(stampOf(scenery.pen(`stall ${bearing}`), stall.draw), bearing, 76, 0.48);
      },
    );
    deal(
      CORNERS,
      everything.filter(({ motif }) => motif !== 'stall'),
      (goods, bearing) => place(stampOf(pen, goods.draw), bearing, 112, goods.size * 0.62),
    );
    for (const bearing of CORNERS) {
      const lantern = drifting(
        (inner) => inner.clip('M-200-130H200V200H-200Z', () => lamp(inner, 'gold')),
        0.26,
        [88, 88],
        { across: 2, rock: -3.4 },
      );
      movers.push({ ...lantern, bearing, y: -128 });
    }
  },
};

export const aquarium: Setting = {
  dress(stage) {
    const { backdrop, scenery, overhead, light, colour, landmark, props, ring, random, movers } = stage;
    const pen = backdrop.pen('water');
    band(pen, STRIP.top, 100, pen.fade(...[light.sky[0], ...light.sky].map(bright)));
    const shaft = pen.stamp(() => pen.fill('M-14-560H14L50 60H-20Z', pen.fade(null, bright(light.sun), null), 0.22));
    for (const bearing of ring(14)) place(shaft, bearing, 0, [random(0.6, 1.5), 1]);
    const surface = overhead.pen('surface');
    surface.glow(0, 0, 300, light.sun, 1);
    surface.line(
      repeat(4, (n) => ellipse(0, 0, 50 + n * n * 14 + n * 30)),
      bright(light.sun),
      4,
      0.4,
    );

    times(3, (step) => {
      const bed = (step < 2 ? backdrop : scenery).pen('bed', { haze: 0.7 - step * 0.3 });
      const y = 60 + step * step * 14 + step * 24;
      bed.at(0, 0, 1 / DETAIL, () =>
        bed.fill(
          outlineOf((bearing) => y - 14 + Math.sin(radians(bearing * (8 - step))) * 8, FOOT),
          colour,
        ),
      );
      deal(
        ring(20 - step * 2),
        props.filter(({ kind }) => kind === 'low'),
        (prop, bearing) => place(stampOf(bed, prop.draw), bearing, y + random(0, 20), prop.size * random(0.36, 0.56)),
      );
    });

    movers.push({
      ...drifting(landmark.draw, landmark.size, [264, 248], { across: 3, up: 3 }),
      bearing: 0,
      y: -6,
      behindScenery: true,
    });
    deal(
      [52, 96, 146, 214, 262, 308],
      props.filter(({ kind }) => kind !== 'low'),
      (swimmer, bearing) =>
        movers.push({
          ...drifting(swimmer.draw, swimmer.size * 0.75, [200, 136], { across: 3, up: 2 }),
          bearing,
          y: random(-60, -10),
          behindScenery: true,
        }),
    );
    for (const bearing of ring(9)) movers.push({ ...risingSpecks('white', 3), bearing, y: random(-70, 10) });
  },
};
