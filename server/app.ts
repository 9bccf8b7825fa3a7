import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { catalogueRoutes } from './catalogue';
import { loggingOptions, type LogLevel } from './logging';
import { mediaRoutes } from './media';
import { refuse } from './replies';
import { webRoutes } from './web';

export type ServerOptions = {
  publishDir: string;
  /** The first signs and all are accepted, which lets a key be rotated. */
  signingKeys: readonly string[];
  /** Expo's web export. Without it, only the catalogue and the media are served. */
  webDir?: string;
  /** What media URLs start with. Without it they start at the root, never at a request's Host. */
  publicUrl?: string;
  urlLifetimeS?: number;
  /** For one client address; 0 turns the limit off. */
  requestsPerMinute?: number;
  /** Addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
  tls?: { cert: Buffer; key: Buffer };
  /** How long `close` lets downloads finish. */
  shutdownGraceS?: number;
  logLevel?: LogLevel;
};

export const DEFAULTS = {
  urlLifetimeS: 3600,
  // A coach of 45 on one Wi-Fi, each making the 1,300 or so requests that fetch the whole island, in one minute.
  requestsPerMinute: 60_000,
  shutdownGraceS: 10,
};

/** Data is never a page, and any origin may embed it: on a phone, the 360° page has no origin at all. */
const DATA_HEADERS = {
  'content-security-policy': "default-src 'none'; media-src 'self'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'cross-origin',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** Node closes idle connections only once, so one whose download ends later would hold up the shutdown. */
function drainOnClose(app: FastifyInstance, graceS: number) {
  let sweep: ReturnType<typeof setInterval> | undefined;
  app.addHook('preClose', async () => {
    const deadline = Date.now() + graceS * 1000;
    sweep = setInterval(() => {
      if (Date.now() < deadline) app.server.closeIdleConnections();
      else app.server.closeAllConnections();
    }, 100);
  });
  app.addHook('onClose', async () => clearInterval(sweep));
}

export function createServer(options: ServerOptions): FastifyInstance {
  const {
    publishDir,
    signingKeys,
    webDir,
    urlLifetimeS = DEFAULTS.urlLifetimeS,
    requestsPerMinute = DEFAULTS.requestsPerMinute,
    shutdownGraceS = DEFAULTS.shutdownGraceS,
    logLevel = 'silent',
  } = options;
  const publicUrl = options.publicUrl?.replace(/\/$/, '') ?? '';

  const app: FastifyInstance = Fastify({
    ...loggingOptions(logLevel),
    https: options.tls ?? null,
    trustProxy: options.trustedProxies,
    return503OnClosing: false,
    requestTimeout: 30_000,
    // Frees the file of a player that has stopped reading. It asks for the rest by range when it plays on.
    connectionTimeout: 300_000,
  });
  drainOnClose(app, shutdownGraceS);

  app.setNotFoundHandler((_request, reply) => refuse(reply, 404, 'Nothing is here.'));
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    if (error.statusCode && error.statusCode < 500) return refuse(reply, error.statusCode, error.message);
    request.log.error({ req: request, err: error }, 'Request failed');
    for (const header of ['content-type', 'content-range', 'etag']) reply.removeHeader(header);
    return refuse(reply, 500, 'The server could not answer.');
  });

  app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD'],
    exposedHeaders: 'accept-ranges, content-range, date, etag, retry-after',
    maxAge: 86_400,
  });
  if (requestsPerMinute > 0) {
    app.register(rateLimit, {
      max: requestsPerMinute,
      timeWindow: 60_000,
      // One client's count does not belong in an answer that a CDN keeps for all.
      addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
    });
  }

  app.register(async (data) => {
    data.addHook('onRequest', (_request, reply, done) => {
      reply.headers(DATA_HEADERS);
      done();
    });
    data.register(catalogueRoutes, { publishDir });
    data.register(mediaRoutes, { publishDir, signingKeys, urlLifetimeS, publicUrl });
  });
  if (webDir) app.register(webRoutes, { webDir, publicUrl });
  return app;
}
