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

export async function rememberContact(
  { parts, send, record }: Delivery,
  xeroContactId: string | undefined,
): Promise<void> {
  if (!record.contactId || !xeroContactId) return;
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
