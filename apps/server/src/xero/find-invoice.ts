import type { StockRecord } from '@stockbook/domain/model/record';
import { tradeAmounts } from '@stockbook/domain/pricing/price';
import { sumOf } from '@stockbook/domain/values/decimal';
import { refuse } from '@stockbook/domain/values/refusal';
import { documentFor } from '@stockbook/domain/xero/invoice-content';
import { sql } from 'kysely';
import { readRows } from '../farms/read-rows';
import { writeServerFields } from '../farms/server-fields';
import type { Invoice } from './api/shapes';
import type { Delivery } from './delivery';
import { heldCopy, isLive } from './held-copy';
import { exactFilter, markerOf, namingOf } from './invoice';

/**
 * A record's own invoice in these books: a live one if there is any. The search finds the marker
 * even if the waybill has changed. The exact filter covers for a search that does not look inside a
 * reference, which Xero does not promise.
 */
export async function findInvoice(
  { books, send }: Delivery,
  record: StockRecord,
  lines: readonly StockRecord[],
): Promise<Invoice | undefined> {
  const marker = markerOf(record.id);
  const payableCents = sumOf(lines, (line) => tradeAmounts(line).payableCents);
  const naming = namingOf(record, documentFor(record, payableCents));
  const exact = new Set([naming, send.attempt?.invoice ?? naming].map(exactFilter));
  const byId = record.xeroId ? [{ IDs: record.xeroId }] : [];
  let dead: Invoice | undefined;
  for (const filter of [
    ...byId,
    { searchTerm: marker },
    ...[...exact].map((where) => ({ where })),
  ]) {
    const found = (await books.findInvoices(filter)).filter(
      ({ InvoiceID, Reference, InvoiceNumber }) =>
        InvoiceID === record.xeroId ||
        [Reference, InvoiceNumber].some((text) => text?.includes(marker)),
    );
    if (found.some(isLive)) return found.find(isLive);
    dead ??= found[0];
  }
  return dead;
}

/** History is asked too, since a server that was put back has forgotten what it sent. */
async function linesThatMayHaveGone({ parts, send, docket }: Delivery): Promise<StockRecord[]> {
  const joined = docket.lines.slice(1);
  if (joined.length === 0) return [];
  const lockedAlone = await readRows(
    parts.db,
    send.farm_id,
    'revisions',
    sql`AND row_id = ANY(${joined.map(({ id }) => id)}::uuid[]) AND row_id IS NOT NULL
      AND version -> 'reconciledAt' IS NOT NULL AND coalesce((version ->> 'docketId'), row_id::text) = row_id::text`,
  );
  return joined.filter(({ id, xeroId }) => xeroId ?? lockedAlone.some(({ rowId }) => rowId === id));
}

/** A trade that went by itself and was then joined to this docket would be in the books twice. */
export async function refuseLinesSentAlone(delivery: Delivery): Promise<void> {
  for (const line of await linesThatMayHaveGone(delivery)) {
    const own = await findInvoice(delivery, line, [line]);
    if (!own) continue;
    const copy = { ...heldCopy(own, line, delivery.connection), xeroStatus: 'sent' } as const;
    await writeServerFields(delivery.parts.db, delivery.send.farm_id, [copy]);
    if (isLive(own)) {
      refuse(
        '',
        `One of its lines is already in Xero by itself, as ${markerOf(line.id)}. Delete or void that there, then try again.`,
      );
    }
  }
}
