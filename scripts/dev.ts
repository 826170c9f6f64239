// Serves Metro's web app and the demo's API at one address, as the built server does, so that the
// session cookie, the socket and passkeys work as they do there.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { createProxyServer } from 'httpxy';
import { demoCode } from '@/types/demo';
import { copyPdfViewer } from './buildWebApp';
import { freePort } from './localPostgres';
import { sharedEnv } from './run';

const loopback = '127.0.0.1';
const serversOwnPaths = /^\/(api|public|privacy|pdfjs|\.well-known)\b/;
const patienceMilliseconds = 60_000;

const { values: options } = parseArgs({
  options: {
    port: { type: 'string', default: '3000' },
    host: { type: 'string', default: loopback },
    data: { type: 'string', default: '.demo' },
    'database-url': { type: 'string' },
  },
});

interface Backend {
  host: string;
  port: number;
}
const demoBackend: Backend = { host: loopback, port: await freePort() };
const metroBackend: Backend = { host: 'localhost', port: await freePort() };

async function whenListening({ host, port }: Backend, signal?: AbortSignal): Promise<string> {
  for (;;) {
    const probe = connect(port, host);
    try {
      await once(probe, 'connect');
      return `http://${host}:${port}`;
    } catch {
      await sleep(200, undefined, { signal });
    } finally {
      probe.destroy();
    }
  }
}

/** Holds a request while the server restarts, so that the page sees a delay and not an error. */
function targetOf({ url = '' }: IncomingMessage): Promise<string> {
  const backend = serversOwnPaths.test(url) ? demoBackend : metroBackend;
  return whenListening(backend, AbortSignal.timeout(patienceMilliseconds));
}

const proxy = createProxyServer({ agent: false });
const front = createServer((request, response) => {
  targetOf(request)
    .then((target) => proxy.web(request, response, { target }))
    .catch(() => response.destroy());
}).on('upgrade', (request, socket: Socket, head) => {
  socket.on('error', () => socket.destroy());
  targetOf(request)
    .then((target) => proxy.ws(request, socket, { target }, head))
    .catch(() => socket.destroy());
});
await once(front.listen(Number(options.port), options.host), 'listening');
const publicUrl = `http://localhost:${(front.address() as AddressInfo).port}`;

console.log(`Starting the demo, with its data in ${resolve(options.data)}`);
await copyPdfViewer();
const demo = JSON.stringify({
  publicUrl,
  ...demoBackend,
  data: resolve(options.data),
  databaseUrl: options['database-url'],
});
const children = [
  // The PDF and photo processes and the migrations are not among the server's imports.
  ['tsx', 'watch', '--clear-screen=false', '--include=server/**', 'scripts/devDemo.ts', demo],
  ['expo', 'start', '--localhost', `--port=${metroBackend.port}`],
].map(([program = '', ...args]) =>
  spawn(program, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    // Under CI, Metro does not watch.
    env: { ...process.env, ...sharedEnv, CI: 'false' },
  }),
);

const ended = children.map((child) => once(child, 'exit'));
async function stop(exitCode: number): Promise<never> {
  for (const child of children) child.kill();
  await Promise.allSettled(ended);
  process.exit(exitCode);
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stop(0));
void Promise.race(ended).then(([exitCode]) => stop(exitCode ?? 0));

await Promise.all([whenListening(demoBackend), whenListening(metroBackend)]);
console.log(`The demo is at ${publicUrl} (every address signs in with the code ${demoCode})`);
