import fc from 'fast-check';
import { countChips, DEFAULT_FILTERS, filterSites } from '@/lib/filters';
import { createGuide } from '@/lib/guide';
import { searchSites } from '@/lib/search';
import { FEATURES, SITE_TYPES, TRAVELLER_TYPES } from '@/lib/vocabulary';
import { fixtureCatalogue, inventSite } from '../../support/fixture-catalogue';
import { holds } from '../../support/property';

const catalogue = fixtureCatalogue();
const guide = createGuide({
  ...catalogue,
  sites: [...catalogue.sites, inventSite('stair-tower', { barrierFree: false })],
});
const found = (filters) => filterSites(guide, { ...DEFAULT_FILTERS, ...filters }).map(({ id }) => id);

describe('filters', () => {
  test('a consideration matches yes and partial, never no or not surveyed', () => {
    expect(found({ considerations: ['toilet'] })).toEqual(['lantern-cape', 'kite-museum']);
    expect(found({ considerations: ['parking'] })).toEqual([]);
  });

  test('Barrier-free only is on by default, and is not counted', () => {
    expect(found({})).not.toContain('stair-tower');
    expect(found({ barrierFreeOnly: false })).toContain('stair-tower');
    expect(countChips({ ...DEFAULT_FILTERS, query: 'cape' })).toBe(0);
  });

  test('groups combine with AND, and chips with OR unless Match all is on', () => {
    const chips = fc.record({
      types: fc.subarray([...SITE_TYPES]),
      travellerTypes: fc.subarray([...TRAVELLER_TYPES], { maxLength: 2 }),
      considerations: fc.subarray([...FEATURES], { maxLength: 2 }),
    });
    holds(
      fc.property(chips, fc.boolean(), (groups, matchAll) => {
        const passes = (id) =>
          Object.entries(groups).every(([group, chosen]) => {
            const alone = chosen.map((chip) => found({ [group]: [chip] }).includes(id));
            return matchAll && group !== 'types' ? !alone.includes(false) : alone.length === 0 || alone.includes(true);
          });
        expect(found({ ...groups, matchAll })).toEqual(found({}).filter(passes));
      }),
    );
  });
});

describe('search', () => {
  const sites = [
    inventSite('cove', {
      name: 'Quiet Cove',
      description: 'Faces Deungbul-got.',
      ko: { name: '고요한 포구', description: '조개가 많습니다.' },
    }),
    inventSite('cape', { name: 'Deungbul-got Café', ko: { name: '등불곶 4·3길' } }),
  ];
  test.each([
    ['DEUNGBUL GOT', ['cape', 'cove']],
    ['deungbulgot cafe.', ['cape']],
    ['ｑｕｉｅｔ', ['cove']],
    ['등불 곶'.normalize('NFD'), ['cape']],
    ['4.3', ['cape']],
    ['ㄷㅂㄱ', ['cape']],
    ['등불ㄱ', ['cape']],
    ['조개', ['cove']],
    ['  ', ['cove', 'cape']],
    ['(.*)x', []],
    ['🌋', []],
  ])('%j finds %j, names first', (query, ids) => {
    expect(searchSites(sites, query).map(({ id }) => id)).toEqual(ids);
  });

  test('any text finds a site of that name', () => {
    holds(
      fc.property(fc.string({ unit: 'grapheme' }), (name) => {
        expect(searchSites([inventSite('any', { name })], name)).toHaveLength(1);
      }),
    );
  });
});
