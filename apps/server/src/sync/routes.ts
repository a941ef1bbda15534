import { PAGE_TYPE, writePage } from '@stockbook/protocol/sync/page';
import * as routes from '@stockbook/protocol/sync/routes';
import type { Database } from '../db/database';
import { readRowsById } from '../farms/read-rows';
import type { FeatureParts } from '../feature';
import { latestCursor, requireCursors } from './cursors';
import { deleteFarm } from './delete-farm';
import { enrolDevice, passFor, requireFetchRight } from './devices';
import { readChanges, readPageEnds } from './read-changes';
import { storeBatch } from './store-batch';

async function readBackedUpFarms(db: Database, userId: string): Promise<routes.BackedUpFarm[]> {
  const farms = await db
    .selectFrom('farms')
    .innerJoin('farm_changes as last', (join) =>
      join.onRef('last.farm_id', '=', 'id').onRef('last.change_number', '=', 'last_change'),
    )
    .select(['id', 'name', 'made_at'])
    .where('owner_id', '=', userId)
    .where('deleted_at', 'is', null)
    .orderBy('name')
    .execute();
  return farms.map(({ id, name, made_at }) => ({ id, name, backedUpAt: made_at.getTime() }));
}

export function serveSync(parts: FeatureParts): void {
  const { serve, db, secret } = parts;

  serve(routes.listBackups, async ({ userId }) => ({ farms: await readBackedUpFarms(db, userId) }));
  serve(routes.sendBatch, (call) => storeBatch(parts, call));
  serve(routes.finishBackup, async ({ farmId, userId }) => {
    for (const tell of parts.farmHooks.backupFinished) await tell(farmId, userId);
  });

  serve(routes.fetchChanges, async (call) => {
    await requireFetchRight(parts, call, call.body);
    const page = await readChanges(db, call.farmId, call.body);
    call.reply.type(PAGE_TYPE);
    return writePage(page);
  });
  serve(routes.fetchRow, async (call) => {
    const { farmId, body } = call;
    await requireFetchRight(parts, call, body);
    await requireCursors(db, farmId, body.cursors);
    return { row: (await readRowsById(db, farmId, body.table, [body.id]))[0] };
  });
  serve(routes.startRestore, async ({ farmId, body: { deviceId } }) => {
    await enrolDevice(db, farmId, deviceId);
    const cursor = await latestCursor(db, farmId);
    const pageEnds = await readPageEnds(db, farmId, { after: 0, until: cursor.changeNumber });
    return { pass: passFor(secret, farmId, deviceId), cursor, pageEnds };
  });

  serve(routes.deleteBackup, (call) => deleteFarm(parts, call));
  serve(routes.forgetDeletion, ({ userId, params }) =>
    db
      .deleteFrom('farms')
      .where('id', '=', params.id)
      .where('owner_id', '=', userId)
      .where('deleted_at', 'is not', null)
      .execute(),
  );
}
