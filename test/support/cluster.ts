import { type ChildProcess, fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { openDatabase } from '@stockbook/server/db/database';
import { sql } from 'kysely';
import { siblingUrl } from '../../dev/database';
import { freePort } from './free-port';
import { createScratchDatabase } from './scratch-database';

const SERVER = fileURLToPath(new URL('server-process.ts', import.meta.url));

export interface ServerProcess {
  port: number;
  url: string;
  child: ChildProcess;
  kill: () => Promise<unknown>;
}

export type Cluster = Awaited<ReturnType<typeof openCluster>>;

const urlAt = (port: number) => `http://127.0.0.1:${port}`;

/** A scratch database, and two ports on which to start real server processes that share it. */
export async function openCluster() {
  const { db, url: databaseUrl, drop } = await createScratchDatabase();
  const admin = openDatabase(siblingUrl(databaseUrl, 'postgres'), 1);
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const ports = await Promise.all([freePort(), freePort()]);
  const mediaFolder = await mkdtemp(join(tmpdir(), 'stockbook-media-'));
  const settings = { databaseUrl, publicUrl: urlAt(ports[0]), mediaFolder, secret: randomUUID() };
  const kills: ServerProcess['kill'][] = [];

  return {
    ...settings,
    db,
    admin,
    databaseName,
    ports,
    async start(port: number, more: object = {}): Promise<ServerProcess> {
      const argument = JSON.stringify({ ...settings, ...more, port });
      const child = fork(SERVER, [argument], { execArgv: ['--import', 'tsx'] });
      const exited = once(child, 'exit');
      const kill = async () => child.kill('SIGKILL') && exited;
      kills.push(kill);
      await Promise.race([
        once(child, 'message'),
        exited.then(() => Promise.reject(new Error('A server did not start.'))),
      ]);
      return { port, url: urlAt(port), child, kill };
    },
    /** Ends every connection to this one database. Gives how many there were. */
    async cutConnections(): Promise<number> {
      const { rows } = await sql`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = ${databaseName} AND usename = current_user`.execute(admin);
      return rows.length;
    },
    async close(): Promise<void> {
      await Promise.all(kills.map((kill) => kill()));
      await Promise.all([drop(), admin.destroy(), rm(mediaFolder, { recursive: true })]);
    },
  };
}
