import { Command } from 'commander';
import { COMMANDS } from './commands';

const program = new Command('npm run content --')
  .description("Edits, checks and publishes Jeongnang's sites. See docs/curating.md.")
  .showHelpAfterError();
for (const command of COMMANDS) program.addCommand(command.copyInheritedSettings(program));

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
