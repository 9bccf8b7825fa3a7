import { cpSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import { id as idFormat } from '../formats/common';
import { sitesDirOf } from './load';

/** Its fields are blank rather than examples, so `check` asks for each and nothing made up can be published. */
const TEMPLATE = join(__dirname, 'template');

/** Gives the new site's folder. */
export function startSite(contentDir: string, id: string): string {
  const { error } = idFormat.max(60, 'use at most 60 characters').safeParse(id);
  if (error) throw new Error(`"${id}" cannot be a site's id: ${error.issues[0]?.message}, as in hamdeok-beach.`);
  const dir = join(sitesDirOf(contentDir), id);
  if (existsSync(dir)) throw new Error(`There is already a site at ${dir}.`);
  cpSync(TEMPLATE, dir, { recursive: true });
  return dir;
}
