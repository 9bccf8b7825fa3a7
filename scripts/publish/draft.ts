import { join } from 'node:path';
import pLimit from 'p-limit';
import * as v from 'valibot';
import { catalogueSchema, type Catalogue, type Site, type Source } from '../../src/lib/catalogue';
import { compileFacility } from '../compile/facilities';
import { compileHolidays } from '../compile/holidays';
import { describePath } from '../content/explain';
import type { Findings } from '../content/findings';
import { loadContent, SITES_AT_ONCE, type Content } from '../content/load';
import { MEDIA_PARTS } from './parts';
import type { MediaPart } from './parts/part';
import { addSiteMedia, type PlannedFile } from './site-media';

/** Exactly this many barrier-free sites, and at least this many of them narrated. A count left out is not checked. */
export type Counts = { sites?: number; narrations?: number };
export const RELEASE_COUNTS = { sites: 110, narrations: 55 };

export type DraftOptions = {
  contentDir: string;
  counts?: Counts;
  /** Where converted pictures are kept between runs. */
  cacheDir?: string;
  parts?: MediaPart[];
};

/** A catalogue that has no version or dates yet, and the media files that it names. */
export type Draft = { catalogue: Catalogue; files: PlannedFile[] };

function checkCounts(sites: Site[], { contentDir, folders, findings }: Content, counts: Counts) {
  const place = { file: join(contentDir, 'sites') };
  const barrierFree = sites.filter((site) => site.barrierFree);
  const narrated = barrierFree.filter((site) => site.narrationPath).length;
  // A site that cannot be read yet may turn out to count, so it gets the benefit of the doubt.
  const unread = folders.length - sites.length;
  const { sites: wanted = barrierFree.length, narrations = 0 } = counts;
  if (barrierFree.length > wanted || barrierFree.length + unread < wanted) {
    const rule = `a release holds exactly ${wanted} barrier-free sites (those with stepFree)`;
    findings.problem(place, `${rule}, and there are ${barrierFree.length}`);
  }
  if (narrated + unread < narrations) {
    findings.problem(
      place,
      `at least ${narrations} barrier-free sites need a recorded narration, and ${narrated} have one`,
    );
  }
}

const compileSources = ({ sources }: Content): Source[] =>
  Object.entries(sources).map(([id, { publisher, title, ...dates }]) => ({
    id,
    publisher: publisher.en,
    title: title.en,
    ...dates,
    ko: { publisher: publisher.ko, title: title.ko },
  }));

/** Reads the catalogue as the app will, which also puts its fields in one order. */
function readAsApp(catalogue: Catalogue, contentDir: string, findings: Findings): Catalogue {
  const result = v.safeParse(catalogueSchema, catalogue);
  if (result.success) return result.output;
  // Earlier problems name the same faults by file and line.
  for (const { path = [], message } of findings.problems.length > 0 ? [] : result.issues) {
    const fieldPath = describePath(path.map(({ key }) => key as PropertyKey));
    findings.problem({ file: contentDir }, `the app could not read ${fieldPath}: ${message}`);
  }
  return catalogue;
}

/** Everything that publishing does short of writing the release. What is wrong is in `content.findings`. */
export async function draftRelease({
  contentDir,
  counts = RELEASE_COUNTS,
  cacheDir = join('.cache', 'content'),
  parts = MEDIA_PARTS,
}: DraftOptions): Promise<Draft & { content: Content }> {
  const content = await loadContent(contentDir);
  const finished = await pLimit(SITES_AT_ONCE).map(content.sites, (site) =>
    addSiteMedia(site, content, { parts, cacheDir }),
  );
  const sites = finished.map(({ site }) => site);
  const files = finished.flatMap((site) => site.files);
  checkCounts(sites, content, counts);

  const catalogue: Catalogue = {
    version: 0,
    sites,
    facilities: [
      ...content.sites.flatMap((site) => site.facilities),
      ...content.publicFacilities.map((facility) => compileFacility(facility.id, null, facility)),
    ],
    accessibility: content.sites.flatMap((site) => site.accessibility),
    routes: content.sites.flatMap((site) => site.route ?? []),
    sources: compileSources(content),
    holidays: compileHolidays(),
    media: Object.fromEntries(files.map(({ path, bytes, credit }) => [path, { bytes, credit }])),
  };
  return { content, files, catalogue: readAsApp(catalogue, contentDir, content.findings) };
}
