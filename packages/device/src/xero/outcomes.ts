import { RECORDS } from '@stockbook/domain/model/tables';
import type { Day } from '@stockbook/domain/values/day';
import { withFarmLock, type SyncTarget } from '../backup/sync-target';
import { receiveChanges } from '../backup/receive';
import { type Device, readFarm } from '../device';

/** The records that were meant for Xero and have not got there. */
export interface XeroBacklog {
  pending: number;
  failed: number;
}

export const NO_BACKLOG: XeroBacklog = { pending: 0, failed: 0 };

export function readXeroBacklog(device: Device, farmId: string): Promise<XeroBacklog> {
  return readFarm(device, farmId, async ({ sql, copy }) => {
    const status = "body ->> '$.xeroStatus'";
    const [backlog] = await sql.all<XeroBacklog>(
      `SELECT count(*) FILTER (WHERE ${status} = 'pending') AS pending,
         count(reconciled_at) FILTER (WHERE ${status} = 'failed') AS failed
       FROM records INDEXED BY xero_backlog WHERE copy = ? AND ${status} <> 'sent'`,
      [copy],
    );
    return backlog ?? NO_BACKLOG;
  });
}

/** The server sends after a backup has ended, so its outcome takes a fetch. This uploads nothing. */
export function fetchXeroOutcomes(target: SyncTarget): Promise<void> {
  return withFarmLock(target, () => receiveChanges(target, () => undefined));
}

/** What the server cannot count until the next backup. */
export interface TradesInOutbox {
  /** Dockets that are due in Xero. */
  due: number;
  /** Lines of any docket that is reconciled, or has been sent. */
  changed: number;
}

export function countTradesInOutbox(
  device: Device,
  farmId: string,
  from: Day,
): Promise<TradesInOutbox> {
  return readFarm(device, farmId, async ({ sql, copy }) => {
    const [found] = await sql.all<TradesInOutbox>(
      `SELECT count(*) AS changed, count(*) FILTER (
         WHERE date >= ?2 AND deleted_at IS NULL AND coalesce(body ->> '$.docketId', id) = id
           AND coalesce(body ->> '$.xeroStatus', body ->> '$.importId') IS NULL
       ) AS due
       FROM outbox CROSS JOIN records ON records.copy = outbox.copy AND id = row_id
       WHERE outbox.copy = ?1 AND table_name = '${RECORDS}'
         AND coalesce(reconciled_at, body ->> '$.xeroId') IS NOT NULL`,
      [copy, from],
    );
    return found ?? { due: 0, changed: 0 };
  });
}
