import { distanceM } from '../../src/lib/geo';
import { isOnIsland } from '../../src/lib/island/on-island';
import { toLatLng } from '../formats/common';
import { DECISION_MARKER, exceedsMaxSlope, MAX_SLOPE_DEGREES, type RoutePoint } from '../formats/route-file';
import type { SiteCheck } from './site-checks';

/** Surveyors record a waypoint at least every kilometre, so a longer leg was not walked. */
export const MAX_LEG_M = 1000;
/** A longer leg is a gap, unless its ends are neighbours in the survey, which then has nothing to fill it with. */
const MAX_GAP_M = 350;
/** One skipped row is a toilet or a viewpoint beside the path. More are a part of the path. */
const MAX_SKIPPED_ROWS = 1;
/** A spike is a point whose two legs both exceed this length, and this multiple of the distance between its neighbours. */
const SPIKE = { minLegM: 100, minRatio: 3 };
const MAX_DISTANCE_FROM_SITE_M = 500;
/** Straight legs are shorter than the path that was measured, and each end has a GPS error. */
const LENGTH_TOLERANCE = { ratio: 1.25, marginM: 10 };

type MeasuredPoint = RoutePoint & { index: number; offsetM: number; surveyFile: string };
type RouteFault = { index: number; field: keyof RoutePoint; message: string; isWarning?: boolean };

const measureLeg = (from: RoutePoint, to: RoutePoint) => distanceM(toLatLng(from.at), toLatLng(to.at));

export const exceedsLength = (lengthM: number, referenceM: number) =>
  lengthM > referenceM * LENGTH_TOLERANCE.ratio + LENGTH_TOLERANCE.marginM;

/** Skips points off the island, swapped ones included: `findFieldFaults` reports those, and they would distort the rest. */
function measurePoints(points: RoutePoint[], firstSurveyFile: string): MeasuredPoint[] {
  const measured: MeasuredPoint[] = [];
  let surveyFile = firstSurveyFile;
  for (const [index, point] of points.entries()) {
    surveyFile = point.survey?.file ?? surveyFile;
    if (!isOnIsland(toLatLng(point.at))) continue;
    const previous = measured.at(-1);
    const offsetM = previous ? previous.offsetM + measureLeg(previous, point) : 0;
    measured.push({ ...point, index, offsetM, surveyFile });
  }
  return measured;
}

function areSurveyNeighbours(from: MeasuredPoint, to: MeasuredPoint, points: MeasuredPoint[]): boolean {
  if (!from.row || !to.row || from.surveyFile !== to.surveyFile) return false;
  const [firstRow, lastRow] = [Math.min(from.row, to.row), Math.max(from.row, to.row)];
  const usedRows = points
    .filter(({ row = 0, surveyFile }) => surveyFile === from.surveyFile && row > firstRow && row < lastRow)
    .map(({ row }) => row);
  const skippedRowCount = lastRow - firstRow - 1 - new Set(usedRows).size;
  return skippedRowCount <= MAX_SKIPPED_ROWS;
}

function findLegFault(from: MeasuredPoint, to: MeasuredPoint, points: MeasuredPoint[]): RouteFault | undefined {
  if (to.index !== from.index + 1) return undefined;
  const legM = to.offsetM - from.offsetM;
  const location = { index: to.index, field: 'at' } as const;
  const distance = `${Math.round(legM)} m from the point before`;
  if (legM > MAX_LEG_M) return { ...location, message: `the route jumps ${distance}; correct or remove one of them` };
  if (legM > MAX_GAP_M && !areSurveyNeighbours(from, to, points)) {
    return { ...location, message: `there is a gap of ${distance}; add the survey rows or the bends between them` };
  }
  if (legM === 0) return { ...location, message: 'this point is listed twice; merge it with the point before' };
  return undefined;
}

/** A warning, because a path to a viewpoint and back has the same shape as a mistyped digit. */
function findSpike(previous: MeasuredPoint, point: MeasuredPoint, next: MeasuredPoint): RouteFault | undefined {
  const legM = Math.min(point.offsetM - previous.offsetM, next.offsetM - point.offsetM);
  if (legM < SPIKE.minLegM || legM > MAX_LEG_M || legM < measureLeg(previous, next) * SPIKE.minRatio) return undefined;
  const message = `the route jumps ${Math.round(legM)} m to this point and straight back; check its position and order`;
  return { index: point.index, field: 'at', message, isWarning: true };
}

function describeSlopeFault({ slope, row, index, offsetM }: MeasuredPoint, points: RoutePoint[], totalM: number) {
  if (!slope) return undefined;
  if (exceedsMaxSlope(slope)) {
    return `no path is steeper than ${MAX_SLOPE_DEGREES} degrees; check the figure and its unit`;
  }
  if (!slope.row && !row) return 'the reading names no survey row; add the row that it comes from';
  if (slope.untilRow && !points.slice(index + 1).some((later) => later.row === slope.untilRow)) {
    return `the slope runs until row ${slope.untilRow}, but no later point has that row`;
  }
  const availableM = slope.endsHere ? offsetM : totalM - offsetM;
  if (slope.lengthM && exceedsLength(slope.lengthM, availableM)) {
    const available = `${Math.round(availableM)} m ${slope.endsHere ? 'before' : 'after'} this point`;
    return `the slope is ${slope.lengthM} m long, but the route has only ${available}; check the length, or use untilRow`;
  }
  return undefined;
}

/** Finds gaps, jumps and readings that disagree with the geometry. `surveyFile` is the survey of the first point. */
export function findRouteFaults(points: RoutePoint[], surveyFile = ''): RouteFault[] {
  const measured = measurePoints(points, surveyFile);
  const totalM = measured.at(-1)?.offsetM ?? 0;
  return measured.flatMap((point, measuredIndex) => {
    const [previous, next] = [measured[measuredIndex - 1], measured[measuredIndex + 1]];
    const slopeMessage = describeSlopeFault(point, points, totalM);
    const faults: (RouteFault | undefined)[] = [
      previous && findLegFault(previous, point, measured),
      previous && next && findSpike(previous, point, next),
      slopeMessage ? { index: point.index, field: 'slope', message: slopeMessage } : undefined,
    ];
    return faults.filter((fault) => fault !== undefined);
  });
}

export const checkRoute: SiteCheck = ({ route, site }, findings) => {
  if (!route) return;
  for (const [index, text] of route.text.split('\n').entries()) {
    if (!text.includes(DECISION_MARKER)) continue;
    findings.problem({ file: route.file, line: index + 1 }, 'this is not decided yet; settle it and delete the line');
  }
  if (!route.data) return;

  const { points, file } = route.data;
  for (const { index, field, message, isWarning } of findRouteFaults(points, file)) {
    const report = isWarning ? route.warn : route.problem;
    report(['points', index, field], message);
  }

  const sitePosition = site?.data && toLatLng(site.data.position);
  const positions = points.map(({ at }) => toLatLng(at));
  if (!sitePosition || !isOnIsland(sitePosition) || !positions.some(isOnIsland)) return;
  if (positions.every((position) => distanceM(position, sitePosition) > MAX_DISTANCE_FROM_SITE_M)) {
    route.problem(['points'], `no point is within ${MAX_DISTANCE_FROM_SITE_M} m of the site; is this another site's route?`);
  }
};
