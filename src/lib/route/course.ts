import type { Route, RouteObstacle, Segment } from '../catalogue';
import { distanceM, pointBetween, type LatLng } from '../geo';
import { oncePer } from '../memo';
import type { Surface } from '../vocabulary';
import { directionOf, gradeOf, type Direction, type Grade } from './slope';
import { isRoughSurface } from './wheels';

const LOOP_GAP_M = 30;
const READING_FIELDS = ['slopePct', 'reported', 'direction', 'noDirection', 'noLength', 'row', 'file'] as const;

/** In metres from the start. */
export type Span = { fromM: number; toM: number };
export type Piece = Span & { from: LatLng; to: LatLng; segment: Segment };

/** Consecutive segments that share one reading. */
export type Stretch = Span & {
  type: 'stretch';
  id: string;
  grade: Grade;
  /** The magnitude, where it was measured. */
  pct: number | null;
  direction?: Direction;
  noLength: boolean;
  row?: number;
  pieces: Piece[];
};
export type Obstacle = Span & RouteObstacle & { type: 'obstacle'; id: string };
export type RoughGround = Span & { type: 'ground'; id: string; surface: Surface };

/** A route laid out by distance from its start. */
export type Course = {
  route: Route;
  totalM: number;
  path: LatLng[];
  /** It ends where it began, so nobody has to come back along it. */
  loop: boolean;
  pieces: Piece[];
  stretches: Stretch[];
  obstacles: Obstacle[];
  roughGround: RoughGround[];
};

export const lengthOf = ({ fromM, toM }: Span) => toM - fromM;
export const totalLength = (spans: readonly Span[]) => spans.reduce((sum, span) => sum + lengthOf(span), 0);
export const inWalkingOrder = <T extends Span>(spans: readonly T[]) => [...spans].sort((a, b) => a.fromM - b.fromM);
export const pathOf = (pieces: Piece[]) => pieces.flatMap(({ from, to }, index) => (index ? [to] : [from, to]));

/** Gathers neighbours that belong together. */
export function runsOf<T extends Span>(spans: readonly T[], together: (before: T, next: T) => boolean) {
  const runs: (Span & { last: T; members: T[] })[] = [];
  for (const span of spans) {
    const run = runs.at(-1);
    if (run && together(run.last, span)) Object.assign(run, { toM: span.toM, last: span }).members.push(span);
    else runs.push({ fromM: span.fromM, toM: span.toM, last: span, members: [span] });
  }
  return runs;
}

function layOut(segments: Segment[]): Piece[] {
  let reachedM = 0;
  return segments.map((segment) => ({
    fromM: reachedM,
    // Rounded, so that a long sum still meets the obstacles that lie at a segment's end.
    toM: (reachedM = Math.round((reachedM + segment.lengthM) * 1000) / 1000),
    from: { lat: segment.fromLat, lng: segment.fromLng },
    to: { lat: segment.toLat, lng: segment.toLng },
    segment,
  }));
}

function findStretches(pieces: Piece[]): Stretch[] {
  const runs = runsOf(pieces, (a, b) => READING_FIELDS.every((field) => a.segment[field] === b.segment[field]));
  return runs.map(({ fromM, toM, last: { segment }, members }, index) => ({
    type: 'stretch',
    id: `stretch ${index}`,
    fromM,
    toM,
    grade: gradeOf(segment),
    pct: segment.slopePct === null ? null : Math.abs(segment.slopePct),
    direction: directionOf(segment),
    noLength: !!segment.noLength,
    row: segment.row,
    pieces: members,
  }));
}

function findRoughGround(pieces: Piece[]): RoughGround[] {
  return runsOf(pieces, (a, b) => a.segment.surface === b.segment.surface).flatMap(({ fromM, toM, last }, index) => {
    const { surface } = last.segment;
    return surface && isRoughSurface(surface) ? { type: 'ground', id: `ground ${index}`, fromM, toM, surface } : [];
  });
}

export const courseOf = oncePer((route: Route): Course => {
  const pieces = layOut(route.segments);
  const [first, last] = [pieces[0], pieces.at(-1)];
  return {
    route,
    totalM: last?.toM ?? 0,
    path: pathOf(pieces),
    loop: !!first && !!last && distanceM(first.from, last.to) < Math.min(LOOP_GAP_M, last.toM / 10),
    pieces,
    stretches: findStretches(pieces),
    obstacles: (route.obstacles ?? []).map((obstacle, index) => ({
      ...obstacle,
      type: 'obstacle',
      id: `obstacle ${index}`,
      fromM: obstacle.atM,
      toM: obstacle.atM,
    })),
    roughGround: findRoughGround(pieces),
  };
});

/** The place that lies `atM` from the start, among pieces that cover it. */
export function placeAt(pieces: Piece[], atM: number): LatLng {
  const piece = pieces.find(({ toM }) => toM >= atM) ?? pieces.at(-1);
  if (!piece) throw new Error('A route needs at least one segment.');
  return pointBetween(piece.from, piece.to, Math.min(1, (atM - piece.fromM) / (lengthOf(piece) || 1)));
}
