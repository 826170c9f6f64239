/** The browser sends the session cookie by itself. */
export function openWebSocket(url: string, _headers: Record<string, string>): WebSocket {
  return new WebSocket(url);
}
