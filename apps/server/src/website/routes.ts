import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import serveFiles from '@fastify/static';
import { getWebsiteSettings } from '@stockbook/protocol/website';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FeatureParts } from '../feature';
import { isNavigation } from '../http/notice-page';
import { serveApp } from './app-routes';
import { websitePolicy } from './policy';

const PAGE_PATHS = ['/', '/app', '/app/*'];

/** Addresses that a person might type, and where each leads. */
const GUESSES: [RegExp, string][] = [
  [/^\/((log|sign)[-_]?(in|on|up|out)|register|home|dashboard|index\.html?)\/?(\?|$)/i, '/'],
  [/^\/farms\/?(\?|$)/i, '/app/farms'],
  [/^\/(account|subscription|subscribe|billing)\/?(\?|$)/i, '/app/subscription'],
];

/** On the API's own paths a program gets JSON, whatever it says that it accepts. */
function wantsPage(request: FastifyRequest): boolean {
  if (request.method !== 'GET') return false;
  return request.is404
    ? Boolean(request.headers.accept?.includes('text/html'))
    : isNavigation(request);
}

export function serveWebsite({ app, serve, website, log }: FeatureParts): void {
  if (!website) return;
  const { folder, appFolder, settings } = website;
  if (!settings.tiles) log.info('The website has no satellite photos: MAPBOX_TOKEN is not set');
  if (!settings.monitoring) log.info('The website is not monitored: DD_CLIENT_TOKEN is not set');

  serve(getWebsiteSettings, () => settings);
  if (appFolder) void app.register(serveApp, { folder: appFolder, settings });

  // An asset's name holds a hash of its contents.
  void app.register(serveFiles, {
    root: join(folder, 'assets'),
    prefix: '/assets/',
    index: false,
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
    decorateReply: false,
  });

  const headers = {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': websitePolicy(settings),
    // Also keeps the page, with whatever it showed, from the back button's cache.
    'cache-control': 'no-store',
  };
  const sendPage = async (reply: FastifyReply): Promise<FastifyReply> =>
    reply.headers(headers).send(await readFile(join(folder, 'index.html')));
  for (const path of PAGE_PATHS) app.get(path, (_request, reply) => sendPage(reply));

  app.addHook('onRequest', async (request, reply) => {
    if (!wantsPage(request)) return;
    const [, meant] = GUESSES.find(([guess]) => guess.test(request.url)) ?? [];
    if (meant) return reply.redirect(meant);
    if (request.is404) return sendPage(reply.code(404));
  });
}
