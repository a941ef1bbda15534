import { RECORDS } from '@stockbook/domain/model/tables';
import type { Day } from '@stockbook/domain/values/day';
import type { XeroOrganisation, XeroProgress, XeroStatus } from '@stockbook/protocol/xero';
import { sql } from 'kysely';
import { readRows } from '../farms/read-rows';
import { compareSent } from './compare-sent';
import { readConnection } from './connections';
import { MOST_LISTED, readOutstanding, RECONCILED_DOCKET } from './outstanding';
import type { XeroParts } from './service';
import type { XeroConnection } from './tables';

type Counts = Pick<XeroProgress, 'pending' | 'failed'> & { due_at: number | null };

async function readProgress(
  { db, clock }: XeroParts,
  { farm_id: farmId, paused_until, check_due_at, checked_at }: XeroConnection,
  sendFrom: Day,
): Promise<XeroProgress> {
  await compareSent(db, farmId);
  const count = sql`SELECT count(*) FROM transactions WHERE farm_id = ${farmId} AND ${RECONCILED_DOCKET}`;
  const figures = sql<Counts>`(
    SELECT (${count} AND xero_status = 'pending') AS pending,
      (${count} AND xero_status = 'failed') AS failed,
      (SELECT min(due_at) FROM xero_sends WHERE farm_id = ${farmId} AND queued) AS due_at
  )`;
  // In this order, a trade that is queued between the two reads is counted twice, and never missed.
  const outstanding = await readOutstanding(db, farmId, sendFrom);
  const { due_at, ...counts } = await db
    .selectFrom(figures.as('figures'))
    .selectAll()
    .executeTakeFirstOrThrow();
  const latestFailed = sql`AND ${RECONCILED_DOCKET} AND xero_status = 'failed'
    ORDER BY date DESC, id LIMIT ${MOST_LISTED}`;
  const checking = check_due_at <= clock();
  const nextAt = checking ? check_due_at : due_at;
  return {
    ...outstanding,
    ...counts,
    failures: await readRows(db, farmId, RECORDS, latestFailed),
    checking,
    checkedAt: checked_at ?? undefined,
    nextTryInMs:
      nextAt === null ? undefined : Math.max(0, Math.max(nextAt, paused_until) - clock()),
  };
}

/** Each with the other farms that send to it. Those of other accounts are not named. */
async function withTheirFarms(
  { db }: XeroParts,
  farmId: string,
  offered: readonly XeroOrganisation[],
): Promise<XeroOrganisation[]> {
  const { rows } = await sql<{ tenant_id: string; name: string | null }>`
    SELECT DISTINCT tenant_id, CASE WHEN other.owner_id = own.owner_id THEN other.name END AS name
    FROM xero_links JOIN farms AS other ON other.id = xero_links.farm_id, farms AS own
    WHERE own.id = ${farmId} AND tenant_id = ANY(${offered.map(({ tenantId }) => tenantId)})
    ORDER BY name
  `.execute(db);
  return offered.map((organisation) => ({
    ...organisation,
    usedBy: rows
      .filter(({ tenant_id }) => tenant_id === organisation.tenantId)
      .map(({ name }) => name ?? 'a farm of another account'),
  }));
}

export async function readStatus(parts: XeroParts, farmId: string): Promise<XeroStatus> {
  const connection = await readConnection(parts.db, farmId);
  if (!connection) return { state: 'disconnected' };
  const settings = connection.settings ?? undefined;
  return {
    state: connection.status,
    organisations: connection.offered
      ? await withTheirFarms(parts, farmId, connection.offered)
      : undefined,
    organisationName: connection.organisation_name ?? undefined,
    tenantId: connection.tenant_id ?? undefined,
    problem: connection.problem ?? undefined,
    settings,
    progress: settings && (await readProgress(parts, connection, settings.sendFrom)),
  };
}
