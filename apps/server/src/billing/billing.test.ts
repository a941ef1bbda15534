import { deleteAccount, getProfile, sendConfirmationCode } from '@stockbook/protocol/auth';
import * as billing from '@stockbook/protocol/billing';
import { describePlan, describeSubscription } from '@stockbook/protocol/subscription-words';
import Stripe from 'stripe';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startStripeStandIn } from '../../../../test/support/stripe-stand-in';
import { createAccount, startTestServer } from '../../../../test/support/test-server';
import { createLogger } from '../log/logger';
import { isSubscribed } from '../access/subscription';
import { stripeProvider } from './stripe-provider';

const SETTINGS = { secretKey: 'sk_test_fake', webhookSecret: 'whsec_fake', priceId: 'price_1' };
const PERIOD_END = 1_900_000_000;
let stripe, server, account, customer, now;

beforeAll(async () => {
  stripe = await startStripeStandIn();
  const log = createLogger({ level: 'silent' });
  server = await startTestServer({
    log,
    clock: () => now,
    billing: stripeProvider({ ...SETTINGS, address: stripe.address }, log),
  });
});
afterAll(() => server.close().then(stripe.close));
beforeEach(async () => {
  now = PERIOD_END * 1000 - 20 * 86_400_000;
  Object.assign(stripe.state, { down: false, price: undefined });
  account = await createAccount(server);
  await checkOut();
  customer = stripe.state.sessions.at(-1).customer;
});

const checkOut = (returnTo = 'app') =>
  account.client.call(billing.createCheckout, { body: { returnTo } });
const stored = async () => (await account.client.call(getProfile, {})).subscription;

function stripeHolds(...subscriptions) {
  const items = { data: [{ current_period_end: PERIOD_END }] };
  stripe.state.subscriptions = subscriptions.map((fields) => ({ customer, items, ...fields }));
}

async function sendEvent(change, status, { alter = (body) => body, ...signing } = {}) {
  const type = `customer.subscription.${change}`;
  const payload = JSON.stringify(
    { object: 'event', type, data: { object: { customer, status } } },
    null,
    2,
  );
  const signature = Stripe.webhooks.generateTestHeaderString({
    payload,
    secret: SETTINGS.webhookSecret,
    ...signing,
  });
  const response = await fetch(`${server.url}/webhooks/billing`, {
    method: 'POST',
    headers: { 'content-type': 'application/json; charset=utf-8', 'stripe-signature': signature },
    body: alter(payload),
  });
  return response.status;
}

test('checkout sells the configured price to one customer, one page at a time', async () => {
  await checkOut('website');
  expect(stripe.state.customers.get(customer)).toEqual({
    email: account.email,
    'metadata[stockbookUserId]': account.id,
  });
  expect(stripe.state.sessions.slice(-2)).toMatchObject([
    { customer, status: 'expired', success_url: `${server.url}/checkout/done` },
    { customer, status: 'open', mode: 'subscription', 'line_items[0][price]': 'price_1' },
  ]);
  expect(await account.client.call(billing.getPlan, {})).toEqual({
    name: 'Stock Book Plus',
    amountMinor: 1500,
    decimals: 2,
    currency: 'NZD',
    interval: 'month',
    intervalCount: 1,
  });
});

test.each([
  ['active', 'active'],
  ['trialing', 'active'],
  ['past_due', 'past_due'],
  ['unpaid', 'past_due'],
  ['canceled', 'canceled'],
  ['paused', 'canceled'],
  ['incomplete', 'none'],
  ['something_new', 'none'],
])("Stripe's %s is our %s", async (theirs, ours) => {
  stripeHolds({ status: theirs });
  expect(await sendEvent('updated', theirs)).toBe(204);
  expect((await stored()).status).toBe(ours);
  expect(await isSubscribed(server.parts, account.id)).toBe(ours === 'active');
  expect(await isSubscribed({ ...server.parts, billing: 'none' }, account.id)).toBe(true);
});

test('events that repeat or come out of order leave the true status', async () => {
  stripeHolds({ status: 'canceled' });
  await sendEvent('deleted', 'canceled');
  await Promise.all([sendEvent('created', 'active'), sendEvent('created', 'active')]);
  expect((await stored()).status).toBe('canceled');

  stripeHolds({ status: 'canceled' }, { status: 'active', cancel_at_period_end: true });
  await sendEvent('deleted', 'canceled');
  expect(await stored()).toEqual({
    billing: true,
    status: 'active',
    currentPeriodEnd: PERIOD_END * 1000,
    endsAtPeriodEnd: true,
  });
});

test.each([{ cancel_at_period_end: true }, { cancel_at: PERIOD_END }])(
  'one cancelled by %o is open until then, can be resumed, and locks with or without the last event',
  async (cancelled) => {
    const standing = async () => [
      await isSubscribed(server.parts, account.id),
      describeSubscription(await stored(), { day: () => 'that day' }).sentence,
    ];
    const becomes = (fields) => {
      stripeHolds(fields);
      return sendEvent('updated', fields.status).then(standing);
    };
    const ending = [true, 'It ends on that day, and will not renew.'];
    const ended = [false, 'Your records are all still here, and still backed up.'];

    expect(await becomes({ status: 'active', ...cancelled })).toEqual(ending);
    expect(await becomes({ status: 'active' })).toEqual([true, 'It renews on that day.']);
    now = PERIOD_END * 1000 - 1;
    expect(await becomes({ status: 'active', ...cancelled })).toEqual(ending);
    now++;
    expect(await standing()).toEqual(ended);
    expect(await becomes({ status: 'canceled', ended_at: PERIOD_END, ...cancelled })).toEqual(
      ended,
    );
    await expect(checkOut()).resolves.toHaveProperty('url');
  },
);

test.each([
  ['another secret', { secret: 'whsec_other' }],
  ['a changed body', { alter: (body) => `${body} ` }],
  ['an old signature', { timestamp: Math.floor(Date.now() / 1000) - 301 }],
])('an event with %s is refused', async (_, fault) => {
  stripeHolds({ status: 'active' });
  expect(await sendEvent('created', 'active', fault)).toBe(400);
  expect((await stored()).status).toBe('none');
});

test('someone back from paying is subscribed before any event, and cannot pay twice', async () => {
  stripeHolds({ status: 'active' });
  expect((await account.client.call(billing.refreshSubscription, {})).status).toBe('active');
  await expect(checkOut()).rejects.toMatchObject({ code: 'conflict' });
  expect(
    await account.client.call(billing.manageSubscription, { body: { returnTo: 'app' } }),
  ).toEqual({
    url: `https://billing.example.com/${customer}`,
  });
});

test('a subscriber whom a database put back has forgotten is found, and not charged again', async () => {
  stripeHolds({ status: 'active' });
  stripe.state.customers.set('cus_ofAnotherProduct', { email: account.email });
  await server.db.deleteFrom('subscriptions').where('user_id', '=', account.id).execute();
  await expect(checkOut()).rejects.toThrow('You already have a subscription.');
  expect((await stored()).status).toBe('active');
});

test('an account is deleted only once its subscription is cancelled, and its code lasts until then', async () => {
  await account.client.call(sendConfirmationCode, { body: { purpose: 'deletion' } });
  const code = server.mailer.lastCode(account.email);
  const remove = () => account.client.call(deleteAccount, { body: { code } });
  stripe.state.down = true;
  expect(await sendEvent('updated', 'active')).toBe(503);
  for (let tries = 0; tries < 6; tries++) {
    await expect(remove()).rejects.toThrow('The payment service cannot be reached.');
  }

  stripe.state.down = false;
  await remove();
  expect(stripe.state.customers.has(customer)).toBe(false);
  await expect(stored()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await sendEvent('deleted', 'canceled')).toBe(204);
});

test.each([
  ['nzd', 14_900, '$149.00'],
  ['huf', 499_000, 'HUF 4,990'],
  ['huf', 499_050, 'HUF 4,990.50'],
  ['idr', 15_000_000, 'IDR 150,000'],
  ['isk', 150_000, 'ISK 1,500'],
  ['ugx', 5_000_000, 'UGX 50,000'],
  ['jpy', 1500, 'JP¥1,500'],
  ['kwd', 4500, 'KWD 4.500'],
])('a price in %s of %i is shown as %s', async (currency, unit_amount, shown) => {
  stripe.state.price = { currency, unit_amount };
  const plan = await stripeProvider({ ...SETTINGS, address: stripe.address }).plan();
  // Releases of ICU differ over which currencies are written with cents.
  const plain = (price) => price.replace(/\s/, ' ').replace(/\.00$/, '');
  expect(plain(describePlan(plan, { locale: 'en-NZ' }).price)).toBe(plain(shown));
});
