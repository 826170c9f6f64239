// Stands in for React Native's Networking module, and sends over real sockets. All that is above it
// is what a phone runs: axios's browser build, XMLHttpRequest and FormData.
import { randomUUID } from 'node:crypto';
import { request, type ClientRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { DeviceEventEmitter } from 'react-native';

type Headers = Record<string, string> | [string, string][];

const underWay = new Map<number, ClientRequest>();
let lastId = 0;
let isSwitchedOff = false;

const pairsOf = (headers: Headers) => (Array.isArray(headers) ? headers : Object.entries(headers));

function emit(name: string, ...args: unknown[]) {
  DeviceEventEmitter.emit(name, args);
}

/** Reads each file from the device, as the native side does. */
function multipart(parts, boundary: string) {
  const { File } = jest.requireActual('expo-file-system');
  const pieces = parts.flatMap(({ headers, string, uri }) => [
    `--${boundary}\r\n`,
    ...pairsOf(headers).map(([name, value]) => `${name}: ${value}\r\n`),
    '\r\n',
    string ?? new File(uri).bytesSync(),
    '\r\n',
  ]);
  return Buffer.concat([...pieces, `--${boundary}--\r\n`].map((piece) => Buffer.from(piece)));
}

function send(id: number, { method, url, headers: given, data, responseType, timeout }) {
  const headers = Object.fromEntries(pairsOf(given));
  const boundary = randomUUID();
  if (data.formData) headers['content-type'] = `multipart/form-data; boundary=${boundary}`;
  const outgoing = request(url, { method, headers });
  underWay.set(id, outgoing);

  const tell = (name: string, ...args: unknown[]) => underWay.has(id) && emit(name, id, ...args);
  function complete(error: Error | null, isTimeout = false) {
    tell('didCompleteNetworkResponse', error?.message, isTimeout);
    underWay.delete(id);
  }

  outgoing.on('error', complete).setTimeout(timeout, () => {
    complete(new Error('The request timed out.'), true);
    outgoing.destroy();
  });
  outgoing.on('response', (reply) => {
    tell('didReceiveNetworkResponse', reply.statusCode, reply.headers, url);
    buffer(reply).then((bytes) => {
      tell('didReceiveNetworkData', bytes.toString(responseType === 'base64' ? 'base64' : 'utf8'));
      complete(null);
    }, complete);
  });
  try {
    if (isSwitchedOff) throw new Error('The network is off.');
    const body = data.formData ? multipart(data.formData, boundary) : (data.string ?? '');
    const size = Buffer.byteLength(body);
    // Phones state every body's length. Node does not for a DELETE.
    if (size > 0) outgoing.setHeader('content-length', size);
    outgoing.end(body, () => tell('didSendNetworkData', size, size));
  } catch (error) {
    outgoing.destroy(error as Error);
  }
}

function abortRequest(id: number) {
  const outgoing = underWay.get(id);
  underWay.delete(id);
  outgoing?.destroy();
}

/** Every call fails from now on, so that none is left waiting for its timeout. */
export function switchOff() {
  isSwitchedOff = true;
  for (const outgoing of underWay.values()) outgoing.destroy(new Error('The network is off.'));
}

export const ios = {
  abortRequest,
  sendRequest(query, onId: (id: number) => void) {
    onId(++lastId);
    send(lastId, query);
  },
};

export const android = {
  abortRequest,
  sendRequest: (method, url, id, headers, data, responseType, _isIncremental, timeout) =>
    send(id, { method, url, headers, data, responseType, timeout }),
};
