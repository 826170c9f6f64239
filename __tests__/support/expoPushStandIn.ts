import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const failure = (error: string) => ({ status: 'error', message: 'Not sent', details: { error } });
const notRegistered = failure('DeviceNotRegistered');

/**
 * Answers as Expo's push service documents. A token with "gone" in it is refused in its ticket,
 * and one with "left" in its receipt. One with "receipt-CODE" gets that error in its receipt.
 */
export async function startExpoPushStandIn() {
  const standIn = {
    received: [] as any[],
    isDown: false,
    isSilent: false,
    url: '',
    stop: () => void server.close().closeAllConnections(),
  };
  const tokensByTicket = new Map<string, string>();

  function ticketFor(message) {
    if (message.to.includes('gone')) return notRegistered;
    const id = randomUUID();
    tokensByTicket.set(id, message.to);
    standIn.received.push(message);
    return { status: 'ok', id };
  }
  function receiptFor(id) {
    const token = tokensByTicket.get(id) ?? '';
    if (token.includes('left')) return [id, notRegistered];
    const code = /receipt-(\w+)/.exec(token)?.[1];
    return [id, code ? failure(code) : { status: 'ok' }];
  }

  const server = createServer(async (request, response) => {
    const body: any = await json(
      request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request,
    );
    if (standIn.isSilent) return;
    if (standIn.isDown) return void response.writeHead(503).end('Service unavailable');
    const data = request.url!.endsWith('/push/send')
      ? body.map(ticketFor)
      : Object.fromEntries(body.ids.map(receiptFor));
    response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify({ data }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  standIn.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return standIn;
}
