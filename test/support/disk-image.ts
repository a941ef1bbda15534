import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The bytes of a phone's database, which `openNodeSqlite` opens as a copy. */
export async function diskImage(sqlite) {
  const path = join(tmpdir(), `stockbook-${randomUUID()}.db`);
  await sqlite.run('VACUUM INTO ?', [path]);
  return readFile(path).finally(() => rm(path));
}
