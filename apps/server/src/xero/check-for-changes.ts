import type { StockRecord } from '@stockbook/domain/model/record';
import { RECORDS } from '@stockbook/domain/model/tables';
import { sql } from 'kysely';
import { readRows } from '../farms/read-rows';
import { type ServerFields, writeServerFields } from '../farms/server-fields';
import { INVOICES_PER_PAGE } from './api/books';
import type { Invoice } from './api/shapes';
import { updateConnection } from './connections';
import { readContactIds } from './contacts';
import type { Round } from './delivery';
import { heldCopy } from './held-copy';
import type { XeroParts } from './service';

const CHECK_EVERY_MS = 6 * 3_600_000;
/** Covers a difference of clocks, and a change that takes a while to show in a search. */
const OVERLAP_MS = 15 * 60_000;
/** As many as fit in an address. */
const IDS_AT_ONCE = 40;

/** Gives the organisation, unless a check is already due or was made lately. */
export async function askForCheck(
  { db, clock }: XeroParts,
  farmId: string,
  unlessWithinMs: number,
): Promise<string | null | undefined> {
  const asked = await db
    .updateTable('xero_links')
    .set({ check_due_at: clock() })
    .where('farm_id', '=', farmId)
    .where(sql`coalesce(checked_at, 0)`, '<=', clock() - unlessWithinMs)
    .returning('tenant_id')
    .executeTakeFirst();
  return asked?.tenant_id;
}

async function noteCopies(
  { parts, connection }: Round,
  records: StockRecord[],
  invoices: Invoice[],
): Promise<void> {
  const { farm_id: farmId, tenant_id: tenantId, organisation_name } = connection;
  const contactIds = await readContactIds(parts.db, farmId);
  const missing = { tenantId, organisation: organisation_name ?? '', status: 'missing' } as const;
  const copies = records.map((record): ServerFields => {
    const invoice = invoices.find(({ InvoiceID }) => InvoiceID === record.xeroId);
    return invoice
      ? heldCopy(invoice, record, connection, contactIds(invoice))
      : { id: record.id, xeroCopy: missing };
  });
  await writeServerFields(parts.db, farmId, copies);
}

/** Says whether there may be another page. */
async function readChanged(round: Round, page: number): Promise<boolean> {
  const { farm_id: farmId, checked_at } = round.connection;
  const [anySent] = await readRows(
    round.parts.db,
    farmId,
    RECORDS,
    sql`AND xero_id IS NOT NULL LIMIT 1`,
  );
  if (!anySent) return false;
  const invoices = await round.books.ownInvoices(
    page,
    checked_at ? checked_at - OVERLAP_MS : undefined,
  );
  const theirs = sql`AND xero_id = ANY(${invoices.map(({ InvoiceID }) => InvoiceID)}::text[]) AND xero_id IS NOT NULL`;
  await noteCopies(round, await readRows(round.parts.db, farmId, RECORDS, theirs), invoices);
  return invoices.length === INVOICES_PER_PAGE;
}

/** Looks for some of the invoices whose organisation is not known. Says whether there were any. */
async function readUnplaced(round: Round): Promise<boolean> {
  const { farm_id: farmId, tenant_id } = round.connection;
  const unplaced = sql`AND xero_id IS NOT NULL AND coalesce(xero_copy ->> 'status', 'missing') = 'missing'
    AND xero_copy ->> 'tenantId' IS DISTINCT FROM ${tenant_id} LIMIT ${IDS_AT_ONCE}`;
  const records = await readRows(round.parts.db, farmId, RECORDS, unplaced);
  if (records.length === 0) return false;
  const IDs = records.map(({ xeroId }) => xeroId).join();
  await noteCopies(round, records, await round.books.findInvoices({ IDs }));
  return true;
}

/** One step of learning what has been paid, changed or deleted in Xero. It stays due until the last. */
export async function checkForChanges(round: Round): Promise<void> {
  const { db, clock } = round.parts;
  const { farm_id: farmId, checking, check_due_at } = round.connection;
  const { startedAt, page } = checking ?? { startedAt: clock(), page: 1 };
  if ((await readChanged(round, page)) || (await readUnplaced(round))) {
    return updateConnection(db, farmId, {
      checking: JSON.stringify({ startedAt, page: page + 1 }),
    });
  }
  await updateConnection(db, farmId, { checking: null, checked_at: startedAt });
  await db
    .updateTable('xero_links')
    .set({ check_due_at: clock() + CHECK_EVERY_MS })
    .where('farm_id', '=', farmId)
    // Unless another has been asked for meanwhile.
    .where('check_due_at', '=', check_due_at)
    .execute();
}
