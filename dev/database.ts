import { existsSync } from 'node:fs';
import { type Database, openDatabase, asPsqlReads } from '@stockbook/server/db/database';
import { sql } from 'kysely';

const DEBIAN_SOCKETS = '/var/run/postgresql';
const NO_SUCH_DATABASE = '3D000';

/** DATABASE_URL, or else the local PostgreSQL, by its socket where that needs no password. */
export function configuredDatabaseUrl(): string {
  const local = existsSync(`${DEBIAN_SOCKETS}/.s.PGSQL.5432`)
    ? `postgres://localhost/stockbook?host=${DEBIAN_SOCKETS}`
    : 'postgres://localhost/stockbook';
  return asPsqlReads(process.env.DATABASE_URL || local);
}

/** Another database on the same server. */
export function siblingUrl(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

async function connected(url: string, work: (db: Database) => Promise<unknown>): Promise<void> {
  const db = openDatabase(url, 1);
  await work(db).finally(() => db.destroy());
}

const nameIn = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await connected(url, (db) => sql`SELECT 1`.execute(db));
  } catch (error) {
    if ((error as { code?: string }).code !== NO_SUCH_DATABASE) throw error;
    await connected(siblingUrl(url, 'postgres'), (db) =>
      sql`CREATE DATABASE ${sql.id(nameIn(url))} ENCODING 'UTF8' TEMPLATE template0`.execute(db),
    );
  }
}

export function dropDatabase(url: string): Promise<void> {
  return connected(siblingUrl(url, 'postgres'), (db) =>
    sql`DROP DATABASE IF EXISTS ${sql.id(nameIn(url))} WITH (FORCE)`.execute(db),
  );
}
