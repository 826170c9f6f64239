import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { builtCommand, startServerProcess, type ServerProcess } from '../../scripts/serverProcess';

configure({ asyncUtilTimeout: 60_000 });

/** Runs the built demo for a test file, and points the app at it. */
export function runDemoServer() {
  const data = mkdtempSync(join(tmpdir(), 'marketplace-app-'));
  let demo: ServerProcess;
  beforeAll(async () => {
    demo = await startServerProcess([...builtCommand, 'demo', '--port=0', `--data=${data}`]);
    process.env.EXPO_PUBLIC_SERVER_URL = demo.url.replace('localhost', '127.0.0.1');
  });
  afterAll(async () => {
    await demo.stop();
    rmSync(data, { recursive: true });
  });
}

/** Loaded only now, because the app reads the server's address as it loads. */
export function launchApp() {
  const { App } = jest.requireActual('../../App');
  return render(<App />);
}

export async function tap(name: string | RegExp, role = 'button') {
  const target = await waitFor(() => screen.getAllByRole(role, { name, disabled: false }).at(-1)!);
  await act(async () => void fireEvent.press(target));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signOut() {
  await tap(/^Account/, 'link');
  await tap('Sign out');
}
