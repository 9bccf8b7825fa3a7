import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import pLimit from 'p-limit';
import type { z } from 'zod';
import { compileSite, type CompiledSite } from '../compile/site';
import { id as idFormat, type Bilingual } from '../formats/common';
import { routeFile, type RouteFile } from '../formats/route-file';
import { siteFile, type SiteFile } from '../formats/site-file';
import { findFieldFaults } from './check-fields';
import type { Path } from './explain';
import { describePlace, Findings } from './findings';
import { publicFacilitiesFile, sceneAlt, sourcesFile, type PublicFacility, type SourcesFile } from './formats';
import { SITE_CHECKS } from './site-checks';
import { readYaml, type YamlFile } from './yaml-file';

/** A site's files as read. One that is absent or unreadable is missing here. */
export type SiteFolder = {
  id: string;
  dir: string;
  site?: YamlFile<SiteFile>;
  route?: YamlFile<RouteFile>;
  /** What the cover shows, from scene.yaml. */
  alt?: Bilingual;
};

/** A site whose site.yaml fits the format: its folder, what the curator wrote, and its records in the catalogue. */
export type LoadedSite = CompiledSite & { id: string; dir: string; folder: SiteFolder; file: SiteFile };

export type Content = {
  contentDir: string;
  sources: SourcesFile;
  /** Known even while another part of sources.yaml is wrong. */
  sourceIds?: ReadonlySet<string>;
  folders: SiteFolder[];
  sites: LoadedSite[];
  publicFacilities: PublicFacility[];
  findings: Findings;
};

type Read = <T>(file: string, schema: z.ZodType<T>) => YamlFile<T> | undefined;
type Claim = { name: unknown; file: YamlFile<unknown>; path: Path };

/** Enough to keep sharp's threads and the disk busy, and far below the limit on open files. */
export const SITES_AT_ONCE = 8;

const listNames = (dir: string) => (existsSync(dir) ? readdirSync(dir) : []).filter((name) => name[0] !== '.').sort();

export function sitesDirOf(contentDir: string): string {
  const sitesDir = join(contentDir, 'sites');
  if (!existsSync(sitesDir)) throw new Error(`${contentDir} is not a content folder: it has no sites folder.`);
  return sitesDir;
}

function checkingReader(findings: Findings, sourceIds?: ReadonlySet<string>): Read {
  return (location, schema) => {
    const file = readYaml(location, schema, findings);
    for (const { path, message } of findFieldFaults(file?.raw, sourceIds)) file?.problem(path, message);
    return file;
  };
}

function reportDuplicates(claims: Claim[]) {
  const firsts = new Map<unknown, Claim>();
  for (const claim of claims.filter(({ name }) => name && typeof name === 'string')) {
    const first = firsts.get(claim.name);
    if (!first) firsts.set(claim.name, claim);
    else {
      const place = describePlace(first.file.placeOf(first.path));
      claim.file.problem(claim.path, `"${claim.name}" is already used in ${place}`);
    }
  }
}

function loadPublicFacilities(dir: string, read: Read, findings: Findings): PublicFacility[] {
  const files = listNames(dir).flatMap((name) => {
    const file = join(dir, name);
    if (/\.ya?ml$/i.test(name)) return read(file, publicFacilitiesFile) ?? [];
    return findings.warn({ file }, 'this is left out, because only .yaml files are read here') ?? [];
  });
  reportDuplicates(
    files.flatMap((file) =>
      (Array.isArray(file.raw) ? file.raw : []).map((entry, index) => ({ name: entry?.id, file, path: [index, 'id'] })),
    ),
  );
  return files.flatMap(({ data }) => data ?? []);
}

async function loadFolder(id: string, dir: string, read: Read, findings: Findings): Promise<SiteFolder> {
  if (!idFormat.safeParse(id).success) {
    findings.problem({ file: dir }, "a site's folder is its id; name it with lower-case letters, digits and hyphens");
  }
  const routeNames = listNames(dir).filter((name) => /^route\.ya?ml/i.test(name));
  const hasRoute = routeNames.includes('route.yaml');
  if (routeNames[0] && !hasRoute) findings.problem({ file: join(dir, routeNames[0]) }, 'name this file route.yaml');
  const folder = {
    id,
    dir,
    site: read(join(dir, 'site.yaml'), siteFile),
    route: hasRoute ? read(join(dir, 'route.yaml'), routeFile) : undefined,
    alt: readYaml(join(dir, 'scene.yaml'), sceneAlt, findings)?.data?.alt,
  };
  for (const check of SITE_CHECKS) await check(folder, findings);
  return folder;
}

/** Reads and checks a content folder. Problems do not stop it: they are in `findings`, for the caller to act on. */
export async function loadContent(contentDir: string): Promise<Content> {
  const sitesDir = sitesDirOf(contentDir);
  const findings = new Findings();
  const sources = checkingReader(findings)(join(contentDir, 'sources.yaml'), sourcesFile);
  const sourceIds = sources?.raw ? new Set(Object.keys(sources.raw)) : undefined;
  const read = checkingReader(findings, sourceIds);

  const ids = listNames(sitesDir).filter((id) =>
    statSync(join(sitesDir, id), { throwIfNoEntry: false })?.isDirectory(),
  );
  const folders = await pLimit(SITES_AT_ONCE).map(ids, (id) => loadFolder(id, join(sitesDir, id), read, findings));
  // A folder copied to start a new site would otherwise be published as its twin.
  reportDuplicates(
    folders.flatMap(({ site }) => (site ? { name: site.data?.name.en, file: site, path: ['name'] } : [])),
  );

  const sites = folders.flatMap((folder): LoadedSite[] => {
    const { id, dir, site, route } = folder;
    return site?.data ? [{ id, dir, folder, file: site.data, ...compileSite(id, site.data, route?.data) }] : [];
  });
  const publicFacilities = loadPublicFacilities(join(contentDir, 'facilities'), read, findings);
  return { contentDir, sources: sources?.data ?? {}, sourceIds, folders, sites, publicFacilities, findings };
}
