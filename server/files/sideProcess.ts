import { fork, type ChildProcess } from 'node:child_process';
import { extname } from 'node:path';

const idleMilliseconds = 30_000;
/** One request that never ends would otherwise hold up all that follow. */
const deadlineMilliseconds = 120_000;

/** Answers the parent's requests. A failure ends this process, which the parent reports. */
export function answerParent<Request>(work: (request: Request) => Promise<unknown>): void {
  process.on('message', (request: Request) => {
    void work(request).then((answer) => process.send?.(answer));
  });
  // The server finishes its work after these signals, and may still need this process for it.
  process.on('SIGINT', () => {}).on('SIGTERM', () => {});
}

/**
 * Hands work that would hold up every request to a script that calls `answerParent`, one request
 * at a time. Its process starts when needed, and ends when idle or when the server does.
 */
export function sideProcess<Request extends object, Answer>(
  name: string,
  beside: string,
): (request: Request) => Promise<Answer> {
  // The build puts the script beside the bundle, as it is beside its caller in the source.
  const ending = extname(beside);
  const script = new URL(`./${name}${ending}`, beside);
  let child: ChildProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let lastInLine: Promise<unknown> = Promise.resolve();

  async function ask(request: Request): Promise<Answer> {
    clearTimeout(idleTimer);
    if (!child?.connected) {
      child = fork(script, {
        serialization: 'advanced',
        execArgv: ending === '.ts' ? ['--import', 'tsx'] : [],
        stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      });
    }
    const worker = child;
    const deadline = setTimeout(() => worker.kill('SIGKILL'), deadlineMilliseconds);
    try {
      return await new Promise<Answer>((resolve, reject) => {
        worker.once('message', resolve).once('error', reject);
        worker.once('exit', (code, signal) =>
          reject(new Error(`${name} ended with ${code ?? signal}.`)),
        );
        worker.send(request);
      });
    } finally {
      clearTimeout(deadline);
      for (const event of ['message', 'error', 'exit']) worker.removeAllListeners(event);
      idleTimer = setTimeout(
        () => worker.connected && worker.disconnect(),
        idleMilliseconds,
      ).unref();
    }
  }

  return (request) => {
    const answer = lastInLine.then(() => ask(request));
    lastInLine = answer.catch(() => {});
    return answer;
  };
}
