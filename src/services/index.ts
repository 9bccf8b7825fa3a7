import { announce } from './announcer';
import { createApi } from './api';
import { createAudioService } from './audio';
import { createCameraService } from './camera';
import { createCatalogueCopy } from './catalogue-copy';
import { createDeviceVoice } from './device-voice';
import { enterFullScreen } from './full-screen';
import { createGyroscopeService } from './gyroscope';
import { createHandsFree } from './hands-free';
import { createLinks } from './links';
import { download } from './media-cache/download';
import { createMediaFiles } from './media-cache/files';
import { createOrientationService } from './orientation';
import { loadPanoramaPage } from './panorama-page';
import { clearShownPictures } from './picture-cache';
import { createPositionService } from './position';
import { shareText } from './share';
import { createSpeechService } from './speech';
import { createStorage } from './storage';

/** Everything that reaches outside the app. An entry point hands these to `<Root>`. */
export type Services = ReturnType<typeof createServices>;

export function createServices() {
  return {
    announce,
    api: createApi(process.env.EXPO_PUBLIC_API_URL || globalThis.location?.origin),
    audio: createAudioService(),
    camera: createCameraService(),
    catalogueCopy: createCatalogueCopy(),
    clearShownPictures,
    deviceVoice: createDeviceVoice(),
    download,
    enterFullScreen,
    gyroscope: createGyroscopeService(),
    handsFree: createHandsFree(),
    links: createLinks(),
    loadPanoramaPage,
    mapToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    mediaFiles: createMediaFiles(),
    orientation: createOrientationService(),
    position: createPositionService(),
    shareText,
    speech: createSpeechService(),
    storage: createStorage(),
  };
}
