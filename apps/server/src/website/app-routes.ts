import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import serveFiles from '@fastify/static';
import { APP_PATH, type WebsiteSettings } from '@stockbook/protocol/website';
import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { appPolicy } from './policy';

/** Each name under these holds a hash of its file's contents. */
const LASTING = /^(_expo|assets)\//;
const FILE = /^[\w-]+\.(png|ico|json)$/;

function settingTags({ tiles, monitoring }: WebsiteSettings): string {
  return Object.entries({
    'server-url': '/',
    'mapbox-token': tiles?.token,
    'mapbox-url': tiles?.apiUrl,
    'datadog-client-token': monitoring?.clientToken,
    'datadog-application-id': monitoring?.applicationId,
    'datadog-site': monitoring?.site,
    'datadog-env': monitoring?.env,
    'datadog-proxy': monitoring?.proxy,
  })
    .map(([name, value]) => value && `<meta name="${name}" content="${escapeHtml(value)}">`)
    .join('');
}

/** The app's browser build. Its page is given this server's settings, so one build suits any. */
export async function serveApp(
  app: FastifyInstance,
  { folder, settings }: { folder: string; settings: WebsiteSettings },
): Promise<void> {
  await app.register(serveFiles, { root: folder, serve: false, preCompressed: true });
  const read = (name: string): Promise<string> => readFile(join(folder, name), 'utf8');

  // On every file, since a worker goes by the policy that its own script came with.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'content-security-policy': appPolicy(settings), 'cache-control': 'no-cache' });
    done();
  });

  async function page(reply: FastifyReply): Promise<string> {
    const html = await read('index.html');
    reply.type('text/html; charset=utf-8');
    return html.replace('</head>', (end) => settingTags(settings) + end);
  }

  app.get(`${APP_PATH}/service-worker.js`, async (_request, reply) => {
    const script = await read('service-worker.js');
    const hash = createHash('sha256').update(settingTags(settings) + appPolicy(settings));
    reply.type('text/javascript; charset=utf-8').header('service-worker-allowed', APP_PATH);
    return `self.settingsHash = '${hash.digest('hex')}';\n${script}`;
  });

  app.get(APP_PATH, (_request, reply) => page(reply));
  app.get<{ Params: { '*': string } }>(`${APP_PATH}/*`, ({ params: { '*': path } }, reply) => {
    if (LASTING.test(path)) return reply.sendFile(path, { immutable: true, maxAge: '1y' });
    return FILE.test(path) ? reply.sendFile(path) : page(reply);
  });
}
