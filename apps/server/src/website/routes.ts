import { join } from 'node:path';
import serveFiles from '@fastify/static';
import { getWebsiteSettings } from '@stockbook/protocol/website';
import type { FeatureParts } from '../feature';
import { contentSecurityPolicy } from './policy';

const PAGE_PATHS = ['/', '/app', '/app/*'];

export function serveWebsite({ app, serve, website, log }: FeatureParts): void {
  if (!website) return;
  const { folder, settings } = website;
  if (!settings.tiles) log.info('The website has no satellite photos: MAPBOX_TOKEN is not set');
  if (!settings.monitoring) log.info('The website is not monitored: DD_CLIENT_TOKEN is not set');

  serve(getWebsiteSettings, () => settings);

  // An asset's name holds a hash of its contents.
  void app.register(serveFiles, {
    root: join(folder, 'assets'),
    prefix: '/assets/',
    index: false,
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
  });

  const headers = {
    'content-security-policy': contentSecurityPolicy(settings),
    // Also keeps the page, with whatever it showed, from the back button's cache.
    'cache-control': 'no-store',
  };
  for (const path of PAGE_PATHS) {
    app.get(path, (_request, reply) =>
      reply
        .headers(headers)
        .sendFile('index.html', folder, { cacheControl: false, etag: false, lastModified: false }),
    );
  }
}
