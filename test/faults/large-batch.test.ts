import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { backedUpFarm, serverForFile, writeRecords } from '../backup/support';
import { rowsOnServer } from '../support/backed-up-farm';

const server = serverForFile();

test.each([
  ['runs out of room', 'RAISE disk_full', 'unavailable'],
  ['is shut down', 'PERFORM pg_terminate_backend(pg_backend_pid())', 'serverFault'],
])(
  'a database that %s while a large batch is still arriving keeps none of it',
  async (_, fault, code) => {
    server.app.log.level = 'silent';
    const farm = await backedUpFarm(server);
    await writeRecords(farm, 200, { notes: 'x'.repeat(4000) });
    const run = (script) => sql.raw(script).execute(server.db);
    await run(`
    CREATE FUNCTION fault() RETURNS trigger LANGUAGE plpgsql AS $$BEGIN ${fault}; END$$;
    CREATE TRIGGER fault BEFORE INSERT ON transactions FOR EACH ROW EXECUTE FUNCTION fault()`);
    expect(await farm.backUp()).toMatchObject({ status: 'failed', error: { code } });
    expect((await rowsOnServer(server, farm.farmId)).transactions).toHaveLength(1);

    await run('DROP FUNCTION fault CASCADE');
    expect(await farm.backUp()).toMatchObject({ status: 'ok', sent: { records: 200 } });
  },
);
