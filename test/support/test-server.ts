import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Subscription } from '@stockbook/protocol/billing';
import { createClient, type Fetch } from '@stockbook/protocol/client';
import { rotateTokens, startPhoneSession } from '@stockbook/server/auth/sessions';
import { findOrCreateUser } from '@stockbook/server/auth/users';
import { createServer } from '@stockbook/server/create-server';
import { diskMediaStore } from '@stockbook/server/media/disk-media-store';
import type { ServerParts } from '@stockbook/server/parts';
import { createDevLogger } from '../../dev/logger';
import { StandInBilling } from '../../dev/stand-ins/billing';
import { serveBillingPages } from '../../dev/stand-ins/billing-pages';
import { StandInMailer } from '../../dev/stand-ins/mailer';
import { sourceWorkers } from '../../dev/workers';
import { freePort } from './free-port';
import { createScratchDatabase } from './scratch-database';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

type Overrides = Partial<ServerParts>;

/** The real server, listening on loopback, with a scratch database and the stand-ins. */
export async function startTestServer(
  overrides:
    Overrides | ((at: { url: string; databaseUrl: string }) => Overrides | Promise<Overrides>) = {},
) {
  const { db, url: databaseUrl, drop } = await createScratchDatabase();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const mailer = new StandInMailer();
  const billing = new StandInBilling(url);
  const mediaFolder = await mkdtemp(join(tmpdir(), 'stockbook-media-'));
  const parts: ServerParts = {
    db,
    workers: sourceWorkers(databaseUrl),
    mailer,
    billing,
    media: diskMediaStore(mediaFolder),
    deletionLog: `${mediaFolder}.deletions`,
    clock: Date.now,
    log: createDevLogger(),
    secret: randomUUID(),
    publicUrl: url,
    appOrigins: [/^http:\/\/(localhost|127\.0\.0\.1):\d+$/],
    ...(typeof overrides === 'function' ? await overrides({ url, databaseUrl }) : overrides),
  };
  const { app, routes } = await createServer(parts);
  serveBillingPages(app, billing);
  await app.listen({ host: '127.0.0.1', port });

  async function close() {
    app.server.closeAllConnections();
    await app.close();
    await drop();
    await rm(mediaFolder, { recursive: true, force: true });
    await rm(`${mediaFolder}.deletions`, { force: true });
  }
  const anonymous = createClient({ serverUrl: url, fetch });
  return {
    url,
    databaseUrl,
    mediaFolder,
    db,
    app,
    routes,
    parts,
    mailer,
    billing,
    anonymous,
    close,
  };
}

/** A signed-in account, made without the emailed code. `clientWith` takes a faulty network. */
export async function createAccount(
  server: Pick<TestServer, 'url' | 'parts'>,
  { email = `${randomUUID()}@example.com`, subscribed = false } = {},
) {
  const user = await findOrCreateUser(server.parts, email);
  if (subscribed) await setSubscription(server, user.id, 'active');
  let held = await startPhoneSession(server.parts, user.id);
  const tokens = {
    token: async () => held.accessToken,
    renew: async () => (held = await rotateTokens(server.parts, held.refreshToken)).accessToken,
  };
  const clientWith = (fetch: Fetch) => createClient({ serverUrl: server.url, fetch, tokens });
  return { ...user, ...held, client: clientWith(fetch), clientWith };
}

export async function setSubscription(
  server: Pick<TestServer, 'parts'>,
  userId: string,
  status: Subscription['status'],
) {
  await server.parts.db
    .insertInto('subscriptions')
    .values({ user_id: userId, status })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ status }))
    .execute();
}
