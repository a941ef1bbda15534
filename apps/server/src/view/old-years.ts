import { januaryOf, LEDGER_VERSION } from '@stockbook/domain/ledger/checkpoint';
import { sumOf } from '@stockbook/domain/values/decimal';
import type { OldYearsReply, OldYearsRequest } from '@stockbook/protocol/sync/routes';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { savedCheckpoints } from './tables';

/** Any more of the farm's own size, and a poor link would take longer over it than a replay takes. */
const MOST_SHARE = 0.05;
const MOST_SIZE = 8_000_000;

const TRAIL_SIZE = sql<number>`octet_length(findings) + octet_length(passages)`;
const CHECKPOINT_SIZE = sql<number>`octet_length(stocked) + octet_length(emptied)`;

/** From the latest January that has a checkpoint already. It builds none. */
export async function readOldYears(
  snapshot: Database,
  farmId: string,
  { day, fetchedTo, ledgerVersion }: OldYearsRequest,
): Promise<OldYearsReply> {
  const farm = await snapshot
    .selectFrom('farm_changes')
    .select(({ fn }) => [fn.max('change_number').as('last'), fn.sum<number>('size').as('size')])
    .where('farm_id', '=', farmId)
    .executeTakeFirstOrThrow();
  if (farm.last !== fetchedTo || ledgerVersion !== LEDGER_VERSION) return {};

  const saved = savedCheckpoints(snapshot, farmId).orderBy('month');
  const sizes = await saved
    .select(['month', TRAIL_SIZE.as('trail'), CHECKPOINT_SIZE.as('checkpoint')])
    .where('month', '<=', day)
    .execute();
  const january = sizes.filter(({ month }) => month === januaryOf(month)).at(-1);
  const room = Math.min(farm.size * MOST_SHARE, MOST_SIZE) - sumOf(sizes, ({ trail }) => trail);
  if (!january || january.checkpoint > room) return {};

  const checkpoint = await saved
    .select(['month as day', 'stocked', 'emptied'])
    .where('month', '=', january.month)
    .executeTakeFirstOrThrow();
  const trails = await saved
    .select(['findings', 'passages'])
    .where('month', '<=', january.month)
    .execute();
  const joined = (part: 'findings' | 'passages'): unknown[] =>
    trails.flatMap((trail) => JSON.parse(trail[part]) as unknown[]);
  return {
    oldYears: { ...checkpoint, findings: joined('findings'), passages: joined('passages') },
  };
}
