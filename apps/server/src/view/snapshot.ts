import type { Database } from '../db/database';

/** Every query of `read` sees the same moment, whatever is backed up meanwhile. It blocks nobody. */
export function inSnapshot<Result>(
  db: Database,
  read: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
}
