import { inTurn, type Link } from '../backup/link';
import { receiveChanges } from '../backup/receive';
import { type Device, readFarm } from '../device';

export function countPendingInXero(device: Device, farmId: string): Promise<number> {
  return readFarm(device, farmId, async ({ sql, copy }) => {
    const [row] = await sql.all<{ count: number }>(
      `SELECT count(*) AS count FROM records INDEXED BY pending_in_xero
       WHERE copy = ? AND body ->> '$.xeroStatus' = 'pending'`,
      [copy],
    );
    return row?.count ?? 0;
  });
}

/** The server sends after a backup has ended, so its outcome takes a fetch. This uploads nothing. */
export function fetchXeroOutcomes(link: Link): Promise<void> {
  return inTurn(link, () => receiveChanges(link, () => undefined));
}
