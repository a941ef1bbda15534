import { userInfo } from 'node:os';
import { FORMAT } from '@stockbook/domain/model/format';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { withCopy } from './copy';
import type { Tables } from './tables';

/** A connection pool, or a transaction on one. */
export type Database = Kysely<Tables>;

const types = new pg.TypeOverrides();
// By default a DATE becomes local midnight, which shifts the day.
types.setTypeParser(pg.types.builtins.DATE, String);
// Every stored figure is a safe integer.
types.setTypeParser(pg.types.builtins.INT8, Number);

/** The address that means to pg what this one means to psql. */
export function asPsqlReads(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  // By itself pg reads only USER, which may be unset.
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  // pg would look for a file of that name. With none named, it trusts the roots that Node does.
  if (url.searchParams.get('sslrootcert') === 'system') {
    url.searchParams.delete('sslrootcert');
    url.searchParams.set('sslmode', 'verify-full');
  }
  return url.href;
}

export function openDatabase(databaseUrl: string, mostConnections = 10): Database {
  const pool = new pg.Pool({
    connectionString: asPsqlReads(databaseUrl),
    max: mostConnections,
    connectionTimeoutMillis: 20_000,
    keepAlive: true,
    types,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it, though its types say void.
    onConnect: (client) => client.query(`SET stockbook.format = ${FORMAT}`),
  });
  // A cut connection fails its own query and leaves the pool. Unheard, it would end the process.
  const carryOn = (): void => undefined;
  pool.on('error', carryOn);
  pool.on('connect', (client) => client.on('error', carryOn));
  return new Kysely({ dialect: new PostgresDialect({ pool: withCopy(pool) }) });
}

/** One line for whoever is starting the server. It leaves out the address's password. */
export function whyUnreachable(databaseUrl: string, error: unknown): string {
  const { host, pathname } = new URL(databaseUrl);
  const { message, code } = error as NodeJS.ErrnoException;
  return `Cannot use PostgreSQL at ${host}${pathname} (${message || String(code)}). Start it, or set DATABASE_URL.`;
}
