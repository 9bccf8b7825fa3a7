import { spawn } from 'node:child_process';
import { once } from 'node:events';

const SELF_CONTAINED = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

type Options = { env?: Record<string, string>; cwd?: string; quiet?: boolean };

/** Runs Expo's command with no account and no network. `quiet` still lets its errors through. */
export async function runExpo(args: string[], { env, cwd, quiet }: Options = {}): Promise<void> {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, ...SELF_CONTAINED, ...env },
    stdio: ['ignore', quiet ? 'ignore' : 'inherit', 'inherit'],
  });
  const stop = () => expo.kill();
  process.once('exit', stop).once('SIGTERM', stop);
  const [code] = await once(expo, 'exit');
  process.off('exit', stop).off('SIGTERM', stop);
  if (code !== 0) throw new Error(`expo ${args[0]} did not finish`);
}
