import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generate } from './generate';
import { makeInstallable } from './installable';
import { writeScriptHashes } from './panorama-page';
import { runExpo } from './run-expo';

export async function buildWeb(webDir: string): Promise<void> {
  await generate();
  await runExpo(['export', '--platform', 'web', '--output-dir', webDir]);
  await writeScriptHashes(webDir);
  await makeInstallable(webDir);
}

/** The server sends these siblings as they are, so that it never compresses on a request. */
export async function precompress(webDir: string): Promise<void> {
  const texts = (await readdir(webDir, { recursive: true })).filter((name) => /\.(js|css|html)$/.test(name));
  await Promise.all(
    texts.map(async (name) => {
      const file = join(webDir, name);
      const bytes = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
    }),
  );
}
