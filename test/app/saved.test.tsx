import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fakeApi, fakeStorage } from '../support/fake-services';
import { pressControl, settle } from '../support/render-app';
import {
  createTripCatalogue,
  createTripStorage,
  failStorageMethod,
  MARKET,
  MUSEUM,
  renderTrip,
} from '../support/saved-trip';

const ALL_NAMES = ['Lantern Cape', 'Net Market', 'Kite Museum'];
const REMOVE_LABEL = /^Remove (.+) from Saved$/;
const TEN_MINUTES_MS = 600_000;

const getRow = (name) => screen.getByRole('button', { name: new RegExp(`^${name}, `) });
const removeSite = (name) => pressControl(`Remove ${name} from Saved`);
const getRowNames = () =>
  screen
    .queryAllByRole('button', { name: REMOVE_LABEL })
    .map(({ props }) => REMOVE_LABEL.exec(props.accessibilityLabel)[1]);

describe('the list', () => {
  test('is in the order of saving', async () => {
    await renderTrip('/saved');
    expect(getRowNames()).toEqual(ALL_NAMES);
  });

  test('opens the site of a pressed row', async () => {
    const { view } = await renderTrip('/saved');
    await pressControl(/^Kite Museum, /);
    expect(view.getPathname()).toBe('/site/kite-museum');
  });

  test('shows each route verdict for the stored needs', async () => {
    await renderTrip('/saved', { storage: createTripStorage({ 'needs.mobility': 'manual' }) });
    expect(getRow('Lantern Cape')).toHaveTextContent(/over your limit/i);
    expect(getRow('Kite Museum')).toHaveTextContent(/No surveyed route/);
  });
});

describe('Undo', () => {
  test('restores several removals with their original savedAt', async () => {
    const { services } = await renderTrip('/saved');
    const readFavourite = (id) => JSON.parse(services.storage.get(`favourite.${id}`));
    const expected = ['lantern-cape', 'net-market'].map(readFavourite);
    await removeSite('Net Market');
    await removeSite('Lantern Cape');
    expect(screen.getByText('Removed 2 sites')).toBeTruthy();

    await pressControl('Undo');
    expect(getRowNames()).toHaveLength(3);
    expect(['lantern-cape', 'net-market'].map(readFavourite)).toEqual(expected);
  });

  test('has no timeout', async () => {
    await renderTrip('/saved');
    await removeSite('Net Market');
    await settle(TEN_MINUTES_MS);
    await pressControl('Undo');
    expect(getRowNames()).toContain('Net Market');
  });

  test('counts a double tap as one removal', async () => {
    await renderTrip('/saved');
    const removeButton = screen.getByRole('button', { name: 'Remove Net Market from Saved' });
    await act(async () => {
      fireEvent.press(removeButton);
      fireEvent.press(removeButton);
    });
    expect(screen.getByText('Removed Net Market')).toBeTruthy();
  });

  test('does not restore a removal whose toast was dismissed', async () => {
    await renderTrip('/saved');
    await removeSite('Net Market');
    await pressControl('Dismiss');
    await removeSite('Kite Museum');
    await pressControl('Undo');
    expect(getRowNames()).toEqual(['Lantern Cape', 'Kite Museum']);
  });

  test('can be retried after a storage failure', async () => {
    const { services } = await renderTrip('/saved');
    await removeSite('Net Market');
    const failingSet = failStorageMethod(services.storage, 'set');
    await pressControl('Undo');
    expect(screen.getByText(/could not be saved/)).toBeTruthy();

    failingSet.mockRestore();
    await pressControl('Retry');
    expect(getRowNames()).toContain('Net Market');
  });
});

describe('a storage failure', () => {
  test('on removal is shown and keeps the row', async () => {
    const { services } = await renderTrip('/saved');
    failStorageMethod(services.storage, 'remove');
    await removeSite('Net Market');
    expect(screen.getByText(/could not be saved/)).toBeTruthy();
    expect(getRowNames()).toEqual(ALL_NAMES);
  });

  test('is shown with no timeout', async () => {
    const { services } = await renderTrip('/saved');
    failStorageMethod(services.storage, 'set');
    await pressControl('Next day');
    await settle(TEN_MINUTES_MS);
    expect(screen.getByText(/could not be saved/)).toBeTruthy();
  });
});

describe('a delisted site', () => {
  const createApiWithoutCape = () => fakeApi(createTripCatalogue({ sites: [MARKET, MUSEUM] }));

  test('shows its name and "No longer listed"', async () => {
    await renderTrip('/saved', { api: createApiWithoutCape() });
    expect(screen.getByText('Lantern Cape')).toBeTruthy();
    expect(screen.getByText('No longer listed')).toBeTruthy();
  });

  test('keeps the Korean name that it had when it was saved', async () => {
    const storage = fakeStorage();
    const { view } = await renderTrip('/site/lantern-cape', { storage });
    await pressControl('Save Lantern Cape');
    view.unmount();

    storage.set('settings.language', '"ko"');
    await renderTrip('/saved', { storage, api: createApiWithoutCape() });
    expect(screen.getByText('등불곶')).toBeTruthy();
  });

  test('can be removed', async () => {
    await renderTrip('/saved', { api: createApiWithoutCape() });
    await removeSite('Lantern Cape');
    expect(screen.queryByText('No longer listed')).toBeNull();
  });

  test('returns when a newer catalogue lists it', async () => {
    const { services } = await renderTrip('/saved', { api: createApiWithoutCape() });
    services.api.fetchCatalogue.mockResolvedValue(JSON.stringify(createTripCatalogue({ version: 6 })));
    await pressControl('Settings');
    await pressControl('Check for updates');
    await pressControl('Back');
    expect(getRow('Lantern Cape')).toHaveTextContent(/Open 09:00–18:00/);
  });
});

describe('the planned day', () => {
  test.each([
    ['2027-01-11', 'Kite Museum', 'Closed'],
    ['2027-01-11', 'Net Market', 'No market'],
    ['2027-01-12', 'Net Market', 'Open 09:00–18:00'],
    ['2027-02-07', 'Kite Museum', 'Closed for a holiday'],
    ['2027-03-02', 'Kite Museum', '09:00–18:00, unless it is a holiday'],
  ])('%s labels %s "%s"', async (day, name, expectedLabel) => {
    await renderTrip('/saved', { storage: createTripStorage({ 'trip.day': day }) });
    expect(getRow(name)).toHaveAccessibleName(`${name}, Nature, ${expectedLabel}`);
  });

  test('falls back to today in Korea once it has passed', async () => {
    await renderTrip('/saved', { storage: createTripStorage({ 'trip.day': '2027-01-09' }) });
    expect(screen.getByText('Today, Sun 10 Jan')).toBeTruthy();
  });

  test('is selected in a calendar that summarises each day', async () => {
    await renderTrip('/saved');
    await pressControl(/^Pick a day/);
    expect(screen.getByRole('radio', { name: 'Mon 11 Jan, 2 closed' })).toBeTruthy();
    await pressControl('Tue 12 Jan, all open', 'radio');
    expect(screen.getByText('3 open')).toBeTruthy();
  });
});

describe('sharing', () => {
  test('a site sends its names, addresses and links', async () => {
    const { services } = await renderTrip('/site/lantern-cape');
    await pressControl(/^Share this site/);
    expect(services.shareText.mock.lastCall[0].split('\n')).toEqual([
      'Lantern Cape · 등불곶',
      '1 Yesi-ro',
      '예시로 1',
      'https://guide.example/site/lantern-cape',
      'In the app: jeongnang://site/lantern-cape',
    ]);
  });

  test('the list sends the day, each site’s hours and links to the whole plan', async () => {
    const { services } = await renderTrip('/saved');
    await removeSite('Kite Museum');
    await pressControl('Share this list');
    expect(services.shareText.mock.lastCall[0].split('\n')).toEqual([
      'Jeju plan for Sun 10 Jan',
      '',
      '1. Lantern Cape · 등불곶',
      '1 Yesi-ro',
      '예시로 1',
      'Open 09:00–18:00',
      'https://guide.example/site/lantern-cape',
      '',
      '2. Net Market',
      '1 Yesi-ro',
      'No market',
      'https://guide.example/site/net-market',
      '',
      'Save them all in Jeongnang:',
      'https://guide.example/saved?plan=lantern-cape,net-market&day=2027-01-10',
      'In the app: jeongnang://saved?plan=lantern-cape,net-market&day=2027-01-10',
    ]);
  });

  test('reports a share sheet that fails to open', async () => {
    await renderTrip('/saved', { shareText: jest.fn().mockRejectedValue(new Error('No activity')) });
    await pressControl('Share this list');
    expect(screen.getByText(/could not be shared/)).toBeTruthy();
  });
});

describe('a plan link', () => {
  const PLAN_LINK = '/saved?plan=kite-museum,net-market,unknown-site&day=2027-01-12';

  test('adds its listed sites in order and sets the day when accepted', async () => {
    await renderTrip(PLAN_LINK, { storage: fakeStorage() });
    await pressControl('Add 2 sites to Saved');
    expect(getRowNames()).toEqual(['Kite Museum', 'Net Market']);
    expect(screen.getByText('Tue 12 Jan')).toBeTruthy();
  });

  test('saves nothing when closed', async () => {
    await renderTrip(PLAN_LINK, { storage: fakeStorage() });
    await pressControl('Close');
    expect(screen.queryByText('A plan shared with you')).toBeNull();
    expect(getRowNames()).toEqual([]);
  });

  test.each(['2027-01-02', '2027-02-31', 'tomorrow'])('with day=%s keeps the planned day', async (day) => {
    await renderTrip(`/saved?plan=net-market&day=${day}`, { storage: createTripStorage({ 'trip.day': '2027-01-20' }) });
    await pressControl('Done');
    expect(screen.getByText('Wed 20 Jan')).toBeTruthy();
  });
});
