import { Command } from 'commander';
import { inKorea } from '../content/korea-time';
import { someOf } from '../content/wording';
import { publishedOption } from './options';

export const releasesCommand = new Command('releases')
  .description('list the releases that are kept, newest first')
  .addOption(publishedOption)
  .action(async (options: { published: string }) => {
    const { listReleases } = await import('../publish/releases');
    const releases = await listReleases(options.published);
    if (releases.length === 0) return console.log(`Nothing has been published to ${options.published}.`);

    console.log('Version        Korea time        Changed sites');
    for (const [index, { version, publishedAt, changedSites, restores }] of releases.entries()) {
      const time = inKorea(publishedAt).format('YYYY-MM-DD HH:mm');
      const marks = `${restores ? ` (restores ${restores})` : ''}${index === 0 ? ' (current)' : ''}`;
      console.log(`${version}  ${time}  ${someOf(changedSites)}${marks}`);
    }
  });
