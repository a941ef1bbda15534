import { readFarm } from '@stockbook/device/device';
import { readBalances } from '@stockbook/device/ledger/holdings';
import { readFarmSummary } from '@stockbook/device/store/farm-summary';
import { Ledger } from '@stockbook/domain/ledger/ledger';
import { TABLE_NAMES } from '@stockbook/domain/model/tables';
import { sumOf } from '@stockbook/domain/values/decimal';
import { readRows } from '@stockbook/server/farms/read-rows';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { openNodeSqlite } from '../../dev/node-device/node-sqlite';
import { rowsOnDevice, rowsOnServer } from '../support/backed-up-farm';
import { openPhone } from './phone';

const stampOf = ({ id, updatedAt, updatedBy }) => `${id} ${updatedAt} ${updatedBy}`;
const stampsIn = (rows) => new Set(Object.values(rows).flat().map(stampOf));
const total = (holdings) => sumOf(holdings, ({ quantityMilli }) => quantityMilli);

/** Each farm on the phone. Whatever has happened, its screens and stock must match its rows. */
export async function readPhone({ device }) {
  const stored = await device.store.read((db) => db.all('SELECT 1 FROM farm_copies WHERE live'));
  expect(device.workingSet.farms()).toHaveLength(stored.length);
  const farms = [];
  for (const summary of device.workingSet.farms()) {
    const read = (query) => readFarm(device, summary.farm.id, query);
    const rows = await rowsOnDevice(device, summary.farm.id);
    const balances = await read(readBalances);
    expect(summary).toEqual(await read(readFarmSummary));
    expect(total(balances)).toBe(total(Ledger.replay(rows.transactions).holdings()));
    const queued = await read(({ sql, copy }) =>
      sql.all('SELECT row_id FROM outbox WHERE copy = ? ORDER BY row_id', [copy]),
    );
    farms.push({ rows, balances, queued: queued.map(({ row_id }) => row_id) });
  }
  return farms;
}

export const readBoth = async ({ server, facts }, phone) => ({
  phone: await readPhone(phone),
  server: await rowsOnServer(server, facts.farmId),
});

/** The versions that each of the server's changes wrote. */
async function readChanges({ db }, farmId) {
  const changes = [];
  const writes = db.selectFrom('farm_changes').select('write_id').where('farm_id', '=', farmId);
  for (const { write_id } of await writes.orderBy('change_number', 'desc').execute()) {
    const read = (table) => readRows(db, farmId, table, sql`AND write_id = ${write_id}`);
    changes.push([...stampsIn(await Promise.all(TABLE_NAMES.map(read)))]);
  }
  return changes;
}

/** Runs the operation with no fault, to learn what "absent" and "whole" look like. */
export async function rehearse(scene, operation) {
  const { server, account, facts } = scene;
  await scene.resetServer();
  const phone = await openPhone(openNodeSqlite(scene.image), account.client, facts);
  const before = await readBoth(scene, phone);
  await phone.attempt(operation);
  const after = await readBoth(scene, phone);
  await phone.device.store.close();
  expect(after.phone).not.toEqual(before.phone);
  return { before, after, changes: await readChanges(server, facts.farmId) };
}

/** The server has each of its changes whole or not at all, and the phone drops nothing unsent. */
export function expectWholeChanges(now, { before, changes }) {
  const [had, has] = [before, now].map(({ server }) => stampsIn(server));
  for (const change of changes) {
    const news = change.filter((stamp) => !had.has(stamp));
    expect([[], news]).toContainEqual(news.filter((stamp) => has.has(stamp)));
  }
  const [{ rows, queued }] = now.phone;
  const waiting = Object.values(rows).map((list) => list.filter(({ id }) => queued.includes(id)));
  const safe = new Set([...stampsIn(waiting), ...stampsIn(now.server)]);
  for (const { version } of now.server.revisions) safe.add(stampOf(version));
  expect([...stampsIn(before.phone[0].rows)].filter((stamp) => !safe.has(stamp))).toEqual([]);
}
