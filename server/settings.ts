import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import { DEFAULTS, type ServerOptions } from './app';
import { LOG_LEVELS } from './logging';

const DEFAULT_WEB_DIR = 'dist';
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
const MAKE_KEY = 'Make one with: openssl rand -hex 32';

const isStrongKey = (key: string) => key.length >= 32 && new Set(key).size >= 8;
const hasWebApp = (dir: string) => existsSync(join(dir, 'index.html'));
const splitList = (text: string) => text.split(',').map((item) => item.trim());

function isSafeBase(text: string) {
  if (!URL.canParse(text) || /[?#@]/.test(text)) return false;
  const { protocol, hostname } = new URL(text);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK.includes(hostname));
}

const wholeNumber = (min: number, max: number) =>
  z
    .string()
    .refine(
      (text) => /^\d+$/.test(text) && +text >= min && +text <= max,
      `must be a whole number from ${min} to ${max}.`,
    )
    .transform(Number);

const strongKey = z.string().refine(isStrongKey, `is too weak: a key needs 32 or more random characters. ${MAKE_KEY}`);
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environment = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  MEDIA_SIGNING_KEY: z.string(`is not set. ${MAKE_KEY}`).transform(splitList).pipe(z.array(strongKey)),
  MEDIA_URL_SECONDS: wholeNumber(1, 604_800).default(DEFAULTS.urlLifetimeS),
  PUBLISH_DIR: z.string().default('published'),
  WEB_DIR: z.string().refine(hasWebApp, 'has no index.html. Run: npm run build').optional(),
  PUBLIC_URL: z.string().refine(isSafeBase, 'must be an https:// address with no query.').optional(),
  RATE_LIMIT: wholeNumber(0, 1_000_000_000).default(DEFAULTS.requestsPerMinute),
  TRUST_PROXY: z
    .string()
    .transform(splitList)
    .refine((list) => list.every((item) => proxy.safeParse(item).success), {
      error: 'must list the addresses of your proxies, such as 127.0.0.1,10.0.0.0/8.',
    })
    .optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  SHUTDOWN_SECONDS: wholeNumber(0, 3600).default(DEFAULTS.shutdownGraceS),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}.`).default('info'),
});

function readTls(certFile: string | undefined, keyFile: string | undefined): ServerOptions['tls'] {
  if (!certFile && !keyFile) return undefined;
  if (!certFile || !keyFile) throw new Error('TLS_CERT_FILE and TLS_KEY_FILE go together. Set both or neither.');
  try {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(tls);
    return tls;
  } catch (cause) {
    throw new Error(`TLS_CERT_FILE and TLS_KEY_FILE must name a PEM certificate and its key. ${cause}`, { cause });
  }
}

/** Throws one error that names every wrong setting, and never repeats a value, since one of them is a secret. */
export function readSettings(variables: Record<string, string | undefined>) {
  const parsed = environment.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new Error(parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'));
  }
  const env = parsed.data;
  const options = {
    publishDir: env.PUBLISH_DIR,
    signingKeys: env.MEDIA_SIGNING_KEY,
    webDir: env.WEB_DIR ?? (hasWebApp(DEFAULT_WEB_DIR) ? DEFAULT_WEB_DIR : undefined),
    publicUrl: env.PUBLIC_URL,
    urlLifetimeS: env.MEDIA_URL_SECONDS,
    requestsPerMinute: env.RATE_LIMIT,
    trustedProxies: env.TRUST_PROXY,
    tls: readTls(env.TLS_CERT_FILE, env.TLS_KEY_FILE),
    shutdownGraceS: env.SHUTDOWN_SECONDS,
    logLevel: env.LOG_LEVEL,
  } satisfies ServerOptions;
  return { host: env.HOST, port: env.PORT, options };
}
