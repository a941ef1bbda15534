import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { createFormat } from '@stockbook/domain/values/format';
import { xeroMismatch } from '@stockbook/domain/xero/mismatch';
import { assembleDocket } from '@stockbook/protocol/sync/docket';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { type FarmWrite, writeFarm } from '../farms/farm-write';
import { readDocket } from '../farms/read-docket';
import { readRowsById, readSetup } from '../farms/read-rows';
import { putServerFields, type ServerFields } from '../farms/server-fields';
import { readConnection, updateConnection } from './connections';

const DOCKETS_AT_ONCE = 500;

const format = createFormat('en');

/** Sent dockets with a line, or a copy in Xero, that has changed since they were last compared. */
async function changedIds(db: Database, farmId: string): Promise<string[]> {
  const connection = await readConnection(db, farmId);
  if (!connection?.tenant_id) return [];
  const { rows } = await sql<{ id: string }>`
    SELECT DISTINCT sent.id FROM transactions AS line, LATERAL (
      SELECT id, xero_id FROM transactions
      WHERE farm_id = ${farmId} AND id IN (line.id, line.docket_id) LIMIT 2
    ) AS sent
    WHERE line.farm_id = ${farmId} AND line.write_id > ${connection.compared_write}
      AND (line.xero_id IS NOT NULL OR line.docket_id IS NOT NULL) AND sent.xero_id IS NOT NULL
  `.execute(db);
  return rows.map(({ id }) => id);
}

function paymentOf({ xeroCopy }: StockRecord, tenantId?: string): Omit<ServerFields, 'id'> {
  const { status = '', paidOn } = xeroCopy ?? {};
  // Books that the farm has left will never say that it was paid.
  const isOwed = xeroCopy?.tenantId === tenantId && ['draft', 'approved'].includes(status);
  return { xeroUnpaid: isOwed || undefined, xeroPaidOn: paidOn };
}

async function compare(write: FarmWrite, ids: string[]): Promise<void> {
  const { db, farmId } = write;
  const tenantId = (await readConnection(db, farmId))?.tenant_id ?? undefined;
  const against = { setup: await readSetup(db, farmId), format, tenantId };
  const payments: ServerFields[] = [];
  const mismatches = [];
  for (const sent of await readRowsById(db, farmId, RECORDS, ids)) {
    const { lines } = sent.docketId
      ? await readDocket(db, farmId, sent.id)
      : assembleDocket(sent.id, [sent]);
    const { title, mend } = xeroMismatch(sent, lines, against) ?? {};
    if (title) mismatches.push({ farm_id: farmId, record_id: sent.id, title, mend });
    payments.push(...lines.map(({ id }) => ({ id, ...paymentOf(sent, tenantId) })));
  }
  await db
    .deleteFrom('xero_mismatches')
    .where('farm_id', '=', farmId)
    .where('record_id', 'in', ids)
    .execute();
  if (mismatches.length > 0) await db.insertInto('xero_mismatches').values(mismatches).execute();
  await putServerFields(write, payments);
}

/** Brings the list of mismatches, and each line's payment, up to date. It asks Xero nothing. */
export async function compareSent(pool: Database, farmId: string): Promise<void> {
  if ((await changedIds(pool, farmId)).length === 0) return;
  await writeFarm(pool, farmId, async (write) => {
    const ids = await changedIds(write.db, farmId);
    while (ids.length > 0) await compare(write, ids.splice(0, DOCKETS_AT_ONCE));
    await updateConnection(write.db, farmId, { compared_write: write.writeId });
  });
}
