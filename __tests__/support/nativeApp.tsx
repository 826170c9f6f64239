import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import type { ServerProcess } from '../../scripts/serverProcess';
import { startCopyOfDemo } from './demoTemplate';
import { switchOff } from './nativeNetworking';

configure({ asyncUtilTimeout: 60_000 });

/** Runs the built demo for a test file, and points the app at it. */
export function runDemoServer() {
  let demo: ServerProcess;
  beforeAll(async () => {
    // A real server answers when it likes, so its updates cannot be wrapped in act().
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    demo = await startCopyOfDemo();
    process.env.EXPO_PUBLIC_SERVER_URL = demo.url.replace('localhost', '127.0.0.1');
  });
  afterAll(async () => {
    switchOff();
    await demo.stop('SIGKILL');
  });
  return () => demo;
}

/** Loaded only now, because the app reads the server's address as it loads. */
export function launchApp() {
  const { App } = jest.requireActual('../../App');
  return render(<App />);
}

/** As a tap on a link in another app does, while this one runs. */
export async function tapLink(address: string) {
  const url = process.env.EXPO_PUBLIC_SERVER_URL + address;
  await act(async () => DeviceEventEmitter.emit('url', { url }));
}

/** Android's Back. */
export async function pressBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

const isMounted = (node): boolean =>
  node.parent ? isMounted(node.parent) : node === screen.UNSAFE_root;

export async function tap(name: string | RegExp, role = 'button') {
  // Looking by role walks the whole tree, so it is not repeated at the usual pace.
  const target = await waitFor(() => screen.getAllByRole(role, { name, disabled: false }).at(-1)!, {
    interval: 150,
  });
  // A page that has just loaded replaces its Back button, and pressing the old one does nothing.
  if (!isMounted(target)) return tap(name, role);
  await act(async () => void fireEvent.press(target));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signOut() {
  await tap(/^Account/, 'link');
  await tap('Sign out');
}
