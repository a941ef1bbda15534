import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { APP_PATH, type WebsiteSettings } from '@stockbook/protocol/website';
import { serveApp } from '@stockbook/server/website/app-routes';
import fastify from 'fastify';
import { APP_BUILD, ROOT } from './build-app';

const POLICY = 'content-security-policy';

/** Serves the app as the server does, but on a port of its own, so that a test can cut the API alone. */
export async function hostApp(serverUrl: string) {
  /** A test may add to these before it opens the app. */
  const settings: WebsiteSettings = {};
  /** Files that a test hands to the browser, at /test/files/NAME. */
  const files = new Map<string, Uint8Array>();
  const host = fastify({ forceCloseConnections: true });
  host.addHook('onSend', (_, reply, body, done) => {
    const policy = reply.getHeader(POLICY);
    if (typeof policy !== 'string' || typeof body !== 'string') return done(null, body);
    reply.header(POLICY, policy.replace('connect-src', `connect-src ${serverUrl}`));
    done(null, body.replace('"server-url" content="/"', `"server-url" content="${serverUrl}"`));
  });
  await host.register(serveApp, { folder: APP_BUILD, settings });
  await host.register(fastifyStatic, {
    root: join(ROOT, 'node_modules/expo-sqlite/web/wa-sqlite'),
    prefix: '/test/wa-sqlite/',
    decorateReply: false,
  });
  host.get('/test/blank', (_, reply) => reply.type('text/html').send(''));
  host.get<{ Params: { name: string } }>('/test/files/:name', ({ params }) =>
    files.get(params.name),
  );
  const url = await host.listen({ host: '127.0.0.1', port: 0 });
  return { url, appUrl: url + APP_PATH, files, settings, close: () => host.close() };
}

export type AppHost = Awaited<ReturnType<typeof hostApp>>;
