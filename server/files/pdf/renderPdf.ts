import { fork, type ChildProcess } from 'node:child_process';
import { extname } from 'node:path';
import type { PdfContent } from './blocks';

const idleMilliseconds = 30_000;
// The build puts it beside the bundle, as it is beside this file in the source.
const ending = extname(import.meta.url);
const script = new URL(`./pdfProcess${ending}`, import.meta.url);

let child: ChildProcess | undefined;
let idleTimer: NodeJS.Timeout | undefined;
let lastInLine: Promise<unknown> = Promise.resolve();

async function askProcess(content: PdfContent): Promise<Buffer> {
  clearTimeout(idleTimer);
  if (!child?.connected) {
    child = fork(script, {
      serialization: 'advanced',
      execArgv: ending === '.ts' ? ['--import', 'tsx'] : [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
  }
  const drawing = child;
  try {
    return await new Promise<Buffer>((resolve, reject) => {
      drawing.once('message', resolve).once('error', reject);
      drawing.once('exit', (code) => reject(new Error(`The PDF process ended with code ${code}.`)));
      drawing.send(content);
    });
  } finally {
    for (const event of ['message', 'error', 'exit']) drawing.removeAllListeners(event);
    idleTimer = setTimeout(
      () => drawing.connected && drawing.disconnect(),
      idleMilliseconds,
    ).unref();
  }
}

/** Draws in a process of its own, one at a time, since a PDF would hold up every request here. */
export function renderPdf(content: PdfContent): Promise<Buffer> {
  const rendering = lastInLine.then(() => askProcess(content));
  lastInLine = rendering.catch(() => {});
  return rendering;
}
