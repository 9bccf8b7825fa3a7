import { createAudioService } from './audio';
import type { AudioService } from './audio/types';
import { createDeviceVoice, type DeviceVoice } from './device-voice';
import { download } from './media-cache/download';
import { createMediaFiles } from './media-cache/files';
import type { Download, MediaFiles } from './media-cache/types';

export type ListeningServices = {
  audio: AudioService;
  deviceVoice: DeviceVoice;
  download: Download;
  mediaFiles: MediaFiles;
};

export const createListeningServices = (): ListeningServices => ({
  audio: createAudioService(),
  deviceVoice: createDeviceVoice(),
  download,
  mediaFiles: createMediaFiles(),
});
