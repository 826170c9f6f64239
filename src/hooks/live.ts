import { createContext, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { apiUrl, authorization } from '@/helpers/client/callRoute';
import { ChatSocket } from '@/helpers/client/ChatSocket';
import { Outbox } from '@/helpers/client/Outbox';
import { userStorage } from '@/helpers/device/userStorage';
import { openWebSocket } from '@/helpers/device/webSocket';
import { socketPath, type ServerFrame } from '@/types/socket';
import { useIsOnline } from './connection';
import { api, tags, type Tag } from './store/api';
import { entriesArrived, outboxChanged } from './store/chatSlice';
import { useAppDispatch } from './store/createStore';

export const OutboxContext = createContext<Outbox | null>(null);

/** The feed is left alone, so that it does not reorder under a reader's thumb. */
const liveTags = tags.filter((tag) => tag !== 'feed');
/** A burst of frames shares one round of fetching. */
const gatherMilliseconds = 150;
const longAbsenceMilliseconds = 5 * 60_000;

async function openSocket(userId: string): Promise<WebSocket> {
  const url = `${apiUrl.replace(/^http/, 'ws')}${socketPath}?frames=all&userId=${userId}`;
  return openWebSocket(url, await authorization());
}

/** Keeps the user's socket open, their screens fresh and their outbox draining. Mounted once. */
export function useLiveConnection(userId: string): Outbox {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const outbox = useMemo(
    () => new Outbox(userStorage(userId), (held) => dispatch(outboxChanged(held))),
    [dispatch, userId],
  );
  useEffect(() => void outbox.load(), [outbox]);

  // A phone app may sleep for days, and then be opened by an alert about jobs that its feed lacks.
  useEffect(() => {
    let leftAt = Infinity;
    const returning = AppState.addEventListener('change', (state) => {
      if (Date.now() - leftAt > longAbsenceMilliseconds)
        dispatch(api.util.invalidateTags([...tags]));
      leftAt = state === 'active' ? Infinity : Date.now();
    });
    return () => returning.remove();
  }, [dispatch]);

  useEffect(() => {
    if (!isOnline) return;
    const outdated = new Set<Tag>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refresh(which: readonly Tag[]): void {
      for (const tag of which) outdated.add(tag);
      timer ??= setTimeout(() => {
        timer = undefined;
        dispatch(api.util.invalidateTags([...outdated]));
        outdated.clear();
      }, gatherMilliseconds);
    }

    function onFrame(frame: ServerFrame): void {
      void outbox.receive(frame);
      if (frame.type === 'message.new') dispatch(entriesArrived([frame.message]));
      if (frame.type === 'step.new') dispatch(entriesArrived([frame.step]));
      if (frame.type === 'refresh' || frame.type === 'step.new') refresh(liveTags);
      else if (frame.type !== 'pong') refresh(['conversations']);
    }

    const socket: ChatSocket = new ChatSocket(() => openSocket(userId), {
      onOpen() {
        refresh(liveTags);
        void outbox.connect((frame) => socket.send(frame));
      },
      onFrame,
      onClose() {
        outbox.disconnect();
        // A socket cannot say why it failed. This call tells an ended sign-in from a lost network.
        refresh(['account']);
      },
    });
    socket.start();
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') socket.wake();
    });

    return () => {
      returning.remove();
      socket.stop();
      outbox.disconnect();
      clearTimeout(timer);
    };
  }, [dispatch, isOnline, outbox, userId]);

  return outbox;
}
