import { RECORDS } from '@stockbook/domain/model/tables';
import type { Day } from '@stockbook/domain/values/day';
import type { XeroOrganisation, XeroProgress, XeroStatus } from '@stockbook/protocol/xero';
import { sql } from 'kysely';
import { readRows } from '../farms/read-rows';
import { readConnection } from './connections';
import { RECONCILED_TRADE } from './queue';
import type { XeroParts } from './service';
import type { XeroConnection } from './tables';

const MOST_FAILURES_LISTED = 30;

type Counts = Pick<XeroProgress, 'unsent' | 'imported' | 'pending' | 'failed'>;

async function readProgress(
  { db, clock }: XeroParts,
  { farm_id: farmId, paused_until }: XeroConnection,
  sendFrom: Day,
): Promise<XeroProgress> {
  const count = sql`SELECT count(*) FROM transactions WHERE farm_id = ${farmId} AND ${RECONCILED_TRADE}`;
  const unsent = sql`${count} AND xero_status IS NULL AND date >= ${sendFrom}`;
  const figures = sql<Counts & { due_at: number | null }>`(
    SELECT (${unsent} AND import_id IS NULL) AS unsent,
      (${unsent} AND import_id IS NOT NULL) AS imported,
      (${count} AND xero_status = 'pending') AS pending,
      (${count} AND xero_status = 'failed') AS failed,
      (SELECT min(due_at) FROM xero_sends WHERE farm_id = ${farmId} AND queued) AS due_at
  )`;
  const { due_at, ...counts } = await db
    .selectFrom(figures.as('figures'))
    .selectAll()
    .executeTakeFirstOrThrow();
  const latestFailed = sql`AND ${RECONCILED_TRADE} AND xero_status = 'failed'
    ORDER BY date DESC, id LIMIT ${MOST_FAILURES_LISTED}`;
  return {
    ...counts,
    failures: await readRows(db, farmId, RECORDS, latestFailed),
    nextTryInMs:
      due_at === null ? undefined : Math.max(0, Math.max(due_at, paused_until) - clock()),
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
    problem: connection.problem ?? undefined,
    settings,
    progress: settings && (await readProgress(parts, connection, settings.sendFrom)),
  };
}
