import { z } from 'zod';
import { degreesToPercent } from '../../src/lib/route/slope';
import { ROUTE_OBSTACLES, SURFACES } from '../../src/lib/vocabulary';
import { bilingual, id, position } from './common';

const row = z.int().min(2);
const size = z.number().positive();
const reading = z.union([z.number().min(0), z.tuple([z.number().min(0), z.number().min(0)])]);

const slope = z
  .strictObject({
    degrees: reading.optional(),
    percent: reading.optional(),
    reported: z.enum(['level', 'sloped']).optional(),
    direction: z.enum(['up', 'down']).optional(),
    lengthM: size.optional(),
    endsHere: z.literal(true).optional(),
    untilRow: row.optional(),
    row: row.optional(),
  })
  .refine((s) => [s.degrees, s.percent, s.reported].filter((given) => given !== undefined).length === 1, {
    error: 'give exactly one of degrees, percent and reported',
  })
  .refine((s) => !(s.untilRow && (s.lengthM || s.endsHere)), {
    error: 'untilRow goes with neither lengthM nor endsHere',
  });

const obstacle = z.strictObject({
  kind: z.enum(ROUTE_OBSTACLES),
  heightCm: size.optional(),
  widthCm: size.optional(),
  count: z.int().positive().optional(),
  degrees: size.optional(),
  avoidable: z.literal(true).optional(),
  note: bilingual.optional(),
  row: row.optional(),
});

const point = z.strictObject({
  at: position,
  row: row.optional(),
  survey: z.strictObject({ source: id, file: z.string().min(1) }).optional(),
  surface: z.enum([...SURFACES, 'unknown']).optional(),
  slope: slope.optional(),
  obstacles: z.array(obstacle).optional(),
});

export const routeFile = z.strictObject({
  source: id,
  file: z.string().min(1),
  start: bilingual,
  end: bilingual,
  coverage: bilingual.optional(),
  points: z.array(point).min(2),
});

export type RouteFile = z.infer<typeof routeFile>;
export type RoutePoint = z.infer<typeof point>;
export type PointSlope = z.infer<typeof slope>;
export type SlopeFigure = Pick<PointSlope, 'degrees' | 'percent'>;
export type PointObstacle = z.infer<typeof obstacle>;

/** No path is steeper, so a larger angle is a typing error or describes a turn or a view. */
export const MAX_SLOPE_DEGREES = 45;
/** Starts each comment of a draft route that a curator must resolve before publishing. */
export const DECISION_MARKER = '# DECIDE';

const getRangeMax = (value: z.infer<typeof reading>) => Math.max(...[value].flat());

/** The magnitude at the steeper end of the reading, or undefined when the slope has no figure. */
export function getSlopePercent({ degrees, percent }: SlopeFigure): number | undefined {
  if (degrees !== undefined) return degreesToPercent(getRangeMax(degrees));
  return percent === undefined ? undefined : getRangeMax(percent);
}

/** Angles are compared before conversion, because the tangent wraps round beyond 90°. */
export function exceedsMaxSlope({ degrees = 0, percent = 0 }: SlopeFigure): boolean {
  return getRangeMax(degrees) > MAX_SLOPE_DEGREES || getRangeMax(percent) > degreesToPercent(MAX_SLOPE_DEGREES);
}
