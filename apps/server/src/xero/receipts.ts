import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { readRows } from '../farms/read-rows';
import type { StoredMedia } from '../services/media-store';
import { XeroRejection } from './api/errors';
import type { Invoice } from './api/shapes';
import type { Delivery } from './delivery';

const MOST_FILES = 10;
const MOST_BYTES = 10_000_000;

export interface Receipts {
  /** Some file is still on the phone. */
  waiting: boolean;
  /** Why some file was left off. The invoice stands all the same. */
  problem?: string;
}

async function attach(
  { books }: Delivery,
  invoice: Invoice,
  name: string,
  file: StoredMedia,
): Promise<string | undefined> {
  if (file.byteCount > MOST_BYTES) return 'A receipt was left off, as Xero takes up to 10 MB.';
  try {
    const bytes = new Uint8Array(await buffer(file.stream()));
    await books.attach(invoice.InvoiceID, name, new Blob([bytes], { type: file.type }));
    return undefined;
  } catch (error) {
    if (error instanceof XeroRejection) return `Xero did not take a receipt. ${error.message}`;
    throw error;
  }
}

/** Adds the docket's photos and PDFs that the invoice lacks. Each is known by its file name. */
export async function attachReceipts(delivery: Delivery, invoice: Invoice): Promise<Receipts> {
  const { parts, books, send, docket } = delivery;
  const attachments = await readRows(
    parts.db,
    send.farm_id,
    'attachments',
    sql`AND parent_id = ANY(${docket.lines.map(({ id }) => id)}::uuid[]) AND parent_id IS NOT NULL
      AND deleted_at IS NULL AND media_id IS NOT NULL AND (kind = 'photo' OR media_type = 'application/pdf')
      ORDER BY created_at DESC LIMIT ${MOST_FILES}`,
  );
  const mayHoldSome = attachments.length > 0 && invoice.HasAttachments !== false;
  const held = mayHoldSome ? await books.attachmentNames(invoice.InvoiceID) : [];
  const receipts: Receipts = { waiting: false };
  for (const { mediaId = '' } of attachments) {
    const stem = `receipt-${mediaId.slice(-12)}.`;
    if (held.some((name) => name.startsWith(stem))) continue;
    const file = await parts.media.open({ farmId: send.farm_id, mediaId });
    const problem = file && (await attach(delivery, invoice, stem + file.extension, file));
    receipts.problem ??= problem;
    receipts.waiting ||= !file;
  }
  return receipts;
}
