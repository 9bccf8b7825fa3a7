import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { inventProject } from '../../support/content-folder';
import { typescript } from '../server/harness';

const made = [];
afterAll(() => made.forEach((project) => project.remove()));

/** An invented project that is removed after the tests, where `run` is `npm run content --`. */
export function curatorProject(sites: number) {
  const project = inventProject(sites);
  made.push(project);
  return {
    ...project,
    run(...args: string[]) {
      // tsx looks for the JSX settings in the working directory, which has no tsconfig.json here.
      const env = { PATH: process.env.PATH, TSX_TSCONFIG_PATH: resolve('tsconfig.json') };
      const options = { cwd: project.root, env, encoding: 'utf8' } as const;
      const { status, stdout, stderr } = spawnSync(
        process.execPath,
        [...typescript('scripts/index.ts'), ...args],
        options,
      );
      return { status, output: stdout + stderr };
    },
  };
}

/** Every file under a folder, by its path there. */
export const snapshotOf = (dir: string) =>
  Object.fromEntries(
    readdirSync(dir, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name))
      .map((file) => [relative(dir, file), readFileSync(file, 'utf8')]),
  );
