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
  // An upload may have finished since the clean-up. None can now.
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
