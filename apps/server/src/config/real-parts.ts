import { access, constants, mkdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { stripeProvider } from '../billing/stripe-provider';
import { openDatabase, whyUnreachable } from '../db/database';
import { createLogger } from '../log/logger';
import { smtpMailer } from '../mail/smtp-mailer';
import { diskMediaStore } from '../media/disk-media-store';
import type { ServerParts } from '../parts';
import { type Config, ConfigError } from './config';

/** Also tries the database and the media folder, so that a wrong one is named at the start. */
export async function realParts(config: Config): Promise<ServerParts> {
  await mkdir(config.mediaFolder, { recursive: true })
    .then(() => access(config.mediaFolder, constants.W_OK))
    .catch(() => {
      throw new ConfigError('MEDIA_DIR must be a folder that the server can write to.');
    });
  const db = openDatabase(config.databaseUrl, config.databaseConnections);
  await sql`SELECT 1`.execute(db).catch((error: unknown) => {
    throw new ConfigError(whyUnreachable(config.databaseUrl, error));
  });

  const log = createLogger(config.log);
  if (config.billing === 'none') log.info('Billing is off: every feature is open to every account');
  if (!config.xero) log.info('Xero is off: XERO_CLIENT_ID and XERO_CLIENT_SECRET are not set');
  return {
    ...config.values,
    db,
    // The bundle puts the worker's file beside the main one.
    workers: {
      file: new URL('worker.js', import.meta.url),
      databaseUrl: config.databaseUrl,
      keptReady: 1,
    },
    deletionLog: config.deletionLog,
    log,
    clock: Date.now,
    mailer: smtpMailer(config.smtp),
    billing: config.billing === 'none' ? 'none' : stripeProvider(config.billing, log),
    xero: config.xero && { app: config.xero, databaseUrl: config.databaseUrl },
    media: diskMediaStore(config.mediaFolder),
  };
}
