import type { ServerParts } from '../parts';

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
