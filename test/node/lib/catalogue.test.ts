import * as v from 'valibot';
import { catalogueSchema } from '@/lib/catalogue';
import { fixtureCatalogue, inventSite } from '../../support/fixture-catalogue';

test('a catalogue with only the required fields loads whole, whatever its number of sites', () => {
  expect(v.parse(catalogueSchema, fixtureCatalogue())).toEqual(fixtureCatalogue());
  expect(v.parse(catalogueSchema, fixtureCatalogue({ sites: [] })).sites).toEqual([]);
});

test('fields and kinds from a later release are skipped', () => {
  const later = fixtureCatalogue({
    ferries: [],
    sites: [
      inventSite('cave', { type: 'cave' }),
      inventSite('hill', { tides: 2, travellerTypes: ['senior', 'cyclist'] }),
    ],
    facilities: [{ kind: 'hoist' }],
    accessibility: [{ feature: 'quietRoom' }],
  });
  const { sites, facilities, accessibility } = v.parse(catalogueSchema, later);
  expect(sites).toEqual([inventSite('hill', { travellerTypes: ['senior'] })]);
  expect([facilities, accessibility]).toEqual([[], []]);
});

test.each([{ lat: '33' }, { type: undefined }, { hours: [{ day: 7, open: '09:00', close: '18:00' }] }])(
  'a site with %j fails the whole catalogue',
  (fault) => {
    expect(v.safeParse(catalogueSchema, fixtureCatalogue({ sites: [inventSite('hill', fault)] })).success).toBe(false);
  },
);
