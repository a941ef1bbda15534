import { FORMAT } from '@stockbook/domain/model/format';
import { refuse } from '@stockbook/domain/values/refusal';
import { FORMAT_2_RESHAPINGS } from '@stockbook/protocol/reshape/format-2';
import { selectValue, type Sqlite } from '../sqlite';
import { FORMAT_1 } from './format-1';
import { FORMAT_2 } from './format-2';
import { reshapeFarms } from './reshape-farms';

/** Each takes the store one format on. SQLite's `user_version` holds the number. */
const MIGRATIONS = [
  { script: FORMAT_1, reshapings: [] },
  { script: FORMAT_2, reshapings: FORMAT_2_RESHAPINGS },
] as const satisfies { length: typeof FORMAT };

type Transact = (work: (sql: Sqlite) => Promise<void>) => Promise<void>;

/** One transaction, so an app that is killed part-way leaves the store as it was. */
export async function migrate(stored: Sqlite, transact: Transact): Promise<void> {
  const query = 'SELECT user_version AS value FROM pragma_user_version';
  const format = (await selectValue<number>(stored, query)) ?? 0;
  if (format === FORMAT) return;
  if (format > FORMAT) {
    refuse(
      '',
      'Update the app to open these records. A newer version saved them, and they are safe.',
    );
  }
  await transact(async (sql) => {
    for (const { script, reshapings } of MIGRATIONS.slice(format)) {
      await sql.exec(script);
      await reshapeFarms(sql, reshapings);
    }
    await sql.exec(`PRAGMA user_version = ${FORMAT}`);
  });
}
