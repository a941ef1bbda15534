import { RECORDS } from '@stockbook/domain/model/tables';
import type { XeroSettings } from '@stockbook/protocol/xero';
import { type RawBuilder, sql } from 'kysely';
import { isSubscribed } from '../access/subscription';
import { readDocket } from '../farms/read-docket';
import { readRowsById, readSetup } from '../farms/read-rows';
import type { Books } from './api/books';
import { XeroConnectionLost, XeroUnavailable } from './api/errors';
import type { Chart } from './chart';
import { checkForChanges } from './check-for-changes';
import { compareSent } from './compare-sent';
import {
  type ChosenConnection,
  pauseOrganisation,
  updateConnection,
  withBooks,
} from './connections';
import { sendDocket } from './send-docket';
import type { XeroParts } from './service';
import type { Send } from './tables';

/** Then other farms get their turn, and settings are read afresh. */
const DOCKETS_PER_ROUND = 25;
const REST_AFTER_FAULT_MS = 10_000;
const SUBSCRIPTION_CHECK_MS = 15 * 60_000;

type DueConnection = ChosenConnection & { settings: XeroSettings; owner_id: string };

const dueConnections = (now: number): RawBuilder<DueConnection> => sql`
  SELECT connection.*, farms.owner_id FROM xero_links AS connection JOIN farms ON farms.id = connection.farm_id
  WHERE status = 'connected' AND settings IS NOT NULL AND paused_until <= ${now}
    AND (check_due_at <= ${now}
      OR connection.farm_id IN (SELECT farm_id FROM xero_sends WHERE queued AND due_at <= ${now}))`;

export async function dueOrganisations({ db, clock }: XeroParts): Promise<Set<string>> {
  const { rows } = await dueConnections(clock()).execute(db);
  return new Set(rows.map((connection) => connection.tenant_id));
}

/** Nothing once the farm has been moved to other books, which can happen during a round. */
function nextSend(
  { db, clock }: XeroParts,
  { farm_id, tenant_id }: DueConnection,
): Promise<Send | undefined> {
  const farm = db
    .selectFrom('xero_links')
    .select('farm_id')
    .where('farm_id', '=', farm_id)
    .where('tenant_id', '=', tenant_id);
  return db
    .selectFrom('xero_sends')
    .selectAll()
    .where('farm_id', '=', farm)
    .where(sql<boolean>`queued`)
    .where('due_at', '<=', clock())
    .orderBy('due_at')
    .orderBy('record_id')
    .limit(1)
    .executeTakeFirst();
}

async function sendRound(
  parts: XeroParts,
  connection: DueConnection,
  books: Books,
  stop: AbortSignal,
): Promise<void> {
  const { db, clock } = parts;
  const farmId = connection.farm_id;
  const readChart = async (): Promise<Chart> => ({
    accounts: await books.accounts(),
    taxRates: await books.taxRates(),
  });
  let chart: Promise<Chart> | undefined;
  const round = { parts, books, connection, chart: () => (chart ??= readChart()) };
  if (connection.check_due_at <= clock()) await checkForChanges(round);
  for (let sent = 0; sent < DOCKETS_PER_ROUND && !stop.aborted && !books.restMs; sent++) {
    const send = await nextSend(parts, connection);
    if (!send) break;
    const [record] = await readRowsById(db, farmId, RECORDS, [send.record_id]);
    if (!record) throw new Error('A record queued for Xero is missing.');
    const docket = await readDocket(db, farmId, record.id);
    await sendDocket({ ...round, send, record, docket, setup: await readSetup(db, farmId) });
  }
  await compareSent(db, farmId);
  if (books.restMs > 0) await pauseOrganisation(parts, books.tenantId, books.restMs);
}

async function sendForOneFarm(
  parts: XeroParts,
  tenantId: string,
  stop: AbortSignal,
): Promise<boolean> {
  const { db, clock, log } = parts;
  const query = sql<DueConnection>`${dueConnections(clock())} AND tenant_id = ${tenantId} ORDER BY random()`;
  const [connection] = (await query.execute(db)).rows;
  if (!connection) return false;
  if (!(await isSubscribed(parts, connection.owner_id))) {
    const wait = { due_at: clock() + SUBSCRIPTION_CHECK_MS };
    await db
      .updateTable('xero_sends')
      .set(wait)
      .where('farm_id', '=', connection.farm_id)
      .execute();
    await updateConnection(db, connection.farm_id, { check_due_at: wait.due_at });
    return true;
  }
  try {
    await withBooks(parts, connection, (books) => sendRound(parts, connection, books, stop));
  } catch (error) {
    if (error instanceof XeroConnectionLost) return true;
    await pauseOrganisation(parts, tenantId, REST_AFTER_FAULT_MS);
    if (!(error instanceof XeroUnavailable)) throw error;
    log.warn({ error }, 'Xero is unavailable');
  }
  return true;
}

/**
 * Sends one round of what is due, and says whether anything was. One process at a time works in an
 * organisation. It does so on the connection that holds the lock, so a worker that dies frees the
 * lock, and one that has lost the lock can note no new attempt.
 */
export function sendDue(parts: XeroParts, tenantId: string, stop: AbortSignal): Promise<boolean> {
  const lock = sql`hashtextextended(${`xero ${tenantId}`}, 0)`;
  return parts.db.connection().execute(async (db) => {
    const locking = sql<{ held: boolean }>`SELECT pg_try_advisory_lock(${lock}) AS held`;
    if (!(await locking.execute(db)).rows[0]?.held) return false;
    try {
      return await sendForOneFarm({ ...parts, db }, tenantId, stop);
    } finally {
      await sql`SELECT pg_advisory_unlock(${lock})`.execute(db);
    }
  });
}
