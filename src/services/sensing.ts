import { createCameraService } from './camera';
import type { CameraService } from './camera/types';
import { createOrientationService } from './orientation';
import type { OrientationService } from './orientation/types';
import { createSpeechService, type SpeechService } from './speech';

export type SensingServices = { camera: CameraService; orientation: OrientationService; speech: SpeechService };

export const createSensingServices = (): SensingServices => ({
  camera: createCameraService(),
  orientation: createOrientationService(),
  speech: createSpeechService(),
});
