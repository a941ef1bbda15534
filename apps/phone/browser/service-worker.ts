// Keeps one whole build of the app, so that it opens with no signal. A newer build is fetched
// beside it, and waits until the page asks for it or every tab has closed.
import { clientsClaim } from 'workbox-core';
import {
  addPlugins,
  createHandlerBoundToURL,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const BUILD: { files: PrecacheEntry[]; pageHash: string; pageScripts: string[] };
declare const self: EventTarget & {
  /** The server sets this, so that a change of its settings brings a new page. */
  settingsHash?: string;
  skipWaiting: () => Promise<void>;
};

const PAGE = 'index.html';

// The page holds its host's settings, so it has no hash to be checked by, as the other files have.
addPlugins([
  {
    async fetchDidSucceed({ request, response }): Promise<Response> {
      if (!request.url.endsWith(PAGE)) return response;
      const page = await response.clone().text();
      if (BUILD.pageScripts.every((script) => page.includes(script))) return response;
      throw new Error('The page is of another build.');
    },
  },
]);
precacheAndRoute([
  { url: PAGE, revision: BUILD.pageHash + (self.settingsHash ?? '') },
  ...BUILD.files,
]);
registerRoute(new NavigationRoute(createHandlerBoundToURL(PAGE)));
clientsClaim();

self.addEventListener('message', () => void self.skipWaiting());
// Format 1 kept its code here.
self.addEventListener('activate', () => void caches.delete('app-files'));
