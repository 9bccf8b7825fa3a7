import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { fromExpoPermission, type Permissioned } from '../permission';

export const createSpeechPermission = (): Permissioned => ({
  checkPermission: () => recogniser.getPermissionsAsync().then(fromExpoPermission),
  requestPermission: () => recogniser.requestPermissionsAsync().then(fromExpoPermission),
});
