import { useEffect, useEffectEvent, useRef } from 'react';
import { browserCapturePermission, closeStream } from '../capture-permission';
import type { CameraService, PictureProps } from './types';

// expo-camera's own web view leaves the camera running if it is removed while still starting.
function Picture({ onError }: PictureProps) {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: 1280 } });
    opening.then(
      (stream) => {
        stream.getVideoTracks()[0]?.addEventListener('ended', () => fail());
        if (video.current) video.current.srcObject = stream;
      },
      () => fail(),
    );
    return () => void opening.then(closeStream, () => {});
  }, []);

  return <video ref={video} autoPlay muted playsInline style={{ width: '100%', height: '100%', objectFit: 'cover' }} />;
}

export const createCameraService = (): CameraService => ({
  ...browserCapturePermission('camera'),
  async isPresent() {
    const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
    return devices.some(({ kind }) => kind === 'videoinput');
  },
  Picture,
});
