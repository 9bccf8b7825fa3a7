import { checkCommand } from './check';
import { exportCommand } from './export';
import { importCommand } from './import';
import { narrateCommand } from './narrate';
import { newCommand } from './new';
import { publishCommand } from './publish';
import { releasesCommand } from './releases';
import { reportCommand } from './report';
import { rollbackCommand } from './rollback';

/** In the order of --help. Each imports its work inside its action, so that none slows the others down. */
export const COMMANDS = [
  newCommand,
  checkCommand,
  exportCommand,
  importCommand,
  reportCommand,
  narrateCommand,
  publishCommand,
  releasesCommand,
  rollbackCommand,
];
