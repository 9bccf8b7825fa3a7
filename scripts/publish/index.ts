import type { Finding } from '../content/findings';
import { draftRelease, type DraftOptions } from './draft';
import { asOnlyWriter, listReleases } from './releases';
import { writeRelease, type Published, type WriteOptions } from './write';

export type PublishOptions = DraftOptions & WriteOptions;

/**
 * Checks the content and, if it differs from the current release, publishes it under a higher version. Rejects with
 * a `ContentError`, whose message lists every problem, and then nothing has changed.
 */
export async function publish(options: PublishOptions): Promise<Published & { warnings: Finding[] }> {
  const { content, ...draft } = await draftRelease(options);
  content.findings.throwIfProblems('Nothing was published.');
  const published = await asOnlyWriter(options.publishDir, async () =>
    writeRelease(draft, await listReleases(options.publishDir), options),
  );
  return { ...published, warnings: content.findings.warnings };
}
