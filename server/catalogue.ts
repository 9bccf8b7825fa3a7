import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';
import fresh from 'fresh';
import { followReleases } from './releases';
import { refuse } from './replies';

const NO_RELEASE = 'Nothing is published yet. Run: npm run content -- publish';

export async function catalogueRoutes(app: FastifyInstance, { publishDir }: { publishDir: string }) {
  const currentRelease = followReleases(publishDir, app.log);
  if (!(await currentRelease())) app.log.warn(NO_RELEASE);

  app.get('/catalogue.json', async ({ headers }, reply) => {
    const release = await currentRelease();
    if (!release) return refuse(reply, 503, NO_RELEASE);

    // Weak, since one tag stands for all three encodings.
    const etag = `W/"${release.version}"`;
    reply.headers({ etag, 'cache-control': 'public, no-cache', vary: 'accept-encoding' });
    if (fresh(headers, { etag })) return reply.code(304).send();

    const encoding = negotiate(headers['accept-encoding'] ?? '', ['br', 'gzip']);
    if (encoding) reply.header('content-encoding', encoding);
    return reply.type('application/json; charset=utf-8').send(release.bodies[encoding ?? 'identity']);
  });

  app.get('/health', { config: { rateLimit: false }, logLevel: 'warn' }, async (_request, reply) => {
    const release = await currentRelease();
    if (!release) return refuse(reply, 503, NO_RELEASE);
    return reply.header('cache-control', 'no-store').send({ status: 'ok', version: release.version });
  });
}
