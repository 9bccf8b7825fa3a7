import { readdirSync, readFileSync, rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { draftRelease } from '../../../scripts/publish/draft';
import { createImportProject, createJpeg, createPicture } from '../../support/media-import';

const PHOTO_ROW = 'place-0001,photo,photo.jpg,Example Studio,CC BY 4.0';

async function createProjectWithPhoto(photo?: Buffer) {
  const project = createImportProject(2);
  project.write('photo.jpg', photo ?? (await createJpeg()));
  return project;
}

const findImportedPhoto = ({ importDirectory }) =>
  join(
    importDirectory,
    readdirSync(importDirectory).find((name) => name.endsWith('.jpg')),
  );

describe('an imported photo', () => {
  test('replaces the cover and carries its credit', async () => {
    const project = await createProjectWithPhoto();
    const before = await project.publishFirstSite();
    await project.importRows([PHOTO_ROW]);
    const { site, media } = await project.publishFirstSite();
    expect(media[site.photoPath].credit).toBe('Example Studio, CC BY 4.0');
    expect(media[before.site.photoPath]).toBeUndefined();
  });

  test("does not inherit the illustration's alt text", async () => {
    const project = await createProjectWithPhoto();
    await project.importRows([`${PHOTO_ROW},,,,A stone gate.`]);
    const { site } = await project.publishFirstSite();
    expect([site.photoAlt, site.ko.photoAlt]).toEqual(['A stone gate.', undefined]);
  });

  test('loses its location and camera data', async () => {
    const exif = { IFD0: { Make: 'ExampleCam' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '33/1 30/1 0/1' } };
    const original = await createPicture(900, 600).withExif(exif).jpeg().toBuffer();
    expect(original.includes('ExampleCam')).toBe(true);
    const project = await createProjectWithPhoto(original);
    await project.importRows([PHOTO_ROW]);
    expect((await sharp(findImportedPhoto(project)).metadata()).exif).toBeUndefined();
  });

  test('is rotated by its orientation tag', async () => {
    const rotated = await createPicture(700, 1000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const project = await createProjectWithPhoto(rotated);
    await project.importRows([PHOTO_ROW]);
    expect(await sharp(findImportedPhoto(project)).metadata()).toMatchObject({ width: 1000, height: 700 });
  });

  test('has a thumbnail of at most 15 kB even when it is pure noise', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 100 } as const;
    const photo = await sharp({ create: { width: 600, height: 400, channels: 3, noise } })
      .png()
      .toBuffer();
    const project = await createProjectWithPhoto(photo);
    await project.importRows([PHOTO_ROW]);
    const { site, media } = await project.publishFirstSite();
    expect(media[site.thumbnailPath].credit).toBeDefined();
    expect(media[site.thumbnailPath].bytes).toBeLessThanOrEqual(15_000);
  });

  test('falls back to the cover, with a warning, when its file is deleted', async () => {
    const project = await createProjectWithPhoto();
    await project.importRows([PHOTO_ROW]);
    const file = findImportedPhoto(project);
    rmSync(file);
    const { catalogue, content } = await draftRelease(project.options);
    expect(catalogue.sites[0].photoAlt).toBe('A green hill under the sun.');
    expect(content.findings.warnings).toContainEqual(expect.objectContaining({ file }));
  });
});

describe('a second run', () => {
  test('skips an unchanged file', async () => {
    const project = await createProjectWithPhoto();
    await project.importRows([PHOTO_ROW]);
    expect((await project.importRows([PHOTO_ROW])).outcomes).toEqual(['unchanged']);
  });

  test('replaces a changed file and deletes the previous conversion', async () => {
    const project = await createProjectWithPhoto();
    await project.importRows([PHOTO_ROW]);
    project.write('photo.jpg', await createJpeg(800, 800));
    await project.importRows([PHOTO_ROW]);
    expect(readdirSync(project.importDirectory)).toEqual(['manifest.json', expect.stringMatching(/\.jpg$/)]);
    expect((await sharp(findImportedPhoto(project)).metadata()).height).toBe(800);
  });

  test('applies a corrected credit', async () => {
    const project = await createProjectWithPhoto();
    await project.importRows([PHOTO_ROW]);
    await project.importRows(['place-0001,photo,photo.jpg,Example Archive,CC0']);
    const { site, media } = await project.publishFirstSite();
    expect(media[site.photoPath].credit).toBe('Example Archive, CC0');
  });

  test('keeps the previous photo when the new file is corrupt', async () => {
    const project = await createProjectWithPhoto();
    await project.importRows([PHOTO_ROW]);
    const before = await project.publishFirstSite();
    project.write('photo.jpg', 'not a picture');
    expect((await project.importRows([PHOTO_ROW])).outcomes).toEqual(['failed']);
    expect((await project.publishFirstSite()).site.photoPath).toBe(before.site.photoPath);
  });
});

describe('an invalid row is reported by number and the next row is imported', () => {
  test.each([
    ['a missing file', 'place-0002,photo,absent.jpg,A,CC0', /there is no file .*absent\.jpg/],
    ['a directory', 'place-0002,photo,sites,A,CC0', /there is no file/],
    ['an empty file', 'place-0002,photo,empty.jpg,A,CC0', /the file is empty/],
    ['an oversized file', 'place-0002,photo,oversized.jpg,A,CC0', /over the limit of 40 MB/],
    ['a truncated file', 'place-0002,photo,truncated.jpg,A,CC0', /cannot be converted/],
    ['a text file', 'place-0002,photo,sources.yaml,A,CC0', /not a JPEG/],
    ['an SVG', 'place-0002,photo,sites/place-0002/cover.svg,A,CC0', /not a JPEG/],
    ['an undersized photo', 'place-0002,photo,small.jpg,A,CC0', /300 × 200.*at least 600 × 400/],
    ['a flat photo as a panorama', 'place-0002,panorama,photo.jpg,A,CC0', /equirectangular/],
    ['an unknown site', '../elsewhere,photo,photo.jpg,A,CC0', /no site "\.\.\/elsewhere"/],
    ['an unknown kind', 'place-0002,poster,photo.jpg,A,CC0', /"poster" is not a known kind/],
    ['no author', 'place-0002,photo,photo.jpg,,CC0', /the author is missing/],
    ['no licence', 'place-0002,photo,photo.jpg,A,', /the licence is missing/],
    ['an unsupported scheme', 'place-0002,photo,file:///photo.jpg,A,CC0', /neither a file nor/],
    ['a recording without a language', 'place-0002,recording,photo.jpg,A,CC0', /the language is missing/],
    ['a recording without a transcript', 'place-0002,recording,photo.jpg,A,CC0,ko', /needs its words/],
  ])('%s', async (_name, row, expectedMessage) => {
    const project = await createProjectWithPhoto();
    project.write('empty.jpg', '');
    project.write('small.jpg', await createJpeg(300, 200));
    project.write('truncated.jpg', readFileSync(join(project.contentDir, 'photo.jpg')).subarray(0, 1500));
    project.write('oversized.jpg', '');
    truncateSync(join(project.contentDir, 'oversized.jpg'), 40_000_001);
    const { outcomes, problems } = await project.importRows([row, PHOTO_ROW]);
    expect(problems).toEqual([expect.stringMatching(/^2: /)]);
    expect(problems[0]).toMatch(expectedMessage);
    expect(outcomes.at(-1)).toBe('imported');
  });
});

test('a second photo for one site is rejected', async () => {
  const project = await createProjectWithPhoto();
  const { problems } = await project.importRows([PHOTO_ROW, PHOTO_ROW]);
  expect(problems).toEqual(["3: row 2 already gives this site's photo"]);
});

test('a row may use a Korean site name, a Korean kind and a Windows path', async () => {
  const project = await createProjectWithPhoto();
  expect((await project.importRows(['지어낸 곳 1,사진,.\\photo.jpg,김예시,CC0'])).outcomes).toEqual(['imported']);
});

test('the command prints progress, names the failed row and exits with 1', async () => {
  const project = await createProjectWithPhoto();
  project.writeList([PHOTO_ROW, 'place-0002,photo,absent.jpg,A,CC0']);
  const { status, output } = project.run('import-media', project.listFile);
  expect(output).toMatch(/\[\d\/2\] place-0001 photo: imported/);
  expect(output).toContain('list.csv:3: there is no file');
  expect(status).toBe(1);
});
