import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Stands between a server and its database on loopback, and can play a network that drops all. */
export async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const pairs = new Set<{ ends: Socket[]; isSilent: boolean }>();
  let silenceAfter: string | undefined;
  const silence = () => pairs.forEach((pair) => (pair.isSilent = true));

  const relay = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(Number(port), hostname);
    const pair = { ends: [near, far], isSilent: false };
    pairs.add(pair);
    for (const [from, to] of [pair.ends, [far, near]]) {
      from.on('error', () => {});
      for (const event of ['end', 'close']) from.on(event, () => pair.isSilent || to.destroy());
      from.on('data', (data) => {
        if (pair.isSilent) return;
        to.write(data);
        if (silenceAfter === undefined || !data.includes(silenceAfter)) return;
        silenceAfter = undefined;
        silence();
      });
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

  return {
    url: url.href,
    /** Every connection that is open passes nothing more, and is never closed. New ones work. */
    silence,
    /** The same, as soon as a query with this text has got through. */
    silenceAfter: (text: string) => void (silenceAfter = text),
    isWaiting: () => silenceAfter !== undefined,
    stop() {
      relay.close();
      for (const { ends } of pairs) for (const end of ends) end.destroy();
    },
  };
}
