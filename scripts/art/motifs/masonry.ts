import { mix } from '../paints';
import { times } from '../shapes';
import type { Pen } from '../pen';
import { stoneWall } from './rock';

/** Fills an outline with basalt walling, `courses` walls high. */
export function masonry(pen: Pen, outline: string, courses: number) {
  const wall = pen.stamp(() => stoneWall(pen, mix('basalt', 'slate', 0.5)));
  pen.fill(outline, 'basalt');
  pen.clip(outline, () => times(courses * 4, (n) => wall((n % 4) * 276 - 414 - (n >> 2) * 14, -(n >> 2) * 65, 0.7)));
}
