import { logDeletions } from '../access/deletion-log';
import { eraseFarm, removeMarker } from '../farms/deleted-farms';
import type { FeatureParts } from '../feature';

export async function deleteFarm(
  { db, clock, cleanUps, media, deletionLog }: FeatureParts,
  { userId, farmId }: { userId: string; farmId: string },
): Promise<void> {
  for (const cleanUp of cleanUps.farm) await cleanUp(farmId);
  await db.transaction().execute(async (open) => {
    await eraseFarm(open, userId, farmId, clock());
    await logDeletions(deletionLog, [{ at: clock(), what: 'farm-deleted', userId, farmId }]);
  });
  // Files go last, so that a deletion that fails loses none, and no upload can finish after them.
  await media.removeFarm(farmId);
}

export function forgetDeletion(
  { db, clock, deletionLog }: FeatureParts,
  userId: string,
  farmId: string,
): Promise<void> {
  return db.transaction().execute(async (open) => {
    if (!(await removeMarker(open, userId, farmId))) return;
    await logDeletions(deletionLog, [{ at: clock(), what: 'farm-kept', userId, farmId }]);
  });
}
