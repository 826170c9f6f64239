import type { User } from '@/types/accounts';
import type { ProblemBody } from '@/types/contract';
import type { ItemAt, ReplyAt } from './replyTypes';

export interface Reply<Body = any> {
  status: number;
  body: Body;
  headers: Headers;
}

/** Calls the HTTP API. `call` gives any reply; the others give the body, and throw on a refusal. */
export class Client {
  user!: User;

  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  static async signIn(url: string, email: string, code = '000000') {
    const { token, user } = await new Client(url).post('/auth/verify', { email, code });
    return Object.assign(new Client(url, token), { user });
  }

  async call<Method extends string, Path extends string>(
    method: Method,
    path: Path,
    body?: unknown,
    headers = {},
  ): Promise<Reply<ReplyAt<Method, Path> | ProblemBody>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${this.url}/api/v1${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJsonReply = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJsonReply ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  private async succeed<Method extends string, Path extends string>(
    method: Method,
    path: Path,
    body?: unknown,
  ): Promise<ReplyAt<Method, Path>> {
    const reply: Reply = await this.call(method, path, body);
    if (reply.status !== 200)
      throw new Error(`${method} ${path}: ${reply.status} ${reply.body.detail}`);
    return reply.body;
  }

  get = <Path extends string>(path: Path) => this.succeed('GET', path);
  post = <Path extends string>(path: Path, body?: unknown) => this.succeed('POST', path, body);
  put = <Path extends string>(path: Path, body?: unknown) => this.succeed('PUT', path, body);
  patch = <Path extends string>(path: Path, body: unknown) => this.succeed('PATCH', path, body);
  delete = <Path extends string>(path: Path) => this.succeed('DELETE', path);

  /** Every item of a list, page after page. */
  async all<Path extends string>(path: Path) {
    const items: ItemAt<Path>[] = [];
    for (let cursor = ''; ;) {
      const page = await this.get(path + cursor);
      items.push(...page.items);
      if (page.nextCursor === null) return items;
      cursor = `${path.includes('?') ? '&' : '?'}cursor=${encodeURIComponent(page.nextCursor)}`;
    }
  }
}
