import { Refusal } from '@stockbook/domain/values/refusal';
import { NOT_WHOLE } from '@stockbook/protocol/sync/docket';
import { writeFarm } from '../farms/farm-write';
import { putServerFields, type ServerFields, writeServerFields } from '../farms/server-fields';
import { XeroBusy, XeroConnectionLost, XeroRejection } from './api/errors';
import type { Invoice, NewInvoice } from './api/shapes';
import { forgetContact, readContactIds } from './contacts';
import { type Delivery, updateSend } from './delivery';
import { placeInvoice } from './exactly-once';
import { heldCopy } from './held-copy';
import { totalsOf } from './invoice';
import { explainMismatch, explainRejection } from './plain-words';
import { attachReceipts } from './receipts';

const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 3_600_000;
/** After this many looks, a photo that is still on the phone waits for that phone's next backup. */
const LOOKS_FOR_PHOTO = 6;
/** What a record's `xeroError` holds, counted so that no character is cut in two. */
const REASON_THAT_FITS = /^.{0,500}/su;

type Mark = Omit<ServerFields, 'id'>;

function patchOf({ send }: Delivery, fields: Mark): ServerFields {
  const xeroError = fields.xeroError?.match(REASON_THAT_FITS)?.[0];
  return { ...fields, xeroError, id: send.record_id };
}

function mark(delivery: Delivery, fields: Mark): Promise<void> {
  return writeServerFields(delivery.parts.db, delivery.send.farm_id, [patchOf(delivery, fields)]);
}

function later({ parts, send }: Delivery): { tries: number; due_at: number } {
  const waitMs = Math.min(FIRST_WAIT_MS * 2 ** send.tries, LONGEST_WAIT_MS);
  return { tries: send.tries + 1, due_at: parts.clock() + waitMs };
}

/** One write, since a later one would look like a change that is worth another try. */
function fail(delivery: Delivery, fields: Mark): Promise<void> {
  const { parts, send, record } = delivery;
  // A mend that fails leaves the docket as it was, and only the user asks for it again.
  const xeroStatus = send.mend && record.xeroId ? 'sent' : 'failed';
  return writeFarm(parts.db, send.farm_id, async (write) => {
    const { db, writeId } = write;
    const rest = {
      ...later(delivery),
      queued: false,
      attempt: null,
      mend: null,
      failed_write: writeId,
    };
    const stillWanted = await updateSend(db, send, rest);
    if (stillWanted) {
      await putServerFields(write, [patchOf(delivery, { ...fields, xeroStatus })]);
    }
  });
}

/** Ends the work, unless it was asked for again meanwhile. */
async function finish({ parts, send }: Delivery): Promise<void> {
  await parts.db
    .deleteFrom('xero_sends')
    .where('farm_id', '=', send.farm_id)
    .where('record_id', '=', send.record_id)
    .where('due_at', '=', send.due_at)
    .execute();
}

async function accept(delivery: Delivery, invoice: Invoice, sent?: NewInvoice): Promise<void> {
  const { parts, record, send, setup, connection } = delivery;
  const contactIds = await readContactIds(parts.db, send.farm_id);
  const held = heldCopy(invoice, record, connection, contactIds(invoice));
  const { sentCents = 0, madeCents = 0 } = sent ? totalsOf(sent, invoice) : {};
  if (sentCents !== madeCents) {
    return fail(delivery, {
      ...held,
      xeroError: explainMismatch(madeCents, sentCents, setup.farm.currency),
    });
  }
  await writeFarm(parts.db, send.farm_id, async (write) => {
    await putServerFields(write, [patchOf(delivery, { ...held, xeroStatus: 'sent' })]);
    await updateSend(write.db, send, { attempt: null, ...(send.mend && { mend: null }) });
  });
  const { waiting, problem } = await attachReceipts(delivery, invoice);
  if (problem) await mark(delivery, { xeroError: problem });
  if (!waiting) return finish(delivery);
  const queued = send.tries < LOOKS_FOR_PHOTO;
  await updateSend(parts.db, send, { ...later(delivery), queued });
}

async function deliver(delivery: Delivery): Promise<void> {
  const { state } = delivery.docket;
  if (state === 'clashed' && !delivery.send.attempt)
    return fail(delivery, { xeroError: NOT_WHOLE.clashed });
  if (state !== 'whole') {
    await mark(delivery, { xeroError: NOT_WHOLE[state] });
    await updateSend(delivery.parts.db, delivery.send, later(delivery));
    return;
  }
  const placing = await placeInvoice(delivery);
  if (placing === 'not wanted') {
    await mark(delivery, { xeroStatus: delivery.record.xeroId ? 'sent' : undefined });
    await finish(delivery);
  } else if ('invoice' in placing) {
    await accept(delivery, placing.invoice, placing.sent);
  } else {
    await updateSend(delivery.parts.db, delivery.send, { due_at: placing.undecidedUntil });
  }
}

/** Takes one docket as far as it can go. It throws when the docket is still pending. */
export async function sendDocket(delivery: Delivery): Promise<void> {
  try {
    await deliver(delivery);
  } catch (error) {
    if (error instanceof Refusal) return fail(delivery, { xeroError: error.message });
    if (error instanceof XeroRejection) {
      if (/contact/i.test(error.message)) await forgetContact(delivery);
      return fail(delivery, { xeroError: explainRejection(error.message) });
    }
    // This docket may be the cause, so it goes behind the others.
    if (!(error instanceof XeroBusy || error instanceof XeroConnectionLost)) {
      await updateSend(delivery.parts.db, delivery.send, later(delivery));
    }
    throw error;
  }
}
