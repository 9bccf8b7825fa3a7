import { watch } from 'chokidar';
import getPort, { portNumbers } from 'get-port';
import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { publish } from '../scripts/publish';
import { createServer } from '../server/app';
import { generate } from '../tools/generate';
import { runExpo } from '../tools/run-expo';

const folders = { contentDir: 'content', publishDir: 'build/dev' };

function republishOnEdits() {
  let queue: Promise<unknown> = Promise.resolve();
  let waiting = false;
  watch(folders.contentDir, { ignoreInitial: true }).on('all', () => {
    if (waiting) return;
    waiting = true;
    queue = queue
      .then(() => sleep(100))
      .then(async () => {
        waiting = false;
        if ((await publish(folders)).changed) console.log('Published your edit. Reload the app to see it.');
      })
      .catch((error: Error) => console.error(error.message));
  });
  return () => queue;
}

/** Asks for the page and its script, so that the address is printed only once it opens at once. */
async function warmUp(address: string) {
  for (;;) {
    const page = await fetch(address).then(
      (answer) => answer.text(),
      () => '',
    );
    const script = /<script src="([^"]+)"/.exec(page)?.[1];
    if (script) return void (await (await fetch(address + script)).arrayBuffer());
    await sleep(500);
  }
}

async function main() {
  console.log('Publishing the content and bundling the app. The first run takes a minute or two.');
  await Promise.all([publish(folders), generate()]);

  const port = Number(process.env.PORT) || (await getPort({ port: portNumbers(8081, 8180) }));
  const apiPort = await getPort({ port: portNumbers(port + 1, port + 100) });
  // Phones need to reach this machine; a browser does not, so the network is opt-in.
  const lan = process.argv.includes('--lan');

  const published = republishOnEdits();
  const backend = createServer({ ...folders, signingKeys: [randomBytes(32).toString('hex')] });
  backend.addHook('onRequest', async () => void (await published()));
  await backend.listen({ port: apiPort, host: lan ? '0.0.0.0' : 'localhost' });

  const address = `http://localhost:${port}`;
  void warmUp(address).then(() => console.log(`\nJeongnang is at ${address}\n`));
  await runExpo(['start', 'dev', '--dev-client', lan ? '--lan' : '--localhost', '--port', String(port)], {
    env: { EXPO_NO_METRO_LAZY: '1', EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
    quiet: !lan,
  });
  process.exit();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
