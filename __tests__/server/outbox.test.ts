import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ChatSocket } from '@/helpers/client/ChatSocket';
import { Outbox, readHeldMessages } from '@/helpers/client/Outbox';
import { clearUserStorage, userStorage } from '@/helpers/device/userStorage';
import type { HeldMessage } from '@/types/outbox';
import { applyTo, postJob } from '../support/hiring';
import { newSocket, TestSocket } from '../support/socket';
import { useTestServer } from '../support/testServer';

// The device's disk. The outbox, the socket, the server and the database are real.
vi.mock('@react-native-async-storage/async-storage', () => {
  const disk = new Map();
  return {
    default: {
      getItem: async (key) => disk.get(key) ?? null,
      setItem: async (key, value) => void disk.set(key, value),
      removeItem: async (key) => void disk.delete(key),
      getAllKeys: async () => [...disk.keys()],
      multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
      multiRemove: async (keys) => keys.forEach((key) => disk.delete(key)),
    },
  };
});

const server = useTestServer();

async function scene() {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const { conversationId } = await applyTo(radiologist, await postJob(facility));
  const stored = async () =>
    (await facility.all(`/conversations/${conversationId}/messages?limit=100`))
      .map(({ body }) => body)
      .reverse();
  return {
    facility,
    radiologist,
    conversationId,
    stored,
    storage: userStorage(radiologist.user.id),
  };
}

type Cut = 'before the server' | 'in flight' | 'after the commit';

/** One run of the app. `cutAt` may break the connection at each step of a message's way. */
function launch(client, cutAt: (step: Cut) => boolean = () => false) {
  let wire: ReturnType<typeof newSocket>;
  const outbox = new Outbox(userStorage(client.user.id), (held) => (app.held = held));
  const socket: ChatSocket = new ChatSocket(
    async () => (wire = newSocket(client)) as any,
    {
      onOpen: () =>
        void outbox.connect((frame) => {
          if (cutAt('before the server')) return wire.terminate();
          socket.send(frame);
          if (cutAt('in flight')) wire.terminate();
        }),
      onFrame: (frame) =>
        cutAt('after the commit') ? wire.terminate() : void outbox.receive(frame),
      onClose: () => outbox.disconnect(),
    },
    () => 0,
  );
  const app = {
    held: [] as HeldMessage[],
    outbox,
    goOnline: () => socket.start(),
    quit() {
      socket.stop();
      outbox.disconnect();
    },
  };
  onTestFinished(app.quit);
  return app;
}

const until = (check) => vi.waitUntil(check, { timeout: 100_000, interval: 2 });
const drained = (storage) => until(async () => (await readHeldMessages(storage)).length === 0);

test('1,000 messages arrive once and in order, however the connection is cut', async () => {
  const { facility, radiologist, conversationId, stored, storage } = await scene();
  const reader = await TestSocket.open(facility);
  const dice = fc.sample(fc.noBias(fc.nat(11)), 20_000);
  const cuts = { 'before the server': 0, 'in flight': 0, 'after the commit': 0 };
  const cutAt = (step: Cut) => dice.pop() === 0 && ++cuts[step] > 0;
  const bodies = Array.from({ length: 1000 }, (_, n) => `Message ${n}`);

  // The app is restarted after every twenty, with some of them still held.
  for (let start = 0; start < bodies.length; start += 20) {
    const app = launch(radiologist, cutAt);
    app.goOnline();
    for (const body of bodies.slice(start, start + 20))
      await app.outbox.add({ conversationId, body });
    await until(() => app.held.length <= 5);
    app.quit();
  }
  launch(radiologist, cutAt).goOnline();
  await drained(storage);
  await reader.say(conversationId, 'The end');

  expect(Math.min(...Object.values(cuts))).toBeGreaterThan(50);
  expect(await stored()).toEqual([...bodies, 'The end']);
  expect(reader.bodies).toEqual([...bodies, 'The end']);
});

test('three written offline stay three when the app restarts between a commit and its answer', async () => {
  const { radiologist, conversationId, stored, storage } = await scene();
  let hasQuit = false;
  const first = launch(radiologist, (step) => {
    if (step !== 'after the commit') return false;
    first.quit();
    return (hasQuit = true);
  });
  for (const body of ['One', 'Two', 'Three']) await first.outbox.add({ conversationId, body });
  first.goOnline();
  await until(() => hasQuit);
  expect([await stored(), (await readHeldMessages(storage)).length]).toEqual([['One'], 3]);

  launch(radiologist).goOnline();
  await drained(storage);
  expect(await stored()).toEqual(['One', 'Two', 'Three']);
});

test('two tabs that share a device drain it together, without loss or repeats', async () => {
  const { radiologist, conversationId, stored, storage } = await scene();
  const tabs = [launch(radiologist), launch(radiologist)];
  const bodies = Array.from({ length: 40 }, (_, n) => `Message ${n}`);
  for (const [n, body] of bodies.entries()) await tabs[n % 2].outbox.add({ conversationId, body });
  for (const tab of tabs) tab.goOnline();
  await drained(storage);
  expect(await stored()).toEqual(bodies);
});

test('a refused message stays with its reason, and holds up no other', async () => {
  const { radiologist, conversationId, stored, storage } = await scene();
  const app = launch(radiologist);
  await app.outbox.add({ conversationId, body: 'a'.repeat(4001) });
  await app.outbox.add({ conversationId, body: 'Short' });
  app.goOnline();
  await until(() => app.held.length === 1);
  expect(await stored()).toEqual(['Short']);
  expect(await readHeldMessages(storage)).toMatchObject([
    { refusal: 'Use at most 4,000 characters.' },
  ]);
});

test("a message held by the first release is still sent, beside one that can't be read", async () => {
  const { radiologist, conversationId, stored, storage } = await scene();
  const key = `user/${radiologist.user.id}/held-message/`;
  const clientId = '5f0c2b0e-6f0a-4c56-9d53-0c7f1f6f3a11';
  await AsyncStorage.setItem(`${key}torn`, '{"version":1,"val');
  await AsyncStorage.setItem(
    key + clientId,
    `{"version":1,"value":{"conversationId":"${conversationId}","body":"Old","clientId":"${clientId}","order":1}}`,
  );
  launch(radiologist).goOnline();
  await drained(storage);
  expect(await stored()).toEqual(['Old']);
});

test("signing out clears one user's storage alone, and late writes do not refill it", async () => {
  const [leaving, staying] = [userStorage('leaving'), userStorage('staying')];
  await Promise.all([leaving.write('draft', 1), staying.write('draft', 2)]);
  await clearUserStorage('leaving');
  await leaving.write('draft', 3);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.endsWith('/draft'))).toEqual([
    'user/staying/draft',
  ]);
});
