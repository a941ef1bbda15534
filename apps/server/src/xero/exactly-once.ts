import type { Lines } from '@stockbook/domain/dockets/docket';
import { createFormat } from '@stockbook/domain/values/format';
import { refuse } from '@stockbook/domain/values/refusal';
import { xeroMismatch } from '@stockbook/domain/xero/mismatch';
import type { Invoice, NewInvoice } from './api/shapes';
import { knownContact, readContactIds, rememberContact } from './contacts';
import { type Delivery, updateSend } from './delivery';
import { findInvoice, refuseLinesSentAlone } from './find-invoice';
import { heldCopy, isLive } from './held-copy';
import { buildInvoice } from './invoice';
import type { Attempt } from './tables';

/** Xero keeps an idempotency key for about 6 minutes, so an attempt is safe to repeat for 5. */
const REPEATABLE_MS = 5 * 60_000;
/** By then even the last repeat has had time to show in a search. */
const SETTLED_MS = 7 * 60_000;

/** `sent` is the request that made the invoice what it is, where that is known. */
export type Placing =
  { invoice: Invoice; sent?: NewInvoice } | { undecidedUntil: number } | 'not wanted';

async function wantedInvoice(delivery: Delivery, lines: Lines): Promise<NewInvoice> {
  const { setup, connection, chart } = delivery;
  await refuseLinesSentAlone(delivery);
  const coding = { setup, settings: connection.settings, chart: await chart() };
  return buildInvoice(lines, coding, await knownContact(delivery));
}

async function create(delivery: Delivery, lines: Lines): Promise<Placing> {
  const { parts, books, record, send } = delivery;
  const keysUsed = send.keys_used + 1;
  const attempt: Attempt = {
    // Not random, so that a database put back a moment ago arrives at the same key.
    key: [books.tenantId, record.id, keysUsed, record.xeroId].filter(Boolean).join('/'),
    invoice: await wantedInvoice(delivery, lines),
    startedAt: parts.clock(),
  };
  const noted = { keys_used: keysUsed, attempt: JSON.stringify(attempt) };
  return (await updateSend(parts.db, send, noted)) ? carryOut(delivery, attempt) : 'not wanted';
}

async function carryOut(delivery: Delivery, { invoice: sent, key }: Attempt): Promise<Placing> {
  const invoice = await delivery.books.createInvoice(sent, key);
  await rememberContact(delivery, sent, invoice);
  return { invoice, sent };
}

/** A draft that is already right is left alone, so a retry after a lost reply writes nothing. */
async function update(delivery: Delivery, held: Invoice, lines: Lines): Promise<Placing> {
  const { parts, books, record, connection, setup } = delivery;
  const contactIds = (await readContactIds(parts.db, connection.farm_id))(held);
  const first = { ...record, ...heldCopy(held, record, connection, contactIds) };
  const mismatch = xeroMismatch(first, [first, ...lines.slice(1)], {
    setup,
    format: createFormat('en'),
  });
  if (mismatch?.mend !== 'update') return { invoice: held };

  const sent = await wantedInvoice(delivery, lines);
  if (sent.Type !== held.Type) {
    refuse(
      '',
      'Xero cannot turn an invoice into a bill, or back. Delete the draft there, then send it again.',
    );
  }
  const invoice = await books.updateDraft(held.InvoiceID, sent);
  await rememberContact(delivery, sent, invoice);
  return { invoice, sent };
}

/** Finds the docket's invoice in Xero, and makes it only when it is sure that there is none. */
export async function placeInvoice(delivery: Delivery): Promise<Placing> {
  const { parts, record, docket, send } = delivery;
  const { attempt, mend } = send;
  const [first, ...others] = docket.lines;
  const wanted: Lines | undefined = first?.reconciledAt ? [first, ...others] : undefined;
  const found = await findInvoice(delivery, record, docket.lines);
  if (found && isLive(found)) {
    return wanted && mend === 'update'
      ? update(delivery, found, wanted)
      : { invoice: found, sent: attempt?.invoice };
  }
  if (mend !== 'again' && (found ?? record.xeroId))
    return found ? { invoice: found } : 'not wanted';

  if (attempt && parts.clock() < attempt.startedAt + SETTLED_MS) {
    return wanted && parts.clock() < attempt.startedAt + REPEATABLE_MS
      ? carryOut(delivery, attempt)
      : { undecidedUntil: attempt.startedAt + SETTLED_MS };
  }
  return wanted ? create(delivery, wanted) : 'not wanted';
}
