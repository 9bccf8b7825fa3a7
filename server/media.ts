import type { FastifyInstance } from 'fastify';
import { lstat } from 'node:fs/promises';
import { join } from 'node:path';
import { HASH_LENGTH, isPublicMedia } from '../src/lib/catalogue/media';
import { CACHE_FOREVER, refuse } from './replies';
import { sendMedia, type PublishedFile } from './send-media';
import { checkSignature, signedQuery } from './signing';

/** Only this shape ever reaches the disk, and it has no room for `..` or a further folder. */
const MEDIA_PATH = new RegExp(`^media/[\\w-]+/\\w[\\w.-]{0,100}\\.([0-9a-f]{${HASH_LENGTH}})\\.([a-z0-9]{2,5})$`);
const ABSENT = ['ENOENT', 'ENOTDIR', 'ENAMETOOLONG'];
const NOT_PUBLISHED = 'No published media has this path.';

const CONTENT_TYPES: Record<string, string> = {
  webp: 'image/webp',
  png: 'image/png',
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  vtt: 'text/vtt; charset=utf-8',
  txt: 'text/plain; charset=utf-8',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  wav: 'audio/wav',
  mp4: 'video/mp4',
};

async function findMedia(publishDir: string, path: string): Promise<PublishedFile | undefined> {
  const [, hash, extension = ''] = MEDIA_PATH.exec(path) ?? [];
  if (!hash) return undefined;
  const location = join(publishDir, path);
  const stats = await lstat(location).catch((error: NodeJS.ErrnoException) => {
    if (!ABSENT.includes(error.code ?? '')) throw error;
  });
  if (!stats?.isFile()) return undefined;
  const type = CONTENT_TYPES[extension] ?? 'application/octet-stream';
  return { location, type, size: stats.size, etag: `"${hash}"`, modified: stats.mtime.toUTCString() };
}

type Options = { publishDir: string; signingKeys: readonly string[]; urlLifetimeS: number; publicUrl: string };
type Query = Record<string, unknown>;

export async function mediaRoutes(app: FastifyInstance, { publishDir, signingKeys, urlLifetimeS, publicUrl }: Options) {
  const [signingKey] = signingKeys;
  if (!signingKey) throw new Error('The server needs a signing key.');

  app.get<{ Querystring: Query }>('/media-url', async ({ query: { path } }, reply) => {
    if (typeof path !== 'string' || !MEDIA_PATH.test(path)) {
      return refuse(reply, 400, 'Give one media path from the catalogue, as ?path=media/…');
    }
    if (!(await findMedia(publishDir, path))) return refuse(reply, 404, NOT_PUBLISHED);
    const expiresS = Math.ceil(Date.now() / 1000 + urlLifetimeS);
    const query = isPublicMedia(path) ? '' : `?${signedQuery(signingKey, path, expiresS)}`;
    reply.header('cache-control', 'no-store');
    return { url: `${publicUrl}/${path}${query}`, expiresAt: new Date(expiresS * 1000).toISOString() };
  });

  app.route<{ Params: { '*': string }; Querystring: Query }>({
    method: ['GET', 'HEAD'],
    url: '/media/*',
    async handler(request, reply) {
      const path = `media/${request.params['*']}`;
      let cache = CACHE_FOREVER;
      if (!isPublicMedia(path)) {
        const signature = checkSignature(signingKeys, path, request.query);
        if (signature !== 'valid')
          return refuse(reply, 403, `The signature is ${signature}. Ask /media-url for a URL.`);
        cache = `private, max-age=${Math.max(0, Math.floor(Number(request.query.expires) - Date.now() / 1000))}`;
      }
      const file = await findMedia(publishDir, path);
      return file ? sendMedia(request, reply, file, cache) : refuse(reply, 404, NOT_PUBLISHED);
    },
  });
}
