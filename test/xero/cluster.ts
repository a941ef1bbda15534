import { createClient } from '@stockbook/protocol/client';
import { startPhoneSession } from '@stockbook/server/auth/sessions';
import { findOrCreateUser } from '@stockbook/server/auth/users';
import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { dropDatabase, siblingUrl } from '../../dev/database';
import { openCluster } from '../support/cluster';
import { fastClock } from '../support/fast-clock';

/** Two server processes that send to the stand-in, and a signed-in phone's way to them. */
export async function startCluster(standIn, startedAt: number) {
  const cluster = await openCluster();
  const { admin, databaseName, databaseUrl, publicUrl } = cluster;
  const [live, dump] = [sql.id(databaseName), sql.id(`${databaseName}_dump`)];
  onTestFinished(async () => {
    await cluster.close();
    await dropDatabase(siblingUrl(databaseUrl, `${databaseName}_dump`));
  });
  const xeroApp = standIn.register(publicUrl);
  async function start(port: number) {
    const server = await cluster.start(port, { xeroApp, startedAt });
    const creates = [];
    server.child.on('message', ({ created }) => created && creates.push(created));
    return { ...server, creates };
  }
  const servers = await Promise.all(cluster.ports.map(start));

  const parts = { ...cluster, clock: fastClock(startedAt) };
  const user = await findOrCreateUser(parts, 'agent@example.com');
  const token = async () => (await startPhoneSession(parts, user.id)).accessToken;
  return {
    servers,
    client: createClient({ serverUrl: publicUrl, fetch, tokens: { token, renew: token } }),
    async restart({ port }) {
      servers.push(await start(port));
    },
    /** Copies the whole database. Gives the function that puts it back under the running servers. */
    async dump() {
      await sql`ALTER DATABASE ${live} ALLOW_CONNECTIONS false`.execute(admin);
      await cluster.cutConnections();
      await sql`CREATE DATABASE ${dump} TEMPLATE ${live}`.execute(admin);
      await sql`ALTER DATABASE ${live} ALLOW_CONNECTIONS true`.execute(admin);
      return async () => {
        await dropDatabase(databaseUrl);
        await sql`ALTER DATABASE ${dump} RENAME TO ${live}`.execute(admin);
      };
    },
  };
}
