import { Command } from 'commander';
import { contentOption } from './options';

export const terrainCommand = new Command('terrain')
  .description("work out the island's drawing and each outdoor site's horizon from ground heights")
  .argument('<tiles>', 'a folder of terrain-RGB tiles')
  .addOption(contentOption)
  .action(async (tiles: string, options: { content: string }) => {
    const [{ drawIsland }, { measureHorizons }] = await Promise.all([
      import('../terrain/island'),
      import('../panorama'),
    ]);
    await drawIsland(tiles, options.content);
    await measureHorizons(options.content, tiles);
    console.log('Drew the island and measured the horizons. To bring the videos up to date: npm run content -- render');
  });
