import { insertFarm } from '../farms/write-rows';
import type { FeatureParts } from '../feature';

/**
 * Leaves a marker with no content in the farm's place. Without it, the next device to back up
 * would take the farm for one that the server had lost, and send it all again.
 */
export async function deleteFarm(
  { db, clock, cleanUps, media }: FeatureParts,
  { userId, farmId }: { userId: string; farmId: string },
): Promise<void> {
  for (const cleanUp of cleanUps.farm) await cleanUp(farmId);
  await db.transaction().execute(async (open) => {
    await open
      .deleteFrom('farms')
      .where('id', '=', farmId)
      .where('owner_id', '=', userId)
      .execute();
    const stamp = { updatedAt: clock(), updatedBy: 'server', deletedAt: clock() };
    await insertFarm(open, userId, {
      id: farmId,
      name: '',
      currency: '',
      weightUnit: 'kg',
      ...stamp,
    });
  });
  // An upload may have finished since the clean-up. None can now.
  await media.removeFarm(farmId);
}
