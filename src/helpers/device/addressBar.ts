// A phone has no address bar. In its place, the last link that was tapped waits here to open once.
import { Linking } from 'react-native';

/** A navigator that closes this soon after opening a link has found its sign-in ended. */
const refusedWithinMilliseconds = 10_000;

let last: { url: string; isRead?: boolean; openedAt?: number } | undefined;
let open: ((url: string) => void) | undefined;

function handOver(): void {
  if (!open || !last || last.openedAt) return;
  last.openedAt = Date.now();
  if (!last.isRead) open(last.url);
}

/** Collects the link that launched the app and each later one, whoever is signed in. */
export function watchAddressBar(): () => void {
  const arrive = (url: string | null): void => {
    if (url) last = { url };
    handOver();
  };
  void Linking.getInitialURL().then(arrive);
  const subscription = Linking.addEventListener('url', ({ url }) => arrive(url));
  return () => subscription.remove();
}

/** For React Navigation, which by itself reads the launch link anew for each navigator. */
export const linkSource = {
  // Asked during a render, which React may repeat, so the link counts as opened only after it.
  getInitialURL(): string | null {
    if (!last || last.openedAt) return null;
    last.isRead = true;
    return last.url;
  },
  subscribe(listener: (url: string) => void): () => void {
    open = listener;
    handOver();
    return () => {
      open = undefined;
      if (last?.openedAt && Date.now() - last.openedAt < refusedWithinMilliseconds)
        last = { url: last.url };
    };
  },
};

/** So that the next person to sign in does not land on the last one's screen. */
export function clearAddressBar(): void {
  last = undefined;
}
