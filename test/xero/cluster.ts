import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createClient } from '@stockbook/protocol/client';
import { startPhoneSession } from '@stockbook/server/auth/sessions';
import { findOrCreateUser } from '@stockbook/server/auth/users';
import { openDatabase } from '@stockbook/server/db/database';
import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { dropDatabase, siblingUrl } from '../../dev/database';
import { freePort } from '../support/free-port';
import { createScratchDatabase } from '../support/scratch-database';
import { fastClock } from './fast-clock';

const SERVER = fileURLToPath(new URL('server-process.ts', import.meta.url));

async function startProcess(settings) {
  const child = fork(SERVER, [JSON.stringify(settings)], { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const kill = async () => child.kill('SIGKILL') && exited;
  onTestFinished(kill);
  const creates = [];
  child.on('message', ({ created }) => created && creates.push(created));
  await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('A server did not start.'))),
  ]);
  return { port: settings.port, creates, kill };
}

/** Two server processes on one database, and a signed-in phone's way to them. */
export async function startCluster(standIn, startedAt: number) {
  const { db, url: databaseUrl, drop } = await createScratchDatabase();
  const admin = openDatabase(siblingUrl(databaseUrl, 'postgres'), 1);
  const name = new URL(databaseUrl).pathname.slice(1);
  const [live, dump] = [sql.id(name), sql.id(`${name}_dump`)];
  const ports = await Promise.all([freePort(), freePort()]);
  const publicUrl = `http://127.0.0.1:${ports[0]}`;
  const mediaFolder = await mkdtemp(join(tmpdir(), 'stockbook-media-'));
  onTestFinished(async () => {
    await dropDatabase(siblingUrl(databaseUrl, `${name}_dump`));
    await Promise.all([drop(), admin.destroy(), rm(mediaFolder, { recursive: true })]);
  });
  const settings = { databaseUrl, publicUrl, mediaFolder, startedAt, secret: randomUUID() };
  const xeroApp = standIn.register(publicUrl);
  const start = (port: number) => startProcess({ ...settings, xeroApp, port });
  const servers = await Promise.all(ports.map(start));

  const parts = { ...settings, db, clock: fastClock(startedAt) };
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
      const sessions = sql`FROM pg_stat_activity WHERE datname = ${name} AND usename = current_user`;
      await sql`SELECT pg_terminate_backend(pid) ${sessions}`.execute(admin);
      await sql`CREATE DATABASE ${dump} TEMPLATE ${live}`.execute(admin);
      await sql`ALTER DATABASE ${live} ALLOW_CONNECTIONS true`.execute(admin);
      return async () => {
        await dropDatabase(databaseUrl);
        await sql`ALTER DATABASE ${dump} RENAME TO ${live}`.execute(admin);
      };
    },
  };
}
