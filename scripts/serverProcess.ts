import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** All that it has printed so far. */
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export const builtCommand = [process.execPath, 'dist/server/cli.mjs'];

/** Starts the command line and waits until it prints its address. Rejects with its output. */
export function startServerProcess(
  [program = '', ...args]: string[],
  env: Record<string, string> = {},
): Promise<ServerProcess> {
  const child = spawn(program, args, {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...env },
  });
  const closed = once(child, 'close');
  let output = '';
  return new Promise((resolve, reject) => {
    const onText = (text: string): void => {
      output += text;
      const port = / is at http:\/\/[^\s:]+:(\d+)/.exec(output)?.[1];
      if (!port) return;
      resolve({
        url: `http://localhost:${port}`,
        child,
        output: () => output,
        async stop(signal = 'SIGTERM') {
          child.kill(signal);
          await closed;
        },
      });
    };
    for (const stream of [child.stdout, child.stderr])
      stream.setEncoding('utf8').on('data', onText);
    closed.then(() => reject(new Error(output)), reject);
  });
}
