import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { join, resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import { generate } from 'selfsigned';

/** Node's arguments for running one of the project's TypeScript files from any folder. */
export const typescript = (file: string) => [
  '--import',
  pathToFileURL(resolve('node_modules/tsx/dist/loader.mjs')).href,
  resolve(file),
];

export const newKey = () => randomBytes(32).toString('hex');

/** Sends the path and headers exactly as given, which `fetch` does not. */
export function open(origin: string, path: string, options: https.RequestOptions = {}): Promise<http.IncomingMessage> {
  const client = origin.startsWith('https') ? https : http;
  return new Promise((done, fail) =>
    client
      .request(origin, { agent: false, path, ...options }, done)
      .on('error', fail)
      .end(),
  );
}

export async function ask(origin: string, path: string, options: https.RequestOptions = {}) {
  const response = await open(origin, path, options);
  const body = await buffer(response);
  return { status: response.statusCode, headers: response.headers, body, json: () => JSON.parse(String(body)) };
}

export async function writeCertificate(dir: string) {
  const extensions = [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }];
  const pems = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions,
  });
  const env = { TLS_CERT_FILE: join(dir, 'cert.pem'), TLS_KEY_FILE: join(dir, 'key.pem') };
  writeFileSync(env.TLS_CERT_FILE, pems.cert);
  writeFileSync(env.TLS_KEY_FILE, pems.private);
  return { env, ca: pems.cert };
}

/** Starts a Node program and waits until it prints its address or ends. `origin` is missing if it ended. */
export async function startNode(args: string[], options = {}) {
  const child = spawn(process.execPath, args, options);
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  const origin = await new Promise<string | undefined>((done) => {
    const listen = (chunk: Buffer) => {
      output += chunk;
      const address = /listening at (https?:[\w/.:]+)/.exec(output)?.[1];
      if (address) done(address);
    };
    child.stdout.on('data', listen);
    child.stderr.on('data', listen);
    void exitCode.then(() => done(undefined));
  });
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exitCode);
  return { origin: origin as string, pid: child.pid, output: () => output, exitCode, stop };
}

/** What `npm start` runs, in `root`, on a free loopback port. */
export const startBackend = (root: string, env: Record<string, string | undefined> = {}) =>
  startNode(typescript('server/index.ts'), {
    cwd: root,
    env: { PATH: process.env.PATH, HOST: '127.0.0.1', PORT: '0', MEDIA_SIGNING_KEY: newKey(), ...env },
  });
