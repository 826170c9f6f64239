import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { Client } from '../support/client';
import { startCopyOfDemo } from '../support/demoTemplate';

test('a client that hangs up before its request is read causes no error', async () => {
  const demo = await startCopyOfDemo();
  onTestFinished(() => demo.stop('SIGKILL'));

  // Paused, so that each connection is gone by the time the server reads from it.
  demo.child.kill('SIGSTOP');
  for (let count = 0; count < 5; count++) {
    const socket = connect(Number(new URL(demo.url).port), '127.0.0.1');
    await once(socket, 'connect');
    await new Promise((sent) => socket.write('GET /api/v1/me HTTP/1.1\r\nHost: a\r\n\r\n', sent));
    await once(socket.resetAndDestroy(), 'close');
  }
  demo.child.kill('SIGCONT');

  expect(await new Client(demo.url).get('/ready')).toEqual({ status: 'ok' });
  expect(demo.output()).not.toContain('"level":50');
});
