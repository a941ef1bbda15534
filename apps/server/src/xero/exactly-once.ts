import { tradeAmounts } from '@stockbook/domain/pricing/price';
import { isTrade } from '@stockbook/domain/records/kinds';
import { refuse } from '@stockbook/domain/values/refusal';
import type { Invoice, NewInvoice } from './api/shapes';
import { knownContact, rememberContact } from './contacts';
import { type Delivery, updateSend } from './delivery';
import { buildInvoice, exactFilter, markerOf } from './invoice';
import type { Attempt } from './tables';

/** Xero keeps an idempotency key for about 6 minutes, so an attempt is safe to repeat for 5. */
const REPEATABLE_MS = 5 * 60_000;
/** By then even the last repeat has had time to show in a search. */
const SETTLED_MS = 7 * 60_000;

export type Placing = { invoice: Invoice } | { undecidedUntil: number } | 'not wanted';

/**
 * The search finds the marker even if the waybill has changed. The exact filter covers for a
 * search that does not look inside a reference, which Xero does not promise.
 */
async function findByMarker(
  { books, record, send }: Delivery,
  wanted: NewInvoice,
): Promise<Invoice | undefined> {
  const marker = markerOf(record.id);
  const exact = new Set([wanted, send.attempt?.invoice ?? wanted].map(exactFilter));
  for (const filter of [{ searchTerm: marker }, ...[...exact].map((where) => ({ where }))]) {
    const found = (await books.findInvoices(filter)).find(({ Reference, InvoiceNumber }) =>
      [Reference, InvoiceNumber].some((text) => text?.includes(marker)),
    );
    if (found) return found;
  }
  return undefined;
}

/** Xero may take a draft with an unknown code and quietly drop the code. */
async function checkAccounts({ accounts }: Delivery, invoice: NewInvoice): Promise<void> {
  const codes = new Set((await accounts()).map(({ code }) => code));
  const line = invoice.LineItems.find(({ AccountCode }) => !codes.has(AccountCode));
  if (!line) return;
  refuse('', `Xero has no account ${line.AccountCode} in use. Choose another in Xero settings.`);
}

async function create(delivery: Delivery, wanted: NewInvoice): Promise<Placing> {
  const { parts, books, record, send } = delivery;
  await checkAccounts(delivery, wanted);
  const keysUsed = send.keys_used + 1;
  const attempt: Attempt = {
    // Not random, so that a database put back a moment ago arrives at the same key.
    key: `${books.tenantId}/${record.id}/${keysUsed}`,
    invoice: wanted,
    netCents: tradeAmounts(record).netCents,
    startedAt: parts.clock(),
  };
  const noted = { keys_used: keysUsed, attempt: JSON.stringify(attempt) };
  if (!(await updateSend(parts.db, send, noted))) return 'not wanted';
  send.attempt = attempt;
  const invoice = await books.createInvoice(wanted, attempt.key);
  if ('Name' in wanted.Contact) await rememberContact(delivery, invoice.Contact?.ContactID);
  return { invoice };
}

/** Finds the record's invoice in Xero, and makes it only when it is sure that there is none. */
export async function placeInvoice(delivery: Delivery): Promise<Placing> {
  const { parts, books, record, setup, settings } = delivery;
  if (record.xeroId) {
    const [invoice] = await books.findInvoices({ IDs: record.xeroId });
    return invoice ? { invoice } : 'not wanted';
  }
  const wanted = buildInvoice(record, setup, settings, await knownContact(delivery));
  const invoice = await findByMarker(delivery, wanted);
  if (invoice) return { invoice };

  const isWanted =
    record.reconciledAt && !record.deletedAt && !record.docketId && isTrade(record.kind);
  const { attempt } = delivery.send;
  if (attempt && parts.clock() < attempt.startedAt + SETTLED_MS) {
    return isWanted && parts.clock() < attempt.startedAt + REPEATABLE_MS
      ? { invoice: await books.createInvoice(attempt.invoice, attempt.key) }
      : { undecidedUntil: attempt.startedAt + SETTLED_MS };
  }
  return isWanted ? create(delivery, wanted) : 'not wanted';
}
