/* eslint-env serviceworker */
// Lets the browser app open with no connection. Its data is in the store, and
// pictures are in the browser's own cache, as their links stay the same all week.

const cacheName = 'ninefold-app';
const home = self.registration.scope;

/** Keeps a page only once its scripts and styles are kept, then drops those of older releases. */
async function keepRelease(page) {
  const html = await page.clone().text();
  const assets = [...html.matchAll(/"\/app\/([^"]+)"/g)].map(
    ([, path]) => home + path,
  );
  if (!page.ok || assets.length === 0) {
    return;
  }
  const cache = await caches.open(cacheName);
  const kept = (await cache.keys()).map(({url}) => url);
  await cache.addAll(assets.filter(url => !kept.includes(url)));
  await cache.put(home, page);
  const outdated = kept.filter(url => url !== home && !assets.includes(url));
  await Promise.all(outdated.map(url => cache.delete(url)));
}

/** The network comes first, so that a new release shows at the next reload. */
async function openPage(event) {
  const page = await fetch(event.request).catch(() => Response.error());
  if (page.type === 'error' || page.status >= 500) {
    return (await caches.match(home)) ?? page;
  }
  event.waitUntil(keepRelease(page.clone()));
  return page;
}

async function openAsset({request}) {
  return (await caches.match(request, {ignoreVary: true})) ?? fetch(request);
}

self.addEventListener('install', event => {
  event.waitUntil(
    fetch(home)
      .then(keepRelease)
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('fetch', event => {
  if (event.request.url.startsWith(home)) {
    event.respondWith(
      event.request.mode === 'navigate' ? openPage(event) : openAsset(event),
    );
  }
});
