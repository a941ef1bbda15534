import { createClient } from '@stockbook/protocol/client';
import { startPhoneSession } from '@stockbook/server/auth/sessions';
import { findOrCreateUser } from '@stockbook/server/auth/users';
import { sql } from 'kysely';
import { onTestFinished, vi } from 'vitest';
import { dropDatabase, siblingUrl } from '../../dev/database';
import { MINUTE_MS } from '../../dev/xero/world';
import { openCluster } from '../support/cluster';
import { PATIENCE } from '../support/patience';

/** Two server processes that send to the stand-in, and a signed-in phone's way to them. */
export async function startCluster(standIn, clock) {
  const cluster = await openCluster();
  const { admin, databaseName, databaseUrl, publicUrl } = cluster;
  const [live, dump] = [sql.id(databaseName), sql.id(`${databaseName}_dump`)];
  onTestFinished(async () => {
    await cluster.close();
    await dropDatabase(siblingUrl(databaseUrl, `${databaseName}_dump`));
  });
  const xeroApp = standIn.register(publicUrl);
  async function start(port: number) {
    const server = await cluster.start(port, { xeroApp, clockFile: clock.file });
    const creates = [];
    server.child.on('message', ({ created }) => created && creates.push(created));
    return { ...server, creates };
  }
  const servers = await Promise.all(cluster.ports.map(start));

  const parts = { ...cluster, clock: clock.now };
  const user = await findOrCreateUser(parts, 'agent@example.com');
  const token = async () => (await startPhoneSession(parts, user.id)).accessToken;
  return {
    servers,
    client: createClient({ serverUrl: publicUrl, fetch, tokens: { token, renew: token } }),
    async restart({ port }) {
      servers.push(await start(port));
    },
    /** Time leaps only between sends, so a slow machine never makes one call last for minutes. */
    async skipWaiting() {
      const sending = sql`
        SELECT FROM pg_locks JOIN pg_database ON oid = database
        WHERE locktype = 'advisory' AND datname = ${databaseName}`;
      if ((await sending.execute(admin)).rows.length === 0) clock.pass(MINUTE_MS / 2);
    },
    /** Copies the whole database. Gives the function that puts it back under the running servers. */
    async dump() {
      await sql`ALTER DATABASE ${live} ALLOW_CONNECTIONS false`.execute(admin);
      // A connection that is just being made escapes the first cut.
      await vi.waitFor(async () => {
        await cluster.cutConnections();
        await sql`CREATE DATABASE ${dump} TEMPLATE ${live}`.execute(admin);
      }, PATIENCE);
      await sql`ALTER DATABASE ${live} ALLOW_CONNECTIONS true`.execute(admin);
      return async () => {
        await dropDatabase(databaseUrl);
        clock.pass(MINUTE_MS);
        await sql`ALTER DATABASE ${dump} RENAME TO ${live}`.execute(admin);
      };
    },
  };
}
