import type { ClientFrame, ServerFrame } from '@/types/socket';

export interface SocketListener {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  /** Also after an attempt that failed. Another attempt follows by itself. */
  onClose(code?: number): void;
}

const openState = 1;
const firstRetryMilliseconds = 500;
const longestRetryMilliseconds = 30_000;
const silenceMilliseconds = 25_000;
/** A handshake or a ping that takes longer than this means that the socket is dead. */
const answerMilliseconds = 10_000;

/** Doubles with each failure. The jitter keeps clients from all returning at once after a restart. */
export function retryDelay(failures: number, random = Math.random()): number {
  const ceiling = Math.min(firstRetryMilliseconds * 2 ** failures, longestRetryMilliseconds);
  return (ceiling * (1 + random)) / 2;
}

/** Android ignores a close during the handshake, so one that opens after all is closed again. */
function giveUp(socket: WebSocket): void {
  socket.onopen = () => socket.close();
  socket.close();
}

/** Keeps one socket open from `start` until `stop`. */
export class ChatSocket {
  private socket?: WebSocket;
  /** Rises whenever a socket is given up, so that its late events are ignored. */
  private attempt = 0;
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly open: () => Promise<WebSocket>,
    private readonly listener: SocketListener,
    private readonly delayAfter = retryDelay,
  ) {}

  start(): void {
    this.stop();
    const { attempt } = this;
    const whileCurrent =
      <Event>(handle: (event: Event) => void) =>
      (event: Event) =>
        attempt === this.attempt && handle(event);
    this.after(answerMilliseconds, () => this.lose());
    this.open().then(
      (socket) => {
        // A failure also closes the socket, and is handled there.
        socket.onerror = () => {};
        if (attempt !== this.attempt) return giveUp(socket);
        this.socket = socket;
        socket.onopen = whileCurrent(() => {
          this.awaitSignOfLife();
          this.listener.onOpen();
        });
        socket.onmessage = whileCurrent(({ data }) => {
          this.failures = 0;
          this.awaitSignOfLife();
          this.listener.onFrame(JSON.parse(data as string) as ServerFrame);
        });
        socket.onclose = whileCurrent(({ code }) => this.lose(code));
      },
      whileCurrent(() => this.lose()),
    );
  }

  stop(): void {
    this.attempt++;
    clearTimeout(this.timer);
    if (this.socket) giveUp(this.socket);
    this.socket = undefined;
  }

  /** For when the app returns to the front: skips the wait for the next attempt or the next ping. */
  wake(): void {
    if (!this.socket) this.start();
    else if (this.socket.readyState === openState) this.ping();
  }

  send(frame: ClientFrame): void {
    if (this.socket?.readyState === openState) this.socket.send(JSON.stringify(frame));
  }

  private lose(code?: number): void {
    this.stop();
    this.after(this.delayAfter(this.failures++), () => this.start());
    this.listener.onClose(code);
  }

  private awaitSignOfLife(): void {
    this.after(silenceMilliseconds, () => this.ping());
  }

  private ping(): void {
    this.after(answerMilliseconds, () => this.lose());
    this.send({ type: 'ping' });
  }

  private after(milliseconds: number, then: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(then, milliseconds);
  }
}
