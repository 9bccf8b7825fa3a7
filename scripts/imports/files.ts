import { existsSync } from 'node:fs';
import { mkdir, rename, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { fingerprint } from '../media/fingerprint';
import { measure } from '../publish/site-media';
import { downloadFile } from './download';
import { checkSize, type Limit } from './limits';
import type { ListRow } from './list';

export type Workspace = {
  importDirectory: string;
  /** Private to one job, and on the same file system as `importDirectory`, so that renames are atomic. */
  temporaryDirectory: string;
  limit: Limit;
};

export async function checkFile(file: string, maxMb: number): Promise<void> {
  const stats = await stat(file).catch(() => undefined);
  if (!stats?.isFile()) throw new Error(`there is no file ${file}`);
  if (stats.size === 0) throw new Error('the file is empty');
  checkSize(stats.size, maxMb);
}

/** Identifies a local file by its content, and a download by its URL so that it is requested only once. */
export async function hashSource({ source }: ListRow, { limit }: Workspace): Promise<string> {
  if (source instanceof URL) return fingerprint(source.href);
  await checkFile(source, limit.maxMb);
  return (await measure({ file: source })).hash;
}

/** Returns a local path for the row's source, downloading it if it is a URL. */
export async function fetchSource({ source }: ListRow, { temporaryDirectory, limit }: Workspace): Promise<string> {
  if (!(source instanceof URL)) return source;
  const file = join(temporaryDirectory, 'download');
  await downloadFile(source, file, limit);
  await checkFile(file, limit.maxMb);
  return file;
}

/** `name` must contain a hash of the inputs. The file appears atomically, which is what lets a later run resume. */
export async function ensureFile(
  name: string,
  { importDirectory, temporaryDirectory }: Workspace,
  writeOutput: (outputFile: string) => Promise<void>,
): Promise<string> {
  if (!existsSync(join(importDirectory, name))) {
    await writeOutput(join(temporaryDirectory, name));
    await mkdir(importDirectory, { recursive: true });
    await rename(join(temporaryDirectory, name), join(importDirectory, name));
  }
  return name;
}
