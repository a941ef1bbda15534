import { readFile } from 'node:fs/promises';
import { FORMAT } from '@stockbook/domain/model/format';
import { sql } from 'kysely';
import Database from 'better-sqlite3';
import { expect, test } from 'vitest';
import { openNodeDevice } from '../../dev/node-device/node-device';
import { backedUpFarm, serverForFile } from '../backup/support';
import { rowsOnDevice } from '../support/backed-up-farm';
import { frozenFile, updatedPhone } from './support';

const server = serverForFile();

test('a store that is newer than the app says to update it, and is left as it is', async () => {
  const path = await frozenFile('first-phone');
  new Database(path).exec(`PRAGMA user_version = ${FORMAT + 1}`).close();
  const before = await readFile(path);
  await expect(updatedPhone('first-phone', path)).rejects.toThrow(/^Update the app/);
  expect(before.equals(new Database(path, { readonly: true }).serialize())).toBe(true);
});

test('a record of an unknown kind says to update the app, and changes nothing', async () => {
  const { farmId, device, backUp, record, anotherPhone } = await backedUpFarm(server);
  const behind = await anotherPhone();
  const { id } = await record('2026-04-01', 'death', 1);
  await backUp(device);
  await sql`UPDATE transactions SET kind = 'shearing' WHERE id = ${id}`.execute(server.db);

  const before = await rowsOnDevice(behind, farmId);
  expect((await backUp(behind)).error.message).toMatch(/^Update the app/);
  expect(await rowsOnDevice(behind, farmId)).toEqual(before);
  await expect(anotherPhone()).rejects.toThrow(/^Update the app/);
});

test('a fault in the app is not blamed on storage, and writes nothing', async () => {
  const { store } = await openNodeDevice();
  const faulty = store.write(async (sqlite) => {
    await sqlite.run(`INSERT INTO settings VALUES ('half', '1')`);
    throw new TypeError('Not the disk');
  });
  await expect(faulty).rejects.toThrow(TypeError);
  expect(
    await store.read((sqlite) => sqlite.all(`SELECT 1 FROM settings WHERE key = 'half'`)),
  ).toEqual([]);
});
