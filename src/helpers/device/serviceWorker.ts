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

function kept(path: string): Promise<Response | undefined> {
  return caches.match(path, { cacheName: release, ignoreVary: true });
}

async function keepThisRelease(): Promise<void> {
  await (await caches.open(release)).addAll([page, ...appFiles]);
  await self.skipWaiting();
}

async function dropOtherReleases(): Promise<void> {
  for (const name of await caches.keys()) if (name !== release) await caches.delete(name);
}

self.addEventListener('install', (event) => event.waitUntil(keepThisRelease()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherReleases()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || pathname.startsWith('/api/')) return;
  // The server is asked for the page first, so that a new release shows at the next load.
  if (request.mode === 'navigate')
    event.respondWith(fetch(request).catch(async () => (await kept(page)) ?? Response.error()));
  else if (appFiles.includes(pathname))
    event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
});

export {};
