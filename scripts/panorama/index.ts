import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fingerprint } from '../media/fingerprint';
import { encodeLoop } from './encode';
import { paintLayers } from './layers';
import { readView } from './view';

export { measureHorizons } from './measure';

/** Changes exactly when something that the site's 360° video shows has changed. */
export async function panoramaFingerprint(siteDir: string): Promise<string> {
  return fingerprint(readView(siteDir));
}

/** Writes view360.mp4, then view360.json with its fingerprint and description. */
export async function renderPanorama(siteDir: string): Promise<void> {
  const view = readView(siteDir);
  const layers = await paintLayers(view);
  await encodeLoop(layers, path.join(siteDir, 'view360.mp4'));
  const record = { fingerprint: fingerprint(view), description: layers.description };
  await writeFile(path.join(siteDir, 'view360.json'), `${JSON.stringify(record, null, 2)}\n`);
}
