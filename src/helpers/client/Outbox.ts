import { v4 as uuid } from 'uuid';
import { heldMessage, type Draft, type HeldMessage } from '@/types/outbox';
import type { ClientFrame, ServerFrame } from '@/types/socket';
import type { UserStorage } from '../device/userStorage';

const namePrefix = 'held-message/';
const resendMilliseconds = 10_000;

export async function readHeldMessages(storage: UserStorage): Promise<HeldMessage[]> {
  return (await storage.readAll(namePrefix, heldMessage)).sort((a, b) => a.order - b.order);
}

/**
 * Holds each message on the device until the server has it, and sends one at a time, oldest first.
 * The server stores a `clientId` once, so sending again is always safe. Each message has its own
 * key, so browser tabs never overwrite each other's, and any of them may send any message.
 */
export class Outbox {
  private held: HeldMessage[] = [];
  private send?: (frame: ClientFrame) => void;
  private awaited?: { clientId: string; timer: ReturnType<typeof setTimeout> };
  private lastChange = Promise.resolve();

  constructor(
    private readonly storage: UserStorage,
    private readonly onChange: (held: HeldMessage[]) => void,
  ) {}

  /** Takes in what an earlier run or another tab left. */
  load(): Promise<void> {
    return this.change(async () => {});
  }

  /** Resolves once it is safe on the device, and rejects if it could not be put there. */
  add(draft: Draft): Promise<void> {
    return this.enqueue({ ...draft, clientId: uuid() });
  }

  /** Puts a refused message at the end of the queue. */
  retry(message: HeldMessage): Promise<void> {
    return this.enqueue({ ...message, refusal: undefined });
  }

  discard(clientId: string): Promise<void> {
    return this.change(() => this.storage.remove(namePrefix + clientId));
  }

  connect(send: (frame: ClientFrame) => void): Promise<void> {
    this.send = send;
    return this.load();
  }

  disconnect(): void {
    this.send = undefined;
    this.stopAwaiting();
  }

  async receive(frame: ServerFrame): Promise<void> {
    const named = (clientId?: string): HeldMessage | undefined =>
      this.held.find((message) => message.clientId === clientId);
    if (frame.type === 'message.new' && named(frame.message.clientId)) {
      await this.discard(frame.message.clientId);
    } else if (frame.type === 'error' && frame.status !== 429) {
      // One that only came too soon keeps its place, and goes again when its wait is over.
      const message = named(frame.clientId);
      const refusal = frame.errors?.[0]?.message ?? frame.detail;
      if (message) await this.change(() => this.keep({ ...message, refusal }));
    }
  }

  private enqueue(message: Omit<HeldMessage, 'order'>): Promise<void> {
    return this.change(async () => {
      const last = (await readHeldMessages(this.storage)).at(-1);
      await this.keep({ ...message, order: (last?.order ?? 0) + 1 });
    });
  }

  private keep(message: HeldMessage): Promise<void> {
    return this.storage.write(namePrefix + message.clientId, message);
  }

  /** Changes take turns, and each ends by reading what the device now holds. */
  private change(write: () => Promise<void>): Promise<void> {
    const done = this.lastChange.then(async () => {
      await write();
      this.held = await readHeldMessages(this.storage);
      this.onChange(this.held);
      this.sendNext();
    });
    this.lastChange = done.catch(() => {});
    return done;
  }

  private sendNext(): void {
    const next = this.held.find((message) => message.refusal === undefined);
    if (next?.clientId === this.awaited?.clientId) return;
    this.stopAwaiting();
    if (!next || !this.send) return;
    const { conversationId, clientId, body, attachment } = next;
    const timer = setTimeout(() => {
      this.stopAwaiting();
      void this.load();
    }, resendMilliseconds);
    this.awaited = { clientId, timer };
    this.send({
      type: 'message.send',
      conversationId,
      clientId,
      body,
      attachmentRef: attachment?.fileRef,
    });
  }

  private stopAwaiting(): void {
    clearTimeout(this.awaited?.timer);
    this.awaited = undefined;
  }
}
