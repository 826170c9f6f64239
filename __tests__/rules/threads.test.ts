import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { ChatSocket, retryDelay } from '@/helpers/client/ChatSocket';
import { cursorOfGap, mergeEntries } from '@/helpers/rules/threads';

afterEach(() => vi.useRealTimers());

test('following the gaps completes a thread, whatever was missed or came twice', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1 }),
      fc.integer({ min: 1, max: 50 }),
      (arrived, pageSize) => {
        const countDown = (from, to) =>
          Array.from({ length: from - to + 1 }, (_, n) => ({ sequence: from - n }));
        let thread = arrived.reduce(
          (known, sequence) => mergeEntries(known, [{ sequence }]),
          [] as { sequence: number }[],
        );
        for (let cursor = cursorOfGap(thread); cursor; cursor = cursorOfGap(thread))
          thread = mergeEntries(thread, countDown(cursor - 1, Math.max(cursor - pageSize, 1)));
        expect(thread).toEqual(countDown(Math.max(...arrived), thread.at(-1)!.sequence));
        expect(thread.at(-1)!.sequence).toBeLessThanOrEqual(Math.min(...arrived));
      },
    ),
  );
});

test('reconnection backs off from half a second to thirty', () => {
  expect([0, 1, 2, 6, 5000].map((failures) => retryDelay(failures, 1))).toEqual([
    500, 1000, 2000, 30_000, 30_000,
  ]);
  expect(retryDelay(6, 0)).toBe(15_000);
});

test('a socket that answers its pings is kept, and one that goes silent is replaced', async () => {
  vi.useFakeTimers();
  const wires: any[] = [];
  const listener = { onOpen: vi.fn(), onFrame: vi.fn(), onClose: vi.fn() };
  const open = async () => wires[wires.push({ readyState: 1, send: vi.fn(), close: vi.fn() }) - 1];
  const socket = new ChatSocket(open, listener);
  socket.start();
  await vi.advanceTimersByTimeAsync(0);
  wires[0].onopen();

  await vi.advanceTimersByTimeAsync(34_000);
  expect(wires[0].send.mock.calls).toEqual([['{"type":"ping"}']]);
  wires[0].onmessage({ data: '{"type":"pong"}' });
  await vi.advanceTimersByTimeAsync(34_000);
  expect(wires).toHaveLength(1);

  await vi.advanceTimersByTimeAsync(2000);
  expect([wires.length, wires[0].close.mock.calls.length]).toEqual([2, 1]);
  wires[0].onclose({ code: 1006 });
  expect(listener.onClose).toHaveBeenCalledTimes(1);

  socket.stop();
  await vi.advanceTimersByTimeAsync(120_000);
  expect(wires).toHaveLength(2);
});

test('a socket given up during its handshake is closed if it opens after all', async () => {
  const wire: any = { readyState: 0, close: vi.fn() };
  const listener = { onOpen: vi.fn(), onFrame: vi.fn(), onClose: vi.fn() };
  const socket = new ChatSocket(async () => wire, listener);
  socket.start();
  await vi.waitUntil(() => wire.onopen);
  socket.stop();
  wire.close.mockClear();
  wire.onopen();
  expect([wire.close.mock.calls.length, listener.onOpen.mock.calls.length]).toEqual([1, 0]);
});
