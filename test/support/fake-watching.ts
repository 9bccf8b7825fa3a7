import { fakeOrientation } from './fake-sensing';

export const fakeWatching = () => ({
  enterFullScreen: jest.fn((_onExit) => jest.fn()),
  gyroscope: fakeOrientation(),
  loadPanoramaPage: jest.fn(async () => '<!doctype html>'),
});
