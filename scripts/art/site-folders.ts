import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** The folders of the given sites, or of every site that has a scene. */
export async function illustratedSites(contentDir: string, ids?: string[]): Promise<string[]> {
  const folderOf = (id: string) => path.join(contentDir, 'sites', id);
  if (ids) return ids.map(folderOf);
  const folders = (await readdir(path.join(contentDir, 'sites'))).map(folderOf);
  return folders.filter((folder) => existsSync(path.join(folder, 'scene.yaml')));
}
