import type { ComponentProps } from 'react';
import { useText } from '@/hooks/use-text';
import type { Site } from '@/lib/catalogue';
import { courseOf } from '@/lib/route/course';
import { formatSlope } from '@/lib/route/slope';
import { summarise } from '@/lib/route/summary';
import { getVerdict } from '@/lib/route/verdict';
import { useGuide } from '@/store/use-catalogue';
import { useNeeds } from '@/store/use-needs';
import type { Badge } from '../ui/badge';
import { VALUE_LOOKS } from '../ui/symbols';
import { outcomeLook } from './looks';

/** The verdict as a badge. Until needs are chosen, it names only steps and red slopes. */
export function useShortVerdict(site: Site): ComponentProps<typeof Badge> | undefined {
  const { t } = useText();
  const needs = useNeeds();
  const route = useGuide().routeOf(site);
  if (!route) return needs && { ...VALUE_LOOKS.unknown, label: t('verdict.short.noRoute') };

  const course = courseOf(route);
  const { outcome, overLimit } = getVerdict(course, needs);
  if (!needs && outcome !== 'steep' && outcome !== 'steps') return undefined;
  const slope = formatSlope(summarise(course).steepestPct ?? 0);
  return { ...outcomeLook(outcome, needs), label: t(`verdict.short.${outcome}`, { count: overLimit.length, slope }) };
}
