import { checkCommand } from './check';
import { exportCommand } from './export';
import { importCommand } from './import';
import { importSurveyCommand } from './import-survey';
import { importMediaCommand } from './import-media';
import { narrateCommand } from './narrate';
import { newCommand } from './new';
import { publishCommand } from './publish';
import { releasesCommand } from './releases';
import { renderCommand } from './render';
import { reportCommand } from './report';
import { rollbackCommand } from './rollback';
import { terrainCommand } from './terrain';

/** In the order of --help. Each imports its work inside its action, so that none slows the others down. */
export const COMMANDS = [
  newCommand,
  checkCommand,
  exportCommand,
  importCommand,
  importSurveyCommand,
  reportCommand,
  narrateCommand,
  terrainCommand,
  renderCommand,
  importMediaCommand,
  publishCommand,
  releasesCommand,
  rollbackCommand,
];
