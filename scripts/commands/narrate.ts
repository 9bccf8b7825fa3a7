import { Command, Option } from 'commander';
import { counted } from '../content/wording';
import { contentOption } from './options';

export const narrateCommand = new Command('narrate')
  .description('make the audio and timings of narrations that have changed (needs festival and ffmpeg)')
  .argument('[sites...]', 'only these site ids')
  .addOption(contentOption)
  .addOption(new Option('--jobs <count>', 'how many to make at once').choices(['1', '2', '4', '8']).default('2'))
  .action(async (ids: string[], options: { content: string; jobs: string }) => {
    const { narrate } = await import('../narration/narrate');
    const { made, unchanged } = await narrate({
      contentDir: options.content,
      ids,
      jobs: Number(options.jobs),
      onMade: console.log,
    });
    console.log(`Made ${counted(made, 'narration')}; ${unchanged} had not changed.`);
  });
