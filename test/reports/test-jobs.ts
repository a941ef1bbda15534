import { threadId } from 'node:worker_threads';
import { refuse } from '@stockbook/domain/values/refusal';
import { openDatabase } from '@stockbook/server/db/database';
import { job } from '@stockbook/server/workers/job';
import { runTask } from '@stockbook/server/workers/run-task';
import { type } from 'arktype';
import { sql } from 'kysely';
import { workerData } from 'piscina';

const at = (path, reply = type('object')) => ({ method: 'GET', path, access: 'user', reply });
const PDF = { name: 'Kōwhai.pdf', type: 'application/pdf' };

/** While it runs it holds a lock, by which a test counts the jobs under way. */
const forEver = ({ db }) =>
  db.transaction().execute(async (open) => {
    await sql`SELECT pg_advisory_xact_lock_shared(1)`.execute(open);
    for (;;) await sql`SELECT pg_sleep(0.02)`.execute(open);
  });

export const TEST_JOBS = [
  job(at('/endless-report'), forEver),
  job(at('/endless-file', 'bytes'), forEver),
  job(at('/report'), async ({ userId }) => ({ userId })),
  job(at('/thread'), async () => ({ thread: threadId })),
  // It ends when the test adds a step with no thread.
  job(at('/steps'), async ({ db }) => {
    const step = sql`INSERT INTO steps SELECT ${threadId} FROM pg_sleep(0.02)
      WHERE NOT EXISTS (SELECT 1 FROM steps WHERE thread IS NULL)`;
    while ((await step.execute(db)).numAffectedRows);
    return {};
  }),
  job(at('/refused'), async () => refuse('to', 'A report needs its last day.')),
  job(at('/broken', 'bytes'), async ({ db, write }) => {
    await write(['The first page']);
    await sql`SELECT 1 / 0`.execute(db);
  }),
  // More than the sockets at both ends will hold.
  job(at('/file', 'bytes'), ({ write }) => write([new Uint8Array(20_000_000)]).then(() => PDF)),
];

let db;
export default (task) => runTask(TEST_JOBS, (db ??= openDatabase(workerData, 1)), task);
