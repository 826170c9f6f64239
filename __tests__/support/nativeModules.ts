// Stand-ins for what only a phone has. The server and the database behind the app are real.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-passkeys', () => ({
  isSupported: () => true,
  create: jest.fn(),
  get: jest.fn(),
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-blob-util', () => ({}));

// The preset's own never forgets a listener, and has no way to call one.
jest.mock('react-native/Libraries/Linking/Linking', () => ({
  __esModule: true,
  default: {
    ...jest.requireActual('@react-native/jest-preset/jest/mocks/Linking').default,
    addEventListener: jest.fn((name, listener) =>
      jest.requireActual('react-native').DeviceEventEmitter.addListener(name, listener),
    ),
  },
}));

jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

// Nothing is laid out here, so lists are told the size of a tall screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 150 }),
}));

jest.mock('react-native/Libraries/Network/NativeNetworkingIOS', () => ({
  __esModule: true,
  default: jest.requireActual('./nativeNetworking').ios,
}));
jest.mock('react-native/Libraries/Network/NativeNetworkingAndroid', () => ({
  __esModule: true,
  default: jest.requireActual('./nativeNetworking').android,
}));
// The preset leaves out React Native's start-up, which installs these, and Expo's patch.
for (const name of ['XMLHttpRequest', 'FormData'])
  globalThis[name] = jest.requireActual(`react-native/Libraries/Network/${name}`).default;
jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);
globalThis.WebSocket = jest.requireActual('ws');

// React records a stack for each element that it makes, and Jest asks for 100 frames.
Error.stackTraceLimit = 10;
