import { sql } from 'kysely';
import type { FeatureParts } from '../feature';

/** Every table of the account's data hangs from its user by cascading keys. */
export async function eraseAccount(
  { db, cleanUps, media }: FeatureParts,
  userId: string,
): Promise<void> {
  // Outside services go first: they are the likeliest to fail, and then nothing has been lost.
  for (const cleanUp of cleanUps.account) await cleanUp(userId);
  const farms = await sql<{ id: string }>`SELECT id FROM farms WHERE owner_id = ${userId}`.execute(
    db,
  );
  for (const farm of farms.rows) {
    for (const cleanUp of cleanUps.farm) await cleanUp(farm.id);
  }
  await db.deleteFrom('users').where('id', '=', userId).execute();
  // An upload may have finished since the clean-up. None can now.
  for (const farm of farms.rows) await media.removeFarm(farm.id);
}
