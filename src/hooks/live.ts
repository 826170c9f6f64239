import { createContext, useEffect, useEffectEvent, useMemo } from 'react';
import { AppState } from 'react-native';
import { apiUrl, authorization } from '@/helpers/client/callRoute';
import { ChatSocket } from '@/helpers/client/ChatSocket';
import { Outbox } from '@/helpers/client/Outbox';
import { userStorage } from '@/helpers/device/userStorage';
import { openWebSocket } from '@/helpers/device/webSocket';
import { socketPath, type ServerFrame } from '@/types/socket';
import { tags, tagsOfStep, type Tag } from '@/types/tags';
import { useIsOnline } from './connection';
import { api } from './store/api';
import { entriesArrived, outboxChanged } from './store/chatSlice';
import { useAppDispatch } from './store/createStore';
import { jobNewsMissed, jobsChanged } from './store/jobNewsSlice';

export const OutboxContext = createContext<Outbox | null>(null);

/** A burst of frames shares one round of fetching. */
const gatherMilliseconds = 150;
const longAbsenceMilliseconds = 5 * 60_000;
const accountCheckMilliseconds = 5000;

async function openSocket(userId: string): Promise<WebSocket> {
  const url = `${apiUrl.replace(/^http/, 'ws')}${socketPath}?frames=all&userId=${userId}`;
  return openWebSocket(url, await authorization());
}

/** A phone app may sleep for days. This says when it is back after more than a few minutes. */
export function useLongAbsence(onReturn: () => void): void {
  const comeBack = useEffectEvent(onReturn);
  useEffect(() => {
    let leftAt = Infinity;
    const returning = AppState.addEventListener('change', (state) => {
      if (Date.now() - leftAt > longAbsenceMilliseconds) comeBack();
      leftAt = state === 'active' ? Infinity : Date.now();
    });
    return () => returning.remove();
  }, []);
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

  useLongAbsence(() => dispatch(api.util.invalidateTags([...tags])));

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
      switch (frame.type) {
        case 'message.new':
          dispatch(entriesArrived([frame.message]));
          return refresh(['conversations']);
        case 'step.new':
          dispatch(entriesArrived([frame.step]));
          return refresh(['conversations', ...tagsOfStep[frame.step.step]]);
        case 'conversation.read':
        case 'error':
          return refresh(['conversations']);
        case 'refresh':
          return refresh(frame.tags);
        case 'jobs.changed':
          return void dispatch(jobsChanged(frame.jobs));
      }
    }

    const socket: ChatSocket = new ChatSocket(() => openSocket(userId), {
      onOpen() {
        // Nobody knows what was missed while no socket was open.
        dispatch(jobNewsMissed());
        refresh(tags);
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

/** Someone with no role yet has no socket, so their app asks whether a team has invited them. */
export function useAccountChecks(isWanted: boolean): void {
  const dispatch = useAppDispatch();
  const isOn = useIsOnline() && isWanted;
  useEffect(() => {
    if (!isOn) return;
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') dispatch(api.util.invalidateTags(['account']));
    }, accountCheckMilliseconds);
    return () => clearInterval(timer);
  }, [dispatch, isOn]);
}
