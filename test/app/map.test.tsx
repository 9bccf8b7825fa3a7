import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Keyboard, PixelRatio, Platform } from 'react-native';
import { setAppState } from '../support/app-state';
import { fakePosition } from '../support/fake-services';
import { renderApp, settle } from '../support/render-app';

const ON_ISLAND = { lat: 33.41, lng: 126.5 };
const mapView = () => screen.UNSAFE_getByType('MapView');
const source = (id) => screen.UNSAFE_queryAllByType('ShapeSource').find(({ props }) => props.id === id);
const tap = (feature) =>
  act(async () =>
    source('sites').props.onPress({ features: [feature], coordinates: { latitude: 33, longitude: 126 } }),
  );

beforeEach(() => jest.clearAllMocks());

test('with no token the sites are a list, and the native map is never mounted', async () => {
  await renderApp('/', { mapToken: undefined });
  expect(screen.getByRole('button', { name: /^Lantern Cape/ })).toBeTruthy();
  expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
  expect(setAccessToken).not.toHaveBeenCalled();
});

test('the sites are one clustered source with no text in it, and telemetry is off', async () => {
  await renderApp('/');
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(source('sites').props).toMatchObject({ cluster: true, shape: { features: { length: 3 } } });
  expect(source('sites').children.filter(({ props }) => props.style.textField)).toEqual([]);
});

test.each([
  ['fail', () => act(() => mapView().props.onMapLoadingError())],
  ['never come', () => settle(4000)],
])('when the style and tiles %s, the pins sit on the drawing and can be tapped', async (_, lose) => {
  await renderApp('/');
  expect(source('island-coast')).toBeUndefined();
  await lose();
  expect(JSON.parse(mapView().props.styleURL).sources).toEqual({});
  expect(source('island-coast')).toBeDefined();

  await tap(source('sites').props.shape.features[0]);
  expect(screen.getByRole('button', { name: 'Save Lantern Cape' })).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: /^Lantern Cape, Nature.*Barrier-free/ }));
  await settle();
  expect(screen.getByRole('heading', { name: 'Lantern Cape' })).toBeTruthy();
});

test('a tapped cluster zooms in, and a position that arrives afterwards leaves the camera alone', async () => {
  const native = { setCamera: jest.fn(), getClusterExpansionZoom: async () => 11 };
  const position = fakePosition(undefined, 'granted');
  await renderApp('/', { position }, { createNodeMock: () => native });
  await tap({ properties: { cluster: true }, geometry: { type: 'Point', coordinates: [126.5, 33.4] } });
  act(() => position.moveTo(ON_ISLAND));
  await settle(1000);
  expect(native.setCamera.mock.calls).toEqual([[expect.objectContaining({ zoomLevel: 11 })]]);
});

test('the fallback to the drawing removes no prop from the native map, which would throw on Android', async () => {
  const listDefinedProps = () => Object.keys(mapView().props).filter((name) => mapView().props[name] !== undefined);
  await renderApp('/');
  const initialProps = listDefinedProps();
  act(() => mapView().props.onMapLoadingError());
  expect(listDefinedProps()).toEqual(initialProps);
});

test('touching the map dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderApp('/');
  fireEvent(mapView(), 'touchStart');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('the hit area is 44 pt, which Android takes in physical pixels', async () => {
  const expectedSize = Platform.OS === 'android' ? 44 * PixelRatio.get() : 44;
  await renderApp('/');
  expect(source('sites').props.hitbox).toEqual({ width: expectedSize, height: expectedSize });
});

test('a second map does not configure Mapbox again', async () => {
  await renderApp('/');
  act(() => router.navigate('/site/lantern-cape?tab=route'));
  await settle();
  expect(screen.UNSAFE_getAllByType('MapView')).toHaveLength(2);
  expect(setTelemetryEnabled).toHaveBeenCalledTimes(1);
});

test('the dot shows only on the island', async () => {
  const position = fakePosition(ON_ISLAND);
  await renderApp('/', { position });
  expect(source('user').props.shape.features).toHaveLength(1);
  act(() => position.moveTo({ lat: 37.56, lng: 126.97 }));
  expect(source('user').props.shape.features).toHaveLength(0);
});

test('the position is not followed in the background', async () => {
  const position = fakePosition(ON_ISLAND);
  await renderApp('/', { position });
  await setAppState('background');
  expect(position.watchers.size).toBe(0);
  await setAppState('active');
  expect(position.watchers.size).toBe(1);
});

test('denied location gets the banner, which opens Settings', async () => {
  const { services } = await renderApp('/', { position: fakePosition(undefined, 'blocked') });
  expect(screen.getByText('Location off – showing the whole island')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  expect(services.links.openSettings).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('the back button closes the pin card', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp('/');
    await tap(source('sites').props.shape.features[0]);
    const [, handleBackPress] = addListener.mock.lastCall;

    act(() => void expect(handleBackPress()).toBe(true));

    expect(screen.queryByRole('button', { name: 'Save Lantern Cape' })).toBeNull();
  });
}
