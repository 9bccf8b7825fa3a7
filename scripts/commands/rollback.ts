import { Command, InvalidArgumentError } from 'commander';
import { someOf } from '../content/wording';
import { publishedOption } from './options';

function parseVersion(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('Give a version number from the releases command.');
  return Number(text);
}

export const rollbackCommand = new Command('rollback')
  .description('publish an earlier release again, under a higher version')
  .argument('[version]', 'the release to go back to (default: the one before the current)', parseVersion)
  .addOption(publishedOption)
  .action(async (to: number | undefined, options: { published: string }) => {
    const { rollback } = await import('../publish/rollback');
    const { version, changed, changedSites, restored } = await rollback({ publishDir: options.published, to });
    if (!changed) return console.log(`The current release, ${version}, already has that content.`);
    console.log(`Published the content of ${restored} as version ${version}. Changed sites: ${someOf(changedSites)}.`);
    console.log('The content folder still has your edits. Mend them before you publish again.');
  });
