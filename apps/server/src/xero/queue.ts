import { type Day, LAST_DAY } from '@stockbook/domain/values/day';
import type { XeroSendRequest } from '@stockbook/protocol/xero';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../db/database';
import { type FarmWrite, writeFarm } from '../farms/farm-write';
import { putServerFields } from '../farms/server-fields';
import { readConnection, updateConnection } from './connections';
import { RECONCILED_DOCKET } from './outstanding';
import type { XeroParts } from './service';
import type { XeroConnection } from './tables';

/** Backups can come every minute, and each retry spends some of the day's allowance of calls. */
const failedLately = (now: number): RawBuilder<unknown> => sql`
  EXISTS (
    SELECT FROM xero_sends AS send
    WHERE send.farm_id = record.farm_id AND send.record_id = record.id AND send.due_at > ${now}
      AND send.failed_write >= greatest(record.write_id, (
        SELECT write_id FROM stock_types
        WHERE farm_id = record.farm_id AND id = record.stock_type_id
      ))
  )`;

async function wantedRecords(
  { db, farmId }: FarmWrite,
  request: XeroSendRequest | 'backup',
  sendFrom: Day,
  now: number,
): Promise<string[]> {
  const { recordId, includeImported = false } = request === 'backup' ? {} : request;
  const trades = sql`
    SELECT id FROM transactions AS record WHERE farm_id = ${farmId} AND ${RECONCILED_DOCKET}`;
  const toRetry =
    request === 'backup'
      ? // One that is pending with a reason was waiting for the rest of its lines.
        sql`xero_status IN ('failed', 'pending') AND xero_error IS NOT NULL AND NOT ${failedLately(now)}`
      : sql`xero_status IN ('failed', 'pending')`;
  const query = recordId
    ? sql<{ id: string }>`${trades} AND id = ${recordId}`
    : sql<{ id: string }>`
        ${trades} AND xero_status IS NULL AND date >= ${sendFrom}
          AND (import_id IS NULL OR ${includeImported})
          AND id NOT IN (SELECT record_id FROM xero_left_out WHERE farm_id = ${farmId})
        UNION ALL
        ${trades} AND ${toRetry}`;
  return (await query.execute(db)).rows.map(({ id }) => id);
}

async function recordsWithNewFiles(
  { db, farmId, writeId }: FarmWrite,
  connection: XeroConnection,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT first.id FROM attachments AS file, LATERAL (
      SELECT id, xero_id FROM transactions WHERE farm_id = ${farmId} AND id = (
        SELECT coalesce(docket_id, id) FROM transactions WHERE farm_id = ${farmId} AND id = file.parent_id
      ) LIMIT 1
    ) AS first
    WHERE farm_id = ${farmId} AND write_id > ${connection.seen_write}
      AND media_id IS NOT NULL AND deleted_at IS NULL AND first.xero_id IS NOT NULL
  `.execute(db);
  await updateConnection(db, farmId, { seen_write: writeId });
  return rows.map(({ id }) => id);
}

/** Marks records pending and notes the work, together. Gives the organisation, if there is any. */
export function queueRecords(
  { db: pool, clock }: XeroParts,
  farmId: string,
  request: XeroSendRequest | 'backup',
): Promise<string | null> {
  return writeFarm(pool, farmId, async (write) => {
    const { db } = write;
    const connection = await readConnection(db, farmId);
    if (!connection?.settings) return null;
    const wanted = await wantedRecords(write, request, connection.settings.sendFrom, clock());
    const ids = new Set([...wanted, ...(await recordsWithNewFiles(write, connection))]);
    if (ids.size === 0) return null;
    await sql`
      INSERT INTO xero_sends (farm_id, record_id, due_at)
      SELECT ${farmId}, unnest(${[...ids]}::uuid[]), ${clock()}
      ON CONFLICT (farm_id, record_id) DO UPDATE SET queued = true, due_at = excluded.due_at
    `.execute(db);
    if (request !== 'backup' && request.recordId && wanted.length > 0) {
      const asked = sql<boolean>`farm_id = ${farmId} AND record_id = ${request.recordId}`;
      if (request.mend)
        await db.updateTable('xero_sends').set({ mend: request.mend }).where(asked).execute();
      await db.deleteFrom('xero_left_out').where(asked).execute();
    }
    const pending = { xeroStatus: 'pending', xeroError: undefined } as const;
    await putServerFields(
      write,
      wanted.map((id) => ({ id, ...pending })),
    );
    return connection.tenant_id;
  });
}

/** Gives up on the pending and failed records that are dated before a day. */
export function withdrawBefore(pool: Database, farmId: string, day: Day): Promise<void> {
  return writeFarm(pool, farmId, async (write) => {
    const { rows } = await sql<{ id: string; xero_id: string | null }>`
      DELETE FROM xero_sends AS send USING transactions AS record
      WHERE send.farm_id = ${farmId} AND record.farm_id = ${farmId}
        AND record.id = send.record_id AND record.date < ${day}
      RETURNING record.id, record.xero_id
    `.execute(write.db);
    await putServerFields(
      write,
      rows.map(({ id, xero_id }) => ({
        id,
        xeroStatus: xero_id ? 'sent' : undefined,
        xeroError: undefined,
      })),
    );
  });
}

/** Sent records stay sent, so that connecting again repeats none of them. */
export function removeConnection(
  pool: Database,
  farmId: string,
): Promise<XeroConnection | undefined> {
  return writeFarm(pool, farmId, async ({ db }) => {
    await withdrawBefore(db, farmId, LAST_DAY);
    return db
      .deleteFrom('xero_links')
      .where('farm_id', '=', farmId)
      .returningAll()
      .executeTakeFirst();
  });
}
