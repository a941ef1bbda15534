import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import type { XeroAccount, XeroSettings } from '@stockbook/protocol/xero';
import type { Updateable } from 'kysely';
import type { Database } from '../db/database';
import type { Books } from './api/books';
import type { XeroParts } from './service';
import type { Tables } from '../db/tables';
import type { Send } from './tables';

/** One record on its way. */
export interface Delivery {
  parts: XeroParts;
  books: Books;
  settings: XeroSettings;
  accounts: () => Promise<XeroAccount[]>;
  setup: Setup;
  record: StockRecord;
  send: Send;
}

/** False when the work has been withdrawn meanwhile. */
export async function updateSend(
  db: Database,
  { farm_id, record_id }: Send,
  fields: Updateable<Tables['xero_sends']>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('xero_sends')
    .set(fields)
    .where('farm_id', '=', farm_id)
    .where('record_id', '=', record_id)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
