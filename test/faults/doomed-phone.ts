import { createClient } from '@stockbook/protocol/client';
import { openNodeSqlite } from '../../dev/node-device/node-sqlite';
import { faultySqlite } from '../support/faulty-sqlite';
import { shrinkBatches } from '../support/small-batches';
import { backUp, restore, SAVES } from './operations';
import { openPhone } from './phone';

/* A process that is killed just before or after the first commit that follows `statement`. */

const { path, serverUrl, token, facts, operation, statement, when } = JSON.parse(process.argv[2]);
const lastSteps = [new RegExp(statement), /^COMMIT/, ...(when === 'after' ? [/./] : [])];

const disk = openNodeSqlite(path);
// With so small a cache, a transaction's pages reach the file before it commits.
await disk.exec('PRAGMA cache_size = 1');
const sqlite = faultySqlite(disk, (step) => {
  if (lastSteps[0].test(step)) lastSteps.shift();
  if (lastSteps.length === 0) process.kill(process.pid, 'SIGKILL');
});

shrinkBatches();
const client = createClient({ serverUrl, fetch, tokens: { token: () => token } });
const phone = await openPhone(sqlite, client, facts);
await phone.attempt({ ...SAVES, backUp, restore }[operation]);
await sqlite.all('SELECT 1');
