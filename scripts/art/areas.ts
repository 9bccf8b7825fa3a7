import { type Colour, mix, shade, tint } from './paints';
import { bright, type Pen } from './pen';
import { between, ellipse, type Point, times, xy } from './shapes';
import { COVER } from '../content/check-cover';

interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Fills a free outline with one kind of ground. */
type Area = (pen: Pen, outline: string, colour?: Colour) => void;

const cornersOf = (outline: string) =>
  [...outline.matchAll(/(-?\d+) *(-?\d+)/g)].map(([, x, y]): Point => [Number(x), Number(y)]);

function boundsOf(outline: string): Bounds {
  const xs = cornersOf(outline).map(([x]) => x);
  const ys = cornersOf(outline).map(([, y]) => y);
  return { left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(...ys) };
}

/** About one point for every `spacing` × `spacing` square of the outline's bounds. */
function sprinkle({ random }: Pen, { left, right, top, bottom }: Bounds, spacing: number): Point[] {
  const count = Math.ceil(((right - left) * (bottom - top)) / spacing ** 2);
  return times(count, () => [random(left, right), random(top, bottom)]);
}

const flat: Area = (pen, outline, colour = 'cream') => pen.fill(outline, colour);

const land: Area = (pen, outline, colour = 'grass') =>
  pen.fill(outline, pen.fade(tint(colour, 0.18), shade(colour, 0.14)));

const grass: Area = (pen, outline, colour = 'grass') => {
  land(pen, outline, colour);
  const tufts = () =>
    sprinkle(pen, boundsOf(outline), 135)
      .map((point) => `M${xy(point)}l-5-9m10 9v-14m5 14l5-9`)
      .join('');
  pen.clip(outline, () => {
    pen.line(tufts(), shade(colour, 0.25), 2.5, 0.6);
    pen.line(tufts(), tint(colour, 0.4), 2.5, 0.7);
  });
};

const earth: Area = (pen, outline, colour = 'sand') => {
  pen.fill(outline, pen.fade(tint(colour, 0.08), mix(colour, 'wood', 0.12)));
  pen.clip(outline, () => {
    pen.dots(sprinkle(pen, boundsOf(outline), 70), 2, shade(colour), 0.6);
    pen.dots(sprinkle(pen, boundsOf(outline), 80), 2.2, tint(colour, 0.5), 0.7);
  });
};

const shallows: Area = (pen, outline, colour = 'aqua') => {
  pen.line(outline, colour, 44, 0.35);
  pen.fill(outline, pen.fade(colour, mix(colour, 'white', 0.55)), 0.9);
};

const beach: Area = (pen, outline, colour = 'sand') => {
  pen.line(outline, 'white', 96, 0.2);
  pen.at(18, -4, 1, () => pen.line(outline, 'white', 26));
  earth(pen, outline, tint(colour, 0.05));
};

const reef: Area = (pen, outline, colour = 'basalt') => {
  const { random } = pen;
  const boulder = pen.stamp(() => {
    pen.soft('M-38 10L-28-12-4-20 26-12 38 10 4 18Z', shade(colour, 0.16), 3);
    pen.soft('M-27-11L-4-19 24-11 0-1Z', tint(colour, 0.13), 2);
  });
  const edge = cornersOf(outline)
    .flatMap((corner, index, corners) => {
      const previous = corners.at(index - 1) ?? corner;
      const count = Math.ceil(Math.hypot(corner[0] - previous[0], corner[1] - previous[1]) / 46);
      return times(count, (n) => between(previous, corner, (n + random(0, 0.6)) / count));
    })
    .filter(([, y]) => y < COVER.height);
  pen.fill(edge.map(([x, y]) => ellipse(x, y + 10, Math.round(random(46, 66)), 17)).join(''), 'white', 0.7);
  pen.fill(outline, colour);
  for (const [x, y] of [...edge].sort((a, b) => a[1] - b[1]))
    boulder(x, y, random(0.6, 1.15) * (0.4 + y / 900), random(-12, 12));
  pen.clip(outline, () =>
    sprinkle(pen, boundsOf(outline), 100).forEach((point) => boulder(...point, random(0.5, 1.2))),
  );
};

const water: Area = (pen, outline, colour) => {
  const [far, near] = pen.light.sea;
  pen.fill(
    outline,
    colour
      ? pen.fade(mix(colour, 'aqua', 0.4), shade(colour))
      : pen.fade(bright(mix(far, pen.light.sky[1], 0.45)), bright(near)),
  );
  const ripples = sprinkle(pen, boundsOf(outline), 125).map((point) => `M${xy(point)}h${pen.random(24, 90)}`);
  pen.clip(outline, () => pen.line(ripples.join(''), 'white', 3.5, 0.4));
};

const cliff: Area = (pen, outline, colour = 'slate') => {
  const { random } = pen;
  const bounds = boundsOf(outline);
  const facets = () =>
    sprinkle(pen, { ...bounds, top: bounds.top - 90 }, 92)
      .map(
        (point) =>
          `M${xy(point)}l${random(14, 36)} ${random(-18, 18)} ${random(-4, 8)} ${random(70, 170)} ${random(-30, -14)} ${random(8, 34)}Z`,
      )
      .join('');
  pen.fill(outline, pen.fade(tint(colour, 0.1), shade(colour, 0.3)));
  pen.clip(outline, () => {
    pen.fill(facets(), shade(colour, 0.5), 0.55);
    pen.fill(facets(), tint(colour, 0.3), 0.35);
  });
};

const strata: Area = (pen, outline, colour = 'ochre') => {
  const { left, right, top, bottom } = boundsOf(outline);
  const tones = [tint(colour, 0.4), colour, shade(colour, 0.38), tint(colour, 0.18), shade(colour, 0.16)];
  const third = (right - left) / 3 + 4;
  pen.fill(outline, colour);
  pen.clip(outline, () =>
    times(Math.ceil((bottom - top) / 19) + 2, (layer) => {
      const bed = `M${left - 4} ${top + layer * 19 + pen.random(-6, 6)}q${third / 2} ${pen.random(18, 36)} ${third} 0t${third} -18t${third} -12`;
      pen.fill(`${bed}V${bottom + 60}H${left - 4}Z`, tones[layer % tones.length] ?? colour);
    }),
  );
};

const flowers: Area = (pen, outline, colour = 'yellow') => {
  const bounds = boundsOf(outline);
  const near = { ...bounds, top: (bounds.top + bounds.bottom) / 2 };
  pen.fill(outline, pen.fade(tint(colour, 0.15), colour, mix(colour, 'leaf', 0.45)));
  pen.clip(outline, () => {
    pen.dots(sprinkle(pen, bounds, 52), 3.5, mix(colour, 'leaf', 0.5));
    pen.dots(sprinkle(pen, bounds, 46), 4, tint(colour, 0.6));
    pen.dots(sprinkle(pen, near, 40), 8, tint(colour, 0.15));
  });
};

export const AREAS = { flat, land, grass, earth, shallows, beach, reef, water, cliff, strata, flowers };
export const AREA_NAMES = Object.keys(AREAS) as (keyof typeof AREAS)[];
