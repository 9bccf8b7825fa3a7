import type { RouteObstacle } from '../catalogue';
import type { Surface } from '../vocabulary';

export const MAX_LIP_CM = 2;
export const MIN_WIDTH_CM = 90;

const ROUGH_SURFACES: readonly Surface[] = ['grass', 'gravel', 'cobble', 'sand'];

export const isRoughSurface = (surface: Surface | undefined) =>
  surface !== undefined && ROUGH_SURFACES.includes(surface);

/** A lip or a narrow point that the survey names without a figure counts, since nothing says that it is passable. */
export function hindersWheels(obstacle: RouteObstacle): boolean {
  if (obstacle.avoidable) return false;
  if (obstacle.kind === 'lip') return (obstacle.heightCm ?? Infinity) > MAX_LIP_CM;
  if (obstacle.kind === 'narrow') return (obstacle.widthCm ?? 0) < MIN_WIDTH_CM;
  return obstacle.kind !== 'traffic';
}
