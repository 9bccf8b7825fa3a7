import { act, screen } from 'expo-router/testing-library';
import { TAB_ROLE } from '@/components/ui/access-props';
import { fakePosition, fakeStorage } from '../support/fake-services';
import {
  createFacility,
  createSite,
  KOREA_NIGHT,
  KOREA_NOON,
  OFFICE_HOURS,
  offsetOrigin,
  SEOGWIPO,
} from '../support/nearby-fixture';
import { pressControl, settle } from '../support/render-app';
import { moveUser, renderAtOrigin } from '../support/render-nearby';

const SEOGWIPO_NOTICE = 'Our list of public toilets does not cover Seogwipo.';

const getRowLabels = () =>
  screen.getAllByRole('button', { name: /, (about )?[\d.]+ k?m, / }).map(({ props }) => props.accessibilityLabel);

async function setClock(instant) {
  jest.setSystemTime(instant);
  await settle(5000);
}

describe('the Nearby list', () => {
  const renderList = (facilities, overrides = {}, catalogueFields = {}) =>
    renderAtOrigin(
      '/ar',
      { facilities, ...catalogueFields },
      { storage: fakeStorage({ 'ar.view': '"list"' }), ...overrides },
    );

  test('gives clock-face directions without the camera', async () => {
    const { orientation, camera } = await renderList([createFacility('Harbour', 80, 90)]);
    act(() => orientation.turnTo(30));
    expect(getRowLabels()).toEqual(["Accessible toilet, 80 m, at 2 o'clock, Harbour"]);
    expect(camera.Picture).not.toHaveBeenCalled();
  });

  test('gives compass words where there is no heading', async () => {
    const { orientation } = await renderList([createFacility('Harbour', 80, 90)]);
    await act(async () => orientation.turnTo(30, 0, 'none'));
    expect(getRowLabels()).toEqual(['Accessible toilet, 80 m, to the east, Harbour']);
  });

  test('gives no direction to a nearby facility whose position is approximate', async () => {
    await renderList([createFacility('Lobby', 87, 90, { approximate: true })]);
    expect(getRowLabels()).toEqual(['Accessible toilet, about 100 m, Exact spot unknown, Lobby']);
  });

  test("shows a toilet's access restriction in its row", async () => {
    await renderList([createFacility('Harbour', 80, 90, { note: 'In the men’s only.' })]);
    expect(screen.getByRole('button', { name: /Harbour, In the men’s only/ })).toHaveTextContent(/men’s only/);
  });

  test('updates itself once every row is out of range', async () => {
    const services = await renderList([createFacility('Harbour', 80), createFacility('Next town', 5100, 90)]);
    await moveUser(services, offsetOrigin(5000, 90));
    expect(getRowLabels()).toEqual(['Accessible toilet, 100 m, to the east, Next town']);
  });

  test('groups by kind, toilets first', async () => {
    const facilities = [createFacility('Bays', 20, 0, { kind: 'parking' }), createFacility('Harbour', 500)];
    await renderList(facilities, {}, { sites: [createSite('cape', 300)] });
    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
    expect(headings).toEqual(['Around you', 'Toilets', 'Sites', 'Parking']);
  });

  test('keeps its order as the user moves, until Update list is pressed', async () => {
    const services = await renderList([createFacility('South', 50, 180), createFacility('North', 200)]);
    await moveUser(services, offsetOrigin(150));
    const south = 'Accessible toilet, 200 m, to the south, South';
    const north = 'Accessible toilet, 50 m, to the north, North';
    expect(getRowLabels()).toEqual([south, north]);
    await pressControl('Update list');
    expect(getRowLabels()).toEqual([north, south]);
  });

  test.each([
    ['with results', [createFacility('Falls', 0, 0, SEOGWIPO)]],
    ['with nothing in range', []],
  ])('shows the coverage notice in Seogwipo %s', async (_, facilities) => {
    await renderList(facilities, { position: fakePosition(SEOGWIPO) });
    expect(screen.getByText(SEOGWIPO_NOTICE)).toBeTruthy();
  });

  test('stops the compass when the tab is left', async () => {
    const { orientation } = await renderList([createFacility('Harbour', 80)]);
    expect(orientation.watchers.size).toBe(1);
    await pressControl('Explore', TAB_ROLE);
    expect(orientation.watchers.size).toBe(0);
  });

  test("opens a facility's kind, distance, access, hours and source", async () => {
    const sources = [{ id: 'list', publisher: 'Yesi City', title: 'Public toilets', date: '2025-12' }];
    await renderList([createFacility('Harbour', 80, 0, { schedule: OFFICE_HOURS, source: 'list' })], {}, { sources });
    await setClock(KOREA_NOON);
    await pressControl(/Harbour$/);
    for (const text of ['Toilet · 80 m', 'Accessible', 'Open now', /18:00/, /Yesi City.*2025/]) {
      expect(screen.getByText(text)).toBeTruthy();
    }
  });

  test("shows a toilet that two sources list once, with the second source's note in its details", async () => {
    const siteRecord = createFacility('Beach toilet', 90, 0, { siteId: 'beach', note: 'The door is heavy.' });
    await renderList([siteRecord, createFacility('Harbour', 80, 0, { schedule: OFFICE_HOURS })]);
    expect(getRowLabels()).toHaveLength(1);
    await pressControl(/Harbour$/);
    expect(screen.getByText('The door is heavy.')).toBeTruthy();
  });
});

describe('Nearest toilet', () => {
  const facilities = [
    createFacility('Steps', 20, 0, { accessible: false }),
    createFacility('Office', 60, 0, { schedule: OFFICE_HOURS }),
    createFacility('Harbour', 4200, 90),
    createFacility('Library', 700, 180, { kind: 'charger', accessible: undefined }),
    createFacility('Bays', 300, 270, { kind: 'parking' }),
  ];

  async function openSheet(overrides = {}) {
    const services = await renderAtOrigin('/', { facilities }, overrides);
    await setClock(KOREA_NIGHT);
    await pressControl('Nearest toilet');
    return services;
  }

  test('lists accessible toilets after one press, with a closed one last and marked', async () => {
    await openSheet();
    expect(getRowLabels()).toEqual([
      'Accessible toilet, 4.2 km, to the east, Harbour',
      'Accessible toilet, 60 m, to the north, Closed now, Office',
    ]);
  });

  test.each([
    ['Chargers', 'Wheelchair charger, 700 m, to the south, Library'],
    ['Parking', 'Accessible parking, 300 m, to the west, Bays'],
  ])('switches to %s', async (kind, expectedLabel) => {
    await openSheet();
    await pressControl(kind, 'radio');
    expect(getRowLabels()).toEqual([expectedLabel]);
  });

  test.each([
    ['shows the coverage notice in Seogwipo', { position: fakePosition(SEOGWIPO) }, 1],
    ['shows no coverage notice in Jeju City', {}, 0],
  ])('%s', async (_, overrides, expectedCount) => {
    await openSheet(overrides);
    expect(screen.queryAllByText(SEOGWIPO_NOTICE)).toHaveLength(expectedCount);
  });

  test('draws a chosen result on the map at every zoom level', async () => {
    await openSheet();
    await pressControl(/Harbour$/);
    const source = screen.UNSAFE_getAllByType('ShapeSource').find(({ props }) => props.id === 'selected-facility');
    expect(source.props.shape.features).toMatchObject([{ properties: { id: 'Harbour' } }]);
    expect(source.children.filter(({ props }) => props.minZoomLevel > 0)).toEqual([]);
  });

  test('asks for the location first when it was never granted', async () => {
    await openSheet({ position: fakePosition(offsetOrigin(0), 'undetermined') });
    await pressControl('Use my location');
    expect(getRowLabels()).toHaveLength(2);
  });

  test('stops the compass when it closes', async () => {
    const { orientation } = await openSheet();
    expect(orientation.watchers.size).toBe(1);
    await pressControl('Close');
    expect(orientation.watchers.size).toBe(0);
  });
});

describe('the arrival prompt', () => {
  const PROMPT = 'You are at Lantern Cape';
  const site = createSite('cape', 50, 0, {
    name: 'Lantern Cape',
    narrationPath: 'media/cape/narration.m4a',
    routeId: 'cape-path',
  });
  const renderAtSite = (url = '/explore', overrides = {}) => renderAtOrigin(url, { sites: [site] }, overrides);

  test('is announced, and plays nothing by itself', async () => {
    const { announce, audio } = await renderAtSite();
    expect(screen.getByText(PROMPT)).toBeTruthy();
    expect(announce).toHaveBeenCalledWith(PROMPT);
    expect(audio.sounds).toEqual([]);
  });

  test('plays the narration on Listen', async () => {
    const { audio } = await renderAtSite();
    await pressControl('Listen to the narration for Lantern Cape');
    expect(audio.sounds).toMatchObject([{ state: 'playing' }]);
  });

  test('does not return during the same visit, even after a relaunch', async () => {
    const { storage } = await renderAtSite();
    await pressControl('Not now');
    screen.unmount();
    await renderAtSite('/explore', { storage });
    expect(screen.queryByText(PROMPT)).toBeNull();
  });

  test('disappears when the user leaves, and the visit is not kept', async () => {
    const services = await renderAtSite();
    await moveUser(services, offsetOrigin(2000, 90));
    expect(screen.queryByText(PROMPT)).toBeNull();
    expect(services.storage.get('arrival.visits')).toBe('[]');
  });

  test("is not shown on the site's own page", async () => {
    await renderAtSite('/site/cape');
    expect(screen.queryByText(PROMPT)).toBeNull();
  });
});
