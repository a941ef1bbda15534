import { type PostgresPool, type PostgresPoolClient, CompiledQuery } from 'kysely';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

class CopyText {
  constructor(readonly text: string) {}
}

export function quoteForCopy(text: string): string {
  return `"${text.includes('"') ? text.replaceAll('"', '""') : text}"`;
}

/** Adds rows in half the time of an INSERT. `text` is CSV, in which a blank is NULL. */
export function copyQuery(table: string, columns: string[], text: string): CompiledQuery {
  const statement = `COPY "${table}" ("${columns.join('", "')}") FROM STDIN (FORMAT csv)`;
  return CompiledQuery.raw(statement, [new CopyText(text)]);
}

function copyingClient(client: pg.PoolClient): PostgresPoolClient {
  const query = (statement: string, values: unknown[]): Promise<unknown> => {
    const [first] = values;
    if (!(first instanceof CopyText)) return client.query(statement, values);
    return new Promise((resolve, reject) => {
      client
        .query(copyFrom(statement))
        .on('error', reject)
        .on('finish', () => resolve({ rows: [] }))
        .end(first.text);
    });
  };
  return {
    query: query as PostgresPoolClient['query'],
    release: (destroy) => client.release(destroy),
  };
}

/** Kysely keeps its connections to itself, so this is how a `copyQuery` joins a transaction. */
export function withCopy(pool: pg.Pool): PostgresPool {
  return { connect: async () => copyingClient(await pool.connect()), end: () => pool.end() };
}
