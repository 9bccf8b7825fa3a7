import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Cue, Sentence } from '../../src/lib/transcript';
import { runProgram } from '../media/ffmpeg';
import { fingerprint } from '../media/fingerprint';
import { encodeLevelled, SOUND_FORMAT } from './level';
import { respellingsIn, spokenForm, type Respellings } from './respelling';

const VOICE = { name: 'cmu_us_slt_arctic_hts', sampleRate: 32_000, pace: 0.88, sentenceGapS: 0.25, paragraphGapS: 0.7 };
const BYTES_PER_S = VOICE.sampleRate * 2;

export type Speech = { cues: Cue[]; durationS: number };

export async function inScratchFolder<T>(work: (dir: string) => Promise<T>): Promise<T> {
  const dir = await mkdtemp(join(tmpdir(), 'jeongnang-'));
  return work(dir).finally(() => rm(dir, { recursive: true, force: true }));
}

/** The sentences reach festival as text files, never as Scheme. The table's words and sounds hold only letters. */
function festivalProgram(textFiles: string[], lexicon: ReturnType<typeof respellingsIn>): string {
  const entries = lexicon.map(([word, syllables]) => {
    const sounds = syllables.map(({ phones, stressed }) => `((${phones.join(' ')}) ${Number(stressed)})`);
    return `(lex.add.entry '("${word}" nil (${sounds.join(' ')})))`;
  });
  return [
    `(if (not (member '${VOICE.name} (voice.list))) (error "install the voice festvox-us-slt-hts"))`,
    `(voice_${VOICE.name})`,
    `(set! hts_engine_params (cons '("-r" ${VOICE.pace}) hts_engine_params))`,
    ...entries,
    // A file is one utterance, whatever full stops it holds.
    `(set! eou_tree '((0)))`,
    `(set! tts_hooks (list utt.synth (lambda (utt) (utt.save.wave utt (string-append text-file ".raw") 'raw))))`,
    ...textFiles.map((file) => `(set! text-file ${JSON.stringify(file)}) (tts_file text-file nil)`),
  ].join('\n');
}

/** Changes when `speak` would give another result, and not for a respelling of a word that the sentences lack. */
export function speechStamp(sentences: readonly Sentence[], respellings: Respellings): string {
  const spoken = sentences.map(({ text }) => spokenForm(text, respellings)).join('\n');
  return fingerprint([sentences, spoken, respellingsIn(spoken, respellings), VOICE, SOUND_FORMAT]);
}

/** Reads English sentences into one levelled .m4a file, and gives the time at which each is spoken. */
export function speak(sentences: readonly Sentence[], audioFile: string, respellings: Respellings): Promise<Speech> {
  return inScratchFolder(async (dir) => {
    const lines = sentences.map((sentence, index) => {
      const spoken = spokenForm(sentence.text, respellings);
      if (!/[a-z\d]/i.test(spoken)) throw new Error(`the English voice cannot say "${sentence.text}"`);
      return { sentence, spoken, file: join(dir, `${index}.txt`) };
    });
    for (const { file, spoken } of lines) await writeFile(file, `${spoken}\n`);
    const lexicon = respellingsIn(lines.map(({ spoken }) => spoken).join('\n'), respellings);
    const program = join(dir, 'speak.scm');
    await writeFile(
      program,
      festivalProgram(
        lines.map(({ file }) => file),
        lexicon,
      ),
    );
    await runProgram('festival', ['--batch', program]);

    const samples: Buffer[] = [];
    const cues: Cue[] = [];
    let endS = 0;
    for (const { sentence, file } of lines) {
      const gapS = cues.length === 0 ? 0 : sentence.opensParagraph ? VOICE.paragraphGapS : VOICE.sentenceGapS;
      const sound = await readFile(`${file}.raw`);
      samples.push(Buffer.alloc(2 * Math.round(gapS * VOICE.sampleRate)), sound);
      const startS = endS + gapS;
      endS = startS + sound.length / BYTES_PER_S;
      cues.push({ ...sentence, startS, endS });
    }
    const whole = join(dir, 'whole.raw');
    await writeFile(whole, samples);
    await encodeLevelled(['-f', 's16le', '-ar', String(VOICE.sampleRate), '-ac', '1', '-i', whole], audioFile);
    return { cues, durationS: endS };
  });
}
