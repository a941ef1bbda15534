import { presetRange } from '@stockbook/domain/reports/ranges';
import { stockReport } from '@stockbook/domain/reports/stock';
import type { Day, DayRange } from '@stockbook/domain/values/day';
import type { Checked } from '@stockbook/protocol/route';
import type { viewDashboard } from '@stockbook/protocol/view';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { farmNotFound, readRows, readSetup } from '../farms/read-rows';
import { readLedger } from './checkpoints';
import { readListings } from './farm-listings';
import { readRecordsPage } from './read-records';

const LATEST_RECORDS = 10;

type Dashboard = Checked<typeof viewDashboard, 'reply'>;

async function readNetCents(
  db: Database,
  farmId: string,
  { from, to }: DayRange,
): Promise<Dashboard['netCentsThisYear']> {
  const { rows } = await sql<{ kind: string; cents: number }>`
    SELECT kind, sum(net_cents)::bigint AS cents FROM transactions
    WHERE farm_id = ${farmId} AND deleted_at IS NULL AND date BETWEEN ${from} AND ${to}
      AND kind IN ('sale', 'purchase')
    GROUP BY kind`.execute(db);
  const netOf = (kind: string): number => rows.find((row) => row.kind === kind)?.cents ?? 0;
  return { sale: netOf('sale'), purchase: netOf('purchase') };
}

export function readDashboard(db: Database, farmId: string, day: Day): Promise<Dashboard> {
  return readLedger(db, farmId, day, async (source, snapshot) => {
    const [listing] = await readListings(snapshot, 'id', farmId);
    if (!listing) throw farmNotFound();
    const setup = await readSetup(snapshot, farmId);
    const charted = presetRange('twelveMonths', day, setup.farm);
    const { onHand, headOverTime } = await stockReport(source, charted, setup);
    const { records } = await readRecordsPage(snapshot, setup, {});
    const thisYear = presetRange('thisYear', day, setup.farm);
    return {
      ...listing,
      stock: onHand,
      headOverTime,
      netCentsThisYear: await readNetCents(snapshot, farmId, thisYear),
      latestRecords: records.slice(0, LATEST_RECORDS),
      alarms: await readRows(snapshot, farmId, 'alarms', sql`AND deleted_at IS NULL`),
    };
  });
}
