import { join } from 'node:path';
import { ffprobe } from '../../scripts/media/ffmpeg';
import { publish } from '../../scripts/publish';
import { readVtt } from '../../src/lib/transcript';
import { curatorProject } from '../node/content/command';

const SITE_PATH = 'sites/place-0001';

jest.setTimeout(300_000);

describe('a rendered site', () => {
  const project = curatorProject(1);
  let firstRun: ReturnType<typeof project.run>;
  beforeAll(() => {
    firstRun = project.run('render');
  });

  test('is reported in the progress output', () => {
    expect(firstRun.output).toContain('[1/1] place-0001: made the 360° video and the docent video');
    expect(firstRun.status).toBe(0);
  });

  test('has a voiced docent video of 30 to 45 s', async () => {
    const { streams, format } = await ffprobe(join(project.contentDir, SITE_PATH, 'docent.mp4'));
    expect(streams.map(({ codec_name }) => codec_name)).toEqual(['h264', 'aac']);
    expect(Number(format.duration)).toBeGreaterThanOrEqual(30);
    expect(Number(format.duration)).toBeLessThanOrEqual(45);
  });

  test('has English and Korean captions with the same timings', () => {
    const readStartTimes = (language: string) =>
      readVtt(project.read(`${SITE_PATH}/docent.${language}.vtt`)).map(({ startS }) => startS);
    expect(readStartTimes('en').length).toBeGreaterThan(4);
    expect(readStartTimes('ko')).toEqual(readStartTimes('en'));
  });

  test('is published with both videos labelled as illustrated', async () => {
    const { catalogue } = await publish(project.options);
    expect(catalogue.sites[0]).toMatchObject({ video360: { illustrated: true }, docentVideo: { illustrated: true } });
  });

  test('is skipped after a change of hours', () => {
    project.edit(`${SITE_PATH}/site.yaml`, /to: \d\d:\d\d/, 'to: 17:00');
    expect(project.run('render').output).toContain('place-0001: up to date');
  });

  test('gets only a new docent video after a change of slope', () => {
    project.edit(`${SITE_PATH}/route.yaml`, 'degrees: 4', 'degrees: 4.5');
    expect(project.run('render').output).toContain('place-0001: made the docent video');
    expect(project.read(`${SITE_PATH}/docent.en.vtt`)).toContain('7.9%');
  });
});

test('a site with an invalid route is not rendered as unsurveyed', () => {
  const project = curatorProject(1);
  project.edit(`${SITE_PATH}/route.yaml`, 'degrees: 4', 'degrees: steep');
  expect(project.run('render')).toEqual({ status: 1, output: expect.stringContaining('its facts have problems') });
});

test('an unknown site id is rejected', () => {
  expect(curatorProject(1).run('render', 'nowhere')).toEqual({
    status: 1,
    output: expect.stringContaining('no site "nowhere"'),
  });
});
