import { RECORDS } from '@stockbook/domain/model/tables';
import type { Day } from '@stockbook/domain/values/day';
import type { XeroProgress } from '@stockbook/protocol/xero';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../db/database';
import { readRowsById } from '../farms/read-rows';
import { readConnection } from './connections';

export const MOST_LISTED = 30;

/** A condition on a record. A docket's first line stands for it. */
export const RECONCILED_DOCKET = sql`
  reconciled_at IS NOT NULL AND deleted_at IS NULL AND kind IN ('sale', 'purchase')
  AND coalesce(docket_id, id) = id`;

type Outstanding = Pick<
  XeroProgress,
  'mismatched' | 'unsent' | 'early' | 'imported' | 'outstanding'
>;

interface Found {
  id: string;
  sort: Exclude<keyof Outstanding, 'outstanding'>;
  title: string;
  total: number;
}

const WHY_UNSENT = {
  unsent: 'Ready to send',
  early: 'Before the start date',
  imported: 'From a spreadsheet',
};

/** The dockets that Xero lacks or has wrong. Only one that it lacks can be left out. */
function outstanding(farmId: string, sendFrom: Day): RawBuilder<unknown> {
  const leftOut = sql`(SELECT record_id FROM xero_left_out WHERE farm_id = ${farmId})`;
  return sql`(
    SELECT id, date, '' AS title, CASE
        WHEN date < ${sendFrom} THEN 'early' WHEN import_id IS NULL THEN 'unsent' ELSE 'imported'
      END AS sort
    FROM transactions
    WHERE farm_id = ${farmId} AND ${RECONCILED_DOCKET} AND xero_status IS NULL AND id NOT IN ${leftOut}
    UNION ALL
    SELECT id, date, title, 'mismatched'
    FROM xero_mismatches AS mismatch
    JOIN transactions AS record ON record.farm_id = mismatch.farm_id AND id = record_id
    WHERE mismatch.farm_id = ${farmId} AND xero_status = 'sent'
      AND (mend IS DISTINCT FROM 'again' OR id NOT IN ${leftOut})
  ) AS outstanding`;
}

export async function readOutstanding(
  db: Database,
  farmId: string,
  sendFrom: Day,
): Promise<Outstanding> {
  const { rows } = await sql<Found>`
    SELECT * FROM (
      SELECT id, sort, title, count(*) OVER (PARTITION BY sort) AS total,
        row_number() OVER (PARTITION BY sort ORDER BY date DESC, id) AS place
      FROM ${outstanding(farmId, sendFrom)}
    ) AS ranked
    WHERE place <= ${MOST_LISTED} ORDER BY sort <> 'mismatched', sort DESC, place
  `.execute(db);
  const ids = rows.map(({ id }) => id);
  const records = new Map(
    (await readRowsById(db, farmId, RECORDS, ids)).map((row) => [row.id, row]),
  );
  const found: Outstanding = { mismatched: 0, unsent: 0, early: 0, imported: 0, outstanding: [] };
  for (const { id, sort, title, total } of rows) {
    const record = records.get(id);
    found[sort] = total;
    if (record)
      found.outstanding.push({ record, why: sort === 'mismatched' ? title : WHY_UNSENT[sort] });
  }
  return found;
}

/** `which` is one docket's id, or a sort of them. It holds until the docket is asked for. */
export async function leaveOut(db: Database, farmId: string, which: string): Promise<void> {
  const { settings } = (await readConnection(db, farmId)) ?? {};
  if (!settings) return;
  await sql`
    INSERT INTO xero_left_out SELECT ${farmId}, id FROM ${outstanding(farmId, settings.sendFrom)}
    WHERE ${which} IN (sort, id::text) ON CONFLICT DO NOTHING
  `.execute(db);
}

/** An earlier start date is asking for the dockets that the later one left out. */
export async function takeBackIn(
  db: Database,
  farmId: string,
  from: Day,
  before: Day,
): Promise<void> {
  await sql`
    DELETE FROM xero_left_out WHERE farm_id = ${farmId} AND record_id IN (
      SELECT id FROM transactions WHERE farm_id = ${farmId} AND date >= ${from} AND date < ${before}
    )
  `.execute(db);
}
