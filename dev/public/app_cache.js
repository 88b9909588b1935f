// Part of the service worker. It keeps a copy of the app's own code and assets,
// as a phone has its bundle, so that the preview works with the browser offline.
const APP_CACHE_NAME = 'app';
const APP_URL_PATTERN =
  /["'`](\/@vite\/\w+|(?:\.{0,2}|assets)\/[^"'`\s$*]+\.(?:css|m?js|json|png|svg|ttf|wasm)(?:\?[^"'`\s]*)?)["'`]/g;

function findAppUrls(source, sourceUrl) {
  // Outside a build, Vite makes imports absolute; a relative path is a comment.
  const isBuilt = new URL(sourceUrl).pathname.startsWith('/assets/');
  return Array.from(source.matchAll(APP_URL_PATTERN), match => match[1])
    .filter(path => isBuilt || path.startsWith('/'))
    .map(
      path => new URL(path, path.startsWith('.') ? sourceUrl : location.origin),
    )
    .filter(url => url.origin === location.origin)
    .map(url => url.href);
}

async function cacheWithDependencies(cache, url, visitedUrls) {
  if (visitedUrls.has(url)) {
    return;
  }
  visitedUrls.add(url);
  const response = await fetch(url, {priority: 'low'});
  await cache.put(url, response.clone());
  if (/javascript|html/.test(response.headers.get('Content-Type'))) {
    await Promise.all(
      findAppUrls(await response.text(), url).map(appUrl =>
        cacheWithDependencies(cache, appUrl, visitedUrls),
      ),
    );
  }
}

async function cacheApp() {
  const cache = await caches.open(APP_CACHE_NAME);
  await cacheWithDependencies(cache, `${location.origin}/`, new Set());
  return new Response(null, {status: 204});
}

async function respondOffline(request) {
  const response = await caches.match(request.url, {
    cacheName: APP_CACHE_NAME,
    ignoreSearch: request.mode === 'navigate',
    ignoreVary: true,
  });
  return response ?? fetch(request);
}

self.addEventListener('fetch', event => {
  if (new URL(event.request.url).pathname === '/cache-app') {
    event.respondWith(cacheApp());
  } else if (!navigator.onLine) {
    event.respondWith(respondOffline(event.request));
  }
});
