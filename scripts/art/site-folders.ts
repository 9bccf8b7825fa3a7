import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { z } from 'zod';
import { ContentError, Findings } from '../content/findings';
import { readYaml } from '../content/yaml-file';

/** The folders of the given sites, or of every site that has a scene. */
export async function illustratedSites(contentDir: string, ids?: string[]): Promise<string[]> {
  const folderOf = (id: string) => path.join(contentDir, 'sites', id);
  if (ids) return ids.map(folderOf);
  const folders = (await readdir(path.join(contentDir, 'sites'))).map(folderOf);
  return folders.filter((folder) => existsSync(path.join(folder, 'scene.yaml')));
}

/** Reads a YAML or JSON file, or throws everything that is wrong with it, by line. */
export function readSiteFile<T>(siteDir: string, name: string, schema: z.ZodType<T>): T {
  const findings = new Findings();
  const data = readYaml(path.join(siteDir, name), schema, findings)?.data;
  if (data === undefined || findings.problems.length > 0)
    throw new ContentError(findings.problems, 'This site was not drawn.');
  return data;
}
