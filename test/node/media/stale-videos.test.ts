import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { loadContent } from '../../../scripts/content/load';
import { buildStoryboard } from '../../../scripts/docent/storyboard';
import { fingerprint } from '../../../scripts/media/fingerprint';
import { panoramaFingerprint } from '../../../scripts/panorama';
import { publish } from '../../../scripts/publish';
import { curatorProject } from '../content/command';

const SITE_PATH = 'sites/place-0001';
const DOCENT_PATH = expect.stringMatching(/docent\.\w+\.mp4$/);
const VIDEO_360_PATH = expect.stringMatching(/view360\.\w+\.mp4$/);

/** Publishing never decodes a video, so placeholder bytes with current fingerprints are enough. */
async function createRenderedProject() {
  const project = curatorProject(1);
  const [site] = (await loadContent(project.contentDir)).sites;
  const fingerprints = { docent: fingerprint(buildStoryboard(site)), view360: await panoramaFingerprint(site.dir) };
  for (const [name, value] of Object.entries(fingerprints)) {
    project.write(`${SITE_PATH}/${name}.mp4`, name);
    project.write(`${SITE_PATH}/${name}.json`, JSON.stringify({ fingerprint: value }));
  }
  for (const language of ['en', 'ko']) project.write(`${SITE_PATH}/docent.${language}.vtt`, 'WEBVTT');
  return project;
}

const publishSite = async ({ options }) => (await publish(options)).catalogue.sites[0];

test.each([
  ['the hours', 'site.yaml', /to: \d\d:\d\d/, 'to: 17:00', DOCENT_PATH, VIDEO_360_PATH],
  ['the phone number', 'site.yaml', '064-000-0000', '064-000-9999', DOCENT_PATH, VIDEO_360_PATH],
  ['a feature', 'site.yaml', 'value: yes', 'value: no', null, VIDEO_360_PATH],
  ['the Korean name', 'site.yaml', '지어낸 곳', '바뀐 곳', null, VIDEO_360_PATH],
  ['a slope', 'route.yaml', 'degrees: 4', 'degrees: 6', null, VIDEO_360_PATH],
  ['a facility', 'site.yaml', 'kind: rest', 'kind: toilet', DOCENT_PATH, null],
  ['the position', 'site.yaml', /^position: \[ ?33\.3,/m, 'position: [33.301,', null, null],
])(
  'a change to %s removes only the videos that show it',
  async (_name, file, from, to, docentVideoPath, video360Path) => {
    const project = await createRenderedProject();
    project.edit(`${SITE_PATH}/${file}`, from, to);
    expect(await publishSite(project)).toMatchObject({ docentVideoPath, video360Path });
  },
);

test('check warns of a stale video and names the command that remakes it', async () => {
  const project = await createRenderedProject();
  project.edit(`${SITE_PATH}/site.yaml`, 'value: yes', 'value: no');
  expect(project.run('check').output).toMatch(/docent\.mp4: warning: its facts have changed.*render place-0001/);
});

test('a docent video is not published without its captions', async () => {
  const project = await createRenderedProject();
  rmSync(join(project.contentDir, SITE_PATH, 'docent.ko.vtt'));
  expect((await publishSite(project)).docentVideoPath).toBeNull();
});
