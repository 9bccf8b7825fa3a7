import { Command } from 'commander';
import { contentOption } from './options';

export const reportCommand = new Command('report')
  .description('show coverage, and what to survey next')
  .option('--all', 'name every site, not only the first few of each list')
  .addOption(contentOption)
  .action(async (options: { content: string; all?: boolean }) => {
    const [{ draftRelease }, { writeReport }] = await Promise.all([
      import('../publish/draft'),
      import('../content/report'),
    ]);
    const { content, catalogue } = await draftRelease({ contentDir: options.content });
    console.log(writeReport(content, catalogue, { now: new Date(), most: options.all ? Infinity : 10 }));
  });
