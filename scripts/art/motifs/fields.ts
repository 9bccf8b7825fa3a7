import { type PaintName, mix, shade, tint } from '../paints';
import { bright, type Motif } from '../pen';
import { between, type Point, polygon, puff, scatter, times, xy } from '../shapes';
import type { Random } from '../random';

type Plot = [Point, Point, Point, Point];

/** Uneven plots in rows that widen towards the viewer, from y = 0 down to about 440. */
function plots(random: Random): Plot[][] {
  const corners = times(6, (row) =>
    times(10, (column): Point => [
      (column - 4.5 + random(-0.3, 0.3)) * (150 + row * 42),
      row * (22 + row * 14) + row * random(-7, 7),
    ]),
  );
  const corner = (row: number, column: number): Point => corners[row]?.[column] ?? [0, 0];
  return times(5, (row) =>
    times(9, (column): Plot => [
      corner(row, column),
      corner(row, column + 1),
      corner(row + 1, column + 1),
      corner(row + 1, column),
    ]).filter((plot) => plot.some(([x]) => Math.abs(x) < 620)),
  );
}

const CROPS: PaintName[] = ['lime', 'leaf', 'yellow', 'grass', 'wood', 'lime', 'grass', 'gold'];

export const walledFields: Motif = ({ fill, line, dots, random }) => {
  const rows = plots(random);
  rows.forEach((row, depth) =>
    row.forEach(([a, b, c, d], column) => {
      const crop = CROPS[(column + depth * 3) % CROPS.length] ?? 'grass';
      fill(polygon([a, b, c, d]), crop);
      if (depth > 1)
        line(
          times(6, (furrow) => `M${xy(between(a, b, (furrow + 1) / 7))} ${xy(between(d, c, (furrow + 1) / 7))}`).join(
            '',
          ),
          shade(crop, 0.18),
          depth * 3,
        );
    }),
  );
  rows.forEach((row, depth) => {
    line(row.map(polygon).join(''), 'basalt', 5 + depth * 5);
    if (depth < 2) return;
    const stones = (lift: number) =>
      row
        .flatMap(([a, b, , d]) => [
          ...times(10, (n) => between(a, b, (n + random(0, 0.5)) / 10)),
          ...times(5, (n) => between(a, d, (n + random(0, 0.5)) / 5)),
        ])
        .map(([x, y]): Point => [x, y - lift + random(-3, 3)]);
    dots(stones(0), depth * 4.2, 'basalt');
    const coping = stones(depth * 5);
    dots(coping, depth * 4, 'basalt');
    dots(
      coping.map(([x, y]) => [x - 2, y - 3]),
      depth * 2.6,
      'slate',
    );
  });
};

/** Shallow pans on flat rock, edged with clay, that mirror the sky. */
export const saltPans: Motif = ({ fill, line, dots, light, random }) =>
  plots(random).forEach((row, depth) => {
    row.forEach((plot, column) => {
      const dry = (column + depth * 2) % 4 === 0;
      fill(polygon(plot), dry ? 'wood' : bright(mix(light.sky[2], light.sky[1], random(0, 1))));
      if (dry)
        dots(
          scatter(random, 22, between(plot[0], plot[2], 0.5), 30 + depth * 18, 4 + depth * 8),
          1 + depth,
          bright('white'),
        );
    });
    line(row.map(polygon).join(''), 'bark', 7 + depth * 5);
    line(row.map((plot) => polygon(plot.map(([x, y]) => [x, y - 1 - depth]))).join(''), 'clay', 3 + depth * 2.5);
  });

/** Clipped rows of tea or lavender that run to a point on the horizon. */
export const cropRows: Motif = ({ box, fill, dots, stamp, random }, colour = 'leaf') => {
  box(-800, 0, 1600, 460, shade(mix(colour, 'pine', 0.6), 0.45));
  const bush = stamp(() => {
    fill(puff(random, [0, 0], 100, 62, 16), shade(colour, 0.16));
    fill(puff(random, [-8, -18], 84, 44, 15), colour);
    fill(puff(random, [-18, -36], 54, 24, 12), tint(colour, 0.24));
    dots(scatter(random, 16, [-8, -24], 80, 36), 3.5, tint(colour, 0.55));
  });
  times(13, (step) => {
    const size = 0.2 * 1.18 ** step;
    const reach = Math.min(7, Math.ceil(660 / (size * 250)));
    if (step === 0) box(-800, -6, 1600, 60, tint(colour, 0.1));
    times(reach * 2 + 1, (row) => bush((row - reach) * 250 * size, size * 300 - 52, size));
  });
};
