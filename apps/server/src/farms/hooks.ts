import type { Day } from '@stockbook/domain/values/day';
import type { Database } from '../db/database';

/** How other features hear of backups. Each adds its own listeners as it sets itself up. */
export interface FarmHooks {
  /** Records changed stock from this day on. `db` is the batch's transaction. */
  ledgerChanged: ((db: Database, farmId: string, from: Day) => Promise<void>)[];
  /** A device has sent all that it had. It fetches next, and so sees what these write. */
  backupFinished: ((farmId: string, userId: string) => Promise<void>)[];
}
