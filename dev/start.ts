import { watch } from 'chokidar';
import getPort, { portNumbers } from 'get-port';
import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { publish } from '../scripts/publish';
import { createServer } from '../server/app';
import { generate } from '../tools/generate';
import { runExpo } from '../tools/run-expo';
import { listLanOrigins } from './lan-origins';

const DIRECTORIES = { contentDir: 'content', publishDir: 'build/dev' };
const PUBLISH_DEBOUNCE_MS = 100;
const POLL_INTERVAL_MS = 500;

/** Publishes after each content change. Returns a function that resolves when no publish is pending. */
function watchContent() {
  let queue = Promise.resolve();
  let isQueued = false;

  async function publishChanges() {
    await sleep(PUBLISH_DEBOUNCE_MS);
    isQueued = false;
    const { changed } = await publish({ ...DIRECTORIES, compression: 'fast' });
    if (changed) console.log('Published your edit. Reload the app to see it.');
  }

  watch(DIRECTORIES.contentDir, { ignoreInitial: true }).on('all', () => {
    if (isQueued) return;
    isQueued = true;
    queue = queue.then(publishChanges).catch((error: Error) => console.error(error.message));
  });
  return () => queue;
}

/** Polls Metro at `origin`, then requests the web bundle, which Metro builds on first use. */
async function waitForBundle(origin: string) {
  let bundlePath: string | undefined;
  while (!bundlePath) {
    await sleep(POLL_INTERVAL_MS);
    const response = await fetch(origin).catch(() => undefined);
    bundlePath = response && /<script src="([^"]+)"/.exec(await response.text())?.[1];
  }
  // Metro prints its own build errors, and a slow first build may outlast fetch's timeout.
  await fetch(origin + bundlePath)
    .then((response) => response.arrayBuffer())
    .catch(() => {});
}

async function main() {
  console.log('Publishing the content and bundling the app. The first run takes a minute or two.');
  await Promise.all([publish(DIRECTORIES), generate()]);

  const port = Number(process.env.PORT) || (await getPort({ port: portNumbers(8081, 8180) }));
  const apiPort = await getPort({ port: portNumbers(port + 1, port + 100) });
  // Only a phone needs to reach this computer over the network, so that is opt-in.
  const useLan = process.argv.includes('--lan');

  const waitForPublish = watchContent();
  const backend = createServer({ ...DIRECTORIES, signingKeys: [randomBytes(32).toString('hex')] });
  backend.addHook('onRequest', async ({ url }) => {
    if (url === '/catalogue.json') await waitForPublish();
  });
  await backend.listen({ port: apiPort, host: useLan ? '0.0.0.0' : 'localhost' });

  const origin = `http://localhost:${port}`;
  void waitForBundle(origin).then(() => {
    console.log(`\nJeongnang is at ${origin}\n`);
    // Headless Expo prints only its localhost URL, and does not advertise itself over Bonjour.
    if (useLan) console.log(`In the development client, enter ${listLanOrigins(port).join(' or ')}\n`);
  });
  await runExpo(['start', 'dev', '--dev-client', useLan ? '--lan' : '--localhost', '--port', String(port)], {
    env: { EXPO_NO_METRO_LAZY: '1', EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
    quiet: !useLan,
  });
  process.exit();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
