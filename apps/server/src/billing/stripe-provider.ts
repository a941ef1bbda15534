import { ApiError } from '@stockbook/protocol/api-error';
import type { Plan } from '@stockbook/protocol/billing';
import type { FastifyBaseLogger } from 'fastify';
import Stripe from 'stripe';
import type { BillingProvider, Standing } from '../services/billing';

export interface StripeSettings {
  secretKey: string;
  webhookSecret: string;
  priceId: string;
  address?: Pick<Stripe.StripeConfig, 'host' | 'port' | 'protocol'>;
}

const STATUSES: Record<string, Standing['status'] | undefined> = {
  active: 'active',
  trialing: 'active',
  past_due: 'past_due',
  unpaid: 'past_due',
  canceled: 'canceled',
  paused: 'canceled',
  incomplete: 'none',
  incomplete_expired: 'none',
};

export function stripeProvider(settings: StripeSettings, log: FastifyBaseLogger): BillingProvider {
  const { secretKey, webhookSecret, priceId, address } = settings;
  const options = { telemetry: false, timeout: 10_000, maxNetworkRetries: 1, ...address };
  const stripe = new Stripe(secretKey, options);
  // A price's amount never changes: a new amount is a new price.
  let plan: Plan | undefined;

  return {
    plan: async () => (plan ??= await readPlan(stripe, priceId)),
    async createCustomer({ id, email }) {
      const { data } = await stripe.customers.list({ email, limit: 100 });
      const ours = data.find(({ metadata }) => metadata.stockbookUserId);
      return (ours ?? (await stripe.customers.create({ email, metadata: { stockbookUserId: id } })))
        .id;
    },
    createCheckout: (customer, returnUrl) => openCheckout(stripe, priceId, customer, returnUrl),
    createPortal: async (customer, return_url) =>
      (await stripe.billingPortal.sessions.create({ customer, return_url })).url,

    changedCustomer(body, headers) {
      const event = verifiedEvent(stripe, body, headers['stripe-signature'] ?? '', webhookSecret);
      if (!event.type.startsWith('customer.subscription.')) return undefined;
      return (event.data.object as { customer: string }).customer;
    },

    async standing(customer) {
      const { data } = await stripe.subscriptions.list({ customer, status: 'all', limit: 100 });
      for (const { status } of data) {
        if (!STATUSES[status]) log.warn({ stripe_status: status }, 'Unknown subscription status');
      }
      return bestStanding(data);
    },

    async removeCustomer(customer) {
      await stripe.customers.del(customer).catch((error: unknown) => {
        const gone =
          error instanceof Stripe.errors.StripeError && error.code === 'resource_missing';
        if (!gone) throw error;
      });
    },
  };
}

// From docs.stripe.com/currencies. It charges HUF, IDR, ISK, TWD and UGX in hundredths.
const NO_DECIMALS = 'bif clp djf gnf jpy kmf krw mga pyg rwf vnd vuv xaf xof xpf'.split(' ');
const THREE_DECIMALS = 'bhd jod kwd omr tnd'.split(' ');

function decimalsOf(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

async function readPlan(stripe: Stripe, priceId: string): Promise<Plan> {
  const price = await stripe.prices.retrieve(priceId, { expand: ['product'] });
  if (!price.recurring || price.unit_amount === null) {
    throw new Error('The price must be one recurring amount.');
  }
  return {
    name: (price.product as Stripe.Product).name,
    amountMinor: price.unit_amount,
    decimals: decimalsOf(price.currency),
    currency: price.currency.toUpperCase(),
    interval: price.recurring.interval as Plan['interval'],
    intervalCount: price.recurring.interval_count,
  };
}

/** Closes the customer's other checkouts first, so that two open pages cannot both charge. */
async function openCheckout(
  { checkout: { sessions } }: Stripe,
  price: string,
  customer: string,
  returnUrl: string,
): Promise<string> {
  for await (const open of sessions.list({ customer, status: 'open' })) {
    await sessions.expire(open.id);
  }
  const { url } = await sessions.create({
    mode: 'subscription',
    customer,
    line_items: [{ price, quantity: 1 }],
    success_url: returnUrl,
    cancel_url: returnUrl,
  });
  if (!url) throw new Error('Stripe gave no checkout address.');
  return url;
}

function verifiedEvent(
  stripe: Stripe,
  body: Buffer,
  signature: string | string[],
  secret: string,
): Stripe.Event {
  try {
    return stripe.webhooks.constructEvent(body, signature, secret);
  } catch (cause) {
    throw new ApiError('invalid', 'The signature does not match.', { cause });
  }
}

function bestStanding(newestFirst: Stripe.Subscription[]): Standing {
  for (const status of ['active', 'past_due', 'canceled'] as const) {
    const found = newestFirst.find((subscription) => STATUSES[subscription.status] === status);
    if (!found) continue;
    const endSeconds = found.ended_at ?? found.cancel_at ?? found.items.data[0]?.current_period_end;
    return {
      status,
      ...(endSeconds && { currentPeriodEnd: endSeconds * 1000 }),
      endsAtPeriodEnd: found.cancel_at_period_end || Boolean(found.cancel_at),
    };
  }
  return { status: 'none' };
}
