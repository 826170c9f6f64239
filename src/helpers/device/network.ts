import NetInfo from '@react-native-community/netinfo';

// Our own server's answers decide what is reachable, so NetInfo need not call anyone else's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has a network, now and on each change. */
export function watchNetwork(onChange: (hasNetwork: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
