type WithHeaders = new (
  url: string,
  protocols: undefined,
  options: { headers: object },
) => WebSocket;

/** React Native's WebSocket takes headers, which keeps the token out of addresses and logs. */
export function openWebSocket(url: string, headers: Record<string, string>): WebSocket {
  return new (WebSocket as unknown as WithHeaders)(url, undefined, { headers });
}
