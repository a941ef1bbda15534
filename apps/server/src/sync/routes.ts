import type { Cursor } from '@stockbook/protocol/sync/cursor';
import * as routes from '@stockbook/protocol/sync/routes';
import type { Database } from '../db/database';
import { latestCursor } from '../farms/latest-cursor';
import { readRowsById } from '../farms/read-rows';
import { readStoredMedia } from '../farms/stored-media';
import type { FeatureParts } from '../feature';
import { readOldYears } from '../view/old-years';
import { inSnapshot } from '../view/snapshot';
import { requireCursors } from './cursors';
import { deleteFarm, forgetDeletion } from './delete-farm';
import { enrolDevice, passFor, requireFetchRight } from './devices';
import { planPages, readChanges } from './read-changes';
import { storeBatch } from './store-batch';

async function readBackedUpFarms(
  db: Database,
  userId: string,
): Promise<{ farm: routes.BackedUpFarm; cursor: Cursor }[]> {
  const farms = await db
    .selectFrom('farms')
    .innerJoin('farm_changes as last', (join) =>
      join.onRef('last.farm_id', '=', 'id').onRef('last.change_number', '=', 'last_change'),
    )
    .select(['id', 'name', 'made_at', 'change_number as changeNumber', 'token'])
    .where('owner_id', '=', userId)
    .where('deleted_at', 'is', null)
    .orderBy('name')
    .execute();
  return farms.map(({ id, name, made_at, ...cursor }) => ({
    farm: { id, name, backedUpAt: made_at.getTime() },
    cursor,
  }));
}

export function serveSync(parts: FeatureParts): void {
  const { serve, db, secret } = parts;

  async function finish(farmId: string, userId: string): Promise<void> {
    for (const tell of parts.farmHooks.backupFinished) await tell(farmId, userId);
  }

  serve(routes.listBackups, async ({ userId }) => ({
    farms: (await readBackedUpFarms(db, userId)).map(({ farm }) => farm),
  }));
  serve(routes.checkBackups, async ({ userId, body: { finishIds } }) => {
    for (const { farm } of finishIds.length > 0 ? await readBackedUpFarms(db, userId) : []) {
      if (finishIds.includes(farm.id)) await finish(farm.id, userId);
    }
    const farms: routes.LatestOnServer[] = [];
    for (const { farm, cursor } of await readBackedUpFarms(db, userId)) {
      const { digest } = await readStoredMedia(parts, farm.id);
      farms.push({ id: farm.id, cursor, mediaDigest: digest });
    }
    return { farms };
  });
  serve(routes.sendBatch, (call) => storeBatch(parts, call));
  serve(routes.finishBackup, ({ farmId, userId }) => finish(farmId, userId));

  serve(routes.fetchChanges, async (call) => {
    await requireFetchRight(parts, call, call.body);
    return readChanges(db, call.farmId, call.body);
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
    const pages = await planPages(db, farmId, { after: 0, until: cursor.changeNumber });
    const pageEnds = pages.map(({ last }) => last);
    return { pass: passFor(secret, farmId, deviceId), cursor, pageEnds };
  });
  serve(routes.fetchOldYears, async (call) => {
    const { farmId, body } = call;
    await requireFetchRight(parts, call, body);
    return inSnapshot(db, async (snapshot) => {
      await requireCursors(snapshot, farmId, body.cursors);
      return readOldYears(snapshot, farmId, body);
    });
  });

  serve(routes.deleteBackup, (call) => deleteFarm(parts, call));
  serve(routes.forgetDeletion, ({ userId, params }) => forgetDeletion(parts, userId, params.id));
}
