import { blur2 } from 'd3-array';
import { contours } from 'd3-contour';
import type { MultiPolygon, Position } from 'geojson';
import simplify from 'simplify-js';
import type { Grid, Heights } from './heights';

/** Polygons whose points are in grid cells. */
export type Outline = Position[][][];

export function blurred({ width, height, values }: Grid, radius: number): Grid {
  const data = values.slice();
  blur2({ data, width, height }, radius);
  return { width, height, values: data };
}

/** Outlines the cells that reach `threshold`, leaving out patches and holes with fewer than `shortestRing` points. */
export function trace({ width, height, values }: Grid, threshold: number, shortestRing = 0): Outline {
  const isLongEnough = (ring: Position[] = []) => ring.length >= shortestRing;
  return contours()
    .size([width, height])
    .contour(Array.from(values), threshold)
    .coordinates.filter(([outer]) => isLongEnough(outer))
    .map((rings) => rings.filter(isLongEnough));
}

export const withoutHoles = (outline: Outline): Outline => outline.map((rings) => rings.slice(0, 1));

export function widened(outline: Outline, margin: number, { width, height }: Grid): Outline {
  const reach = Math.ceil(margin) + 1;
  const nearness = new Float32Array(width * height);
  for (const [pointX = 0, pointY = 0] of outline.flat(2)) {
    for (let y = Math.max(0, Math.floor(pointY - reach)); y < Math.min(height, pointY + reach); y++) {
      for (let x = Math.max(0, Math.floor(pointX - reach)); x < Math.min(width, pointX + reach); x++) {
        const distance = Math.sqrt((x + 0.5 - pointX) ** 2 + (y + 0.5 - pointY) ** 2);
        nearness[y * width + x] = Math.max(nearness[y * width + x] ?? 0, reach - distance);
      }
    }
  }
  return withoutHoles(trace({ width, height, values: nearness }, reach - margin));
}

export interface Detail {
  /** How many cells the simplified line may stray. */
  tolerance: number;
  decimals: number;
}

export function toGeometry(outline: Outline, heights: Heights, { tolerance, decimals }: Detail): MultiPolygon {
  const place = (ring: Position[]) =>
    simplify(
      ring.map(([x = 0, y = 0]) => ({ x, y })),
      tolerance,
      true,
    ).map(({ x, y }) => {
      const { lat, lng } = heights.positionAt(x, y);
      return [lng, lat].map((degrees) => Number(degrees.toFixed(decimals)));
    });
  return { type: 'MultiPolygon', coordinates: outline.map((rings) => rings.map(place)) };
}
