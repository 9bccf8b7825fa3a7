import { enterFullScreen } from './full-screen';
import type { EnterFullScreen } from './full-screen/types';
import { createGyroscopeService } from './gyroscope';
import type { GyroscopeService } from './gyroscope/types';
import { loadPanoramaPage } from './panorama-page';

export type WatchingServices = {
  enterFullScreen: EnterFullScreen;
  gyroscope: GyroscopeService;
  loadPanoramaPage(): Promise<string>;
};

export const createWatchingServices = (): WatchingServices => ({
  enterFullScreen,
  gyroscope: createGyroscopeService(),
  loadPanoramaPage,
});
