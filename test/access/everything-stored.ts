import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { TestServer } from '../support/test-server';

/** A line for each row of every table, and for each media file. Rate limits count any request. */
export async function everythingStored({ db, mediaFolder }: TestServer): Promise<string[]> {
  const lines = [];
  const tables = sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'`;
  for (const { tablename } of (await tables.execute(db)).rows) {
    const { rows } = await sql`SELECT t::text AS row FROM ${sql.table(tablename)} t`.execute(db);
    lines.push(...rows.map(({ row }) => `${tablename} ${row}`));
  }
  for (const entry of await readdir(mediaFolder, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const path = join(entry.parentPath, entry.name);
    lines.push(
      `file ${path} ${createHash('sha256')
        .update(await readFile(path))
        .digest('hex')}`,
    );
  }
  return lines.sort();
}
