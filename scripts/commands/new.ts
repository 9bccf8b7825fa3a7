import { Command } from 'commander';
import { contentOption } from './options';

export const newCommand = new Command('new')
  .description('start a site, with files to fill in')
  .argument('<id>', 'lower-case letters, digits and hyphens; it becomes part of links and never changes')
  .addOption(contentOption)
  .action(async (id: string, options: { content: string }) => {
    const { startSite } = await import('../content/new-site');
    console.log(
      `Started ${startSite(options.content, id)}. Fill in site.yaml and scene.yaml, and add a cover picture.`,
    );
    console.log('To see what is left: npm run content -- check');
  });
