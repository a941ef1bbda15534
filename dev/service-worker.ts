// Metro's dev server has no list of the app's files, so this keeps whatever the page loads.
import { clientsClaim } from 'workbox-core';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkFirst } from 'workbox-strategies';

declare const self: { skipWaiting: () => Promise<void> };

const newest = new NetworkFirst({ cacheName: 'app-files', matchOptions: { ignoreVary: true } });

registerRoute(new NavigationRoute((options) => newest.handle({ ...options, request: '/' })));
registerRoute(({ sameOrigin }) => sameOrigin, newest);
clientsClaim();
void self.skipWaiting();
