import { asOnlyWriter, listReleases, readCatalogue, type ReleaseNote } from './releases';
import { isInPlace, writeRelease, type Published, type WriteOptions } from './write';

/** The content before the current one. Counting from where a rollback led makes a second one go further back. */
function stepBack([current, ...earlier]: ReleaseNote[]): ReleaseNote | undefined {
  const origin = current?.restores ?? Infinity;
  return earlier.find(({ version, contentHash }) => version < origin && contentHash !== current?.contentHash);
}

/** Publishes an earlier release's content again. Phones take only a higher version, so it gets a new one. */
export async function rollback(options: WriteOptions & { to?: number }): Promise<Published & { restored: number }> {
  const { publishDir, to } = options;
  if ((await listReleases(publishDir)).length === 0) throw new Error(`Nothing has been published to ${publishDir}.`);

  return asOnlyWriter(publishDir, async () => {
    const releases = await listReleases(publishDir);
    const target = to === undefined ? stepBack(releases) : releases.find(({ version }) => version === to);
    if (!target) {
      const missing = to === undefined ? 'earlier release' : `release ${to}`;
      throw new Error(`There is no ${missing} to go back to. See: npm run content -- releases`);
    }
    const catalogue = await readCatalogue(publishDir, target.version);
    for (const [path, { bytes }] of Object.entries(catalogue.media ?? {})) {
      if (!(await isInPlace(publishDir, path, bytes))) {
        throw new Error(`Release ${target.version} needs ${path}, which is gone. Nothing was changed.`);
      }
    }
    const restores = target.restores ?? target.version;
    return { ...(await writeRelease({ catalogue, files: [], restores }, releases, options)), restored: target.version };
  });
}
