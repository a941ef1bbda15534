import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { APP_PATH } from '@stockbook/protocol/website';
import { openDatabase, whyUnreachable } from '@stockbook/server/db/database';
import { migrate } from '@stockbook/server/migrations/migrate';
import { watchForShutdown } from '@stockbook/server/shutdown';
import { configuredDatabaseUrl, createDatabaseIfMissing } from './database';
import { DEMO_ACCOUNT, ensureDemoAccount } from './demo/demo-account';
import { createDevServer } from './dev-server';
import { buildServiceWorker, startPhoneApp, whenAnswering } from './phone-app';
import { INBOX_PATH } from './stand-ins/inbox-page';
import { startTiles } from './stand-ins/tiles';
import { buildWebsite } from './website';

// Codes are shown to whoever asks, so the server stays on this machine unless HOST says otherwise.
const host = process.env.HOST || 'localhost';
const port = Number(process.env.PORT || 3000);
const appPort = Number(process.env.APP_PORT || 8081);
const hostName = host === '0.0.0.0' ? 'localhost' : host;
const publicUrl = `http://${hostName}:${port}`;
const appUrl = `http://localhost:${appPort}`;

function stop(why: string): never {
  console.error(why);
  process.exit(1);
}

async function requireFree(wanted: number, setting: string): Promise<void> {
  if (!(wanted >= 1 && wanted <= 65_535)) stop(`${setting} must be a port, from 1 to 65535.`);
  const probe = createServer().listen(wanted, host);
  await once(probe, 'listening').catch(() =>
    stop(`Cannot listen on ${host}:${wanted}. Stop whatever is using it, or set ${setting}.`),
  );
  await once(probe.close(), 'close');
}

await requireFree(port, 'PORT');
await requireFree(appPort, 'APP_PORT');

if (process.env.DATABASE_URL && !URL.canParse(process.env.DATABASE_URL)) {
  stop('DATABASE_URL must be an address like postgres://user:password@host/name.');
}
const databaseUrl = configuredDatabaseUrl();
await createDatabaseIfMissing(databaseUrl).catch((error: unknown) =>
  stop(whyUnreachable(databaseUrl, error)),
);
const db = openDatabase(databaseUrl);
await migrate(db);

const appOrigins = [appUrl, `http://127.0.0.1:${appPort}`, `http://${hostName}:${appPort}`];
const tiles = await startTiles();
const website = {
  folder: fileURLToPath(new URL('../apps/web/dist', import.meta.url)),
  settings: { tiles: { token: tiles.token, apiUrl: tiles.apiUrl } },
};
const server = await createDevServer({ db, publicUrl, appOrigins, website }, databaseUrl);
// The website's links lead to the app on Metro's port.
server.app.get(`${APP_PATH}*`, ({ url }, reply) =>
  reply.redirect(`${appUrl}/${url.slice(APP_PATH.length + 1)}`),
);
await server.app.listen({ host, port });
watchForShutdown(server.app, db);

await buildServiceWorker();
startPhoneApp(appPort, publicUrl, tiles).on('exit', (code) => {
  if (code) stop('The app’s bundler stopped. Its reason is above.');
});
// After the app's bundler has started, since Vite sets NODE_ENV for this process and its children.
await buildWebsite({ outDir: website.folder, watch: {} });
await ensureDemoAccount(server);
await whenAnswering(`${appUrl}/status`);

console.log(`
Stock Book is running. Ctrl-C stops it.

  The app         ${appUrl} (the first load takes a minute to build)
  The website     ${publicUrl} (also the server; reload to see a change)
  Xero stand-in   ${server.xero.url} (the invoices that it has received)
  Demo account    ${DEMO_ACCOUNT.email}, password "${DEMO_ACCOUNT.password}"
  A new account   any email address; its code appears here and at ${publicUrl}${INBOX_PATH}
`);
