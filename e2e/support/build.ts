import { join } from 'node:path';
import { publish } from '../../scripts/publish';
import { buildWeb } from '../../tools/build-web';

const folder = process.argv[2];

// A developer's .env must not point the tested app at another backend.
process.env.EXPO_NO_DOTENV = '1';
delete process.env.EXPO_PUBLIC_API_URL;

void Promise.all([
  buildWeb(join(folder, 'web')),
  publish({ contentDir: 'content', publishDir: join(folder, 'published') }),
]);
