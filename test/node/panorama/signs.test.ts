import fc from 'fast-check';
import { moveBy } from '@/lib/geo';
import { describeView } from '../../../scripts/panorama/describe';
import { nameOf, signpostsFrom } from '../../../scripts/panorama/facilities';
import { assignRows } from '../../../scripts/panorama/signs';
import { holds } from '../../support/property';

const VIEWPOINT = { lat: 33.3, lng: 126.5 };

function createToilet(bearing: number, metres: number, accessible = true) {
  const { lat, lng } = moveBy(VIEWPOINT, metres, bearing);
  return { kind: 'toilet', accessible, position: [lat, lng] };
}

describe('facility signs', () => {
  const getDistances = (facilities) => signpostsFrom(VIEWPOINT, facilities).map(({ metres }) => metres);

  test('a sign has the bearing and distance of its facility', () => {
    holds(
      fc.property(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 10, max: 3000 }), (bearing, metres) => {
        expect(signpostsFrom(VIEWPOINT, [createToilet(bearing, metres)])).toMatchObject([{ bearing, metres }]);
      }),
    );
  });

  test('a facility with no position has no sign', () => {
    expect(signpostsFrom(VIEWPOINT, [{ kind: 'toilet', accessible: true }])).toEqual([]);
  });

  test('of like facilities on either side of north, only the nearest has a sign', () => {
    expect(getDistances([createToilet(350, 400), createToilet(10, 90)])).toEqual([90]);
  });

  test('a nearer inaccessible toilet does not suppress an accessible one', () => {
    expect(getDistances([createToilet(90, 400), createToilet(90, 50, false)])).toEqual([50, 400]);
  });

  test.each([
    [true, 'Accessible toilet'],
    [false, 'Toilet (not accessible)'],
    [undefined, 'Toilet (access unknown)'],
  ])('accessible: %s reads "%s"', (accessible, expectedName) => {
    expect(nameOf({ kind: 'toilet', accessible }).en).toBe(expectedName);
  });

  test('overlapping signs take separate rows, also across north', () => {
    expect(assignRows([355, 5, 180, 0].map((bearing) => ({ bearing, widthDeg: 30 })))).toEqual([0, 1, 0, 2]);
  });
});

describe('text description', () => {
  const describeFacilities = (facilities) =>
    describeView({ around: { setting: 'gallery' }, signposts: signpostsFrom(VIEWPOINT, facilities) }, []);

  test('gives the direction and distance of a facility in both languages', () => {
    expect(describeFacilities([createToilet(225, 120)])).toEqual({
      en: expect.stringContaining('South-west: accessible toilet at 120 m.'),
      ko: expect.stringContaining('남서쪽: 120 m 거리에 장애인 화장실.'),
    });
  });

  test('lists a facility exactly once, whatever its bearing', () => {
    for (let bearing = 0; bearing < 360; bearing++) {
      expect(describeFacilities([createToilet(bearing, 120)]).en.match(/toilet/g)).toHaveLength(1);
    }
  });

  test('gives no direction for a facility within 10 m', () => {
    expect(describeFacilities([createToilet(90, 6)]).en).toMatch(/Within 10 m: accessible toilet\.$/);
  });

  test('says so when no facility position is known', () => {
    expect(describeFacilities([]).en).toContain('Facility positions not surveyed.');
  });
});
