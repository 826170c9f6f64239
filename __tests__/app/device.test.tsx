// The stand-ins show what the app asks of each package, and not what a phone then does.
import { readdirSync, readFileSync } from 'node:fs';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { DeviceEventEmitter, Linking, NativeModules, Platform, Share } from 'react-native';
import { clearAddressBar, linkSource, watchAddressBar } from '@/helpers/device/addressBar';
import { keepAppOnDevice } from '@/helpers/device/keepApp';
import { openLink, shareLink } from '@/helpers/device/links';
import * as files from '@/helpers/device/localFiles';
import { watchNetwork } from '@/helpers/device/network';
import { pickPhoto } from '@/helpers/device/pickPhoto';
import { openPrivacyPage } from '@/helpers/device/privacyPage';
import { obtainPushToken, watchNotificationTaps } from '@/helpers/device/push';
import { readAtOnce } from '@/helpers/device/readAtOnce';
import { openWebSocket } from '@/helpers/device/webSocket';
import { androidChannel } from '@/types/notifications';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: async ({ projectId }) => ({ data: `token for ${projectId}` }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

beforeEach(() => expect.hasAssertions());

test('every phone twin has tests under its name in a device test file', () => {
  const tests = readdirSync('__tests__/app')
    .filter((name) => name.startsWith('device'))
    .map((name) => readFileSync(`__tests__/app/${name}`, 'utf8'))
    .join();
  const twins = readdirSync('src/helpers/device').flatMap(
    (name) => /^(\w+)\.web\.tsx?$/.exec(name)?.[1] ?? [],
  );
  expect(twins).toContain('push');
  expect(twins.filter((twin) => !tests.includes(`describe('${twin}'`))).toEqual([]);
});

describe('addressBar', () => {
  afterEach(() => jest.useRealTimers());

  test('a link opens once, unless its navigator closes at once', async () => {
    jest.useFakeTimers();
    jest.mocked(Linking.getInitialURL).mockResolvedValue('launch');
    const stopWatching = watchAddressBar();
    await Promise.resolve();
    const opened: (string | null)[] = [];
    function navigateFor(milliseconds: number, url?: string) {
      opened.push(linkSource.getInitialURL());
      const close = linkSource.subscribe((link) => opened.push(link));
      if (url) DeviceEventEmitter.emit('url', { url });
      jest.advanceTimersByTime(milliseconds);
      close();
    }
    navigateFor(500);
    navigateFor(60_000);
    navigateFor(500, 'tapped');
    clearAddressBar();
    navigateFor(500);
    stopWatching();
    expect(opened).toEqual(['launch', 'launch', null, 'tapped', null]);
  });
});

describe('keepApp', () => {
  test('asks nothing of a browser', () => expect(keepAppOnDevice).not.toThrow());
});

describe('readAtOnce', () => {
  test('never claims that nothing is stored', () => expect(readAtOnce('key')).toBeUndefined());
});

describe('links', () => {
  test('open in the app’s browser, and are shared with their title', async () => {
    const url = 'https://example.com/job';
    await openLink(url);
    expect(openBrowserAsync).toHaveBeenLastCalledWith(url);
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    expect(await shareLink('Night cover', url)).toBeNull();
    // Android shares only the message.
    expect(share.mock.lastCall![0].message).toBe(`Night cover\n${url}`);
  });
});

describe('privacyPage', () => {
  test('is the server’s', () => {
    openPrivacyPage();
    expect(openBrowserAsync).toHaveBeenLastCalledWith('http://localhost:3000/privacy');
  });
});

describe('serverUrl', () => {
  test('is the build’s setting, without a closing slash', () => {
    process.env.EXPO_PUBLIC_SERVER_URL = 'https://jobs.example.com/';
    jest.isolateModules(() => {
      const { serverUrl } = jest.requireActual('@/helpers/device/serverUrl');
      expect(serverUrl).toBe('https://jobs.example.com');
    });
    delete process.env.EXPO_PUBLIC_SERVER_URL;
  });
});

describe('localFiles', () => {
  test('a copy stays in its own folder, whatever its name, and is shared and printed', async () => {
    const copy = files.makeLocalFile('../a/b?.csv', 'é,1', 'text/csv');
    expect(copy.uri).toMatch(/\/opened\/[\w-]{36}\/\.\._a_b_\.csv$/);
    expect(await files.readPickedText(copy)).toBe('é,1');
    await files.saveLocalFile(copy);
    expect(shareAsync).toHaveBeenCalledWith(copy.uri);
    jest.mocked(printAsync).mockRejectedValue(new Error('Printing did not complete'));
    await files.printLocalFile(copy);
    expect(printAsync).toHaveBeenCalledWith({ uri: copy.uri });
  });

  test('one copy is discarded alone, and all go together with the ID photos', () => {
    const [one, other] = ['1', '2'].map((text) => files.makeLocalFile('a.csv', text, 'text/csv'));
    const photo = new File(Paths.cache, 'Camera', 'id.jpg');
    photo.create({ intermediates: true });
    const left = () => [one!, other!, photo].map(({ uri }) => new File(uri).exists);
    files.discardLocalFile(one!);
    expect(left()).toEqual([false, true, true]);
    files.discardAllLocalFiles();
    expect(left()).toEqual([false, false, false]);
  });
});

describe('network', () => {
  test('calls no other server, and counts an unknown state as a network', () => {
    expect(jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
    const seen: boolean[] = [];
    watchNetwork((hasNetwork) => seen.push(hasNetwork));
    const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    for (const isConnected of [true, false, null]) report({ isConnected } as any);
    expect(seen).toEqual([true, false, true]);
  });
});

describe('pickPhoto', () => {
  test('names a photo that has no name, and gives null when closed', async () => {
    jest
      .mocked(launchImageLibraryAsync)
      .mockResolvedValueOnce({ assets: [{ uri: 'file:///a', fileName: null, fileSize: 9 }] } as any)
      .mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await pickPhoto()).toEqual({ uri: 'file:///a', name: 'Photo', sizeBytes: 9 });
    expect(await pickPhoto()).toBeNull();
  });
});

describe('push', () => {
  const push = jest.mocked(Notifications);

  test('a token needs an Expo project and permission, and on Android a channel', async () => {
    expect(await obtainPushToken()).toBeNull();
    expect(push.requestPermissionsAsync).not.toHaveBeenCalled();

    Constants.expoConfig!.extra!.eas = { projectId: 'ours' };
    push.requestPermissionsAsync.mockResolvedValue({ granted: false } as any);
    expect(await obtainPushToken()).toBeNull();
    expect(push.setNotificationChannelAsync.mock.calls.map(([name]) => name)).toEqual(
      Platform.OS === 'android' ? [androidChannel] : [],
    );
    push.requestPermissionsAsync.mockResolvedValue({ granted: true } as any);
    expect(await obtainPushToken()).toBe('token for ours');
  });

  test('each tap with an address is reported and then forgotten, the launching one first', () => {
    const tapOn = (data): any => ({ notification: { request: { content: { data } } } });
    const remove = jest.fn();
    push.getLastNotificationResponse.mockReturnValue(tapOn({ address: '/jobs' }));
    push.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    const seen: string[] = [];
    const stop = watchNotificationTaps((address) => seen.push(address));
    const [onTap] = push.addNotificationResponseReceivedListener.mock.lastCall!;
    for (const data of [{}, { address: '/work' }]) onTap(tapOn(data));
    stop();
    expect(seen).toEqual(['/jobs', '/work']);
    expect(push.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
    expect(remove).toHaveBeenCalled();
  });
});

describe('webSocket', () => {
  test('React Native’s own socket hands the token to the native side as a header', () => {
    globalThis.WebSocket = jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default;
    const headers = { Authorization: 'Bearer made-up' };
    openWebSocket('ws://localhost/socket', headers);
    expect(NativeModules.WebSocketModule.connect).toHaveBeenCalledWith(
      'ws://localhost/socket',
      null,
      { headers },
      expect.any(Number),
    );
  });
});
