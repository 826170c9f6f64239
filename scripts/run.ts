import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, resolve } from 'node:path';

export interface Step {
  name: string;
  command: string;
  env?: Record<string, string>;
}

export const sharedEnv = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  PATH: resolve('node_modules/.bin') + delimiter + process.env.PATH,
};

/** Runs a step and gives its output. That is printed if it fails, so that steps can overlap. */
export async function run({ name, command, env }: Step): Promise<string> {
  console.log(`… ${name}`);
  const startedAt = Date.now();
  const child = spawn(command, {
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...sharedEnv, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const [exitCode] = await once(child, 'close');
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  if (exitCode !== 0) {
    console.error(`✗ ${name} (${seconds} s)\n${output}`);
    throw new Error(`${name} failed`);
  }
  console.log(`✓ ${name} (${seconds} s)`);
  return output;
}
