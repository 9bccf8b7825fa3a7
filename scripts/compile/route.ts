import type { Route, RouteObstacle, Segment } from '../../src/lib/catalogue';
import { distanceM, pointBetween, type LatLng } from '../../src/lib/geo';
import { degreesToPercent } from '../../src/lib/route/slope';
import type { Surface } from '../../src/lib/vocabulary';
import { getSlopePercent, type PointSlope, type RouteFile, type RoutePoint } from '../formats/route-file';

/** How long a reading with no recorded length is drawn. */
const SPOT_M = 10;

type Point = RoutePoint & LatLng & { atM: number; ground?: Surface; file?: string };
type Reading = Pick<Segment, 'slopePct' | 'reported' | 'direction' | 'noDirection' | 'noLength' | 'row' | 'file'>;
type Stretch = { fromM: number; toM: number; reading: Reading };

const round = (value: number, decimals: number) => Number(value.toFixed(decimals));

function measurePoints(route: RouteFile): Point[] {
  let last: Point | undefined;
  return route.points.map((point) => {
    const place = { lat: point.at[0], lng: point.at[1] };
    const atM = last ? round(last.atM + distanceM(last, place), 1) : 0;
    const ground = point.surface === 'unknown' ? undefined : (point.surface ?? last?.ground);
    return (last = { ...point, ...place, atM, ground, file: point.survey?.file ?? last?.file });
  });
}

function toReading(point: Point, slope: PointSlope): Reading {
  const origin = { noLength: slope.lengthM || slope.untilRow ? undefined : true, row: slope.row ?? point.row };
  const percent = getSlopePercent(slope);
  if (percent === undefined) {
    return { slopePct: null, reported: slope.reported, direction: slope.direction, ...origin, file: point.file };
  }
  const slopePct = slope.direction === 'down' ? -percent : percent;
  return { slopePct, noDirection: slope.direction ? undefined : true, ...origin, file: point.file };
}

function findStretches(points: Point[], totalM: number): Stretch[] {
  return points.flatMap((point, index) => {
    const { slope, atM } = point;
    if (!slope) return [];
    const end = slope.untilRow && points.slice(index + 1).find((later) => later.row === slope.untilRow);
    let [fromM, toM] = [atM - SPOT_M / 2, atM + SPOT_M / 2];
    if (end) [fromM, toM] = [atM, end.atM];
    else if (slope.endsHere) [fromM, toM] = [atM - (slope.lengthM ?? SPOT_M), atM];
    else if (slope.lengthM) [fromM, toM] = [atM, atM + slope.lengthM];
    // A reading that runs off either end of the route must still show.
    fromM = Math.max(0, Math.min(fromM, totalM - 1));
    toM = Math.min(totalM, Math.max(toM, 1));
    return { fromM: round(fromM, 1), toM: round(toM, 1), reading: toReading(point, slope) };
  });
}

/** Where readings overlap the steepest holds, so that no pitch is averaged away. */
const severity = ({ slopePct, reported }: Reading) =>
  slopePct === null ? (reported === 'sloped' ? -1 : -2) : Math.abs(slopePct);

function splitLeg(from: Point, to: Point, stretches: Stretch[]): Segment[] {
  const inner = stretches.flatMap((s) => [s.fromM, s.toM]).filter((m) => m > from.atM && m < to.atM);
  const cuts = [...new Set([from.atM, ...inner, to.atM])].sort((a, b) => a - b);
  const placeAt = (m: number) => pointBetween(from, to, (m - from.atM) / (to.atM - from.atM));
  return cuts.slice(1).map((endM, index) => {
    const startM = cuts[index] ?? endM;
    const [start, end] = [placeAt(startM), placeAt(endM)];
    const [reading = { slopePct: null }] = stretches
      .filter((s) => s.fromM <= startM && s.toM >= endM)
      .map((s) => s.reading)
      .sort((a, b) => severity(b) - severity(a));
    return {
      fromLat: round(start.lat, 6),
      fromLng: round(start.lng, 6),
      toLat: round(end.lat, 6),
      toLng: round(end.lng, 6),
      lengthM: round(endM - startM, 1),
      ...reading,
      surface: from.ground,
    };
  });
}

function obstaclesAt({ obstacles = [], atM, lat, lng, row }: Point): RouteObstacle[] {
  return obstacles.map(({ note, degrees, ...figures }) => ({
    row,
    ...figures,
    atM,
    lat: round(lat, 6),
    lng: round(lng, 6),
    slopePct: degrees && degreesToPercent(degrees),
    note: note?.en,
    ko: note && { note: note.ko },
  }));
}

export function compileRoute(id: string, route: RouteFile): Route {
  const points = measurePoints(route);
  const stretches = findStretches(points, points.at(-1)?.atM ?? 0);
  return {
    id,
    segments: points.flatMap((to, index) => splitLeg(points[index - 1] ?? to, to, stretches)),
    obstacles: points.flatMap(obstaclesAt),
    source: route.source,
    file: route.file,
    start: route.start.en,
    end: route.end.en,
    coverage: route.coverage?.en,
    ko: { start: route.start.ko, end: route.end.ko, coverage: route.coverage?.ko },
  };
}
