import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { APP_BUILD, ROOT } from './build-app';

/** Serves the exported app on a free port, pointed at `serverUrl`. */
export async function hostApp(serverUrl: string) {
  const html = await readFile(join(APP_BUILD, 'index.html'), 'utf8');
  /** A test may add to these before it opens the app. */
  const settings: Record<string, string> = { 'server-url': serverUrl };
  const page = () => {
    const tags = Object.entries(settings).map(
      ([name, value]) => `<meta name="${name}" content="${value}">`,
    );
    return html.replace('</head>', `${tags.join('')}</head>`);
  };
  /** Files that a test hands to the browser, at /test/files/NAME. */
  const files = new Map<string, Uint8Array>();
  const host = fastify({ forceCloseConnections: true });
  await host.register(fastifyStatic, { root: APP_BUILD, index: false });
  await host.register(fastifyStatic, {
    root: join(ROOT, 'node_modules/expo-sqlite/web/wa-sqlite'),
    prefix: '/test/wa-sqlite/',
    decorateReply: false,
  });
  host.get('/test/blank', (_, reply) => reply.type('text/html').send(''));
  host.get<{ Params: { name: string } }>('/test/files/:name', ({ params }) =>
    files.get(params.name),
  );
  host.get('/', (_, reply) => reply.type('text/html').send(page()));
  host.setNotFoundHandler((_, reply) => reply.type('text/html').send(page()));
  const url = await host.listen({ host: '127.0.0.1', port: 0 });
  return { url, files, settings, close: () => host.close() };
}

export type AppHost = Awaited<ReturnType<typeof hostApp>>;
