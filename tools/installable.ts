import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getManifest } from 'workbox-build';
import { app } from '../locales/en.json';
import { PALETTES } from '../src/lib/palette';

const ICON_SIZES = [192, 512];
const iconName = (size: number) => `web-icon-${size}.png`;

const MANIFEST = {
  id: '/',
  name: app.name,
  short_name: app.name,
  description: app.tagline,
  start_url: '/',
  display: 'standalone',
  background_color: PALETTES.light.paper,
  theme_color: PALETTES.light.paper,
  icons: ICON_SIZES.map((size) => ({
    src: `/${iconName(size)}`,
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose: 'any maskable',
  })),
};

const HEAD = `<link rel="manifest" href="/manifest.webmanifest">
<link rel="apple-touch-icon" href="/${iconName(192)}">
<script src="/register.js" async fetchpriority="low"></script>`;

function bundle(name: string, outdir: string, define: Record<string, string> = {}) {
  return build({ entryPoints: [`tools/offline/${name}.ts`], outdir, define, bundle: true, minify: true });
}

/** Adds a manifest and a service worker to Expo's web export, so that it installs and opens with no network. */
export async function makeInstallable(webDir: string): Promise<void> {
  const page = join(webDir, 'index.html');
  await Promise.all([
    writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${HEAD}</head>`)),
    writeFile(join(webDir, 'manifest.webmanifest'), JSON.stringify(MANIFEST)),
    ...ICON_SIZES.map(iconName).map((icon) => copyFile(join('assets/images', icon), join(webDir, icon))),
    bundle('register', webDir),
  ]);
  await writeServiceWorker(webDir);
}

export async function writeServiceWorker(webDir: string): Promise<void> {
  const { manifestEntries: files, warnings } = await getManifest({
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // In place of the default, which skips node_modules: Expo exports the fonts under that name.
    globIgnores: ['service-worker.js', '*.json', '**/*.{br,gz,map}'],
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    maximumFileSizeToCacheInBytes: 20_000_000,
  });
  if (warnings.length > 0) throw new Error(`The web build would not work offline: ${warnings.join(' ')}`);
  const id = createHash('sha256').update(JSON.stringify(files)).digest('hex').slice(0, 12);
  await bundle('service-worker', webDir, { RELEASE: JSON.stringify({ id, files }) });
}
