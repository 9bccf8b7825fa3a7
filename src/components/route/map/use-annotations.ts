import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLook } from '@/hooks/use-look';
import { useText } from '@/hooks/use-text';
import type { LatLng } from '@/lib/geo';
import { placeAt, type Course, type Obstacle } from '@/lib/route/course';
import { getEntryPosition, type Stop } from '@/lib/route/itinerary';
import { createProjection, getMidpoint, positionLabels, removeOverlaps, samplePositions } from '@/lib/route/map-layout';
import { formatSlope, slopeBand, type SlopeBand } from '@/lib/route/slope';
import { GUTTER } from '@/tamagui.config';
import type { RouteViewProps } from '../use-course';

/** At a text scale of 1. `gap` is the distance from the labelled point to the label's padded box. */
export const LABEL = { fontSize: 13, characterWidth: 8, height: 22, paddingX: 7, paddingY: 3, gap: 14 };
const PIN_SIZE = { stop: 24, obstacle: 18 };
/** The wheelchair badge at the top right of an accessible facility's pin. */
const BADGE = { offset: 12, size: 16 };
const PATH_WIDTH = 8;
/** More labels than this never fit on a screen. */
const MAX_LABEL_COUNT = 60;

/** `id` and `band` are set for a slope and unset for an endpoint. */
export type MapLabel = LatLng & { text: string; id?: string; band?: SlopeBand };

/** Steepest first. Only the steepest is required, so that a gentler label never covers a steeper stretch. */
function getSlopeLabels({ stretches }: Course) {
  const readings = stretches
    .flatMap((stretch) => (stretch.pct === null ? [] : { stretch, pct: stretch.pct, band: slopeBand(stretch.pct) }))
    .sort((a, b) => b.pct - a.pct)
    .slice(0, MAX_LABEL_COUNT);
  return readings.map(({ stretch, pct, band }, index) => ({
    ...getMidpoint(stretch),
    id: stretch.id,
    band,
    text: formatSlope(pct),
    isRequired: index === 0,
  }));
}

/** Lower values stay visible where pins overlap. */
function getPinPriority(entry: Obstacle | Stop, selectedPinId?: string): number {
  if (entry.id === selectedPinId) return -1;
  if (entry.type === 'obstacle') return entry.avoidable ? 3 : 1;
  return entry.facility.kind === 'toilet' && entry.facility.accessible ? 0 : 2;
}

/** The endpoints, pins and labels that fit at `metresPerPoint` without hiding each other or the path. */
export function useAnnotations({ course, entries, selected }: RouteViewProps, metresPerPoint: number) {
  const { t } = useText();
  const { textScale } = useLook();
  const halfViewWidth = useWindowDimensions().width / 2 - GUTTER;
  const selectedPinId = selected?.type === 'stretch' ? undefined : selected?.id;

  return useMemo(() => {
    const project = createProjection(course, metresPerPoint);
    const toBox = (position: LatLng, size: number) => ({ ...project(position), width: size, height: size });
    const { pieces, totalM, loop } = course;

    const start = { ...placeAt(pieces, 0), text: t(loop ? 'route.startAndEnd' : 'route.start'), isFilled: false };
    const end = { ...placeAt(pieces, totalM), text: t('route.end'), isFilled: true };
    const endpoints = (loop ? [start] : [start, end]).map((endpoint) => ({ ...endpoint, isRequired: true }));

    const pins = removeOverlaps(
      entries
        .filter((entry) => entry.type !== 'stretch')
        .sort((a, b) => getPinPriority(a, selectedPinId) - getPinPriority(b, selectedPinId))
        .map((entry) => ({ entry, ...toBox(getEntryPosition(entry), PIN_SIZE[entry.type]) })),
    );

    const candidates: (MapLabel & { isRequired: boolean })[] = [...endpoints, ...getSlopeLabels(course)];
    const labelBoxes = candidates.map((label) => ({
      ...label,
      ...project(label),
      width: (label.text.length * LABEL.characterWidth + 2 * LABEL.paddingX) * textScale,
      height: LABEL.height * textScale,
    }));
    const pathBoxes = samplePositions(course).map((position) => toBox(position, PATH_WIDTH));
    const badgeBoxes = pins
      .filter(({ entry }) => entry.type === 'stop' && entry.facility.accessible)
      .map(({ x, y }) => ({ x: x + BADGE.offset, y: y - BADGE.offset, width: BADGE.size, height: BADGE.size }));
    // While the whole route is in view, its labels must be too.
    const maxOffsetX = pathBoxes.every(({ x }) => Math.abs(x) < halfViewWidth) ? halfViewWidth : Infinity;
    const labels = positionLabels(labelBoxes, [...pathBoxes, ...pins, ...badgeBoxes], { gap: LABEL.gap, maxOffsetX });

    return { endpoints, pins, labels };
  }, [course, entries, selectedPinId, metresPerPoint, halfViewWidth, t, textScale]);
}
