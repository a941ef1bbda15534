import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createServer } from '@stockbook/server/create-server';
import type { Database } from '@stockbook/server/db/database';
import { diskMediaStore } from '@stockbook/server/media/disk-media-store';
import type { ServerParts } from '@stockbook/server/parts';
import type { FastifyInstance } from 'fastify';
import { createDevLogger } from './logger';
import { StandInBilling } from './stand-ins/billing';
import { serveBillingPages } from './stand-ins/billing-pages';
import { serveInboxPage } from './stand-ins/inbox-page';
import { StandInMailer } from './stand-ins/mailer';
import { sourceWorkers } from './workers';
import { startLastingXero } from './xero/lasting-xero';
import type { XeroStandIn } from './xero/start-xero';

const DATA_FOLDER = fileURLToPath(new URL('../.data', import.meta.url));

export interface DevServer {
  app: FastifyInstance;
  parts: ServerParts;
  billing: StandInBilling;
  xero: XeroStandIn;
}

/** Kept in a file, so that a restart signs nobody out. */
function lastingSecret(): string {
  const file = join(DATA_FOLDER, 'secret');
  mkdirSync(DATA_FOLDER, { recursive: true });
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('base64'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

/** The stand-in keeps nothing itself, so it picks up from what it last told the server. */
async function resumeBilling(db: Database, publicUrl: string): Promise<StandInBilling> {
  const billing = new StandInBilling(publicUrl);
  for (const row of await db.selectFrom('subscriptions').selectAll().execute()) {
    const standing = { status: row.status, currentPeriodEnd: row.current_period_end?.getTime() };
    if (row.customer_id) billing.standings.set(row.customer_id, standing);
  }
  return billing;
}

/** The real server, with a stand-in for each outside service. */
export async function createDevServer(
  given: Pick<ServerParts, 'db' | 'publicUrl' | 'appOrigins' | 'website'>,
  databaseUrl: string,
): Promise<DevServer> {
  const mailer = new StandInMailer(({ to, subject }) => console.log(`Email to ${to}: ${subject}`));
  const billing = await resumeBilling(given.db, given.publicUrl);
  const xero = await startLastingXero(join(DATA_FOLDER, 'xero'));
  const parts: ServerParts = {
    ...given,
    workers: { ...sourceWorkers(databaseUrl), keptReady: 1 },
    mailer,
    billing,
    xero: { app: xero.register(given.publicUrl), databaseUrl },
    media: diskMediaStore(join(DATA_FOLDER, 'media')),
    deletionLog: join(DATA_FOLDER, 'deletions.log'),
    clock: Date.now,
    log: createDevLogger(),
    secret: lastingSecret(),
  };
  const { app } = await createServer(parts);
  serveBillingPages(app, billing);
  serveInboxPage(app, mailer);
  return { app, parts, billing, xero };
}
