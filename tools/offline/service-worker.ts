import { cacheNames, clientsClaim, setCacheNameDetails } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Filled in by tools/installable.ts. */
declare const RELEASE: { id: string; files: PrecacheEntry[] };

// TypeScript's worker types cannot share a project with the DOM's.
declare const self: {
  registration: ServiceWorkerRegistration;
  clients: { matchAll(): Promise<{ id: string }[]> };
  skipWaiting(): Promise<void>;
};

const PREFIX = 'jeongnang-app';
const HASHED_FILE = /^\/(_expo\/static|assets)\//;
const NOT_A_PAGE = [/^\/(media-url|health)\b/, /^[^?]*\.\w+(\?|$)/];

/** Runs as a tab opens. With no other tab, nothing can still be running an earlier release. */
async function dropEarlierReleases(openingTab: string) {
  const tabs = await self.clients.matchAll();
  if (tabs.some(({ id }) => id !== openingTab)) return;
  const others = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== cacheNames.precache);
  if (self.registration.installing || self.registration.waiting) return;
  await Promise.all(others.map((name) => caches.delete(name)));
}

// Each release has a cache of its own, and takes over as soon as that is whole. No tab is reloaded under its user.
setCacheNameDetails({ prefix: PREFIX, precache: RELEASE.id, suffix: '' });
precacheAndRoute(RELEASE.files);
void self.skipWaiting();
clientsClaim();

// A tab that is open on an earlier release still asks for its screens, which the server no longer has.
registerRoute(
  ({ url, sameOrigin }) => sameOrigin && HASHED_FILE.test(url.pathname),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);

const servePage = createHandlerBoundToURL('/index.html');
registerRoute(
  new NavigationRoute(
    (options) => {
      options.event.waitUntil(dropEarlierReleases(options.event.resultingClientId));
      return servePage(options);
    },
    { denylist: NOT_A_PAGE },
  ),
);
