import type { Profile } from '@stockbook/protocol/auth';
import { readSubscription } from '../access/subscription';
import type { ServerParts } from '../parts';
import { notSignedIn } from './sessions';

/** Proving an email for the first time is how an account is made. */
export function findOrCreateUser(
  { db, clock }: Pick<ServerParts, 'db' | 'clock'>,
  email: string,
): Promise<{ id: string; email: string }> {
  return db
    .insertInto('users')
    .values({ email, created_at: new Date(clock()) })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
}

export async function readProfile(
  parts: Pick<ServerParts, 'db' | 'billing' | 'clock'>,
  userId: string,
): Promise<Profile> {
  const { email, password_hash } = await parts.db
    .selectFrom('users')
    .select(['email', 'password_hash'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => notSignedIn());
  const subscription = await readSubscription(parts, userId);
  return { email, hasPassword: password_hash !== null, subscription };
}
