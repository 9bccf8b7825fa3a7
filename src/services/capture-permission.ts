import { queryBrowserPermission, type Permission, type Permissioned } from './permission';

export const closeStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

/** A browser asks about the camera or the microphone only when one is opened. */
export function browserCapturePermission(name: 'camera' | 'microphone'): Permissioned {
  // Safari and Firefox go on reporting "prompt" after the user has answered.
  let answered: Permission = 'undetermined';

  async function checkPermission() {
    const permission = await queryBrowserPermission(name);
    return permission === 'undetermined' ? answered : permission;
  }

  return {
    checkPermission,
    async requestPermission() {
      try {
        closeStream(await navigator.mediaDevices.getUserMedia(name === 'camera' ? { video: true } : { audio: true }));
        answered = 'granted';
      } catch (error) {
        // A missing or busy device is no refusal; it is explained when it is used.
        answered = (error as Error).name === 'NotAllowedError' ? 'denied' : 'granted';
      }
      return checkPermission();
    },
  };
}
