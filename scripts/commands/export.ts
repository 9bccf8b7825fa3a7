import { Command } from 'commander';
import { counted } from '../content/wording';
import { contentOption } from './options';

export const exportCommand = new Command('export')
  .description('write hours, phones and access facts as a spreadsheet')
  .argument('[file]', 'a name ending in .xlsx or .csv', 'facts.xlsx')
  .option('--overwrite', 'replace the file if it exists')
  .addOption(contentOption)
  .action(async (file: string, options: { content: string; overwrite?: boolean }) => {
    const { exportFacts } = await import('../sheet/export');
    console.log(`Wrote the facts of ${counted(await exportFacts(options.content, file, options), 'site')} to ${file}.`);
  });
