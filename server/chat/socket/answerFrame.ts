import * as z from 'zod';
import { newMessage, type Message } from '@/types/chat';
import type { ServerFrame } from '@/types/socket';
import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { invalid, Problem, refused } from '../../platform/problems';
import { isParty } from '../access';
import type { NoticeTimer } from '../notices';
import { sendMessage } from '../sendMessage';

const anyFrame = z.looseObject({ type: z.string() });

function parseFrame(text: string): z.infer<typeof anyFrame> | undefined {
  try {
    return anyFrame.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

async function store(
  ctx: Context,
  notices: NoticeTimer,
  actor: Actor,
  frame: unknown,
): Promise<ServerFrame | undefined> {
  if (!isParty(actor)) throw refused('This is only for facilities and radiologists.');
  const { data, error } = newMessage.safeParse(frame);
  if (error)
    throw invalid(error.issues.map(({ path, message }) => ({ field: path.join('.'), message })));
  const earlier = await sendMessage(ctx, actor, data);
  notices.start();
  // A new message reaches its sender with everyone else. A repeat is confirmed to this socket alone.
  return earlier && { type: 'message.new', message: earlier as Message };
}

/** Acts on one frame. It throws only when there is no verdict, as when the database is away. */
export async function answerFrame(
  ctx: Context,
  notices: NoticeTimer,
  actor: Actor,
  text: string,
): Promise<ServerFrame | undefined> {
  const frame = parseFrame(text);
  if (frame?.type === 'ping') return { type: 'pong' };
  try {
    if (frame?.type === 'message.send') return await store(ctx, notices, actor, frame);
    throw new Problem(400, 'Send a JSON object whose type is "message.send" or "ping".');
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    const clientId = typeof frame?.clientId === 'string' ? frame.clientId : undefined;
    return {
      type: 'error',
      clientId,
      status: error.status,
      detail: error.message,
      errors: error.errors,
    };
  }
}
