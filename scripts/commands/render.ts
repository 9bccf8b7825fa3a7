import { Command } from 'commander';
import { availableParallelism } from 'node:os';
import { counted, someOf } from '../content/wording';
import { contentOption } from './options';

export const renderCommand = new Command('render')
  .description('draw covers, and make the 360° and docent videos that have changed (needs ffmpeg and festival)')
  .argument('[ids...]', 'the sites to render (default: all)')
  .addOption(contentOption)
  .action(async (ids: string[], options: { content: string }) => {
    const { renderSites } = await import('../docent/render-sites');
    const results = await renderSites(options.content, {
      ids,
      jobs: Math.ceil(availableParallelism() / 2),
      onProgress({ id, made, error }, done, total) {
        const outcome = made.length > 0 ? `made the ${made.join(' and the ')}` : 'up to date';
        console.log(`[${done}/${total}] ${id}: ${error ? `failed: ${error.message}` : outcome}`);
      },
    });
    console.log(`Made ${counted(results.flatMap(({ made }) => made).length, 'video')}.`);
    const failed = results.flatMap(({ id, error }) => (error ? id : []));
    if (failed.length > 0) throw new Error(`${counted(failed.length, 'site')} failed: ${someOf(failed)}.`);
  });
