import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Narration } from '../../../src/lib/catalogue/narration';
import { readVtt, writeVtt } from '../../../src/lib/transcript';
import { scriptsOf } from '../../narration/script';
import { alignWith } from '../../narration/timing';
import { foreignAdvice, tracksOf, type Track } from '../../narration/tracks';
import type { MediaPart, MediaTools } from './part';

const RUN_NARRATE = 'run "npm run content -- narrate"';

function reportUnready(track: Track, { findings: { problem } }: MediaTools) {
  const file = track.recording?.file ?? track.files.script;
  if (track.state === 'foreign') problem({ file: track.files.audio }, foreignAdvice(track));
  if (track.state === 'missing') problem({ file }, `this has no audio yet; ${RUN_NARRATE}`);
  if (track.state === 'stale') {
    problem({ file }, `the audio is older than its script, recording or respellings; ${RUN_NARRATE}`);
  }
}

export const narrationPart: MediaPart = async ({ id, folder }, tools) => {
  const { add, content } = tools;
  const tracks = await tracksOf(folder, content);
  for (const track of tracks) reportUnready(track, tools);
  const english = tracks.find(({ language }) => language === 'en');
  const scripts = scriptsOf(content).get(id);
  if (!english || !scripts || tracks.some(({ state }) => state !== 'fresh')) return {};

  const narration: Narration = {};
  for (const { language, files, recording, stamp } of tracks) {
    narration[language] = {
      audioPath: await add(basename(files.audio), { file: files.audio }, recording?.credit),
      transcriptPath: await add(basename(files.transcript), { file: files.transcript }),
      durationS: stamp?.durationS,
      synthetic: !recording,
    };
  }
  if (!narration.ko) {
    const cues = alignWith(scripts.ko, readVtt(await readFile(english.files.transcript, 'utf8')));
    narration.ko = { transcriptPath: await add('narration.ko.vtt', Buffer.from(writeVtt(cues))) };
  }
  return { narrationPath: narration.en?.audioPath, narration };
};
