import { logDeletions } from '../access/deletion-log';
import { eraseUser, farmIdsOf } from '../farms/deleted-farms';
import type { FeatureParts } from '../feature';
import { checkCode } from './codes';

/** The code is used up only with the account, so a deletion that fails can be tried again. */
export async function eraseAccount(
  parts: FeatureParts,
  { userId, email, code }: { userId: string; email: string; code: string },
): Promise<void> {
  const { db, cleanUps, media, deletionLog, clock } = parts;
  await checkCode(parts, email, 'deletion', code);
  // Outside services go first: they are the likeliest to fail, and then nothing has been lost.
  for (const cleanUp of cleanUps.account) await cleanUp(userId);
  for (const farmId of await farmIdsOf(db, userId)) {
    for (const cleanUp of cleanUps.farm) await cleanUp(farmId);
  }
  const erased = await db.transaction().execute(async (open) => {
    const at = clock();
    await open.deleteFrom('sign_in_codes').where('email', '=', email).execute();
    const farmIds = await eraseUser(open, userId, at);
    await logDeletions(deletionLog, [
      { at, what: 'account-deleted', userId },
      ...farmIds.map((farmId) => ({ at, what: 'farm-deleted' as const, userId, farmId })),
    ]);
    return farmIds;
  });
  // Files go last, so that a deletion that fails loses none, and no upload can finish after them.
  for (const farmId of erased) await media.removeFarm(farmId);
}
