import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { createServer } from '../../server/app';
import { BUILD_DIR } from './prepare';

/**
 * The real server with the real content on a loopback port, which it keeps when stopped and started again.
 * `intercept` may answer or hold any request before the server sees it.
 */
export async function startBackend(options = {}) {
  const defaults = {
    publishDir: join(BUILD_DIR, 'published'),
    webDir: join(BUILD_DIR, 'web'),
    signingKeys: [randomBytes(32).toString('hex')],
    shutdownGraceS: 0,
  };
  let app;
  const backend = {
    url: '',
    requests: [] as string[],
    intercept: undefined as ((request, reply) => unknown) | undefined,
    async start(changes = {}) {
      await backend.stop();
      app = createServer({ ...defaults, ...options, ...changes });
      app.addHook('onRequest', async (request, reply) => {
        backend.requests.push(request.url);
        await backend.intercept?.(request, reply);
      });
      backend.url = await app.listen({ host: '127.0.0.1', port: backend.url ? Number(new URL(backend.url).port) : 0 });
    },
    async stop() {
      await app?.close();
      app = undefined;
    },
    catalogue: async () => (await app.inject('/catalogue.json')).json(),
  };
  await backend.start();
  return backend;
}
