import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const run = promisify(execFile);

/** Runs a program with no shell, so that file names stay text. Resolves to what it printed. */
export async function runProgram(program: string, args: readonly string[]): Promise<string> {
  try {
    return (await run(program, args, { maxBuffer: 64 * 1024 * 1024 })).stdout;
  } catch (cause) {
    const { code, stderr } = cause as { code?: string | number; stderr?: string };
    const reason = code === 'ENOENT' ? 'is not installed' : `failed: ${stderr?.trim().split('\n').slice(-3).join(' ')}`;
    throw new Error(`${program} ${reason}`, { cause });
  }
}

export async function ffmpeg(args: readonly string[]): Promise<void> {
  await runProgram('ffmpeg', ['-hide_banner', '-nostdin', '-loglevel', 'error', '-y', ...args]);
}

export type Probe = {
  format: { duration?: string; format_name: string; tags?: Record<string, string> };
  streams: { codec_type: string; codec_name: string; width?: number; height?: number; channels?: number }[];
};

export async function ffprobe(file: string, inputOptions: readonly string[] = []): Promise<Probe> {
  const reportOptions = ['-v', 'error', '-of', 'json', '-show_format', '-show_streams'];
  return JSON.parse(await runProgram('ffprobe', [...reportOptions, ...inputOptions, '-i', file])) as Probe;
}
