import type { StockRecord } from '@stockbook/domain/model/record';
import type { Setup } from '@stockbook/domain/model/setup';
import type { Docket } from '@stockbook/protocol/sync/docket';
import type { XeroSettings } from '@stockbook/protocol/xero';
import type { Updateable } from 'kysely';
import type { Database } from '../db/database';
import type { Books } from './api/books';
import type { Chart } from './chart';
import type { ChosenConnection } from './connections';
import type { XeroParts } from './service';
import type { Tables } from '../db/tables';
import type { Send } from './tables';

/** A spell of work in one farm's books. */
export interface Round {
  parts: XeroParts;
  books: Books;
  connection: ChosenConnection & { settings: XeroSettings };
  chart: () => Promise<Chart>;
}

/** One docket on its way. */
export interface Delivery extends Round {
  setup: Setup;
  /** The record that it is sent under: its first line, unless it has since been joined to another. */
  record: StockRecord;
  docket: Docket;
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
