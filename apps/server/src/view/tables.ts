import type { Day } from '@stockbook/domain/values/day';
import { sql } from 'kysely';

declare module '../db/tables' {
  interface Tables {
    ledger_checkpoints: {
      farm_id: string;
      ledger_version: number;
      month: Day;
      stocked: string;
      emptied: string;
      changes: string;
      /** The month before's `Trail`, as JSON. */
      findings: string;
      passages: string;
    };
    farm_backups: { farm_id: string; finished_at: number };
  }
}

/** Written out in each query that it serves, since that is how PostgreSQL finds a partial index. */
export const UNRECONCILED = sql`
  kind IN ('purchase', 'sale') AND reconciled_at IS NULL AND deleted_at IS NULL`;
