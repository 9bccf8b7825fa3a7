import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync, readFileSync } from 'node:fs';
import { extname, join, relative, resolve } from 'node:path';
import { z } from 'zod';
import { CACHE_FOREVER, refuse } from './replies';

/** Expo puts a content hash in the name of every file in these folders. */
const HASHED = /^(_expo[\\/]static|assets)[\\/]/;
const OWN_DEVICES = ['camera', 'microphone', 'geolocation', 'accelerometer', 'gyroscope', 'magnetometer'];
const PERMISSIONS_POLICY = OWN_DEVICES.map((device) => `${device}=(self)`).join(', ');

const cspFile = z.object({ scriptHashes: z.array(z.string().regex(/^sha(256|384|512)-[\w+/=-]+$/)) });

/** A srcdoc frame inherits our policy, so the build lists the hash of the 360° page's inline script. */
function readScriptHashes(webDir: string): string[] {
  const file = join(webDir, 'csp.json');
  try {
    return existsSync(file) ? cspFile.parse(JSON.parse(readFileSync(file, 'utf8'))).scriptHashes : [];
  } catch (cause) {
    throw new Error(`${file} must read { "scriptHashes": ["sha256-…"] }. Build the web app again.`, { cause });
  }
}

function policyFor(webDir: string, publicUrl: string) {
  const content = ["'self'", 'blob:', 'data:', ...(publicUrl ? [new URL(publicUrl).origin] : [])];
  return {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", ...readScriptHashes(webDir).map((hash) => `'${hash}'`)],
    // Tamagui and react-native-web write style sheets as they run.
    styleSrc: ["'self'", "'unsafe-inline'"],
    // MapLibre starts its worker from a blob.
    workerSrc: ["'self'", 'blob:'],
    fontSrc: ["'self'", 'data:'],
    imgSrc: content,
    mediaSrc: content,
    connectSrc: content,
    // A srcdoc frame is exempt, so this only stops the 360° page from navigating its own frame.
    frameSrc: ["'none'"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'self'"],
  };
}

/** Serves Expo's single-page export. Any address that does not name a file is a page of the app. */
export async function webRoutes(app: FastifyInstance, { webDir, publicUrl }: { webDir: string; publicUrl: string }) {
  const root = resolve(webDir);
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: policyFor(root, publicUrl) },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(fastifyStatic, {
    root,
    serve: false,
    index: false,
    dotfiles: 'ignore',
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      response.setHeader('cache-control', HASHED.test(relative(root, file)) ? CACHE_FOREVER : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
      response.setHeader('permissions-policy', PERMISSIONS_POLICY);
    },
  });

  app.route<{ Params: { '*': string } }>({
    method: ['GET', 'HEAD'],
    url: '/*',
    handler({ params: { '*': path } }, reply) {
      if (extname(path)) return reply.sendFile(path);
      return HASHED.test(path) ? refuse(reply, 404, 'No such file.') : reply.sendFile('index.html');
    },
  });
}
