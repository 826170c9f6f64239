// The browser holds the session in an HttpOnly cookie, out of every script's reach.

export async function readToken(): Promise<string | null> {
  return null;
}

export async function storeToken(_token: string | null): Promise<void> {}
