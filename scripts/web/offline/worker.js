/* global APP_FILES */
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));

// The tab of the first visit needs the stored files too, for screens that it has not opened yet.
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

// Taking over deletes the old version's files, so it happens only when the tab that asks, and is
// about to reload, is the only one.
self.addEventListener('message', (event) => {
  event.waitUntil(
    self.clients.matchAll({ includeUncontrolled: true }).then((tabs) => {
      if (tabs.length === 1) void self.skipWaiting();
    }),
  );
});
