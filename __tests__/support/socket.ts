import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import type { Client } from './client';

export function socketUrl(url: string, query = '') {
  return `${url.replace('http', 'ws').replace('localhost', '127.0.0.1')}/api/v1/socket${query}`;
}

export function newSocket({ url, token }: Pick<Client, 'url' | 'token'>, query = '') {
  return new WebSocket(socketUrl(url, query), { headers: { authorization: `Bearer ${token}` } });
}

/** A socket that records what it receives. */
export class TestSocket {
  readonly frames: any[] = [];
  readonly closed: Promise<number>;

  constructor(readonly socket: WebSocket) {
    socket.on('message', (data) => this.frames.push(JSON.parse(String(data))));
    this.closed = new Promise((resolve) => socket.on('close', resolve));
  }

  static async open(client: Pick<Client, 'url' | 'token'>, query = '') {
    const opened = new TestSocket(newSocket(client, query));
    await once(opened.socket, 'open');
    return opened;
  }

  ofType(type: string) {
    return this.frames.filter((frame) => frame.type === type);
  }

  get bodies() {
    return this.ofType('message.new').map((frame) => frame.message.body);
  }

  send(conversationId: string, body: string, more = {}) {
    const frame = { type: 'message.send', conversationId, clientId: randomUUID(), body, ...more };
    this.socket.send(JSON.stringify(frame));
    return frame.clientId;
  }

  /** Resolves with the first frame that fits, among those from `since` on. */
  async waitFor(fits: (frame: any) => boolean, since = 0) {
    const signal = AbortSignal.timeout(60_000);
    for (;;) {
      const frame = this.frames.slice(since).find(fits);
      if (frame) return frame;
      await once(this.socket, 'message', { signal });
    }
  }

  /** Sends a message, and gives the frame that confirms or refuses it. */
  say(conversationId: string, body: string, more = {}) {
    const since = this.frames.length;
    const clientId = this.send(conversationId, body, more);
    return this.waitFor((frame) => (frame.message ?? frame).clientId === clientId, since);
  }
}

/** Sends messages as someone, to set a scene. */
export async function say(client: Client, conversationId: string, ...bodies: string[]) {
  const sender = await TestSocket.open(client);
  for (const body of bodies) await sender.say(conversationId, body);
  sender.socket.close();
}
