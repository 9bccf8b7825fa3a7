import { execFileSync } from 'node:child_process';

/** Set E2E_BUILD to a folder that holds `web` and `published` to test them without building again. */
export const BUILD_DIR = process.env.E2E_BUILD ?? 'build/test';

export default function prepare() {
  if (process.env.E2E_BUILD) return;
  execFileSync(process.execPath, ['--import', 'tsx', 'e2e/support/build.ts', BUILD_DIR], { stdio: 'inherit' });
  process.env.E2E_BUILD = BUILD_DIR;
}
