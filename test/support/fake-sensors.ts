import { createElement } from 'react';

/** Adds a mutable `permission` to `members`. A request sets it to `answer`. */
function addPermission<T extends object>(permission: string, members: T) {
  const service = {
    ...members,
    permission,
    answer: 'granted',
    checkPermission: async (): Promise<string> => service.permission,
    requestPermission: jest.fn(async (): Promise<string> => (service.permission = service.answer)),
  };
  return service;
}

export const fakeCamera = (permission = 'undetermined') =>
  addPermission(permission, {
    isPresent: jest.fn(async () => true),
    Picture: jest.fn((props) => createElement('CameraPicture', { testID: 'camera', ...props })),
  });

/** `turnTo` sends a pose to every watcher. */
export function fakeOrientation() {
  const watchers = new Set<(pose) => void>();
  return addPermission('granted', {
    watchers,
    turnTo: (bearing, pitch = 0, compass = 'good') => watchers.forEach((onPose) => onPose({ bearing, pitch, compass })),
    watch(onPose, _onMissing?) {
      watchers.add(onPose);
      return () => void watchers.delete(onPose);
    },
  });
}

/** Recognises nothing: a session ends when it is stopped or aborted. */
export const fakeSpeech = () =>
  addPermission('undetermined', {
    startRecognition: jest.fn(({ onEnd }) => ({ stop: () => onEnd(), abort: () => onEnd() })),
  });
