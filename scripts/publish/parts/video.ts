import { join } from 'node:path';
import type { Language } from '../../../src/lib/vocabulary';
import type { LoadedSite } from '../../content/load';
import { captionsName, findVideo } from '../../docent/record';
import { buildStoryboard } from '../../docent/storyboard';
import { fingerprint } from '../../media/fingerprint';
import { panoramaFingerprint } from '../../panorama';
import type { MediaPart, MediaTools } from './part';

const VIDEOS = {
  view360: { title: '360° video', factsOf: ({ dir }: LoadedSite) => panoramaFingerprint(dir) },
  docent: { title: 'docent video', factsOf: async (site: LoadedSite) => fingerprint(buildStoryboard(site)) },
};

/** A video that is missing or no longer true never holds up a release: a corrected fact matters more. */
async function currentVideo(name: keyof typeof VIDEOS, site: LoadedSite, { findings }: MediaTools) {
  const { title, factsOf } = VIDEOS[name];
  const video = await findVideo(site.dir, name);
  const advice = `npm run content -- render ${site.id}`;
  if (!video) return findings.warn({ file: site.dir }, `the site has no illustrated ${title}; to make it: ${advice}`);
  if (video.fingerprint === (await factsOf(site))) return video;
  return findings.warn(
    { file: video.file },
    `its facts have changed, so it is left out until it is made again: ${advice}`,
  );
}

export const video360Part: MediaPart = async (loaded, tools) => {
  const video = await currentVideo('view360', loaded, tools);
  if (!video) return {};
  const { file, description } = video;
  return {
    video360Path: await tools.add('view360.mp4', { file }),
    video360: { illustrated: true, description: description?.en, ko: { description: description?.ko } },
  };
};

export const docentPart: MediaPart = async (loaded, tools) => {
  const video = await currentVideo('docent', loaded, tools);
  if (!video) return {};
  const captionsIn = (language: Language) =>
    tools.add(captionsName(language), { file: join(loaded.dir, captionsName(language)) });
  return {
    docentVideoPath: await tools.add('docent.mp4', { file: video.file }),
    docentVideo: { illustrated: true, captions: { en: await captionsIn('en'), ko: await captionsIn('ko') } },
  };
};
