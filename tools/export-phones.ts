import { generate } from './generate';
import { runExpo } from './run-expo';

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

void generate().then(() =>
  runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', 'build/phones', ...bytecode]),
);
