import { join } from 'node:path';
import { drawCover, drawCovers } from '../../scripts/art/covers';
import { readScene } from '../../scripts/art/scene';
import { illustratedSites } from '../../scripts/art/site-folders';
import { inventedId, inventProject } from '../support/content-folder';

const SITE_PATH = `sites/${inventedId(0)}`;
const ALT = { en: 'A tree.', ko: '나무.' };

let project;
beforeEach(() => {
  project = inventProject(1);
});
afterEach(() => project.remove());

async function drawScene(cover?: object[]) {
  project.write(`${SITE_PATH}/scene.yaml`, { alt: ALT, cover });
  await drawCovers(project.contentDir);
  return project.read(`${SITE_PATH}/cover.svg`);
}

test('the same scene always draws the same cover', async () => {
  const cover = [{ motif: 'tree', at: [600, 700], row: { count: 5, width: 900 } }];
  expect(await drawScene(cover)).toBe(await drawScene(cover));
});

test("a scene with no layers leaves the curator's own cover.svg unchanged", async () => {
  const originalCover = project.read(`${SITE_PATH}/cover.svg`);
  expect(await drawScene()).toBe(originalCover);
});

test('an unknown motif is reported with its file and line', async () => {
  await expect(drawScene([{ motif: 'unicorn', at: [0, 0] }])).rejects.toThrow(/scene\.yaml:\d+.*no such motif/);
});

test('an outline that is not a plain path is rejected', async () => {
  await expect(drawScene([{ area: 'grass', outline: 'M0 0"/><text>' }])).rejects.toThrow('write an SVG path');
});

test('no two shipped scenes draw the same cover', async () => {
  const covers = (await illustratedSites(join(__dirname, '../../content'))).map(readScene).map(drawCover);
  expect(new Set(covers).size).toBe(covers.length);
});
