import type { Dispatch } from '@reduxjs/toolkit';
import * as z from 'zod';
import { isSignOutOwed, readLastUserId, storeLastUserId } from '@/helpers/device/sessionMarks';
import { userStorage } from '@/helpers/device/userStorage';
import { threadEntry } from '@/types/chat';
import { account } from '@/types/me';
import { entriesArrived } from './chatSlice';
import type { AppState } from './createStore';
import { repliesRestored } from './lastRepliesSlice';
import { accountLoaded, signedOut } from './sessionSlice';

const name = 'offline-copy';
const entriesPerThread = 50;
/** For replies, and again for threads. Android cannot read back a value over 2 MB. */
const maxCharacters = 300_000;

const offlineCopy = z.object({
  account,
  clockOffset: z.number(),
  replies: z.array(z.object({ key: z.string(), reply: z.unknown() })),
  threads: z.array(z.array(threadEntry)).catch([]),
});

/** Takes from the front of the list all that fits. */
function withinLimit<Item>(items: Item[]): Item[] {
  let room = maxCharacters;
  return items.filter((item) => {
    const size = JSON.stringify(item).length;
    if (size > room) return false;
    room -= size;
    return true;
  });
}

export async function saveOfflineCopy({ session, lastReplies, chat }: AppState): Promise<void> {
  if (!session.account) return;
  const threads = Object.values(chat.threads)
    .map((entries) => entries.slice(0, entriesPerThread))
    .sort((a, b) => Date.parse(b[0]?.sentAt ?? '') - Date.parse(a[0]?.sentAt ?? ''));
  const copy: z.infer<typeof offlineCopy> = {
    account: session.account,
    clockOffset: session.clockOffset,
    replies: withinLimit(lastReplies),
    threads: withinLimit(threads),
  };
  const userId = session.account.user.id;
  await Promise.all([userStorage(userId).write(name, copy), storeLastUserId(userId)]);
}

export async function dropOfflineCopy(userId: string): Promise<void> {
  await userStorage(userId).remove(name);
}

/** Opens the app as it was left, if it can. The server's answers then replace all of it. */
export async function restoreSession(dispatch: Dispatch): Promise<void> {
  if (await isSignOutOwed()) return void dispatch(signedOut());
  const userId = await readLastUserId();
  const copy = userId ? await userStorage(userId).read(name, offlineCopy) : undefined;
  if (!copy) return;
  dispatch(accountLoaded(copy.account, copy.clockOffset));
  dispatch(repliesRestored(copy.replies));
  for (const entries of copy.threads) dispatch(entriesArrived(entries));
}
