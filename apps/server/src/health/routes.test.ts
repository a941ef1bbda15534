import { health, readiness } from '@stockbook/protocol/health';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { PATIENCE } from '../../../../test/support/patience';
import { createAccount, startTestServer } from '../../../../test/support/test-server';

test('the server carries on after its database connections are cut', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await Promise.all([createAccount(server, { subscribed: true }), createAccount(server)]);

  const cutInATransaction = server.db.transaction().execute(async (transaction) => {
    await sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database()`.execute(transaction);
  });
  await expect(cutInATransaction).rejects.toThrow();

  expect(await server.anonymous.call(health, {})).toEqual({ status: 'ok' });
  await vi.waitFor(() => server.anonymous.call(readiness, {}), PATIENCE);
  const { rows } = await sql`SELECT '2026-07-01'::date AS day, 5::bigint AS n`.execute(server.db);
  expect(rows).toEqual([{ day: '2026-07-01', n: 5 }]);
});
