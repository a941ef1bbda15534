import { fork } from 'node:child_process';
import { once } from 'node:events';
import { StorageError } from '@stockbook/device/store/store';
import Database from 'better-sqlite3';
import { expect, test } from 'vitest';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { openNodeSqlite } from '../../dev/node-device/node-sqlite';
import { rowsOnDevice, rowsOnServer } from '../support/backed-up-farm';
import { faultySqlite } from '../support/faulty-sqlite';
import { frozen, runSql } from '../support/format-1';
import { expectOldFigures, expectOldRows } from './compare';
import { frozenFile, updatedPhone, updatedServer } from './support';

async function kill(...where: [side: string, address: string, statement: string]) {
  const script = new URL('doomed-migration.ts', import.meta.url);
  const child = fork(script, where, { execArgv: ['--import', 'tsx'] });
  expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);
}

const phone = frozen('first-phone');

function isUntouched(path) {
  const database = new Database(path);
  const bytes = database.serialize();
  database.close();
  return bytes.equals(phone.files['phone.db']);
}

async function expectOpensWhole(path) {
  const device = await updatedPhone('first-phone', path);
  expectOldRows(await rowsOnDevice(device, phone.farms[0].farmId), phone.farms[0]);
  await expectOldFigures(device, phone.farms[0]);
}

test('an app killed at the end of its migration has format 1 whole, and migrates next time', async () => {
  const path = await frozenFile('first-phone');
  await kill('phone', path, 'COMMIT');
  expect(isUntouched(path)).toBe(true);
  await expectOpensWhole(path);
});

test('wherever the disk fills during a migration, it says so and has changed nothing', async () => {
  const path = await frozenFile('first-phone');
  for (let failAt = 1, failed = ''; failed !== 'COMMIT'; failAt++) {
    let steps = 0;
    const sqlite = faultySqlite(openNodeSqlite(path), (statement) => {
      if ((steps > 0 || statement.includes('BEGIN')) && ++steps === failAt) {
        failed = statement;
        throw new Error('database or disk is full');
      }
    });
    await expect(openNodeDevice({ sqlite })).rejects.toThrow(StorageError);
    await sqlite.close();
    expect(isUntouched(path), failed).toBe(true);
  }
  await expectOpensWhole(path);
});

test('a server killed at the end of its migration has format 1 whole, and migrates next time', async () => {
  const everything = [
    'kysely_migration',
    'farms',
    'farm_changes',
    'transactions',
    'attachments',
    'revisions',
  ]
    .map((table) => `SELECT to_json(t)::text AS row FROM ${table} t`)
    .join(' UNION ALL ');
  const server = await updatedServer('server', async (url) => {
    const read = async () => (await runSql(url, `${everything} ORDER BY 1`)).rows;
    const before = await read();
    await kill('server', url, '100-reshaped-rows');
    expect(await read()).toEqual(before);
  });
  for (const old of frozen('server').farms)
    expectOldRows(await rowsOnServer(server, old.farmId), old);
});
