import { once } from 'node:events';
import { createServer } from 'node:http';
import { createMediaCache } from '@/services/media-cache';
import { download } from '@/services/media-cache/download';
import { fakeMediaFiles, hashedPath } from '../../support/fake-media';
import { fakeStorage } from '../../support/fake-services';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, body) => globalThis.crypto.subtle.digest(algorithm, body),
}));

const BODY = Buffer.alloc(1000, 'narration');
const UNHASHED_PATH = 'media/lantern-cape/narration.m4a';
const PATH = hashedPath(UNHASHED_PATH, BODY);

const handleRequest = jest.fn();
const server = createServer((_request, response) => handleRequest(response));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => void handleRequest.mockReset().mockImplementation((response) => response.end(BODY)));
afterAll(() => server.close().closeAllConnections());

/** A cache that uses the real `download` against the loopback server. */
function openCache({ mediaFiles = fakeMediaFiles(), storage = fakeStorage(), edition = '' } = {}) {
  const origin = `http://127.0.0.1:${server.address().port}`;
  const api = { signedUrl: jest.fn(async (path) => ({ url: `${origin}/${path}?signature=${crypto.randomUUID()}` })) };
  const describeFile = (path) => ({ bytes: path === PATH ? BODY.length : undefined, edition });
  const cache = createMediaCache({ api, download, mediaFiles, storage }, { describe: describeFile, onChange() {} });
  return { api, cache, mediaFiles, storage };
}

function sendTruncatedBody(response) {
  response.writeHead(200, { 'content-length': BODY.length }).write(BODY.subarray(0, 400), () => response.destroy());
}

const interceptNextResponse = () => new Promise((resolve) => handleRequest.mockImplementationOnce(resolve));

test('an entry is found by its path after a relaunch, with no new request', async () => {
  const { cache, mediaFiles } = openCache();
  await cache.keep(PATH);
  const { cache: reopenedCache } = openCache({ mediaFiles });
  await reopenedCache.keep(PATH);
  expect(await reopenedCache.textOf(PATH)).toBe(BODY.toString());
  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test('cached and uncached paths are told apart before the directory has been listed', async () => {
  const { cache, storage } = openCache();
  await cache.keep(PATH);
  const { cache: reopenedCache } = openCache({ storage, mediaFiles: { names: () => new Promise(() => {}) } });
  expect([PATH, UNHASHED_PATH].map(reopenedCache.isLikelyCached)).toEqual([true, false]);
});

test.each([
  ['the download ends at 400 of 1,000 bytes', PATH, sendTruncatedBody],
  ['the download is truncated and the catalogue has no size or hash', UNHASHED_PATH, sendTruncatedBody],
  ['the response is complete but too short', PATH, (response) => response.end(BODY.subarray(0, 400))],
  ['the body is too long', PATH, (response) => response.end(Buffer.concat([BODY, BODY]))],
  ['the body has the right size and another hash', PATH, (response) => response.end(Buffer.alloc(BODY.length))],
  ['the body is empty', UNHASHED_PATH, (response) => response.end()],
  [
    'a captive portal answers',
    UNHASHED_PATH,
    (response) => response.setHeader('content-type', 'text/html').end('Sign in'),
  ],
  ['the status is 500', PATH, (response) => response.writeHead(500).end(BODY)],
])('nothing is cached when %s, and the next attempt succeeds', async (_description, path, sendResponse) => {
  const { cache, mediaFiles } = openCache();
  handleRequest.mockImplementationOnce(sendResponse);
  await expect(cache.keep(path)).rejects.toThrow();
  expect(mediaFiles.kept.size).toBe(0);
  await cache.keep(path);
  expect([...mediaFiles.kept.values()]).toEqual([BODY]);
});

test('a refused URL is signed again', async () => {
  const { cache } = openCache();
  handleRequest.mockImplementationOnce((response) => response.writeHead(403).end());
  await cache.keep(PATH);
  expect(await cache.uriOf(PATH)).toBeDefined();
});

test('a URL is signed again only once', async () => {
  const { api, cache } = openCache();
  handleRequest.mockImplementation((response) => response.writeHead(403).end());
  await expect(cache.keep(PATH)).rejects.toThrow('403');
  expect(api.signedUrl).toHaveBeenCalledTimes(2);
});

test('two concurrent requests share one download', async () => {
  const { cache, mediaFiles } = openCache();
  await Promise.all([cache.keep(PATH), cache.keep(PATH)]);
  expect(handleRequest).toHaveBeenCalledTimes(1);
  expect([...mediaFiles.kept.values()]).toEqual([BODY]);
});

test('aborting one of two concurrent requests does not affect the other', async () => {
  const { cache } = openCache();
  const controller = new AbortController();
  const requests = [cache.keep(PATH, controller.signal), cache.keep(PATH)];
  controller.abort();
  expect(await Promise.allSettled(requests)).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

test('clearing the cache discards a download in progress', async () => {
  const { cache, mediaFiles } = openCache();
  const pendingResponse = interceptNextResponse();
  const results = Promise.allSettled([cache.keep(PATH)]);
  const response = await pendingResponse;
  await cache.clear();
  response.end(BODY);
  expect(await results).toMatchObject([{ status: 'rejected' }]);
  expect(mediaFiles.kept.size).toBe(0);
});

test.each([
  ['removed', (files, name) => files.delete(name)],
  ['truncated', (files, name) => files.set(name, BODY.subarray(0, 400))],
])('a file that was %s on disk is a miss, and is downloaded again', async (_description, damageFile) => {
  const { cache, mediaFiles } = openCache();
  await cache.keep(PATH);
  damageFile(mediaFiles.kept, [...mediaFiles.kept.keys()][0]);
  expect(await cache.uriOf(PATH)).toBeUndefined();
  await cache.keep(PATH);
  expect([...mediaFiles.kept.values()]).toEqual([BODY]);
});

test('a path without a hash is a miss once its edition changes', async () => {
  const { cache, mediaFiles } = openCache({ edition: '1' });
  await cache.keep(UNHASHED_PATH);
  expect(await openCache({ mediaFiles, edition: '1' }).cache.uriOf(UNHASHED_PATH)).toBeDefined();
  expect(await openCache({ mediaFiles, edition: '2' }).cache.uriOf(UNHASHED_PATH)).toBeUndefined();
});

test('a cached file is still served when the usage log cannot be written', async () => {
  const { cache, storage } = openCache();
  await cache.keep(PATH);
  storage.set = () => {
    throw new Error('ENOSPC');
  };
  expect(await cache.uriOf(PATH)).toBeDefined();
});

test('text is fetched from the network when the browser has no Cache Storage', async () => {
  const mediaFiles = { names: () => Promise.reject(new Error('SecurityError')) };
  expect(await openCache({ mediaFiles }).cache.textOf(PATH)).toBe(BODY.toString());
});
