import promises from 'node:fs/promises';
import { publish } from '../../../scripts/publish';

// Publishes, and kills its own process just before or just after the first rename to a path that holds `target`.
const [options, moment, target] = process.argv.slice(2);
const { rename } = promises;
promises.rename = async (from, to) => {
  const fatal = String(to).includes(target);
  if (!fatal || moment === 'after') await rename(from, to);
  if (fatal) process.kill(process.pid, 'SIGKILL');
};
void publish(JSON.parse(options));
