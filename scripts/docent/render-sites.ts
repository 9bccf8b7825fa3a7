import { join } from 'node:path';
import pLimit from 'p-limit';
import { renderDocent } from '.';
import { drawCovers } from '../art/covers';
import { loadContent, type Content, type LoadedSite } from '../content/load';
import { readRespellings, type Respellings } from '../narration/respelling';
import { panoramaFingerprint, renderPanorama } from '../panorama';
import { findVideo } from './record';

export type Rendered = { id: string; made: string[]; error?: Error };
type Options = { ids: string[]; jobs: number; onProgress(result: Rendered, done: number, total: number): void };

async function render360({ dir }: LoadedSite): Promise<boolean> {
  if ((await findVideo(dir, 'view360'))?.fingerprint === (await panoramaFingerprint(dir))) return false;
  await renderPanorama(dir);
  return true;
}

async function renderSite(id: string, content: Content, respellings: Respellings): Promise<Rendered> {
  const made: string[] = [];
  try {
    const site = content.sites.find((loaded) => loaded.id === id);
    // A route that cannot be read would otherwise be filmed as "not surveyed".
    if (!site || ['site.yaml', 'route.yaml'].some((name) => content.findings.hasProblemIn(join(site.dir, name)))) {
      throw new Error('its facts have problems; to see them: npm run content -- check');
    }
    await drawCovers(content.contentDir, [id]);
    if (await render360(site)) made.push('360° video');
    if (await renderDocent(site, respellings)) made.push('docent video');
    return { id, made };
  } catch (error) {
    return { id, made, error: error as Error };
  }
}

/** Draws the cover of each named site, or of all, and makes the videos that are missing or out of date. */
export async function renderSites(contentDir: string, { ids, jobs, onProgress }: Options): Promise<Rendered[]> {
  const content = await loadContent(contentDir);
  const known = content.folders.map(({ id }) => id);
  const unknown = ids.find((id) => !known.includes(id));
  if (unknown !== undefined) throw new Error(`There is no site "${unknown}". A site's id is the name of its folder.`);
  const respellings = readRespellings(contentDir, content.findings);
  const chosen = known.filter((id) => ids.length === 0 || ids.includes(id));
  let done = 0;
  return pLimit(jobs).map(chosen, async (id) => {
    const result = await renderSite(id, content, respellings);
    onProgress(result, ++done, chosen.length);
    return result;
  });
}
