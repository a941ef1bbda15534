import { backUpFarm } from '@stockbook/device/backup/back-up-farm';
import { restoreFarm } from '@stockbook/device/backup/restore-farm';
import { openFarm, readFarm } from '@stockbook/device/device';
import { readTable } from '@stockbook/device/store/rows';
import { TABLE_NAMES } from '@stockbook/domain/model/tables';
import { readRows } from '@stockbook/server/farms/read-rows';
import { sql } from 'kysely';
import { openNodeDevice } from '../../dev/node-device/node-device';

/** Another phone of the account, with the farm restored onto it and open. */
export async function restoredPhone(client, farmId, parts = {}) {
  const device = await openNodeDevice(parts);
  await restoreFarm(device, client, farmId);
  await openFarm(device, farmId);
  return device;
}

/** Twice round, so that each has what the last one sent. */
export async function syncAll(client, farmId, ...devices) {
  for (const device of [...devices, ...devices]) {
    const { error } = await backUpFarm(device, client, farmId);
    if (error) throw new Error(error.message);
  }
}

const byId = (a, b) => (a.id < b.id ? -1 : 1);

async function everyTable(read) {
  const tables = {};
  for (const table of TABLE_NAMES) {
    tables[table] = (await read(table)).sort(byId);
  }
  return tables;
}

export const rowsOnDevice = (device, farmId) =>
  readFarm(device, farmId, (farm) => everyTable((table) => readTable(farm, table)));

export const rowsOnServer = ({ db }, farmId) => everyTable((table) => readRows(db, farmId, table));

/** The summary and balances that Home draws from. */
export const stockShown = ({ workingSet }, farmId) => ({
  summary: workingSet.farms().find(({ farm }) => farm.id === farmId),
  balances: workingSet.list(farmId, 'balances').toSorted(byId),
});

const COPIED_COLUMNS = sql`
  SELECT attrelid::regclass::text AS name, array_agg(attname::text ORDER BY attnum) AS columns
  FROM pg_attribute JOIN pg_class ON oid = attrelid
  WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND attnum > 0 AND attgenerated = ''
    AND NOT attisdropped
  GROUP BY attrelid HAVING bool_or(attname = 'farm_id') OR attrelid = 'farms'::regclass
  ORDER BY attrelid`;

/** Dumps every table's rows of one farm. Gives the function that puts the database back to that. */
export async function dumpFarm({ db }, farmId) {
  const dump = [];
  for (const { name, columns } of (await COPIED_COLUMNS.execute(db)).rows) {
    const key = sql.ref(name === 'farms' ? 'id' : 'farm_id');
    const query = sql`SELECT json_agg(t)::text AS json FROM ${sql.table(name)} t WHERE ${key} = ${farmId}`;
    const [{ json }] = (await query.execute(db)).rows;
    if (json) dump.push({ table: sql.table(name), list: sql.join(columns.map(sql.ref)), json });
  }
  return () =>
    db.transaction().execute(async (open) => {
      await open.deleteFrom('farms').where('id', '=', farmId).execute();
      for (const { table, list, json } of dump) {
        await sql`
          INSERT INTO ${table} (${list})
          SELECT ${list} FROM json_populate_recordset(NULL::${table}, ${json})`.execute(open);
      }
    });
}
