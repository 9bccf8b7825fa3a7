import type { Random } from './random';

export type Point = readonly [x: number, y: number];

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** Many strokes or shapes as one path, which keeps the SVG small. */
export const repeat = (count: number, make: (index: number) => string) => times(count, make).join('');

export const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** Angles run clockwise from straight up. */
export const polar = (degrees: number, radius: number, [x, y]: Point = [0, 0]): Point => [
  x + Math.sin(radians(degrees)) * radius,
  y - Math.cos(radians(degrees)) * radius,
];

export const xy = ([x, y]: Point) => `${x} ${y}`;
export const polygon = (points: Point[]) => `M${points.map(xy).join(' ')}Z`;
export const ellipse = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 1 ${2 * rx} 0a${rx} ${ry} 0 1 1 ${-2 * rx} 0Z`;

function ring(random: Random, [x, y]: Point, rx: number, ry: number, corners: number): Point[] {
  return times(corners, (index) => {
    const [dx, dy] = polar(((index + random(0.2, 0.8)) * 360) / corners, random(0.88, 1.08));
    return [x + dx * rx, y + dy * ry];
  });
}

export const pebble = (random: Random, centre: Point, rx: number, ry: number) =>
  polygon(ring(random, centre, rx, ry, 6));

/** A scalloped outline: foliage, foam or steam. */
export function puff(random: Random, centre: Point, rx: number, ry: number, lobes = 11): string {
  const points = ring(random, centre, rx, ry, lobes);
  const arcs = points.map((point, index) => {
    const [x, y] = points.at(index - 1) ?? point;
    const radius = Math.hypot(point[0] - x, point[1] - y) * 0.58;
    return `${index ? '' : `M${x} ${y}`}A${radius} ${radius} 0 0 1 ${xy(point)}`;
  });
  return arcs.join('');
}

/** A pointed leaf, petal or feather growing from `from`. */
export function blade(from: Point, degrees: number, length: number, width: number): string {
  const middle = polar(degrees, length / 2, from);
  const side = (turn: number) => xy(polar(degrees + turn, width, middle));
  return `M${xy(from)}Q${side(-90)} ${xy(polar(degrees, length, from))} ${side(90)} ${xy(from)}`;
}

/** A long leaf that leaves `from` at an angle and bends under its own weight. */
export function frond(from: Point, degrees: number, length: number, width: number, droop: number): string {
  const middle = polar(degrees, length * 0.62, from);
  const [tipX, tipY] = polar(degrees, length, from);
  const side = (turn: number) => xy(polar(degrees + turn, width, middle));
  return `M${xy(from)}Q${side(-90)} ${tipX} ${tipY + droop} ${side(90)} ${xy(from)}`;
}

export const wavy = (x: number, y: number, step: number, height: number, count: number) =>
  `M${x} ${y}q${step / 2} ${-height} ${step} 0${repeat(count - 1, () => `t${step} 0`)}`;

export const spokes = (count: number, inner: number, outer: number, centre: Point = [0, 0]) =>
  repeat(
    count,
    (index) => `M${xy(polar((index * 360) / count, inner, centre))} ${xy(polar((index * 360) / count, outer, centre))}`,
  );

/** Points spread through an ellipse without clumping. */
export const scatter = (random: Random, count: number, [x, y]: Point, rx: number, ry: number): Point[] =>
  times(count, (index) => {
    const [dx, dy] = polar(index * 137.5 + random(-14, 14), Math.sqrt((index + random(0.2, 0.8)) / count));
    return [x + dx * rx, y + dy * ry];
  });

export const between = ([ax, ay]: Point, [bx, by]: Point, part: number): Point => [
  ax + (bx - ax) * part,
  ay + (by - ay) * part,
];
