import type { FastifyReply } from 'fastify';

export const CACHE_FOREVER = 'public, max-age=31536000, immutable';

/** No cache may keep a refusal: the file may be published, or the URL signed, a moment later. */
export const refuse = (reply: FastifyReply, status: number, error: string) =>
  reply.code(status).header('cache-control', 'no-store').send({ error });
