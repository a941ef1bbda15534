import type { FastifyInstance } from 'fastify';
import type { Database } from './db/database';
import { isTooOld, TOO_OLD } from './db/format';

/** Under the 30 seconds that most process managers allow before they kill. */
const GRACE_MS = 25_000;
const CHECK_FORMAT_EVERY_MS = 2000;

/**
 * On a signal, or once a later release has migrated the database, takes no more requests, lets
 * those under way finish, and then ends the process.
 */
export function watchForShutdown(app: FastifyInstance, db: Database): void {
  async function shutDown(exitCode: number): Promise<void> {
    app.log.info('Shutting down');
    setTimeout(() => {
      app.log.error('Work was still under way at the end of the grace period');
      process.exit(1);
    }, GRACE_MS).unref();
    // A kept-alive connection that finishes its request would otherwise hold the server open.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    await app.close();
    await db.destroy();
    process.exit(exitCode);
  }

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      stopping ??= shutDown(0);
    });
  }
  async function checkFormat(): Promise<void> {
    if (await isTooOld(db)) {
      app.log.fatal(TOO_OLD);
      stopping ??= shutDown(1);
    }
    if (!stopping) setTimeout(() => void checkFormat(), CHECK_FORMAT_EVERY_MS).unref();
  }
  void checkFormat();
}
