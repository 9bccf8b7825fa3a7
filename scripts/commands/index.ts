import { checkCommand } from './check';
import { publishCommand } from './publish';
import { releasesCommand } from './releases';
import { rollbackCommand } from './rollback';

/** In the order of --help. Each imports its work inside its action, so that none slows the others down. */
export const COMMANDS = [checkCommand, publishCommand, releasesCommand, rollbackCommand];
