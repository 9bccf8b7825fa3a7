import { Camera, CameraView } from 'expo-camera';
import { fromExpoPermission } from '../permission';
import type { CameraService, PictureProps } from './types';

function Picture({ onError }: PictureProps) {
  return <CameraView facing="back" onMountError={onError} style={{ flex: 1 }} />;
}

export const createCameraService = (): CameraService => ({
  checkPermission: () => Camera.getCameraPermissionsAsync().then(fromExpoPermission),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(fromExpoPermission),
  // On phones, expo-camera tells of a missing camera only by failing to start.
  isPresent: async () => true,
  Picture,
});
