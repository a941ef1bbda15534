import { LEDGER_VERSION } from '@stockbook/domain/ledger/checkpoint';
import type { Day } from '@stockbook/domain/values/day';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

declare module '../db/tables' {
  interface Tables {
    ledger_checkpoints: {
      farm_id: string;
      ledger_version: number;
      month: Day;
      stocked: string;
      emptied: string;
      /** The month before's `Summary` and `Trail`, as JSON. */
      summary: string;
      findings: string;
      passages: string;
    };
    farm_backups: { farm_id: string; finished_at: number };
  }
}

/** A farm's checkpoints that this ledger can read. */
export function savedCheckpoints(
  db: Database,
  farmId: string,
): SelectQueryBuilder<Tables, 'ledger_checkpoints', object> {
  return db
    .selectFrom('ledger_checkpoints')
    .where('farm_id', '=', farmId)
    .where('ledger_version', '=', LEDGER_VERSION);
}

/** Written out in each query that it serves, since that is how PostgreSQL finds a partial index. */
export const UNRECONCILED = sql`
  kind IN ('purchase', 'sale') AND reconciled_at IS NULL AND deleted_at IS NULL`;
