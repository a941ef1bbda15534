import { groupBy } from '@stockbook/domain/values/group-by';
import { contactNameFor } from '@stockbook/domain/xero/mismatch';
import type { Database } from '../db/database';
import type { Invoice, NewInvoice } from './api/shapes';
import type { Delivery } from './delivery';

/** Xero's id for the contact outlives a change of name on either side. */
export async function knownContact({ parts, send, record }: Delivery): Promise<string | undefined> {
  const known = await parts.db
    .selectFrom('xero_contacts')
    .select('xero_contact_id')
    .where('farm_id', '=', send.farm_id)
    .where('contact_id', '=', record.contactId ?? null)
    .executeTakeFirst();
  return known?.xero_contact_id;
}

/** Finds the farm's contacts that an invoice's contact stands for. */
export async function readContactIds(
  db: Database,
  farmId: string,
): Promise<(invoice: Invoice) => string[]> {
  const known = await db
    .selectFrom('xero_contacts')
    .selectAll()
    .where('farm_id', '=', farmId)
    .execute();
  const byXeroId = groupBy(known, (contact) => contact.xero_contact_id);
  return ({ Contact }) =>
    byXeroId.get(Contact?.ContactID ?? '')?.map(({ contact_id }) => contact_id) ?? [];
}

export async function rememberContact(
  { parts, send, record, setup }: Delivery,
  { Contact }: NewInvoice,
  made: Invoice,
): Promise<void> {
  const xeroContactId = made.Contact?.ContactID;
  const wentByName = 'Name' in Contact && Contact.Name === contactNameFor(record, setup);
  if (!wentByName || !record.contactId || !xeroContactId) return;
  await parts.db
    .insertInto('xero_contacts')
    .values({ farm_id: send.farm_id, contact_id: record.contactId, xero_contact_id: xeroContactId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** For a contact that was archived or merged in Xero: the next try goes by name. */
export async function forgetContact({ parts, send, record }: Delivery): Promise<void> {
  await parts.db
    .deleteFrom('xero_contacts')
    .where('farm_id', '=', send.farm_id)
    .where('contact_id', '=', record.contactId ?? null)
    .execute();
}
