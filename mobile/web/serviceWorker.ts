// Lets the web app open with no network, and shows its notifications.
declare const self: ServiceWorkerGlobalScope;

/** The build fills these in. */
declare const SHELL_VERSION: string;
declare const SHELL_FILES: string[];

const SHELL = `shell-${SHELL_VERSION}`;
const PICTURES = 'pictures';
const MAX_PICTURES = 600;

self.addEventListener('install', (event) => {
  event.waitUntil(
    (async () => {
      await (await caches.open(SHELL)).addAll(SHELL_FILES);
      await self.skipWaiting();
    })()
  );
});

self.addEventListener('activate', (event) => {
  event.waitUntil(
    (async () => {
      for (const name of await caches.keys())
        if (name !== SHELL && name !== PICTURES) await caches.delete(name);
      await self.clients.claim();
    })()
  );
});

let picturesKept = 0;

async function keepPicture(request: Request, response: Response): Promise<void> {
  const cache = await caches.open(PICTURES);
  await cache.put(request, response);
  // Listing the cache is slow, so trim it only now and then.
  if (picturesKept++ % 50 !== 0) return;
  for (const oldest of (await cache.keys()).slice(0, -MAX_PICTURES)) await cache.delete(oldest);
}

/** A picture's address changes with its content, so a kept one is never stale. */
async function picture(event: FetchEvent): Promise<Response> {
  const kept = await caches.match(event.request, { cacheName: PICTURES });
  if (kept) return kept;
  const response = await fetch(event.request);
  if (response.ok) event.waitUntil(keepPicture(event.request, response.clone()));
  return response;
}

const fromShell = async (path: string, request: Request): Promise<Response> =>
  (await caches.match(path, { cacheName: SHELL, ignoreVary: true })) ?? fetch(request);

const isApiPage = (path: string): boolean => /^\/(health|catalog|openapi\.json)$/.test(path);

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (pathname.startsWith('/pictures/')) event.respondWith(picture(event));
  else if (SHELL_FILES.includes(pathname)) event.respondWith(fromShell(pathname, request));
  else if (request.mode === 'navigate' && !isApiPage(pathname))
    event.respondWith(fromShell('/', request));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    (async () => {
      const [page] = await self.clients.matchAll({ type: 'window' });
      page?.postMessage(event.notification.tag);
      await (page ? page.focus() : self.clients.openWindow('/storage'));
    })()
  );
});

export {};
