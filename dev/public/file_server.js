// A service worker that gives stored files URLs, as file:// does on a phone.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', event =>
  event.waitUntil(self.clients.claim()),
);

self.addEventListener('fetch', event => {
  if (new URL(event.request.url).pathname.startsWith('/private-files/')) {
    event.respondWith(
      caches
        .match(event.request.url)
        .then(response => response ?? new Response(null, {status: 204})),
    );
  }
});

self.importScripts('app_cache.js');
