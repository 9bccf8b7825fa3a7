import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import writeFileAtomic from 'write-file-atomic';
import { writeVtt } from '../../src/lib/transcript';
import { Findings } from '../content/findings';
import { loadContent, type Content } from '../content/load';
import { someOf } from '../content/wording';
import { fingerprint } from '../media/fingerprint';
import { adoptRecording } from './recording';
import { inScratchFolder, speak } from './speak';
import { foreignAdvice, respellingsOf, tracksOf, type Stamp, type Track } from './tracks';

type Options = { contentDir: string; ids?: string[]; jobs?: number; onMade?(audioFile: string): void };

const make = ({ sentences, recording, files, source }: Track, content: Content) =>
  inScratchFolder(async (dir) => {
    const draft = join(dir, 'narration.m4a');
    const { cues, durationS } = await (recording
      ? adoptRecording(recording, sentences, draft)
      : speak(sentences, draft, respellingsOf(content)));
    const audio = await readFile(draft);
    const stamp: Stamp = { source, audio: fingerprint(audio), durationS: Number(durationS.toFixed(2)) };
    writeFileAtomic.sync(files.transcript, writeVtt(cues));
    writeFileAtomic.sync(files.audio, audio);
    writeFileAtomic.sync(files.stamp, `${JSON.stringify(stamp, null, 2)}\n`);
  });

/** Makes the audio and timings of every narration whose script, recording or respellings have changed. */
export async function narrate({ contentDir, ids = [], jobs = 2, onMade }: Options) {
  // What is wrong with a site's other files is for `check` to say, and holds no narration up.
  const findings = new Findings();
  const content = { ...(await loadContent(contentDir)), findings };
  const unknown = ids.filter((id) => !content.folders.some((folder) => folder.id === id));
  if (unknown.length > 0) throw new Error(`There is no site named ${someOf(unknown)}.`);
  respellingsOf(content);
  findings.throwIfProblems('No narration was made.');

  const chosen = content.folders.filter(({ id }) => ids.length === 0 || ids.includes(id));
  const tracks = (await pLimit(jobs).map(chosen, (folder) => tracksOf(folder, content))).flat();
  const due = tracks.filter(({ state }) => state !== 'fresh');
  await pLimit(jobs).map(due, async (track) => {
    if (track.state === 'foreign') return findings.problem({ file: track.files.audio }, foreignAdvice(track));
    try {
      await make(track, content);
      onMade?.(track.files.audio);
    } catch (error) {
      const file = track.recording?.file ?? track.files.script;
      findings.problem({ file }, `no narration can be made of this: ${(error as Error).message}`);
    }
  });
  findings.throwIfProblems('The other narrations are up to date.');
  return { made: due.length, unchanged: tracks.length - due.length };
}
