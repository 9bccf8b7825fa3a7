import { useMemo } from 'react';
import type { Route, Site } from '@/lib/catalogue';
import { courseOf, type Course } from '@/lib/route/course';
import { itineraryOf, type Entry } from '@/lib/route/itinerary';
import { reverseRoute } from '@/lib/route/reverse';
import { useGuide } from '@/store/use-catalogue';

export const TRAVEL_DIRECTIONS = ['outbound', 'return'] as const;
export type TravelDirection = (typeof TRAVEL_DIRECTIONS)[number];

export const OPPOSITE_DIRECTION = { outbound: 'return', return: 'outbound' } as const;

/** The props that the map, the chart and the list share. */
export type RouteViewProps = {
  course: Course;
  entries: Entry[];
  selected?: Entry;
  onSelect(id: string | undefined): void;
};

export function useCourse(site: Site, route: Route, direction: TravelDirection) {
  const guide = useGuide();
  // The map re-uploads its sources whenever these change identity.
  return useMemo(() => {
    const course = courseOf(direction === 'return' ? reverseRoute(route) : route);
    return { course, entries: itineraryOf(course, guide.facilitiesOf(site), guide.facilities) };
  }, [guide, site, route, direction]);
}
