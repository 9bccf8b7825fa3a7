import { truncateSync } from 'node:fs';
import { Agent } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { publish } from '../../../scripts/publish';
import { readSettings } from '../../../server/settings';
import { inventProject, writeContentFile } from '../../support/content-folder';
import { ask, newKey, open, startBackend, writeCertificate } from './harness';

const FILM = 'media/place-0001/film.000000000000.mp4';
/** More than the sockets' buffers hold, so that an unread download stays open. */
const FILM_BYTES = 50e6;

const project = inventProject(1);
const started = [];
const start = async (env) => started[started.push(await startBackend(project.root, env)) - 1];
const filmUrl = async (origin) => (await ask(origin, `/media-url?path=${FILM}`)).json().url;

beforeAll(async () => {
  await publish(project.options);
  writeContentFile(join(project.publishDir, FILM), '');
  truncateSync(join(project.publishDir, FILM), FILM_BYTES);
});
afterAll(() => Promise.all(started.map((server) => server.stop('SIGKILL'))).then(project.remove));

test('it does not start with wrong settings, and names them all', async () => {
  const server = await start({ MEDIA_SIGNING_KEY: undefined, PORT: 'eighty' });
  expect(await server.exitCode).toBe(1);
  expect(server.output()).toMatch(/PORT must be a whole number.*\nMEDIA_SIGNING_KEY is not set.*openssl rand/);
});

test.each([
  [{ MEDIA_SIGNING_KEY: '' }, 'MEDIA_SIGNING_KEY is not set'],
  [{ MEDIA_SIGNING_KEY: 'hunter2' }, 'MEDIA_SIGNING_KEY is too weak'],
  [{ MEDIA_SIGNING_KEY: 'changeme'.repeat(8) }, 'MEDIA_SIGNING_KEY is too weak'],
  [{ MEDIA_SIGNING_KEY: 'abcdefghijklmnopqrstuvwxyz0123456789,old' }, 'MEDIA_SIGNING_KEY is too weak'],
  [{ PUBLIC_URL: 'http://guide.invalid' }, 'PUBLIC_URL must be an https:// address'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list the addresses'],
  [{ RATE_LIMIT: '-1' }, 'RATE_LIMIT must be a whole number'],
  [{ WEB_DIR: 'nowhere' }, 'WEB_DIR has no index.html'],
  [{ LOG_LEVEL: 'trace' }, 'LOG_LEVEL must be one of'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'Set both or neither'],
  [{ TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' }, 'must name a PEM certificate and its key'],
])('%j is refused', (env, message) => {
  expect(() => readSettings({ MEDIA_SIGNING_KEY: newKey(), ...env })).toThrow(message);
});

test('it serves HTTPS from a certificate and key', async () => {
  const { env, ca } = await writeCertificate(project.root);
  const { origin } = await start(env);
  expect(origin).toMatch(/^https:/);
  expect((await ask(origin, '/catalogue.json', { ca })).json().sites).toHaveLength(1);
});

test('its log names each request, but no client and no signature', async () => {
  const server = await start({ TRUST_PROXY: '127.0.0.1' });
  const url = await filmUrl(server.origin);
  const headers = { 'x-forwarded-for': '192.0.2.7', range: 'bytes=0-1' };
  for (const path of [url, `${url}x`, `/missing${url}`, url.replace('?', '%3F'), url.replace('film', '%zz')]) {
    await ask(server.origin, path, { headers });
  }
  (await open(server.origin, url)).destroy();
  await server.stop();

  const log = server.output().replace(/listening at.*/, '');
  expect(log).toContain(`"url":"/${FILM}"},"status":206`);
  for (const secret of [url.split('signature=')[1], '192.0.2.7', '127.0.0.1']) expect(log).not.toContain(secret);
});

test('told to stop, it finishes a download and exits cleanly', async () => {
  const server = await start({ SHUTDOWN_SECONDS: '600' });
  const download = await open(server.origin, await filmUrl(server.origin), { agent: new Agent({ keepAlive: true }) });
  const exitCode = server.stop();
  while (!server.output().includes('Stopping')) await sleep(10);
  expect(await buffer(download)).toHaveLength(FILM_BYTES);
  expect(await exitCode).toBe(0);
});

test('a download that stalls does not keep it from stopping', async () => {
  const server = await start({ SHUTDOWN_SECONDS: '0' });
  const download = await open(server.origin, await filmUrl(server.origin));
  expect(await server.stop()).toBe(0);
  await expect(buffer(download)).rejects.toThrow('aborted');
});
