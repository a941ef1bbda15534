import { ApiError } from '@stockbook/protocol/api-error';
import { type Subscription, unlocksFeatures } from '@stockbook/protocol/billing';
import type { ServerParts } from '../parts';

type GateParts = Pick<ServerParts, 'db' | 'billing' | 'clock'>;

export async function readSubscription(
  { db, billing, clock }: GateParts,
  userId: string,
): Promise<Subscription> {
  if (billing === 'none') return { status: 'none', billing: false };
  const row = await db
    .selectFrom('subscriptions')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
  // The provider's last event may never come. One that was to renew is given the benefit of the doubt.
  const hasEnded =
    row?.ends_at_period_end && (row.current_period_end?.getTime() ?? Infinity) <= clock();
  return {
    status: hasEnded ? 'canceled' : (row?.status ?? 'none'),
    billing: true,
    ...(row?.current_period_end && { currentPeriodEnd: row.current_period_end.getTime() }),
    ...(row?.ends_at_period_end && { endsAtPeriodEnd: true }),
  };
}

export async function isSubscribed(parts: GateParts, userId: string): Promise<boolean> {
  return unlocksFeatures(await readSubscription(parts, userId));
}

export async function requireSubscription(parts: GateParts, userId: string): Promise<void> {
  if (!(await isSubscribed(parts, userId))) {
    throw new ApiError('subscriptionRequired', 'This needs an active subscription.');
  }
}
