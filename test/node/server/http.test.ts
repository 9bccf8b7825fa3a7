import { randomBytes } from 'node:crypto';
import { cpSync, readFileSync, symlinkSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import * as v from 'valibot';
import { publish } from '../../../scripts/publish';
import { MEDIA_PARTS } from '../../../scripts/publish/parts';
import { createServer } from '../../../server/app';
import { catalogueSchema } from '../../../src/lib/catalogue';
import { inventProject } from '../../support/content-folder';
import { ask, newKey } from './harness';

const KEY = newKey();
const VIDEO = randomBytes(200_000);
const testMedia = async (_site, { add }) => ({
  docentVideoPath: await add('docent.mp4', VIDEO),
  narrationPath: await add('narration.m4a', VIDEO.subarray(0, 1000)),
  narration: { en: { transcriptPath: await add('narration.en.vtt', Buffer.from('WEBVTT\n')) } },
});

const project = inventProject(2);
const options = { ...project.options, parts: [...MEDIA_PARTS, testMedia] };
const servers = [];
let origin, site;

function serve(settings = {}) {
  servers.push(createServer({ publishDir: project.publishDir, signingKeys: [KEY], ...settings }));
  return servers.at(-1).listen({ host: '127.0.0.1', port: 0 });
}
const get = (path, headers = {}) => ask(origin, path, { headers });
const urlFor = async (path, server = origin) =>
  (await ask(server, `/media-url?path=${encodeURIComponent(path)}`)).json().url;

beforeAll(async () => {
  [site] = (await publish(options)).catalogue.sites;
  origin = await serve();
});
afterEach(() => jest.restoreAllMocks());
afterAll(async () => {
  await Promise.all(servers.map((server) => server.close()));
  project.remove();
});

describe('the catalogue', () => {
  test.each([
    ['gzip, deflate, br', 'br', brotliDecompressSync],
    ['gzip', 'gzip', gunzipSync],
    ['br;q=0, gzip', 'gzip', gunzipSync],
    ['identity', undefined, (body) => body],
  ])('is sent to a client that accepts "%s" as %s', async (accepted, encoding, unpack) => {
    const { headers, body } = await get('/catalogue.json', { 'accept-encoding': accepted });
    expect(headers['content-encoding']).toBe(encoding);
    expect(headers).toMatchObject({ vary: 'accept-encoding', 'access-control-allow-origin': '*' });
    expect(v.parse(catalogueSchema, JSON.parse(unpack(body))).sites).toHaveLength(2);
  });

  test('is not sent again until it changes, and a running server takes up the change at once', async () => {
    const { etag } = (await get('/catalogue.json')).headers;
    expect((await get('/catalogue.json', { 'if-none-match': etag })).status).toBe(304);

    project.edit('sites/place-0001/site.yaml', '18:00', '17:00');
    const { version } = await publish(options);
    const catalogue = (await get('/catalogue.json', { 'if-none-match': etag })).json();
    expect([catalogue.version, catalogue.sites[0].hours[0].close]).toEqual([version, '17:00']);
    expect((await get('/health')).json()).toEqual({ status: 'ok', version });
  });

  test('no request fails, and no version falls, while releases are published under load', async () => {
    let publishing = true;
    const seen = new Set();
    const travellers = Array.from({ length: 8 }, async () => {
      for (let last = 0; publishing;) {
        const { version, sites, media } = (await get('/catalogue.json')).json();
        expect(version).toBeGreaterThanOrEqual(last);
        expect((await get(`/${sites[1].photoPath}`)).body).toHaveLength(media[sites[1].photoPath].bytes);
        seen.add((last = version));
      }
    });
    const curator = async () => {
      for (const radius of [91, 92, 93, 94]) {
        project.edit('sites/place-0002/cover.svg', / r="\d+"/, ` r="${radius}"`);
        await publish(options);
      }
    };
    await Promise.all([curator().finally(() => (publishing = false)), ...travellers]);
    expect(seen.size).toBeGreaterThan(2);
  });

  test('a release that is still being copied in is served only once it is whole', async () => {
    const publishDir = join(project.root, 'copy');
    cpSync(project.publishDir, publishDir, { recursive: true });
    const { version } = (await get('/health')).json();
    const [whole, arriving] = [version, version + 1].map((name) => join(publishDir, 'releases', String(name)));
    cpSync(whole, arriving, { recursive: true });
    truncateSync(join(arriving, 'catalogue.json'), 100);

    const copy = await serve({ publishDir });
    expect((await ask(copy, '/health')).json().version).toBe(version);
    cpSync(whole, arriving, { recursive: true });
    expect((await ask(copy, '/health')).json().version).toBe(version + 1);
  });

  test('with nothing published, the server is unhealthy and says why', async () => {
    const empty = await serve({ publishDir: join(project.root, 'nowhere') });
    for (const path of ['/health', '/catalogue.json']) {
      const answer = await ask(empty, path);
      expect([answer.status, answer.json().error]).toEqual([503, expect.stringContaining('Nothing is published')]);
    }
  });
});

describe('signatures', () => {
  test('pictures and transcripts are public and immutable', async () => {
    const types = { [site.thumbnailPath]: 'image/webp', [site.narration.en.transcriptPath]: 'text/vtt; charset=utf-8' };
    for (const [path, type] of Object.entries(types)) {
      const { body, headers } = await get(`/${path}`);
      expect(body.equals(readFileSync(join(project.publishDir, path)))).toBe(true);
      expect(headers).toMatchObject({ 'content-type': type, 'cache-control': expect.stringContaining('immutable') });
      expect(await urlFor(path)).toBe(`/${path}`);
    }
  });

  test('audio and video play from a signed URL, on any origin, and no shared cache may keep them', async () => {
    for (const [path, type] of Object.entries({
      [site.narrationPath]: 'audio/mp4',
      [site.docentVideoPath]: 'video/mp4',
    })) {
      const { status, headers } = await get(await urlFor(path), { origin: 'null' });
      expect(status).toBe(200);
      expect(headers).toMatchObject({
        'content-type': type,
        'cache-control': expect.stringMatching(/^private/),
        'access-control-allow-origin': '*',
        'cross-origin-resource-policy': 'cross-origin',
        'x-content-type-options': 'nosniff',
      });
    }
  });

  test.each([
    ['missing', (url) => url.split('?')[0]],
    ['altered', (url) => url.replace(/.$/, (last) => String.fromCharCode(last.charCodeAt(0) + 1))],
    ['cut short', (url) => url.slice(0, -1)],
    ['given twice', (url) => `${url}&signature=x`],
    ['for a later time', (url) => url.replace('expires=', 'expires=1')],
    ['for another file', (url) => url.replace(site.docentVideoPath, site.narrationPath)],
  ])('a signature that is %s is refused', async (_, spoil) => {
    const url = spoil(await urlFor(site.docentVideoPath));
    for (const method of ['GET', 'HEAD']) {
      expect(await ask(origin, url, { method })).toMatchObject({
        status: 403,
        headers: { 'cache-control': 'no-store' },
      });
    }
  });

  test('a URL works until the time that came with it', async () => {
    const { url, expiresAt } = (await get(`/media-url?path=${site.narrationPath}`)).json();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(expiresAt) - 1);
    expect((await get(url)).status).toBe(200);
    clock.mockReturnValue(Date.parse(expiresAt));
    expect((await get(url)).status).toBe(403);
  });

  test('an old key is accepted for as long as it is listed', async () => {
    const next = newKey();
    const [during, after] = [await serve({ signingKeys: [next, KEY] }), await serve({ signingKeys: [next] })];
    const oldUrl = await urlFor(site.narrationPath);
    expect((await ask(during, oldUrl)).status).toBe(200);
    expect((await ask(after, oldUrl)).status).toBe(403);
    expect((await ask(after, await urlFor(site.narrationPath, during))).status).toBe(200);
  });

  test('a URL comes from the settings, never from the request', async () => {
    const headers = { host: 'other.invalid', 'x-forwarded-host': 'other.invalid' };
    const cdn = await serve({ publicUrl: 'https://cdn.invalid/', trustedProxies: ['127.0.0.1'] });
    const path = `/media-url?path=${site.narrationPath}`;
    expect((await get(path, headers)).json().url).toMatch(/^\/media\//);
    expect((await ask(cdn, path, { headers })).json().url).toMatch(/^https:\/\/cdn\.invalid\/media\//);
  });

  test('nothing outside the published media is signed or served', async () => {
    const name = 'draft.000000000000.txt';
    project.write(name, 'not published');
    symlinkSync(join(project.contentDir, name), join(project.publishDir, 'media/place-0001', name));
    const paths = [
      `media/../../content/${name}`,
      `media/%2e%2e/%2e%2e/content/${name}`,
      `media/place-0001/..%2f..%2f..%2fcontent%2f${name}`,
      `media/place-0001/${name}`,
      `media/${'a'.repeat(300)}/${name}`,
      `${site.docentVideoPath}%00.txt`,
      `${site.docentVideoPath}/x.txt`,
      'media/place-0001/',
    ];
    for (const path of paths) {
      expect([400, 403, 404]).toContain((await get(`/${path}`)).status);
      expect([400, 404]).toContain((await get(`/media-url?path=${path}`)).status);
    }
    expect((await get('/media-url')).status).toBe(400);
  });
});

describe("players' requests", () => {
  test.each([
    ["iOS's first probe", 'bytes=0-1', 0, 1],
    ["Android's start", 'bytes=0-', 0, 199_999],
    ['a seek', 'bytes=150000-', 150_000, 199_999],
    ['the tail', 'bytes=-500', 199_500, 199_999],
    ['a range that runs past the end', 'bytes=199990-300000', 199_990, 199_999],
  ])('%s gets its bytes', async (_, range, start, end) => {
    const { status, headers, body } = await get(await urlFor(site.docentVideoPath), { range });
    expect([status, headers['content-range']]).toEqual([206, `bytes ${start}-${end}/200000`]);
    expect(body.equals(VIDEO.subarray(start, end + 1))).toBe(true);
  });

  test.each(['bytes=0-1,500-600', 'bytes=-900000', 'bytes=junk', 'frames=1-2'])(
    '%s gets the whole file',
    async (range) => {
      const { status, body } = await get(await urlFor(site.docentVideoPath), { range });
      expect([status, body.length]).toEqual([200, VIDEO.length]);
    },
  );

  test('a range beyond the file is refused with its size', async () => {
    const { status, headers } = await get(await urlFor(site.docentVideoPath), { range: 'bytes=200000-' });
    expect([status, headers['content-range']]).toEqual([416, 'bytes */200000']);
  });

  test('HEAD gives the size, and validators that resume and revalidate', async () => {
    const url = await urlFor(site.docentVideoPath);
    const { headers } = await ask(origin, url, { method: 'HEAD' });
    const { etag, 'last-modified': modified } = headers;
    expect(headers).toMatchObject({ 'content-length': '200000', 'accept-ranges': 'bytes' });
    expect(site.docentVideoPath).toContain(JSON.parse(etag));

    const cases = [
      [{ 'if-range': etag }, 206],
      [{ 'if-range': modified }, 206],
      [{ 'if-range': '"another"' }, 200],
      [{ 'if-match': etag }, 206],
      [{ 'if-match': '"another"' }, 412],
      [{ 'if-none-match': etag }, 304],
      [{ 'if-modified-since': modified }, 304],
    ];
    for (const [condition, status] of cases) {
      expect([condition, (await get(url, { range: 'bytes=10-', ...condition })).status]).toEqual([condition, status]);
    }
  });

  test('a page on another origin may ask for a range', async () => {
    const headers = {
      origin: 'null',
      'access-control-request-method': 'GET',
      'access-control-request-headers': 'range',
    };
    expect(await ask(origin, await urlFor(site.docentVideoPath), { method: 'OPTIONS', headers })).toMatchObject({
      status: 204,
      headers: { 'access-control-allow-headers': 'range', 'access-control-allow-methods': 'GET, HEAD' },
    });
  });
});

describe('the rate limit', () => {
  async function statuses(settings, path, clients) {
    const limited = await serve({ requestsPerMinute: 2, ...settings });
    const found = [];
    for (const client of clients) {
      found.push((await ask(limited, path, { headers: { 'x-forwarded-for': `192.0.2.${client}` } })).status);
    }
    return found;
  }

  test('holds whatever address a client claims, and spares the health check', async () => {
    expect(await statuses({}, '/catalogue.json', [1, 2, 3])).toEqual([200, 200, 429]);
    expect(await statuses({}, '/health', [1, 2, 3])).toEqual([200, 200, 200]);
  });

  test('counts each client of a trusted proxy apart', async () => {
    const found = await statuses({ trustedProxies: ['127.0.0.1'] }, `/${site.photoPath}`, [1, 1, 1, 2]);
    expect(found).toEqual([200, 200, 429, 200]);
  });
});
