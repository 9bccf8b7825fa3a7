// Invented places, with only the fields that every catalogue must have.

const daily = (open, close) => [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));

export const inventSite = (id, fields = {}) => ({
  id,
  name: id,
  type: 'nature',
  lat: 33.4,
  lng: 126.5,
  address: '1 Yesi-ro',
  phone: null,
  description: 'An invented place.',
  hours: [],
  closedNote: null,
  barrierFree: true,
  travellerTypes: [],
  photoPath: `media/${id}/photo.webp`,
  video360Path: `media/${id}/360.mp4`,
  docentVideoPath: `media/${id}/docent.mp4`,
  narrationPath: null,
  routeId: null,
  updatedAt: '2027-01-01T00:00:00Z',
  ...fields,
});

const northward = (index, slopePct) => ({
  fromLat: 33.4 + index * 0.0009,
  fromLng: 126.5,
  toLat: 33.4 + (index + 1) * 0.0009,
  toLng: 126.5,
  lengthM: 100,
  slopePct,
});

export const fixtureCatalogue = (fields = {}) => ({
  version: 5,
  sites: [
    inventSite('lantern-cape', {
      name: 'Lantern Cape',
      phone: '064-000-7911~2',
      hours: daily('09:00', '18:00'),
      travellerTypes: ['wheelchair', 'senior'],
      narrationPath: 'media/lantern-cape/narration.m4a',
      routeId: 'cape-path',
    }),
    inventSite('driftwood-beach', {
      name: 'Driftwood Beach',
      type: 'beach',
      lat: 33.45,
      travellerTypes: ['wheelchair'],
    }),
    inventSite('kite-museum', { name: 'Kite Museum', type: 'museum', lng: 126.505, travellerTypes: ['visual'] }),
  ],
  facilities: [
    { id: 'cape-toilet', siteId: 'lantern-cape', kind: 'toilet', name: 'Cape toilet', lat: 33.4007, lng: 126.5 },
  ],
  accessibility: [
    { siteId: 'lantern-cape', feature: 'toilet', value: 'yes', note: 'Beside the gate.' },
    { siteId: 'driftwood-beach', feature: 'toilet', value: 'no', note: 'Two steps at the door.' },
    { siteId: 'kite-museum', feature: 'toilet', value: 'partial', note: 'The door is narrow.' },
  ],
  routes: [{ id: 'cape-path', segments: [northward(0, 2), northward(1, 7), northward(2, -12)] }],
  ...fields,
});
