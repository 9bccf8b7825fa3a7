import { fireEvent, screen } from 'expo-router/testing-library';
import { StatusBar } from 'expo-status-bar';
import { setAppState } from '../support/app-state';
import { fakeApi } from '../support/fake-services';
import { pressControl } from '../support/render-app';
import { createTripCatalogue, createTripStorage, renderTrip } from '../support/saved-trip';

const PERMISSIONS = [
  ['Location', 'position'],
  ['Camera', 'camera'],
  ['Microphone and speech', 'speech'],
];

describe('text size', () => {
  test('changes only the preview during a drag', async () => {
    await renderTrip('/settings');
    const slider = screen.UNSAFE_getByType('Slider');
    fireEvent(slider, 'slidingStart');
    fireEvent(slider, 'valueChange', 1.5);
    expect(screen.getByText('Text will look like this.')).toHaveStyle({ fontSize: 24 });
    expect(screen.getByText('High contrast')).toHaveStyle({ fontSize: 16 });
  });

  test('stores 1.6 for the 32-bit maximum that a native slider reports', async () => {
    const { services } = await renderTrip('/settings');
    fireEvent(screen.UNSAFE_getByType('Slider'), 'slidingComplete', Math.fround(1.6));
    expect(services.storage.get('settings.textScale')).toBe('1.6');
  });

  test.each([
    [1, 'Smaller text', '100%'],
    [1.1, 'Larger text', '120%'],
    [1.6, 'Larger text', '160%'],
  ])('of %d, after "%s", is %s', async (textScale, buttonName, expectedText) => {
    await renderTrip('/settings', { storage: createTripStorage({ 'settings.textScale': textScale }) });
    await pressControl(buttonName);
    expect(screen.getByText(expectedText)).toBeTruthy();
  });

  test('scales the map labels', async () => {
    await renderTrip('/', { storage: createTripStorage({ 'settings.textScale': 1.6 }) });
    const textSizes = screen.UNSAFE_getAllByType('SymbolLayer').flatMap(({ props }) => props.style.textSize ?? []);
    expect(Math.min(...textSizes)).toBeCloseTo(13 * 1.6);
  });
});

test('the dark appearance gives both system bars light content', async () => {
  await renderTrip('/settings');
  await pressControl('Dark', 'radio');
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  expect(screen.UNSAFE_getByType('NavigationBar').props.style).toBe('light');
});

test('Settings can be reached before a catalogue has been downloaded', async () => {
  const api = fakeApi();
  api.fetchCatalogue.mockRejectedValue(new Error('Network request failed'));
  await renderTrip('/saved', { api });
  await pressControl('Settings');
  expect(screen.getByText('Not downloaded yet')).toBeTruthy();
});

describe.each(PERMISSIONS)('the %s permission', (name, serviceName) => {
  test('is requested by Allow', async () => {
    const { services } = await renderTrip('/settings');
    await pressControl(`Allow: ${name}`);
    expect(services[serviceName].requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Allowed')).toBeTruthy();
  });

  test('is refreshed on return to the foreground', async () => {
    const { services } = await renderTrip('/settings');
    await setAppState('background');
    services[serviceName].permission = 'blocked';
    await setAppState('active');
    expect(screen.getByText('Denied')).toBeTruthy();
  });
});

test('a blocked permission links to the system settings', async () => {
  const { services } = await renderTrip('/settings');
  services.camera.answer = 'blocked';
  await pressControl('Allow: Camera');
  await pressControl('Open system settings: Camera');
  expect(services.links.openSettings).toHaveBeenCalledTimes(1);
});

describe('Check for updates', () => {
  test('shows the Korean date of a newer catalogue', async () => {
    const { services } = await renderTrip('/settings');
    const catalogue = createTripCatalogue({ version: 6, publishedAt: '2027-01-08T20:00:00Z' });
    services.api.fetchCatalogue.mockResolvedValue(JSON.stringify(catalogue));
    await pressControl('Check for updates');
    expect(screen.getByText('Published 9 Jan 2027')).toBeTruthy();
  });

  test('reports that the catalogue is current', async () => {
    await renderTrip('/settings');
    await pressControl('Check for updates');
    expect(screen.getByText('You have the latest site information.')).toBeTruthy();
  });

  test('reports a network failure and keeps the catalogue', async () => {
    const { services } = await renderTrip('/settings');
    services.api.fetchCatalogue.mockRejectedValue(new Error('Network request failed'));
    await pressControl('Check for updates');
    expect(screen.getByText(/^Could not check for updates/)).toBeTruthy();
    expect(screen.getByText('Published 1 Jan 2027')).toBeTruthy();
  });
});

describe('About', () => {
  test('credits the sources and media of the catalogue', async () => {
    const sources = [{ id: 'survey', publisher: 'Example Council', title: 'Path survey', date: '2021' }];
    const media = { 'media/kite-museum/photo.webp': { bytes: 1, credit: 'A. Example, CC BY 4.0' } };
    await renderTrip('/about', { api: fakeApi(createTripCatalogue({ sources, media })) });
    expect(screen.getByText('Example Council')).toBeTruthy();
    expect(screen.getByText('A. Example, CC BY 4.0')).toBeTruthy();
  });

  test('links to the licence text of each library', async () => {
    await renderTrip('/about');
    await pressControl('Open-source licences');
    fireEvent.press(screen.getAllByRole('button', { name: /MIT$/ })[0]);
    expect(screen.getByText(/Permission is hereby granted/)).toBeTruthy();
  });
});
