import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, runDemoServer, tap, type } from '../support/nativeApp';

runDemoServer();

/** Stands between the app and the server, as the phone's network does. */
async function startNetwork() {
  const { hostname, port } = new URL(process.env.EXPO_PUBLIC_SERVER_URL!);
  const lines: Socket[] = [];
  const relay = createServer((fromApp) => {
    if (network.isCut) return fromApp.destroy();
    const toServer = connect(Number(port), hostname);
    for (const line of [fromApp, toServer]) lines.push(line.on('error', () => {}));
    fromApp.pipe(toServer).pipe(fromApp);
  });
  const network = {
    isCut: false,
    cut() {
      network.isCut = true;
      for (const line of lines.splice(0)) line.destroy();
    },
  };
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  process.env.EXPO_PUBLIC_SERVER_URL = `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return network;
}

async function topRate() {
  const [rate] = await screen.findAllByTestId('rate');
  return textOf(rate);
}

function textOf(node): string {
  return typeof node === 'string' ? node : node.children.map(textOf).join('');
}

async function openThread() {
  await tap(/^Messages/, 'link');
  fireEvent.press(await screen.findByText(/^We ship a workstation|^1 message waiting to send/));
  await screen.findByText(/Which PACS do you use/);
}

test('after a cold start offline, the feed and a thread show, and a held message goes on return', async () => {
  const network = await startNetwork();
  launchApp();
  await tap(/Dana Testwell/);
  const rateOnline = await topRate();
  await openThread();

  network.cut();
  await screen.findByText('Offline');
  await type('Message', 'Written in the basement');
  await tap('Send');
  await screen.findByText('Waiting to send');

  screen.unmount();
  launchApp();
  await screen.findByText('Offline');
  expect(await topRate()).toBe(rateOnline);
  await openThread();
  expect(screen.getByTestId('held message')).toHaveTextContent('Written in the basement');

  network.isCut = false;
  await waitFor(() =>
    expect(screen.getAllByTestId('message')[0]).toHaveTextContent('Written in the basement'),
  );
  expect(screen.queryByTestId('held message')).toBeNull();
  network.cut();
});
