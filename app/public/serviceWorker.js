/* eslint-env serviceworker */
// Keeps the page and its files, so that the app opens with no connection.
// Data lives in the app's store, and thumbnails in the browser's own cache.

const CACHE = 'ninefold-app';
// On a weak signal the network neither answers nor fails.
const PATIENCE_MS = 4000;
const page = self.registration.scope;

/** Stores the page only after its files, so the stored set always belongs together. */
async function keep(response) {
  if (!response.ok) {
    throw new Error(`The page answered ${response.status}.`);
  }
  const html = await response.clone().text();
  const needed = [...html.matchAll(/(?:src|href)="([^"]+)"/g)].map(
    ([, path]) => new Request(path).url,
  );
  const cache = await caches.open(CACHE);
  const stored = (await cache.keys()).map(({url}) => url);
  await cache.addAll(needed.filter(url => !stored.includes(url)));
  await cache.put(page, response);
  const outdated = stored.filter(url => url !== page && !needed.includes(url));
  await Promise.all(outdated.map(url => cache.delete(url)));
}

async function openPage(event) {
  const stored = await caches.match(page, {ignoreVary: true});
  const response = await new Promise(resolve => {
    fetch(event.request).then(resolve, () => resolve(Response.error()));
    if (stored) {
      setTimeout(() => resolve(Response.error()), PATIENCE_MS);
    }
  });
  if (response.type === 'error' || response.status >= 500) {
    return stored ?? response;
  }
  if (
    response.ok &&
    response.headers.get('Content-Type')?.startsWith('text/html')
  ) {
    event.waitUntil(keep(response.clone()));
  }
  return response;
}

async function openFile({request}) {
  return (await caches.match(request, {ignoreVary: true})) ?? fetch(request);
}

self.addEventListener('install', event => {
  event.waitUntil(
    fetch(page)
      .then(keep)
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('fetch', event => {
  const {mode, url} = event.request;
  if (url.startsWith(page)) {
    event.respondWith(mode === 'navigate' ? openPage(event) : openFile(event));
  }
});
