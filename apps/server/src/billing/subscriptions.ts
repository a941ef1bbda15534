import { ApiError } from '@stockbook/protocol/api-error';
import type { Database } from '../db/database';
import type { BillingProvider } from '../services/billing';

export function providerFailed(cause: unknown): never {
  const message = 'The payment service cannot be reached. Try again soon.';
  throw new ApiError('unavailable', message, { cause });
}

export async function findCustomer(db: Database, userId: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('subscriptions')
    .select('customer_id')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return row?.customer_id ?? undefined;
}

/** Under the row's lock, so that a double tap makes one customer. */
export async function findOrCreateCustomer(
  db: Database,
  billing: BillingProvider,
  userId: string,
): Promise<string> {
  await db
    .insertInto('subscriptions')
    .values({ user_id: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return db.transaction().execute(async (transaction) => {
    const row = await transaction
      .selectFrom('subscriptions')
      .innerJoin('users', 'users.id', 'user_id')
      .select(['customer_id', 'email'])
      .where('user_id', '=', userId)
      .forUpdate('subscriptions')
      .executeTakeFirstOrThrow();
    if (row.customer_id) return row.customer_id;

    const user = { id: userId, email: row.email };
    const customer_id = await billing.createCustomer(user).catch(providerFailed);
    await transaction
      .updateTable('subscriptions')
      .set({ customer_id })
      .where('user_id', '=', userId)
      .execute();
    return customer_id;
  });
}

/** Asks the provider under the row's lock, so that an older answer never replaces a newer one. */
export function updateStanding(
  db: Database,
  billing: BillingProvider,
  customerId: string,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const known = await transaction
      .selectFrom('subscriptions')
      .select('user_id')
      .where('customer_id', '=', customerId)
      .forUpdate()
      .executeTakeFirst();
    if (!known) return;

    const standing = await billing.standing(customerId).catch(providerFailed);
    await transaction
      .updateTable('subscriptions')
      .set({
        status: standing.status,
        current_period_end: standing.currentPeriodEnd ? new Date(standing.currentPeriodEnd) : null,
        ends_at_period_end: standing.endsAtPeriodEnd ?? false,
      })
      .where('user_id', '=', known.user_id)
      .execute();
  });
}
