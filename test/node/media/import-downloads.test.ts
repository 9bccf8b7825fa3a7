import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { LIMITS } from '../../../scripts/imports/limits';
import { inventedId } from '../../support/content-folder';
import { createImportProject, createJpeg, startServer } from '../../support/media-import';
import { typescript } from '../server/harness';

const createRows = (origin: string, rowCount: number) =>
  Array.from({ length: rowCount }, (_, index) => `${inventedId(index)},photo,${origin}/${index}.jpg,A,CC0`);

let jpeg: Buffer;
beforeAll(async () => {
  jpeg = await createJpeg();
});

test('a download follows a redirect', async () => {
  const { origin } = await startServer(({ url }, response) =>
    url === '/moved.jpg' ? response.end(jpeg) : response.writeHead(302, { location: '/moved.jpg' }).end(),
  );
  expect((await createImportProject().importRows(createRows(origin, 1))).outcomes).toEqual(['imported']);
});

test.each([
  ['a 404', (response) => response.writeHead(404).end(), 'the server answered 404'],
  ['an HTML error page', (response) => response.end('<html>Sorry</html>'), 'not a JPEG'],
  ['an empty body', (response) => response.end(), 'the file is empty'],
  [
    'an oversized Content-Length',
    (response) => response.writeHead(200, { 'content-length': 2e6 }).flushHeaders(),
    'limit of 1 MB',
  ],
  ['an oversized chunked body', (response) => response.write(Buffer.alloc(2e6)), 'limit of 1 MB'],
  ['a dropped connection', (response) => response.write('partial', () => response.destroy()), 'the download failed'],
])('%s fails the row and stores nothing', async (_name, sendResponse, expectedMessage) => {
  const { origin } = await startServer((_request, response) => sendResponse(response));
  const project = createImportProject();
  const limits = { ...LIMITS, photo: { ...LIMITS.photo, maxMb: 1 } };
  const { problems } = await project.importRows(createRows(origin, 1), { limits });
  expect(problems).toEqual([expect.stringContaining(expectedMessage)]);
  expect(readdirSync(dirname(project.importDirectory))).toEqual([]);
});

test.each([
  ['before the headers', () => {}],
  ['during the body', (_request, response) => response.write('partial')],
])('a server that stalls %s times out', async (_name, listener) => {
  const { origin } = await startServer(listener);
  const limits = { ...LIMITS, photo: { ...LIMITS.photo, timeoutS: 0.5 } };
  const { problems } = await createImportProject().importRows(createRows(origin, 1), { limits });
  expect(problems).toEqual(['2: the download failed: it took over 0.5 s']);
});

test('downloads run three at a time', async () => {
  const pendingResponses = [];
  let [activeCount, maxActiveCount] = [0, 0];
  const { origin } = await startServer((_request, response) => {
    maxActiveCount = Math.max(maxActiveCount, ++activeCount);
    pendingResponses.push(response);
    if (pendingResponses.length === 3) for (const pending of pendingResponses.splice(0)) pending.end(jpeg);
  });
  await createImportProject(6).importRows(createRows(origin, 6), { onProgress: () => activeCount-- });
  expect(maxActiveCount).toBe(3);
});

test('a second run requests only the rows that failed', async () => {
  let failingPath = '/1.jpg';
  const { origin, requestedPaths } = await startServer(({ url }, response) =>
    url === failingPath ? response.writeHead(503).end() : response.end(jpeg),
  );
  const project = createImportProject(3);
  await project.importRows(createRows(origin, 3));
  failingPath = '';
  const { outcomes } = await project.importRows(createRows(origin, 3));
  expect(outcomes).toEqual(['unchanged', 'imported', 'unchanged']);
  expect(requestedPaths.slice(3)).toEqual(['/1.jpg']);
});

test('a run that was killed during a download leaves nothing that blocks or survives the next', async () => {
  const { origin } = await startServer((_request, response) =>
    child.killed ? response.end(jpeg) : response.write('partial', () => child.kill('SIGKILL')),
  );
  const project = createImportProject();
  project.writeList(createRows(origin, 1));
  const args = [...typescript('scripts/index.ts'), 'import-media', project.listFile];
  const child = spawn(process.execPath, args, { cwd: project.root, stdio: 'ignore' });
  expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);

  expect((await project.importRows(createRows(origin, 1))).outcomes).toEqual(['imported']);
  expect(readdirSync(dirname(project.importDirectory))).toEqual(['place-0001']);
});
