import type { WebSocket } from '@fastify/websocket';
import { closeCodes, type ServerFrame } from '@/types/socket';
import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import type { NoticeTimer } from '../notices';
import { answerFrame } from './answerFrame';

const framesPerMinute = 600;
/** With this many frames waiting, the socket is no longer read, which slows the sender down. */
const maxWaitingFrames = 32;
/** A client this far behind is cut off. It catches up over HTTP. */
const maxUnsentBytes = 8 * 1024 * 1024;

/** One open socket. It answers frames one at a time, in the order in which they came. */
export class Connection {
  /** Cleared by each heartbeat, and set by any sign of life. */
  isAlive = true;
  private isClosedByUs = false;
  private waitingFrames = 0;
  private lastAnswer = Promise.resolve();
  private window = { endsAt: 0, frames: 0 };

  constructor(
    private readonly ctx: Context,
    private readonly notices: NoticeTimer,
    readonly socket: WebSocket,
    readonly actor: Actor,
    readonly wantsAllFrames: boolean,
  ) {
    socket.on('message', (data: Buffer) => this.receive(data));
    socket.on('pong', () => (this.isAlive = true));
  }

  send(frame: ServerFrame): void {
    this.sendText(JSON.stringify(frame));
  }

  sendText(text: string): void {
    if (this.socket.bufferedAmount > maxUnsentBytes) this.socket.terminate();
    else this.socket.send(text);
  }

  /** Drops the frames that wait, and resolves once the one under way is done. */
  close(code: number, reason: string): Promise<void> {
    this.isClosedByUs = true;
    this.socket.close(code, reason);
    return this.lastAnswer;
  }

  private receive(data: Buffer): void {
    if (this.isClosedByUs) return;
    if (this.isFlooding()) {
      void this.close(closeCodes.tooManyFrames, 'Too many frames. Try again in a minute.');
      return;
    }
    if (++this.waitingFrames >= maxWaitingFrames) this.socket.pause();
    this.lastAnswer = this.lastAnswer.then(() => this.answer(data));
  }

  private isFlooding(): boolean {
    const now = Date.now();
    if (now >= this.window.endsAt) this.window = { endsAt: now + 60_000, frames: 0 };
    return ++this.window.frames > framesPerMinute * (this.ctx.settings.demo?.rateLimitFactor ?? 1);
  }

  private async answer(data: Buffer): Promise<void> {
    try {
      const reply =
        !this.isClosedByUs &&
        (await answerFrame(this.ctx, this.notices, this.actor, data.toString()));
      if (reply) this.send(reply);
    } catch (error) {
      // Storing the frames behind this one would put them ahead of it when it is sent again.
      this.ctx.log.error({ err: error }, 'A message could not be stored');
      void this.close(closeCodes.tryAgain, 'A message was not stored. Connect and send it again.');
    }
    this.isAlive = true;
    if (--this.waitingFrames === 0) this.socket.resume();
  }
}
