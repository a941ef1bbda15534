import { inspect } from 'node:util';
import { openDatabase } from '@stockbook/server/db/database';
import { migrate } from '@stockbook/server/migrations/migrate';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { openNodeSqlite } from '../../dev/node-device/node-sqlite';
import { faultySqlite } from '../support/faulty-sqlite';

/* An app or a server that is killed when its migration comes to a statement. */

const [side, address, statement] = process.argv.slice(2);

function dieAt(step: string) {
  if (step.includes(statement)) process.kill(process.pid, 'SIGKILL');
}

if (side === 'phone') {
  const disk = openNodeSqlite(address);
  // With so small a cache, a transaction's pages reach the file before it commits.
  await disk.exec('PRAGMA cache_size = 1');
  await openNodeDevice({ sqlite: faultySqlite(disk, dieAt) });
} else {
  const db = openDatabase(address).withPlugin({
    transformQuery({ node }) {
      dieAt(inspect(node, { depth: null }));
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  await migrate(db).finally(() => db.destroy());
}
