import type { Route, Segment } from '../catalogue';
import { oncePer } from '../memo';
import { courseOf } from './course';

const OPPOSITE = { up: 'down', down: 'up' } as const;

const turnRound = (segment: Segment): Segment => ({
  ...segment,
  fromLat: segment.toLat,
  fromLng: segment.toLng,
  toLat: segment.fromLat,
  toLng: segment.fromLng,
  slopePct: segment.slopePct && !segment.noDirection ? -segment.slopePct : segment.slopePct,
  direction: segment.direction && OPPOSITE[segment.direction],
});

/** The way back: the same ground in the other order, with each climb a descent. */
export const reverseRoute = oncePer((route: Route): Route => {
  const { totalM } = courseOf(route);
  const fromTheEnd = (atM: number) => Math.max(0, Math.round((totalM - atM) * 1000) / 1000);
  return {
    ...route,
    segments: route.segments.map(turnRound).reverse(),
    obstacles: route.obstacles?.map((obstacle) => ({ ...obstacle, atM: fromTheEnd(obstacle.atM) })).reverse(),
    start: route.end,
    end: route.start,
    ko: route.ko && { ...route.ko, start: route.ko.end, end: route.ko.start },
  };
});
