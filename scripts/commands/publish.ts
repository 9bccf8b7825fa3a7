import { Command } from 'commander';
import { printFindings } from '../content/findings';
import { someOf } from '../content/wording';
import { contentOption, publishedOption } from './options';

export const publishCommand = new Command('publish')
  .description('check the content and make it the current release, all or nothing')
  .addOption(contentOption)
  .addOption(publishedOption)
  .action(async (options: { content: string; published: string }) => {
    const { publish } = await import('../publish');
    const release = await publish({ contentDir: options.content, publishDir: options.published });
    printFindings(release.warnings);
    if (!release.changed) return console.log(`Nothing has changed since version ${release.version}.`);
    console.log(`Published version ${release.version}. Changed sites: ${someOf(release.changedSites)}.`);
  });
