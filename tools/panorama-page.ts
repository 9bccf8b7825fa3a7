import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const ENTRY = join(__dirname, '../src/panorama-page/index.ts');
const OUTPUT = join(__dirname, '../src/generated/panorama-page.json');

const STYLE = `
  html, body { height: 100%; margin: 0; overflow: hidden; background: #000; -webkit-user-select: none; user-select: none }
  canvas { position: fixed; width: 100%; height: 100%; touch-action: none; cursor: grab }
  canvas:active { cursor: grabbing }
  video { position: fixed; width: 1px; height: 1px }`;

async function buildPanoramaPage() {
  const { outputFiles } = await build({
    entryPoints: [ENTRY],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16', 'chrome90'],
  });
  const script = outputFiles.map((file) => file.text).join('');
  const scriptHash = `sha256-${createHash('sha256').update(script).digest('base64')}`;
  // The page may run its one script and play a video, and nothing else.
  const policy = `default-src 'none'; script-src '${scriptHash}'; style-src 'unsafe-inline'; media-src https: http:; base-uri 'none'; form-action 'none'`;
  const html = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${STYLE}</style>
<body><script>${script}</script></body>`;
  return { html, scriptHash };
}

/** Leaves an unchanged file alone, so that a running Metro does not reload. */
export async function bundlePanoramaPage(output = OUTPUT): Promise<void> {
  const page = JSON.stringify(await buildPanoramaPage());
  if (page === (await readFile(output, 'utf8').catch(() => undefined))) return;
  await mkdir(dirname(output), { recursive: true });
  await writeFile(output, page);
}

/** A srcdoc frame inherits the server's Content-Security-Policy, which must therefore allow the page's script. */
export async function writeScriptHashes(webDir: string): Promise<void> {
  const { scriptHash } = JSON.parse(await readFile(OUTPUT, 'utf8')) as { scriptHash: string };
  await writeFile(join(webDir, 'csp.json'), JSON.stringify({ scriptHashes: [scriptHash] }));
}
