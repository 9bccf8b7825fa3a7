import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Findings } from '../../../scripts/content/findings';
import { mentionsHoursOrPhone } from '../../../scripts/docent/sentences';
import { readList } from '../../../scripts/imports/list';
import { draftRelease } from '../../../scripts/publish/draft';
import { picturePart } from '../../../scripts/publish/parts/picture';
import { docentPart } from '../../../scripts/publish/parts/video';
import { readVtt } from '../../../src/lib/transcript';

let release: Awaited<ReturnType<typeof draftRelease>>;
beforeAll(async () => {
  release = await draftRelease({ contentDir: 'content', counts: {}, parts: [picturePart, docentPart] });
}, 300_000);

const listIds = (sites: { id: string }[]) => sites.map(({ id }) => id);
const readCaptions = (directory: string, language: string) =>
  readVtt(readFileSync(join(directory, `docent.${language}.vtt`), 'utf8'));

test('every site has a current docent video', () => {
  expect(listIds(release.catalogue.sites.filter((site) => !site.docentVideoPath))).toEqual([]);
});

test('every thumbnail is at most 15 kB', () => {
  const { sites, media } = release.catalogue;
  expect(listIds(sites.filter((site) => media[site.thumbnailPath].bytes > 15_000))).toEqual([]);
});

test('no docent caption gives hours or a phone number', () => {
  const matchingSites = release.content.sites.filter(({ dir }) => {
    const [en, ko] = ['en', 'ko'].map((language) =>
      readCaptions(dir, language)
        .map(({ text }) => text)
        .join(' '),
    );
    return mentionsHoursOrPhone({ en, ko });
  });
  expect(listIds(matchingSites)).toEqual([]);
});

test('every docent video is H.264 with fast start and lasts 30 to 45 s', () => {
  const invalidSites = release.content.sites.filter(({ dir }) => {
    const video = readFileSync(join(dir, 'docent.mp4'));
    // With fast start, the movie header and the codec description precede the media data.
    const header = video.subarray(0, video.indexOf('mdat'));
    if (!header.includes('avcC')) return true;
    const timescaleOffset = header.indexOf('mvhd') + 16;
    const durationS = header.readUInt32BE(timescaleOffset + 4) / header.readUInt32BE(timescaleOffset);
    return !(durationS >= 30 && durationS <= 45);
  });
  expect(listIds(invalidSites)).toEqual([]);
});

describe('content/media-list.csv', () => {
  const findings = new Findings();
  let jobs: Awaited<ReturnType<typeof readList>>;
  beforeAll(async () => {
    jobs = await readList('content/media-list.csv', release.content.folders, findings);
  });

  test('has only valid rows', () => {
    expect(findings.problems).toEqual([]);
  });

  test('has up to a dozen panoramas for a site', () => {
    expect(Math.max(...jobs.map((job) => job.length))).toBe(12);
  });

  test('has only licences that allow conversion', () => {
    const allowedLicence = /, (KOGL Type 1|CC BY(-SA)? \d\.0|CC0( 1\.0)?|Public domain|no restriction on use)$/;
    expect(jobs.flat().filter(({ credit }) => !allowedLicence.test(credit))).toEqual([]);
  });
});
