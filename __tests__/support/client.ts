export interface Reply {
  status: number;
  body: any;
  headers: Headers;
}

/** Calls the HTTP API. `call` gives any reply; the others give the body, and throw on a refusal. */
export class Client {
  user: any;

  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  static async signIn(url: string, email: string, code = '000000') {
    const { token, user } = await new Client(url).post('/auth/verify', { email, code });
    return Object.assign(new Client(url, token), { user });
  }

  async call(method: string, path: string, body?: unknown, headers = {}): Promise<Reply> {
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

  private async succeed(method: string, path: string, body?: unknown) {
    const reply = await this.call(method, path, body);
    if (reply.status !== 200)
      throw new Error(`${method} ${path}: ${reply.status} ${reply.body.detail}`);
    return reply.body;
  }

  get = (path: string) => this.succeed('GET', path);
  post = (path: string, body?: unknown) => this.succeed('POST', path, body);
  put = (path: string, body?: unknown) => this.succeed('PUT', path, body);
  patch = (path: string, body: unknown) => this.succeed('PATCH', path, body);
  delete = (path: string) => this.succeed('DELETE', path);

  /** Every item of a list, page after page. */
  async all(path: string) {
    const items: any[] = [];
    for (let cursor = ''; ;) {
      const page = await this.get(path + cursor);
      items.push(...page.items);
      if (page.nextCursor === null) return items;
      cursor = `${path.includes('?') ? '&' : '?'}cursor=${encodeURIComponent(page.nextCursor)}`;
    }
  }
}
