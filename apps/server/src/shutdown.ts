import type { FastifyInstance } from 'fastify';
import type { Database } from './db/database';

/** Under the 30 seconds that most process managers allow before they kill. */
const GRACE_MS = 25_000;

/** Takes no more requests, lets those under way finish, and then ends the process. */
export function shutDownOnSignal(app: FastifyInstance, db: Database): void {
  async function shutDown(): Promise<void> {
    app.log.info('Shutting down');
    setTimeout(() => {
      app.log.error('Work was still under way at the end of the grace period');
      process.exit(1);
    }, GRACE_MS).unref();
    // A kept-alive connection that finishes its request would otherwise hold the server open.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    await app.close();
    await db.destroy();
    process.exit(0);
  }

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      stopping ??= shutDown();
    });
  }
}
