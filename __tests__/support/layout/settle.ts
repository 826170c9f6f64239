import { act, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { allOf, readShown, type Host, type Shown } from './hostTree';

const giveUpAfterMilliseconds = 60_000;

function isCalling() {
  const { queries, mutations } = screen.UNSAFE_getByType(Provider).props.store.getState().api;
  return Object.values<any>({ ...queries, ...mutations }).some(
    ({ status }) => status === 'pending',
  );
}

function isLoading({ layers }: Shown) {
  const isWaiting = ({ props }: Host) =>
    props['aria-label'] === 'Loading' || props.accessibilityState?.busy;
  return (
    !allOf(layers[0]).some(({ props }) => props.role === 'main') ||
    allOf(layers.at(-1)!).some(isWaiting)
  );
}

const nextFrame = () => act(() => new Promise<void>((done) => requestAnimationFrame(() => done())));

/** Waits until the server has answered every call, and the app has drawn the answers. */
export async function settle(): Promise<Shown> {
  const deadline = Date.now() + giveUpAfterMilliseconds;
  while (Date.now() < deadline) {
    const wasCalling = isCalling();
    await nextFrame();
    if (wasCalling || isCalling()) continue;
    const shown = readShown(screen.UNSAFE_root);
    if (!isLoading(shown)) return shown;
  }
  throw new Error(`The app never came to rest. It shows ${readShown(screen.UNSAFE_root).route}.`);
}
