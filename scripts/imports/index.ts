import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import pLimit from 'p-limit';
import { lock } from 'proper-lockfile';
import { Findings } from '../content/findings';
import { loadContent } from '../content/load';
import { scriptsOf } from '../narration/script';
import { buildAsset, type JobContext } from './assets';
import { LIMITS } from './limits';
import { getAssetKey, readList, type Job } from './list';
import { getImportDirectory, readManifest, saveAsset } from './manifest';

/** A job downloads one file at a time, so this also bounds the concurrent downloads. */
const CONCURRENT_JOBS = 3;
/** The retries outlast `stale`, so that the lock of a killed run expires and is acquired. */
const LOCK_OPTIONS = { stale: 10_000, retries: { retries: 24, factor: 1, minTimeout: 500 } };

export type Outcome = 'imported' | 'unchanged' | 'failed';

type Options = {
  contentDir: string;
  limits?: typeof LIMITS;
  onProgress?(job: Job, outcome: Outcome, completedCount: number, jobCount: number): void;
};

async function runJob(job: Job, context: JobContext): Promise<Outcome> {
  const key = getAssetKey(job[0]);
  try {
    const previous = readManifest(context.importDirectory)[key];
    const asset = await buildAsset(job, context, previous);
    if (!asset) return 'failed';
    if (isDeepStrictEqual(asset, previous)) return 'unchanged';
    saveAsset(context.importDirectory, key, asset);
    return 'imported';
  } catch (error) {
    context.findings.problem(job[0].location, (error as Error).message);
    return 'failed';
  }
}

async function acquireLock(directory: string) {
  await mkdir(directory, { recursive: true });
  return lock(directory, LOCK_OPTIONS).catch((cause: NodeJS.ErrnoException) => {
    throw cause.code === 'ELOCKED' ? new Error('Another import is still running.', { cause }) : cause;
  });
}

/** Imports the rows of `listFile` into content/imported. A failed row is reported in `findings`; the rest continue. */
export async function importMedia(listFile: string, { contentDir, limits = LIMITS, onProgress }: Options) {
  const content = await loadContent(contentDir);
  const findings = new Findings();
  const jobs = await readList(listFile, content.folders, findings);
  const temporaryRoot = getImportDirectory(contentDir, '.tmp');
  const releaseLock = await acquireLock(temporaryRoot);
  let completedCount = 0;
  try {
    // The previous lock holder deletes this directory on exit.
    await mkdir(temporaryRoot, { recursive: true });
    const outcomes = await pLimit(CONCURRENT_JOBS).map(jobs, async (job) => {
      const [{ siteId, kind }] = job;
      const temporaryDirectory = await mkdtemp(join(temporaryRoot, 'job-'));
      const outcome = await runJob(job, {
        importDirectory: getImportDirectory(contentDir, siteId),
        temporaryDirectory,
        limit: limits[kind],
        narrationScripts: scriptsOf(content).get(siteId),
        findings,
      });
      await rm(temporaryDirectory, { recursive: true });
      onProgress?.(job, outcome, ++completedCount, jobs.length);
      return outcome;
    });
    return { outcomes, findings };
  } finally {
    // This also removes the temporary files of a killed run.
    await rm(temporaryRoot, { recursive: true }).finally(releaseLock);
  }
}
