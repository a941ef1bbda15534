import { refuse } from '@stockbook/domain/values/refusal';
import type { XeroOrganisation } from '@stockbook/protocol/xero';
import { NEXT_WRITE_ID } from '../farms/farm-write';
import { readSetup } from '../farms/read-rows';
import { claimsOf, type TokenSet } from './api/identity';
import { listOrganisations } from './api/user';
import { type Connector, spendConsent } from './consent';
import { readConnection, updateConnection, withBooks } from './connections';
import { removeConnection } from './queue';
import type { XeroJobs, XeroParts } from './service';
import { saveTokens } from './tokens';

/** Those allowed just now come first. */
async function organisationsOf(
  { xero }: XeroParts,
  { accessToken }: TokenSet,
): Promise<XeroOrganisation[]> {
  const eventId = claimsOf(accessToken).authentication_event_id;
  const connections = await listOrganisations({
    apiAddress: xero.app.addresses.api,
    accessToken: () => Promise.resolve(accessToken),
  });
  return connections
    .sort((a, b) => Number(b.authEventId === eventId) - Number(a.authEventId === eventId))
    .map(({ tenantId, tenantName }) => ({ tenantId, name: tenantName ?? 'Unnamed organisation' }));
}

/** One sign-in mends all of an agent's farms that expired with this Xero user. */
async function reviveConnections(
  { db, clock }: XeroParts,
  userId: string,
  xeroUserId: string,
  offered: readonly XeroOrganisation[],
): Promise<void> {
  const tenantIds = offered.map(({ tenantId }) => tenantId);
  await db
    .updateTable('xero_links')
    .set({ status: 'connected', problem: null, connected_at: clock() })
    .where('xero_user_id', '=', xeroUserId)
    .where('tenant_id', 'in', tenantIds)
    .where('farm_id', 'in', db.selectFrom('farms').select('id').where('owner_id', '=', userId))
    .execute();
}

/** The choice is among these alone: the same Xero user may later connect other people's books. */
async function offerChoice(
  parts: XeroParts,
  farmId: string,
  xeroUserId: string,
  offered: readonly XeroOrganisation[],
): Promise<void> {
  await removeConnection(parts.db, farmId);
  await parts.db
    .insertInto('xero_links')
    .values({
      farm_id: farmId,
      xero_user_id: xeroUserId,
      status: 'choosing',
      offered: JSON.stringify(offered),
      connected_at: parts.clock(),
      seen_write: NEXT_WRITE_ID,
    })
    .execute();
}

export async function finishConnecting(
  outer: XeroParts,
  jobs: XeroJobs,
  connector: Connector,
  answer: { state: string; code: string },
): Promise<void> {
  const { farmId, userId } = connector;
  const tokens = await spendConsent(outer, connector, answer);
  const xeroUserId = claimsOf(tokens.accessToken).xero_userid;
  const offered = await organisationsOf(outer, tokens);
  if (offered.length === 0) {
    refuse('', 'No organisation was chosen in Xero. Connect again and choose one.');
  }

  const before = await readConnection(outer.db, farmId);
  const isAllowed = offered.some(({ tenantId }) => tenantId === before?.tenant_id);
  await outer.db.transaction().execute(async (db) => {
    const parts = { ...outer, db };
    await saveTokens(parts, xeroUserId, tokens);
    if (isAllowed) await updateConnection(db, farmId, { xero_user_id: xeroUserId });
    await reviveConnections(parts, userId, xeroUserId, offered);
    if (!before?.tenant_id) await offerChoice(parts, farmId, xeroUserId, offered);
  });
  if (before) await jobs.release(before.xero_user_id, before.tenant_id);
  if (!before?.organisation_name || isAllowed) return;
  await jobs.release(xeroUserId, null);
  refuse(
    '',
    `This farm's books are in ${before.organisation_name}, which was not allowed just now. Reconnect and choose it in Xero. To use other books, disconnect first.`,
  );
}

export async function chooseOrganisation(
  parts: XeroParts,
  farmId: string,
  tenantId: string,
): Promise<void> {
  const connection = await readConnection(parts.db, farmId);
  if (connection?.tenant_id === tenantId) return;
  const organisation = connection?.offered?.find((each) => each.tenantId === tenantId);
  if (!connection || !organisation) refuse('tenantId', 'Choose one of the organisations listed.');

  const { name } = organisation;
  const { currency } = (await readSetup(parts.db, farmId)).farm;
  const chosen = { tenant_id: tenantId, organisation_name: name, offered: null, problem: null };
  const currencies = await withBooks(parts, { ...connection, ...chosen }, (books) =>
    books.currencies(),
  );
  if (!currencies.includes(currency)) {
    refuse(
      'tenantId',
      `This farm's prices are in ${currency}, which ${name} does not use. Add ${currency} in Xero's currency settings, or choose another organisation.`,
    );
  }
  await updateConnection(parts.db, farmId, { ...chosen, status: 'connected' });
}

export async function disconnect({ db }: XeroParts, jobs: XeroJobs, farmId: string): Promise<void> {
  const connection = (await readConnection(db, farmId)) && (await removeConnection(db, farmId));
  if (connection) await jobs.release(connection.xero_user_id, connection.tenant_id);
}
