import { Command } from 'commander';
import { printFindings } from '../content/findings';
import { counted } from '../content/wording';
import { contentOption } from './options';

export const checkCommand = new Command('check')
  .description('list every problem that would stop a release, by file and line')
  .addOption(contentOption)
  .action(async (options: { content: string }) => {
    const { draftRelease } = await import('../publish/draft');
    const { content, catalogue } = await draftRelease({ contentDir: options.content });
    printFindings(content.findings.warnings);
    content.findings.throwIfProblems('The content cannot be published yet.');
    console.log(`No problems in ${counted(catalogue.sites.length, 'site')}. The content can be published.`);
  });
