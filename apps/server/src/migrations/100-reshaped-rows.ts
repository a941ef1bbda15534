import { FORMAT_2_RESHAPINGS } from '@stockbook/protocol/reshape/format-2';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { reshapeFarms } from './reshape-farms';

const AFTERWARDS = `
  CREATE TABLE farms_to_derive (farm_id uuid PRIMARY KEY REFERENCES farms ON DELETE CASCADE);
  INSERT INTO farms_to_derive SELECT id FROM farms WHERE deleted_at IS NULL;
  DELETE FROM ledger_checkpoints;
  ALTER TABLE attachments DROP COLUMN health;
`;

/** Format 2: the rows whose shape changes, and then whatever only their old shape needed. */
export default async function reshapeRows(db: Database): Promise<void> {
  await reshapeFarms(db, FORMAT_2_RESHAPINGS);
  await sql.raw(AFTERWARDS).execute(db);
}
