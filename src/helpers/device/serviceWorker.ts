// Runs as the web app's service worker. It keeps the app's own files, and never a reply of the API.

/** The build fills these in. */
declare const appFiles: string[];
declare const release: string;

interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(reply: Promise<Response>): void;
}

declare const self: {
  location: Location;
  skipWaiting(): Promise<void>;
  addEventListener(name: string, listener: (event: WorkerEvent) => void): void;
};

const page = '/index.html';
const serversOwnPages = /^\/(api|public|privacy)\b/;
const badGateway = 502;

function cached(path: string): Promise<Response | undefined> {
  return caches.match(path, { cacheName: release, ignoreVary: true });
}

async function keepThisRelease(): Promise<void> {
  await (await caches.open(release)).addAll([page, ...appFiles]);
  // During a deployment the page may come from another release. The browser tries again later.
  const scripts = (await (await cached(page))?.text())?.match(/\/_expo\/[^"]+/g);
  if (!scripts?.every((script) => appFiles.includes(script)))
    throw new Error('The page is of another release.');
  await self.skipWaiting();
}

/** The server is asked first, so that a new release shows at the next load. */
async function openPage(request: Request): Promise<Response> {
  const reply = await fetch(request).catch(() => undefined);
  const isAnswered = reply && reply.status < badGateway;
  return isAnswered ? reply : ((await cached(page)) ?? reply ?? Response.error());
}

async function dropOtherReleases(): Promise<void> {
  for (const name of await caches.keys()) if (name !== release) await caches.delete(name);
}

self.addEventListener('install', (event) => event.waitUntil(keepThisRelease()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherReleases()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || serversOwnPages.test(pathname)) return;
  if (request.mode === 'navigate') event.respondWith(openPage(request));
  else if (appFiles.includes(pathname))
    event.respondWith(cached(pathname).then((file) => file ?? fetch(request)));
});

export {};
