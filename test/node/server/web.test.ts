import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { createServer } from '../../../server/app';
import { inventProject, writeContentFile } from '../../support/content-folder';
import { ask, newKey } from './harness';

const PAGE = '<!doctype html><title>Jeongnang</title>';
const SCRIPT = '_expo/static/js/web/entry-0123.js';
const FILES = {
  'index.html': PAGE,
  'sw.js': '// worker',
  [SCRIPT]: '// app',
  [`${SCRIPT}.br`]: brotliCompressSync('// app'),
  [`${SCRIPT}.gz`]: gzipSync('// app'),
  'assets/node_modules/@fonts/a font.0123.woff2': 'font',
  'csp.json': JSON.stringify({ scriptHashes: ['sha256-abc+/='] }),
  '.hidden.txt': 'private',
};

const project = inventProject(0);
const webDir = join(project.root, 'dist');
let app, origin;

beforeAll(async () => {
  for (const [name, body] of Object.entries(FILES)) writeContentFile(join(webDir, name), body);
  app = createServer({
    publishDir: project.publishDir,
    signingKeys: [newKey()],
    webDir,
    publicUrl: 'https://cdn.invalid/x',
  });
  origin = await app.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => app.close().then(project.remove));

test.each(['/', '/explore', '/site/place-0001?tab=route', '/no/such/page'])('%s opens the app', async (path) => {
  const { status, headers, body } = await ask(origin, path, { headers: { 'accept-encoding': 'gzip, br' } });
  expect([status, String(body), headers['cache-control']]).toEqual([200, PAGE, 'no-cache']);
});

test.each(['/gone.js', '/_expo/static/js/web/old-4567.js', '/assets/gone', '/.hidden.txt'])(
  '%s is not found',
  async (path) => {
    expect(await ask(origin, path)).toMatchObject({ status: 404, headers: { 'cache-control': 'no-store' } });
  },
);

test.each(['/../content/sources.yaml', '/%2e%2e/content/sources.yaml', '/%252e%252e/content/sources.yaml', '/a%00.js'])(
  '%s is refused',
  async (path) => expect([400, 403, 404]).toContain((await ask(origin, path)).status),
);

test('hashed files are kept for good, and the service worker never', async () => {
  const cacheOf = async (path) => (await ask(origin, path)).headers['cache-control'];
  expect(await cacheOf(`/${SCRIPT}`)).toContain('immutable');
  expect(await cacheOf('/assets/node_modules/@fonts/a%20font.0123.woff2')).toContain('immutable');
  expect(await cacheOf('/sw.js')).toBe('no-cache');
});

test.each([
  ['gzip, deflate, br', 'br', '.br'],
  ['gzip', 'gzip', '.gz'],
])('a client that accepts "%s" gets the ready %s file', async (accepted, encoding, suffix) => {
  const { headers, body } = await ask(origin, `/${SCRIPT}`, { headers: { 'accept-encoding': accepted } });
  expect(headers).toMatchObject({
    'content-encoding': encoding,
    'content-type': expect.stringContaining('javascript'),
  });
  expect(headers.vary).toBe('accept-encoding');
  expect(body.equals(FILES[SCRIPT + suffix])).toBe(true);
});

test('a page runs only our scripts, and may use its own camera, sensors and media', async () => {
  const { headers } = await ask(origin, '/');
  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining([
      "script-src 'self' 'sha256-abc+/='",
      "worker-src 'self' blob:",
      "media-src 'self' blob: data: https://cdn.invalid",
      "object-src 'none'",
    ]),
  );
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect(headers['permissions-policy']).toMatch(/camera=\(self\).*geolocation=\(self\).*gyroscope=\(self\)/);
  expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
});
