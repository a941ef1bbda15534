import { hash, verify } from '@node-rs/argon2';
import { refuse } from '@stockbook/domain/values/refusal';
import type { ServerParts } from '../parts';
import { refund, spend } from '../access/rate-limit';

/** Keyboards differ in how they encode a macron or an accent. */
const normalised = (password: string): string => password.normalize('NFKC');

export async function checkPassword(
  parts: ServerParts,
  email: string,
  password: string,
): Promise<void> {
  await spend(parts, 'wrongPasswordsPerEmail', email);
  const user = await parts.db
    .selectFrom('users')
    .select('password_hash')
    .where('email', '=', email)
    .executeTakeFirst();
  // With no password to check, hashing takes as long, so the time gives nothing away either.
  const right = user?.password_hash
    ? await verify(user.password_hash, normalised(password))
    : await hash(password).then(() => false);
  if (!right) {
    refuse('password', 'That email and password do not match. Try again, or use an emailed code.');
  }
  await refund(parts, 'wrongPasswordsPerEmail', email);
}

/** Replacing a password signs out whoever else may have known the old one. */
export async function storePassword(
  { db }: ServerParts,
  { userId, sessionId }: { userId: string; sessionId?: string },
  password: string,
): Promise<void> {
  const password_hash = await hash(normalised(password));
  await db.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('sessions')
      .using('users')
      .whereRef('users.id', '=', 'sessions.user_id')
      .where('users.id', '=', userId)
      .where('users.password_hash', 'is not', null)
      .where('sessions.id', 'is distinct from', sessionId ?? null)
      .execute();
    await transaction
      .updateTable('users')
      .set({ password_hash })
      .where('id', '=', userId)
      .execute();
  });
}
