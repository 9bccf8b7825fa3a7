import { createElement } from 'react';

/** A service whose `permission` a test can set. A prompt turns it into `answer`. */
function permissioned<T extends object>(permission: string, rest: T) {
  const service = {
    ...rest,
    permission,
    answer: 'granted',
    checkPermission: async (): Promise<string> => service.permission,
    requestPermission: jest.fn(async (): Promise<string> => (service.permission = service.answer)),
  };
  return service;
}

export const fakeCamera = (permission = 'undetermined') =>
  permissioned(permission, {
    isPresent: jest.fn(async () => true),
    Picture: jest.fn((props) => createElement('CameraPicture', { testID: 'camera', ...props })),
  });

/** `turnTo` sends a pose to whoever is watching. */
export function fakeOrientation() {
  const watchers = new Set<(pose) => void>();
  return permissioned('granted', {
    watchers,
    turnTo: (bearing, pitch = 0, compass = 'good') => watchers.forEach((onPose) => onPose({ bearing, pitch, compass })),
    watch(onPose, _onMissing?) {
      watchers.add(onPose);
      return () => void watchers.delete(onPose);
    },
  });
}

/** A test speaks through the dictation that `listen` was last called with. */
export const fakeSpeech = (permission = 'undetermined') =>
  permissioned(permission, {
    listen: jest.fn((dictation) => ({
      finish: jest.fn(() => dictation.onEnd()),
      cancel: jest.fn(() => dictation.onEnd()),
    })),
  });

export const fakeSensing = () => ({ camera: fakeCamera(), orientation: fakeOrientation(), speech: fakeSpeech() });
