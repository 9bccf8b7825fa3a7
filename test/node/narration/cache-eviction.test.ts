import fc from 'fast-check';
import { entryName, entryNamed } from '@/lib/cache-policy';
import { createMediaCache } from '@/services/media-cache';
import { downloaded, fakeMediaFiles, hashedPath } from '../../support/fake-media';
import { fakeApi, fakeStorage } from '../../support/fake-services';
import { holds } from '../../support/property';

const CAP_BYTES = 1000;
const FILES = [90, 150, 200, 250, 300, 400, 600, CAP_BYTES, CAP_BYTES + 1].map((size) => {
  const body = Buffer.alloc(size, 'audio');
  return { path: hashedPath(`media/site-${size}/narration.m4a`, body), body };
});

const fileArbitrary = fc.constantFrom(...FILES);
const faultArbitrary = fc.constantFrom('none', 'none', 'none', 'none', 'offline', 'truncated', 'corrupt', 'diskFull');
const operationArbitrary = fc.record({
  type: fc.constantFrom('play', 'play', 'play', 'download', 'download', 'download', 'relaunch'),
  file: fileArbitrary,
  fault: faultArbitrary,
});

const sumBytes = (bodies) => bodies.reduce((sum, body) => sum + body.length, 0);

/** The real cache on an in-memory disk that records its peak usage. `faults` holds the fault to inject, by path. */
function createDevice() {
  const disk = fakeMediaFiles();
  const storage = fakeStorage();
  const device = { files: disk.kept, faults: new Map(), peakBytes: 0 };

  async function download(url) {
    const { path, body } = FILES.find((file) => url.endsWith(file.path));
    const fault = device.faults.get(path);
    if (fault === 'offline') throw new TypeError('Network request failed');
    return downloaded({ truncated: body.subarray(1), corrupt: Buffer.alloc(body.length) }[fault] ?? body);
  }

  async function write(name, body) {
    if (device.faults.get(entryNamed(name).path) === 'diskFull') throw new Error('ENOSPC');
    await disk.write(name, body);
    device.peakBytes = Math.max(device.peakBytes, sumBytes([...disk.kept.values()]));
  }

  device.openCache = () =>
    createMediaCache(
      { api: fakeApi(), download, mediaFiles: { ...disk, write }, storage },
      { capBytes: CAP_BYTES, describe: () => ({ edition: '' }), onChange() {} },
    );
  device.listPaths = () => [...disk.kept.keys()].map((name) => entryNamed(name).path).sort();
  return device;
}

/** Reference model: returns the cached files after a request, least recently used first. */
function applyRequest(cachedFiles, { file, fault }, playingFile) {
  if (cachedFiles.includes(file)) return [...cachedFiles.filter((cached) => cached !== file), file];
  if (fault !== 'none' && fault !== 'diskFull') return cachedFiles;
  let remainingFiles = cachedFiles;
  while (sumBytes([...remainingFiles, file].map(({ body }) => body)) > CAP_BYTES) {
    const evictedFile = remainingFiles.find((cached) => cached !== playingFile);
    if (!evictedFile) return cachedFiles;
    remainingFiles = remainingFiles.filter((cached) => cached !== evictedFile);
  }
  return fault === 'diskFull' ? remainingFiles : [...remainingFiles, file];
}

test('over random plays, failures and relaunches, the least recently used file is evicted, never the one playing', () =>
  holds(
    fc.asyncProperty(fc.array(operationArbitrary, { minLength: 20, maxLength: 60 }), async (operations) => {
      const device = createDevice();
      let cache = device.openCache();
      let expectedFiles = [];
      let playingFile;
      for (const operation of operations) {
        const { type, file, fault } = operation;
        if (type === 'relaunch') {
          cache = device.openCache();
          playingFile = undefined;
          continue;
        }
        if (type === 'play') {
          playingFile = file;
          cache.pin([file.path]);
        }
        device.faults.set(file.path, fault);
        await Promise.allSettled([cache.keep(file.path)]);
        expectedFiles = applyRequest(expectedFiles, operation, playingFile);
        expect(device.listPaths()).toEqual(expectedFiles.map(({ path }) => path).sort());
      }
    }),
  ));

test('over concurrent requests, failures and purges, the disk never exceeds the cap or holds a wrong body', () => {
  const batchArbitrary = fc.record({
    requests: fc.array(fc.record({ file: fileArbitrary, fault: faultArbitrary }), { minLength: 2, maxLength: 6 }),
    purgesOneFile: fc.boolean(),
  });
  return holds(
    fc.asyncProperty(fc.array(batchArbitrary, { minLength: 3 }), async (batches) => {
      const device = createDevice();
      const cache = device.openCache();
      for (const { requests, purgesOneFile } of batches) {
        if (purgesOneFile) device.files.delete([...device.files.keys()][0]);
        for (const { file, fault } of requests) device.faults.set(file.path, fault);
        await Promise.allSettled(requests.map(({ file }) => cache.keep(file.path)));
        for (const [name, body] of device.files) {
          const expectedBody = FILES.find(({ path }) => path === entryNamed(name).path).body;
          expect(body.equals(expectedBody)).toBe(true);
        }
      }
      expect(device.peakBytes).toBeLessThanOrEqual(CAP_BYTES);
    }),
  );
});

test('the default cap is 300 MB', async () => {
  const entryNames = ['a', 'b', 'c'].map((id) =>
    entryName({ path: `media/${id}.m4a`, bytes: 100_000_000, edition: '' }),
  );
  const mediaFiles = fakeMediaFiles(new Map(entryNames.map((name) => [name, Buffer.alloc(0)])));
  const cache = createMediaCache(
    { api: fakeApi(), download: async () => downloaded('1'), mediaFiles, storage: fakeStorage() },
    { describe: () => ({ edition: '' }), onChange() {} },
  );
  await cache.keep('media/d.m4a');
  expect(entryNames.filter((name) => mediaFiles.kept.has(name))).toHaveLength(2);
});

test('any path round-trips through a file name that has no slash or percent sign', () =>
  holds(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), fc.nat(), (name, bytes) => {
      const entry = { path: `media/a_b%20/${name}`, bytes, edition: '2027' };
      expect(entryName(entry)).not.toMatch(/[/%]/);
      expect(entryNamed(entryName(entry))).toEqual(entry);
    }),
  ));
