import { useText } from '@/hooks/use-text';
import type { Facility } from '@/lib/catalogue';
import { formatDistance } from '@/lib/geo';
import { lengthOf, type Obstacle, type Span, type Stretch } from '@/lib/route/course';
import type { Entry } from '@/lib/route/itinerary';
import { formatSlope, slopeBand } from '@/lib/route/slope';
import type { Hazard } from '@/lib/route/verdict';

const START_TOLERANCE_M = 1;
const BESIDE_PATH_M = 20;

type Description = { title: string; value?: string; details: string[]; note?: string };

const filterTexts = (...values: unknown[]) =>
  values.filter((value): value is string => typeof value === 'string' && value !== '');
const formatLength = (span: Span) => formatDistance(Math.max(1, lengthOf(span)));

export const isAtStart = ({ fromM }: Span) => fromM < START_TOLERANCE_M;

/** The wording of route entries, shared by the list, the verdict and the warnings. */
export function useRouteText() {
  const { t, local } = useText();

  function describeSurface({ pieces }: Stretch) {
    const distinct = [...new Set(pieces.map(({ segment }) => segment.surface))];
    const surfaces = distinct.flatMap((surface) => (surface ? t(`route.surface.${surface}`) : [])).join(', ');
    return surfaces && distinct.includes(undefined) ? t('route.partly', { surfaces }) : surfaces;
  }

  function describeStretch(stretch: Stretch): Description {
    const { grade, pct, direction, noLength } = stretch;
    const length = noLength ? t('route.noLength') : t('route.long', { distance: formatLength(stretch) });
    const surface = describeSurface(stretch);
    if (pct === null) {
      const basis = grade === 'level' && t('route.describedLevel');
      const details = filterTexts(direction && t(`route.direction.${direction}`), length, surface, basis);
      return { title: t(`route.grade.${grade}`), details };
    }
    const hasNoDirection = !direction && pct > 0;
    return {
      title: direction ? t(`route.directedGrade.${slopeBand(pct)}.${direction}`) : t(`route.grade.${grade}`),
      value: formatSlope(pct),
      details:
        hasNoDirection && noLength
          ? filterTexts(t('route.noDirectionOrLength'), surface)
          : filterTexts(length, hasNoDirection && t('route.direction.unknown'), surface),
    };
  }

  function describeObstacle(obstacle: Obstacle): Description {
    const { kind, count, heightCm, widthCm, slopePct, avoidable } = obstacle;
    const dimensions = filterTexts(
      heightCm && t('route.high', { cm: heightCm }),
      widthCm && t('route.wide', { cm: widthCm }),
      slopePct && formatSlope(slopePct),
    );
    const isSizeMissing = dimensions.length === 0 && (kind === 'lip' || kind === 'narrow');
    return {
      title: kind === 'steps' && count ? t('route.steps', { count }) : t(`route.obstacle.${kind}`),
      details: filterTexts(...dimensions, isSizeMissing && t('route.noSize'), avoidable && t('route.avoidable')),
      note: local(obstacle, 'note'),
    };
  }

  /** Missing access data is reported for toilets only. */
  function describeAccess({ accessible, kind }: Facility) {
    if (accessible !== undefined) return t(`route.accessible.${accessible ? 'yes' : 'no'}`);
    return kind === 'toilet' ? t('route.accessible.unknown') : undefined;
  }

  function describeEntry(entry: Entry): Description {
    if (entry.type === 'stretch') return describeStretch(entry);
    if (entry.type === 'obstacle') return describeObstacle(entry);
    const { facility, offM } = entry;
    const detour = offM > BESIDE_PATH_M && t('route.offPath', { distance: formatDistance(offM) });
    return { title: local(facility, 'name'), details: filterTexts(describeAccess(facility), detour) };
  }

  /** One phrase, such as "8.7% climb for 130 m". */
  function describeHazard(hazard: Hazard): string {
    const appendLength = (name: string) => t('route.withLength', { name, distance: formatLength(hazard) });
    if (hazard.type === 'ground') {
      return appendLength(t('route.ground', { surface: t(`route.surface.${hazard.surface}`) }));
    }
    if (hazard.type === 'obstacle') {
      const { title, details } = describeObstacle(hazard);
      return [title, ...details].join(', ');
    }
    const { pct, direction = 'unknown', noLength } = hazard;
    const name =
      pct === null ? t(`route.unmeasured.${direction}`) : t(`route.slope.${direction}`, { slope: formatSlope(pct) });
    return noLength ? name : appendLength(name);
  }

  const describePosition = (span: Span) =>
    isAtStart(span) ? t('route.atStart') : t('route.at', { distance: formatDistance(span.fromM) });

  return { describeEntry, describeHazard, describePosition, describeAccess };
}
