import fc from 'fast-check';
import { heightShare, layOutBars, stretchAt } from '@/lib/route/chart';
import { courseOf } from '@/lib/route/course';
import { createProjection, getFitScale, positionLabels, removeOverlaps } from '@/lib/route/map-layout';
import { holds } from '../../support/property';
import { buildRoute } from '../../support/route-builder';
import { routeArbitrary } from './arbitraries';

describe('chart', () => {
  const { stretches } = courseOf(buildRoute([{ lengthM: 2000 }, { lengthM: 2, slopePct: 20 }, { lengthM: 2000 }]));
  const bars = layOutBars(stretches, 300);

  test('the bars fill the width', () => {
    holds(
      fc.property(routeArbitrary, (route) => {
        const { left, width } = layOutBars(courseOf(route).stretches, 300).at(-1);
        expect(left + width).toBeCloseTo(300);
      }),
    );
  });

  test('a 2 m slope on a 4 km route has a visible bar', () => {
    expect(bars[1].width).toBeGreaterThan(8);
  });

  test('a tap just beside a narrow bar selects it', () => {
    expect(stretchAt(bars, bars[1].left - 10)).toBe(stretches[1]);
  });

  test('the 8.33% line keeps its height however steep the route is', () => {
    expect([heightShare(8.33, 3), heightShare(8.33, 35)]).toEqual([0.5, 0.5]);
  });
});

describe('map', () => {
  const label = { x: 0, y: 0, width: 50, height: 20, isRequired: false };
  const options = { gap: 14, maxOffsetX: 150 };
  const northSouthPath = { x: 0, y: 0, width: 8, height: 400 };
  const wholeMap = { x: 0, y: 0, width: 400, height: 400 };

  test('at the fit scale the whole route is inside the view', () => {
    holds(
      fc.property(routeArbitrary, (route) => {
        const course = courseOf(route);
        const project = createProjection(course, getFitScale(course, { width: 200, height: 100 }));
        return course.path.map(project).every(({ x, y }) => Math.abs(x) <= 100 && Math.abs(y) <= 50);
      }),
    );
  });

  test('labels at one point take different sides, clear of the path', () => {
    const labels = positionLabels([label, label], [northSouthPath], options);
    expect(labels.map(({ anchor }) => anchor)).toEqual(['left', 'right']);
  });

  test('a label at the edge of the view turns inwards', () => {
    expect(positionLabels([{ ...label, x: 140 }], [], options)).toMatchObject([{ anchor: 'right' }]);
  });

  test('where there is no room, only a required label is kept', () => {
    const labels = positionLabels([label, { ...label, isRequired: true }], [wholeMap], options);
    expect(labels).toMatchObject([{ isRequired: true }]);
  });

  test('of overlapping pins the first is kept', () => {
    const pins = [0, 10, 30].map((x) => ({ x, y: 0, width: 24, height: 24 }));
    expect(removeOverlaps(pins)).toEqual([pins[0], pins[2]]);
  });
});
