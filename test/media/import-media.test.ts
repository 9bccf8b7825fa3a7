import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { ffmpeg, ffprobe } from '../../scripts/media/ffmpeg';
import { readVtt } from '../../src/lib/transcript';
import { createImportProject, createJpeg, startServer } from '../support/media-import';

const CAPTIONS = 'WEBVTT\n\n00:00.000 --> 00:02.000\nWelcome.\n';
const CAMERA_TAGS = ['-metadata', 'location=+33.5000+126.5000/', '-metadata:s', 'handler_name=ExampleCam'];
const AUDIO_INPUT = ['-f', 'lavfi', '-i', 'sine=duration=4'];

function writeVideo({ contentDir }, name: string, size = '640x360') {
  const inputs = ['-f', 'lavfi', '-i', `testsrc=size=${size}:rate=2:duration=4`, ...AUDIO_INPUT];
  return ffmpeg([...inputs, ...CAMERA_TAGS, '-c:v', 'mpeg4', '-movflags', '+faststart', join(contentDir, name)]);
}

/** The channel that dominates the pixel at `x` (0 to 1) on the horizon, or "none". */
async function sampleColour(videoFile: string, timeS: number, x = 0.5) {
  const frameFile = `${videoFile}.${timeS}.png`;
  await ffmpeg(['-ss', String(timeS), '-i', videoFile, '-frames:v', '1', '-s', '100x50', frameFile]);
  const pixel = await sharp(frameFile)
    .extract({ left: Math.round(x * 100), top: 25, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return ['red', 'lime', 'blue'][pixel.findIndex((value) => value > 200)] ?? 'none';
}

describe('an imported video', () => {
  const project = createImportProject();
  let published, videoFile: string;
  beforeAll(async () => {
    await writeVideo(project, 'talk.mov', '1920x1080');
    project.write('talk.vtt', CAPTIONS);
    await project.importRows(['place-0001,video,talk.mov,Example Studio,CC0,,talk.vtt,talk.vtt']);
    published = await project.publishFirstSite();
    videoFile = project.resolvePublished(published.site.docentVideoPath);
  });

  test('is published with its credit and captions', () => {
    const { site, media } = published;
    expect(media[site.docentVideoPath].credit).toBe('Example Studio, CC0');
    expect(readFileSync(project.resolvePublished(site.docentVideo.captions.en), 'utf8')).toContain('Welcome.');
  });

  test('is downscaled H.264 and AAC with fast start', async () => {
    const bytes = readFileSync(videoFile);
    expect((await ffprobe(videoFile)).streams).toMatchObject([
      { codec_name: 'h264', width: 1280 },
      { codec_name: 'aac' },
    ]);
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });

  test.each(['+33.5', 'ExampleCam'])('loses the metadata %s', async (value) => {
    expect(JSON.stringify(await ffprobe(join(project.contentDir, 'talk.mov')))).toContain(value);
    expect(JSON.stringify(await ffprobe(videoFile))).not.toContain(value);
  });
});

test('a video without captions is imported with a warning for each language', async () => {
  const project = createImportProject();
  await writeVideo(project, 'talk.mov');
  expect(await project.importRows(['place-0001,video,talk.mov,A,CC0'])).toMatchObject({
    outcomes: ['imported'],
    warnings: [expect.stringContaining('"captions en"'), expect.stringContaining('"captions ko"')],
  });
});

test('a 360° video is published as real footage with its description', async () => {
  const project = createImportProject();
  await writeVideo(project, 'sphere.mov', '2048x1024');
  await project.importRows(['place-0001,360° video,sphere.mov,A,CC0,,,,The main gate.']);
  const { site, media } = await project.publishFirstSite();
  expect(site.video360).toMatchObject({ illustrated: false, description: 'The main gate.' });
  expect(media[site.video360Path].credit).toBe('A, CC0');
});

test.each([
  ['a truncated video', 'video,truncated.mov,A,CC0', 'damaged'],
  ['a text file as a video', 'video,sources.yaml,A,CC0', 'holds no video'],
  ['a playlist', 'video,playlist.mp4,A,CC0', 'holds no video'],
  ['a flat video as 360°', '360 video,talk.mov,A,CC0', 'equirectangular'],
  ['invalid captions', 'video,talk.mov,A,CC0,,sources.yaml', 'is not WebVTT'],
  ['a text file as a recording', 'recording,sources.yaml,A,CC0,en,talk.vtt', 'holds no audio'],
  ['a truncated recording', 'recording,truncated.mov,A,CC0,en,talk.vtt', 'damaged'],
])('%s is reported by row', async (_name, cells, expectedMessage) => {
  const project = createImportProject();
  await writeVideo(project, 'talk.mov');
  const video = readFileSync(join(project.contentDir, 'talk.mov'));
  project.write('truncated.mov', video.subarray(0, video.length / 2));
  project.write('playlist.mp4', 'ffconcat version 1.0\nfile talk.mov\n');
  project.write('talk.vtt', CAPTIONS);
  const { problems } = await project.importRows([`place-0001,${cells}`]);
  expect(problems).toEqual([expect.stringMatching(`^2: .*${expectedMessage}`)]);
});

test('a recording is published as a human narration with its credit and transcript', async () => {
  const project = createImportProject();
  await ffmpeg([...AUDIO_INPUT, join(project.contentDir, 'voice.wav')]);
  project.write('voice.vtt', CAPTIONS);
  await project.importRows(['place-0001,recording,voice.wav,Example Studio,CC0,English,voice.vtt']);
  const { site, media } = await project.publishFirstSite();
  const transcript = readVtt(readFileSync(project.resolvePublished(site.narration.en.transcriptPath), 'utf8'));
  expect(site.narration.en).toMatchObject({ synthetic: false, durationS: expect.closeTo(4, 0) });
  expect(media[site.narrationPath].credit).toBe('Example Studio, CC0');
  expect(transcript).toMatchObject([{ text: 'Welcome.' }]);
});

test("a recording without captions retimes both of the site's narration scripts", async () => {
  const project = createImportProject();
  const englishScript = Array.from({ length: 20 }, (_, index) => `Gate ${index} stands beside a low wall of stone.`);
  project.write('sites/place-0001/narration.en.txt', englishScript.join(' '));
  project.write('sites/place-0001/narration.ko.txt', '돌담이 있습니다. 대문이 있습니다.');
  project.run('narrate');
  await ffmpeg([...AUDIO_INPUT, join(project.contentDir, 'voice.wav')]);
  await project.importRows(['place-0001,recording,voice.wav,A,CC0,en']);
  const { narration } = (await project.publishFirstSite()).site;
  const readEndTime = ({ transcriptPath }) =>
    readVtt(readFileSync(project.resolvePublished(transcriptPath), 'utf8')).at(-1).endS;
  expect([narration.en, narration.ko].map(readEndTime)).toEqual([expect.closeTo(4, 0), expect.closeTo(4, 0)]);
});

describe('a tour', () => {
  /** Serves a solid panorama at /<colour>, and 404 at /missing. */
  async function createTourProject(width = 1600) {
    const { origin, requestedPaths } = await startServer(async ({ url }, response) =>
      url === '/missing' ? response.writeHead(404).end() : response.end(await createJpeg(width, 800, url.slice(1))),
    );
    const project = createImportProject();
    return {
      requestedPaths,
      importTour: (...paths: string[]) =>
        project.importRows(paths.map((path) => `place-0001,panorama,${origin}/${path},A,CC0`)),
      publishTour: async () => project.resolvePublished((await project.publishFirstSite()).site.video360Path),
    };
  }

  test('shows each panorama for five seconds, in list order', async () => {
    const { importTour, publishTour } = await createTourProject();
    await importTour('red', 'blue', 'lime');
    const videoFile = await publishTour();
    const colours = await Promise.all([4.5, 5, 14.5].map((timeS) => sampleColour(videoFile, timeS)));
    expect(colours).toEqual(['red', 'blue', 'lime']);
  });

  test('omits a missing panorama and reports its row', async () => {
    const { importTour, publishTour } = await createTourProject();
    const { problems } = await importTour('red', 'missing', 'blue');
    expect(problems).toEqual(['3: the download failed: the server answered 404']);
    expect(Number((await ffprobe(await publishTour())).format.duration)).toBe(10);
  });

  test('is completed by a second run that downloads only the corrected row', async () => {
    const { importTour, publishTour, requestedPaths } = await createTourProject();
    await importTour('red', 'missing');
    await importTour('red', 'blue');
    expect(requestedPaths).toEqual(['/red', '/missing', '/blue']);
    expect(await sampleColour(await publishTour(), 7)).toBe('blue');
  });

  test('is not shortened by a later run in which a row fails', async () => {
    const { importTour, publishTour } = await createTourProject();
    await importTour('red', 'blue');
    const videoFile = await publishTour();
    await importTour('red', 'missing');
    expect(await publishTour()).toBe(videoFile);
  });

  test('pads a 320° panorama instead of stretching it', async () => {
    const { importTour, publishTour } = await createTourProject(1422);
    await importTour('red');
    const videoFile = await publishTour();
    expect([await sampleColour(videoFile, 0, 0.03), await sampleColour(videoFile, 1, 0.08)]).toEqual(['none', 'red']);
  });
});
