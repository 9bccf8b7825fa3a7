import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Site } from '../../../src/lib/catalogue';
import { readVtt, writeVtt } from '../../../src/lib/transcript';
import type { Language } from '../../../src/lib/vocabulary';
import {
  getImportDirectory,
  listPublishedFiles,
  readManifest,
  type Asset,
  type AssetKey,
} from '../../imports/manifest';
import { scriptsOf } from '../../narration/script';
import { alignWith } from '../../narration/timing';
import type { MediaPart, MediaTools } from './part';
import { addPictures } from './picture';

type StoredAsset = Asset & { directory: string };
type AssetPublisher = (asset: StoredAsset, tools: MediaTools, site: Site) => Promise<Partial<Site>>;

const addFile = (name: string, { directory, file, credit }: StoredAsset, tools: MediaTools) =>
  tools.add(name, { file: join(directory, file) }, credit);

async function addCaptions(stem: string, language: Language, { directory, captions }: StoredAsset, tools: MediaTools) {
  const name = captions?.[language];
  return name && tools.add(`${stem}.${language}.vtt`, { file: join(directory, name) });
}

const publishPhoto: AssetPublisher = async ({ directory, file, credit, description }, tools) => ({
  ...(await addPictures(await readFile(join(directory, file)), tools, credit)),
  photoAlt: description.en,
  ko: { photoAlt: description.ko },
});

const publishVideo360: AssetPublisher = async (asset, tools) => ({
  video360Path: await addFile('view360.mp4', asset, tools),
  video360: { illustrated: false, description: asset.description.en, ko: { description: asset.description.ko } },
});

const publishDocentVideo: AssetPublisher = async (asset, tools) => ({
  docentVideoPath: await addFile('docent.mp4', asset, tools),
  docentVideo: {
    illustrated: false,
    captions: {
      en: await addCaptions('docent', 'en', asset, tools),
      ko: await addCaptions('docent', 'ko', asset, tools),
    },
  },
});

async function publishRecording(language: Language, asset: StoredAsset, tools: MediaTools, site: Site) {
  const cues = readVtt(await readFile(join(asset.directory, asset.captions![language]!), 'utf8'));
  const narration = { ...site.narration };
  narration[language] = {
    audioPath: await addFile(`narration.${language}.m4a`, asset, tools),
    transcriptPath: await addCaptions('narration', language, asset, tools),
    durationS: asset.durationS,
    synthetic: false,
  };
  // A Korean transcript without audio is timed to the English audio, which has just been replaced.
  const koreanScript = scriptsOf(tools.content).get(site.id)?.ko;
  if (koreanScript && !narration.ko?.audioPath) {
    const vtt = writeVtt(alignWith(koreanScript, cues));
    narration.ko = { transcriptPath: await tools.add('narration.ko.vtt', Buffer.from(vtt)) };
  }
  return { narration, narrationPath: (narration.en ?? narration.ko)?.audioPath };
}

/** Each also overwrites the alt text, description or captions of the generated media, which no longer apply. */
const PUBLISHERS: Record<AssetKey, AssetPublisher> = {
  photo: publishPhoto,
  video360: publishVideo360,
  video: publishDocentVideo,
  enRecording: (asset, tools, site) => publishRecording('en', asset, tools, site),
  koRecording: (asset, tools, site) => publishRecording('ko', asset, tools, site),
};

export const importedPart: MediaPart = async ({ id, site }, tools) => {
  const directory = getImportDirectory(tools.content.contentDir, id);
  const fields: Partial<Site> = {};
  for (const [key, asset] of Object.entries(readManifest(directory)) as [AssetKey, Asset][]) {
    const missingName = listPublishedFiles(asset).find((name) => !existsSync(join(directory, name)));
    if (missingName) {
      const message = 'this imported file is gone, so it is left out; run import-media again to restore it';
      tools.findings.warn({ file: join(directory, missingName) }, message);
    } else {
      Object.assign(fields, await PUBLISHERS[key]({ ...asset, directory }, tools, { ...site, ...fields }));
    }
  }
  return fields;
};
