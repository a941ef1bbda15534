/* global self, caches */

// Keeps the app's own files, so that it starts in a browser with no connection.
const CACHE = 'app-files';
const APP_FILE = /^\/(_expo|assets)\/|\.(bundle|wasm)$/;
const NEVER_CHANGES = /[.-][0-9a-f]{32}\./;

function isAppFile(address) {
  const { origin, pathname } = new URL(address);
  return origin === self.location.origin && APP_FILE.test(pathname);
}

async function load(request, key) {
  const cache = await caches.open(CACHE);
  const kept = await cache.match(key, { ignoreVary: true });
  if (kept && NEVER_CHANGES.test(key)) return kept;
  try {
    const response = await fetch(request);
    // With a full disk the app still runs, from the network.
    if (response.ok) await cache.put(key, response.clone()).catch(() => undefined);
    return response;
  } catch {
    return kept ?? Response.error();
  }
}

self.addEventListener('install', (event) => {
  event.waitUntil(load('/', '/').then(() => self.skipWaiting()));
});

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

// The page sends the addresses of the files that it loaded before this worker took charge.
self.addEventListener('message', (event) => {
  if (isAppFile(event.data)) event.waitUntil(load(event.data, event.data));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET') return;
  if (isAppFile(request.url)) event.respondWith(load(request, request.url));
  else if (request.mode === 'navigate') event.respondWith(load('/', '/'));
});
