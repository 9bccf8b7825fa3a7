import { createMediaCache } from '@/services/media-cache';
import { createMediaFiles } from '@/services/media-cache/files';
import { fakeDownload } from '../support/fake-media';
import { fakeApi, fakeStorage } from '../support/fake-services';

const PATH = 'media/lantern-cape/narration.m4a';

let mockDisk;

jest.mock('expo-file-system', () => {
  class Directory {
    exists = true;
    constructor(_parent, name) {
      this.uri = `${mockDisk.containerUri}/${name}`;
    }
    create() {}
  }
  class File {
    constructor(directory, name) {
      this.uri = `${directory.uri}/${name}`;
    }
    get exists() {
      return mockDisk.files.has(this.uri);
    }
    get size() {
      return mockDisk.files.get(this.uri).length;
    }
    write(body) {
      mockDisk.files.set(this.uri, body.subarray(0, mockDisk.freeBytes));
      const isIos = jest.requireActual('react-native').Platform.OS === 'ios';
      if (isIos && body.length > mockDisk.freeBytes) throw new Error('No space left on device');
    }
    async move(destination) {
      await mockDisk.beforeMove();
      mockDisk.files.set(destination.uri, mockDisk.files.get(this.uri));
      this.delete();
      this.uri = destination.uri;
    }
    delete() {
      mockDisk.files.delete(this.uri);
    }
  }
  return { Directory, File, Paths: {} };
});
jest.mock('expo-file-system/legacy', () => ({
  readDirectoryAsync: async (directoryUri) =>
    [...mockDisk.files.keys()].filter((uri) => uri.startsWith(directoryUri)).map((uri) => uri.split('/').at(-1)),
}));

beforeEach(() => {
  mockDisk = { containerUri: 'file:///container-1', files: new Map(), freeBytes: Infinity, beforeMove() {} };
});

const openCache = () =>
  createMediaCache(
    { api: fakeApi(), download: fakeDownload(), mediaFiles: createMediaFiles(), storage: fakeStorage() },
    { describe: () => ({ bytes: 1000, edition: '' }), onChange() {} },
  );

test('a cached file keeps its extension, by which iOS selects the decoder', async () => {
  const cache = openCache();
  await cache.keep(PATH);
  expect(await cache.uriOf(PATH)).toMatch(/^file:\/\/\/container-1\/media\/[\w.-]+\.m4a$/);
});

test("cached audio is found after the app's container has moved", async () => {
  await openCache().keep(PATH);
  mockDisk.containerUri = 'file:///container-2';
  mockDisk.files = new Map([...mockDisk.files].map(([uri, body]) => [uri.replace('container-1', 'container-2'), body]));
  expect(mockDisk.files.get(await openCache().uriOf(PATH))).toHaveLength(1000);
});

test('a full disk leaves no partial file', async () => {
  mockDisk.freeBytes = 400;
  await expect(openCache().keep(PATH)).rejects.toThrow();
  expect(mockDisk.files.size).toBe(0);
});

test('the temporary file of a crashed write is deleted at the next launch', async () => {
  await new Promise((onCrash) => {
    mockDisk.beforeMove = () => new Promise(() => onCrash());
    void openCache().keep(PATH);
  });
  expect(mockDisk.files.size).toBe(1);
  expect(await openCache().uriOf(PATH)).toBeUndefined();
  await new Promise(setImmediate);
  expect(mockDisk.files.size).toBe(0);
});
