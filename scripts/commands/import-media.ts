import { Command } from 'commander';
import { printFindings } from '../content/findings';
import type { Outcome } from '../imports';
import { contentOption } from './options';

export const importMediaCommand = new Command('import-media')
  .description('bring in real photos, recordings, videos and panoramas, which then replace our own')
  .argument('<list>', 'a table of site, kind, file or URL, author and licence, such as content/media-list.csv')
  .addOption(contentOption)
  .action(async (listFile: string, options: { content: string }) => {
    const { importMedia } = await import('../imports');
    const { outcomes, findings } = await importMedia(listFile, {
      contentDir: options.content,
      onProgress: ([{ siteId, kind }], outcome, completedCount, jobCount) =>
        console.log(`[${completedCount}/${jobCount}] ${siteId} ${kind === 'panorama' ? 'tour' : kind}: ${outcome}`),
    });
    const countOutcomes = (expected: Outcome) => outcomes.filter((outcome) => outcome === expected).length;
    console.log(`${countOutcomes('imported')} imported, ${countOutcomes('unchanged')} unchanged.`);
    if (outcomes.includes('imported')) console.log('To send them to travellers: npm run content -- publish');
    printFindings(findings.warnings);
    findings.throwIfProblems('Run the command again to retry only these rows.');
  });
