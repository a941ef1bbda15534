import { randomUUID } from 'node:crypto';
import { TABLE_NAMES } from '@stockbook/domain/model/tables';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createAccount, startTestServer } from '../../../../test/support/test-server';
import { LAYOUTS } from './columns';
import { derivedColumns } from './derived-columns';
import { writeFarm } from './farm-write';
import { readRows, readRowsById, readSetup } from './read-rows';
import { writeServerFields } from './server-fields';
import { addRows, insertFarm } from './write-rows';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test.each(TABLE_NAMES)('%s has a column of the right type for each field', async (table) => {
  const { rows } = await sql`
    SELECT column_name AS name, data_type AS type, is_nullable = 'NO' AS required
    FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name = ${LAYOUTS[table].name}
      AND column_name NOT IN ('farm_id', 'write_id', 'extra', 'last_change')
      AND (table_name, column_name) <> ('farms', 'owner_id')
  `.execute(server.db);
  const columns = [...LAYOUTS[table].columns, ...derivedColumns(table)];
  const wanted = columns.map(({ name, type, required }) => ({
    name,
    type,
    required,
  }));
  expect(new Set(rows)).toEqual(new Set(wanted));
});

test('a row reads back as it was written, and server fields take a change of their own', async () => {
  const { db } = server;
  const stamp = { updatedAt: 8_640_000_000_000_000, updatedBy: 'a' };
  const farm = {
    id: randomUUID(),
    ...stamp,
    name: '"Tōtara" \\ 🐑',
    currency: 'NZD',
    weightUnit: 'kg',
  };
  const sale = {
    id: randomUUID(),
    ...stamp,
    seen: { b: 5 },
    kind: 'sale',
    date: '2026-07-01',
    dayOrder: -Number.MAX_SAFE_INTEGER,
    stockTypeId: randomUUID(),
    quantityMilli: 1000,
    notes: '',
    cause: '\\N',
    reference: 'a\tb\r\n\\.\n"Tōtara" \\ 🐑',
    perHundredweight: false,
    fees: [{ label: 'Yard\t"\\\n', basis: 'amount', valueE4: 1, taxed: true }],
    extra: 'a field of a newer app',
    earTags: [{ eid: '982 0001' }, null],
  };
  expect(await insertFarm(db, (await createAccount(server)).id, farm)).toBe(true);
  expect(await insertFarm(db, (await createAccount(server)).id, farm)).toBe(false);
  await writeFarm(db, farm.id, async (write) => {
    await write.put('farms', [{ ...farm, yearStartMonth: 6 }]);
    await addRows(write, 'transactions', [sale]);
  });
  expect((await readSetup(db, farm.id)).farm).toEqual({ ...farm, yearStartMonth: 6 });
  expect(await readRows(db, farm.id, 'transactions')).toEqual([sale]);

  await writeServerFields(db, farm.id, [{ id: sale.id, xeroStatus: 'sent' }]);
  await writeServerFields(db, farm.id, [{ id: sale.id, xeroStatus: 'sent' }]);
  expect(await readRowsById(db, farm.id, 'transactions', [sale.id])).toEqual([
    { ...sale, xeroStatus: 'sent' },
  ]);
  expect(await db.selectFrom('farms').select('last_change').execute()).toEqual([
    { last_change: 2 },
  ]);
});
