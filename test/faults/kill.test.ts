import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openNodeSqlite } from '../../dev/node-device/node-sqlite';
import { backedUpFarm, writeRecords } from '../backup/support';
import { rowsOnDevice, rowsOnServer } from '../support/backed-up-farm';
import { openCluster } from '../support/cluster';
import { backUp, restore, SAVES } from './operations';
import { expectWholeChanges, readBoth, rehearse } from './outcomes';
import { openPhone } from './phone';
import { sceneForFile } from './scene';

const DOOMED_PHONE = fileURLToPath(new URL('doomed-phone.ts', import.meta.url));
const scene = sceneForFile();

/** Opens the file that a process left when it was killed. */
async function phoneKilledIn(moment) {
  const { server, account, facts } = scene;
  await scene.resetServer();
  const folder = await mkdtemp(join(tmpdir(), 'stockbook-phone-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'account.db');
  await writeFile(path, scene.image);
  const settings = { ...moment, path, facts, serverUrl: server.url, token: account.accessToken };
  const child = fork(DOOMED_PHONE, [JSON.stringify(settings)], { execArgv: ['--import', 'tsx'] });
  expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);
  const phone = await openPhone(openNodeSqlite(path), account.client, facts);
  onTestFinished(() => phone.device.store.close());
  const health = await phone.device.store.read((db) => db.all('PRAGMA integrity_check'));
  expect(health).toEqual([{ integrity_check: 'ok' }]);
  return phone;
}

describe.each(['before', 'after'])('an app killed just %s it commits', (when) => {
  test.each([
    ['a sale', SAVES['a sale'], 'INTO outbox'],
    ['restore', restore, 'SET live = 1'],
  ])('%s has all of it or none', async (operation, run, statement) => {
    const rehearsal = await rehearse(scene, run);
    const phone = await phoneKilledIn({ operation, statement, when });
    expect(await readBoth(scene, phone)).toEqual(rehearsal[when]);
    await phone.attempt(run);
    expect(await readBoth(scene, phone)).toEqual(rehearsal.after);
  });

  test('an acknowledgement goes on from there', async () => {
    const rehearsal = await rehearse(scene, backUp);
    const phone = await phoneKilledIn({
      operation: 'backUp',
      statement: 'DELETE FROM outbox',
      when,
    });
    expectWholeChanges(await readBoth(scene, phone), rehearsal);
    await phone.attempt(backUp);
    expect(await readBoth(scene, phone)).toEqual(rehearsal.after);
  });
});

test('a server killed with a batch half written keeps none of it, and the next takes it all', async () => {
  const cluster = await openCluster();
  onTestFinished(cluster.close);
  const server = await cluster.start(cluster.ports[0]);
  const farm = await backedUpFarm({ url: server.url, parts: { ...cluster, clock: Date.now } });
  const before = await rowsOnServer(cluster, farm.farmId);
  await writeRecords(farm, 5);

  // A batch numbers its change last, so this lock stops it with its rows written.
  await cluster.db.transaction().execute(async (holder) => {
    await sql`LOCK farm_changes IN SHARE MODE`.execute(holder);
    const run = farm.backUp();
    const blocked = sql`SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))`;
    while ((await blocked.execute(holder)).rows.length === 0);
    await server.kill();
    expect(await run).toMatchObject({ status: 'failed', sent: { records: 0 } });
  });
  expect(await rowsOnServer(cluster, farm.farmId)).toEqual(before);

  await cluster.start(server.port);
  expect(await farm.backUp()).toMatchObject({ status: 'ok', sent: { records: 5 } });
  expect(await rowsOnServer(cluster, farm.farmId)).toEqual(
    await rowsOnDevice(farm.device, farm.farmId),
  );
});
