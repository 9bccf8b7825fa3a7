import closeWithGrace from 'close-with-grace';
import { createServer } from './app';
import { readSettings } from './settings';

/** Past the server's own grace for downloads, after which the process ends whatever is left. */
const LAST_RESORT_S = 5;

async function main() {
  const { host, port, options } = readSettings(process.env);
  const app = createServer(options);
  if (!options.webDir) app.log.warn('There is no web build, so only the catalogue and the media are served.');

  closeWithGrace({ delay: (options.shutdownGraceS + LAST_RESORT_S) * 1000 }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'Stopping after an error');
    else app.log.info({ signal }, 'Stopping');
    await app.close();
  });
  const address = await app.listen({ host, port });
  // At `info`, Fastify has logged this itself.
  if (options.logLevel !== 'info') console.log(`Server listening at ${address}`);
}

main().catch((error: Error) => {
  console.error(`The server cannot start.\n${error.message}`);
  process.exit(1);
});
