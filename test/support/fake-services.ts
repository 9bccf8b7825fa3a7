import { fakeAudio, fakeDeviceVoice, fakeDownload, fakeMediaFiles } from './fake-media';
import { fakeCamera, fakeOrientation, fakeSpeech } from './fake-sensors';
import { fixtureCatalogue } from './fixture-catalogue';

export function fakeStorage(entries = {}) {
  const values = new Map<string, string>(Object.entries(entries));
  return {
    values,
    get: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    keys: () => [...values.keys()],
    onOutsideChange() {},
  };
}

/** `moveTo` sends a fix to whoever is watching. */
export function fakePosition(at?, permission = at ? 'granted' : 'undetermined') {
  const watchers = new Set<(fix) => void>();
  const position = {
    permission,
    watchers,
    checkPermission: async () => position.permission,
    requestPermission: jest.fn(async () => (position.permission = 'granted')),
    moveTo(place) {
      at = place;
      for (const onFix of watchers) onFix({ accuracyM: 5, at: Date.now(), ...place });
    },
    watch(onFix) {
      watchers.add(onFix);
      if (at) position.moveTo(at);
      return () => watchers.delete(onFix);
    },
  };
  return position;
}

/** Serves a catalogue from memory, with a media-url that gives file URIs. */
export const fakeApi = (catalogue: unknown = fixtureCatalogue()) => ({
  address: 'https://guide.example',
  fetchCatalogue: jest.fn(async () => JSON.stringify(catalogue)),
  publicUrl: (path) => `file:///fixture/${path}`,
  signedUrl: jest.fn(async (path) => ({
    url: `file:///fixture/${path}`,
    expiresAt: new Date(Date.now() + 3_600_000).toISOString(),
  })),
});

export function fakeCatalogueCopy(text?: string) {
  const copy = {
    text,
    read: async (parse) => (copy.text === undefined ? undefined : parse(copy.text)),
    write: async (written) => void (copy.text = written),
  };
  return copy;
}

function createFakeHandsFree() {
  const handsFree = {
    hasWakeLock: false,
    speak: jest.fn(async (_text, _language) => {}),
    stopSpeech: jest.fn(),
    vibrate: jest.fn(),
    acquireWakeLock() {
      handsFree.hasWakeLock = true;
      return () => void (handsFree.hasWakeLock = false);
    },
  };
  return handsFree;
}

export const fakeServices = (overrides = {}) => ({
  api: fakeApi(),
  catalogueCopy: fakeCatalogueCopy(),
  storage: fakeStorage(),
  position: fakePosition(),
  links: { dial: jest.fn(async () => {}), openMaps: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
  announce: jest.fn(),
  mapToken: 'pk.invented',
  audio: fakeAudio(),
  deviceVoice: fakeDeviceVoice(),
  download: fakeDownload(),
  mediaFiles: fakeMediaFiles(),
  camera: fakeCamera(),
  orientation: fakeOrientation(),
  gyroscope: fakeOrientation(),
  speech: fakeSpeech(),
  handsFree: createFakeHandsFree(),
  enterFullScreen: jest.fn((_onExit) => jest.fn()),
  loadPanoramaPage: jest.fn(async () => '<!doctype html>'),
  shareText: jest.fn(async (_text) => 'offered'),
  clearShownPictures: jest.fn(async () => {}),
  ...overrides,
});
