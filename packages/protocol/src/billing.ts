import { type } from 'arktype';
import { route } from './route';

export const subscriptionSchema = type({
  status: "'none' | 'active' | 'past_due' | 'canceled'",
  /** Milliseconds since 1970. */
  'currentPeriodEnd?': 'number',
  /** Cancelled, but paid up to the period's end. */
  'endsAtPeriodEnd?': 'boolean',
  /** False on a server that was set to have no billing, where nothing is gated. */
  billing: 'boolean',
});

export type Subscription = typeof subscriptionSchema.infer;

/** Whether restore, exports and Xero are open to this account. */
export function unlocksFeatures({ billing, status }: Subscription): boolean {
  return !billing || status === 'active';
}

const planSchema = type({
  name: 'string',
  /** In the currency's smallest unit. */
  amountMinor: 'number',
  /** How many of its digits come after the point. This is not always what `Intl` says. */
  decimals: 'number',
  currency: 'string',
  interval: "'day' | 'week' | 'month' | 'year'",
  intervalCount: 'number',
});

export type Plan = typeof planSchema.infer;

export const refreshSubscription = route({
  method: 'POST',
  path: '/subscription/refresh',
  summary: 'Ask the billing provider for the subscription now, on return from checkout',
  access: 'user',
  reply: subscriptionSchema,
});

export const getPlan = route({
  method: 'GET',
  path: '/subscription/plan',
  summary: 'The plan on sale and its price',
  access: 'user',
  reply: planSchema,
});

const hostedPage = {
  method: 'POST',
  access: 'user',
  body: type({ returnTo: "'app' | 'website'" }),
  reply: type({ url: 'string' }),
} as const;

export const createCheckout = route({
  ...hostedPage,
  path: '/checkout',
  summary: 'The address of a hosted checkout page',
});

export const manageSubscription = route({
  ...hostedPage,
  path: '/subscription/manage',
  summary: 'The address of a hosted page that changes the card or cancels',
});

export const billingWebhook = route({
  method: 'POST',
  path: '/webhooks/billing',
  summary: "The billing provider's signed events",
  access: 'public',
  body: 'bytes',
  bodyLimitBytes: 1024 * 1024,
});

export const checkoutReturnPage = route({
  method: 'GET',
  path: '/checkout/done',
  summary: 'The page that sends someone back to the app from checkout',
  access: 'public',
  reply: 'bytes',
});
