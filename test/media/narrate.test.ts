import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readVtt, writeVtt } from '@/lib/transcript';
import { ffmpeg, ffprobe } from '../../scripts/media/ffmpeg';
import { measureSound } from '../../scripts/narration/level';
import { narrate } from '../../scripts/narration/narrate';
import { speak } from '../../scripts/narration/speak';
import { publish } from '../../scripts/publish';
import { createNarratedProject, SENTENCES, SITE_DIR } from '../support/narration-project';

const TARGET_LUFS = -19;

let project;
beforeEach(() => void (project = createNarratedProject()));
afterEach(() => project.remove());

const getSiteFile = (name) => join(project.contentDir, SITE_DIR, name);
const readCues = (language) => readVtt(project.read(`${SITE_DIR}/narration.${language}.vtt`));
const runNarrate = () => narrate({ contentDir: project.contentDir });
const measureLoudness = async (file) => (await measureSound(['-i', file], 'ebur128=metadata=1'))('r128.I').at(-1);

// Synthesis is slow, so it runs once and each test gets a copy of its output.
let synthesizedProject;
beforeAll(() => {
  synthesizedProject = createNarratedProject();
  return narrate({ contentDir: synthesizedProject.contentDir });
});
beforeEach(() => cpSync(synthesizedProject.contentDir, project.contentDir, { recursive: true }));
afterAll(() => synthesizedProject.remove());

describe('synthetic speech', () => {
  test('is mono AAC at the target loudness', async () => {
    const file = getSiteFile('narration.en.m4a');
    expect((await ffprobe(file)).streams).toMatchObject([{ codec_name: 'aac', channels: 1 }]);
    expect(await measureLoudness(file)).toBeCloseTo(TARGET_LUFS, 0);
  });

  test('has its index before its samples, so that it can be streamed', () => {
    const audio = readFileSync(getSiteFile('narration.en.m4a'));
    expect(audio.indexOf('moov')).toBeLessThan(audio.indexOf('mdat'));
  });

  test('has one cue per sentence, each starting in a silence', async () => {
    const getReadings = await measureSound(['-i', getSiteFile('narration.en.m4a')], 'silencedetect=n=-40dB:d=0.3');
    const [silenceStarts, silenceEnds] = [getReadings('silence_start'), getReadings('silence_end')];
    const isSilent = (seconds) =>
      silenceStarts.some((startS, index) => startS <= seconds && seconds <= silenceEnds[index]);
    const cues = readCues('en');
    expect(cues.map(({ text }) => text)).toEqual(SENTENCES.en);
    expect(cues.slice(1).filter(({ startS }) => !isSilent(startS))).toEqual([]);
  });

  test('uses the respelling of a word', async () => {
    const speakName = (respellings) => speak([{ text: 'Udo.' }], getSiteFile('name.m4a'), new Map(respellings));
    const eightSyllables = Array(8).fill({ phones: ['d', 'ow'], stressed: true });
    const [original, respelled] = [await speakName([]), await speakName([['udo', eightSyllables]])];
    expect(respelled.durationS).toBeGreaterThan(original.durationS + 0.5);
  });

  test('is published as synthetic, with a Korean transcript timed to it', async () => {
    const [{ narrationPath, narration }] = (await publish(project.options)).catalogue.sites;
    expect(narration).toMatchObject({ en: { audioPath: narrationPath, synthetic: true } });
    const koreanCues = readVtt(readFileSync(join(project.publishDir, narration.ko.transcriptPath), 'utf8'));
    expect(koreanCues).toEqual(readCues('en').map((cue, index) => ({ ...cue, text: SENTENCES.ko[index] })));
  });
});

describe('a second run', () => {
  test('skips an unchanged script, even after an unrelated respelling is added', async () => {
    project.write('pronunciation.yaml', 'udo: OO-doh\n');
    expect(await runNarrate()).toEqual({ made: 0, unchanged: 1 });
  });

  test('regenerates an edited script', async () => {
    project.edit(`${SITE_DIR}/narration.en.txt`, 'old gate', 'open gate');
    expect(await runNarrate()).toEqual({ made: 1, unchanged: 0 });
    expect(readCues('en')[0].text).toContain('open gate');
  });

  test('is required before publishing when a word of the script is respelled', async () => {
    project.write('pronunciation.yaml', 'seogwipo: SUH-gwee-POH\n');
    await expect(publish(project.options)).rejects.toThrow('the audio is older than its script');
  });

  test('does not overwrite audio that it did not generate', async () => {
    project.write(`${SITE_DIR}/narration.en.m4a`, 'the only copy');
    await expect(runNarrate()).rejects.toThrow('name it recording.en.m4a');
    expect(project.read(`${SITE_DIR}/narration.en.m4a`)).toBe('the only copy');
  });
});

describe("a curator's recording", () => {
  /** Sentences of unequal duration, so that an even split would miss the pauses. */
  const SENTENCE_STARTS_S = [0, 2, 6, 9, 11, 15, 18, 22];

  /** A quiet stereo tone of 24 s, with a pause of 0.6 s around each sentence boundary. */
  function writeRecording(language, amplitude = 0.05) {
    const pauses = SENTENCE_STARTS_S.slice(1).map((startS) => `between(t,${startS - 0.3},${startS + 0.3})`);
    const source = `aevalsrc='${amplitude}*sin(2*PI*300*t)*not(${pauses.join('+')})':d=24:s=16000`;
    return ffmpeg(['-f', 'lavfi', '-i', source, '-ac', '2', getSiteFile(`recording.${language}.wav`)]);
  }

  test.each(['en', 'ko'])('in %s replaces the synthetic voice, with its credit', async (language) => {
    await writeRecording(language);
    project.write(`${SITE_DIR}/recording.${language}.credit.txt`, 'Read by Example Studio\n');
    await runNarrate();
    const { sites, media } = (await publish(project.options)).catalogue;
    const track = sites[0].narration[language];
    expect(track).toMatchObject({ synthetic: false, durationS: expect.closeTo(24, 0) });
    expect(media[track.audioPath].credit).toBe('Read by Example Studio');
  });

  test('is normalised to the target loudness', async () => {
    await writeRecording('ko');
    await runNarrate();
    expect(await measureLoudness(getSiteFile('narration.ko.m4a'))).toBeCloseTo(TARGET_LUFS, 0);
  });

  test('is timed by its pauses', async () => {
    await writeRecording('en');
    await runNarrate();
    expect(readCues('en').map(({ startS }) => startS)).toEqual(
      SENTENCE_STARTS_S.map((startS) => expect.closeTo(startS, 0)),
    );
  });

  test('is timed by its own WebVTT file where there is one', async () => {
    const cues = SENTENCES.ko.map((text, index) => ({ text, startS: index * 3, endS: index * 3 + 2 }));
    await writeRecording('ko');
    project.write(`${SITE_DIR}/recording.ko.vtt`, writeVtt(cues).replaceAll('\n', '\r\n'));
    await runNarrate();
    expect(readCues('ko')).toEqual(cues);
  });

  test('is rejected when it is silent', async () => {
    await writeRecording('en', 0);
    await expect(runNarrate()).rejects.toThrow(/recording\.en\.wav: .*nothing can be heard/);
  });

  test('is rejected when it is not audio, and the previous audio is kept', async () => {
    const previousAudio = readFileSync(getSiteFile('narration.en.m4a'));
    project.write(`${SITE_DIR}/recording.en.mp3`, 'not audio');
    await expect(runNarrate()).rejects.toThrow('recording.en.mp3: no narration can be made of this');
    expect(readFileSync(getSiteFile('narration.en.m4a')).equals(previousAudio)).toBe(true);
  });
});
