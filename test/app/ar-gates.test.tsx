import { Camera } from 'expo-camera';
import { act, screen } from 'expo-router/testing-library';
import { TAB_ROLE } from '@/components/ui/access-props';
import { createCameraService } from '@/services/camera';
import { setAppState } from '../support/app-state';
import { fakePosition } from '../support/fake-services';
import { createFacility } from '../support/nearby-fixture';
import { moveUser, renderAtOrigin } from '../support/render-nearby';
import { pressControl } from '../support/render-app';

const SEOUL = { lat: 37.5665, lng: 126.978 };
const GRANTED = { status: 'granted', canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', canAskAgain: true };
const DENIED = { status: 'denied', canAskAgain: true };
const BLOCKED = { status: 'denied', canAskAgain: false };

const queryCameraView = () => screen.UNSAFE_queryByType('CameraView');

function renderAr(cameraPermission, overrides = {}) {
  Camera.getCameraPermissionsAsync.mockResolvedValue(cameraPermission);
  const facilities = [createFacility('Harbour toilet', 80)];
  return renderAtOrigin('/ar', { facilities }, { camera: createCameraService(), ...overrides });
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [
    'off the island',
    GRANTED,
    { position: fakePosition(SEOUL) },
    /available only on the island/,
    'Check my position again',
  ],
  ['still locating', GRANTED, { position: fakePosition(undefined, 'granted') }, 'Finding your position', 'Retry'],
  ['location not requested', GRANTED, { position: fakePosition() }, 'See what is around you', 'Use my location'],
  ['location denied', GRANTED, { position: fakePosition(undefined, 'denied') }, 'Location is off', 'Use my location'],
  ['location blocked', GRANTED, { position: fakePosition(undefined, 'blocked') }, 'Location is off', 'Open Settings'],
  ['camera not requested', UNDETERMINED, {}, 'Point your camera to find the way', 'Use the camera'],
  ['camera denied', DENIED, {}, 'The camera is off', 'Use the camera'],
  ['camera blocked', BLOCKED, {}, 'The camera is off', 'Open Settings'],
])('%s: an explanation replaces the camera and the compass', async (_, cameraPermission, overrides, title, action) => {
  const { orientation } = await renderAr(cameraPermission, overrides);
  expect(screen.getByRole('heading', { name: title })).toBeTruthy();
  expect(screen.getByRole('button', { name: action })).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Open the Map' })).toBeTruthy();
  expect(queryCameraView()).toBeNull();
  expect(orientation.watchers.size).toBe(0);
});

test('the camera permission is requested only on a press, and granting it starts the back camera', async () => {
  await renderAr(UNDETERMINED);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce(GRANTED);
  await pressControl('Use the camera');
  expect(queryCameraView().props.facing).toBe('back');
});

test('a permission granted in the system settings starts the camera on return', async () => {
  await renderAr(BLOCKED);
  await setAppState('background');
  Camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
  await setAppState('active');
  expect(queryCameraView()).not.toBeNull();
});

test('a camera that fails to mount is explained, and Retry mounts it again', async () => {
  await renderAr(GRANTED);
  act(() => queryCameraView().props.onMountError({ message: 'Camera could not be started' }));
  expect(screen.getByRole('heading', { name: 'No camera found' })).toBeTruthy();
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce(GRANTED);
  await pressControl('Retry');
  expect(queryCameraView()).not.toBeNull();
});

test.each([
  ['the tab', () => pressControl('Explore', TAB_ROLE)],
  ['the app', () => setAppState('background')],
  ['the island', (services) => moveUser(services, SEOUL)],
])('leaving %s stops the camera and the compass', async (_, leave) => {
  const services = await renderAr(GRANTED);
  expect(services.orientation.watchers.size).toBe(1);
  await leave(services);
  expect(queryCameraView()).toBeNull();
  expect(services.orientation.watchers.size).toBe(0);
});
