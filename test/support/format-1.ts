import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { openDatabase } from '@stockbook/server/db/database';
import { migrate } from '@stockbook/server/migrations/migrate';
import { strFromU8, unzipSync } from 'fflate';
import pg from 'pg';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/database';
import { createAccount, startTestServer } from './test-server';

/** An hour after the data was frozen. */
const FROZEN_AT = Date.parse('2026-06-30T12:00:00Z');

const startedAt = Date.now();
export const frozenClock = () => FROZEN_AT + Date.now() - startedAt;

/** One of the data sets that `fixtures/format-1/README.md` describes. */
export function frozen(name: string) {
  const files = unzipSync(
    readFileSync(new URL(`../fixtures/format-1/${name}.zip`, import.meta.url)),
  );
  return {
    files,
    farms: JSON.parse(strFromU8(files['expected.json'])),
    within: (folder: string) =>
      Object.entries(files)
        .filter(([path]) => path.startsWith(`${folder}/`))
        .map(([path, bytes]) => ({ path: path.slice(folder.length + 1), bytes })),
  };
}

/** On a connection of its own, which says nothing of its format, as psql's would. */
export async function runSql(databaseUrl: string, script: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(script).finally(() => client.end());
}

/** Today's server on a dump. `beforeMigrating` is given the database as format 1 left it. */
export async function startFrozenServer(name = 'server', beforeMigrating?) {
  const { files, within } = frozen(name);
  const withoutPsqlCommands = strFromU8(files['dump.sql']).replace(/^\\(un)?restrict .*/gm, '');
  const secret = 'the secret of the format 1 test data, and of nothing else';
  const server = await startTestServer(async ({ databaseUrl }) => {
    await dropDatabase(databaseUrl);
    await createDatabaseIfMissing(databaseUrl);
    await runSql(databaseUrl, withoutPsqlCommands);
    await beforeMigrating?.(databaseUrl);
    const db = openDatabase(databaseUrl, 1);
    await migrate(db).finally(() => db.destroy());
    return { secret, clock: frozenClock };
  });
  for (const { path, bytes } of within('media')) {
    await mkdir(dirname(join(server.mediaFolder, path)), { recursive: true });
    await writeFile(join(server.mediaFolder, path), bytes);
  }
  const { client } = await createAccount(server, { email: 'manager@example.com' });
  return { ...server, client };
}
