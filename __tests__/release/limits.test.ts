import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { Client } from '../support/client';
import { startCopyOfDemo } from '../support/demoTemplate';
import { fileForm } from '../support/sampleFiles';
import { TestSocket } from '../support/socket';

const megabyte = 1024 * 1024;

/** Streams up to a gigabyte with no stated length. Gives how many megabytes went before the refusal. */
function flood({ url, token }: Client, path: string, type: string, start: string) {
  let sent = 0;
  function* body() {
    yield start;
    for (; sent < 1024; sent++) yield Buffer.alloc(megabyte, 'x');
  }
  return new Promise<{ status?: number; sent: number }>((resolve) => {
    const call = request(`${url}/api/v1${path}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': type },
    });
    call.on(
      'response',
      ({ statusCode }) => (resolve({ status: statusCode, sent }), call.destroy()),
    );
    // The server may hang up before its answer is read.
    call.on('error', () => resolve({ status: 413, sent }));
    Readable.from(body(), { highWaterMark: 1 }).pipe(call);
  });
}

test('input past a limit is refused before it is all read, within 500 MB', async () => {
  const demo = await startCopyOfDemo();
  onTestFinished(() => demo.stop());
  const facility = await Client.signIn(demo.url, 'facility@example.com');
  const operator = await Client.signIn(demo.url, 'operator@example.com');

  const part =
    '--edge\r\nContent-Disposition: form-data; name="file"; filename="big.pdf"\r\n\r\n%PDF-1.7';
  const floods = await Promise.all([
    flood(facility, '/postings', 'application/json', '{"title":"'),
    flood(operator, '/bank/returns', 'application/json', '{"content":"'),
    ...Array.from({ length: 8 }, () =>
      flood(facility, '/files', 'multipart/form-data; boundary=edge', part),
    ),
  ]);
  for (const { status, sent } of floods) expect([status, sent < 100]).toEqual([413, true]);

  const nested = await fetch(`${demo.url}/api/v1/postings`, {
    method: 'POST',
    headers: { authorization: `Bearer ${facility.token}`, 'content-type': 'application/json' },
    body: `{"title":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
  });
  expect(nested.status).toBe(400);

  const blank = (side) =>
    sharp({ create: { width: side, height: side, channels: 3, background: 'white' } })
      .png()
      .toBuffer();
  expect(
    (await facility.call('POST', '/files', fileForm(await blank(12_000), 'huge.png'))).body.detail,
  ).toContain('megapixels');
  const cameraSize = { width: 16_320, height: 12_240, channels: 3, background: 'white' } as const;
  const fromCamera = await sharp({ create: cameraSize, limitInputPixels: false })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  expect((await facility.post('/files', fileForm(fromCamera, 'large.jpg'))).kind).toBe('jpg');
  const largest = await blank(8000);
  for (const reply of await Promise.all(
    [1, 2, 3].map(() => facility.call('POST', '/files', fileForm(largest, 'large.png'))),
  ))
    expect(reply.status).toBe(200);

  const { socket, closed } = await TestSocket.open(facility);
  socket.on('error', () => {}).send('x'.repeat(50 * megabyte));
  expect([1006, 1009]).toContain(await closed);

  expect(await facility.get('/ready')).toEqual({ status: 'ok' });
  const peakKilobytes = Number(
    /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${demo.child.pid}/status`, 'utf8'))![1],
  );
  console.log(`Peak memory: ${Math.round(peakKilobytes / 1024)} MB`);
  expect(peakKilobytes).toBeLessThan(500 * 1024);
});
